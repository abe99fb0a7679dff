import { type ReactElement, useState } from "react";
import { useLocale } from "@/hooks/locale";
import { Button } from "./Button";

const MOST_AT_A_TIME = 100;

interface Props<Item> {
    items: readonly Item[];
    first: number;
    renderItem: (item: Item, index: number) => ReactElement;
}

/** For a list inside something that already scrolls: its first rows, and more with each tap. */
export function GrowingList<Item>({ items, first, renderItem }: Props<Item>): ReactElement {
    const { t } = useLocale();
    const [shown, setShown] = useState(first);
    return (
        <>
            {items.slice(0, shown).map(renderItem)}
            {items.length > shown && (
                <Button
                    label={t("common.more", { count: items.length - shown })}
                    onPress={() => setShown(shown + Math.min(shown * 3, MOST_AT_A_TIME))}
                />
            )}
        </>
    );
}
