import type { Refusal } from "../core/outcome";
import type { TableName } from "../records/tables";

export type BackupTable = TableName | "settings";

/** Rows count from 1. */
export interface RowPlace {
    table: BackupTable | "header";
    row: number;
}

/** Why a file is not a valid backup. */
export type BackupFault =
    | { code: "tooLarge" | "tooDeep" | "notText" | "notUtf8" | "notJson" | "noFormat" | "unknownFormat" }
    | { code: "zipBroken" | "zipUnsupported" | "zipTooLarge" | "zipForeign" | "zipAmbiguous" }
    | { code: "filesLeftBehind" | "onlyStreamed" }
    | { code: "fileMissing" | "fileDamaged" | "fileResized" | "fileTooLarge" | "fileRepeated"; name: string }
    | { code: "missingTable"; table: BackupTable }
    | ({ code: "repeatedId" } & RowPlace)
    | ({ code: "orphan"; field: string } & RowPlace)
    | ({ code: "badRow"; field: string; refusal: Refusal } & RowPlace);

/** Carries a fault out of the checks' nested loops. It never leaves this folder. */
export class InvalidBackup extends Error {
    readonly fault: BackupFault;

    constructor(fault: BackupFault) {
        super(fault.code);
        this.fault = fault;
    }
}

export function faultIn(error: unknown): BackupFault {
    if (error instanceof InvalidBackup) return error.fault;
    throw error;
}
