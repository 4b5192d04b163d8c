// A browser records only while its page is open, so the page shows the alerts and no permission is needed.
import { type AlertMessage, showInApp } from "./message";

const timers = new Map<string, ReturnType<typeof setTimeout>>();

export const notify = async (message: AlertMessage): Promise<void> => showInApp(message);

export async function notifyLater(message: AlertMessage, seconds: number): Promise<void> {
  clearTimeout(timers.get(message.id));
  timers.set(message.id, setTimeout(showInApp, seconds * 1000, message));
}

export const cancelNotification = async (id: string): Promise<void> => clearTimeout(timers.get(id));
export const dismissNotifications = async (): Promise<void> => undefined;
export const notificationsAllowed = async (): Promise<boolean> => true;
export const askForNotifications = async (): Promise<void> => undefined;
export const onNotificationTap = (): (() => void) => () => undefined;
