const MOST_LETTERS = 24;

/** For a name inside a sentence, where cutting the line's end would lose the amount instead. */
export function shorten(name: string): string {
    const letters = Array.from(name);
    if (letters.length <= MOST_LETTERS) return name;
    const start = letters.slice(0, MOST_LETTERS - 1).join("");
    return `${start.trimEnd()}…`;
}
