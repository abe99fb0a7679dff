/** A phone closes a dialog with Back or a tap outside it. The browser version also listens for Escape. */
export const onEscapeKey: (handler: () => boolean) => () => void = () => () => undefined;
