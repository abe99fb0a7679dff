import type { StorageFailure } from "@splitter/ledger";

const FULL = /disk is full|no space left|quota/i;
const DAMAGED = /malformed|not a database|corrupt/i;

export function failureOf(error: unknown): StorageFailure {
    const detail = String(error);
    const cause = FULL.test(detail) ? "full" : DAMAGED.test(detail) ? "damaged" : "unexpected";
    return { code: "storageFailed", cause, detail };
}
