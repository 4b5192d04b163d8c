import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { CORNER, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";

export type TagTone = "good" | "waiting" | "neutral";

/** A status in a word or two. */
export function Tag({ label, tone = "neutral" }: { label: string; tone?: TagTone }): ReactElement {
  const { colors } = useTrailTheme();
  const [backgroundColor, color] = {
    good: [colors.primaryContainer, colors.onPrimaryContainer],
    waiting: [colors.tertiaryContainer, colors.onTertiaryContainer],
    neutral: [colors.secondaryContainer, colors.onSecondaryContainer],
  }[tone];
  return (
    <Text variant="labelMedium" style={[styles.tag, { backgroundColor, color }]}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: "flex-start",
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER / 2,
    overflow: "hidden",
  },
});
