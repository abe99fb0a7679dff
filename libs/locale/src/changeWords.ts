import {
    type Allotment,
    type EditableBill,
    billIdOf,
    type Change,
    type ChangeStep,
    type MeterReadingInput,
    monthOf,
    type PaymentInput,
    type Readings,
} from "@splitter/ledger";
import { describeReadings } from "./billWords";
import { isolateText } from "./direction";
import { joinFacts, type Locale } from "./locale";
import { describePart } from "./workingWords";

type Fields = Required<Omit<EditableBill, "split" | "working"> & PaymentInput & MeterReadingInput>;
type Edit = Partial<EditableBill & PaymentInput & MeterReadingInput>;

export interface ChangeWords {
    title: string;
    /** Which bill it was, or how many. */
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
        return old === now ? [] : `${isolateText(names[memberId] ?? "")} ${old} → ${now}`;
    });
}

function editLines(
    step: { categoryId?: string } & Record<"before" | "after", Edit>,
    { names, units }: Change,
    locale: Locale
): string[] {
    const { t } = locale;
    const { before, after } = step;
    // Each side has the unit of the category that the bill was in.
    const readings = (value: Readings, { categoryId = step.categoryId ?? "" }: Edit): string =>
        [
            describeReadings(value, locale, "–"),
            isolateText(units[categoryId] ?? ""),
            value.estimated && `(${t("readings.estimated")})`,
        ]
            .filter(Boolean)
            .join(" ");
    const writers: { [Field in keyof Fields]: (value: NonNullable<Fields[Field]>, side: Edit) => string } = {
        amountMinor: locale.money,
        categoryId: (id) => locale.categoryName({ name: names[id] ?? "", builtIn: true }),
        payerId: (id) => joinFacts(names[id]),
        periodStart: locale.day,
        periodEnd: locale.day,
        dueDate: locale.day,
        paidOn: locale.day,
        takenOn: locale.day,
        reading: (reading) => locale.quantity(reading),
        readings,
        statedUse: (use, { categoryId = step.categoryId ?? "" }) => locale.quantity(use, units[categoryId]),
        splitMethod: (method, { working }) => t(`split.${working?.kind ?? method}`),
        note: (note) => `“${isolateText(note)}”`,
    };
    const lines = (Object.keys(writers) as (keyof Fields)[])
        .filter((field) => before[field] !== undefined && after[field] !== undefined)
        .map((field) => {
            const write = (side: Edit): string =>
                side[field] === null ? t("common.none") : writers[field](side[field] as never, side);
            return `${t(`change.fields.${field}`)} ${write(before)} → ${write(after)}`;
        });
    const partIn = (side: Edit, memberId: string): string =>
        describePart(
            side.working,
            memberId,
            { unit: units[side.categoryId ?? step.categoryId ?? ""] ?? "", link: "–" },
            locale
        ) ?? t("common.none");
    const memberIds = new Set(
        [before, after].flatMap(({ working }) => working?.parts.map(({ memberId }) => memberId) ?? [])
    );
    const workingLines = [...memberIds].flatMap((id) =>
        partIn(before, id) === partIn(after, id)
            ? []
            : `${joinFacts(names[id])} ${partIn(before, id)} → ${partIn(after, id)}`
    );
    return [...lines, ...workingLines, ...splitLines(before.split ?? [], after.split ?? [], names, locale)];
}

function stepLines(step: ChangeStep, change: Change, locale: Locale): string[] {
    if (step.kind === "billAdded") return [];
    if (step.kind === "billsImported")
        return [
            joinFacts(
                locale.t("common.bills", { count: step.billIds.length }),
                locale.money(step.totalMinor),
                step.fileName
            ),
        ];
    if (step.kind === "creditKept") return [locale.money(step.amountMinor)];
    if ("attachment" in step)
        return [joinFacts(locale.t(`change.removed.${step.attachment.kind}`), step.attachment.name)];
    if (step.kind === "readingDeleted")
        return [joinFacts(locale.quantity(step.meterReading.reading), step.meterReading.note)];
    if (step.kind === "billDeleted") {
        const { bill } = step;
        const count = bill.shares.flatMap((share) => share.payments).length;
        return [joinFacts(locale.money(bill.amountMinor), locale.period(bill), locale.t("common.payments", { count }))];
    }
    if (step.kind === "paymentDeleted" || step.kind === "transferDeleted") {
        const { amountMinor, paidOn, note, source } =
            step.kind === "paymentDeleted"
                ? step.payment
                : { ...step, source: step.credit?.kind === "paidBack" && step.credit.kind };
        return [joinFacts(source && locale.t(`source.${source}`), locale.money(amountMinor), locale.day(paidOn), note)];
    }
    return editLines(step, change, locale);
}

export function describeChange(change: Change, locale: Locale): ChangeWords {
    const { t } = locale;
    const { names, steps } = change;
    const [first, ...others] = steps as [ChangeStep, ...ChangeStep[]];
    const name = "memberId" in first ? names[first.memberId] : "";
    const billOf = (step: ChangeStep): string =>
        "categoryId" in step
            ? joinFacts(
                  locale.categoryName({ name: names[step.categoryId] ?? "", builtIn: true }),
                  "billId" in step ? locale.month(monthOf(step.periodEnd)) : locale.day(step.takenOn)
              )
            : "";
    const isPart = (step: ChangeStep): boolean =>
        "transferId" in first && step.kind === "paymentDeleted" && step.payment.transferId === first.transferId;
    const billCount = new Set(others.filter(isPart).map(billIdOf)).size;
    const alsoLines = others
        .filter((step) => !isPart(step))
        .flatMap((step) => {
            const about = joinFacts(
                billOf(step),
                "memberId" in step && t(`change.${step.kind}`, { name: names[step.memberId] })
            );
            return stepLines(step, change, locale).map((line) => `${about}: ${line}`);
        });
    return {
        title: t(`change.${first.kind}`, { name }),
        subject: billCount > 0 ? t("common.bills", { count: billCount }) : billOf(first),
        lines: [...stepLines(first, change, locale), ...alsoLines],
    };
}
