import type { Bill } from "./bill";
import type { Category } from "./category";
import type { Change } from "./change";
import type { Credit } from "./credit";
import type { Household } from "./household";
import type { Member } from "./member";
import type { MeterReading } from "./meterReading";
import type { Settings } from "./settings";

/** What bills refer to. */
export interface Directory {
    households: Household[];
    members: Member[];
    categories: Category[];
}

/** Each list is in the order its records were first stored. */
export interface RecordLists extends Directory {
    bills: Bill[];
    credits: Credit[];
    meterReadings: MeterReading[];
    changes: Change[];
}

/** The records that say who owes what. */
export type Books = Pick<RecordLists, "bills" | "credits">;

/** All that the app stores. */
export interface Snapshot extends RecordLists {
    settings: Settings;
}
