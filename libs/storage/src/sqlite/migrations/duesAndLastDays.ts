export const DUES_AND_LAST_DAYS = [
    `CREATE TABLE dues (
        shareId TEXT NOT NULL UNIQUE REFERENCES shares (id) ON DELETE CASCADE,
        memberId TEXT NOT NULL,
        creditorId TEXT,
        dueDate TEXT,
        dueMinor INTEGER NOT NULL CHECK (dueMinor > 0)
    ) STRICT`,
    `INSERT INTO dues SELECT * FROM (
        SELECT shares.id, memberId, payerId, dueDate,
            shareMinor - (SELECT coalesce(sum(amountMinor), 0) FROM payments WHERE shareId = shares.id) AS dueMinor
        FROM shares JOIN bills ON bills.id = billId WHERE status <> 'paid'
    ) WHERE dueMinor > 0`,
    "DROP INDEX unpaidShares",
    "CREATE INDEX duesByParties ON dues (memberId, creditorId, dueDate, dueMinor)",
    "CREATE INDEX duesByDay ON dues (dueDate)",
    "ALTER TABLE bills ADD COLUMN lastDay TEXT NOT NULL DEFAULT ''",
    `UPDATE bills SET lastDay = max(periodEnd, (
        SELECT coalesce(max(paidOn), '') FROM shares JOIN payments ON shareId = shares.id WHERE billId = bills.id
    ))`,
    "DROP INDEX billsByHousehold",
    "CREATE INDEX billsByPeriodEnd ON bills (householdId, periodEnd)",
    "CREATE INDEX billsByLastDay ON bills (householdId, lastDay)",
];
