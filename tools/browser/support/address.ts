import type { BrowserContext, Page } from "@playwright/test";

interface Watched {
    addressCaughtUp?: Promise<unknown>;
}

export async function watchAddress(context: BrowserContext): Promise<void> {
    await context.addInitScript(() => {
        // A step that the next screen cancels fires no event.
        const CANCELLED_AFTER_MS = 3000;
        const go = history.go.bind(history);
        history.go = (steps) => {
            (window as Watched).addressCaughtUp = new Promise((resolve) => {
                addEventListener("popstate", () => setTimeout(resolve), { once: true });
                setTimeout(resolve, CANCELLED_AFTER_MS);
            });
            go(steps);
        };
    });
}

/** Going back changes the address a moment after the screen. A reload before that reopens the screen that was left. */
export async function addressCaughtUp(page: Page): Promise<void> {
    await page.evaluate(async () => {
        await new Promise((resolve) => setTimeout(resolve));
        await (window as Watched).addressCaughtUp;
    });
}
