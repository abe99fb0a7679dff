import type { Settings } from "@splitter/ledger";
import { type Conventions, createLocale, deviceConventions, resolveLanguage, translator } from "@splitter/locale";
import { useCalendars, useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { Icon, type IconName } from "@/components/ui/Icon";
import { LocaleContext } from "@/hooks/locale";
import { APP_WIDTH, ColorsContext, darkTheme, lightTheme } from "@/theme";
import { TodayProvider } from "@/hooks/today";
import { applySystemLook } from "@/device/systemLook";

const PAPER_SETTINGS = {
    icon: ({ name, size, color }: { name: string; size: number; color?: string }): ReactElement => (
        <Icon name={name as IconName} size={size} color={color} />
    ),
};

function useDeviceConventions(): Conventions {
    const [{ languageCode, regionCode, decimalSeparator, digitGroupingSeparator }] = useLocales();
    const [{ firstWeekday }] = useCalendars();
    return useMemo(
        () => deviceConventions({ languageCode, regionCode, decimalSeparator, digitGroupingSeparator, firstWeekday }),
        [languageCode, regionCode, decimalSeparator, digitGroupingSeparator, firstWeekday]
    );
}

type Props = Pick<Settings, "theme" | "language" | "currencyCode" | "currencyDecimals">;

/** Gives everything under it the theme, the language, the currency and today's date. */
export function Presentation({ children, ...settings }: PropsWithChildren<Props>): ReactElement {
    const { theme: choice, currencyCode, currencyDecimals } = settings;
    const systemScheme = useColorScheme();
    const dark = (choice === "system" ? systemScheme : choice) === "dark";
    const theme = dark ? darkTheme : lightTheme;
    const { background, outlineVariant } = theme.colors;

    const deviceLanguages = useLocales().map(({ languageCode }) => languageCode);
    const language = resolveLanguage(settings.language, deviceLanguages);
    const { t } = useTranslation("translation", { i18n: translator, lng: language });
    const device = useDeviceConventions();
    const locale = useMemo(
        () => createLocale(language, { currencyCode, currencyDecimals }, t, device),
        [language, currencyCode, currencyDecimals, t, device]
    );
    useEffect(
        () => applySystemLook({ theme: choice, dark, background, language }),
        [choice, dark, background, language]
    );

    return (
        <LocaleContext value={locale}>
            <ColorsContext value={theme.colors}>
                <TodayProvider>
                    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                        <StatusBar style={dark ? "light" : "dark"} />
                        <View
                            role="main"
                            style={[styles.column, { backgroundColor: background, outlineColor: outlineVariant }]}
                        >
                            {children}
                        </View>
                    </PaperProvider>
                </TodayProvider>
            </ColorsContext>
        </LocaleContext>
    );
}

const styles = StyleSheet.create({
    column: {
        flex: 1,
        width: "100%",
        maxWidth: APP_WIDTH,
        alignSelf: "center",
        overflow: "hidden",
        outlineWidth: 1,
        outlineStyle: "solid",
    },
});
