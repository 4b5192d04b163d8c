import { MEDALS } from "@lake-trail/core/awards";
import { type Lake, routeOf } from "@lake-trail/core/lakes";
import { COMPLETION_PERCENT, type Progress, stepsOf } from "@lake-trail/core/progress";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import { useFormats } from "@/hooks/common/useDevice";
import { Muted } from "../common/typography";
import { ProgressTrack } from "./progress-track";

interface Props {
  lake: Lake;
  progress: Omit<Progress, "completed">;
  /** Leaves out the share of the official length, which beside a measured distance looks like an error. */
  brief?: boolean;
  /** Nothing is left to go. */
  abandoned?: boolean;
  maxFontSizeMultiplier?: number;
}

/** How much of the circuit is covered and the real distance to go, on a bar with a notch for each medal on the way. */
export function TourProgress({ lake, progress, brief, abandoned, maxFontSizeMultiplier }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { coveredKm, percent, neededKm } = progress;
  const medalMarks = MEDALS[lake.id].slice(0, -1).map((medal) => (100 * medal.thresholdKm) / lake.routeLengthKm);
  const route = routeOf(lake);
  const official = t("home.official", { covered: formats.km(coveredKm), length: formats.statedKm(lake.routeLengthKm) });
  const distance = formats.roughDistance(stepsOf(route, neededKm) * route.stepM);
  const toGo = neededKm > 0 ? t("home.toGo", { distance }) : t("home.completed");
  return (
    <View style={styles.frame}>
      <View style={styles.row}>
        <Text
          variant="bodyMedium"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={[styles.figure, styles.covered]}
        >
          {abandoned ? official : toGo}
        </Text>
        <Text variant="titleMedium" maxFontSizeMultiplier={maxFontSizeMultiplier} style={styles.figure}>
          {t("home.percent", { percent })}
        </Text>
      </View>
      <ProgressTrack percent={percent} marks={medalMarks} />
      {!brief && !abandoned && (
        <Muted variant="bodySmall">
          {neededKm > 0 ? `${official}. ${t("home.completesAt", { percent: COMPLETION_PERCENT })}` : official}
        </Muted>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1, gap: SPACE.xs },
  row: { flexDirection: "row", alignItems: "baseline", gap: SPACE.sm },
  covered: { flex: 1 },
  figure: { fontVariant: ["tabular-nums"] },
});
