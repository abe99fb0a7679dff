import { dueOnBill, type LocalClock, REMINDER_HOUR, wantedReminders } from "@splitter/ledger";
import { localDay, localTime } from "@splitter/locale";
import { selectSettings, selectUpcomingBills } from "@splitter/state";
import { useEffect, useState } from "react";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useLedger } from "@/hooks/store";
import { nowAndOnForeground } from "@/device/foreground";
import { createNotificationAligner } from "@/device/notifications";

const localOf: LocalClock["localOf"] = (at) => ({ day: localDay(new Date(at)), hour: new Date(at).getHours() });

/** Brings the device's notifications into line after every change, and on each return to the foreground. */
export function Reminders(): null {
    const locale = useLocale();
    const names = useNames();
    const bills = useLedger(selectUpcomingBills);

    const { remindersOn, remindDaysBefore, remindersSetAt, faceLock } = useLedger(selectSettings);
    const [alignNotifications] = useState(createNotificationAligner);

    useEffect(() => {
        const { t } = locale;
        return nowAndOnForeground(() => {
            const clock = { now: new Date().toISOString(), localOf };
            const { coming, passed } = wantedReminders(bills, { remindersOn, remindDaysBefore, remindersSetAt }, clock);
            const planned = [...passed, ...coming].map(({ bill, dueDate, remindOn }) => {
                const facts = {
                    category: names.categoryName(bill.categoryId),
                    household: names.household(bill.householdId),
                    amount: locale.money(dueOnBill(bill)),
                    day: locale.day(dueDate),
                };
                return {
                    billId: bill.id,
                    at: localTime(remindOn, REMINDER_HOUR),
                    title: faceLock ? t("reminder.privateTitle") : t("reminder.title", facts),
                    body: faceLock ? t("reminder.privateBody") : t("reminder.body", facts),
                };
            });
            // If the system refuses, the next change or return to the foreground tries again.
            alignNotifications(planned, t("reminder.channel")).catch(() => undefined);
        });
    }, [bills, names, locale, remindersOn, remindDaysBefore, remindersSetAt, faceLock, alignNotifications]);
    return null;
}
