import {
    type Day,
    type HouseholdExtras,
    type HouseholdInput,
    householdInputSchema,
    memberInputSchema,
    startMonthOn,
} from "@splitter/ledger";
import { type FieldReader, type Locale, textReader, wholeNumberReader } from "@splitter/locale";
import * as z from "zod";
import { typed, typedOrBlank } from "@/components/form/schemaParts";
import type { SchemaForm } from "@/components/form/useSchemaForm";

interface Values extends Record<"name" | "address" | "howToPay" | "cycleStartDay", string> {
    cycleLength: HouseholdInput["cycleLength"];
    /** Null until chosen, while it follows the start day. */
    cycleStartMonth: HouseholdInput["cycleStartMonth"] | null;
    members: { name: string }[];
    askAgain: string[];
}

interface Parsed {
    terms: HouseholdInput;
    extras: HouseholdExtras;
}

export type HouseholdControl = SchemaForm<Values, Parsed>["control"];

interface Readers extends Record<"name" | "address" | "howToPay" | "memberName", FieldReader<string>> {
    day: FieldReader<number>;
}

const memberNameOrBlank = z.preprocess((text: string) => text.trim() || null, memberInputSchema.shape.name.nullable());

export function householdReaders(locale: Locale): Readers {
    const { name, address, howToPay, cycleStartDay } = householdInputSchema.shape;
    return {
        name: textReader(locale, name),
        address: textReader(locale, address),
        howToPay: textReader(locale, howToPay),
        memberName: textReader(locale, memberNameOrBlank),
        day: wholeNumberReader(locale, cycleStartDay),
    };
}

export function householdFormSchema(readers: Readers, locale: Locale, today: Day): z.ZodType<Parsed, Values> {
    return householdInputSchema
        .extend({
            name: typed(readers.name, locale),
            address: typedOrBlank(readers.address),
            howToPay: typedOrBlank(readers.howToPay),
            cycleStartDay: typed(readers.day, locale),
            cycleStartMonth: householdInputSchema.shape.cycleStartMonth.nullable(),
            members: z.array(z.object({ name: typedOrBlank(readers.memberName) })),
            askAgain: z.array(z.string()),
        })
        .transform(({ members, askAgain, ...terms }) => ({
            terms: { ...terms, cycleStartMonth: terms.cycleStartMonth ?? startMonthOn(terms.cycleStartDay, today) },
            extras: { memberNames: members.flatMap(({ name }) => name ?? []), askAgain },
        }));
}
