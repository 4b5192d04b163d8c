import { isUsable } from "@lake-trail/core/tracking";
import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { COMPACT_TEXT_SCALE, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { clock } from "@/services/clock";
import { watchPosition } from "@/services/location/device-source";
import { Icon } from "../common/icon";

/** A fix that is older than this says nothing about the receiver. */
const FRESH_MS = 15_000;

/** Runs the GPS at full accuracy while the screen is in front, and says whether its fixes would count. */
function useWarmGps(): boolean {
  const [ready, setReady] = useState(false);
  useFocusEffect(
    useCallback(() => {
      let lapse: ReturnType<typeof setTimeout> | undefined;
      let isFirst = true;
      const stop = watchPosition(
        (fix) => {
          // A watch may open with the last known position. Later fixes are new, even if the phone's clock disagrees.
          const isFresh = !isFirst || Math.abs(clock.now() - fix.timeMs) < FRESH_MS;
          isFirst = false;
          setReady(isFresh && isUsable({ ...fix, segment: 0 }));
          clearTimeout(lapse);
          lapse = setTimeout(() => setReady(false), FRESH_MS);
        },
        { fullAccuracy: true },
      );
      return () => {
        stop();
        clearTimeout(lapse);
        setReady(false);
      };
    }, []),
  );
  return ready;
}

/** A cold receiver loses the first minute of a trip. Mount this only where location is allowed. */
export function GpsReadiness(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const ready = useWarmGps();
  const color = ready ? colors.primary : colors.onSurfaceVariant;
  return (
    <View role="status" aria-live="polite" style={styles.row}>
      <Icon name={ready ? "crosshairs-gps" : "crosshairs-question"} size={18} color={color} />
      <Text variant="labelLarge" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} style={[styles.words, { color }]}>
        {t(ready ? "location.gps.ready" : "location.gps.searching")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACE.sm },
  words: { flexShrink: 1 },
});
