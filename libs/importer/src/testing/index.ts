import type { Bill, Category } from "@splitter/ledger";
import { directory, nextId } from "@splitter/ledger/testing";
import { createLocale, currencyOf } from "@splitter/locale";
import writeXlsxFile from "write-excel-file/node";
import {
    type Answers,
    type FileFault,
    type Proposal,
    proposalOf,
    readSheets,
    shapeOf,
    type Survey,
    surveyOf,
} from "..";

type Value = string | number | Date | null;

interface Setting extends Answers {
    currency?: string;
    fileName?: string;
    stored?: Bill[];
    categories?: Category[];
}

/** A file's first sheet, with every guess left as it is. */
export async function importOf(
    file: string | Uint8Array,
    setting: Setting = {}
): Promise<(Survey & Proposal) | FileFault> {
    const { currency = "USD", fileName = "", stored = [], categories = directory.categories } = setting;
    const reading = await readSheets(typeof file === "string" ? new TextEncoder().encode(file) : file);
    if (!reading.ok) return reading.fault;
    const survey = surveyOf(
        shapeOf(reading.sheets[0]!, fileName),
        setting,
        categories,
        createLocale("en", currencyOf(currency))
    );
    return { ...survey, ...proposalOf(survey, new Map(), { stored, hasResidents: () => true, newId: nextId }) };
}

const toCell = (value: Value): unknown => (value instanceof Date ? { value, type: Date, format: "dd/mm/yyyy" } : value);

export function workbookOf(sheets: Record<string, Value[][]>): Promise<Uint8Array> {
    const all = Object.entries(sheets).map(([sheet, rows]) => ({ sheet, data: rows.map((row) => row.map(toCell)) }));
    return writeXlsxFile(all as never).toBuffer();
}
