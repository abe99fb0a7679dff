import { type Notice as Caution, noticesFor } from "@splitter/ledger";
import { describeNotice } from "@splitter/locale";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Notice } from "@/components/ui/Notice";
import { useLocale } from "@/hooks/locale";
import { type BillForm, useValues } from "./useBillForm";
import { type BillValues, meteringOf, periodOf } from "./values";

const DATES = ["periodStart", "periodEnd"] as const;

/** Each group stands under the fields that it is about, and is worked out again only when those change. */
const GROUPS: Record<
    "amount" | "period" | "readings",
    { fields: readonly (keyof BillValues)[]; codes: Caution["code"][] }
> = {
    amount: { fields: [...DATES, "amount"], codes: ["highAmount"] },
    period: { fields: [...DATES, "dueDate"], codes: ["earlyDueDate", "repeats", "overlaps", "gapBefore", "gapAfter"] },
    readings: {
        fields: [...DATES, "metered", "previous", "current", "use", "replaced", "oldPrevious", "oldCurrent"],
        codes: ["readingJump", "highUse"],
    },
};

export const Notices = memo(function Notices({
    billForm,
    about,
}: {
    billForm: BillForm;
    about: keyof typeof GROUPS;
}): ReactElement | null {
    const locale = useLocale();
    const { readers, others, unit } = billForm;
    const { fields, codes } = GROUPS[about];
    const values = useValues(billForm, fields);
    const period = periodOf(values, readers);
    if (!period) return null;
    const draft = {
        ...period,
        amountMinor: readers.money.read(values.amount).value,
        ...meteringOf(values, readers),
    };
    const notices = noticesFor(draft, others).filter(({ code }) => codes.includes(code));
    if (notices.length === 0) return null;
    return (
        <View style={{ gap: 8, marginBottom: 6 }}>
            {notices.map((notice) => (
                <Notice key={notice.code} kind="caution" text={describeNotice(notice, unit, locale)} />
            ))}
        </View>
    );
});
