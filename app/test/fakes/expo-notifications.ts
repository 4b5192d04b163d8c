// expo-notifications 57.0.26, as its source and the systems' documentation have it:
// - A request replaces a pending one with the same identifier, and outlives the app (ExpoSchedulingDelegate.kt).
// - On screen, nothing is shown unless JavaScript has set a handler (ExpoHandlingDelegate.kt,
//   NotificationCenterManager.swift).
// - Android 8 and later vibrate as the channel says, and an unknown channel becomes a fallback one
//   (BaseNotificationBuilder.kt). Without a sound it is silent, whatever the channel (ExpoNotificationBuilder.kt), and
//   so is an iPhone.
// - Android's `granted` ignores that the user has switched notifications off; `status` does not
//   (NotificationPermissionsModule.kt).
// - A tap is kept as the last response until that is cleared, and is not sent again to a later listener
//   (NotificationsEmitter.kt, EmitterModule.swift).
// - Android 12 and later may deliver a scheduled one late, since the app does not ask for exact alarms
//   (ExpoSchedulingDelegate.kt). Here it is on time.
// It has nothing of the push part, so any use of that fails.
import { native, phone } from "./phone";

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: "timeInterval" };

let hasHandler = false;
export const setNotificationHandler = (handler: unknown) => void (hasHandler = handler !== null);

function present({ identifier, content, trigger }: any, atMs: number) {
  if (phone.permissions.notifications !== "granted" || (phone.appState === "active" && !hasHandler)) return;
  const channel = phone.notifications.channels.get(trigger?.channelId);
  const vibrates = Boolean(content.sound && (phone.os === "ios" || (channel?.enableVibrate ?? true)));
  phone.notifications.shown.push({ id: identifier, title: content.title, body: content.body, atMs, vibrates });
}

/** All that the user has been shown by now, oldest first. Those that are gone from the screen are `dismissed`. */
export function shownNotifications() {
  const { scheduled, shown } = phone.notifications;
  for (const [id, request] of scheduled) {
    if (request.dueMs <= Date.now() && scheduled.delete(id)) present(request, request.dueMs);
  }
  return shown;
}

export function tapNotification() {
  const response = { notification: shownNotifications().at(-1) };
  phone.notifications.lastTap = response;
  for (const listener of phone.notifications.tapListeners) listener(response);
}

export const scheduleNotificationAsync = native((request) => {
  shownNotifications();
  const { type, seconds } = request.trigger ?? {};
  if (!type) return present(request, Date.now());
  if (!(seconds > 0)) throw new Error("time interval must be greater than 0");
  phone.notifications.scheduled.set(request.identifier, { ...request, dueMs: Date.now() + seconds * 1000 });
});

export const cancelScheduledNotificationAsync = native((id) => {
  shownNotifications();
  phone.notifications.scheduled.delete(id);
});

export const dismissAllNotificationsAsync = native(() => {
  for (const notification of shownNotifications()) notification.dismissed = true;
});

export const setNotificationChannelAsync = native((id, channel) => void phone.notifications.channels.set(id, channel));

/** `phone.permissions.notifications` may also be "switchedOff". */
function permission() {
  const held = phone.permissions.notifications;
  const granted = held === "granted" || (held === "switchedOff" && phone.os === "android");
  return { status: held === "switchedOff" ? "denied" : held, granted };
}

export const getPermissionsAsync = native(permission);

export const requestPermissionsAsync = native(() => {
  if (phone.permissions.notifications === "undetermined") {
    phone.prompts.push("notifications");
    phone.permissions.notifications = phone.answers.notifications;
  }
  return permission();
});

export const getLastNotificationResponse = () => phone.notifications.lastTap;
export const clearLastNotificationResponse = () => void (phone.notifications.lastTap = null);

export function addNotificationResponseReceivedListener(listener: (response: any) => void) {
  phone.notifications.tapListeners.add(listener);
  return { remove: () => phone.notifications.tapListeners.delete(listener) };
}
