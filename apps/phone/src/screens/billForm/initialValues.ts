import {
    type Bill,
    cycleOn,
    type Day,
    findById,
    lastReadingBy,
    type Member,
    periodAfter,
    seriesOf,
} from "@splitter/ledger";
import { initialSplit } from "./split/initialSplit";
import {
    type BillSetting,
    billsBefore,
    type BillValues,
    initialMeter,
    periodTexts,
    type Readers,
    sameAmountAs,
} from "./values";

export function initialValues(setting: BillSetting, today: Day, readers: Readers): BillValues {
    const { household, categories, bills, edited, preceding } = setting;
    const model = edited ?? preceding;
    const category = findById(categories, model?.categoryId ?? setting.categoryId) ?? categories[0]!;
    const series = seriesOf(bills, category.id);

    const next = preceding && periodAfter([preceding, ...billsBefore(setting)], setting.skipThrough);

    const period = edited ?? next ?? { ...cycleOn(household, today), dueDate: null };

    const meter = initialMeter(edited, edited ? null : lastReadingBy(series, period.periodEnd), readers);
    return {
        categoryId: category.id,
        amount: readers.money.write(sameAmountAs(setting)?.amountMinor),
        ...periodTexts(period, readers),
        ...meter,
        metered: meter.metered || (!edited && category.unit !== ""),
        ...initialSplit(setting, period, series, readers),
        payerId: edited ? edited.payerId : payerAfter(model ?? series[0], setting.members),
        sparesCredit: false,
        note: edited?.note ?? "",
    };
}

/** Whoever paid that bill's provider pays the next too, while they live here. */
export function payerAfter(bill: Bill | undefined, members: readonly Member[]): string | null {
    const payer = findById(members, bill?.payerId ?? "");
    return payer && !payer.archived ? payer.id : null;
}
