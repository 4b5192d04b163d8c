import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { COMPACT_TEXT_SCALE, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { Glyph } from "../common/glyph";
import { type Status, toneColors } from "./status";

/** One line across the screen, whose colour can be read at a glance. */
export const Strip = memo(function Strip({ text, icon, tone }: Status): ReactElement {
  const { backgroundColor, color } = toneColors(useTrailTheme(), tone);
  return (
    <View role="status" aria-live="polite" style={[styles.strip, { backgroundColor }]}>
      <Glyph name={icon} size={18} color={color} />
      <Text variant="labelLarge" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} style={[styles.text, { color }]}>
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACE.sm, padding: SPACE.sm },
  text: { flexShrink: 1 },
});
