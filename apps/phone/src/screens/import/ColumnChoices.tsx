import { type Column, ROLES, type Shape, withRole } from "@splitter/importer";
import { joinFacts } from "@splitter/locale";
import { type ReactElement } from "react";
import { RowNote } from "@/components/bills/RowNote";
import { Section } from "@/components/ui/layout";
import { useQuestions } from "@/components/ui/Questions";
import { Row } from "@/components/ui/Row";
import { useLocale } from "@/hooks/locale";
import { GrowingList } from "@/components/ui/GrowingList";

export function ColumnChoices({ shape, onChange }: { shape: Shape; onChange: (shape: Shape) => void }): ReactElement {
    const { t } = useLocale();
    const { ask } = useQuestions();
    function renderColumn({ at, heading, sample }: Column): ReactElement {
        const title = heading.slice(0, 80) || t("import.column", { number: at + 1 });
        const role = shape.roles[at]!;
        async function choose(): Promise<void> {
            const answer = await ask({
                title,
                answers: ROLES.map((value) => ({ value, label: t(`import.roles.${value}`) })),
                form: { chosen: role },
            });
            if (answer) onChange(withRole(shape, at, answer.value));
        }
        return (
            <Row
                key={at}
                title={title}
                amount={t(`import.roles.${role}`)}
                amountTone={role === "ignored" ? "muted" : "accent"}
                onPress={choose}
            >
                <RowNote text={joinFacts(...sample.slice(0, 3).map((cell) => String(cell).slice(0, 40)))} />
            </Row>
        );
    }
    return (
        <Section title={t("import.columns")}>
            <GrowingList
                items={shape.columns.filter(({ sample }) => sample.length > 0)}
                first={16}
                renderItem={renderColumn}
            />
        </Section>
    );
}
