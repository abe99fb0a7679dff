import { type AttachmentEdits, type Bill, NO_ATTACHMENT_EDITS } from "@splitter/ledger";
import { editAttachments } from "@splitter/state";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AttachmentsField } from "@/components/attachments/AttachmentsField";
import { layout, Section } from "@/components/ui/layout";
import { useLocale } from "@/hooks/locale";
import { useWrite } from "@/hooks/useWrite";

/** Here each edit is saved at once. */
export function BillAttachments({ bill }: { bill: Bill }): ReactElement {
    const { t } = useLocale();
    const { run } = useWrite();
    const save = (edits: AttachmentEdits): Promise<void> =>
        run(editAttachments(bill.id, edits), t(edits.added.length > 0 ? "attachments.added" : "attachments.removed"));
    return (
        <Section title={t("attachments.title")}>
            <View style={layout.inset}>
                <AttachmentsField key={bill.id} stored={bill.attachments} edits={NO_ATTACHMENT_EDITS} onChange={save} />
            </View>
        </Section>
    );
}
