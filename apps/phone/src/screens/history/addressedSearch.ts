import { LIMITS } from "@splitter/ledger";
import { useEffect } from "react";
import { shallowEqual } from "react-redux";
import * as z from "zod";
import { nextPaint } from "@/device/nextPaint";
import type { ScreenProps } from "@/navigation/routes";
import { ATTACHMENTS, type Filter, KINDS, ORDERS, STATUSES } from "./FilterChips";

/** Browsers limit how often an address may change, and each change renders the navigator. */
const TYPING_PAUSE_MS = 300;

// An address can be typed by hand, so whatever makes no sense in it is dropped.
const filterSchema = z.object({
    householdId: z.string().optional().catch(undefined),
    categoryId: z.string().optional().catch(undefined),
    memberId: z.string().optional().catch(undefined),
    kind: z.enum(KINDS).optional().catch(undefined),
    status: z.enum(STATUSES).optional().catch(undefined),
    attachments: z.enum(ATTACHMENTS).optional().catch(undefined),
    order: z.enum(ORDERS).optional().catch(undefined),
    from: z.iso.date().optional().catch(undefined),
    to: z.iso.date().optional().catch(undefined),
});
const textSchema = z.string().min(1).max(LIMITS.search).optional().catch(undefined);

type Props = ScreenProps<"History">;

export const filterIn = ({ params }: Props["route"]): Filter => filterSchema.parse(params ?? {});
export const textIn = ({ params }: Props["route"]): string | undefined => textSchema.parse(params?.text);

/** Copies the search and the filters to the route, which is a browser's address, so that they survive a reload. */
export function useAddressedSearch({ route, navigation }: Props, filter: Filter, typed: string | null): void {
    useEffect(() => {
        const chosen = filterSchema.parse(filter);
        if (shallowEqual(chosen, filterIn(route))) return;
        // The list is shown first, as a new address renders the whole navigator.
        let isLatest = true;
        void nextPaint().then(() => isLatest && navigation.replaceParams({ ...chosen, text: textIn(route) }));
        return () => void (isLatest = false);
    }, [navigation, route, filter]);
    useEffect(() => {
        const text = textSchema.parse(typed);
        if (text === textIn(route)) return;
        const timer = setTimeout(() => navigation.setParams({ text }), TYPING_PAUSE_MS);
        return () => clearTimeout(timer);
    }, [navigation, route, typed]);
}
