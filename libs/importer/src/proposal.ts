import { type Bill, type Category, compareText, type ImportedBill, isSameName } from "@splitter/ledger";
import { alreadyThere } from "./bills/alreadyThere";
import type { LeftOut } from "./bills/entries";
import type { Group } from "./bills/groups";
import { billsOf } from "./bills/metering";
import type { Survey } from "./survey";

/** A category's id, or one of the two words. */
export type Destination = "new" | "leftOut" | (string & {});

export const destinationOf = ({ key, kind, match }: Group, chosen: ReadonlyMap<string, Destination>): Destination =>
    chosen.get(key) ?? (kind === "utility" ? (match?.id ?? "new") : "leftOut");

export interface Proposal {
    /** Oldest first. */
    bills: (ImportedBill & { line: number; groupKey: string })[];
    /** Those to be added for them. */
    categories: Category[];
    leftOut: LeftOut[];
}

interface Household {
    stored: readonly Bill[];
    hasResidents(bill: ImportedBill): boolean;
    newId(): string;
}

export function proposalOf(
    survey: Survey,
    chosen: ReadonlyMap<string, Destination>,
    { stored, hasResidents, newId }: Household
): Proposal {
    const leftOut = [...survey.leftOut];
    const categories: Category[] = [];
    function added({ proposed }: Group): string {
        const twin = categories.find(({ name }) => isSameName(name, proposed.name));
        if (twin && (twin.unit === proposed.unit || !proposed.unit)) return twin.id;
        const name = twin ? `${proposed.name} (${proposed.unit})` : proposed.name;
        if (!categories.some((category) => category.name === name))
            categories.push({ ...proposed, name, id: newId(), builtIn: false, archived: false });
        return categories.find((category) => category.name === name)!.id;
    }
    const found = survey.groups.flatMap((group) => {
        const destination = destinationOf(group, chosen);
        if (destination === "leftOut") {
            for (const { line } of group.entries)
                leftOut.push({
                    line,
                    reason: group.kind === "payment" ? "payment" : "notChosen",
                    text: group.label.slice(0, 100),
                });
            return [];
        }
        const categoryId = destination === "new" ? added(group) : destination;
        return billsOf(group.entries).map((bill) => ({ ...bill, categoryId, groupKey: group.key }));
    });
    const known = alreadyThere(found, stored);
    const bills = found.filter((bill) => {
        const reason = known.has(bill) ? "alreadyThere" : !hasResidents(bill) && "nobodyThere";
        if (reason) leftOut.push({ line: bill.line, reason, text: "" });
        return !reason;
    });
    return {
        bills: bills.sort((left, right) => compareText(left.periodEnd, right.periodEnd)),
        categories: categories.filter(({ id }) => bills.some(({ categoryId }) => categoryId === id)),
        leftOut: leftOut.sort((left, right) => left.line - right.line),
    };
}
