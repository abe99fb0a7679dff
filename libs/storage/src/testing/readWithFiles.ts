import { attachmentsIn, type Snapshot } from "@splitter/ledger";
import { readSnapshot } from "../readSnapshot";
import type { Repository } from "../repository";

/** The records, the bytes that they list, and the room that all stored files take, which shows a stray one. */
export async function readWithFiles(repository: Repository): Promise<Snapshot & { files: object }> {
    const snapshot = await readSnapshot(repository);
    const contents = await Promise.all(
        attachmentsIn(snapshot).map(async ({ id }) => ({
            id,
            bytes: await repository.readFile(id, "bytes"),
            thumbnail: await repository.readFile(id, "thumbnail"),
        }))
    );
    return { ...snapshot, files: { contents, room: await repository.measureFiles() } };
}
