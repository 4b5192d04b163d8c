import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { CORNER, SPACE } from "@/constants/layout";
import { type TrailTheme, useTrailTheme } from "@/constants/theme";

export type TagTone = "good" | "waiting" | "neutral";

export function tagColors({ colors }: TrailTheme, tone: TagTone): { backgroundColor: string; color: string } {
  const [backgroundColor, color] = {
    good: [colors.primaryContainer, colors.onPrimaryContainer],
    waiting: [colors.tertiaryContainer, colors.onTertiaryContainer],
    neutral: [colors.secondaryContainer, colors.onSecondaryContainer],
  }[tone];
  return { backgroundColor, color };
}

/** A status in a word or two. */
export function Tag({ label, tone = "neutral" }: { label: string; tone?: TagTone }): ReactElement {
  return (
    <Text variant="labelMedium" style={[styles.tag, tagColors(useTrailTheme(), tone)]}>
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
