import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { selectHousehold } from "@splitter/state";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconAction } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { useQuestions } from "@/components/ui/Questions";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { useColors } from "@/theme";
import { NotFound, WithHistory } from "@/components/bills/Loading";
import { useSnackbarClearance } from "@/components/ui/Toast";
import { Screen } from "@/components/ui/Screen";
import { BillsTab } from "@/screens/household/BillsTab";
import { MembersTab } from "@/screens/household/MembersTab";
import { StatsTab } from "@/screens/stats/StatsTab";
import { FrozenWhenHidden } from "./FrozenWhenHidden";
import type { HouseholdTabs as TabRoutes, ScreenProps } from "./routes";

const TAB_BAR_HEIGHT = 68;
const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = {
    Bills: { label: "household.bills", icon: "receipt-text" },
    Members: { label: "household.members", icon: "account-multiple" },
    Stats: { label: "household.stats", icon: "chart-box" },
} as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const { t } = useLocale();
    const colors = useColors();
    useSnackbarClearance(TAB_BAR_HEIGHT);
    return (
        <View role="tablist" style={[styles.bar, { backgroundColor: colors.raised, paddingBottom: insets.bottom }]}>
            {state.routes.map(({ key, name }, index) => {
                const { label, icon } = TABS[name as keyof TabRoutes];
                const chosen = index === state.index;
                const tone = chosen ? "plain" : "muted";
                return (
                    <Tappable
                        key={key}
                        role="tab"
                        aria-selected={chosen}
                        onPress={() => navigation.navigate(name)}
                        style={styles.tab}
                    >
                        <View style={[styles.pill, chosen && { backgroundColor: colors.secondaryContainer }]}>
                            <Icon name={chosen ? icon : `${icon}-outline`} tone={tone} />
                        </View>
                        <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.4}>
                            {t(label)}
                        </Text>
                    </Tappable>
                );
            })}
        </View>
    );
}

const tabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;
const frozen = ({ children }: { children: ReactElement }): ReactElement => (
    <FrozenWhenHidden>{children}</FrozenWhenHidden>
);

export function HouseholdTabs({ route, navigation }: ScreenProps<"Household">): ReactElement {
    const { t } = useLocale();
    const { householdId } = route.params;
    const household = useLedger((state) => selectHousehold(state, householdId));
    const { ask } = useQuestions();
    if (!household) return <NotFound />;
    async function openMenu(title: string): Promise<void> {
        const answers = [
            { value: "HouseholdForm", label: t("household.edit") },
            { value: "Import", label: t("import.title") },
        ] as const;
        const answer = await ask({ title, answers, form: "menu" });
        if (answer) navigation.navigate(answer.value, { householdId });
    }
    const actions = (
        <>
            <IconAction
                icon="history"
                label={t("history.title")}
                onPress={() => navigation.navigate("History", { householdId })}
            />
            <IconAction
                icon="file-document-outline"
                label={t("report.title")}
                onPress={() => navigation.navigate("Report", { householdId })}
            />
            <IconAction
                icon="dots-vertical"
                label={t("common.actions", { name: household.name })}
                onPress={() => openMenu(household.name)}
            />
        </>
    );
    return (
        <Screen title={household.name} actions={actions} hasTabBar>
            <Tabs.Navigator
                tabBar={tabBar}
                screenLayout={frozen}
                backBehavior="none"
                screenOptions={{ headerShown: false }}
            >
                <Tabs.Screen name="Bills">
                    {() => (
                        <WithHistory householdId={householdId} latestWillDo>
                            <BillsTab householdId={householdId} />
                        </WithHistory>
                    )}
                </Tabs.Screen>
                <Tabs.Screen name="Members">{() => <MembersTab householdId={householdId} />}</Tabs.Screen>
                <Tabs.Screen name="Stats">
                    {() => (
                        <WithHistory householdId={householdId}>
                            <StatsTab householdId={householdId} />
                        </WithHistory>
                    )}
                </Tabs.Screen>
            </Tabs.Navigator>
        </Screen>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: "row" },
    tab: { flex: 1, minHeight: TAB_BAR_HEIGHT, alignItems: "center", justifyContent: "center", gap: 4 },
    pill: { width: 64, height: 32, borderRadius: 16, alignItems: "center", justifyContent: "center" },
});
