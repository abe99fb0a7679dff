import { arrearsOf, type Household } from "@splitter/ledger";
import { selectMembersOf, selectUnpaidBills } from "@splitter/state";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { GUTTER, useColors } from "@/theme";
import { useToday } from "@/hooks/today";
import { IconBadge } from "@/components/bills/Badges";

export function HouseholdCard({ household, onPress }: { household: Household; onPress: () => void }): ReactElement {
    const { t, money } = useLocale();
    const colors = useColors();
    const members = useLedger((state) => selectMembersOf(state, household.id));
    const unpaid = useLedger((state) => selectUnpaidBills(state, household.id));
    const { unpaidMinor, overdueMinor } = arrearsOf(unpaid, useToday());
    return (
        <Tappable onPress={onPress} style={[styles.card, { backgroundColor: colors.surfaceVariant }]}>
            <View style={[layout.line, { gap: 12 }]}>
                <IconBadge icon="home" color={colors.primary} />
                <View style={layout.fill}>
                    <Text variant="title">{household.name}</Text>
                    <Text variant="detail" tone="muted">
                        {t("common.members", { count: members.filter((member) => !member.archived).length })}
                    </Text>
                </View>
            </View>
            <View style={[layout.spread, styles.standing]}>
                <View style={layout.shrink}>
                    <Text variant="headline">{money(unpaidMinor)}</Text>
                    <Text variant="detail" tone={unpaidMinor > 0 ? "muted" : "paid"}>
                        {t(unpaidMinor > 0 ? "status.unpaid" : "home.nothingUnpaid")}
                    </Text>
                </View>
                {overdueMinor > 0 && (
                    <Text variant="label" tone="danger" style={layout.shrink}>
                        {t("home.overdue", { amount: money(overdueMinor) })}
                    </Text>
                )}
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    card: { marginHorizontal: GUTTER, marginTop: GUTTER, padding: GUTTER, gap: 12, borderRadius: 12 },
    standing: { alignItems: "flex-end" },
});
