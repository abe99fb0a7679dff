import { daysBetween } from "../calendar/days";
import { type DuePeriod, gapAfter, gapBefore } from "../calendar/periods";
import type { Bill, Period } from "../records";
import { dailyUse, type Metering, openingReading } from "./readings";
import { lastReadingBy } from "./series";

const RECENT_BILLS = 12;
const UNUSUAL_FACTOR = 3;
/** A bill that is paid in advance may fall due shortly before its period. */
const ADVANCE_DAYS = 31;

/** Something worth a second look. A notice never blocks saving. */
export type Notice =
    | { code: "repeats" | "overlaps"; other: Bill }
    | { code: "gapBefore" | "gapAfter" | "earlyDueDate"; days: number }
    | { code: "readingJump"; expected: number }
    | { code: "highAmount" | "highUse"; highest: number };

/** As much of a bill as has been typed so far. */
export interface BillDraft extends DuePeriod, Metering {
    amountMinor: number | null;
}

function periodNotices(draft: Period, others: readonly Bill[]): Notice[] {
    const twin = others.find((bill) => bill.periodStart === draft.periodStart && bill.periodEnd === draft.periodEnd);
    if (twin) return [{ code: "repeats", other: twin }];
    const notices: Notice[] = [];
    const other = others.find((bill) => bill.periodStart < draft.periodEnd && draft.periodStart < bill.periodEnd);
    if (other) notices.push({ code: "overlaps", other });
    const [daysBefore, daysAfter] = [gapBefore(draft, others), gapAfter(draft, others)];
    if (daysBefore > 0) notices.push({ code: "gapBefore", days: daysBefore });
    if (daysAfter > 0) notices.push({ code: "gapAfter", days: daysAfter });
    return notices;
}

function dueDateNotices({ dueDate, periodStart }: DuePeriod): Notice[] {
    const days = dueDate ? daysBetween(dueDate, periodStart) : 0;
    return days > ADVANCE_DAYS ? [{ code: "earlyDueDate", days }] : [];
}

function unusual(code: "highAmount" | "highUse", value: number, recent: number[]): Notice[] {
    const highest = Math.max(0, ...recent);
    return highest > 0 && value > UNUSUAL_FACTOR * highest ? [{ code, highest }] : [];
}

/** `others` is the bill's series without the bill itself. */
export function noticesFor(draft: BillDraft, others: readonly Bill[]): Notice[] {
    const earlier = others.filter((bill) => bill.periodEnd <= draft.periodEnd);
    const recent = earlier.slice(0, RECENT_BILLS);
    const amounts = recent.map((bill) => bill.amountMinor);
    const notices = [
        ...periodNotices(draft, others),
        ...dueDateNotices(draft),
        ...unusual("highAmount", draft.amountMinor ?? 0, amounts),
    ];

    const expected = lastReadingBy(earlier, draft.periodEnd);
    if (draft.readings && expected !== null && expected !== openingReading(draft.readings)) {
        notices.push({ code: "readingJump", expected });
    }
    const uses = recent.map((bill) => dailyUse(bill) ?? 0);
    return [...notices, ...unusual("highUse", dailyUse(draft) ?? 0, uses)];
}
