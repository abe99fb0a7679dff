import { type Bill, type ImportSplit, type Member, usualPercents } from "@splitter/ledger";
import { describeStay, joinFacts } from "@splitter/locale";
import { type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";
import { RowNote } from "@/components/bills/RowNote";
import { CheckRow } from "@/components/ui/CheckRow";
import { layout, Section } from "@/components/ui/layout";
import { useLocale } from "@/hooks/locale";
import { Chip } from "@/components/ui/Chip";

interface Props {
    members: readonly Member[];
    latest: Bill | undefined;
    split: ImportSplit;
    onChange: (split: ImportSplit) => void;
}

export function SplitChoices({ members, latest, split, onChange, children }: PropsWithChildren<Props>): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const include = (member: Member, included: boolean): void =>
        onChange({
            ...split,
            members: members.filter((other) => (other === member ? included : split.members.includes(other))),
        });
    return (
        <Section title={t("import.split")}>
            <View style={layout.inset}>
                {members.length > 1 && (
                    <View role="radiogroup" aria-label={t("change.fields.splitMethod")} style={layout.wrap}>
                        <Chip
                            label={t("split.equal")}
                            active={!split.percents}
                            onPress={() => onChange({ ...split, percents: null })}
                        />
                        <Chip
                            label={t("split.percent")}
                            active={split.percents !== null}
                            onPress={() => onChange({ ...split, percents: usualPercents(members, latest) })}
                        />
                    </View>
                )}
                {members.map((member) => (
                    <CheckRow
                        key={member.id}
                        label={member.name}
                        checked={split.members.includes(member)}
                        onChange={(checked) => include(member, checked)}
                    >
                        <RowNote
                            text={joinFacts(
                                split.percents && locale.percent(split.percents[member.id] ?? 0),
                                describeStay(member, locale)
                            )}
                        />
                    </CheckRow>
                ))}
                {members.length > 1 && <RowNote lines={4} text={t("import.splitText")} />}
                <View style={{ marginTop: 8 }}>{children}</View>
            </View>
        </Section>
    );
}
