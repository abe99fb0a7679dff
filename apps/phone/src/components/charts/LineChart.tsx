import { curveLinear, curveStepAfter, line } from "d3-shape";
import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";
import { useColors } from "@/theme";
import { ChartFrame, type ChartProps } from "./ChartFrame";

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
}

export function LineChart({ points, color, stepped, ...chart }: Props): ReactElement {
    const colors = useColors();
    const stroke = color ?? colors.primary;
    const known = points.filter((point): point is LinePoint & { value: number } => point.value !== null);
    return (
        <ChartFrame {...chart} values={known.map(({ value }) => value)}>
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
                        <Path d={path(points) ?? ""} fill="none" stroke={stroke} strokeWidth={stepped ? 1.5 : 2} />
                        {!stepped &&
                            known.map(({ at, value, hollow }) => (
                                <Circle
                                    key={at}
                                    cx={plot.x(at)}
                                    cy={plot.y(value)}
                                    r={3}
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
