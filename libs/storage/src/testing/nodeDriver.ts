import sqlite from "node-sqlite3-wasm";
import type { SqlDriver, SqlValue } from "../sqlite/connection";

/** Real SQLite under Node. Foreign keys start off, as they do on a phone. */
export function openNodeDriver(path = ":memory:"): SqlDriver {
    const database = new sqlite.Database(path);
    database.exec("PRAGMA foreign_keys = OFF");
    return {
        query: async <Row>(sql: string, parameters?: SqlValue[]) => database.all(sql, parameters) as Row[],
        inTransaction: async () => database.inTransaction,
        close: async () => database.close(),
    };
}
