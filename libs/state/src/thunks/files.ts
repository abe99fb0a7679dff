import type { FileContents } from "@splitter/ledger";
import type { FileRoom } from "@splitter/storage";
import type { Thunk } from "../store";

/** The bytes never enter the store. A photo that was restored without its thumbnail stands in for it. */
export const readAttachment =
    (id: string, part: keyof FileContents): Thunk<Uint8Array | null> =>
    async (_dispatch, _getState, { repository }) =>
        (await repository.readFile(id, part)) ?? repository.readFile(id, "bytes");

export const measureAttachments =
    (): Thunk<FileRoom> =>
    (_dispatch, _getState, { repository }) =>
        repository.measureFiles();
