import { type MeterReading, type ReadingLine, type MeterLogLine, billUse, unitCost } from "@splitter/ledger";
import { DASH, describeReadings, describeStretch, joinFacts } from "@splitter/locale";
import { type ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useOpenBill } from "@/hooks/useOpenBill";

import { Icon } from "@/components/ui/Icon";
import { RowNote } from "@/components/bills/RowNote";

export function BillLogRow({
    line: { bill, dailyUse, gapDays, jumpedFrom },
    unit,
}: {
    line: MeterLogLine;
    unit: string;
}): ReactElement {
    const locale = useLocale();
    const { t, quantity } = locale;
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
    return (
        <Row
            title={locale.period(bill)}
            detail={[readings ? describeReadings(readings, locale) : t("readings.none"), use !== null && rates]
                .filter(Boolean)
                .join("\n")}
            amount={use === null ? DASH : quantity(use, unit)}
            status={locale.money(bill.amountMinor)}
            onPress={() => openBill(bill.id)}
        >
            {marks ? (
                <Text variant="detail" tone="caution">
                    {marks}
                </Text>
            ) : null}
        </Row>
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
