import { movingKmh } from "@lake-trail/core/tracking";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import type { OpenRecording } from "@/atoms/recording";
import { COMPACT_TEXT_SCALE, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useFormats } from "@/hooks/common/useDevice";
import { useLiveReading } from "@/hooks/recording/useRecording";
import { Muted } from "../common/typography";
import { statusOf } from "./status";
import { Strip } from "./strip";

/** In points. */
const FIGURE_SIZES = { main: 62, side: 32 };
/** A lower window has the three figures in one row, to keep the map. Their sizes are then shares of its width. */
const ROOMY_HEIGHT = 760;
const ROW_SHARES = { main: 0.096, side: 0.073 };
/** In a narrower window the pace goes by its unit alone, so that the small figures fit one line. */
const ROOMY_WIDTH = 360;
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
        style={[styles.value, { fontSize: size, lineHeight: size + SPACE.xs }]}
      >
        {value}
      </Text>
      <Muted variant="bodySmall" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} style={styles.label}>
        {label}
      </Muted>
    </View>
  );
});

const Detail = memo(function Detail({
  label,
  value,
  bare,
}: Omit<ReadoutProps, "size"> & { bare?: boolean }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.detail}>
      {!bare && (
        <Muted variant="bodySmall" maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
          {label}
        </Muted>
      )}
      <Text variant="labelMedium" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} style={styles.value}>
        {value}
      </Text>
    </View>
  );
});

/** The status line, the three figures, and in small the session's time and averages. */
export function Readouts({ recording }: { recording: OpenRecording }): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors } = useTrailTheme();
  const reading = useLiveReading();
  const { width, height } = useWindowDimensions();
  if (!reading) return null;

  const roomy = height >= ROOMY_HEIGHT;
  const [main, side] = (["main", "side"] as const).map((figure) =>
    Math.min(FIGURE_SIZES[figure], roomy ? Infinity : Math.floor(ROW_SHARES[figure] * width)),
  );
  const averageKmh = reading.distanceM < AVERAGE_FROM_M ? 0 : movingKmh(reading);
  const distance = (
    <Readout
      label={`${t("recording.distance")} (km)`}
      value={formats.number(reading.distanceM / 1000, 2)}
      size={main}
    />
  );
  return (
    <>
      <Strip {...statusOf(recording, reading, t, formats)} />
      <View style={styles.figures}>
        {roomy && distance}
        <View style={styles.row}>
          {!roomy && <View style={styles.wide}>{distance}</View>}
          <View style={roomy ? styles.wide : styles.narrow}>
            <Readout label={`${t("recording.speed")} (km/h)`} value={formats.number(reading.speedKmh, 1)} size={side} />
          </View>
          <View style={styles.wide}>
            <Readout label={t("recording.movingTime")} value={formats.duration(reading.movingSeconds)} size={side} />
          </View>
        </View>
        <View style={[styles.details, { borderColor: colors.outlineVariant }]}>
          <Detail label={t("recording.elapsed")} value={formats.duration(reading.elapsedSeconds)} />
          <Detail label={t("recording.average")} value={formats.speed(averageKmh)} />
          {recording.mode !== "bike" && (
            <Detail label={t("recording.pace")} value={formats.pace(averageKmh)} bare={width < ROOMY_WIDTH} />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { paddingTop: SPACE.sm, gap: SPACE.sm },
  row: { flexDirection: "row", alignItems: "baseline", paddingHorizontal: SPACE.sm },
  wide: { flex: 1 },
  narrow: { flex: 0.76 },
  readout: { alignItems: "center" },
  value: { fontVariant: ["tabular-nums"] },
  label: { textAlign: "center" },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    columnGap: SPACE.sm,
    paddingBottom: SPACE.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  detail: { flexDirection: "row", gap: SPACE.xs },
});
