import {
    type Bill,
    compareBills,
    type Comparison,
    dailyUse,
    dayCount,
    SLIGHT_GAP_DAYS,
    billUse,
    unitCost,
    usesAreFarApart,
} from "@splitter/ledger";
import { DASH, isolateText, type Locale } from "@splitter/locale";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { layout, Section } from "@/components/ui/layout";
import { Row } from "@/components/ui/Row";
import { Segments } from "@/components/ui/Segments";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";

type OldAndNew = [old: string, now: string];

/** A difference too small to show in the figures is not called a rise or a fall. */
function directionOf(minor: number, [old, now]: OldAndNew): "up" | "down" | "same" | "slight" {
    if (minor === 0) return "same";
    if (old === now) return "slight";
    return minor > 0 ? "up" : "down";
}

/** The last digits show only when the difference lies in them. */
const toldApart = (rough: OldAndNew, exact: OldAndNew): OldAndNew =>
    rough[0] === rough[1] && exact[0] !== exact[1] ? exact : rough;

const withArrow = (figures: OldAndNew): string => figures.map(isolateText).join(" → ");

function describeDifference(minor: number, { t, money }: Locale): string {
    return minor === 0 ? t("why.same") : t(minor > 0 ? "why.more" : "why.less", { amount: money(Math.abs(minor)) });
}

const remark = (text: string): ReactElement => (
    <Text variant="caption" tone="muted" style={layout.inset}>
        {text}
    </Text>
);

function Causes({
    older,
    newer,
    causes,
    unit,
}: {
    older: Bill;
    newer: Bill;
    causes: Comparison["causes"];
    unit: string;
}): ReactElement {
    const locale = useLocale();
    const { t, quantity } = locale;

    const oldAndNew = (describe: (bill: Bill) => string): OldAndNew => [describe(older), describe(newer)];
    const days = oldAndNew((bill) => t("common.days", { count: dayCount(bill) }));
    const metered = (billUse(older) ?? billUse(newer)) !== null;
    const inUnits = (use: number | null): string => (use === null ? DASH : quantity(use, unit));

    if (!causes) {
        const use = oldAndNew((bill) => inUnits(billUse(bill)));
        return (
            <>
                <Row title={t("why.days.same")} detail={withArrow(days)} />
                {metered && <Row title={t("readings.consumption")} detail={withArrow(use)} />}
                {metered && remark(t(usesAreFarApart(older, newer) ? "why.farApart" : "why.unknown"))}
            </>
        );
    }
    const parts = [
        { cause: "days", minor: causes.daysMinor, detail: days },
        {
            cause: "use",
            minor: causes.useMinor,
            detail: toldApart(
                oldAndNew((bill) => locale.rough(dailyUse(bill) ?? 0, unit)),
                oldAndNew((bill) => inUnits(dailyUse(bill)))
            ),
        },
        {
            cause: "price",
            minor: causes.priceMinor,
            detail: toldApart(
                oldAndNew((bill) => locale.roughCost(unitCost(bill))),
                oldAndNew((bill) => locale.unitCost(unitCost(bill)))
            ),
        },
    ] as const;
    return (
        <>
            {parts.map(({ cause, minor, detail }) => {
                const direction = directionOf(minor, detail);
                const title = direction === "slight" ? t("why.rounding") : t(`why.${cause}.${direction}`);
                return <Row key={cause} title={title} detail={withArrow(detail)} amount={locale.signedMoney(minor)} />;
            })}
            {remark(t("why.allIn"))}
            {[older, newer].some((bill) => bill.readings?.estimated) && remark(t("why.estimate"))}
        </>
    );
}

interface Props {
    bill: Bill;
    previous: Bill;
    yearEarlier: Bill | undefined;
    /** Just before the bill. */
    uncoveredDays: number;
    unit: string;
}

export function WhyItChanged({ bill, previous, yearEarlier, uncoveredDays, unit }: Props): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const [against, setAgainst] = useState<"previous" | "lastYear">("previous");
    const older = (against === "lastYear" && yearEarlier) || previous;
    const { differenceMinor, causes } = compareBills(older, bill);
    const gapDays = older === previous ? uncoveredDays : 0;
    const options = (["previous", "lastYear"] as const).map((value) => ({ value, label: t(`why.${value}`) }));
    return (
        <Section title={t("why.title")}>
            <View style={[layout.block, { paddingBottom: 4 }]}>
                {yearEarlier && (
                    <Segments label={t("why.title")} options={options} value={against} onChange={setAgainst} />
                )}
                <View>
                    <Text variant="title">{describeDifference(differenceMinor, locale)}</Text>
                    <Text variant="detail" tone="muted">
                        {t("why.against", { amount: locale.money(older.amountMinor), period: locale.period(older) })}
                    </Text>
                    {gapDays > SLIGHT_GAP_DAYS && (
                        <Text variant="detail" tone="caution">
                            {t("notice.gapBefore", { count: gapDays })}
                        </Text>
                    )}
                </View>
            </View>
            <Causes older={older} newer={bill} causes={causes} unit={unit} />
        </Section>
    );
}
