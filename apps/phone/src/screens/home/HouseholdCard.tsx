import { arrearsOf, type Household } from "@splitter/ledger";
import { selectMembersOf, selectUnpaidBills } from "@splitter/state";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "../../components/basics/Row";
import { Text } from "../../components/basics/Text";
import { useLocale } from "../../components/context/locale";
import { useLedger } from "../../components/context/store";
import { GUTTER, useColors } from "../../components/context/theme";
import { useToday } from "../../components/context/today";
import { IconBadge } from "../../components/ledger/Badges";

export function HouseholdCard({ household, onPress }: { household: Household; onPress: () => void }): ReactElement {
    const { t, money } = useLocale();
    const colors = useColors();
    const members = useLedger((state) => selectMembersOf(state, household.id));
    const unpaid = useLedger((state) => selectUnpaidBills(state, household.id));
    const { unpaidMinor, overdueMinor } = arrearsOf(unpaid, useToday());
    return (
        <View style={[styles.card, { backgroundColor: colors.surfaceVariant }]}>
            <Row
                roomy
                leading={<IconBadge icon="home" color={colors.primary} />}
                title={household.name}
                detail={t("common.members", { count: members.filter((member) => !member.archived).length })}
                amount={money(unpaidMinor)}
                status={
                    <Text variant="caption" tone={unpaidMinor > 0 ? "muted" : "paid"}>
                        {t(unpaidMinor > 0 ? "status.unpaid" : "home.nothingUnpaid")}
                    </Text>
                }
                onPress={onPress}
            >
                {overdueMinor > 0 && (
                    <Text variant="detail" tone="danger">
                        {t("home.overdue", { amount: money(overdueMinor) })}
                    </Text>
                )}
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { marginHorizontal: GUTTER, marginTop: 12, borderRadius: 12, overflow: "hidden" },
});
