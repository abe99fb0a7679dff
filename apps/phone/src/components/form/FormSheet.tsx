import { type ReactElement, type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/Sheet";
import { useToast } from "@/components/ui/Toast";
import { useLocale } from "@/hooks/locale";
import { EnterContext } from "./enterKey";
import { SaveFailure } from "./SaveFailure";
import { useDiscardQuestion, useLeaveGuard } from "./useLeaveGuard";
import type { Saving } from "./useSaving";

/** Asks first if that would lose what was typed. */
export type Leave = (go: () => void) => Promise<void>;

interface Props {
    title: string;
    saving: Saving;
    isDirty: boolean;
    onClose: () => void;
    /** The fields. */
    children: ReactNode;
    renderFooter: (leave: Leave) => ReactNode;
}

export function FormSheet({ title, saving, isDirty, onClose, children, renderFooter }: Props): ReactElement {
    const { t } = useLocale();
    const askToDiscard = useDiscardQuestion();
    useLeaveGuard(isDirty);
    // The snackbar would lie over the sheet's fields.
    const { hide } = useToast();
    useEffect(hide, [hide]);
    const leave: Leave = async (go) => {
        if (!isDirty || (await askToDiscard())) go();
    };
    return (
        <Sheet
            title={title}
            onDismiss={() => leave(onClose)}
            actions={<Button look="filled" label={t("common.save")} onPress={saving.submit} />}
        >
            <SaveFailure saving={saving} />
            <EnterContext value={saving.submit}>
                <View style={layout.inset}>{children}</View>
            </EnterContext>
            {renderFooter(leave)}
        </Sheet>
    );
}
