import { arrearsOf, type Household } from "@splitter/ledger";
import { selectMembersOf, selectDues } from "@splitter/state";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components/ui/Row";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { useColors } from "@/theme";
import { useToday } from "@/hooks/today";
import { IconBadge } from "@/components/bills/Badges";

export function HouseholdCard({ household, onPress }: { household: Household; onPress: () => void }): ReactElement {
    const { t, money } = useLocale();
    const colors = useColors();
    const members = useLedger((state) => selectMembersOf(state, household.id));
    const dues = useLedger((state) => selectDues(state, household.id));
    const { unpaidMinor, overdueMinor } = arrearsOf(dues, useToday());
    const word = t(unpaidMinor > 0 ? "status.unpaid" : "home.nothingUnpaid");
    const standing = overdueMinor > 0 ? `${word}\n${t("home.overdue", { amount: money(overdueMinor) })}` : word;
    return (
        <View style={[styles.card, { backgroundColor: colors.surfaceVariant }]}>
            <Row
                leading={<IconBadge icon="home" color={colors.primary} />}
                title={household.name}
                detail={t("common.members", { count: members.filter((member) => !member.archived).length })}
                amount={money(unpaidMinor)}
                status={standing}
                statusTone={overdueMinor > 0 ? "danger" : unpaidMinor > 0 ? "muted" : "paid"}
                onPress={onPress}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: 12, overflow: "hidden" },
});
