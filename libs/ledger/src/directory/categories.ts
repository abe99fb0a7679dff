import type * as z from "zod";
import { whenValid } from "../records/fields";
import { deletedBillsIn } from "../changes/log";
import { findById } from "../core/lists";
import { accept, type Outcome, refuse } from "../core/outcome";
import { type Category, categorySchema, type Change, type Directory, type MeterReading } from "../records";
import { isSameName, visibleName } from "./names";

export const categoryInputSchema = categorySchema
    .omit({ id: true, builtIn: true, archived: true })
    .extend({ name: visibleName(categorySchema.shape.name) });
export type CategoryInput = z.output<typeof categoryInputSchema>;

/** Stored under these English names, and shown translated until they are renamed. */
export const BUILT_IN_CATEGORIES = [
    { name: "Electricity", unit: "kWh", icon: "flash", color: "#F9A825" },
    { name: "Water", unit: "m³", icon: "water", color: "#1E88E5" },
    { name: "Internet", unit: "", icon: "wifi", color: "#43A047" },
    { name: "Other", unit: "", icon: "dots-horizontal", color: "#757575" },
] as const;

export function seedCategories(newId: () => string): Category[] {
    return BUILT_IN_CATEGORIES.map((terms) => ({ id: newId(), ...terms, builtIn: true, archived: false }));
}

/** The other category that holds this name, as stored or as shown. Twins that are already stored keep their names. */
export function categoryHoldingName(
    { id, name }: Pick<Category, "id" | "name">,
    categories: readonly Category[],
    shownName: (category: Category) => string = (category) => category.name
): Category | undefined {
    const holders = categories.filter((other) => isSameName(other.name, name) || isSameName(shownName(other), name));
    return findById(holders, id) ? undefined : (holders.find(({ archived }) => !archived) ?? holders[0]);
}

export function planCategory(id: string, input: CategoryInput, directory: Directory): Outcome {
    const category = findById(directory.categories, id) ?? { id, builtIn: false, archived: false };
    return whenValid(categoryInputSchema, input, (terms) =>
        categoryHoldingName({ id, name: terms.name }, directory.categories)
            ? refuse({ code: "categoryNameTaken" })
            : accept({ categories: [{ ...category, ...terms }] })
    );
}

export function planCategoryArchiving(id: string, archived: boolean, directory: Directory): Outcome {
    const category = findById(directory.categories, id);
    return category ? accept({ categories: [{ ...category, archived }] }) : refuse({ code: "gone" });
}

export function planCategoryDeletion(
    id: string,
    billCount: number,
    readings: readonly MeterReading[],
    log: readonly Change[]
): Outcome {
    if (billCount > 0) return refuse({ code: "categoryInUse" });
    if (deletedBillsIn(log).some((bill) => bill.categoryId === id)) return refuse({ code: "categoryOnDeletedBill" });
    const deletedReadings = log.flatMap(({ undoneAt, steps }) =>
        undoneAt ? [] : steps.filter((step) => step.kind === "readingDeleted")
    );
    if ([...readings, ...deletedReadings].some(({ categoryId }) => categoryId === id))
        return refuse({ code: "categoryHasReadings" });
    return accept({ deleted: { categories: [id] } });
}
