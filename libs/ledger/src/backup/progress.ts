/** Hears how far long work has come, from 0 to 1. It is awaited, so it can give the screen a turn, or throw to cancel. */
export type Progress = (fraction: number) => unknown;

export type Advance = (bytes: number) => Promise<void>;

/** Small enough for Hermes to sum between two frames or so. */
export const CHUNK_BYTES = 256 * 1024;

export function advanceTowards(total: number, onProgress?: Progress): Advance {
    let done = 0;
    return async (bytes) => {
        done += bytes;
        await onProgress?.(Math.min(1, done / Math.max(1, total)));
    };
}
