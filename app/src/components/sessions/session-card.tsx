import { journeyKind } from "@lake-trail/core/awards";
import { boundsOf, type LatLon } from "@lake-trail/core/geo";
import { distanceToRoute, type Lake, routeOf } from "@lake-trail/core/lakes";
import { nearestTown } from "@lake-trail/core/progress";
import { fastestSplit, movingKmh, SPLIT_LENGTH_M } from "@lake-trail/core/tracking";
import type { UseQueryResult } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider, Text } from "react-native-paper";
import { describeFailure } from "@/api/call-failure";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useFormats, useOnline } from "@/hooks/common/useDevice";
import { useTourName } from "@/hooks/tours/useTours";
import type { SessionSummary } from "@/services/session-summary";
import { ActionButton } from "../common/action-button";
import { Card } from "../common/card";
import { Figures } from "../common/figures";
import { Notice } from "../common/notice";
import { Headline, Muted } from "../common/typography";
import { LakeMap } from "../map/lake-map";
import type { MapPin } from "../map/model";
import { linesOfKind } from "../tours/tour-lines";
import { SyncState } from "./sync-state";

/** Only the lake's towns are known, so a place further from the route than this goes unnamed. */
const NAMED_WITHIN_M = 3000;

/** Where a path began and ended, in words. */
function journeyTitle(lake: Lake, ends: LatLon[], km: number, isLap: boolean, t: TFunction): string {
  const [from, to] = ends.map((end) =>
    distanceToRoute(routeOf(lake), end) <= NAMED_WITHIN_M ? nearestTown(lake, end) : null,
  );
  if (!from) return to ? t("sessions.journey.to", { to }) : t("sessions.journey.offRoute");
  if (!to) return t("sessions.journey.from", { from });
  const kind = journeyKind({ from, to, km }, lake.routeLengthKm);
  return t(`sessions.journey.${kind === "roundTrip" && isLap ? "lap" : kind}`, { from, to });
}

/** A session's journey, path and figures. */
export function SessionCard({ lake, summary }: { lake: Lake; summary: SessionSummary }): ReactElement {
  const { session, path, splits, isLap } = summary;
  const { mode, startedAtMs, distanceM, movingSeconds } = session;
  const { t } = useTranslation();
  const { ink } = useTrailTheme().lakes[lake.id];
  const formats = useFormats();
  const nameOf = useTourName();
  const journey = useMemo(() => {
    const points = path?.flat() ?? [];
    if (points.length === 0) return undefined;
    const ends: MapPin[] = [
      { ...points[0], id: "start", face: "play", label: t("sessions.ends.start") },
      { ...points[points.length - 1], id: "finish", face: "flag-checkered", label: t("sessions.ends.finish") },
    ];
    return { ends, frame: boundsOf(points), title: journeyTitle(lake, ends, distanceM / 1000, isLap, t) };
  }, [lake, path, distanceM, isLap, t]);

  // A session that is open on another phone has no end yet.
  const endedAtMs = session.endedAtMs ?? session.lastFixMs ?? startedAtMs;
  const elapsedSeconds = Math.max(movingSeconds, Math.round((endedAtMs - startedAtMs) / 1000));
  const totals = [
    { label: t("recording.distance"), value: formats.km(distanceM / 1000) },
    { label: t("recording.movingTime"), value: formats.duration(movingSeconds) },
  ];
  const figures = [
    { label: t("sessions.elapsed"), value: formats.duration(elapsedSeconds) },
    { label: t("sessions.stopped"), value: formats.duration(elapsedSeconds - movingSeconds) },
    { label: t("sessions.averageSpeed"), value: formats.speed(movingKmh(session)) },
  ];
  const fastest = fastestSplit(splits, mode);
  if (mode !== "bike") figures.push({ label: t("sessions.pace"), value: formats.pace(movingKmh(session)) });
  else if (fastest) {
    figures.push({
      label: t("sessions.fastestSplit", { length: formats.statedKm(SPLIT_LENGTH_M[mode] / 1000) }),
      value: formats.duration(fastest.movingSeconds),
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="labelLarge" style={{ color: ink }}>
          {nameOf(session)}
        </Text>
        <Headline>{journey?.title ?? formats.date(startedAtMs)}</Headline>
        <Muted>
          {(journey ? formats.dateTime : formats.time)(startedAtMs)} – {formats.moment(endedAtMs, startedAtMs)}
        </Muted>
      </View>
      <LakeMap
        still
        lake={lake}
        frame={journey?.frame}
        pins={journey?.ends}
        lines={linesOfKind("path", path ?? [])}
        style={styles.map}
      />
      <View style={styles.body}>
        <Figures inColumns large figures={totals} />
        <Divider />
        <Figures inColumns figures={figures} />
        <SyncState session={session} />
      </View>
    </Card>
  );
}

/** Says why a restored session's path is not on its map yet. */
export function PathNotice({ download: { error, isFetching, refetch } }: { download: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  if (!useOnline()) return <Notice icon="cloud-off-outline" message={t("sessions.pathElsewhere")} />;
  if (!error || isFetching) return <Notice icon="cloud-download-outline" message={t("sessions.pathLoading")} />;
  return (
    <Notice tone="warning" message={describeFailure(error)}>
      <ActionButton kind="text" label={t("common.retry")} onPress={() => refetch()} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  heading: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  map: { height: 200 },
  body: { padding: SPACE.lg, gap: SPACE.md },
});
