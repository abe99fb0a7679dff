import { dequal } from "dequal/lite";

const isNested = (value: unknown): value is Record<string, unknown> => typeof value === "object" && value !== null;

// A form's lists have a row for each member, and their order may have changed.
const rowIn = (rows: unknown, memberId: string): unknown =>
    (rows as { memberId: string }[]).find((row) => row.memberId === memberId);

/** What the form should hold once the record beneath it has changed: what was typed, and else the new values. */
export function followStored<Value>(shown: Value, was: Value, now: Value): Value {
    if (was === undefined || shown === undefined || dequal(shown, was)) return now;
    if (dequal(was, now) || !isNested(shown) || !isNested(was) || !isNested(now)) return shown;
    if (!Array.isArray(now)) {
        return Object.fromEntries(
            Object.keys(now).map((key) => [key, followStored(shown[key], was[key], now[key])])
        ) as Value;
    }
    return now.map((row) => followStored(rowIn(shown, row.memberId), rowIn(was, row.memberId), row)) as Value;
}
