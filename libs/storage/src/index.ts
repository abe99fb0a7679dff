export type { BillCount, BillPage, BillQuery, ChangeQuery, FileRoom, Repository } from "./repository";
export type { SqlDriver, SqlValue } from "./sqlite/connection";
export { keepingStatements } from "./sqlite/keepingStatements";
export { NewerDatabaseError } from "./sqlite/migrate";
export { openRepository } from "./sqlite/openRepository";
export { readSnapshot } from "./readSnapshot";
export { failureOf } from "./failure";
export type { DatabaseFiles } from "./files/databaseFiles";
export { createLedgerDatabase, type LedgerDatabase } from "./files/ledgerDatabase";
