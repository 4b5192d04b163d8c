import type { LatLon } from "@lake-trail/core/geo";
import type { Town } from "@lake-trail/core/lakes";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useTrailTheme } from "@/constants/theme";
import type { Offset, Size } from "@/utils/camera";
import { MARK_SIDE } from "./map-marks";

const LETTER_WIDTH = 7;
const LABEL_HEIGHT = 16;
/** Room kept round a label, so that a whole lake shows only a few names. */
const LABEL_GAP = 14;

interface Props {
  towns: Town[];
  size: Size;
  marks: readonly LatLon[];
  toView: (point: LatLon) => Offset;
}

type Box = Offset & Size;

const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** Names as many towns as fit without touching each other, a pin or the edge. */
export function TownLabels({ towns, size, marks, toView }: Props): ReactNode {
  const { colors, map } = useTrailTheme();
  const taken: Box[] = marks.map((mark) => ({ ...toView(mark), width: MARK_SIDE * 0.8, height: MARK_SIDE * 0.8 }));

  return towns.map((town) => {
    const box = { ...toView(town), width: town.name.length * LETTER_WIDTH + LABEL_GAP, height: LABEL_HEIGHT };
    const [left, top] = [box.x - box.width / 2, box.y - box.height / 2];
    const inView = left >= 0 && top >= 0 && left + box.width <= size.width && top + box.height <= size.height;
    if (!inView || taken.some((other) => overlap(box, other))) return null;
    taken.push({ ...box, width: box.width + LABEL_GAP, height: box.height + 2 * LABEL_GAP });
    return (
      <Text
        key={town.name}
        aria-hidden
        variant="labelSmall"
        allowFontScaling={false}
        selectable={false}
        style={[styles.label, { left, top, width: box.width, color: colors.onSurface, textShadowColor: map.land }]}
      >
        {town.name}
      </Text>
    );
  });
}

const styles = StyleSheet.create({
  label: { position: "absolute", textAlign: "center", textShadowRadius: 3, pointerEvents: "none" },
});
