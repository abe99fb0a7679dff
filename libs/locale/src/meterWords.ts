import type { Stretch } from "@splitter/ledger";
import type { Locale } from "./locale";

export function describeStretch(
    { from, use, days, dailyUse }: Stretch,
    unit: string,
    { t, quantity, rough, day }: Locale
): string {
    if (use < 0) return t("meter.lower", { reading: quantity(from.reading), day: day(from.takenOn) });
    if (dailyUse === null) return t("meter.sameDay", { use: quantity(use, unit) });
    return t("meter.since", { use: quantity(use, unit), count: days, daily: rough(dailyUse, unit) });
}
