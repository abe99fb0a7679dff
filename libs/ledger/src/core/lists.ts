interface Identified {
    id: string;
}

export function findById<Item extends Identified>(items: readonly Item[], id: string | undefined): Item | undefined {
    return items.find((item) => item.id === id);
}

/** Replaces the item with the same id where it stands, or adds it at the end. */
export function withItem<Item extends Identified>(items: readonly Item[], item: Item): Item[] {
    const index = items.findIndex(({ id }) => id === item.id);
    return index < 0 ? [...items, item] : items.map((other, at) => (at === index ? item : other));
}

export function groupBy<Item>(items: Iterable<Item>, keyOf: (item: Item) => string): Map<string, Item[]> {
    const groups = new Map<string, Item[]>();
    for (const item of items) {
        const key = keyOf(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    }
    return groups;
}
