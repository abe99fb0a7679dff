import type { ReactElement, ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { GUTTER } from "@/theme";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text, type Tone } from "./Text";

export interface RowProps {
    leading?: ReactNode;
    title: string;
    detail?: string | null;
    /** Further lines under the detail. */
    children?: ReactNode;
    amount?: string;
    amountTone?: Tone;
    /** Under the amount. */
    status?: string;
    statusTone?: Tone;
    /** Controls of their own, beside the part that `onPress` covers. */
    actions?: ReactNode;
    onPress?: () => void;
    /** Given for a row that folds open, which then shows a chevron. */
    expanded?: boolean;
}

/** Larger text gets more lines, so that it shows as many words. */
const TITLE_LINES = Math.ceil(2 * PixelRatio.getFontScale());

/** Icon on the left, name over muted detail, amount on the right over its status. */
export function Row(props: RowProps): ReactElement {
    const { leading, title, detail, children, amount, amountTone, status, actions, onPress, expanded } = props;
    const content = (
        <>
            {leading}
            {/* The figures drop to a line of their own when large text leaves the words too little room. */}
            <View style={styles.words}>
                <Text numberOfLines={TITLE_LINES}>{title}</Text>
                {detail ? (
                    <Text variant="detail" tone="muted">
                        {detail}
                    </Text>
                ) : null}
                {children}
            </View>
            {amount || status ? (
                <View style={styles.figures}>
                    <Text variant="title" tone={amountTone}>
                        {amount}
                    </Text>
                    {status ? (
                        <Text variant="caption" tone={props.statusTone ?? "muted"} style={styles.status}>
                            {status}
                        </Text>
                    ) : null}
                    {expanded !== undefined && <Icon name={expanded ? "chevron-up" : "chevron-down"} size={18} />}
                </View>
            ) : null}
        </>
    );
    const style = [styles.row, actions ? styles.besideActions : null];
    const main = onPress ? (
        <Tappable onPress={onPress} aria-expanded={expanded} style={style}>
            {content}
        </Tappable>
    ) : (
        <View style={style}>{content}</View>
    );
    if (!actions) return main;
    return (
        <View style={styles.withActions}>
            {main}
            <View style={styles.actions}>{actions}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: 12,
        paddingHorizontal: GUTTER,
        paddingVertical: 10,
    },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 96 * PixelRatio.getFontScale(), minWidth: 0 },
    figures: { alignItems: "flex-end", marginLeft: "auto", maxWidth: "100%" },
    status: { textAlign: "right" },
    withActions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
    besideActions: { flexGrow: 1, flexShrink: 1, flexBasis: 170 * PixelRatio.getFontScale(), paddingRight: 4 },
    actions: { maxWidth: "100%", flexDirection: "row", alignItems: "center", marginLeft: "auto", paddingRight: 4 },
});
