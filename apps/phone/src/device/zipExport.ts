import type { WriteBytes } from "@splitter/ledger";

/** A zip that is written piece by piece, and then either shared or discarded. */
export interface ZipExport {
    write: WriteBytes;
    share(): Promise<void>;
    discard(): void;
}
