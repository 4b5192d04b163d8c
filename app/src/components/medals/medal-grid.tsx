import { type Medal, MEDALS } from "@lake-trail/core/awards";
import { LAKE_IDS, type LakeId } from "@lake-trail/core/lakes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import { type MedalDates, useMedalTitle } from "@/hooks/awards/useAwards";
import { useFormats } from "@/hooks/common/useDevice";
import { Card } from "../common/card";
import { Muted, SectionTitle } from "../common/typography";
import { MedalArt } from "./medal-art";

const MEDAL_SIZE = 76;
/** Holds the longest word of a title. */
const NARROWEST_CELL = 96;
const MOST_COLUMNS = 3;
/** The page's and the card's, on both sides. */
const MARGINS = 2 * (SPACE.md + SPACE.lg);

/** The lake of the newest medal comes first, so that nobody scrolls past locked medals to find their own. */
export function MedalGrids({ dates }: { dates: MedalDates }): ReactElement[] {
  const newestMs = (lakeId: LakeId): number => Math.max(...MEDALS[lakeId].map(({ id }) => dates[id] ?? 0));
  return [...LAKE_IDS]
    .sort((a, b) => newestMs(b) - newestMs(a))
    .map((lakeId) => <MedalGrid key={lakeId} lakeId={lakeId} dates={dates} />);
}

function MedalGrid({ lakeId, dates }: { lakeId: LakeId; dates: MedalDates }): ReactElement {
  const { t } = useTranslation();
  const medals = MEDALS[lakeId];
  const earned = medals.filter((medal) => medal.id in dates).length;
  return (
    <Card>
      <View style={styles.heading}>
        <SectionTitle>{t(`common.lakes.${lakeId}`)}</SectionTitle>
        <Muted>{t("medals.count", { earned, all: medals.length })}</Muted>
      </View>
      <View role="list" style={styles.grid}>
        {medals.map((medal) => (
          <MedalCell key={medal.id} medal={medal} earnedAtMs={dates[medal.id]} />
        ))}
      </View>
    </Card>
  );
}

function MedalCell({ medal, earnedAtMs }: { medal: Medal; earnedAtMs?: number }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const titleOf = useMedalTitle();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.min(MOST_COLUMNS, Math.floor((width - MARGINS) / (NARROWEST_CELL * fontScale)) || 1);
  return (
    <View role="listitem" accessible style={[styles.cell, { width: `${Math.floor(100 / columns)}%` }]}>
      <MedalArt medal={medal} size={MEDAL_SIZE} locked={earnedAtMs === undefined} />
      <Text variant="titleSmall" style={[styles.words, styles.title]}>
        {titleOf(medal)}
      </Text>
      <Text variant="bodyMedium" style={styles.words}>
        {formats.statedKm(medal.thresholdKm)}
      </Text>
      <Muted variant="bodySmall" style={styles.words}>
        {earnedAtMs === undefined ? t("medals.locked") : formats.date(earnedAtMs)}
      </Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", alignItems: "baseline" },
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", rowGap: SPACE.lg, marginTop: SPACE.xs },
  cell: { alignItems: "center", paddingHorizontal: 2 },
  title: { marginTop: SPACE.xs },
  words: { textAlign: "center", maxWidth: "100%" },
});
