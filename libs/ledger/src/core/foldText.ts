import { deburr } from "es-toolkit/string";

const PLAIN_ASCII = /^[ -_a-~]*$/;

/** Unicode lays every script's digits out in runs of ten, from zero to nine. */
function plainDigit(digit: string): string {
    const code = digit.codePointAt(0)!;
    let zero = code;
    while (/\p{Nd}/u.test(String.fromCodePoint(zero - 1))) zero -= 1;
    return String((code - zero) % 10);
}

/** Drops case and accents, and makes digits, quotes and dashes the plain ones. */
export function foldText(text: string): string {
    if (PLAIN_ASCII.test(text)) return text.toLowerCase();
    // Decomposed first, as deburr takes only Latin letters apart.
    return deburr(text.toLowerCase().normalize("NFD"))
        .replace(/(?![0-9])\p{Nd}/gu, plainDigit)
        .replace(/[‘’ʼ`´]/g, "'")
        .replace(/[“”„]/g, '"')
        .replace(/[\u2010-\u2015]/g, "-");
}
