import jsep from "jsep";
import { type Fraction, type OperandProblem, readOperand } from "./sumOperands";
import type { Marks, NumberRules } from "./numbers";

const LONGEST_SUM = 100;
const OPERATOR = /([-−–+*×/÷()])/;
const PLAIN_OPERATORS: Record<string, string> = { "−": "-", "–": "-", "×": "*", "÷": "/" };

const OPERATIONS: Record<string, (left: Fraction, right: Fraction) => Fraction> = {
    "+": ([a, b], [c, d]) => [a * d + c * b, b * d],
    "-": ([a, b], [c, d]) => [a * d - c * b, b * d],
    "*": ([a, b], [c, d]) => [a * c, b * d],
    "/": ([a, b], [c, d]) => [a * d, b * c],
};

interface SumProblem extends Omit<OperandProblem, "problem"> {
    problem:
        | OperandProblem["problem"]
        | "sumUnfinished"
        | "sumByZero"
        | "sumNotPositive"
        | "sumTooLarge"
        | "sumTooLong";
}

export const hasOperator = (text: string): boolean => OPERATOR.test(text);

/** The parser knows only JavaScript's numbers, so it is given each operand's place among the pieces instead. */
function parse(pieces: string[]): jsep.Expression | null {
    const outline = pieces.map((piece, at) =>
        hasOperator(piece) ? (PLAIN_OPERATORS[piece] ?? piece) : piece.trim() && at
    );
    try {
        return jsep(outline.join(" "));
    } catch {
        return null;
    }
}

/** Works a sum out exactly, and rounds it half up once, to a count of the smallest unit. */
export function readSum(text: string, rules: NumberRules, marks: Marks): { count: number } | SumProblem {
    if (text.length > LONGEST_SUM) return { problem: "sumTooLong", limit: LONGEST_SUM };
    const pieces = text.split(OPERATOR);

    function workOut(expression: jsep.Expression | null, mayBeFactor: boolean): Fraction | SumProblem {
        const node = expression as jsep.CoreExpression | null;
        if (node?.type === "Literal") {
            const place = Number(node.value);
            const operand = readOperand((pieces[place] ?? "").trim(), rules, marks, mayBeFactor);
            if (!("problem" in operand)) return operand;
            const choices = operand.choices?.map((choice) =>
                pieces.map((piece, at) => (at === place ? choice : piece)).join("")
            );
            return { ...operand, choices };
        }
        if (node?.type !== "BinaryExpression") return { problem: "sumUnfinished" };
        const { operator } = node;
        const operation = OPERATIONS[operator];
        if (!operation) return { problem: "sumUnfinished" };
        const left = workOut(node.left, mayBeFactor || operator === "*");
        if ("problem" in left) return left;
        const right = workOut(node.right, mayBeFactor || operator === "*" || operator === "/");
        if ("problem" in right) return right;
        return operator === "/" && right[0] === 0n ? { problem: "sumByZero" } : operation(left, right);
    }

    const result = workOut(parse(pieces), false);
    if ("problem" in result) return result;
    const [numerator, denominator] = result;
    const count = Number((2n * numerator * BigInt(10 ** rules.decimals) + denominator) / (2n * denominator));
    if (count <= 0) return { problem: "sumNotPositive" };
    return Number.isSafeInteger(count) ? { count } : { problem: "sumTooLarge" };
}
