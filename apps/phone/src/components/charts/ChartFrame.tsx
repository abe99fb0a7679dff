import { nice, ticks } from "d3-array";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Line, Text } from "react-native-svg";
import { useLocale } from "@/hooks/locale";
import { APP_WIDTH, GUTTER, REGULAR_FONT, useColors } from "@/theme";

const FONT_SIZE = 11;
const CHARACTER_WIDTH = 6.3;
const [TOP, BOTTOM, RIGHT] = [8, 22, 4];
const TICK_COUNT = 4;

export interface Plot {
    /** From a place between 0 and 1. */
    x(at: number): number;
    y(value: number): number;
    width: number;
}

export interface AxisLabel {
    at: number;
    text: string;
}

export interface ChartProps {
    /** The chart's figures in words, for a screen reader. */
    summary: string;
    /** Of the whole numbers being drawn, as in money's minor units. */
    decimals: number;
    labels: AxisLabel[];
    height?: number;
}

interface Props extends ChartProps {
    values: number[];
    onTap?: (at: number) => void;
    children: (plot: Plot) => ReactNode;
}

/** The middle of one of several equal columns. */
export const columnCentre = (index: number, count: number): number => (index + 0.5) / count;

/** Drops labels that would run into the one before, and keeps the rest inside the chart. */
function placeLabels(labels: AxisLabel[], plot: Plot, width: number): (AxisLabel & { x: number })[] {
    const half = (Math.max(0, ...labels.map(({ text }) => text.length)) * CHARACTER_WIDTH) / 2;
    const placed: (AxisLabel & { x: number })[] = [];
    for (const label of labels) {
        const x = Math.min(Math.max(plot.x(label.at), half), width - half);
        if (x - (placed.at(-1)?.x ?? -Infinity) >= 2 * half + 4) placed.push({ ...label, x });
    }
    return placed;
}

export function ChartFrame({ summary, decimals, labels, height = 180, values, onTap, children }: Props): ReactElement {
    const locale = useLocale();
    const colors = useColors();
    const width = Math.min(useWindowDimensions().width, APP_WIDTH) - 2 * GUTTER;

    const lowest = values.reduce((least, value) => Math.min(least, value), 0);
    const highest = values.reduce((most, value) => Math.max(most, value), TICK_COUNT);
    const [bottom, top] = nice(lowest, highest, TICK_COUNT);
    const marks = ticks(bottom, top, TICK_COUNT).map((value) => ({ value, text: locale.compact(value, decimals) }));
    const left = Math.max(...marks.map(({ text }) => text.length)) * CHARACTER_WIDTH + 8;
    const plotWidth = width - left - RIGHT;
    const plot: Plot = {
        width: plotWidth,
        x: (at) => left + at * plotWidth,
        y: (value) => TOP + ((top - value) / (top - bottom)) * (height - TOP - BOTTOM),
    };
    // oxlint-disable-next-line react/capitalized-calls -- a builder, not a component
    const tap = Gesture.Tap()
        .enabled(Boolean(onTap))
        .runOnJS(true)
        .onEnd(({ x }) => onTap?.((x - left) / plotWidth));
    const lettering = { fontFamily: REGULAR_FONT, fontSize: FONT_SIZE, fill: colors.onSurfaceVariant };

    return (
        <GestureDetector gesture={tap} touchAction="pan-y">
            <View accessible role="img" aria-label={summary} collapsable={false}>
                <Svg width={width} height={height}>
                    {marks.map(({ value, text }) => (
                        <Fragment key={value}>
                            <Line
                                x1={left}
                                x2={width}
                                y1={plot.y(value)}
                                y2={plot.y(value)}
                                stroke={value === 0 ? colors.outline : colors.outlineVariant}
                            />
                            <Text {...lettering} x={left - 6} y={plot.y(value) + 4} textAnchor="end">
                                {text}
                            </Text>
                        </Fragment>
                    ))}
                    {placeLabels(labels, plot, width).map(({ x, text }) => (
                        <Text key={x} {...lettering} x={x} y={height - 5} textAnchor="middle">
                            {text}
                        </Text>
                    ))}
                    {children(plot)}
                </Svg>
            </View>
        </GestureDetector>
    );
}
