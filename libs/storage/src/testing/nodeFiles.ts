import { readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { DatabaseFiles } from "../files/databaseFiles";
import { openNodeDriver } from "./nodeDriver";

/** Real databases in a folder. `beforeStep` runs before each file operation and each statement, and may throw. */
export function nodeFiles(folder: string, beforeStep?: (step: string) => void): DatabaseFiles {
    async function step<Result>(name: string, work: () => Result | Promise<Result>): Promise<Result> {
        beforeStep?.(name);
        return work();
    }
    return {
        async open(name) {
            const driver = await step(`open ${name}`, () => openNodeDriver(join(folder, name)));
            return {
                query: (sql, parameters) => step(sql, () => driver.query(sql, parameters)),
                run: (script) => step(script, () => driver.run(script)),
                inTransaction: driver.inTransaction,
                close: () => step(`close ${name}`, driver.close),
            };
        },
        remove: (name) => step(`remove ${name}`, () => rmSync(join(folder, name), { force: true })),
        listMarks: () => step("list marks", () => readdirSync(folder)),
        addMark: (name) => step("add mark", () => writeFileSync(join(folder, name), "", { flag: "wx" })),
        removeMark: (name) => step("remove mark", () => rmSync(join(folder, name))),
    };
}
