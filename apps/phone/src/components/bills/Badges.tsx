import type { Category, PaymentEntry } from "@splitter/ledger";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName, isIconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useColors } from "@/theme";

/** A hex colour of three or six digits, at about a fifth of its strength. */
const tintOf = (color: string): string => color + (color.length === 4 ? "3" : "2E");

export const IconBadge = memo(function IconBadge({ icon, color }: { icon: IconName; color: string }): ReactElement {
    return <Icon name={icon} size={22} color={color} style={[styles.badge, { backgroundColor: tintOf(color) }]} />;
});

/** A backup may name an icon that this version does not have. */
export function CategoryBadge({ category }: { category: Pick<Category, "icon" | "color"> | undefined }): ReactElement {
    const colors = useColors();
    const icon = category && isIconName(category.icon) ? category.icon : "receipt-text-outline";
    return <IconBadge icon={icon} color={category?.color ?? colors.outline} />;
}

const NO_MONEY_ICONS = {
    own: "account-check",
    credit: "wallet",
    setOff: "swap-horizontal",
    paidBack: "cash-refund",
} as const;

export function PaymentBadge({ source }: Pick<PaymentEntry, "source">): ReactElement {
    const colors = useColors();
    return source && source !== "imported" ? (
        <IconBadge icon={NO_MONEY_ICONS[source]} color={colors.secondary} />
    ) : (
        <IconBadge icon="cash-check" color={colors.paid} />
    );
}

export function MemberBadge({ name }: { name: string }): ReactElement {
    const colors = useColors();
    return (
        <Text
            aria-hidden
            variant="title"
            allowFontScaling={false}
            style={[styles.badge, { backgroundColor: colors.secondaryContainer }]}
        >
            {Array.from(name)[0]?.toUpperCase()}
        </Text>
    );
}

const styles = StyleSheet.create({
    badge: {
        width: 40,
        height: 40,
        borderRadius: 20,
        overflow: "hidden",
        lineHeight: 40,
        textAlign: "center",
    },
});
