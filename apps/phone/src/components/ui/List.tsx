import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type Ref, useLayoutEffect, useRef } from "react";
import { Platform, View, type ViewProps } from "react-native";
import { layout } from "./layout";

interface Item {
    key: string;
    /** Rows of one kind are recycled for each other. */
    kind?: string;
}

const keyOf = ({ key }: Item): string => key;
const kindOf = ({ kind }: Item): string => kind ?? "row";
// By default the list holds on to its first visible row, which would hide a row added above it.
const UNANCHORED = { disabled: true };

/** In a browser, about one row beyond each edge. A phone keeps the default, or a fling would show blank rows. */
const DRAW_DISTANCE = Platform.select({ web: 80 });

/** By default the first screenful is drawn and measured two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 6 };

/** FlashList throws if a measurement arrives for a row that a shorter list has since moved or dropped. */
function Cell({ onLayout, index: _index, ...props }: ViewProps & { index: number }): ReactElement {
    const latest = useRef(onLayout);
    useLayoutEffect(() => {
        latest.current = onLayout;
        return () => (latest.current = undefined);
    }, [onLayout]);
    return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}

/** Draws only the rows in view. */
export function List<Row extends Item>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactElement {
    return (
        <FlashList
            CellRendererComponent={Cell}
            keyExtractor={keyOf}
            getItemType={kindOf}
            maintainVisibleContentPosition={UNANCHORED}
            drawDistance={DRAW_DISTANCE}
            overrideProps={FIRST_DRAW}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout.clearOfButton}
            {...props}
        />
    );
}
