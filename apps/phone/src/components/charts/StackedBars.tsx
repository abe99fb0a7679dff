import { sumOf } from "@splitter/ledger";
import type { ReactElement } from "react";
import { G, Rect } from "react-native-svg";
import { useColors } from "@/theme";
import { ChartFrame, type ChartProps, columnCentre } from "./ChartFrame";

const WIDEST_BAR = 40;

export interface Bar {
    key: string;
    parts: { key: string; color: string; value: number }[];
}

interface Props extends ChartProps {
    bars: Bar[];
    chosenKey: string | undefined;
    onChoose: (key: string | undefined) => void;
}

const heightOf = (parts: Bar["parts"]): number => sumOf(parts, ({ value }) => value);

export function StackedBars({ bars, chosenKey, onChoose, ...chart }: Props): ReactElement {
    const colors = useColors();
    const choose = (at: number): void => {
        const key = bars[Math.floor(at * bars.length)]?.key;
        onChoose(key === chosenKey ? undefined : key);
    };
    return (
        <ChartFrame {...chart} values={bars.map(({ parts }) => heightOf(parts))} onTap={choose}>
            {(plot) => {
                const width = Math.min(WIDEST_BAR, (0.7 * plot.width) / bars.length);
                return bars.map(({ key, parts }, column) => (
                    <G
                        key={key}
                        testID={parts.length > 0 ? "bar" : undefined}
                        opacity={!chosenKey || chosenKey === key ? 1 : 0.35}
                    >
                        {parts.map((part, index) => {
                            const base = heightOf(parts.slice(0, index));
                            const top = plot.y(base + part.value);
                            const x = plot.x(columnCentre(column, bars.length)) - width / 2;
                            return (
                                <Rect
                                    key={part.key}
                                    x={x}
                                    y={top}
                                    width={width}
                                    height={plot.y(base) - top}
                                    fill={part.color}
                                    stroke={colors.background}
                                    strokeWidth={0.75}
                                />
                            );
                        })}
                    </G>
                ));
            }}
        </ChartFrame>
    );
}
