import type { LatLon } from "@lake-trail/core/geo";
import type { Lake } from "@lake-trail/core/lakes";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useTrailTheme } from "@/constants/theme";
import type { Offset, Size } from "@/utils/camera";
import { type Box, boxAround, crosses, encloses, isInsideRing, overlap } from "@/utils/plane";
import { MARK_SIDE } from "./map-marks";

const LETTER_WIDTH = 7;
const LABEL_HEIGHT = 16;
/** Room kept round a label, so that a whole lake shows only a few names. */
const LABEL_GAP = 14;
/** From a town to the edge of its name: just clear of the route, then clear of a pin on it. */
const REACHES = [8, 22];
/** Above, below, to the sides, then slantwise. */
const DIRECTIONS = [0, -1, 1]
  .flatMap((across) => [-1, 1, 0].map((down) => ({ across, down })))
  .filter(({ across, down }) => across || down);
/** What lies over the map: a line of text at its top and its foot, and unless it is still, buttons in one corner. */
const LEGEND_HEIGHT = 18;
const CONTROLS = { width: 60, height: 232 };

interface Props {
  lake: Lake;
  size: Size;
  marks: readonly LatLon[];
  still?: boolean;
  toView: (point: LatLon) => Offset;
}

/** Names, on the land side, as many towns as fit without touching each other, the route, a mark or the edge. */
export function TownLabels({ lake, size, marks, still, toView }: Props): ReactNode {
  const { colors } = useTrailTheme();
  const ring = lake.waypoints.map(toView);
  const taken = marks.map((mark) => boxAround(toView(mark), MARK_SIDE * 0.7));
  if (!still) taken.push({ x: size.width - CONTROLS.width, y: size.height - CONTROLS.height, ...CONTROLS });
  const frame = { x: 0, y: LEGEND_HEIGHT, width: size.width, height: size.height - 2 * LEGEND_HEIGHT };
  const isFree = (box: Box): boolean =>
    encloses(frame, box) &&
    !taken.some((other) => overlap(box, other)) &&
    !ring.some((corner, leg) => crosses(box, corner, ring[(leg + 1) % ring.length])) &&
    !isInsideRing(ring, box);

  return lake.towns.map((town) => {
    const { x, y } = toView(town);
    const width = (town.name.length + 1) * LETTER_WIDTH;
    const middle = REACHES.flatMap((reach) =>
      DIRECTIONS.map(({ across, down }) => ({
        x: x + across * (down ? width / 3 : reach + width / 2),
        y: y + down * (reach + LABEL_HEIGHT / 2),
      })),
    ).find((place) => isFree(boxAround(place, width, LABEL_HEIGHT)));
    if (!middle) return null;
    taken.push(boxAround(middle, width + 2 * LABEL_GAP, LABEL_HEIGHT + 2 * LABEL_GAP));
    const place = { left: middle.x - width / 2, top: middle.y - LABEL_HEIGHT / 2, width };
    return (
      <Text
        key={town.name}
        aria-hidden
        variant="labelSmall"
        allowFontScaling={false}
        selectable={false}
        style={[styles.label, place, { color: colors.onSurfaceVariant }]}
      >
        {town.name}
      </Text>
    );
  });
}

const styles = StyleSheet.create({
  label: { position: "absolute", textAlign: "center", pointerEvents: "none" },
});
