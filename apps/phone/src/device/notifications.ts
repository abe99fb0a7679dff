import { Mutex } from "async-mutex";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

export type NotificationAccess = "granted" | "askable" | "refused" | "unavailable";

export interface PlannedNotification {
    billId: string;
    at: Date;
    title: string;
    body: string;
}

const CHANNEL_ID = "due-dates";
const scheduling = new Mutex();

// Without a handler, a reminder that falls due while the app is open is not shown.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
    }),
});

async function ensureChannel(name: string): Promise<void> {
    if (Platform.OS !== "android") return;
    const importance = Notifications.AndroidImportance.DEFAULT;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

/** Android reports "denied" before it has ever asked, so only `canAskAgain` tells a refusal. */
export async function notificationAccess(): Promise<NotificationAccess> {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "askable" : "refused";
}

export async function askForNotifications(channelName: string): Promise<NotificationAccess> {
    // Android shows its question only once a channel exists.
    await ensureChannel(channelName);
    const { granted } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return granted ? "granted" : "refused";
}

export const openNotificationSettings = (): Promise<void> => openSettings();

/** It holds the instant, so a change of time zone also replaces a notification. */
const fingerprintOf = ({ at, title, body }: PlannedNotification): string => [at.getTime(), title, body].join("\n");

/** Cancels what is no longer wanted and adds what is missing. */
export function alignNotifications(planned: readonly PlannedNotification[], channelName: string): Promise<void> {
    return scheduling.runExclusive(async () => {
        const missing = new Map(planned.map((notification) => [notification.billId, notification]));
        for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
            const wanted = missing.get(identifier);
            if (wanted && content.data?.["fingerprint"] === fingerprintOf(wanted)) missing.delete(identifier);
            else await Notifications.cancelScheduledNotificationAsync(identifier);
        }
        if (missing.size > 0) await ensureChannel(channelName);
        // One that fails, as when its time has just passed, must not stop the others.
        await Promise.allSettled(
            Array.from(missing.values(), (wanted) =>
                Notifications.scheduleNotificationAsync({
                    identifier: wanted.billId,
                    content: {
                        title: wanted.title,
                        body: wanted.body,
                        sound: true,
                        data: { fingerprint: fingerprintOf(wanted) },
                    },
                    trigger: {
                        type: Notifications.SchedulableTriggerInputTypes.DATE,
                        date: wanted.at,
                        channelId: CHANNEL_ID,
                    },
                })
            )
        );
    });
}

/** Also reports the tap that launched the app. Returns a function that stops listening. */
export function onNotificationTap(open: (billId: string) => void): () => void {
    function handle(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        open(response.notification.request.identifier);
    }
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
}
