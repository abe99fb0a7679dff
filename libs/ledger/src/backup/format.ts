import * as z from "zod";
import { startMonthOn } from "../calendar/periods";
import { householdSchema, settingsSchema } from "../records";
import { instantField, optional } from "../records/fields";
import { type FlatRecord, TABLE_SCHEMAS, type TableName } from "../records/tables";

// A backup holds the flat tables. Only what differs from them is described here.

export const BACKUP_FORMAT = 1;

/** Any other table may be left out. */
export const REQUIRED_TABLES: readonly TableName[] = [
    "households",
    "members",
    "categories",
    "bills",
    "shares",
    "payments",
];

export const headerRow = z.object({ createdAt: instantField });
export const settingsRow = settingsSchema.omit({ unbackedSince: true, backupNudgeDismissedAt: true });

export const FILE_ROWS: { [Name in TableName]: z.ZodType<FlatRecord<Name>> } = {
    ...TABLE_SCHEMAS,
    // These must equal another row's id, whose form is checked there.
    shares: TABLE_SCHEMAS.shares.extend({ billId: z.string(), memberId: z.string() }),
    payments: TABLE_SCHEMAS.payments.extend({ shareId: z.string() }),
    households: householdSchema
        .extend({ cycleStartMonth: optional(householdSchema.shape.cycleStartMonth) })
        .transform((row) => ({
            ...row,
            cycleStartMonth: row.cycleStartMonth ?? startMonthOn(row.cycleStartDay, row.createdAt.slice(0, 10)),
        })),
};
