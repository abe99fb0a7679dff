import { type Attachment, type AttachmentEdits, LIMITS } from "@splitter/ledger";
import { memo, type ReactElement, useState } from "react";
import { Keyboard, View } from "react-native";
import { layout } from "@/components/ui/layout";
import { openPdf } from "@/device/scratchFiles";
import { useLedgerDispatch } from "@/hooks/store";
import { AddAttachment } from "./AddAttachment";
import { AttachmentTile } from "./AttachmentTile";
import { PhotoViewer } from "./PhotoViewer";
import { type Problem, ProblemNotice } from "./ProblemNotice";
import { readShown, type ShownFile } from "./shownFile";

interface Props {
    stored: readonly Attachment[];
    edits: AttachmentEdits;
    onChange: (edits: AttachmentEdits) => void;
}

/** Shows the stored files as the edits would leave them. It writes nothing itself. */
export const AttachmentsField = memo(function AttachmentsField({ stored, edits, onChange }: Props): ReactElement {
    const dispatch = useLedgerDispatch();
    const [problem, setProblem] = useState<Problem | null>(null);
    const [viewed, setViewed] = useState<number | null>(null);
    const { added, removedIds } = edits;
    // Just after a save, a file is both stored and among the edits.
    const editedIds = new Set([...removedIds, ...added.map(({ id }) => id)]);
    const files: ShownFile[] = [...stored.filter(({ id }) => !editedIds.has(id)), ...added];
    const photos = files.filter(({ kind }) => kind === "photo");

    async function open(file: ShownFile): Promise<void> {
        Keyboard.dismiss();
        setProblem(null);
        if (file.kind === "photo") return setViewed(photos.indexOf(file));
        const bytes = await dispatch(readShown(file, "bytes"));
        return bytes ? openPdf(bytes) : setProblem("notOpened");
    }
    function remove(file: ShownFile): void {
        setProblem(null);
        onChange(
            "bytes" in file
                ? { added: added.filter((other) => other !== file), removedIds }
                : { added, removedIds: [...removedIds, file.id] }
        );
    }

    return (
        <View style={{ gap: 8 }}>
            {files.length > 0 && (
                <View style={layout.wrap}>
                    {files.map((file) => (
                        <AttachmentTile
                            key={file.id}
                            file={file}
                            onOpen={() => open(file).catch(() => setProblem("notOpened"))}
                            onRemove={() => remove(file)}
                        />
                    ))}
                </View>
            )}
            {problem && <ProblemNotice problem={problem} />}
            <AddAttachment
                isFull={files.length >= LIMITS.attachments}
                onAdd={(file) => onChange({ added: [...added, file], removedIds })}
                onProblem={setProblem}
            />
            {viewed !== null && <PhotoViewer photos={photos} first={viewed} onClose={() => setViewed(null)} />}
        </View>
    );
});
