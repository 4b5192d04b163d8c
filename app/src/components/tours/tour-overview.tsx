import type { Lake } from "@lake-trail/core/lakes";
import { COMPLETION_PERCENT } from "@lake-trail/core/progress";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import type { Tour } from "@/data/schema";
import { useFormats } from "@/hooks/common/useDevice";
import { Card } from "../common/card";
import { Headline, Muted } from "../common/typography";
import { LakeMap } from "../map/lake-map";
import { useCoveredLines } from "./tour-lines";
import { TourProgress } from "./tour-progress";

/** The circuit, with how far the active tour has got or, without one, how a tour works. */
export function TourOverview({ lake, tour }: { lake: Lake; tour: Tour | undefined }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Card style={styles.card}>
      <LakeMap still lake={lake} lines={useCoveredLines(lake, tour?.covered)} style={styles.map} />
      <View style={styles.body}>
        {tour ? (
          <>
            <Text variant="titleSmall">{t("home.start.since", { date: formats.date(tour.startedAtMs) })}</Text>
            <TourProgress lake={lake} progress={tour} />
          </>
        ) : (
          <>
            <Headline>{formats.statedKm(lake.routeLengthKm)}</Headline>
            <Muted>{t("home.start.intro", { percent: COMPLETION_PERCENT })}</Muted>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  map: { height: 220 },
  body: { padding: SPACE.lg, gap: SPACE.xs },
});
