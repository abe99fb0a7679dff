import { LIMITS } from "@splitter/ledger";
import { changeSettings, selectSettings } from "@splitter/state";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { PickerField } from "@/components/form/PickerField";
import { useWrite } from "@/hooks/useWrite";
import { nowAndOnForeground } from "@/device/foreground";
import {
    askForNotifications,
    type NotificationAccess,
    notificationAccess,
    openNotificationSettings,
} from "@/device/notifications";
import { checkOwner, hasBiometrics } from "@/device/ownerCheck";
import { ToggleRow } from "./ToggleRow";

// What the device allows is read again on each return, since it changes in the system's settings.

export function LockRow(): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const { run } = useWrite();
    const { faceLock } = useLedger(selectSettings);
    const [available, setAvailable] = useState(true);
    useEffect(() => nowAndOnForeground(() => void hasBiometrics().then(setAvailable)), []);

    async function toggle(on: boolean): Promise<void> {
        if (!on || (await checkOwner(locale)) === "passed") await run(changeSettings({ faceLock: on }));
    }
    // A lock that is on can always be turned off.
    const disabled = !available && !faceLock;
    return (
        <ToggleRow
            title={t("settings.lock")}
            detail={t(disabled ? "settings.lockUnavailable" : "settings.lockHint")}
            value={faceLock}
            disabled={disabled}
            onChange={toggle}
        />
    );
}

export function ReminderRows(): ReactElement {
    const { t } = useLocale();
    const { run } = useWrite();
    const { remindersOn, remindDaysBefore } = useLedger(selectSettings);
    const [access, setAccess] = useState<NotificationAccess | null>(null);
    const [justRefused, setJustRefused] = useState(false);
    useEffect(
        () => nowAndOnForeground(() => void notificationAccess().then(setAccess, () => setAccess("refused"))),
        []
    );

    async function toggle(on: boolean): Promise<void> {
        const answer = on ? await askForNotifications(t("reminder.channel")).catch(() => "refused" as const) : access;
        setAccess(answer);
        setJustRefused(on && answer === "refused");
        if (!on || answer === "granted") await run(changeSettings({ remindersOn: on }));
    }

    // A restore can turn reminders on where permission has never been asked for: they are not on until it is given.
    const active = remindersOn && (access === "granted" || access === null);
    const refused = access === "refused" || (justRefused && access !== "granted");
    const hint =
        access === "unavailable"
            ? "settings.remindersUnavailable"
            : refused
              ? "settings.notificationsOff"
              : "settings.remindersHint";
    const days = Array.from({ length: LIMITS.remindDaysBefore + 1 }, (_, count) => ({
        value: String(count),
        label: count === 0 ? t("settings.onDueDate") : t("settings.daysBefore", { count }),
    }));
    return (
        <>
            <ToggleRow
                title={t("settings.reminders")}
                detail={t(hint)}
                value={active}
                disabled={access === "unavailable"}
                onChange={toggle}
            />
            {refused && (
                <View style={[layout.wrap, { paddingLeft: 4 }]}>
                    <Button
                        icon="open-in-new"
                        label={t("settings.openSystemSettings")}
                        onPress={openNotificationSettings}
                    />
                </View>
            )}
            {active && (
                <View style={layout.inset}>
                    <PickerField
                        label={t("settings.remindWhen")}
                        options={days}
                        value={String(remindDaysBefore)}
                        onChange={(count) => run(changeSettings({ remindDaysBefore: Number(count) }))}
                    />
                </View>
            )}
        </>
    );
}
