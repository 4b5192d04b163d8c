import { movingKmh } from "@lake-trail/core/tracking";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import type { OpenRecording } from "@/atoms/recording";
import { COMPACT_TEXT_SCALE, SPACE } from "@/constants/layout";
import { useFormats } from "@/hooks/common/useDevice";
import { useLiveReading } from "@/hooks/recording/useRecording";
import { Muted } from "../common/typography";
import { statusOf } from "./status";
import { Strip } from "./strip";

/** In points. A short phone gives up some size to keep the map. */
const FIGURE_SIZES = { roomy: { main: 68, side: 34 }, short: { main: 44, side: 28 } };
const ROOMY_HEIGHT = 700;
/** Over less than this, an average is mostly GPS noise. */
const AVERAGE_FROM_M = 30;

interface ReadoutProps {
  label: string;
  value: string;
  size: number;
}

const Readout = memo(function Readout({ label, value, size }: ReadoutProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.readout}>
      <Text
        variant="displayLarge"
        allowFontScaling={false}
        style={[styles.value, { fontSize: size, lineHeight: size * 1.15 }]}
      >
        {value}
      </Text>
      <Muted variant="labelMedium" maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
        {label}
      </Muted>
    </View>
  );
});

const Detail = memo(function Detail({ label, value }: Omit<ReadoutProps, "size">): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.detail}>
      <Muted variant="bodySmall" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} style={styles.close}>
        {label}
      </Muted>
      <Text variant="labelMedium" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} style={[styles.value, styles.close]}>
        {value}
      </Text>
    </View>
  );
});

/** The status line, the three figures, and in small the session's time and averages. */
export function Readouts({ recording }: { recording: OpenRecording }): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const reading = useLiveReading();
  const { main, side } = FIGURE_SIZES[useWindowDimensions().height >= ROOMY_HEIGHT ? "roomy" : "short"];
  if (!reading) return null;
  const averageKmh = reading.distanceM < AVERAGE_FROM_M ? 0 : movingKmh(reading);
  return (
    <>
      <Strip {...statusOf(recording, reading, t, formats)} />
      <View style={styles.figures}>
        <Readout
          label={`${t("recording.distance")} (km)`}
          value={formats.number(reading.distanceM / 1000, 2)}
          size={main}
        />
        <View style={styles.row}>
          <View style={styles.half}>
            <Readout label={`${t("recording.speed")} (km/h)`} value={formats.number(reading.speedKmh, 1)} size={side} />
          </View>
          <View style={styles.half}>
            <Readout label={t("recording.movingTime")} value={formats.duration(reading.movingSeconds)} size={side} />
          </View>
        </View>
        <View style={styles.details}>
          <Detail label={t("recording.elapsed")} value={formats.duration(reading.elapsedSeconds)} />
          <Detail label={t("recording.average")} value={formats.speed(averageKmh)} />
          {recording.mode !== "bike" && <Detail label={t("recording.pace")} value={formats.pace(averageKmh)} />}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    padding: SPACE.sm,
    paddingBottom: 0,
    gap: SPACE.xs,
  },
  row: { flexDirection: "row" },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACE.md,
    marginTop: SPACE.xs,
  },
  detail: { flexDirection: "row", gap: SPACE.xs },
  close: { letterSpacing: 0 },
  half: { flex: 1 },
  readout: { alignItems: "center" },
  value: { fontVariant: ["tabular-nums"] },
});
