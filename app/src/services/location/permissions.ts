import * as Location from "expo-location";
import { PermissionsAndroid, Platform } from "react-native";
import type { LocationObstacle } from "./fix-source";

const ANDROID_13 = 33;

/** Read afresh each time: "Allow once" lapses, and Settings can change anything. */
export async function findObstacle(): Promise<LocationObstacle | null> {
  // First, because iOS reports a denied permission while location is switched off.
  if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";
  const { status, android, ios } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return "undecided";
  if (status === Location.PermissionStatus.DENIED) return "denied";
  return android?.accuracy === "fine" || ios?.accuracy === "full" ? null : "approximate";
}

export async function hasAlways(): Promise<boolean> {
  return (await Location.getBackgroundPermissionsAsync()).granted;
}

export async function askForeground(): Promise<void> {
  await Location.requestForegroundPermissionsAsync();
}

export async function askAlways(): Promise<void> {
  await Location.requestBackgroundPermissionsAsync();
}

/** Without it Android records all the same, but hides the notification that says so. */
export async function askNotifications(): Promise<void> {
  if (Platform.OS === "android" && Platform.Version >= ANDROID_13) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
}
