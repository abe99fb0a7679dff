import { beginHistories, selectHouseholds } from "@splitter/state";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AddButton } from "@/components/ui/AddButton";
import { Button, IconAction } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { layout, ScrollPage } from "@/components/ui/layout";
import { useLocale } from "@/hooks/locale";
import { useLedger, useLedgerDispatch } from "@/hooks/store";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";
import { BackupNudge } from "./BackupNudge";
import { HouseholdCard } from "./HouseholdCard";
import { Round } from "./Round";

const MOST_CARDS_ON_TOP = 4;

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
    const { t } = useLocale();
    const dispatch = useLedgerDispatch();
    const households = useLedger(selectHouseholds);
    const create = (): void => navigation.navigate("HouseholdForm");
    // Started with the tap, so that the database works while the next screen is drawn. That screen reports a failure.
    const startReading = (ids: string[]): void => void dispatch(beginHistories(ids)).catch(() => undefined);
    function openHistory(): void {
        startReading(households.map(({ id }) => id));
        navigation.navigate("History");
    }
    function openHousehold(householdId: string): void {
        startReading([householdId]);
        navigation.navigate("Household", { householdId, screen: "Bills" });
    }
    const actions = (
        <>
            <IconAction icon="history" label={t("history.title")} onPress={openHistory} />
            <IconAction
                icon="cog-outline"
                label={t("settings.title")}
                onPress={() => navigation.navigate("Settings")}
            />
        </>
    );
    return (
        <Screen title={t("home.title")} actions={actions}>
            <ScrollPage>
                {households.length > 0 ? (
                    <BackupNudge />
                ) : (
                    <EmptyState icon="home-plus-outline" title={t("home.emptyTitle")} text={t("home.emptyText")}>
                        <Button look="filled" label={t("home.create")} onPress={create} />
                        <Button label={t("home.restore")} onPress={() => navigation.navigate("Backup")} />
                    </EmptyState>
                )}
                {/* Many cards would push what needs doing out of sight. */}
                {households.length > MOST_CARDS_ON_TOP && <Round />}
                <View style={layout.block}>
                    {households.map((household) => (
                        <HouseholdCard
                            key={household.id}
                            household={household}
                            onPress={() => openHousehold(household.id)}
                        />
                    ))}
                </View>
                {households.length > 0 && households.length <= MOST_CARDS_ON_TOP && <Round />}
            </ScrollPage>
            <AddButton label={t("home.add")} onPress={create} />
        </Screen>
    );
}
