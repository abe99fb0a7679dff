import { type BackupFault, LIMITS, type Refusal } from "@splitter/ledger";
import { hasOwnDecimals } from "./currencies";
import type { Locale } from "./locale";

/** Says where to look when an amount is refused only because the keeper kept another currency's decimals. */
export const withDecimalsHint = (message: string, locale: Locale): string =>
    hasOwnDecimals(locale) ? message : `${message.replace(/\.?$/, ".")} ${locale.t("typing.decimalsHint")}`;

export function describeRefusal(
    refusal: Refusal,
    locale: Locale,
    nameOf: (memberId: string) => string = () => ""
): string {
    const { t, money } = locale;
    switch (refusal.code) {
        case "amountTooLarge":
            return withDecimalsHint(t("refusal.amountTooLarge", { max: money(LIMITS.amountMinor) }), locale);
        case "transferTooLarge":
            return t("refusal.amountTooLarge", { max: money(LIMITS.transferMinor) });
        case "moreThanCredit":
            return t("refusal.moreThanCredit", { amount: money(refusal.dueMinor) });
        case "readingTooLarge":
            return t("refusal.readingTooLarge", { max: locale.quantity(LIMITS.reading) });
        case "useDiffers":
            return t("refusal.useDiffers", { use: locale.quantity(refusal.use) });
        case "yearOutOfRange":
            return t("refusal.yearOutOfRange", { min: LIMITS.firstYear, max: LIMITS.lastYear });
        case "percentTotal":
            return t("refusal.percentTotal", { total: locale.percent(refusal.total) });
        case "fixedTotal": {
            const amount = money(Math.abs(refusal.leftMinor));
            return t(refusal.leftMinor > 0 ? "refusal.fixedShort" : "refusal.fixedOver", { amount });
        }
        case "moreThanDue":
            return refusal.dueMinor > 0
                ? t("refusal.moreThanDue", { due: money(refusal.dueMinor) })
                : t("refusal.nothingDue");
        case "overpaid":
            return refusal.members
                .map(({ memberId, paidMinor, shareMinor }) =>
                    t("refusal.overpaid", { name: nameOf(memberId), paid: money(paidMinor), share: money(shareMinor) })
                )
                .join("\n");
        case "storageFailed":
            return `${t("failure.notSaved")} ${t(`failure.${refusal.cause}`)}`;
        default:
            return t(`refusal.${refusal.code}`, { ...refusal });
    }
}

/** The file's currency may not be the device's, so its amounts are not shown as money. */
function describeRowRefusal(refusal: Refusal, locale: Locale): string {
    if (refusal.code === "amountTooLarge") return locale.t("fault.amountTooLarge");
    if (refusal.code !== "overpaid") return describeRefusal(refusal, locale);
    return locale.t("fault.overpaid", { paid: refusal.members[0]?.paidMinor, share: refusal.members[0]?.shareMinor });
}

export function describeFault(fault: BackupFault, locale: Locale): string {
    const { t } = locale;
    if (fault.code === "missingTable") return t("fault.missingTable", { table: t(`backup.tables.${fault.table}`) });
    if ("name" in fault) return t(`fault.${fault.code}`, { name: fault.name });
    if (!("row" in fault)) return t(`fault.${fault.code}`);
    const place = t("fault.place", { table: t(`backup.tables.${fault.table}`), row: fault.row });
    const field = "field" in fault && fault.field ? ` (${fault.field.slice(0, 80)})` : "";
    const cause = fault.code === "badRow" ? describeRowRefusal(fault.refusal, locale) : t(`fault.${fault.code}`);
    return `${place}${field}: ${cause}`;
}
