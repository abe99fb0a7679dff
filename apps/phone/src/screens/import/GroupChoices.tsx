import { type Destination, destinationOf, type Group, type Proposal } from "@splitter/importer";
import { findById, groupBy, sumOf } from "@splitter/ledger";
import { joinFacts } from "@splitter/locale";
import { selectCategories } from "@splitter/state";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { RowNote } from "@/components/bills/RowNote";
import { Button } from "@/components/ui/Button";
import { CheckRow } from "@/components/ui/CheckRow";
import { layout, Section } from "@/components/ui/layout";
import { useQuestions } from "@/components/ui/Questions";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { GrowingList } from "@/components/ui/GrowingList";

interface Props {
    groups: readonly Group[];
    bills: Proposal["bills"];
    chosen: ReadonlyMap<string, Destination>;
    onChange: (chosen: ReadonlyMap<string, Destination>) => void;
}

export function GroupChoices({ groups, bills, chosen, onChange }: Props): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const { ask } = useQuestions();
    const categories = useLedger(selectCategories).filter(({ archived }) => !archived);
    const billsOf = useMemo(() => groupBy(bills, ({ groupKey }) => groupKey), [bills]);
    const send = ({ key }: Group, destination: Destination): void => onChange(new Map(chosen).set(key, destination));

    async function chooseCategory(group: Group): Promise<void> {
        const { name, unit } = group.proposed;
        const answers = [
            ...categories.map((category) => ({
                value: category.id,
                label: locale.categoryName(category),
                detail: category.unit,
            })),
            { value: "new", label: t("import.newCategory", { name }), detail: unit },
        ];
        const answer = await ask({
            title: t("common.category"),
            answers,
            form: { chosen: destinationOf(group, chosen) },
        });
        if (answer) send(group, answer.value);
    }

    function renderGroup(group: Group): ReactElement {
        const { key, label, proposed, match, entries } = group;
        const destination = destinationOf(group, chosen);
        const isIn = destination !== "leftOut";
        const category = findById(categories, destination);
        const name = category ? locale.categoryName(category) : proposed.name;
        const own = billsOf.get(key) ?? [];
        const [first, last] = [own[0], own.at(-1)];
        return (
            <View key={key} style={[layout.line, layout.inset]}>
                <View style={layout.fill}>
                    <CheckRow
                        label={name}
                        checked={isIn}
                        onChange={(checked) => send(group, checked ? (match?.id ?? "new") : "leftOut")}
                    >
                        <Text variant="label">
                            {isIn
                                ? joinFacts(
                                      t("common.bills", { count: own.length }),
                                      locale.money(sumOf(own, (bill) => bill.amountMinor))
                                  )
                                : t("import.rowsLeftOut", { count: entries.length })}
                        </Text>
                        {first && last && <RowNote text={locale.period({ ...last, periodStart: first.periodStart })} />}
                        <RowNote
                            lines={2}
                            text={joinFacts(
                                destination === "new" && t("import.isNew"),
                                destination === "new" && proposed.unit,
                                label !== name && label && t("import.inFile", { label: label.slice(0, 80) })
                            )}
                        />
                        {category && proposed.unit && category !== match && category.unit !== proposed.unit ? (
                            <Text variant="detail" tone="caution">
                                {t("import.otherUnit", { unit: proposed.unit })}
                            </Text>
                        ) : null}
                    </CheckRow>
                </View>
                {isIn && (
                    <Button
                        label={t("import.change")}
                        fullLabel={t("import.changeCategory", { name })}
                        onPress={() => chooseCategory(group)}
                    />
                )}
            </View>
        );
    }

    const listed = (["utility", "spending"] as const).flatMap((kind) => groups.filter((group) => group.kind === kind));
    return (
        <Section
            title={joinFacts(
                t("common.bills", { count: bills.length }),
                locale.money(sumOf(bills, (bill) => bill.amountMinor))
            )}
        >
            <GrowingList items={listed} first={12} renderItem={renderGroup} />
        </Section>
    );
}
