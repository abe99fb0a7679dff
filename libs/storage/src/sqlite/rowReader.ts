import { type ColumnKind, type RowOf, type Table, TABLE_MAP } from "./tableMap";

export interface RowReader<Row> {
    /** For a `json_array`, which crosses to JavaScript far faster than separate columns. */
    selected: string[];
    /** Each caller copies it in its own code. One line that copied the rows of every table would be several times slower. */
    blank: object;
    /** Fills in a copy of `blank` from the values, starting at the given one. */
    fillIn(copy: object, values: unknown[], first?: number): Row;
}

/** For one read, as it remembers the recurring texts that it has seen. */
export function rowReader<Name extends Table, Skipped extends keyof RowOf<Name> = never>(
    table: Name,
    skipped: readonly Skipped[] = [],
    /** Fields that the caller adds. */
    added: readonly string[] = []
): RowReader<Omit<RowOf<Name>, Skipped>> {
    const columns = Object.entries(TABLE_MAP[table] as Record<string, ColumnKind>)
        .map(([name, kind]) => ({ name, kind }))
        .filter(({ name }) => !skipped.includes(name as Skipped));
    const selected = columns.map(({ name, kind }) => (kind === "json" ? `json(${table}.${name})` : `${table}.${name}`));
    // A copy of a parsed object has all its fields in one block of memory. One that grows field by field has not.
    const blank: object = JSON.parse(
        JSON.stringify(Object.fromEntries([...columns.map(({ name }) => name), ...added].map((name) => [name, null])))
    );
    const seen = new Map<unknown, unknown>();
    function remember(text: unknown): unknown {
        seen.set(text, text);
        return text;
    }
    return {
        selected,
        blank,
        fillIn(copy, values, first = 0) {
            const row = copy as Record<string, unknown>;
            for (let at = 0; at < columns.length; at++) {
                const value = values[first + at];
                if (value === null) continue;
                const { name, kind } = columns[at]!;
                if (kind === "recurring") row[name] = seen.get(value) ?? remember(value);
                else row[name] = kind === "flag" ? value === 1 : value;
            }
            return row as never;
        },
    };
}
