import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { defaultSettings } from "@splitter/ledger";
import { selectSettings } from "@splitter/state";
import { useFonts } from "expo-font";
import { hide as hideSplash, preventAutoHideAsync } from "expo-splash-screen";
import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { NamesProvider } from "@/hooks/names";
import { useLedger } from "@/hooks/store";
import { MEDIUM_FONT, REGULAR_FONT } from "@/theme";
import { OverlayHost } from "@/components/ui/Overlay";
import { QuestionsProvider } from "@/components/ui/Questions";
import { ToastProvider } from "@/components/ui/Toast";
import { retryOpening } from "@/device/database";
import { sweepCache } from "@/device/files";
import { GestureHandlerRootView } from "@/device/gestures";
import { KeyboardProvider } from "@/device/keyboard";
import { TapGuard } from "@/device/TapGuard";
import { RootStack } from "@/navigation/RootStack";
import { LockGate } from "@/screens/lock/LockGate";
import { CrashGuard } from "@/screens/recovery/CrashGuard";
import { RecoveryScreen } from "@/screens/recovery/RecoveryScreen";
import { type Launch, launch, regionCurrency } from "./launch";
import { PhotoRescue } from "./PhotoRescue";
import { Presentation } from "./Presentation";
import { Reminders } from "./Reminders";

void preventAutoHideAsync();

const FONTS = { [REGULAR_FONT]: Roboto_400Regular, [MEDIUM_FONT]: Roboto_500Medium, ...MaterialCommunityIcons.font };

/** Apart from what it holds, so that a change to another setting does not draw the whole app again. */
function StoredPresentation({ children }: PropsWithChildren): ReactElement {
    return <Presentation {...useLedger(selectSettings)}>{children}</Presentation>;
}

function OpenApp(): ReactElement {
    return (
        <StoredPresentation>
            <CrashGuard>
                <NamesProvider>
                    <Reminders />
                    <LockGate>
                        <ToastProvider>
                            <OverlayHost>
                                <QuestionsProvider>
                                    <RootStack />
                                    <PhotoRescue />
                                </QuestionsProvider>
                            </OverlayHost>
                        </ToastProvider>
                    </LockGate>
                </NamesProvider>
            </CrashGuard>
        </StoredPresentation>
    );
}

export function App(): ReactElement | null {
    const [fontsLoaded, fontError] = useFonts(FONTS);
    const [launched, setLaunched] = useState<Launch | null>(null);
    useEffect(() => {
        if (launched) return;
        sweepCache();
        void launch(setLaunched);
    }, [launched]);

    const ready = launched !== null && (fontsLoaded || fontError !== null);
    useEffect(() => {
        if (ready) hideSplash();
    }, [ready]);
    if (!ready) return null;

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <TapGuard>
                        {"store" in launched ? (
                            <Provider store={launched.store}>
                                <OpenApp />
                            </Provider>
                        ) : (
                            <Presentation {...defaultSettings(regionCurrency())}>
                                <RecoveryScreen {...launched} onRetry={() => retryOpening(() => setLaunched(null))} />
                            </Presentation>
                        )}
                    </TapGuard>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
