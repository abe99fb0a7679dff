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
import { HomeScreen } from "@/screens/home/HomeScreen";
import type { ImportScreen } from "@/screens/import/ImportScreen";
import { CrashGuard } from "@/screens/recovery/CrashGuard";
import { addresses } from "./addresses";
import { FrozenWhenHidden } from "./FrozenWhenHidden";
import { STACK_OPTIONS } from "./hiding";
import type * as laterScreens from "./laterScreens";
import type { Routes } from "./routes";

const Stack = createNativeStackNavigator<Routes>();

/** Home is drawn before the other screens' code is run. */
const loadLaterScreens = (): typeof laterScreens => require("./laterScreens");
const HOME_PAINTED_MS = 100;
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

    useEffect(() => {
        const timer = setTimeout(loadLaterScreens, HOME_PAINTED_MS);
        return () => clearTimeout(timer);
    }, []);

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
                <Stack.Screen name="HouseholdForm" getComponent={() => loadLaterScreens().HouseholdFormScreen} />
                <Stack.Screen name="Household" getComponent={() => loadLaterScreens().HouseholdTabs} />
                <Stack.Screen name="MemberForm" getComponent={() => loadLaterScreens().MemberFormScreen} />
                <Stack.Screen name="Statement" getComponent={() => loadLaterScreens().StatementScreen} />
                <Stack.Screen name="BillForm" getComponent={() => loadLaterScreens().BillFormScreen} />
                <Stack.Screen name="Bill" getComponent={() => loadLaterScreens().BillScreen} />
                <Stack.Screen name="History" getComponent={() => loadLaterScreens().HistoryScreen} />
                <Stack.Screen name="Import" getComponent={loadImportScreen} />
                <Stack.Screen name="MeterLog" getComponent={() => loadLaterScreens().MeterLogScreen} />
                <Stack.Screen name="Report" getComponent={() => loadLaterScreens().ReportScreen} />
                <Stack.Screen name="Settings" getComponent={() => loadLaterScreens().SettingsScreen} />
                <Stack.Screen name="Categories" getComponent={() => loadLaterScreens().CategoriesScreen} />
                <Stack.Screen name="CategoryForm" getComponent={() => loadLaterScreens().CategoryFormScreen} />
                <Stack.Screen name="Backup" getComponent={() => loadLaterScreens().BackupScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
