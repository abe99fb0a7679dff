import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { type Tone, useTone } from "./Text";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const isIconName = (name: string): name is IconName => Object.hasOwn(MaterialCommunityIcons.glyphMap, name);

interface Props {
    name: IconName;
    size?: number;
    tone?: Tone;
    color?: string;
}

/** Always decoration: its glyph would otherwise be read out as part of a control's name. */
export function Icon({ name, size = 24, tone = "muted", color }: Props): ReactElement {
    const toneColor = useTone(tone);
    return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? toneColor} />;
}
