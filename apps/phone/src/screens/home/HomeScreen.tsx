import { selectHouseholds } from "@splitter/state";
import type { ReactElement } from "react";
import { AddButton } from "../../components/basics/AddButton";
import { Button, IconAction } from "../../components/basics/Button";
import { EmptyState } from "../../components/basics/EmptyState";
import { ScrollPage } from "../../components/basics/layout";
import { useLocale } from "../../components/context/locale";
import { useLedger } from "../../components/context/store";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/routes";
import { BackupNudge } from "./BackupNudge";
import { HouseholdCard } from "./HouseholdCard";

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
    const { t } = useLocale();
    const households = useLedger(selectHouseholds);
    const create = (): void => navigation.navigate("HouseholdForm");
    const actions = (
        <>
            <IconAction icon="history" label={t("history.title")} onPress={() => navigation.navigate("History")} />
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
                {households.map((household) => (
                    <HouseholdCard
                        key={household.id}
                        household={household}
                        onPress={() => navigation.navigate("Household", { householdId: household.id, screen: "Bills" })}
                    />
                ))}
            </ScrollPage>
            <AddButton label={t("home.add")} onPress={create} />
        </Screen>
    );
}
