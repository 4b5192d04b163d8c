import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { COMPACT_TEXT_SCALE, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { Icon } from "../common/icon";
import { type Status, toneColors } from "./status";

/** A band across the screen, whose colour can be read at a glance. */
export const Strip = memo(function Strip({ text, detail, icon, tone }: Status): ReactElement {
  const { backgroundColor, color } = toneColors(useTrailTheme(), tone);
  const words = { maxFontSizeMultiplier: COMPACT_TEXT_SCALE, style: { color } };
  return (
    <View role="status" aria-live="polite" style={[styles.strip, { backgroundColor }]}>
      <Icon name={icon} size={18} color={color} />
      <View style={styles.words}>
        <Text variant="labelLarge" {...words}>
          {text}
        </Text>
        {detail && (
          <Text variant="bodyMedium" {...words}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACE.sm, padding: SPACE.sm },
  words: { flexShrink: 1 },
});
