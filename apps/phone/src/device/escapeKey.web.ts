let newestFirst: (() => boolean)[] = [];

function offerKey({ key, repeat, isComposing }: KeyboardEvent): void {
    // During composition, as in typing Vietnamese, Escape belongs to the keyboard.
    if (key === "Escape" && !repeat && !isComposing) newestFirst.some((handler) => handler());
}

/** Handlers are asked, newest first, until one returns true. Returns a function that stops the listening. */
export function onEscapeKey(handler: () => boolean): () => void {
    newestFirst = [handler, ...newestFirst];
    // Captured, as a text field keeps its keys from bubbling.
    addEventListener("keydown", offerKey, true);
    return () => {
        newestFirst = newestFirst.filter((other) => other !== handler);
        if (newestFirst.length === 0) removeEventListener("keydown", offerKey, true);
    };
}
