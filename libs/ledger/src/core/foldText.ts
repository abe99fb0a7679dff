import { deburr } from "es-toolkit/string";

/** Drops case and accents, and straightens the quotes and dashes that a phone's keyboard curls by itself. */
export function foldText(text: string): string {
    return deburr(text)
        .toLowerCase()
        .replace(/[‘’ʼ`´]/g, "'")
        .replace(/[“”„]/g, '"')
        .replace(/[\u2010-\u2015]/g, "-");
}
