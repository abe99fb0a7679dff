import type { AttachmentSource, WaitingPhoto } from "./attachmentSource";
import { pickFile } from "./files";

/** A phone's browser offers the camera and the library in its own file chooser. */
export const SOURCES: readonly AttachmentSource[] = [{ name: "files", pick: pickFile }];

// Only Android restarts an app behind its camera.
export const rescuePhoto = async (): Promise<boolean> => false;
export const waitingPhoto = (): WaitingPhoto | null => null;
