import type { Day } from "@splitter/ledger";
import { localDay } from "@splitter/locale";
import { createContext, type PropsWithChildren, type ReactElement, use, useEffect, useState } from "react";
import { nowAndOnForeground } from "@/device/foreground";

const MINUTE_MS = 60_000;
const TodayContext = createContext<Day>("");

/** The device's local date, which moves on at midnight even while the app stays open. */
export function TodayProvider({ children }: PropsWithChildren): ReactElement {
    const [today, setToday] = useState(() => localDay(new Date()));
    useEffect(() => {
        const refresh = (): void => setToday(localDay(new Date()));
        const timer = setInterval(refresh, MINUTE_MS);
        const stop = nowAndOnForeground(refresh);
        return () => {
            clearInterval(timer);
            stop();
        };
    }, []);
    return <TodayContext value={today}>{children}</TodayContext>;
}

export const useToday = (): Day => use(TodayContext);
