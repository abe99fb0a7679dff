import type { NotificationAccess } from "./notifications";

// A closed page cannot show a notification without a server, so reminders are unavailable in a browser.

export const notificationAccess = async (): Promise<NotificationAccess> => "unavailable";
export const askForNotifications = notificationAccess;
export const openNotificationSettings = async (): Promise<void> => undefined;
export const createNotificationAligner = () => async (): Promise<void> => undefined;
export const onNotificationTap = (): (() => void) => () => undefined;
