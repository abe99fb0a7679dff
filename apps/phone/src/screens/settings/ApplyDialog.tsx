import type { PropsWithChildren, ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { useLocale } from "@/hooks/locale";

interface Props<Value> {
    title: string;
    picked: Value | undefined;
    onApply: (picked: Value) => void;
    onDismiss: () => void;
}

/** A choice that changes nothing until it is applied. */
export function ApplyDialog<Value>({ picked, onApply, ...dialog }: PropsWithChildren<Props<Value>>): ReactElement {
    const { t } = useLocale();
    const actions = (
        <>
            <Button label={t("common.cancel")} onPress={dialog.onDismiss} />
            <Button
                label={t("common.apply")}
                disabled={picked === undefined}
                onPress={() => picked !== undefined && onApply(picked)}
            />
        </>
    );
    return <Dialog {...dialog} actions={actions} />;
}
