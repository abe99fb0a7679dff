import type { SqlDriver, SqlValue } from "./connection";

interface Statement {
    all(parameters: SqlValue[]): Promise<unknown[]>;
    finalize(): Promise<void>;
}

type SqlLibrary = Omit<SqlDriver, "query"> & { prepare(sql: string): Promise<Statement> };

/** Not a pragma, which may act as it is prepared. */
const REUSABLE = /^(SELECT|INSERT|UPDATE|DELETE)\b/;
/** A statement holds on to its last values, so one that carried a photo or a restore is not kept. */
const LONGEST_KEPT_VALUE = 20_000;

const isShort = (value: SqlValue): boolean => value === null || value.length <= LONGEST_KEPT_VALUE;

/** Finalizing a failed statement fails too, and in a browser with words that hide the cause. */
const discard = (statement: Statement): Promise<void> => statement.finalize().catch(() => undefined);

/** A driver that reuses its statements, since preparing and finalizing are each a trip to SQLite's thread. */
export function keepingStatements({ prepare, close, ...library }: SqlLibrary): SqlDriver {
    const idle = new Map<string, Statement>();
    return {
        ...library,
        async query<Row>(sql: string, parameters: SqlValue[] = []) {
            const kept = idle.get(sql);
            idle.delete(sql);
            const statement = kept ?? (await prepare(sql));
            try {
                const rows = await statement.all(parameters);
                if (REUSABLE.test(sql) && parameters.every(isShort) && !idle.has(sql)) idle.set(sql, statement);
                return rows as Row[];
            } finally {
                if (idle.get(sql) !== statement) await discard(statement);
            }
        },
        async close() {
            await Promise.all(Array.from(idle.values(), discard));
            idle.clear();
            await close();
        },
    };
}
