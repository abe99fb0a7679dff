import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/layout";
import { useLocale } from "@/hooks/locale";

const FIRST_ROWS = 3;

interface Props<Item> {
    title: string;
    items: readonly Item[];
    renderRow: (item: Item) => ReactElement;
}

/** Shows nothing for an empty list, and the first rows of a long one. */
export function FoldedSection<Item>({ title, items, renderRow }: Props<Item>): ReactElement | null {
    const { t } = useLocale();
    const [unfolded, setUnfolded] = useState(false);
    if (items.length === 0) return null;
    const folds = items.length > FIRST_ROWS + 1;
    return (
        <Section title={title}>
            {(folds && !unfolded ? items.slice(0, FIRST_ROWS) : items).map(renderRow)}
            {folds && (
                <Button
                    icon={unfolded ? "chevron-up" : "chevron-down"}
                    label={unfolded ? t("home.showFewer") : t("home.showAll", { count: items.length })}
                    onPress={() => setUnfolded(!unfolded)}
                />
            )}
        </Section>
    );
}
