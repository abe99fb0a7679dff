import type { NewAttachment } from "@splitter/ledger";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, Keyboard, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { layout } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import type { Picker } from "@/device/attachmentSource";
import { SOURCES, waitingPhoto } from "@/device/pickers";
import { useLocale } from "@/hooks/locale";
import { useColors } from "@/theme";
import { prepareAttachment } from "./prepareAttachment";
import type { Problem } from "./ProblemNotice";

const ICONS = { camera: "camera-outline", library: "image-outline", files: "file-outline" } as const;

interface Props {
    isFull: boolean;
    onAdd: (file: NewAttachment) => void;
    onProblem: (problem: Problem | null) => void;
}

/** Draws its own dialogs, because a sheet's contents are outside the reach of `useQuestions`. */
export function AddAttachment({ isFull, onAdd, onProblem }: Props): ReactElement {
    const { t } = useLocale();
    const { primary } = useColors();
    const [step, setStep] = useState<"idle" | "choosing" | "preparing">("idle");
    const [waiting, setWaiting] = useState(waitingPhoto);

    function finish(): void {
        setStep("idle");
        setWaiting(waitingPhoto());
    }
    async function addFrom(pick: Picker): Promise<void> {
        setStep("idle");
        onProblem(null);
        const result = await pick((file) => {
            setStep("preparing");
            return prepareAttachment(file);
        }).catch(() => "notAdded" as const);
        finish();
        if (typeof result === "object") onAdd(result);
        else if (result !== "cancelled") onProblem(result);
    }
    function start(): void {
        Keyboard.dismiss();
        if (isFull) onProblem("tooManyFiles");
        else if (SOURCES.length > 1) setStep("choosing");
        else void addFrom(SOURCES[0]!.pick);
    }
    function discardWaiting(): void {
        waiting?.discard();
        finish();
    }

    return (
        <>
            {waiting && !isFull && (
                <Notice
                    kind="caution"
                    text={t("attachments.waiting")}
                    action={
                        <View style={layout.wrap}>
                            <Button label={t("common.discard")} onPress={discardWaiting} />
                            <Button label={t("attachments.addWaiting")} onPress={() => addFrom(waiting.pick)} />
                        </View>
                    }
                />
            )}
            <View style={styles.buttons}>
                <Button icon="paperclip" label={t("attachments.add")} onPress={start} />
            </View>
            {step === "choosing" && (
                <Dialog
                    title={t("attachments.add")}
                    onDismiss={finish}
                    actions={<Button label={t("common.cancel")} onPress={finish} />}
                >
                    <View style={styles.buttons}>
                        {SOURCES.map(({ name, pick }) => (
                            <Button
                                key={name}
                                icon={ICONS[name]}
                                label={t(`attachments.sources.${name}`)}
                                onPress={() => addFrom(pick)}
                            />
                        ))}
                    </View>
                </Dialog>
            )}
            {/* It cannot be dismissed, so that a form is not saved a moment before its file arrives. */}
            {step === "preparing" && (
                <Dialog title={t("attachments.preparing")} onDismiss={() => undefined} actions={null}>
                    <ActivityIndicator aria-hidden size="large" color={primary} />
                </Dialog>
            )}
        </>
    );
}

const styles = StyleSheet.create({ buttons: { alignItems: "flex-start", marginLeft: -12 } });
