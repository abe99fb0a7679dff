// A browser's gestures need no root, so their libraries can wait for the first screen that has any.
export { Fragment as GestureHandlerRootView } from "react";
