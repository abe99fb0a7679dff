import { useNavigation } from "@react-navigation/native";
import { selectMembersOf } from "@splitter/state";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";

/** For a household with nobody to split a bill among: it has no members, or only archived ones. */
export function NoMembers({ householdId }: { householdId: string }): ReactElement {
    const { t } = useLocale();
    const navigation = useNavigation();
    const hasArchived = useLedger((state) => selectMembersOf(state, householdId).length > 0);
    const add = (): void => navigation.navigate("MemberForm", { householdId });
    const showMembers = (): void => navigation.navigate("Household", { householdId, screen: "Members" }, { pop: true });
    return hasArchived ? (
        <EmptyState
            icon="account-multiple-plus-outline"
            title={t("household.allArchived")}
            text={t("household.allArchivedText")}
        >
            <Button look="filled" label={t("member.add")} onPress={add} />
            <Button label={t("household.showMembers")} onPress={showMembers} />
        </EmptyState>
    ) : (
        <EmptyState
            icon="account-multiple-plus-outline"
            title={t("household.noMembers")}
            text={t("household.noMembersText")}
        >
            <Button look="filled" label={t("member.addFirst")} onPress={add} />
        </EmptyState>
    );
}
