import { Platform } from "react-native";
import { phone } from "./phone";

const IOS_PENDING_LIMIT = 64;

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async (id) => phone.channels.add(id);
export const getPermissionsAsync = async () => phone.permission;

export async function requestPermissionsAsync() {
    // Android does not ask until the app has a channel. iOS asks only once.
    const asks = phone.permission.canAskAgain && (Platform.OS === "ios" || phone.channels.size > 0);
    if (asks && !phone.permission.granted) {
        phone.permission = { granted: phone.grantsPermission, canAskAgain: Platform.OS === "android" };
    }
    return phone.permission;
}

export async function scheduleNotificationAsync(request) {
    const isIos = Platform.OS === "ios";
    if (isIos && request.trigger.date <= Date.now()) throw new Error("Failed to schedule the notification");
    if (!isIos || phone.scheduled.size < IOS_PENDING_LIMIT) phone.scheduled.set(request.identifier, request);
    return request.identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...phone.scheduled.values()];
export const cancelScheduledNotificationAsync = async (identifier) => phone.scheduled.delete(identifier);
export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => (phone.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
    phone.tapListeners.add(listener);
    return { remove: () => phone.tapListeners.delete(listener) };
}
