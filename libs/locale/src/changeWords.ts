import {
    type Allotment,
    type EditableBill,
    type Change,
    monthOf,
    type PaymentInput,
    type Readings,
} from "@splitter/ledger";
import { describeReadings } from "./billWords";
import { joinFacts, type Locale } from "./locale";

type Fields = Required<Omit<EditableBill, "split"> & PaymentInput>;
type Edit = Partial<EditableBill & PaymentInput>;

export interface ChangeWords {
    title: string;
    /** Which bill it was. */
    subject: string;
    lines: string[];
}

function splitLines(before: Allotment[], after: Allotment[], names: Record<string, string>, locale: Locale): string[] {
    const shareIn = (split: Allotment[], memberId: string): string => {
        const allotment = split.find((other) => other.memberId === memberId);
        if (!allotment) return locale.t("common.none");
        const percent = allotment.percent === null ? "" : ` (${locale.percent(allotment.percent)})`;
        return `${locale.money(allotment.shareMinor)}${percent}`;
    };
    return Array.from(new Set([...before, ...after].map(({ memberId }) => memberId))).flatMap((memberId) => {
        const [old, now] = [shareIn(before, memberId), shareIn(after, memberId)];
        return old === now ? [] : `${names[memberId] ?? ""} ${old} → ${now}`;
    });
}

function editLines(before: Edit, after: Edit, { names, unit }: Change["context"], locale: Locale): string[] {
    const { t } = locale;
    const readings = (value: Readings): string =>
        [describeReadings(value, locale, "–"), unit, value.estimated && `(${t("readings.estimated")})`]
            .filter(Boolean)
            .join(" ");
    const writers: { [Field in keyof Fields]: (value: NonNullable<Fields[Field]>) => string } = {
        amountMinor: locale.money,
        categoryId: (id) => locale.categoryName({ name: names[id] ?? "", builtIn: true }),
        periodStart: locale.day,
        periodEnd: locale.day,
        dueDate: locale.day,
        paidOn: locale.day,
        readings,
        splitMethod: (method) => t(`split.${method}`),
        note: (note) => `“${note}”`,
    };
    const lines = (Object.keys(writers) as (keyof Fields)[])
        .filter((field) => after[field] !== undefined)
        .map((field) => {
            const write = (value: unknown): string => (value ? writers[field](value as never) : t("common.none"));
            return `${t(`change.fields.${field}`)} ${write(before[field])} → ${write(after[field])}`;
        });
    return [...lines, ...splitLines(before.split ?? [], after.split ?? [], names, locale)];
}

function detailLines({ detail, context }: Change, locale: Locale): string[] {
    if (detail.kind === "billDeleted") {
        const { bill } = detail;
        const count = bill.shares.flatMap((share) => share.payments).length;
        return [joinFacts(locale.money(bill.amountMinor), locale.period(bill), locale.t("common.payments", { count }))];
    }
    if (detail.kind === "paymentDeleted") {
        const { amountMinor, paidOn, note } = detail.payment;
        return [joinFacts(locale.money(amountMinor), locale.day(paidOn), note)];
    }
    return editLines(detail.before, detail.after, context, locale);
}

export function describeChange(change: Change, locale: Locale): ChangeWords {
    const { detail, context } = change;
    const name = "memberId" in detail ? context.names[detail.memberId] : "";
    const category = locale.categoryName({ name: context.names[context.categoryId] ?? "", builtIn: true });
    return {
        title: locale.t(`change.${detail.kind}`, { name }),
        subject: joinFacts(category, locale.month(monthOf(context.periodEnd))),
        lines: detailLines(change, locale),
    };
}
