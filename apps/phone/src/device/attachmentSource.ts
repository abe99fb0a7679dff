import type { PickedFile } from "./pickedFile";

export type OfferedFile = Pick<PickedFile, "name" | "size" | "bytes">;

/** Lends what the keeper picks to `read`, and then deletes any copy that was made of it. */
export type Picker = <Result>(
    read: (file: OfferedFile) => Promise<Result>
) => Promise<Result | "cancelled" | "cameraRefused">;

export interface AttachmentSource {
    name: "camera" | "library" | "files";
    pick: Picker;
}

export interface WaitingPhoto {
    pick: Picker;
    discard(): void;
}
