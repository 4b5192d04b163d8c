// Local notifications. Imported by subpath, since the package's root starts its push part, which reads the keychain.
import { cancelScheduledNotificationAsync } from "expo-notifications/build/cancelScheduledNotificationAsync";
import { dismissAllNotificationsAsync } from "expo-notifications/build/dismissAllNotificationsAsync";
import { AndroidImportance } from "expo-notifications/build/NotificationChannelManager.types";
import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications/build/NotificationPermissions";
import { SchedulableTriggerInputTypes } from "expo-notifications/build/Notifications.types";
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from "expo-notifications/build/NotificationsEmitter";
import { setNotificationHandler } from "expo-notifications/build/NotificationsHandler";
import { scheduleNotificationAsync } from "expo-notifications/build/scheduleNotificationAsync";
import { setNotificationChannelAsync } from "expo-notifications/build/setNotificationChannelAsync";
import { AppState, Platform, Vibration } from "react-native";
import { i18n } from "@/i18n";
import { type AlertMessage, showInApp } from "./message";

/** Android keeps the user's choices for a channel under this id: never change it. */
const CHANNEL_ID = "recording-alerts";
/** Two long pulses, to be felt in a pocket on a bicycle. */
const VIBRATION_MS = [0, 600, 200, 600];

// Without a handler, a scheduled notification that falls due on screen is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function post({ id, title, body, isSilent }: AlertMessage, seconds?: number): Promise<void> {
  if (Platform.OS === "android") {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t("alerts.title"),
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
      vibrationPattern: VIBRATION_MS,
    });
  }
  const delay = seconds === undefined ? {} : { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds };
  await scheduleNotificationAsync({
    identifier: id,
    // Both systems vibrate only for a notification with a sound.
    content: { title, body, sound: !isSilent },
    trigger: { channelId: CHANNEL_ID, ...delay },
  });
}

export async function notify(message: AlertMessage): Promise<void> {
  if (AppState.currentState === "active") showInApp(message);
  else if (await notificationsAllowed()) await post(message);
  else if (!message.isSilent) Vibration.vibrate();
}

/** The OS shows it, also if the app has died by then. A later call with the same id puts it off. */
export const notifyLater: (message: AlertMessage, seconds: number) => Promise<void> = post;
export const cancelNotification: (id: string) => Promise<void> = cancelScheduledNotificationAsync;
export const dismissNotifications: () => Promise<void> = dismissAllNotificationsAsync;

/** Goes by the status, since on Android `granted` stays true when the user has switched notifications off. */
export async function notificationsAllowed(): Promise<boolean> {
  return (await getPermissionsAsync()).status === "granted";
}

export async function askForNotifications(): Promise<void> {
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

/** Also for a tap that launched the app, before anything could listen. Returns the function that stops it. */
export function onNotificationTap(listener: () => void): () => void {
  const handle = (): void => {
    clearLastNotificationResponse();
    listener();
  };
  if (getLastNotificationResponse()) handle();
  const subscription = addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
