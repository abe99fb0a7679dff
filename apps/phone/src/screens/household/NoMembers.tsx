import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useLocale } from "@/hooks/locale";

export function NoMembers({ householdId }: { householdId: string }): ReactElement {
    const { t } = useLocale();
    const navigation = useNavigation();
    return (
        <EmptyState
            icon="account-multiple-plus-outline"
            title={t("household.noMembers")}
            text={t("household.noMembersText")}
        >
            <Button
                look="filled"
                label={t("member.addFirst")}
                onPress={() => navigation.navigate("MemberForm", { householdId })}
            />
        </EmptyState>
    );
}
