import { findById, type Household, rangeOfYear, yearOf } from "@splitter/ledger";
import { billsToReport, householdReport } from "@splitter/report";
import { selectBilledCategories, selectBills, selectHouseholds, selectMembersOf } from "@splitter/state";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { CheckRow } from "@/components/ui/CheckRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { useToday } from "@/hooks/today";
import { FormHeading, FormPage } from "@/components/form/FormScreen";
import { PickerField } from "@/components/form/PickerField";
import { RangeFields } from "@/components/form/DateRange";
import { useRangeForm, useTypedRange } from "@/components/form/rangeForm";
import { usePdfSharing } from "@/hooks/usePdfSharing";
import { WithHistory } from "@/components/bills/Loading";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";

function ReportOptions({ household }: { household: Household }): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const today = useToday();
    const pdf = usePdfSharing();
    const all = useLedger((state) => selectBills(state, household.id));
    const categories = useLedger((state) => selectBilledCategories(state, household.id));
    const members = useLedger((state) => selectMembersOf(state, household.id));
    const [leftOutIds, setLeftOutIds] = useState<string[]>([]);
    const [firstRange] = useState(() => rangeOfYear(yearOf(all[0]?.periodEnd ?? today)));
    const form = useRangeForm(firstRange);

    const range = useTypedRange(form);
    const includedIds = categories.map(({ id }) => id).filter((id) => !leftOutIds.includes(id));
    const leftOut = categories.filter(({ id }) => leftOutIds.includes(id));
    const bills = billsToReport(all, range, includedIds);
    const generate = form.handleSubmit(() =>
        pdf.share(() => householdReport({ household, members, categories, leftOut, bills, range, today }, locale))
    );
    return (
        <WithHistory householdId={household.id}>
            <RangeFields form={form} />
            {categories.length > 0 && <FormHeading title={t("report.categories")} />}
            {categories.map(({ id, ...category }) => (
                <CheckRow
                    key={id}
                    label={locale.categoryName(category)}
                    checked={includedIds.includes(id)}
                    onChange={(checked) =>
                        setLeftOutIds(checked ? leftOutIds.filter((other) => other !== id) : [...leftOutIds, id])
                    }
                />
            ))}
            <View style={{ gap: 12, marginTop: 12 }}>
                {bills.length > 0 ? (
                    <Text tone="muted">{t("common.bills", { count: bills.length })}</Text>
                ) : (
                    <Notice kind="caution" text={t("report.empty")} />
                )}
                <Button
                    look="filled"
                    icon="file-document-outline"
                    label={t("report.generate")}
                    disabled={bills.length === 0}
                    busy={pdf.busy}
                    onPress={generate}
                />
            </View>
        </WithHistory>
    );
}

export function ReportScreen({ route }: ScreenProps<"Report">): ReactElement {
    const { t } = useLocale();
    const households = useLedger(selectHouseholds);
    const [chosenId, setChosenId] = useState(route.params?.householdId);
    const household = findById(households, chosenId) ?? households[0];
    // The options take their first dates from this one, and stay mounted while another household's history is read.
    const openedWith = findById(households, route.params?.householdId) ?? households[0];
    return (
        <Screen title={t("report.title")}>
            {household ? (
                <FormPage>
                    <PickerField
                        label={t("common.household")}
                        options={households.map(({ id, name }) => ({ value: id, label: name }))}
                        value={household.id}
                        onChange={setChosenId}
                    />
                    <WithHistory householdId={openedWith?.id}>
                        <ReportOptions household={household} />
                    </WithHistory>
                </FormPage>
            ) : (
                <EmptyState icon="file-document-outline" title={t("household.noBills")} text={t("home.emptyTitle")} />
            )}
        </Screen>
    );
}
