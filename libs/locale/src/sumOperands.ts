import { type Marks, type NumberReading, type NumberRules, readNumber, writeNumber } from "./numbers";

/** Enough for a tax rate or a price for one kWh. */
const FACTOR_DECIMALS = 6;

export type Fraction = [numerator: bigint, denominator: bigint];

export interface OperandProblem {
    problem: Extract<NumberReading, { problem: string }>["problem"];
    /** The figure that the message names. */
    limit?: number;
    choices?: string[];
}

interface Meaning {
    count: number;
    decimals: number;
}

function meaningsOf(text: string, rules: NumberRules): Meaning[] {
    const reading = readNumber(text, rules);
    const counts = "count" in reading ? [reading.count] : "counts" in reading ? reading.counts : [];
    return counts.map((count) => ({ count, decimals: rules.decimals }));
}

/** Either side of a product may be the money, so a number that reads differently as money and as a factor is a question. */
export function readOperand(
    text: string,
    rules: NumberRules,
    marks: Marks,
    mayBeFactor: boolean
): Fraction | OperandProblem {
    const widest = mayBeFactor ? { ...rules, decimals: FACTOR_DECIMALS } : rules;
    const bySpelling = (figure: string): Map<string, Meaning> =>
        new Map(
            [...meaningsOf(figure, rules), ...meaningsOf(figure, widest)].map((meaning) => [
                writeNumber(meaning.count, marks, { decimals: meaning.decimals, leastDecimals: 0, grouped: false }),
                meaning,
            ])
        );

    const meanings = bySpelling(text);
    if (meanings.size > 1) {
        const choices = [...meanings.keys()].map((choice) => (bySpelling(choice).size > 1 ? `${choice}0` : choice));
        return { problem: "ambiguousNumber", choices };
    }
    const [meaning] = [...meanings.values()];
    if (meaning) return [BigInt(meaning.count), BigInt(10 ** meaning.decimals)];
    return { ...(readNumber(text, widest) as OperandProblem), limit: widest.decimals };
}
