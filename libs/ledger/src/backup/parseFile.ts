import { LIMITS } from "../core/limits";
import { InvalidBackup } from "./faults";
import { BACKUP_FORMAT } from "./format";

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Array.from('"\\,[]{}', (mark) =>
    mark.charCodeAt(0)
);

// A real backup has one object in about 200 characters and one value in about 30. These allow far more than that.
const CHARACTERS_PER_CONTAINER = 30;
const CHARACTERS_PER_VALUE = 10;
const FREE_OF_EACH = 10_000;

function endOfString(text: string, start: number): number {
    const quote = text.indexOf('"', start + 1);
    if (quote > 0 && text.charCodeAt(quote - 1) !== BACKSLASH) return quote;
    let at = start + 1;
    while (at < text.length && text.charCodeAt(at) !== QUOTE) at += text.charCodeAt(at) === BACKSLASH ? 2 : 1;
    return at;
}

/** JSON.parse would take gigabytes over a file of nothing but brackets or commas, so they are counted first. */
function nestsTooMuch(text: string): boolean {
    let depth = 0;
    let containersLeft = FREE_OF_EACH + text.length / CHARACTERS_PER_CONTAINER;
    let valuesLeft = FREE_OF_EACH + text.length / CHARACTERS_PER_VALUE;
    for (let at = 0; at < text.length; at++) {
        const code = text.charCodeAt(at);
        if (code === QUOTE) at = endOfString(text, at);
        else if (code === COMMA && --valuesLeft < 0) return true;
        else if (code === CLOSE_LIST || code === CLOSE_OBJECT) depth--;
        else if (code === OPEN_LIST || code === OPEN_OBJECT) {
            if (++depth > LIMITS.backupDepth || --containersLeft < 0) return true;
        }
    }
    return false;
}

function parseJson(text: string): unknown {
    try {
        // JSON's own white space does not include a byte-order mark; trim's does.
        return JSON.parse(text.trim());
    } catch {
        throw new InvalidBackup({ code: "notJson" });
    }
}

/** The app never stores U+FFFD, so it can only stand for bytes that were not UTF-8. */
export function checkEncoding(text: string): void {
    if (text.includes("\ufffd")) throw new InvalidBackup({ code: /^\s*\{/.test(text) ? "notUtf8" : "notText" });
}

export function parseFile(text: string): Record<string, unknown> {
    if (text.length > LIMITS.backupBytes) throw new InvalidBackup({ code: "tooLarge" });
    checkEncoding(text);
    if (nestsTooMuch(text)) throw new InvalidBackup({ code: "tooDeep" });
    const file = parseJson(text);
    if (typeof file !== "object" || file === null || !("format" in file)) throw new InvalidBackup({ code: "noFormat" });
    if (file.format !== BACKUP_FORMAT) throw new InvalidBackup({ code: "unknownFormat" });
    return file;
}
