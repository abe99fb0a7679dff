import {
    DarkTheme,
    DefaultTheme,
    NavigationContainer,
    StackActions,
    useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useEffect, useMemo, useState } from "react";
import { useTheme } from "react-native-paper";
import { useLocale } from "@/hooks/locale";
import { OverlayHost } from "@/components/ui/Overlay";
import { useQuestions } from "@/components/ui/Questions";
import { onNotificationTap } from "@/device/notifications";
import { BackupScreen } from "@/screens/backup/BackupScreen";
import { BillScreen } from "@/screens/bill/BillScreen";
import { BillFormScreen } from "@/screens/billForm/BillFormScreen";
import { CategoriesScreen } from "@/screens/categories/CategoriesScreen";
import { CategoryFormScreen } from "@/screens/categories/CategoryFormScreen";
import { HistoryScreen } from "@/screens/history/HistoryScreen";
import { HomeScreen } from "@/screens/home/HomeScreen";
import { HouseholdFormScreen } from "@/screens/household/HouseholdFormScreen";
import { MemberFormScreen } from "@/screens/household/MemberFormScreen";
import type { ImportScreen } from "@/screens/import/ImportScreen";
import { MeterLogScreen } from "@/screens/meterLog/MeterLogScreen";
import { CrashGuard } from "@/screens/recovery/CrashGuard";
import { ReportScreen } from "@/screens/report/ReportScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import { StatementScreen } from "@/screens/statement/StatementScreen";
import { addresses } from "./addresses";
import { FrozenWhenHidden } from "./FrozenWhenHidden";
import { STACK_OPTIONS } from "./hiding";
import { HouseholdTabs } from "./HouseholdTabs";
import type { Routes } from "./routes";

const Stack = createNativeStackNavigator<Routes>();

/** On first use, so that a launch does not run the spreadsheet libraries. */
const loadImportScreen = (): typeof ImportScreen => require("@/screens/import/ImportScreen").ImportScreen;

interface FrameProps {
    children: ReactElement;
    navigation: { canGoBack(): boolean; goBack(): void };
}

/** Each screen hosts its own sheets, so they are hidden and shown with it. */
function frame({ children, navigation }: FrameProps): ReactElement {
    return (
        <FrozenWhenHidden>
            <CrashGuard onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
                <OverlayHost>{children}</OverlayHost>
            </CrashGuard>
        </FrozenWhenHidden>
    );
}

export function RootStack(): ReactElement {
    const { t } = useLocale();
    const { dark, colors } = useTheme();
    const container = useNavigationContainerRef<Routes>();
    const questions = useQuestions();
    const [ready, setReady] = useState(false);
    const theme = useMemo(() => {
        const base = dark ? DarkTheme : DefaultTheme;
        return { ...base, colors: { ...base.colors, background: colors.background } };
    }, [dark, colors]);

    // Pushed on top, so a half-filled form underneath is kept. With the lock on, this happens behind it.
    useEffect(() => {
        if (!ready) return undefined;
        return onNotificationTap((billId) => {
            // Over the reminder's bill, a question about another would be taken for one about it.
            questions.cancel();
            container.dispatch(StackActions.push("Bill", { billId }));
        });
    }, [ready, container, questions]);

    return (
        <NavigationContainer
            ref={container}
            onReady={() => setReady(true)}
            linking={addresses}
            theme={theme}
            documentTitle={{ formatter: () => t("common.appName") }}
        >
            <Stack.Navigator screenLayout={frame} screenOptions={STACK_OPTIONS}>
                <Stack.Screen name="Home" component={HomeScreen} />
                <Stack.Screen name="HouseholdForm" component={HouseholdFormScreen} />
                <Stack.Screen name="Household" component={HouseholdTabs} />
                <Stack.Screen name="MemberForm" component={MemberFormScreen} />
                <Stack.Screen name="Statement" component={StatementScreen} />
                <Stack.Screen name="BillForm" component={BillFormScreen} />
                <Stack.Screen name="Bill" component={BillScreen} />
                <Stack.Screen name="History" component={HistoryScreen} />
                <Stack.Screen name="Import" getComponent={loadImportScreen} />
                <Stack.Screen name="MeterLog" component={MeterLogScreen} />
                <Stack.Screen name="Report" component={ReportScreen} />
                <Stack.Screen name="Settings" component={SettingsScreen} />
                <Stack.Screen name="Categories" component={CategoriesScreen} />
                <Stack.Screen name="CategoryForm" component={CategoryFormScreen} />
                <Stack.Screen name="Backup" component={BackupScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
