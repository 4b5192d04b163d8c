import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import type { IconName } from "@/constants/icons";
import { TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useTapGuard } from "./tap-guard";

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** An icon that screen readers skip: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, color }: IconProps): ReactElement {
  const { colors } = useTrailTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors.onSurfaceVariant} />;
}

interface ButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  /** Makes it a switch. */
  checked?: boolean;
  /** Its row goes and the next moves up, so a second tap is guarded. Others, like Zoom and Back, are tapped in runs. */
  removes?: boolean;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, checked, removes, color, style }: ButtonProps): ReactElement {
  const guarded = useTapGuard();
  return (
    <TouchableRipple
      borderless
      role={checked === undefined ? "button" : "switch"}
      aria-checked={checked}
      aria-label={label}
      onPress={removes ? guarded(onPress) : onPress}
      style={[styles.button, style]}
    >
      <Icon name={icon} color={color} />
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
