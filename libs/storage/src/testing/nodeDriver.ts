import sqlite from "node-sqlite3-wasm";
import type { SqlDriver } from "../sqlite/connection";
import { keepingStatements } from "../sqlite/keepingStatements";

/** Real SQLite under Node. Foreign keys start off, as they do on a phone. */
export function openNodeDriver(path = ":memory:"): SqlDriver {
    const database = new sqlite.Database(path);
    database.exec("PRAGMA foreign_keys = OFF");
    return keepingStatements({
        async prepare(sql) {
            const statement = database.prepare(sql);
            return { all: async (parameters) => statement.all(parameters), finalize: async () => statement.finalize() };
        },
        run: async (script) => database.exec(script),
        inTransaction: async () => database.inTransaction,
        close: async () => database.close(),
    });
}
