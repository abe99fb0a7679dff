import { currencyOf, createLocale, type Locale } from "@splitter/locale";
import { createContext, use } from "react";

export const LocaleContext = createContext<Locale>(createLocale("en", currencyOf("USD")));

export const useLocale = (): Locale => use(LocaleContext);
