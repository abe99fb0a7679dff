import { Platform } from "react-native";
import { phone } from "./phone";

const IOS_PENDING_LIMIT = 64;

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

let handler;
export const setNotificationHandler = (given) => (handler = given);

/** On Android a silent notification has no banner. */
export async function showsBannerInForeground() {
    const { shouldShowBanner, shouldPlaySound } = await handler.handleNotification();
    return shouldShowBanner && (Platform.OS === "ios" || shouldPlaySound);
}

export async function setNotificationChannelAsync(id) {
    if (phone.channelsReject) throw new Error("Call to function setNotificationChannelAsync has been rejected");
    phone.channels.add(id);
}

/** Android's list is stored data, which outlives the alarms. */
const withoutAlarm = new WeakSet();
export const forceStop = () =>
    Platform.OS === "android" && phone.scheduled.forEach((request) => withoutAlarm.add(request));

/** Delivers those whose time has come, and gives their titles. */
export function deliverDue() {
    const due = [...phone.scheduled.values()].filter(
        (request) => request.trigger.date <= Date.now() && !withoutAlarm.has(request)
    );
    for (const { identifier } of due) phone.scheduled.delete(identifier);
    return due.map(({ content }) => content.title);
}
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
    if (request.trigger.date <= Date.now()) phone.scheduled.delete(request.identifier);
    else if (!isIos || phone.scheduled.size < IOS_PENDING_LIMIT) phone.scheduled.set(request.identifier, request);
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
