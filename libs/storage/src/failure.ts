import type { StorageFailure } from "@splitter/ledger";

// In the words of SQLite, Android, iOS and a browser.
const FULL = /disk is full|no space left|enough space|out of space|quota/i;
const DAMAGED = /malformed|not a database|corrupt|unsupported file format/i;

export function failureOf(error: unknown): StorageFailure {
    const detail = String(error);
    const cause = FULL.test(detail) ? "full" : DAMAGED.test(detail) ? "damaged" : "unexpected";
    return { code: "storageFailed", cause, detail };
}
