import { seededHistory } from "@splitter/ledger/testing";
import { openRepository } from "../sqlite/openRepository";
import { withFaults } from "./faults";
import { openNodeDriver } from "./nodeDriver";

// A process of its own: restores into the given database, and is killed before the statement with the given number.

const [path, lastStatement] = process.argv.slice(2);
const driver = withFaults(openNodeDriver(path));
const repository = await openRepository(driver);
// With a tiny cache, the unfinished transaction has already overwritten pages of the file.
await driver.query("PRAGMA cache_size = 10");
let count = 0;
driver.fails = () => ++count === Number(lastStatement) && process.kill(process.pid, "SIGKILL");
await repository.replaceAll(seededHistory({ seed: 2, bills: 300 }));
await driver.close();
