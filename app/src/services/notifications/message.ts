import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { createSignal } from "@/utils/async";
import { reportError } from "../log";

export interface AlertMessage {
  /** A message replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  isGoodNews?: boolean;
  /** It waits on the lock screen, with no sound or vibration. */
  isSilent?: boolean;
}

/** The messages that the app shows by itself, since it is on screen or in a browser. */
export const inAppAlerts = createSignal<AlertMessage>();

export function showInApp(message: AlertMessage): void {
  inAppAlerts.emit(message);
  const { Success, Warning } = NotificationFeedbackType;
  notificationAsync(message.isGoodNews ? Success : Warning).catch((error) => reportError("vibrate", error));
}
