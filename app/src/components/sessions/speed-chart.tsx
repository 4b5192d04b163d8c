import { movingKmh, type Split } from "@lake-trail/core/tracking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { COMPACT_TEXT_SCALE, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useFormats } from "@/hooks/common/useDevice";
import { pathThrough, roundCorners } from "@/utils/plane";
import { Card } from "../common/card";
import { Muted, SectionTitle } from "../common/typography";

/** About the plot's size in points on a phone. It is stretched to the card's width. */
const PLOT = { width: 300, height: 120 };
const CORNER_RADIUS = 6;
const FEWEST_PIECES = 3;
const MOST_GRID_STEPS = 4;
const TICK = { variant: "bodySmall", maxFontSizeMultiplier: COMPACT_TEXT_SCALE } as const;
const TICK_BOX = { width: 36, height: 22 };

/** The least of 1, 2 or 5 times a power of ten that spans a range in a few steps. */
function gridStep(range: number): number {
  const least = range / MOST_GRID_STEPS;
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((factor) => factor * power >= least) ?? 10);
}

const multiples = (step: number, count: number): number[] => Array.from({ length: count + 1 }, (_, at) => at * step);

/** Moving speed over distance, with the average dashed. Nothing for a session too short to have a shape. */
export function SpeedChart({ profile, averageKmh }: { profile: Split[]; averageKmh: number }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  const formats = useFormats();
  if (profile.length < FEWEST_PIECES) return null;

  const speeds = profile.map(movingKmh);
  const [slowest, fastest] = [Math.min(...speeds), Math.max(...speeds)];
  const totalKm = profile[profile.length - 1].untilM / 1000;
  const [kmhStep, kmStep] = [Math.max(1, gridStep(fastest)), Math.max(0.1, gridStep(totalKm))];
  const speedTicks = multiples(kmhStep, Math.floor(fastest / kmhStep) + 1);
  const yOf = (kmh: number): number => PLOT.height * (1 - kmh / speedTicks[speedTicks.length - 1]);
  const points = profile.map(({ untilM, distanceM }, at) => ({
    x: (PLOT.width * (untilM - distanceM / 2)) / 1000 / totalKm,
    y: yOf(speeds[at]),
  }));
  const edgeToEdge = [{ ...points[0], x: 0 }, ...points, { ...points[points.length - 1], x: PLOT.width }];
  const curve = pathThrough(roundCorners(edgeToEdge, CORNER_RADIUS));
  const levelAt = (kmh: number): string => `M0 ${yOf(kmh)}H${PLOT.width}`;

  return (
    <Card>
      <View>
        <SectionTitle>{t("sessions.chart.title")}</SectionTitle>
        <Muted variant="bodySmall">{t("sessions.chart.legend")}</Muted>
      </View>
      <View
        accessible
        role="img"
        aria-label={t("sessions.chart.spoken", { slowest: formats.speed(slowest), fastest: formats.speed(fastest) })}
        style={styles.plot}
      >
        <Svg width="100%" height={PLOT.height} viewBox={`0 0 ${PLOT.width} ${PLOT.height}`} preserveAspectRatio="none">
          <Path d={speedTicks.map(levelAt).join("")} stroke={colors.outlineVariant} />
          <Path d={`${curve}V${PLOT.height}H0z`} fill={colors.primary} fillOpacity={0.16} />
          <Path d={curve} fill="none" stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" />
          <Path d={levelAt(averageKmh)} stroke={colors.tertiary} strokeWidth={1.5} strokeDasharray="4 4" />
        </Svg>
        {speedTicks.map((kmh) => (
          <View key={kmh} style={[styles.tick, styles.speedTick, { top: yOf(kmh) }]}>
            <Muted {...TICK}>{kmh}</Muted>
          </View>
        ))}
        {multiples(kmStep, Math.floor(totalKm / kmStep)).map((km) => (
          <View key={km} style={[styles.tick, styles.distanceTick, { left: `${(100 * km) / totalKm}%` }]}>
            <Muted {...TICK}>{km === 0 ? "km" : formats.number(km, kmStep < 1 ? 1 : 0)}</Muted>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { marginTop: SPACE.md, marginLeft: SPACE.xl, marginRight: SPACE.xs, marginBottom: TICK_BOX.height },
  tick: { ...TICK_BOX, position: "absolute", alignItems: "center", justifyContent: "center" },
  speedTick: { left: -TICK_BOX.width, marginTop: -TICK_BOX.height / 2 },
  distanceTick: { top: PLOT.height + SPACE.xs, marginLeft: -TICK_BOX.width / 2 },
});
