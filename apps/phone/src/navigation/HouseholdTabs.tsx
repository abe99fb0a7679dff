import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { selectHousehold } from "@splitter/state";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconAction } from "../components/basics/Button";
import { Icon } from "../components/basics/Icon";
import { Tappable } from "../components/basics/Tappable";
import { Text } from "../components/basics/Text";
import { useLocale } from "../components/context/locale";
import { useLedger } from "../components/context/store";
import { useColors } from "../components/context/theme";
import { NotFound, WithHistory } from "../components/Loading";
import { useSnackbarClearance } from "../components/overlay/Toast";
import { Screen } from "../components/Screen";
import { BillsTab } from "../screens/household/BillsTab";
import { MembersTab } from "../screens/household/MembersTab";
import { StatsTab } from "../screens/stats/StatsTab";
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
    if (!household) return <NotFound />;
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
                icon="pencil-outline"
                label={t("household.edit")}
                onPress={() => navigation.navigate("HouseholdForm", { householdId })}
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
                        <WithHistory householdId={householdId}>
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
