import { foldText } from "../core/foldText";

/** How many characters may stand before a match, so that one line of a narrow row still shows it. */
const LEAD = 12;

/** Folding changes a text's length, as in "ß", so a place in the folded text is counted back to the original. */
function unfoldedPlace(characters: readonly string[], foldedPlace: number): number {
    let length = 0;
    return characters.findIndex((character) => (length += foldText(character).length) > foldedPlace);
}

/** The note from just before the longest sought word that it holds. Null when it holds none. */
export function excerptOf(note: string | null, sought: string): string | null {
    if (!note || !sought) return null;
    const folded = foldText(note);
    const found = foldText(sought)
        .split(/\s+/)
        .sort((left, right) => right.length - left.length)
        .find((word) => folded.includes(word));
    if (!found) return null;

    const characters = Array.from(note);
    const place = unfoldedPlace(characters, folded.indexOf(found));
    const lead = characters.slice(Math.max(0, place - LEAD), place).join("");
    const opening = place > LEAD ? `…${lead.replace(/^\S*\s+/, "")}` : lead;
    return (opening + characters.slice(place).join("")).replace(/\s+/g, " ");
}
