import { type MeterReading, type ReadingLine, type MeterLogLine, billUse, unitCost } from "@splitter/ledger";
import { DASH, describeReadings, describeStretch, joinFacts } from "@splitter/locale";
import { type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useOpenBill } from "@/hooks/useOpenBill";
import { Icon } from "@/components/ui/Icon";
import { RowNote } from "@/components/bills/RowNote";
import { Tappable } from "@/components/ui/Tappable";
import { useColors } from "@/theme";
import { LogColumns, logRow } from "./LogColumns";

export function BillLogRow({
    line: { bill, dailyUse, gapDays, jumpedFrom },
    unit,
}: {
    line: MeterLogLine;
    unit: string;
}): ReactElement {
    const locale = useLocale();
    const { t, quantity } = locale;
    const colors = useColors();
    const openBill = useOpenBill();
    const { readings } = bill;
    const use = billUse(bill);
    const rates = t("meter.rates", {
        daily: locale.rough(dailyUse ?? 0, unit),
        cost: locale.roughCost(unitCost(bill)),
        unit: unit || t("readings.unit"),
    });
    const marks = joinFacts(
        readings?.estimated && t("readings.estimated"),
        readings?.oldMeter && t("meter.replaced"),
        gapDays > 0 && t("meter.gap", { count: gapDays }),
        jumpedFrom !== null && t("meter.jump", { reading: quantity(jumpedFrom) })
    );
    const [period, amount] = [locale.period(bill), locale.money(bill.amountMinor)];
    const read = readings ? describeReadings(readings, locale) : t("readings.none");

    return (
        <Tappable style={[logRow, { borderColor: colors.outlineVariant }]} onPress={() => openBill(bill.id)}>
            <LogColumns
                cells={[
                    [use === null ? DASH : quantity(use), amount],
                    [dailyUse === null ? DASH : locale.rough(dailyUse)],
                    [locale.roughCost(unitCost(bill))],
                ]}
            >
                <Text variant="detail">{period}</Text>
                <Text variant="caption" tone="muted">
                    {read}
                </Text>
            </LogColumns>
            {use !== null && <Text style={styles.onlySpoken}>{`${quantity(use, unit)} ${rates}`}</Text>}
            {marks ? (
                <Text variant="caption" tone="caution">
                    {marks}
                </Text>
            ) : null}
        </Tappable>
    );
}

export function ReadingLogRow({
    line: { meterReading, since },
    unit,
    onOpen,
}: {
    line: ReadingLine;
    unit: string;
    onOpen: (reading: MeterReading) => void;
}): ReactElement {
    const locale = useLocale();
    const { takenOn, reading, note, attachments } = meterReading;
    return (
        <Row
            leading={<Icon name={attachments.length > 0 ? "camera-outline" : "counter"} tone="muted" />}
            title={locale.t("meter.readOn", { day: locale.day(takenOn) })}
            amount={locale.quantity(reading)}
            onPress={() => onOpen(meterReading)}
        >
            {since && (
                <Text variant="detail" tone={since.use < 0 ? "caution" : "muted"}>
                    {describeStretch(since, unit, locale)}
                </Text>
            )}
            <RowNote text={note} />
        </Row>
    );
}

const styles = StyleSheet.create({
    // A screen reader meets the row without its headings.
    onlySpoken: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
});
