import { Children, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

/** Enough for a date and its calendar button. */
const FIELD_WIDTH = 156;

/** Side by side where there is room, and one above the other on a narrow phone or with large text. */
export function FieldPair({ children }: PropsWithChildren): ReactElement {
    const { fontScale } = useWindowDimensions();
    return (
        <View style={styles.pair}>
            {Children.map(children, (child) => (
                <View style={[styles.half, { flexBasis: FIELD_WIDTH * fontScale }]}>{child}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
    half: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
