import { useNavigation } from "@react-navigation/native";
import type { Household } from "@splitter/ledger";
import { selectMembersOf } from "@splitter/state";
import type { ReactElement } from "react";
import { IconBadge } from "@/components/bills/Badges";
import { Row } from "@/components/ui/Row";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { useColors } from "@/theme";

/** What a household without bills needs next. */
export function FirstStepRow({ household: { id: householdId, name } }: { household: Household }): ReactElement {
    const { t } = useLocale();
    const colors = useColors();
    const navigation = useNavigation();
    const hasMembers = useLedger((state) => selectMembersOf(state, householdId).some((member) => !member.archived));
    return (
        <Row
            leading={
                <IconBadge
                    icon={hasMembers ? "receipt-text-plus-outline" : "account-plus-outline"}
                    color={colors.primary}
                />
            }
            title={t(hasMembers ? "home.firstBill" : "home.firstMembers")}
            detail={name}
            onPress={() =>
                hasMembers
                    ? navigation.navigate("BillForm", { householdId })
                    : navigation.navigate("Household", { householdId, screen: "Members" })
            }
        />
    );
}
