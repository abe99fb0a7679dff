/** Lets the screen show that it is busy before long work takes the thread. */
export const nextPaint = (): Promise<void> =>
    new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
