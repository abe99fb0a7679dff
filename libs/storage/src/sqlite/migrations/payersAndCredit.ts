export const PAYERS_AND_CREDIT = [
    "ALTER TABLE bills ADD COLUMN payerId TEXT REFERENCES members (id)",
    "ALTER TABLE payments ADD COLUMN source TEXT CHECK (source IN ('own', 'credit', 'setOff', 'imported'))",
    "ALTER TABLE members ADD COLUMN credit TEXT NOT NULL DEFAULT '[]'",
    `CREATE TABLE credits (
        position INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        householdId TEXT NOT NULL REFERENCES households (id) ON DELETE CASCADE,
        memberId TEXT NOT NULL REFERENCES members (id),
        holderId TEXT REFERENCES members (id),
        kind TEXT NOT NULL CHECK (kind IN ('kept', 'paidBack')),
        amountMinor INTEGER NOT NULL CHECK (amountMinor > 0),
        paidOn TEXT NOT NULL,
        note TEXT
    ) STRICT`,
    "CREATE INDEX creditsByHousehold ON credits (householdId)",
    "CREATE INDEX billsByPayer ON bills (payerId) WHERE payerId IS NOT NULL",
];
