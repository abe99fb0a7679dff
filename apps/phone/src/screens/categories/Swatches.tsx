import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/Tappable";
import { useLocale } from "@/hooks/locale";
import { useColors } from "@/theme";
import { FormHeading } from "@/components/form/FormScreen";
import { CategoryBadge } from "@/components/bills/Badges";

const ICONS = [
    "flash",
    "water",
    "wifi",
    "fire",
    "radiator",
    "snowflake",
    "trash-can",
    "television",
    "cellphone",
    "home",
    "car",
    "dots-horizontal",
] as const;
const COLORS = {
    amber: "#F9A825",
    orange: "#EF6C00",
    red: "#E53935",
    pink: "#EC407A",
    purple: "#AB47BC",
    blue: "#1E88E5",
    teal: "#00897B",
    green: "#43A047",
    brown: "#8D6E63",
    grey: "#757575",
};

export interface Look {
    icon: string;
    color: string;
}

export const NEW_CATEGORY_LOOK: Look = { icon: "fire", color: COLORS.red };

/** Each choice shows the category as it would look. */
export function Swatches({ look, onChange }: { look: Look; onChange: (patch: Partial<Look>) => void }): ReactElement {
    const { t } = useLocale();
    const { primary } = useColors();
    const colorNames = Object.keys(COLORS) as (keyof typeof COLORS)[];
    const groups = [
        { part: "icon", options: ICONS.map((icon) => ({ value: icon, label: t(`category.icons.${icon}`) })) },
        {
            part: "color",
            options: colorNames.map((name) => ({ value: COLORS[name], label: t(`category.colors.${name}`) })),
        },
    ] as const;
    return (
        <>
            {groups.map(({ part, options }) => (
                <View key={part} style={styles.group}>
                    <FormHeading title={t(`category.${part}`)} />
                    <View role="radiogroup" aria-label={t(`category.${part}`)} style={layout.wrap}>
                        {options.map(({ value, label }) => (
                            <Tappable
                                key={value}
                                role="radio"
                                aria-label={label}
                                aria-checked={look[part] === value}
                                onPress={() => onChange({ [part]: value })}
                                style={[styles.swatch, { borderColor: look[part] === value ? primary : "transparent" }]}
                            >
                                <CategoryBadge category={{ ...look, [part]: value }} />
                            </Tappable>
                        ))}
                    </View>
                </View>
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    group: { marginBottom: 12 },
    swatch: { alignItems: "center", justifyContent: "center", borderRadius: 24, borderWidth: 2 },
});
