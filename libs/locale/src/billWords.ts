import {
    type Bill,
    type Day,
    daysBetween,
    dueOnBill,
    dueOnShare,
    type Notice,
    type ReadingPair,
    type Readings,
    type Share,
    shareStatus,
    statusOf,
    yearOf,
} from "@splitter/ledger";
import type { Locale } from "./locale";

export const describeShareStatus = (share: Share, { t }: Locale): string =>
    share.shareMinor === 0 ? t("status.nothingDue") : t(`status.${shareStatus(share)}`);

export function describeDeadline(bill: Bill, today: Day, { t }: Locale): string {
    const dueMinor = dueOnBill(bill);
    if (dueMinor === 0 || !bill.dueDate) return t(`status.${statusOf(bill.amountMinor, dueMinor)}`);
    const days = daysBetween(today, bill.dueDate);
    if (days === 0) return t("status.dueToday");
    return t(days > 0 ? "status.dueIn" : "status.overdueBy", { count: Math.abs(days) });
}

/** The year is left out when it is this one. */
export function describeDueDate(dueDate: Day, today: Day, { t, day }: Locale): string {
    const written = day(dueDate);
    return t("bill.dueOn", { day: yearOf(dueDate) === yearOf(today) ? written.replace(/\W\d{4}$/, "") : written });
}

/** Counts only members who have something to pay. With just one, the bill's status says it all. */
export function describePaidCount(bill: Bill, { t }: Locale): string | null {
    const owing = bill.shares.filter(({ shareMinor }) => shareMinor > 0);
    const paid = owing.filter((share) => dueOnShare(share) === 0).length;
    return owing.length > 1 ? t("payment.paidCount", { paid, total: owing.length }) : null;
}

/** The old meter's stretch comes first, if there is one. */
export function describeReadings(readings: Readings, locale: Locale, link = " → "): string {
    const stretch = (pair: ReadingPair): string =>
        [pair.previous, pair.current].map((at) => locale.quantity(at)).join(link);
    return readings.oldMeter ? `${stretch(readings.oldMeter)}; ${stretch(readings)}` : stretch(readings);
}

export const describeBalance = (balanceMinor: number, { t, money }: Locale): string =>
    balanceMinor < 0 ? t("statement.ahead", { amount: money(-balanceMinor) }) : money(balanceMinor);

export function describeNotice(notice: Notice, unit: string, locale: Locale): string {
    const { t } = locale;
    switch (notice.code) {
        case "repeats":
            return t("notice.repeats", { amount: locale.money(notice.other.amountMinor) });
        case "overlaps":
            return t("notice.overlaps", { period: locale.period(notice.other) });
        case "gapBefore":
        case "gapAfter":
        case "earlyDueDate":
            return t(`notice.${notice.code}`, { count: notice.days });
        case "readingJump":
            return t("notice.readingJump", { reading: locale.quantity(notice.expected) });
        case "highAmount":
            return t("notice.highAmount", { amount: locale.money(notice.highest) });
        case "highUse":
            return t("notice.highUse", { use: locale.rough(notice.highest, unit) });
    }
}
