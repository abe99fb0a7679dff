import type { Attachment, FileContents, NewAttachment } from "@splitter/ledger";
import type { Locale } from "@splitter/locale";
import { readAttachment, type Thunk } from "@splitter/state";

/** Stored, or still waiting in a form. */
export type ShownFile = Attachment | NewAttachment;

/** A photo from the camera has no name. */
export const nameOf = ({ name, kind }: ShownFile, t: Locale["t"]): string => name || t(`attachments.${kind}`);

export const readShown = (file: ShownFile, part: keyof FileContents): Thunk<Uint8Array | null> =>
    "bytes" in file ? async () => file[part] : readAttachment(file.id, part);
