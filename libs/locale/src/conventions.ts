import weeks from "cldr-core/supplemental/weekData.json" with { type: "json" };
import type { DateOrder } from "./dates";
import { withPlainDigits } from "./digits";
import type { DecimalMark, Marks } from "./numbers";
import type { Language } from "./translator";

/** How a region writes numbers and dates. */
export interface Conventions {
    marks: Marks;
    dateOrder: DateOrder | null;
    /** 1 is Sunday, and 7 Saturday. */
    firstWeekday: number;
}

/** The conventions of a language on a device. */
export interface AppConventions extends Conventions {
    /** The decimal mark that the app and the device share, if they do. */
    agreedMark: DecimalMark | null;
}

/** What a device says of itself. */
export interface DeviceRegion {
    languageCode: string | null;
    regionCode: string | null;
    decimalSeparator: string | null;
    digitGroupingSeparator: string | null;
    firstWeekday: number | null;
}

const OWN: Record<Language, Conventions> = {
    en: { marks: { decimal: ".", group: "," }, dateOrder: null, firstWeekday: 1 },
    vi: { marks: { decimal: ",", group: "." }, dateOrder: "dayFirst", firstWeekday: 2 },
};
const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const FIRST_DAYS: Record<string, string | undefined> = weeks.supplemental.weekData.firstDay;

/** The app writes the digits 0–9, so the marks that go with another script's digits give way to a dot and a comma. */
function marksOf({ decimalSeparator, digitGroupingSeparator }: DeviceRegion): Marks {
    const { marks } = decimalSeparator === "," ? OWN.vi : OWN.en;
    const group = (digitGroupingSeparator ?? "").replace(/\s/, "\u00a0");
    return /^[\u00a0'’]$/.test(group) ? { ...marks, group } : marks;
}

function dateOrderOf({ languageCode, regionCode }: DeviceRegion): DateOrder | null {
    if (!languageCode || !regionCode) return null;
    const style = { calendar: "gregory", day: "numeric", month: "numeric" } as const;
    const sample = new Intl.DateTimeFormat(`${languageCode}-${regionCode}`, style).format(new Date(2000, 10, 22, 12));
    const figures = withPlainDigits(sample).replace(/\D/g, "");
    return figures === "2211" ? "dayFirst" : figures === "1122" ? "monthFirst" : null;
}

/** A phone names its first day of the week. A browser names only the region. */
export const deviceConventions = (device: DeviceRegion): Conventions => ({
    marks: marksOf(device),
    dateOrder: dateOrderOf(device),
    firstWeekday: device.firstWeekday ?? WEEKDAYS.indexOf(FIRST_DAYS[device.regionCode ?? ""] ?? "mon") + 1,
});

/** English follows the device. Vietnamese writes its own marks and day-first dates, and must read those back. */
export function appConventions(language: Language, device: Conventions = OWN[language]): AppConventions {
    const { marks, dateOrder } = language === "vi" ? OWN.vi : device;
    const agreedMark = marks.decimal === device.marks.decimal ? marks.decimal : null;
    return { marks, dateOrder, agreedMark, firstWeekday: device.firstWeekday };
}
