/** Why the device could not read or store something. */
export interface StorageFailure {
    code: "storageFailed";
    cause: "full" | "damaged" | "unexpected";
    /** The error's own words, shown on request. */
    detail: string;
}
