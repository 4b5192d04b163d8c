import { boundsOf } from "@lake-trail/core/geo";
import type { Lake } from "@lake-trail/core/lakes";
import { KMH_PER_MPS } from "@lake-trail/core/tracking";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { Lines } from "@/atoms/recording";
import { SPACE } from "@/constants/layout";
import type { SessionOnLake } from "@/data/sessions";
import { useFormats } from "@/hooks/common/useDevice";
import { useTourName } from "@/hooks/tours/useTours";
import { Card } from "../common/card";
import { Figures } from "../common/figures";
import { Muted } from "../common/typography";
import { LakeMap } from "../map/lake-map";
import { linesOfKind } from "../tours/tour-lines";
import { SyncState } from "./sync-state";

interface Props {
  lake: Lake;
  session: SessionOnLake;
  path: Lines | null | undefined;
}

/** A session's path and figures. */
export function SessionCard({ lake, session, path }: Props): ReactElement {
  const { distanceM, movingSeconds } = session;
  const { t } = useTranslation();
  const formats = useFormats();
  const nameOf = useTourName();
  const frame = useMemo(() => (path?.length ? boundsOf(path.flat()) : undefined), [path]);
  const averageKmh = movingSeconds > 0 ? (distanceM / movingSeconds) * KMH_PER_MPS : 0;
  return (
    <Card style={styles.card}>
      <View style={styles.body}>
        <View>
          <Text variant="titleMedium">{nameOf(session)}</Text>
          <Muted>{formats.dateTime(session.startedAtMs)}</Muted>
        </View>
        <Figures
          figures={[
            { label: t("recording.distance"), value: formats.km(distanceM / 1000) },
            { label: t("recording.movingTime"), value: formats.duration(movingSeconds) },
            { label: t("sessions.averageSpeed"), value: formats.speed(averageKmh) },
          ]}
        />
        <SyncState session={session} />
      </View>
      <LakeMap still lake={lake} frame={frame} lines={linesOfKind("path", path ?? [])} style={styles.map} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  map: { height: 200 },
  body: { padding: SPACE.lg, gap: SPACE.md },
});
