import type { Bill, Progress, Snapshot, Writes } from "@splitter/ledger";
import type { FileSupply, Repository } from "../repository";
import { billSteps } from "./billSteps";
import type { Connection, SqlDriver } from "./connection";
import { insertFile } from "./fileRows";
import { BULK_CACHE, USUAL_CACHE } from "./pageCache";
import { TABLE_MAP } from "./tableMap";
import { CREATE_STEPS, LISTS, type StepRows, takeEachStep, takeStepsAtOnce, valuesOf } from "./writeSteps";

const BILLS_PER_BATCH = 250;

/** All but the bills and the files that are written. */
function otherSteps(writes: Writes): StepRows {
    const { deleted = {}, settings } = writes;
    const rows: StepRows = {
        filesGone: deleted.files,
        settings: settings && valuesOf("settings", [{ id: 1, ...settings }]),
    };
    for (const list of LISTS) {
        rows[`${list}Gone`] = deleted[list];
        if (list !== "bills") rows[list] = valuesOf(list, writes[list]);
    }
    return rows;
}

function stillStored({ replacedBills = [], deleted }: Writes): Map<string, Bill> {
    const stored = new Map(replacedBills.map((bill) => [bill.id, bill]));
    for (const id of deleted?.bills ?? []) stored.delete(id);
    return stored;
}

async function writeInBatches(driver: SqlDriver, writes: Writes, onProgress?: Progress): Promise<void> {
    const { bills = [], files = [] } = writes;
    const [stored, isBulk] = [stillStored(writes), bills.length > BILLS_PER_BATCH];
    await takeEachStep(driver, otherSteps(writes));
    if (isBulk) await driver.run(BULK_CACHE);
    for (let done = 0; done < bills.length; done += BILLS_PER_BATCH) {
        await onProgress?.(done / bills.length);
        await takeEachStep(driver, billSteps(bills.slice(done, done + BILLS_PER_BATCH), stored));
    }
    if (isBulk) await driver.run(USUAL_CACHE);
    for (const file of files) await insertFile(driver, file);
}

export function commitOn({ inTurn, transact }: Connection): Repository["commit"] {
    let hasSteps = false;
    return (writes, onProgress) => {
        const { bills = [], files = [] } = writes;
        if (bills.length > BILLS_PER_BATCH || files.length > 0)
            return transact((driver) => writeInBatches(driver, writes, onProgress));
        return inTurn(async (driver) => {
            if (!hasSteps) await driver.run(CREATE_STEPS);
            hasSteps = true;
            await takeStepsAtOnce(driver, { ...otherSteps(writes), ...billSteps(bills, stillStored(writes)) });
        });
    };
}

export function replaceAll(
    { transact }: Connection,
    snapshot: Snapshot,
    onProgress?: Progress,
    eachFile?: FileSupply
): Promise<void> {
    return transact(async (driver) => {
        await driver.run(
            Object.keys(TABLE_MAP)
                .reverse()
                .map((table) => `DELETE FROM ${table}`)
                .join(";")
        );
        await writeInBatches(driver, snapshot, onProgress);
        await onProgress?.(1);
        await eachFile?.((file) => insertFile(driver, file));
    });
}
