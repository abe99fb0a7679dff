export const nextTask = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/**
 * Lets a request reach SQLite's thread before other work takes this one. Android stops timers in the background, so the
 * answer ends the wait too, or a turn would be held until the app is opened again.
 */
export const whenSent = (request: Promise<unknown>): Promise<unknown> => Promise.race([nextTask(), request]);
