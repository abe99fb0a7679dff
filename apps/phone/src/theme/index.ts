import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { configureFonts, type MD3Theme } from "react-native-paper";

export const REGULAR_FONT = "Roboto_400Regular";
export const MEDIUM_FONT = "Roboto_500Medium";

export const GUTTER = 16;
export const TOUCH_TARGET = 48;
/** In a wider window the app is centred at this width. */
export const APP_WIDTH = 520;
/** How long a sheet takes to slide up. */
export const RISE_MS = 150;

const LIGHT = {
    primary: "#005FAF",
    onPrimary: "#FFFFFF",
    primaryContainer: "#D4E3FF",
    onPrimaryContainer: "#001C3A",
    secondary: "#545F71",
    onSecondary: "#FFFFFF",
    secondaryContainer: "#D8E3F8",
    onSecondaryContainer: "#111C2B",
    tertiary: "#6E5676",
    onTertiary: "#FFFFFF",
    tertiaryContainer: "#F7D8FF",
    onTertiaryContainer: "#271430",
    background: "#FDFCFF",
    surface: "#FDFCFF",
    onBackground: "#1A1C1E",
    onSurface: "#1A1C1E",
    surfaceVariant: "#EDF1F9",
    onSurfaceVariant: "#43474E",
    surfaceDisabled: "rgba(26, 28, 30, 0.12)",
    onSurfaceDisabled: "rgba(26, 28, 30, 0.38)",
    outline: "#74777F",
    outlineVariant: "#D5D8E1",
    inverseSurface: "#2F3033",
    inverseOnSurface: "#F1F0F4",
    inversePrimary: "#A5C8FF",
    error: "#C62828",
    onError: "#FFFFFF",
    errorContainer: "#FFEDEA",
    onErrorContainer: "#410002",
    shadow: "#000000",
    scrim: "#000000",
    backdrop: "rgba(20, 24, 32, 0.5)",
    ripple: "rgba(26, 28, 30, 0.12)",
    hover: "rgba(26, 28, 30, 0.06)",
    raised: "#E9EFF9",
    dialog: "#FDFCFF",
    paid: "#1B5E20",
    caution: "#6B4E00",
    cautionContainer: "#FFF3D6",
};

const DARK: typeof LIGHT = {
    primary: "#A5C8FF",
    onPrimary: "#00315F",
    primaryContainer: "#004786",
    onPrimaryContainer: "#D4E3FF",
    secondary: "#BCC7DC",
    onSecondary: "#273141",
    secondaryContainer: "#3D4758",
    onSecondaryContainer: "#D8E3F8",
    tertiary: "#DABDE2",
    onTertiary: "#3D2946",
    tertiaryContainer: "#553F5D",
    onTertiaryContainer: "#F7D8FF",
    background: "#141619",
    surface: "#141619",
    onBackground: "#E3E2E6",
    onSurface: "#E3E2E6",
    surfaceVariant: "#272B32",
    onSurfaceVariant: "#C3C6CF",
    surfaceDisabled: "rgba(227, 226, 230, 0.12)",
    onSurfaceDisabled: "rgba(227, 226, 230, 0.38)",
    outline: "#8D9199",
    outlineVariant: "#3A3E45",
    inverseSurface: "#E3E2E6",
    inverseOnSurface: "#2F3033",
    inversePrimary: "#005FAF",
    error: "#E57373",
    onError: "#410002",
    errorContainer: "#33191A",
    onErrorContainer: "#FFDAD6",
    shadow: "#000000",
    scrim: "#000000",
    backdrop: "rgba(0, 0, 0, 0.6)",
    ripple: "rgba(227, 226, 230, 0.12)",
    hover: "rgba(227, 226, 230, 0.06)",
    raised: "#1F242B",
    dialog: "#1B1F25",
    paid: "#81C784",
    caution: "#F2C960",
    cautionContainer: "#332A10",
};

export type AppTheme = MD3Theme & { colors: typeof LIGHT };

// Each weight is a font of its own, so none may be made bold on top.
const fonts = configureFonts({
    config: Object.fromEntries(
        Object.entries(configureFonts()).map(([variant, font]) => [
            variant,
            { ...font, fontFamily: font.fontWeight === "500" ? MEDIUM_FONT : REGULAR_FONT, fontWeight: "400" as const },
        ])
    ),
});

/** Not built on Paper's themes, whose import brings all of its components into the bundle. */
function themeOf(dark: boolean, palette: typeof LIGHT): AppTheme {
    const { raised } = palette;
    const elevation = {
        level0: "transparent",
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
    };
    return {
        dark,
        version: 3,
        isV3: true,
        roundness: 4,
        animation: { scale: 1 },
        fonts,
        colors: { ...palette, elevation },
    };
}

export const lightTheme = themeOf(false, LIGHT);
export const darkTheme = themeOf(true, DARK);

/** The calendar paints a raised surface behind its arrows, which must match the dialog that it lies on. */
export function flatOnDialog(theme: AppTheme): AppTheme {
    const { dialog, elevation } = theme.colors;
    return { ...theme, colors: { ...theme.colors, surface: dialog, elevation: { ...elevation, level3: dialog } } };
}

export const ColorsContext = createContext(lightTheme.colors);

export const useColors = (): AppTheme["colors"] => use(ColorsContext);

/** A hook for styles that are made once for each theme. One made during a render is processed on every render. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    stylesIn: (colors: AppTheme["colors"]) => Styles
): () => Styles {
    const made = new Map([lightTheme, darkTheme].map(({ colors }) => [colors, StyleSheet.create(stylesIn(colors))]));
    return function useThemedStyles() {
        return made.get(useColors())!;
    };
}
