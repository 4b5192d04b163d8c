import type { LatLon } from "@lake-trail/core/geo";
import type { Lake } from "@lake-trail/core/lakes";
import { type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useTrailTheme } from "@/constants/theme";
import type { Offset, Size } from "@/utils/camera";
import { MARK_SIDE } from "./map-marks";

const LETTER_WIDTH = 7;
const LABEL_HEIGHT = 16;
/** Room kept round a label, so that a whole lake shows only a few names. */
const LABEL_GAP = 14;
/** How far from its town a name is tried: just clear of the route, then clear of a pin on it. */
const REACHES = [18, 32];

interface Props {
  lake: Lake;
  size: Size;
  marks: readonly LatLon[];
  toView: (point: LatLon) => Offset;
}

type Box = Offset & Size;

const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

function isOnNorthShore(town: LatLon, ring: LatLon[]): boolean {
  const crossings = ring.filter(
    (corner, leg) => corner.lon > town.lon !== ring[(leg + 1) % ring.length].lon > town.lon,
  );
  const shores = crossings.length ? crossings : ring;
  return town.lat > shores.reduce((sum, corner) => sum + corner.lat, 0) / shores.length;
}

/** Names, on the land side, as many towns as fit without touching each other, a pin or the edge. */
export function TownLabels({ lake, size, marks, toView }: Props): ReactNode {
  const { colors, map } = useTrailTheme();
  const sides = useMemo(() => lake.towns.map((town) => (isOnNorthShore(town, lake.waypoints) ? -1 : 1)), [lake]);
  const taken: Box[] = marks.map((mark) => ({ ...toView(mark), width: MARK_SIDE * 0.7, height: MARK_SIDE * 0.7 }));
  const isFree = (box: Box): boolean =>
    Math.abs(2 * box.x - size.width) + box.width <= size.width &&
    Math.abs(2 * box.y - size.height) + box.height <= size.height &&
    !taken.some((other) => overlap(box, other));

  return lake.towns.map((town, index) => {
    const { x, y } = toView(town);
    const width = town.name.length * LETTER_WIDTH + LABEL_GAP;
    const box = REACHES.map((reach) => ({ x, y: y + sides[index] * reach, width, height: LABEL_HEIGHT })).find(isFree);
    if (!box) return null;
    taken.push({ ...box, width: width + LABEL_GAP, height: LABEL_HEIGHT + 2 * LABEL_GAP });
    const place = { left: x - width / 2, top: box.y - LABEL_HEIGHT / 2, width };
    return (
      <Text
        key={town.name}
        aria-hidden
        variant="labelSmall"
        allowFontScaling={false}
        selectable={false}
        style={[styles.label, place, { color: colors.onSurfaceVariant, textShadowColor: map.land }]}
      >
        {town.name}
      </Text>
    );
  });
}

const styles = StyleSheet.create({
  label: { position: "absolute", textAlign: "center", textShadowRadius: 3, pointerEvents: "none" },
});
