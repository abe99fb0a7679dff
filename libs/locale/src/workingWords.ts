import { type Bill, billUse, dayCount, type Member, scaleRounded, type Working } from "@splitter/ledger";
import { describeReadings } from "./billWords";
import { joinFacts, type Locale } from "./locale";

export const describeStay = ({ movedIn, movedOut }: Pick<Member, "movedIn" | "movedOut">, { t, day }: Locale): string =>
    joinFacts(
        movedIn && t("working.movedIn", { day: day(movedIn) }),
        movedOut && t("working.movedOut", { day: day(movedOut) })
    );

interface Setting {
    unit: string;
    /** Unknown in a recorded edit. */
    periodDays?: number;
    /** Between two readings. */
    link?: string;
}

export function describePart(
    working: Working | null | undefined,
    memberId: string,
    { unit, periodDays, link }: Setting,
    locale: Locale
): string | null {
    const { t, quantity } = locale;
    const part = working?.parts.find((other) => other.memberId === memberId);
    if (!working || !part) return null;
    if ("days" in part) {
        const days = periodDays
            ? t("working.daysOf", { days: locale.count(part.days), count: periodDays })
            : t("common.days", { count: part.days });
        return part.percent === null ? days : `${days} × ${locale.percent(part.percent)}`;
    }
    const use = billUse(part);
    const own =
        use === null
            ? t("working.noMeter")
            : [part.readings && describeReadings(part.readings, locale, link), quantity(use, unit)]
                  .filter(Boolean)
                  .join(": ");
    const common = "commonUse" in working ? scaleRounded(working.commonUse, 1, working.parts.length) : 0;
    if (common === 0) return own;
    return use === null
        ? t("working.onlyCommon", { common: quantity(common, unit) })
        : t("working.withCommon", { own, common: quantity(common) });
}

/** Why the member's share is what it is, if it was worked out from days or sub-meters. */
export const describeWorking = (
    bill: Bill,
    memberId: string,
    unit: string | undefined,
    locale: Locale
): string | null =>
    bill.working && describePart(bill.working, memberId, { unit: unit ?? "", periodDays: dayCount(bill) }, locale);
