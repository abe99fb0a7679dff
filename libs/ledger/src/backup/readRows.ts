import { memoize } from "es-toolkit/function";
import * as z from "zod";
import { refusalOf } from "../records/fields";
import { TABLE_SCHEMAS, type TableName } from "../records/tables";
import { InvalidBackup, type RowPlace } from "./faults";
import { fromFileUnits } from "./fileUnits";
import { FILE_ROWS } from "./format";

export function readRow<Row>(schema: z.ZodType<Row>, input: unknown, table: RowPlace["table"], row: number): Row {
    const parsed = schema.safeParse(input);
    if (parsed.success) return parsed.data;
    const [issue] = parsed.error.issues;
    const field = issue?.path.map(String).join(".") ?? "";
    throw new InvalidBackup({ code: "badRow", table, row, field, refusal: refusalOf(issue) });
}

/** Compiled when first needed, so that a launch does not wait for it. */
const schemaOfRows = memoize((table: TableName): z.ZodType => z.compile(FILE_ROWS[table]));

/** Row by row, so that a huge damaged table stops at its first fault. */
export function readRows(table: TableName, inFileUnits: readonly unknown[]): unknown[] {
    if (inFileUnits.length === 0) return [];
    const [schema, rescale] = [schemaOfRows(table), fromFileUnits(TABLE_SCHEMAS[table])];
    return inFileUnits.map((row, index) => readRow(schema, rescale(row), table, index + 1));
}

/** Refuses what `readRows` would, but copies nothing. Only a bad row is read, for its cause. */
export function checkRows(table: TableName, rows: readonly unknown[]): void {
    if (rows.length === 0) return;
    const schema = schemaOfRows(table);
    const index = rows.findIndex((row) => !z.validate(schema, row));
    if (index >= 0) readRow(schema, rows[index], table, index + 1);
}
