import type { Change } from "@splitter/ledger";
import type { ReactElement } from "react";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";

/** A change's old and new values, and when it was undone, if it was. */
export function ChangeLines({ change, lines }: { change: Change; lines: string[] }): ReactElement {
    const { t, instant } = useLocale();
    return (
        <>
            <Text variant="detail" tone={change.undoneAt ? "muted" : "plain"}>
                {lines.join("\n")}
            </Text>
            {change.undoneAt && (
                <Text variant="detail" tone="caution">
                    {t("change.undoneAt", { time: instant(change.undoneAt) })}
                </Text>
            )}
        </>
    );
}
