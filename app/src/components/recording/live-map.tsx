import { type LatLon, metresBetween } from "@lake-trail/core/geo";
import { type Lake, routeOf, snapToRoute, vertexAt } from "@lake-trail/core/lakes";
import { lineOf, type RoutePosition } from "@lake-trail/core/progress";
import type { Mode } from "@lake-trail/core/tracking";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { CORNER, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useFormats } from "@/hooks/common/useDevice";
import {
  useLiveCovered,
  useLivePosition,
  useNewGaps,
  usePathPieces,
  usePathTail,
  useRoutePosition,
} from "@/hooks/recording/useRecording";
import { bearingTo } from "@/utils/camera";
import { Icon } from "../common/icon";
import type { MapLine } from "../map/model";
import { PlacesMap } from "../places/places-map";
import { aheadLines, linesOfKind, useCoveredLines } from "../tours/tour-lines";

/** In metres a point: two to four kilometres across a phone, for the next turns, the shore and the nearest places. */
const ZOOMS: Record<Mode, number> = { walk: 6, run: 6, bike: 10 };
/** The direction of travel is that of this much of the path, in steps of so many degrees, so that noise does not turn it. */
const HEADING = { overM: 20, stepDegrees: 10 };
/** From further away than across the country, a line to the route helps nobody. */
const FARTHEST_WAY_BACK_M = 300_000;
const COMPASS_POINTS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;

function headingOf(line: readonly LatLon[] = []): number | null {
  const end = line[line.length - 1];
  const from = [...line].reverse().find((point) => metresBetween(point, end) >= HEADING.overM);
  return from ? Math.round(bearingTo(from, end) / HEADING.stepDegrees) * HEADING.stepDegrees : null;
}

/** The nearest point of the route, for someone who is off it. */
function wayBackOf(lake: Lake, { point, index }: RoutePosition): LatLon | null {
  const route = routeOf(lake);
  const nearest = vertexAt(route, index);
  return snapToRoute(route, point) || metresBetween(point, nearest) > FARTHEST_WAY_BACK_M ? null : nearest;
}

/** On the route, a fix moves the tail and the position alone. The other lines follow in steps of many fixes. */
export function LiveMap({ lake, mode }: { lake: Lake; mode: Mode }): ReactElement {
  const position = useLivePosition();
  const onRing = useRoutePosition();
  const pieces = usePathPieces() ?? [];
  const tail = usePathTail() ?? [];
  const wayBack = useMemo(() => onRing && wayBackOf(lake, onRing), [lake, onRing]);
  const ahead = useMemo(() => (onRing ? aheadLines(lake, onRing.index, onRing.direction) : []), [lake, onRing]);
  const newGaps = useNewGaps();
  const gaps = useMemo(
    () => (newGaps ?? []).filter((gap) => gap.leftBehind).map(({ span }) => lineOf(routeOf(lake), span)),
    [lake, newGaps],
  );
  const lines: MapLine[] = [
    ...useCoveredLines(lake, useLiveCovered()).map((line) => ({ ...line, faint: true })),
    ...ahead,
    ...linesOfKind("missing", gaps),
    ...linesOfKind("path", pieces),
    { id: "tail", kind: "path", points: tail },
  ];
  const heading = headingOf(tail) ?? headingOf(pieces.at(-1));
  return (
    <View style={styles.map}>
      <PlacesMap
        {...{ lake, lines, position, heading, wayBack }}
        followZoom={ZOOMS[mode]}
        direction={onRing?.direction}
        style={styles.map}
      />
      {position && wayBack && <WayBackSign from={position} to={wayBack} />}
    </View>
  );
}

function WayBackSign({ from, to }: { from: LatLon; to: LatLon }): ReactElement {
  const { t } = useTranslation();
  const { map } = useTrailTheme();
  const distance = useFormats().roughDistance(metresBetween(from, to));
  const bearing = bearingTo(from, to);
  const compassPoint = COMPASS_POINTS[Math.round((bearing / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length];
  return (
    <View style={[styles.sign, { backgroundColor: map.wayBack }]}>
      <View style={{ transform: [{ rotate: `${bearing}deg` }] }}>
        <Icon name="arrow-up-thick" size={20} color={map.casing} />
      </View>
      <Text variant="labelLarge" allowFontScaling={false} style={[styles.words, { color: map.casing }]}>
        {t("map.wayBack", { distance, direction: t(`map.compass.${compassPoint}`) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
  sign: {
    position: "absolute",
    top: SPACE.xs,
    right: SPACE.xs,
    maxWidth: "58%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER,
    pointerEvents: "none",
  },
  words: { flexShrink: 1 },
});
