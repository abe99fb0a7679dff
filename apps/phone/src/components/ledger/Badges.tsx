import type { Category } from "@splitter/ledger";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName, isIconName } from "../basics/Icon";
import { Text } from "../basics/Text";
import { useColors } from "../context/theme";

const TINT = 0.18;

export function IconBadge({ icon, color }: { icon: IconName; color: string }): ReactElement {
    return (
        <View style={styles.badge}>
            <View style={[StyleSheet.absoluteFill, { backgroundColor: color, opacity: TINT }]} />
            <Icon name={icon} size={22} color={color} />
        </View>
    );
}

/** A backup may name an icon that this version does not have. */
export function CategoryBadge({ category }: { category: Pick<Category, "icon" | "color"> | undefined }): ReactElement {
    const colors = useColors();
    const icon = category && isIconName(category.icon) ? category.icon : "receipt-text-outline";
    return <IconBadge icon={icon} color={category?.color ?? colors.outline} />;
}

export function PaymentBadge(): ReactElement {
    return <IconBadge icon="cash-check" color={useColors().paid} />;
}

export function MemberBadge({ name }: { name: string }): ReactElement {
    const colors = useColors();
    return (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.secondaryContainer }]}>
            <Text variant="title" allowFontScaling={false}>
                {Array.from(name)[0]?.toUpperCase()}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        width: 40,
        height: 40,
        borderRadius: 20,
        overflow: "hidden",
        alignItems: "center",
        justifyContent: "center",
    },
});
