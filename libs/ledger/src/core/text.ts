// Control characters, halves of surrogate pairs and U+FFFD do not survive every trip through SQLite and a file.
// oxlint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b-\u001f\u007f\ufffd\ud800-\udfff]/gu;

export function cleanText(text: string): string {
    return text.replace(/\r\n?/g, "\n").replace(UNSTORABLE, "").normalize("NFC").trim();
}

export function compareText(left: string, right: string): number {
    return left < right ? -1 : left > right ? 1 : 0;
}

/** As UTF-8, where a UTF-16 unit takes one to three bytes. Only what is beyond ASCII is ever encoded to tell. */
export function fitsInBytes(text: string, limit: number): boolean {
    if (text.length * 3 <= limit) return true;
    const beyondAscii = text.match(/[\u0080-\uffff]+/g)?.join(" ") ?? "";
    return text.length - beyondAscii.length + new TextEncoder().encode(beyondAscii).length <= limit;
}
