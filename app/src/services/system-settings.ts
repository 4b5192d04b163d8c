import { openSettings, sendIntent } from "expo-linking";
import { Platform } from "react-native";

export function openSystemSettings(): void {
  void openSettings();
}

/** Android keeps the switch for the whole phone on a page of its own. iOS lets an app open only its own page. */
export function openLocationSwitch(): void {
  if (Platform.OS === "android") sendIntent("android.settings.LOCATION_SOURCE_SETTINGS").catch(openSystemSettings);
  else openSystemSettings();
}
