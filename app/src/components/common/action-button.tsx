import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import type { IconName } from "@/constants/icons";
import { CORNER, LARGE_TOUCH_TARGET, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useLargeText } from "@/hooks/common/useDevice";
import { Icon } from "./icon";
import { useTapGuard } from "./tap-guard";

/** While true, the buttons inside wait for the one that is busy. */
export const ButtonsWait = createContext(false);
const InRow = createContext(false);

interface Props {
  label: string;
  onPress: () => void;
  kind?: "primary" | "secondary" | "text" | "danger";
  icon?: IconName;
  large?: boolean;
  disabled?: boolean;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, its label wraps, as Hungarian and large text need. */
export function ActionButton(props: Props): ReactElement {
  const { label, onPress, kind = "primary", icon, large, busy, maxFontSizeMultiplier, style } = props;
  const waits = useContext(ButtonsWait) && !busy;
  const disabled = props.disabled || waits;
  const guarded = useTapGuard(busy);
  const { colors } = useTrailTheme();
  const shownIcon = useLargeText() ? undefined : icon;
  const [fill, ink] = {
    primary: [colors.primary, colors.onPrimary],
    secondary: [colors.primaryContainer, colors.onPrimaryContainer],
    text: [undefined, colors.primary],
    danger: [undefined, colors.error],
  }[kind];
  const color = disabled ? colors.onSurfaceDisabled : ink;
  const backgroundColor = disabled && fill ? colors.surfaceDisabled : fill;
  const growth = useContext(InRow) && styles.growing;

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={guarded(onPress)}
      style={[styles.frame, growth, { backgroundColor, minHeight: large ? LARGE_TOUCH_TARGET : TOUCH_TARGET }, style]}
    >
      <View style={styles.content}>
        {busy ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          shownIcon && <Icon name={shownIcon} size={20} color={color} />
        )}
        <Text
          variant={large ? "titleMedium" : "labelLarge"}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={[styles.label, { color }]}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

/** Its buttons share the width, and wrap when their labels need it. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <InRow value>{children}</InRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  growing: { flexGrow: 1 },
  frame: {
    maxWidth: "100%",
    borderRadius: CORNER,
    justifyContent: "center",
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACE.sm },
  label: { flexShrink: 1, textAlign: "center" },
});
