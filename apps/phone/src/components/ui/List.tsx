import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type Ref, useCallback, useLayoutEffect, useMemo, useRef, useState } from "react";
import { Platform, View, type ViewProps } from "react-native";
import { keyboardHasFocus } from "@/device/keyboardFocus";
import { layout } from "./layout";

interface Item {
    key: string;
    /** Rows of one kind are recycled for each other. */
    kind?: string;
}

interface Header extends Item {
    element: ReactElement;
}

interface Props<Row> extends Pick<FlashListProps<Row>, "ListEmptyComponent" | "keyboardDismissMode"> {
    ref?: Ref<ListRef>;
    rows: readonly Row[];
    renderRow: (row: Row) => ReactElement;
    shapeOf?: (row: Row) => string;
    header?: ReactElement;
}

export type ListRef = FlashListRef<Item>;

const keyOf = ({ key }: Item): string => key;
const kindOf = ({ kind }: Item): string => kind ?? "row";
const isHeader = (item: Item): item is Header => item.kind === "header";
// By default the list holds on to its first visible row, which would hide a row added above it.
const UNANCHORED = { disabled: true };

const DRAW_DISTANCE = 250;
/** A browser draws rows beyond the edge only once the list is in use. On a phone, a first fling would show blank rows. */
const UNTOUCHED_DRAW_DISTANCE = Platform.OS === "web" ? 0 : DRAW_DISTANCE;

/** By default the first screenful is drawn and measured two rows at a time. */
const A_SCREENFUL_AT_ONCE = { initialDrawBatchSize: 16 };
/** FlashList works out a place for every row that it is given, so it is given more as the list is scrolled. */
const FEEDING = { firstRows: 100, growth: 4, screensAhead: 3 };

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
export function List<Row extends Item>({
    rows,
    renderRow,
    shapeOf = kindOf,
    header,
    ...props
}: Props<Row>): ReactElement {
    const [drawDistance, setDrawDistance] = useState(UNTOUCHED_DRAW_DISTANCE);
    const drawAhead = (): void => setDrawDistance(DRAW_DISTANCE);
    const [reach, setReach] = useState(FEEDING.firstRows);
    // As a row, because FlashList draws as far past the screen's edge as a header of its own is tall.
    const items = useMemo(
        (): (Item | Header)[] => [
            ...(header ? [{ key: "header", kind: "header", element: header }] : []),
            ...rows.slice(0, reach),
        ],
        [header, rows, reach]
    );
    const renderItem = useCallback(
        ({ item }: { item: Item }) => (isHeader(item) ? item.element : renderRow(item as Row)),
        [renderRow]
    );
    return (
        <FlashList
            data={items}
            renderItem={renderItem}
            onEndReached={() => rows.length > reach && setReach(FEEDING.growth * reach)}
            onEndReachedThreshold={FEEDING.screensAhead}
            CellRendererComponent={Cell}
            keyExtractor={keyOf}
            getItemType={(item) => (isHeader(item) ? "header" : shapeOf(item as Row))}
            maintainVisibleContentPosition={UNANCHORED}
            drawDistance={drawDistance}
            onScroll={drawAhead}
            onFocus={() => keyboardHasFocus() && drawAhead()}
            overrideProps={A_SCREENFUL_AT_ONCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout.clearOfButton}
            {...props}
        />
    );
}
