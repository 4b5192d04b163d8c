import { openSettings } from "expo-linking";

export function openSystemSettings(): void {
  void openSettings();
}
