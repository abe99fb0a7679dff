import { useNavigation, useRoute } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useWindowDimensions, View, type ViewStyle } from "react-native";
import { shadow } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconAction } from "./Button";
import { layout } from "./layout";
import { Text } from "./Text";
import { useLocale } from "@/hooks/locale";
import { themedStyles, TOUCH_TARGET } from "@/theme";

interface Props {
    title: string;
    subtitle?: string;
    actions?: ReactNode;
    /** Takes the place of everything in the bar, as a search field does. */
    bar?: ReactNode;
    /** A tab bar keeps clear of the home bar by itself. */
    hasTabBar?: boolean;
}

const BAR_TEXT_SCALE = 1.3;
/** A title that would not fit between the buttons in the large size is set smaller, on up to two lines. */
const LARGE_LETTER_WIDTH = 12;

export function Screen({ title, subtitle, actions, bar, hasTabBar, children }: PropsWithChildren<Props>): ReactElement {
    const { t } = useLocale();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const { width, fontScale } = useWindowDimensions();
    const isLarge =
        !subtitle && title.length * fontScale * LARGE_LETTER_WIDTH < width - (hasTabBar ? 4 : 2.5) * TOUCH_TARGET;
    const isHome = useRoute().name === "Home";
    return (
        <View style={[styles.screen, !hasTabBar && { paddingBottom: insets.bottom }]}>
            <View
                style={[
                    styles.header,
                    { paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) },
                ]}
            >
                <View style={styles.line}>
                    {bar ?? (
                        <View style={styles.bar}>
                            {!isHome && (
                                <IconAction icon="arrow-left" label={t("common.back")} onPress={navigation.goBack} />
                            )}
                            <View style={[styles.titles, isHome && styles.homeTitle]}>
                                <Text
                                    role="heading"
                                    aria-level={1}
                                    variant={isLarge ? "headline" : "title"}
                                    numberOfLines={isLarge || subtitle ? 1 : 2}
                                    maxFontSizeMultiplier={BAR_TEXT_SCALE}
                                >
                                    {title}
                                </Text>
                                {subtitle ? (
                                    <Text
                                        variant="caption"
                                        tone="muted"
                                        numberOfLines={1}
                                        maxFontSizeMultiplier={BAR_TEXT_SCALE}
                                    >
                                        {subtitle}
                                    </Text>
                                ) : null}
                            </View>
                            {actions}
                        </View>
                    )}
                </View>
            </View>
            <View style={layout.fill}>{children}</View>
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    header: { zIndex: 1, elevation: 2, backgroundColor: colors.raised, ...(shadow(2) as ViewStyle) },
    line: { height: 64, flexDirection: "row", alignItems: "center", paddingHorizontal: 4 },
    bar: { flex: 1, flexDirection: "row", alignItems: "center" },
    titles: { flex: 1, paddingHorizontal: 4 },
    homeTitle: { paddingLeft: 12 },
}));
