import type { LatLon } from "@lake-trail/core/geo";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useTrailTheme } from "@/constants/theme";
import { boxAround } from "@/utils/plane";
import { MARK_SIDE } from "./map-marks";
import { layOutTowns, type TownView } from "./town-layout";

export function TownLabels({ marks, ...view }: TownView & { marks: readonly LatLon[] }): ReactNode {
  const { colors } = useTrailTheme();
  const markBoxes = marks.map((mark) => boxAround(view.toView(mark), MARK_SIDE * 0.7));
  return layOutTowns(view, markBoxes).map(({ name, x, y, width }) => (
    <Text
      key={name}
      aria-hidden
      variant="labelSmall"
      allowFontScaling={false}
      selectable={false}
      style={[styles.label, { left: x, top: y, width, color: colors.onSurfaceVariant }]}
    >
      {name}
    </Text>
  ));
}

const styles = StyleSheet.create({
  label: { position: "absolute", textAlign: "center", pointerEvents: "none" },
});
