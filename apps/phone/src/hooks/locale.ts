import type { Locale } from "@splitter/locale";
import { createContext, use } from "react";

export const LocaleContext = createContext<Locale | null>(null);

export const useLocale = (): Locale => use(LocaleContext)!;
