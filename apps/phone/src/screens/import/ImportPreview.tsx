import { type Answers, type Destination, proposalOf, shapeOf, type Sheet, surveyOf } from "@splitter/importer";
import { type Import, residentsIn, usualSplit } from "@splitter/ledger";
import { selectBills, selectCategories, selectMembersOf } from "@splitter/state";
import { type PropsWithChildren, type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { RowNote } from "@/components/bills/RowNote";
import { CheckRow } from "@/components/ui/CheckRow";
import { layout, ScrollPage } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { newId } from "@/device/identity";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { ColumnChoices } from "./ColumnChoices";
import { DoubtQuestions } from "./DoubtQuestions";
import { FirstBills } from "./FirstBills";
import { GroupChoices } from "./GroupChoices";
import { ImportButton } from "./ImportButton";
import { LeftOutRows } from "./LeftOutRows";
import { SplitChoices } from "./SplitChoices";

type Props = PropsWithChildren<Pick<Import, "importId" | "householdId" | "fileName"> & { sheet: Sheet }>;

export function ImportPreview({ importId, householdId, fileName, sheet, children }: Props): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const known = useLedger(selectCategories);
    const [progress, setProgress] = useState<number | null>(null);
    // The imported bills reach the store before this screen has gone, and would each be found again as a double.
    const stored = useLedger(
        (state) => selectBills(state, householdId),
        (shown, now) => shown === now || progress !== null
    );
    const members = useLedger((state) => selectMembersOf(state, householdId));
    const [shape, setShape] = useState(() => shapeOf(sheet, fileName));
    const [answers, setAnswers] = useState<Answers>({});
    const [chosen, setChosen] = useState<ReadonlyMap<string, Destination>>(new Map());
    const [split, setSplit] = useState(() => usualSplit(members, stored[0]));
    const [countsAsPaid, setCountsAsPaid] = useState(true);
    const survey = useMemo(() => surveyOf(shape, answers, known, locale), [shape, answers, known, locale]);
    const proposal = useMemo(
        () =>
            proposalOf(survey, chosen, { stored, newId, hasResidents: (bill) => residentsIn(bill, split).length > 0 }),
        [survey, chosen, stored, split]
    );
    const { lack, doubts, damagedWord, unreadMeters } = survey;
    const { bills, categories, leftOut } = proposal;
    const isSettled = (["dateOrder", "decimalMark"] as const).every(
        (question) => !doubts[question] || answers[question]
    );
    const skipped = leftOut.filter(({ reason }) => reason === "alreadyThere").length;

    return (
        <>
            <ScrollPage>
                {children}
                <View style={[layout.inset, { gap: 8, paddingBottom: 8 }]}>
                    {lack && <Notice kind="error" text={t("import.noBills")} cause={t(`import.lacks.${lack}`)} />}
                    {!lack && isSettled && bills.length + skipped === 0 && (
                        <Notice kind="error" text={t("import.noBills")} cause={t("import.seeLeftOut")} />
                    )}
                    {damagedWord && <Notice kind="caution" text={t("import.lostLetters", { word: damagedWord })} />}
                    {unreadMeters.length > 0 && (
                        <Notice
                            kind="caution"
                            text={t("import.unreadMeters", { count: unreadMeters.length, line: unreadMeters[0] })}
                        />
                    )}
                    {isSettled && skipped > 0 && (
                        <Notice kind="caution" text={t("import.skipped", { count: skipped })} />
                    )}
                </View>
                <DoubtQuestions doubts={doubts} answers={answers} onChange={setAnswers} />
                {isSettled && survey.groups.length > 0 && (
                    <>
                        <GroupChoices groups={survey.groups} bills={bills} chosen={chosen} onChange={setChosen} />
                        <FirstBills bills={bills} categories={[...known, ...categories]} />
                        <SplitChoices members={members} latest={stored[0]} split={split} onChange={setSplit}>
                            <CheckRow label={t("import.countAsPaid")} checked={countsAsPaid} onChange={setCountsAsPaid}>
                                <RowNote lines={3} text={t(countsAsPaid ? "import.paidText" : "import.unpaidText")} />
                            </CheckRow>
                        </SplitChoices>
                    </>
                )}
                {isSettled && <LeftOutRows leftOut={leftOut} />}
                <ColumnChoices shape={shape} onChange={setShape} />
            </ScrollPage>
            {isSettled && bills.length > 0 && (
                <ImportButton
                    wanted={{ importId, householdId, fileName, categories, bills, split, countsAsPaid }}
                    progress={progress}
                    onProgress={setProgress}
                />
            )}
        </>
    );
}
