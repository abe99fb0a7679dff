import { least } from "d3-array";
import { curveLinear, curveStepAfter, line } from "d3-shape";
import type { ReactElement } from "react";
import { Circle, Line, Path } from "react-native-svg";
import { useColors } from "@/theme";
import { ChartFrame, type ChartProps } from "./ChartFrame";

export const EARLIER_DASHES = "4 4";

export interface LinePoint {
    at: number;
    /** Null leaves a gap in the line. */
    value: number | null;
    /** Drawn as a ring, as an estimate is. */
    hollow?: boolean;
}

interface Props extends ChartProps {
    points: LinePoint[];
    color?: string;
    /** Holds each value until the next, without dots, as a balance does. */
    stepped?: boolean;
    /** A dashed line behind the first, to compare it with. */
    earlier?: LinePoint[];
    chosenAt?: number;
    onChoose?: (at: number | undefined) => void;
}

const isKnown = (point: LinePoint): point is LinePoint & { value: number } => point.value !== null;

/** A stroke so short that only its round ends show, so that one path holds many dots. */
const dotAt = (x: number, y: number): string => `M${x.toFixed(1)},${y.toFixed(1)}h0.1`;

export function LineChart({ points, color, stepped, earlier, chosenAt, onChoose, ...chart }: Props): ReactElement {
    const colors = useColors();
    const stroke = color ?? colors.primary;
    const known = points.filter(isKnown);
    const knownEarlier = earlier?.filter(isKnown) ?? [];
    const dots = [...known, ...knownEarlier];
    // A dot is too small for a thumb, so a tap takes the nearest.
    const choose = (tapped: number): void => {
        const nearest = least(dots, ({ at }) => Math.abs(at - tapped))?.at;
        onChoose?.(nearest === chosenAt ? undefined : nearest);
    };
    return (
        <ChartFrame {...chart} values={dots.map(({ value }) => value)} onTap={onChoose && choose}>
            {(plot) => {
                const path = line<LinePoint>(
                    ({ at }) => plot.x(at),
                    ({ value }) => plot.y(value ?? 0)
                )
                    .defined(({ value }) => value !== null)
                    .curve(stepped ? curveStepAfter : curveLinear)
                    .digits(1);
                return (
                    <>
                        {chosenAt !== undefined && (
                            <Line x1={plot.x(chosenAt)} x2={plot.x(chosenAt)} y2={plot.y(0)} stroke={colors.outline} />
                        )}
                        {earlier && (
                            <Path
                                testID="earlier-line"
                                d={path(earlier) ?? ""}
                                fill="none"
                                stroke={colors.onSurfaceVariant}
                                strokeWidth={1.5}
                                strokeDasharray={EARLIER_DASHES}
                            />
                        )}
                        {earlier && (
                            <Path
                                d={knownEarlier.map(({ at, value }) => dotAt(plot.x(at), plot.y(value))).join("")}
                                stroke={colors.onSurfaceVariant}
                                strokeWidth={4}
                                strokeLinecap="round"
                            />
                        )}
                        <Path d={path(points) ?? ""} fill="none" stroke={stroke} strokeWidth={stepped ? 1.5 : 2} />
                        {!stepped &&
                            known.map(({ at, value, hollow }) => (
                                <Circle
                                    key={at}
                                    cx={plot.x(at)}
                                    cy={plot.y(value)}
                                    testID="dot"
                                    r={at === chosenAt ? 5 : 3}
                                    stroke={stroke}
                                    strokeWidth={1.5}
                                    fill={hollow ? colors.background : stroke}
                                />
                            ))}
                    </>
                );
            }}
        </ChartFrame>
    );
}
