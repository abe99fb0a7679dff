import { type ReactElement, useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { themedStyles, TOUCH_TARGET } from "@/theme";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const SHOWN_MS = { plain: 4000, withAction: 10_000 };

export interface SnackbarAction {
    label: string;
    run: () => void;
}

interface Props {
    text: string;
    action?: SnackbarAction;
    /** The height of the controls that it stays above. */
    lift: number;
    onDone: () => void;
}

/** Material's snackbar, without Paper's fade: a result should not wait for one. Its time runs from its mounting. */
export function Snackbar({ text, action, lift, onDone }: Props): ReactElement {
    const styles = useStyles();
    const { bottom, left, right } = useSafeAreaInsets();
    useAnnouncement(text);
    const shownMs = action ? SHOWN_MS.withAction : SHOWN_MS.plain;
    const expire = useEffectEvent(onDone);
    useEffect(() => {
        const timer = setTimeout(() => expire(), shownMs);
        return () => clearTimeout(timer);
    }, [shownMs]);
    function press(): void {
        action?.run();
        onDone();
    }
    return (
        <View role="status" aria-live="polite" style={[styles.bar, { bottom: bottom + lift, left, right }]}>
            <Text variant="detail" style={styles.text}>
                {text}
            </Text>
            {action && (
                <Tappable onPress={press} style={styles.action}>
                    <Text variant="label" style={styles.actionLabel}>
                        {action.label}
                    </Text>
                </Tappable>
            )}
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    bar: {
        position: "absolute",
        flexDirection: "row",
        alignItems: "center",
        minHeight: TOUCH_TARGET,
        margin: 8,
        borderRadius: 4,
        backgroundColor: colors.inverseSurface,
    },
    text: { flex: 1, minWidth: 0, marginHorizontal: 16, marginVertical: 14, color: colors.inverseOnSurface },
    action: {
        alignItems: "center",
        justifyContent: "center",
        minWidth: 64,
        marginLeft: -8,
        marginRight: 8,
        paddingHorizontal: 12,
        borderRadius: 20,
    },
    actionLabel: { color: colors.inversePrimary },
}));
