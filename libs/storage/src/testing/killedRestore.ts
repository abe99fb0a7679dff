import { seededHistory } from "@splitter/ledger/testing";
import { createLedgerDatabase } from "../files/ledgerDatabase";
import { nodeFiles } from "./nodeFiles";

// A process of its own: restores into the given folder, and is killed before the first step that holds the given words.

const [folder = "", lastStep = ""] = process.argv.slice(2);
let filling = false;
const database = createLedgerDatabase(
    nodeFiles(folder, (step) => filling && step.includes(lastStep) && process.kill(process.pid, "SIGKILL"))
);
await database.open();
await database.replace((repository) => {
    filling = true;
    return repository.replaceAll(seededHistory({ seed: 2, bills: 300 }));
});
await database.close();
