/** A phone gives no chance to ask before the app is closed. The browser version does ask. */
export const askBeforeExit = (): (() => void) => () => undefined;
