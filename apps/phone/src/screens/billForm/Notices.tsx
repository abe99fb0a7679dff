import { noticesFor } from "@splitter/ledger";
import { describeNotice } from "@splitter/locale";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Notice } from "../../components/basics/Notice";
import { useLocale } from "../../components/context/locale";
import { type BillForm, useValues } from "./useBillForm";
import { periodOf, readingsOf } from "./values";

const WATCHED = [
    "amount",
    "periodStart",
    "periodEnd",
    "metered",
    "previous",
    "current",
    "replaced",
    "oldPrevious",
    "oldCurrent",
] as const;

/** Each notice stands under the fields that it is about, where it is in view while they are typed. */
const CODES = {
    amount: ["highAmount"],
    period: ["repeats", "overlaps", "gapBefore", "gapAfter"],
    readings: ["readingJump", "highUse"],
};

export function Notices({ billForm, about }: { billForm: BillForm; about: keyof typeof CODES }): ReactElement | null {
    const locale = useLocale();
    const { readers, others, unit } = billForm;
    const values = useValues(billForm, WATCHED);
    const period = periodOf(values, readers);
    if (!period) return null;
    const sketch = {
        ...period,
        amountMinor: readers.money.read(values.amount).value,
        readings: readingsOf(values, readers),
    };
    const notices = noticesFor(sketch, others).filter(({ code }) => CODES[about].includes(code));
    if (notices.length === 0) return null;
    return (
        <View style={{ gap: 8, marginBottom: 16 }}>
            {notices.map((notice) => (
                <Notice key={notice.code} kind="caution" text={describeNotice(notice, unit, locale)} />
            ))}
        </View>
    );
}
