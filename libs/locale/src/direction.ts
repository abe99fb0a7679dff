// The blocks of right-to-left scripts, and the characters that set a direction.
const SETS_DIRECTION =
    /[\u0590-\u08ff\u200f\u202a-\u202e\u2066-\u2069\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const LEFT_TO_RIGHT_MARK = "\u200e";
const OPEN_ISOLATE = "\u2068";
const CLOSE_ISOLATE = "\u2069";

/** A stray closer would end the isolate around the line early, and a stray opener would take its closer. */
function withIsolatesPaired(line: string): string {
    let depth = 0;
    const kept = line.replace(/[\u2066-\u2069]/g, (mark) => {
        if (mark === CLOSE_ISOLATE && depth === 0) return "";
        depth += mark === CLOSE_ISOLATE ? -1 : 1;
        return mark;
    });
    return kept + CLOSE_ISOLATE.repeat(depth);
}

function isolateLine(line: string): string {
    if (!SETS_DIRECTION.test(line)) return line;
    // A text view takes its direction from its first letter, even an isolated one, unless a mark comes before it.
    return LEFT_TO_RIGHT_MARK + OPEN_ISOLATE + withIsolatesPaired(line) + CLOSE_ISOLATE;
}

/** Keeps a user's text from reordering the words and figures beside it. Left-to-right text comes back as it is. */
export const isolateText = (text: string): string =>
    !SETS_DIRECTION.test(text) ? text : text.replace(/[^\n\u0085\u2029]+/g, isolateLine);
