import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTrailTheme } from "@/constants/theme";

interface Props {
  percent: number;
  color?: string;
  /** Notches, in percent. */
  marks?: readonly number[];
}

/** Screen readers skip it: the same figure always stands beside it. */
export function ProgressTrack({ percent, color, marks = [] }: Props): ReactElement {
  const { colors } = useTrailTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? colors.tertiary }]} />
      {marks.map((mark) => (
        <View key={mark} style={[styles.mark, { left: `${mark}%`, backgroundColor: colors.surface }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: "hidden" },
  fill: { height: "100%" },
  mark: { position: "absolute", width: 2, height: "100%", marginLeft: -1 },
});
