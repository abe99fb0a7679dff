import { type ReactElement, useState } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useColors } from "@/theme";
import type { ChartProps } from "./ChartFrame";
import { EARLIER_DASHES, LineChart, type LinePoint } from "./LineChart";

export interface NamedLine {
    name: string;
    /** `figures` is what a tap on the dot shows. */
    points: (LinePoint & { figures: string | null })[];
}

interface Props extends ChartProps {
    color: string;
    current: NamedLine;
    earlier: NamedLine;
}

function Key({ name, color, dashes }: { name: string; color: string; dashes?: string }): ReactElement {
    return (
        <View style={[layout.line, layout.shrink]}>
            <Svg width={20} height={2}>
                <Line x2={20} y1={1} y2={1} stroke={color} strokeWidth={2} strokeDasharray={dashes} />
            </Svg>
            <Text variant="detail" tone="muted" style={layout.shrink}>
                {name}
            </Text>
        </View>
    );
}

/** A line over an earlier one, with their legend and the figures of the tapped dot. */
export function ComparedLines({ current, earlier, ...chart }: Props): ReactElement {
    const colors = useColors();
    const [chosenAt, setChosenAt] = useState<number>();
    const [now, before] = [current, earlier].map(({ points }) => points.find(({ at }) => at === chosenAt)?.figures);
    const earlierFigures = earlier.points.flatMap(({ figures }) => figures ?? []);
    return (
        <>
            <LineChart
                {...chart}
                summary={[chart.summary, ...earlierFigures].join(". ")}
                points={current.points}
                earlier={earlier.points}
                chosenAt={chosenAt}
                onChoose={setChosenAt}
            />
            <View aria-live="polite">
                {now ? <Text variant="label">{now}</Text> : null}
                {before ? (
                    <Text variant="detail" tone="muted">
                        {before}
                    </Text>
                ) : null}
            </View>
            {earlierFigures.length > 0 && (
                <View style={[layout.wrap, { columnGap: 16 }]}>
                    <Key name={current.name} color={chart.color} />
                    <Key name={earlier.name} color={colors.onSurfaceVariant} dashes={EARLIER_DASHES} />
                </View>
            )}
        </>
    );
}
