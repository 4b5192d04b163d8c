import { onlineManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform, useWindowDimensions } from "react-native";
import type { Language } from "@/i18n";
import { type Formats, formatsFor } from "@/i18n/formats";

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

const LARGE_FROM_SCALE = 1.5;

/** With text this large, pictures that only decorate give up their room to the words. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FROM_SCALE;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useFormats(): Formats {
  return formatsFor(useLanguage());
}

/** Has VoiceOver read a text as it appears. Android and browsers do that for `aria-live`, which iOS lacks. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text && Platform.OS === "ios") AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
