import type { SqlDriver } from "../connection";
import { DUES_AND_LAST_DAYS } from "./duesAndLastDays";
import { FILES_AND_READINGS } from "./filesAndReadings";
import { FIRST_SCHEMA } from "./firstSchema";
import { ONE_CHANGE_PER_ACTION } from "./oneChangePerAction";
import { PAYERS_AND_CREDIT } from "./payersAndCredit";

/** Statements, and code for what SQL alone cannot do. */
export type Migration = readonly (string | ((driver: SqlDriver) => Promise<void>))[];

// A released migration never changes: add another.
export const MIGRATIONS: readonly Migration[] = [
    FIRST_SCHEMA,
    ONE_CHANGE_PER_ACTION,
    [
        "ALTER TABLE bills ADD COLUMN statedUse INTEGER CHECK (statedUse >= 0)",
        "ALTER TABLE payments ADD COLUMN recordedAt TEXT",
    ],
    ["ALTER TABLE bills ADD COLUMN dueDateMovedAt TEXT", "ALTER TABLE settings ADD COLUMN remindersSetAt TEXT"],
    [
        "ALTER TABLE households ADD COLUMN howToPay TEXT",
        "ALTER TABLE households ADD COLUMN dismissals TEXT NOT NULL DEFAULT '[]'",
        "CREATE INDEX billsBySeries ON bills (householdId, categoryId, periodEnd)",
    ],
    [
        "ALTER TABLE members ADD COLUMN movedIn TEXT",
        "ALTER TABLE members ADD COLUMN movedOut TEXT",
        "ALTER TABLE bills ADD COLUMN working TEXT",
    ],
    PAYERS_AND_CREDIT,
    FILES_AND_READINGS,
    DUES_AND_LAST_DAYS,
];
