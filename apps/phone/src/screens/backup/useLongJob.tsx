import type { Progress } from "@splitter/ledger";
import { type ReactNode, useCallback, useEffect, useRef, useState } from "react";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { pauseForScreen } from "@/device/foreground";
import { useLocale } from "@/hooks/locale";

const LONGEST_TURN_MS = 80;

interface LongJob {
    /** Gives nothing if the work failed after Cancel. Work that was past its last report still gives its result. */
    run<Result>(work: (onProgress: Progress) => Promise<Result>): Promise<Result | undefined>;
    wasCancelled(): boolean;
    /** There from the work's first report to its end. */
    dialog: ReactNode;
}

export function useLongJob(title: string): LongJob {
    const { t } = useLocale();
    const [fraction, setFraction] = useState<number | null>(null);
    const cancelled = useRef(false);
    const cancel = useCallback((): void => void (cancelled.current = true), []);
    useEffect(() => cancel, [cancel]);

    const run: LongJob["run"] = async (work) => {
        cancelled.current = false;
        let turnBegan = -Infinity;
        try {
            return await work(async (done) => {
                if (performance.now() - turnBegan > LONGEST_TURN_MS) {
                    setFraction(done);
                    await pauseForScreen();
                    turnBegan = performance.now();
                }
                if (cancelled.current) throw new Error("Cancelled");
            });
        } catch (error) {
            if (cancelled.current) return undefined;
            throw error;
        } finally {
            setFraction(null);
        }
    };

    const dialog = fraction !== null && (
        <Dialog
            title={title}
            onDismiss={() => undefined}
            actions={<Button label={t("common.cancel")} onPress={cancel} />}
        >
            <ProgressBar label={title} fraction={fraction} />
        </Dialog>
    );
    return { run, wasCancelled: () => cancelled.current, dialog };
}
