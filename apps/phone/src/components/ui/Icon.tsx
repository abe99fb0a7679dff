import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo, type ReactElement } from "react";
import { type StyleProp, StyleSheet, Text, type TextStyle } from "react-native";
import { type Tone, useToneStyle } from "./Text";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const isIconName = (name: string): name is IconName => Object.hasOwn(MaterialCommunityIcons.glyphMap, name);

interface Props {
    name: IconName;
    size?: number;
    tone?: Tone;
    color?: string;
    style?: StyleProp<TextStyle>;
}

/**
 * Always decoration: its glyph would otherwise be read out as part of a control's name. The font is loaded at launch,
 * so one Text does the work of the icon set's three nested components.
 */
export const Icon = memo(function Icon({ name, size = 24, tone = "muted", color, style }: Props): ReactElement {
    const own = (color !== undefined || size !== 24) && { fontSize: size, ...(color && { color }) };
    return (
        <Text
            aria-hidden
            allowFontScaling={false}
            selectable={false}
            style={[styles.icon, useToneStyle(tone), own, style]}
        >
            {String.fromCodePoint(MaterialCommunityIcons.glyphMap[name] as number)}
        </Text>
    );
});

const styles = StyleSheet.create({
    icon: { fontFamily: MaterialCommunityIcons.getFontFamily(), fontSize: 24 },
});
