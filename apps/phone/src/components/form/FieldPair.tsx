import { Children, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

/** Enough for a date and its calendar button, and for a reading and its unit. */
const LEAST_WIDTH = { dates: 156, numbers: 132 };

/** Side by side where there is room, and one above the other on a narrow phone or with large text. */
export function FieldPair({
    of = "dates",
    children,
}: PropsWithChildren<{ of?: keyof typeof LEAST_WIDTH }>): ReactElement {
    const { fontScale } = useWindowDimensions();
    return (
        <View style={styles.pair}>
            {Children.map(children, (child) => (
                <View style={[styles.half, { flexBasis: LEAST_WIDTH[of] * fontScale }]}>{child}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
    half: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
