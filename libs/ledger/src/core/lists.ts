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

/** The list under that key, which is begun if there is none. */
export function listAt<Key, Item>(lists: Map<Key, Item[]>, key: Key): Item[] {
    let list = lists.get(key);
    if (!list) lists.set(key, (list = []));
    return list;
}

export function groupBy<Item, Key = string>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) listAt(groups, keyOf(item)).push(item);
    return groups;
}

/** Several times as fast as `flat`, and unlike a spread it takes any number of lists. */
export function joinLists<Item>(lists: Iterable<readonly Item[]>): Item[] {
    const items: Item[] = [];
    for (const list of lists) for (let at = 0; at < list.length; at++) items.push(list[at]!);
    return items;
}
