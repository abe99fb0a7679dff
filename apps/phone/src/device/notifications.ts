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
/** A time that has passed cannot be scheduled. */
const SHORTLY_MS = 5000;
const scheduling = new Mutex();

// Without a handler, a reminder that falls due while the app is open is not shown.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: Platform.OS === "android",
        shouldSetBadge: false,
    }),
});

/** Gives no id if the channel cannot be made, as in Expo Go. Android then uses its fallback channel. */
async function ensureChannel(name: string): Promise<string | undefined> {
    if (Platform.OS !== "android") return undefined;
    const importance = Notifications.AndroidImportance.HIGH;
    return Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance }).then(
        () => CHANNEL_ID,
        () => undefined
    );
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

function schedule(wanted: PlannedNotification, channelId: string | undefined): Promise<string> {
    const { billId, title, body, at } = wanted;
    const date = at.getTime() > Date.now() ? at : new Date(Date.now() + SHORTLY_MS);
    return Notifications.scheduleNotificationAsync({
        identifier: billId,
        content: { title, body, sound: true, data: { fingerprint: fingerprintOf(wanted) } },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId },
    });
}

type Aligner = (planned: readonly PlannedNotification[], channelName: string) => Promise<void>;

/**
 * The aligner cancels what is no longer wanted and adds what is missing. One whose time has passed is kept if the
 * device has not delivered it yet, and is never added. Make one for each launch.
 */
export function createNotificationAligner(): Aligner {
    // A force-stop clears Android's alarms and keeps its list, so a launch sets them all again.
    let trustsList = Platform.OS !== "android";
    return (planned, channelName) =>
        scheduling.runExclusive(async () => {
            const pending = new Map<string, unknown>();
            for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
                if (planned.some(({ billId }) => billId === identifier))
                    pending.set(identifier, content.data?.["fingerprint"]);
                else await Notifications.cancelScheduledNotificationAsync(identifier);
            }
            const missing = planned.filter((wanted) =>
                pending.has(wanted.billId)
                    ? !trustsList || pending.get(wanted.billId) !== fingerprintOf(wanted)
                    : wanted.at.getTime() > Date.now()
            );
            const channelId = missing.length > 0 ? await ensureChannel(channelName) : undefined;
            // One that fails must not stop the others.
            await Promise.allSettled(missing.map((wanted) => schedule(wanted, channelId)));
            trustsList = true;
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
