import type { TFunction } from "i18next";
import { isolateText } from "./direction";

type Values = Record<string, unknown> & { count?: number };

const PLACEHOLDER = /\{\{(\w+)(, number)?\}\}/g;

/**
 * Looks each string up once, as a list asks for the same ones in every row. It is filled in here, since i18next would
 * group a count by the language and not the region, and build a number format for each new value.
 */
export function sentenceWriter(t: TFunction, writeCount: (whole: number) => string): TFunction {
    const strings = new Map<string, string>();
    function write(key: string, values?: Values): string {
        const count = values?.count;
        const form = count === undefined ? key : `${key} ${count}`;
        let text = strings.get(form);
        if (text === undefined) strings.set(form, (text = String(t(key as never, { count, skipInterpolation: true }))));
        if (!values) return text;
        return text.replace(PLACEHOLDER, (_, name: string, isCount?: string) =>
            isCount ? writeCount(Number(values[name])) : isolateText(String(values[name] ?? ""))
        );
    }
    return write as TFunction;
}
