import * as Location from "expo-location";
import type { LocationObstacle } from "./fix-source";
import { untilInFront } from "./in-front";

/** Android reads the same after a first refusal as after a lapsed "Only this time", so the app remembers a refusal. */
let refused = false;

/** Read afresh each time: "Allow once" lapses, and Settings can change anything. */
export async function findObstacle(): Promise<LocationObstacle | null> {
  // First, because iOS reports a denied permission while location is switched off.
  if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";
  const { status, canAskAgain, android, ios } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return "undecided";
  if (status === Location.PermissionStatus.DENIED) return canAskAgain && !refused ? "undecided" : "denied";
  return android?.accuracy === "fine" || ios?.accuracy === "full" ? null : "approximate";
}

export async function hasAlways(): Promise<boolean> {
  return (await Location.getBackgroundPermissionsAsync()).granted;
}

export async function askForeground(): Promise<void> {
  refused = !(await Location.requestForegroundPermissionsAsync()).granted;
}

export async function askAlways(): Promise<void> {
  // iOS notices its dialog only when the app stops being active, and otherwise answers "denied" by itself.
  await untilInFront();
  await Location.requestBackgroundPermissionsAsync();
}
