import systems from "cldr-core/supplemental/numberingSystems.json" with { type: "json" };

const VALUES = new Map(
    Object.values(systems.supplemental.numberingSystems).flatMap((system) =>
        Array.from("_digits" in system ? system["_digits"] : "", (digit, value) => [digit, String(value)] as const)
    )
);
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/** Turns any script's digits into 0–9, and drops the invisible marks that come along when they are pasted. */
export const withPlainDigits = (text: string): string =>
    Array.from(text.replace(INVISIBLE, ""), (character) => VALUES.get(character) ?? character).join("");
