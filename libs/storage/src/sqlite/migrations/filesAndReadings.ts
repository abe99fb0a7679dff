export const FILES_AND_READINGS = [
    "ALTER TABLE bills ADD COLUMN attachments TEXT NOT NULL DEFAULT '[]'",
    // The thumbnail stands first, so that reading it does not walk the pages of the whole file.
    `CREATE TABLE files (
        id TEXT NOT NULL UNIQUE,
        householdId TEXT NOT NULL REFERENCES households (id) ON DELETE CASCADE,
        thumbnail BLOB,
        bytes BLOB NOT NULL
    ) STRICT`,
    `CREATE TABLE meterReadings (
        position INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        householdId TEXT NOT NULL REFERENCES households (id) ON DELETE CASCADE,
        categoryId TEXT NOT NULL REFERENCES categories (id),
        takenOn TEXT NOT NULL,
        reading INTEGER NOT NULL CHECK (reading >= 0),
        note TEXT,
        attachments TEXT NOT NULL,
        createdAt TEXT NOT NULL
    ) STRICT`,
];
