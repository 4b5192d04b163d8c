import { journeyOf, type TourMap } from "@lake-trail/core/awards";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { LAKE_INKS } from "@/constants/award-colors";
import { SPACE } from "@/constants/layout";
import type { Tour } from "@/data/schema";
import { useFormats, useLargeText } from "@/hooks/common/useDevice";
import { useLakes } from "@/hooks/map/useLakes";
import { useOpenRecording } from "@/hooks/recording/useRecording";
import { useTourName } from "@/hooks/tours/useTours";
import { dayColors } from "../certificate/layout/day-table";
import { Card } from "../common/card";
import { Figures } from "../common/figures";
import { LinkRow } from "../common/link-row";
import { Notice } from "../common/notice";
import { PAGE_CONTENT, LONG_LIST } from "../common/page";
import { Muted } from "../common/typography";
import { DayRing } from "./day-ring";
import { TourProgress } from "./tour-progress";

export function TourDaysLink({ tourId }: { tourId: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <LinkRow icon="calendar-range" title={t("sessions.days.title")} onPress={() => navigate("TourDays", { tourId })} />
  );
}

/** A tour's ring and totals, and then a row for each day. */
export function DayList({ tour, map }: { tour: Tour; map: TourMap }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const nameOf = useTourName();
  const lake = useLakes()[tour.lakeId];
  const isRecording = useOpenRecording()?.tourId === tour.id;
  const colors = dayColors(map.days.length);
  return (
    <FlatList
      tabIndex={0}
      contentContainerStyle={PAGE_CONTENT}
      data={map.days}
      {...LONG_LIST}
      keyExtractor={({ date }) => date}
      renderItem={({ index }) => <DayRow map={map} index={index} color={colors[index]} />}
      ListHeaderComponent={
        <Card style={styles.card}>
          <DayRing map={map} />
          <View style={styles.body}>
            <Text variant="titleMedium">{nameOf(tour)}</Text>
            <Figures
              figures={[
                { label: t("recording.distance"), value: formats.km(map.distanceM / 1000) },
                { label: t("recording.movingTime"), value: formats.duration(map.movingSeconds) },
                { label: t("sessions.days.count"), value: String(map.days.length) },
              ]}
            />
            <TourProgress brief lake={lake} progress={tour} abandoned={tour.status === "abandoned"} />
          </View>
        </Card>
      }
      ListFooterComponent={isRecording ? <Notice message={t("sessions.days.withoutOpen")} /> : null}
    />
  );
}

const DayRow = memo(function DayRow({
  map,
  index,
  color,
}: {
  map: TourMap;
  index: number;
  color: string;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const day = map.days[index];
  const { kind, from, to, km } = journeyOf([day], map.routeLengthKm);
  const dayMs = Date.parse(day.date);
  return (
    <Card testID="tour-day" style={!useLargeText() && styles.row}>
      <View
        accessible
        role="img"
        aria-label={t("sessions.days.numbered", { number: index + 1 })}
        style={[styles.badge, { backgroundColor: color }]}
      >
        <Text variant="labelLarge" allowFontScaling={false} style={{ color: LAKE_INKS[map.lakeId].deep }}>
          {index + 1}
        </Text>
      </View>
      <View style={styles.words}>
        <Muted variant="bodySmall">
          {formats.weekday(dayMs)} · {formats.date(dayMs)}
        </Muted>
        <Text variant="titleSmall">{t(`sessions.journey.${kind}`, { from, to })}</Text>
        <Text variant="bodyMedium" style={styles.figures}>
          {formats.km(km)} · {formats.duration(day.movingSeconds)}
        </Text>
      </View>
    </Card>
  );
});

const BADGE_SIZE = 36;

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  body: { padding: SPACE.lg, gap: SPACE.sm },
  row: { flexDirection: "row", alignItems: "center", paddingVertical: SPACE.md, gap: SPACE.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  words: { flexShrink: 1, gap: 2 },
  figures: { fontVariant: ["tabular-nums"] },
});
