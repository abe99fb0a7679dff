import { readBackup } from "../backup/readBackup";

// A process of its own, run under a cap on memory: reads one enormous file, and prints why it was refused.

const FILES: Record<string, () => string> = {
    huge: () => " ".repeat(200_000_000),
    lists: () => "[".repeat(90_000_000),
    objects: () => '{"a":'.repeat(18_000_000),
    emptyRows: () => `{"format":1,"households":[${"{},".repeat(30_000_000)}{}]}`,
    numbers: () => `{"format":1,"households":[${"1,".repeat(45_000_000)}1]}`,
};

const reading = readBackup(FILES[process.argv[2] ?? ""]!());
console.log(reading.ok || reading.fault.code);
