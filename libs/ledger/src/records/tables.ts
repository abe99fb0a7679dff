import * as z from "zod";
import { billSchema } from "./bill";
import { categorySchema } from "./category";
import { changeSchema } from "./change";
import { creditSchema } from "./credit";
import { idField, obeys, optional, readingField } from "./fields";
import { householdSchema } from "./household";
import { memberSchema } from "./member";
import { meterReadingSchema } from "./meterReading";
import { paymentSchema } from "./payment";
import { shareSchema } from "./share";

const flatBillSchema = billSchema
    .omit({ readings: true, shares: true })
    .extend({
        prevReading: optional(readingField),
        currReading: optional(readingField),
        estimated: optional(z.boolean()),
        oldMeterPrevReading: optional(readingField),
        oldMeterCurrReading: optional(readingField),
    })
    .check(
        obeys((bill) => {
            const [previous, current] = [bill.prevReading !== null, bill.currReading !== null];
            const [oldPrevious, oldCurrent] = [bill.oldMeterPrevReading !== null, bill.oldMeterCurrReading !== null];
            const paired = previous === current && oldPrevious === oldCurrent && (current || !oldCurrent);
            return paired ? null : { code: "bothReadings" };
        })
    );

/** The records as the flat tables of the database and the backup file, parents first. */
export const TABLE_SCHEMAS = {
    households: householdSchema,
    members: memberSchema,
    categories: categorySchema,
    bills: flatBillSchema,
    shares: shareSchema.omit({ payments: true }).extend({ billId: idField }),
    payments: paymentSchema.extend({ shareId: idField }),
    credits: creditSchema,
    meterReadings: meterReadingSchema,
    changes: changeSchema,
};

export type TableName = keyof typeof TABLE_SCHEMAS;
export type FlatRecord<Name extends TableName> = z.output<(typeof TABLE_SCHEMAS)[Name]>;
/** Row order is list order. */
export type Tables = { [Name in TableName]: FlatRecord<Name>[] };

export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

/** The fields that hold the id of another table's row. */
export const REFERENCES: { [Name in TableName]: Partial<Record<keyof FlatRecord<Name>, TableName>> } = {
    households: {},
    members: { householdId: "households" },
    categories: {},
    bills: { householdId: "households", categoryId: "categories", payerId: "members" },
    shares: { billId: "bills", memberId: "members" },
    payments: { shareId: "shares" },
    credits: { householdId: "households", memberId: "members", holderId: "members" },
    meterReadings: { householdId: "households", categoryId: "categories" },
    changes: { householdId: "households" },
};
