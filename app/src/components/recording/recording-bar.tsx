import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import type { OpenRecording } from "@/atoms/recording";
import { COMPACT_TEXT_SCALE, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useFormats } from "@/hooks/common/useDevice";
import { useLiveReading, useOpenRecording } from "@/hooks/recording/useRecording";
import { useTourName } from "@/hooks/tours/useTours";
import { Icon } from "../common/icon";
import { useTapGuard } from "../common/tap-guard";
import { statusOf, toneColors } from "./status";

/** Sits above the tabs while a recording is open, and opens one that has paused itself, so that its notice is seen. */
export function RecordingBar(): ReactElement | null {
  const navigation = useNavigation();
  const recording = useOpenRecording();
  const focused = useIsFocused();
  const autoPausedAtMs = recording?.state === "paused" ? recording.notice?.atMs : undefined;
  useEffect(() => {
    if (autoPausedAtMs === undefined) return;
    // At launch the stack mounts with this bar, and would overwrite a move made before it has stored its first state.
    const timer = setTimeout(() => navigation.isFocused() && navigation.navigate("Recording"));
    return () => clearTimeout(timer);
  }, [autoPausedAtMs, navigation]);

  return recording && focused ? <Bar recording={recording} onPress={() => navigation.navigate("Recording")} /> : null;
}

function Bar({ recording, onPress }: { recording: OpenRecording; onPress: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const theme = useTrailTheme();
  const nameOf = useTourName();
  const reading = useLiveReading();
  const guarded = useTapGuard();
  if (!reading) return null;

  const status = statusOf(recording, reading, t, formats);
  const { backgroundColor, color } = toneColors(theme, recording.saveFailed ? "trouble" : status.tone);
  const words = { style: { color }, maxFontSizeMultiplier: COMPACT_TEXT_SCALE };
  return (
    <TouchableRipple role="button" onPress={guarded(onPress)} style={{ backgroundColor }}>
      <View style={styles.row}>
        <Icon name={status.icon} color={color} />
        <View style={styles.words}>
          <Text variant="labelLarge" {...words}>
            {recording.saveFailed ? t("recording.saveFailedTitle") : status.text}
          </Text>
          <Text variant="bodySmall" {...words}>
            {(!recording.saveFailed && status.detail) || nameOf(recording)}
          </Text>
        </View>
        <Text variant="titleMedium" {...words} style={[styles.distance, { color }]}>
          {formats.km(reading.distanceM / 1000)}
        </Text>
        <Icon name="chevron-right" color={color} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TOUCH_TARGET,
    padding: SPACE.sm,
    paddingLeft: SPACE.md,
    gap: SPACE.sm,
  },
  words: { flex: 1 },
  distance: { fontVariant: ["tabular-nums"] },
});
