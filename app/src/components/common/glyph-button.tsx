import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import type { GlyphName } from "@/constants/icons";
import { TOUCH_TARGET } from "@/constants/layout";
import { Glyph } from "./glyph";

interface Props {
  icon: GlyphName;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function GlyphButton({ icon, label, onPress, color, style }: Props): ReactElement {
  return (
    <TouchableRipple borderless role="button" aria-label={label} onPress={onPress} style={[styles.button, style]}>
      <Glyph name={icon} color={color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
