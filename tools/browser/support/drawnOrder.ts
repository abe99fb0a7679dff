import type { Locator } from "@playwright/test";

/** The ASCII characters of a one-line text, without spaces, in the order that they are drawn from left to right. */
export function drawnOrder(text: Locator): Promise<string> {
    return text.evaluate((element) => {
        const node = element.firstChild!;
        const range = element.ownerDocument.createRange();
        const placed = Array.from(String(node.textContent).matchAll(/[!-~]/g), ({ 0: character, index }) => {
            range.setStart(node, index);
            range.setEnd(node, index + 1);
            return { character, x: range.getBoundingClientRect().x };
        });
        return placed
            .sort((left, right) => left.x - right.x)
            .map(({ character }) => character)
            .join("");
    });
}
