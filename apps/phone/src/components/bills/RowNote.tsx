import type { ReactElement } from "react";
import { Text } from "@/components/ui/Text";

/** A row's further line, cut short so that a long note leaves the list readable. */
export function RowNote({ text, lines = 1 }: { text?: string | null; lines?: number }): ReactElement | null {
    return text ? (
        <Text variant="detail" tone="muted" numberOfLines={lines}>
            {text}
        </Text>
    ) : null;
}
