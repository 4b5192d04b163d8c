import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver read a text as it appears. Android and browsers do that for `aria-live`, which iOS lacks. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text && Platform.OS === "ios") AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
