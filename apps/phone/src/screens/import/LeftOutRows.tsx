import type { LeftOut } from "@splitter/importer";
import { type ReactElement } from "react";
import { RowNote } from "@/components/bills/RowNote";
import { Section } from "@/components/ui/layout";
import { Row } from "@/components/ui/Row";
import { useLocale } from "@/hooks/locale";
import { GrowingList } from "@/components/ui/GrowingList";

export function LeftOutRows({ leftOut }: { leftOut: readonly LeftOut[] }): ReactElement | null {
    const { t } = useLocale();
    if (leftOut.length === 0) return null;
    // Skipped bills need no second look, so they stand last.
    const rows = [false, true].flatMap((skipped) =>
        leftOut.filter(({ reason }) => (reason === "alreadyThere") === skipped)
    );
    const renderRow = ({ line, reason, text }: LeftOut, index: number): ReactElement => (
        <Row key={index} title={t("import.line", { line, reason: t(`import.reasons.${reason}`) })}>
            <RowNote text={text} />
        </Row>
    );
    return (
        <Section title={t("import.leftOut", { count: rows.length })}>
            <GrowingList items={rows} first={8} renderItem={renderRow} />
        </Section>
    );
}
