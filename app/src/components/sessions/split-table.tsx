import { fastestSplit, type Mode, movingKmh, type Split } from "@lake-trail/core/tracking";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { COMPACT_TEXT_SCALE, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useFormats } from "@/hooks/common/useDevice";
import { mix } from "@/utils/colors";
import { ActionButton } from "../common/action-button";
import { Card } from "../common/card";
import { Muted, SectionTitle } from "../common/typography";

const ROWS_AT_FIRST = 10;
/** The other bars are paler, so that the fastest stands out by more than its hue. */
const BAR_STRENGTH = 0.45;
/** In points, at the usual text size. */
const COLUMN_WIDTHS = { until: 52, rate: 50, time: 56 };

/** Each split's time and its pace, or on a bike its speed. The faster the split, the longer its bar. */
export function SplitTable({ splits, mode }: { splits: Split[]; mode: Mode }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const formats = useFormats();
  const textScale = Math.min(useWindowDimensions().fontScale, COMPACT_TEXT_SCALE);
  const [showsAll, setShowsAll] = useState(false);
  if (splits.length < 2) return null;

  const fastestKmh = Math.max(...splits.map(movingKmh));
  const fastest = fastestSplit(splits, mode);
  const allWithinAnHour = splits.every((split) => split.movingSeconds < 3600);
  const rateOf = mode === "bike" ? formats.speed : formats.pace;
  const cell = (column: keyof typeof COLUMN_WIDTHS): object => ({
    maxFontSizeMultiplier: COMPACT_TEXT_SCALE,
    style: [styles.figure, column !== "until" && styles.right, { minWidth: COLUMN_WIDTHS[column] * textScale }],
  });

  return (
    <Card>
      <SectionTitle>{t("sessions.splits.title")}</SectionTitle>
      <View aria-hidden style={styles.row}>
        <Muted variant="bodySmall" {...cell("until")}>
          km
        </Muted>
        <View style={styles.track} />
        <Muted variant="bodySmall" {...cell("rate")}>
          {unitIn(rateOf(fastestKmh))}
        </Muted>
        <Muted variant="bodySmall" {...cell("time")}>
          {t("sessions.splits.time")}
        </Muted>
      </View>
      <View role="list" aria-label={t("sessions.splits.title")} style={styles.rows}>
        {splits.slice(0, showsAll ? undefined : ROWS_AT_FIRST).map((split) => {
          const kmh = movingKmh(split);
          const until = formats.km(split.untilM / 1000, split === splits.at(-1) ? 2 : 0);
          const time = formats.duration(split.movingSeconds).slice(allWithinAnHour ? "00:".length : 0);
          const spoken = [until, rateOf(kmh), time, ...(split === fastest ? [t("sessions.splits.fastest")] : [])];
          const backgroundColor =
            split === fastest ? colors.tertiary : mix(colors.surface, colors.primary, BAR_STRENGTH);
          return (
            <View key={split.untilM} accessible role="listitem" aria-label={spoken.join(", ")} style={styles.row}>
              <Text variant="bodyMedium" {...cell("until")}>
                {numberIn(until)}
              </Text>
              <View style={styles.track}>
                <View style={[styles.bar, { backgroundColor, width: `${(100 * kmh) / fastestKmh}%` }]} />
              </View>
              <Text variant="labelLarge" {...cell("rate")}>
                {numberIn(rateOf(kmh))}
              </Text>
              <Muted {...cell("time")}>{time}</Muted>
            </View>
          );
        })}
      </View>
      {splits.length > ROWS_AT_FIRST && (
        <ActionButton
          kind="text"
          label={showsAll ? t("sessions.splits.fewer") : t("sessions.splits.all", { total: splits.length })}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Card>
  );
}

// A column names its unit once, in its heading.
const numberIn = (figure: string): string => figure.split(/\s/)[0];
const unitIn = (figure: string): string => figure.split(/\s/)[1];

const styles = StyleSheet.create({
  rows: { gap: SPACE.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  figure: { fontVariant: ["tabular-nums"] },
  right: { textAlign: "right" },
  track: { flex: 1 },
  bar: { height: 10, borderRadius: 3 },
});
