import { createContext } from "react";

/** What Enter does in a one-line field, in a browser. */
export const EnterContext = createContext<(() => void) | undefined>(undefined);
