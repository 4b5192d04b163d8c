import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { COMPACT_TEXT_SCALE, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";

const SIDE = 28;

/** A number on a disc of the accent colour. `plain` keeps its place and leaves out the disc. */
export function CountBadge({ label, plain }: { label: string; plain?: boolean }): ReactElement {
  const { colors } = useTrailTheme();
  const disc = !plain && { backgroundColor: colors.tertiary, color: colors.onTertiary };
  return (
    <Text variant="labelLarge" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} style={[styles.badge, disc]}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: SIDE, padding: SPACE.xs, borderRadius: SIDE, overflow: "hidden", textAlign: "center" },
});
