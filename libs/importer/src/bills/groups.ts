import { type Category, type CategoryInput, cleanText, groupBy, isSameName, LIMITS } from "@splitter/ledger";
import type { Locale } from "@splitter/locale";
import { meaningOf, rememberedMeanings } from "../words/meaning";
import { type Unit, UNITS, type Utility } from "../words/vocabulary";
import type { Entry } from "./entries";

const PLAIN_LOOK = { icon: "dots-horizontal", color: "#757575" };
const LOOKS: Record<Utility, typeof PLAIN_LOOK> = {
    electricity: { icon: "flash", color: "#F9A825" },
    gas: { icon: "fire", color: "#EF6C00" },
    water: { icon: "water", color: "#1E88E5" },
    sewer: { icon: "water", color: "#00897B" },
    internet: { icon: "wifi", color: "#43A047" },
    heating: { icon: "radiator", color: "#E53935" },
    oil: { icon: "fire", color: "#8D6E63" },
    waste: { icon: "trash-can", color: "#8D6E63" },
    phone: { icon: "cellphone", color: "#AB47BC" },
    television: { icon: "television", color: "#EC407A" },
    utilities: { icon: "home", color: "#00897B" },
};
/** More unknown labels than this are a list of spending, not a household's providers. */
const MOST_PROVIDERS = 3;

/** The entries that the file files under one name. */
export interface Group {
    key: string;
    /** In the file's words. */
    label: string;
    entries: Entry[];
    kind: "utility" | "spending" | "payment";
    match: Category | undefined;
    /** What a new category for them would be. */
    proposed: CategoryInput;
}

const fitted = (name: string, room: number): string =>
    Array.from(cleanText(name.slice(0, 200)))
        .slice(0, room)
        .join("")
        .trim();

/** A category as it is matched, worked out once for a file's thousands of labels. */
interface Known {
    category: Category;
    /** As it is stored, and as it is shown. */
    names: string[];
    utility: Utility | undefined;
    unit: Unit | undefined;
}

const knownAs = (category: Category, locale: Locale): Known => ({
    category,
    names: [...new Set([category.name, locale.categoryName(category)])],
    utility: meaningOf(category.name).utility,
    unit: meaningOf(category.unit).unit,
});

function isCalled(name: string): (known: Known) => boolean {
    return ({ names }) => names.some((other) => isSameName(other, name));
}

function categoryFor(
    name: string,
    utility: Utility | undefined,
    unit: Unit | undefined,
    all: readonly Known[],
    locale: Locale
): Pick<Group, "match" | "proposed"> {
    // Use in another unit cannot share a category's charts.
    const open = all.filter((known) => !known.category.archived && (!unit || known.unit === unit));
    const match = open.find(isCalled(name)) ?? open.find((known) => utility && known.utility === utility);
    const ending = all.some(isCalled(name)) ? ` (${unit ?? locale.t("source.imported")})` : "";
    const proposed = {
        name: fitted(name, LIMITS.categoryName - ending.length) + ending,
        unit: unit ?? "",
        ...(utility ? LOOKS[utility] : PLAIN_LOOK),
    };
    return { match: (match ?? open.find(isCalled(proposed.name)))?.category, proposed };
}

export function groupsOf(entries: readonly Entry[], categories: readonly Category[], locale: Locale): Group[] {
    const meaningOfLabel = rememberedMeanings();
    const known = categories.map((category) => knownAs(category, locale));
    const byLabel = groupBy(entries, ({ label, unit }) => `${label.toLowerCase()}|${unit ?? ""}`);
    const namesNoUtility = entries.every(({ label }) => !meaningOfLabel(label).utility);
    return Array.from(byLabel, ([key, same]): Group => {
        const { label, unit: headedUnit, likelyUtility } = same[0]!;
        const meaning = meaningOfLabel(label);
        const own = categories.find((category) => !category.archived && isSameName(category.name, label));
        const isProvider =
            !meaning.has("spending", "paid") && (label === "" || (namesNoUtility && byLabel.size <= MOST_PROVIDERS));
        const named = meaning.utility === "utilities" ? (likelyUtility ?? meaning.utility) : meaning.utility;
        const utility = named ?? (isProvider && !own ? likelyUtility : undefined);
        // One column of use may serve several utilities, whatever unit its heading names.
        const unit =
            headedUnit && UNITS[headedUnit].of.some((measured) => measured === utility) ? headedUnit : undefined;
        const name =
            own?.name ??
            (utility
                ? locale.t(`import.utilities.${utility}`)
                : fitted(label, LIMITS.categoryName) || locale.categoryName({ name: "Other", builtIn: true }));
        const isUtility = (own && !meaning.has("paid")) || isProvider || (utility && !meaning.has("spending"));
        const kind = isUtility ? "utility" : meaning.has("paid") && meaning.unknown === 0 ? "payment" : "spending";
        return { key, label, entries: same, kind, ...categoryFor(name, utility, unit, known, locale) };
    });
}
