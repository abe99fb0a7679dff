import type { Month } from "@splitter/ledger";
import { memo, type ReactElement } from "react";
import { Heading, layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";

export const MonthHeading = memo(function MonthHeading({
    month,
    totals,
    dates,
}: {
    month: Month;
    totals: string;
    dates?: string;
}): ReactElement {
    const locale = useLocale();
    return (
        <>
            <Heading
                title={locale.month(month)}
                aside={
                    <Text variant="detail" tone="muted" style={layout.shrink}>
                        {totals}
                    </Text>
                }
            />
            {dates ? (
                <Text variant="caption" tone="muted" style={layout.inset}>
                    {dates}
                </Text>
            ) : null}
        </>
    );
});
