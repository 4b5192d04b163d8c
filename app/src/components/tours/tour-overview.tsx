import { boundsOf, type LatLon, metresBetween, offsetBy } from "@lake-trail/core/geo";
import type { Lake } from "@lake-trail/core/lakes";
import { COMPLETION_PERCENT } from "@lake-trail/core/progress";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import type { Tour } from "@/data/schema";
import { useFormats } from "@/hooks/common/useDevice";
import { usePickUp } from "@/hooks/tours/usePickUp";
import { spotName } from "@/i18n/route-words";
import { openInMapsApp } from "@/services/links";
import { ActionButton } from "../common/action-button";
import { Card } from "../common/card";
import { Headline, Muted } from "../common/typography";
import { LakeMap } from "../map/lake-map";
import type { MapPin } from "../map/model";
import { PICK_UP_ICON, PickUpRow } from "./pick-up";
import { useCoveredLines } from "./tour-lines";
import { TourProgress } from "./tour-progress";

/** Nearer than this share of the route's length, the position's mark would hide the flag on a map of the whole lake. */
const CLOSE_UP_SHARE = 0.04;
const CLOSEST_REACH_M = 256;

/** How far round the flag the map shows, in doublings so that it does not move with each fix. Null for the whole lake. */
function closeUpReachM(lake: Lake, flag: LatLon, position: LatLon): number | null {
  const awayM = Math.max(metresBetween(flag, position), CLOSEST_REACH_M);
  return awayM < CLOSE_UP_SHARE * lake.routeLengthKm * 1000 ? 2 ** Math.ceil(Math.log2(awayM)) : null;
}

interface Props {
  lake: Lake;
  tour: Tour | undefined;
  position: LatLon | null;
}

/** The circuit, with how far the active tour has got or, without one, how a tour works. */
export function TourOverview({ lake, tour, position }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const pickUp = usePickUp(lake, tour);
  const pins: MapPin[] = pickUp
    ? [{ ...pickUp, id: "pick-up", label: t("home.pickUp.title"), face: PICK_UP_ICON }]
    : [];
  const reachM = pickUp && position && closeUpReachM(lake, pickUp, position);
  const frame = useMemo(
    () =>
      pickUp && reachM ? boundsOf([-reachM, reachM].map((metres) => offsetBy(pickUp, metres, metres))) : undefined,
    [pickUp, reachM],
  );
  const lines = useCoveredLines(lake, tour?.covered);
  return (
    <Card style={styles.card}>
      <LakeMap still {...{ lake, lines, pins, position, frame }} style={styles.map} />
      <View style={styles.body}>
        {tour ? (
          <>
            <Text variant="titleSmall">{t("home.start.since", { date: formats.date(tour.startedAtMs) })}</Text>
            <TourProgress lake={lake} progress={tour} />
            {pickUp && <PickUpRow spot={pickUp} position={position} />}
            {pickUp && (
              <ActionButton
                kind="text"
                icon="directions"
                label={t("map.openInMaps")}
                onPress={() => openInMapsApp(pickUp, spotName(pickUp, t, formats))}
              />
            )}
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
