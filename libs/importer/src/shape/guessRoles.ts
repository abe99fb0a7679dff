import { groupBy } from "@splitter/ledger";
import { meaningOf } from "../words/meaning";
import { type Column, looksLikeMoney, ownRole, type Role, ROLES, runsLikeAMeter } from "./columns";

/** Of those with the highest score above zero, the first. */
function bestOf(columns: readonly Column[], scoreOf: (column: Column) => number): Column | undefined {
    const scores = columns.map(scoreOf);
    return columns[scores.indexOf(Math.max(Number.MIN_VALUE, ...scores))];
}

/** The total comes before a plain amount, and that before what was paid, the net, and figures with no heading. */
function amountScore(column: Column): number {
    const { has, tags, utility } = column.meaning;
    if (has("part")) return 0;
    if (has("net")) return 3;
    if (has("total")) return has("paid") ? 5 : 7;
    if (has("paid")) return 4;
    if (has("money", "due") || utility) return 6;
    return looksLikeMoney(column) ? 2 : Number(tags.size === 0);
}

function categoryScore(column: Column): number {
    const { has } = column.meaning;
    const meanings = column.sample.map((cell) => meaningOf(String(cell)));
    const named = meanings.filter(({ utility }) => utility && utility !== "utilities").length / meanings.length;
    // A note may mention the gas now and then without being a category.
    if (has("note"))
        return named >= 0.5 || (named > 0 && meanings.some((meaning) => meaning.has("spending"))) ? 1 + named : 0;
    const headed = has("category") ? 2 : Number(has("type"));
    return named > 0 ? 2 + headed * 2 + named : headed / 2;
}

/** A column for each utility, or else the one column that holds each row's amount. */
function amountColumns(figures: readonly Column[], hasCategories: boolean): Column[] {
    const overall = bestOf(
        figures.filter(({ meaning }) => !meaning.utility && !meaning.has("spending")),
        amountScore
    );
    const named = groupBy(
        figures.filter(({ meaning }) => meaning.utility),
        ({ meaning }) => meaning.utility!
    );
    // "Total utilities" only adds the others up.
    if (named.size > 1 && named.get("utilities")?.every(({ meaning }) => meaning.has("total")))
        named.delete("utilities");
    const utilities = [...named.values()].flatMap((same) => {
        const best = Math.max(1, ...same.map(amountScore));
        const equals = same.filter((column) => amountScore(column) === best);
        // Beside "Gas cost", a bare "Gas" is no second bill.
        return equals.filter(
            ({ meaning }) => meaning.has("money") || !equals.some((other) => other.meaning.has("money"))
        );
    });
    const isBeforeTax =
        utilities.length === 1 && figures.some(({ meaning }) => meaning.has("part")) && overall?.meaning.has("total");
    if (utilities.length === 0 || isBeforeTax || (hasCategories && overall && amountScore(overall) > 2))
        return overall ? [overall] : [];
    const others = figures.filter(
        (column) =>
            !column.meaning.utility &&
            (column.meaning.has("spending") || (column.heading !== "" && amountScore(column) === 2))
    );
    return [...utilities, ...others];
}

const REPEATABLE_ROLES: ReadonlySet<Role> = new Set([
    "ignored",
    "amount",
    "use",
    "reading",
    "previousReading",
    "estimated",
    "category",
    "note",
]);
export const SINGLE_ROLES = ROLES.filter((role) => !REPEATABLE_ROLES.has(role));

export function guessRoles(columns: readonly Column[]): Role[] {
    const headed = columns.map(ownRole);
    // A sheet that heads its readings as such has no others.
    const own = headed.map((role, at) =>
        role === "figures" && !headed.includes("reading") && runsLikeAMeter(columns[at]!) ? "reading" : role
    );
    const having = (role: (typeof own)[number]): Column[] => columns.filter(({ at }) => own[at] === role);
    const category = bestOf(having("words"), categoryScore);
    const amounts = amountColumns(having("figures"), category !== undefined && categoryScore(category) > 1);
    // The day on which a bill was paid dates it only if nothing else does.
    const firsts = new Set(
        SINGLE_ROLES.map((role) => bestOf(having(role), ({ meaning }) => (meaning.has("paid") ? 1 : 2)))
    );
    return columns.map((column): Role => {
        const role = own[column.at]!;
        if (role === "figures") return amounts.includes(column) ? "amount" : "ignored";
        if (role !== "words") return SINGLE_ROLES.includes(role) && !firsts.has(column) ? "ignored" : role;
        if (column === category && amounts.length === 1) return "category";
        return column.meaning.has("note") ? "note" : "ignored";
    });
}
