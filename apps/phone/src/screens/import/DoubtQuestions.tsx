import { type Answers, dayIn, figureIn, type Survey } from "@splitter/importer";
import { READING_DECIMALS } from "@splitter/ledger";
import { type ReactElement } from "react";
import { View } from "react-native";
import { CheckRow } from "@/components/ui/CheckRow";
import { layout, Section } from "@/components/ui/layout";
import { useLocale } from "@/hooks/locale";

interface Props {
    doubts: Survey["doubts"];
    answers: Answers;
    onChange: (answers: Answers) => void;
}

/** The device's way comes first, and nothing is chosen for the keeper. */
export function DoubtQuestions({ doubts, answers, onChange }: Props): ReactElement {
    const { t, day, quantity, dateOrder, agreedMark } = useLocale();
    const orders =
        dateOrder === "monthFirst" ? (["monthFirst", "dayFirst"] as const) : (["dayFirst", "monthFirst"] as const);
    const marks = agreedMark === "," ? ([",", "."] as const) : ([".", ","] as const);
    const options = {
        dateOrder: orders.map((value) => ({ value, label: day(dayIn(doubts.dateOrder, value) ?? "") })),
        decimalMark: marks.map((value) => {
            const figure = figureIn(doubts.decimalMark, READING_DECIMALS, value) ?? 0;
            return {
                value,
                label: t(doubts.decimalMark?.includes(value) ? "import.withDecimals" : "import.withThousands", {
                    figure: quantity(figure),
                }),
            };
        }),
    };
    return (
        <>
            {(["dateOrder", "decimalMark"] as const)
                .filter((question) => doubts[question])
                .map((question) => (
                    <Section key={question} title={t(`import.ask.${question}`, { cell: doubts[question] })}>
                        <View role="radiogroup" style={layout.inset}>
                            {options[question].map(({ value, label }) => (
                                <CheckRow
                                    key={value}
                                    role="radio"
                                    label={label}
                                    checked={answers[question] === value}
                                    onChange={() => onChange({ ...answers, [question]: value })}
                                />
                            ))}
                        </View>
                    </Section>
                ))}
        </>
    );
}
