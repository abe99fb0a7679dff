import { createContext } from "react";

/** True while the lock hides the app. */
export const CoveredContext = createContext(false);
