import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import type { IconName } from "@/constants/icons";
import { COMPACT_TEXT_SCALE, CORNER, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { Icon } from "./icon";
import { useTapGuard } from "./tap-guard";

/** More options than this are drawn as chips. */
const MOST_SEGMENTS = 4;

interface Props<Value> {
  /** For screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  /** A single value or none makes the options radio buttons, in a segmented control; a list makes them checkboxes. */
  chosen: Value | null | readonly Value[];
  onPress: (value: Value) => void;
  /** For filters, which must leave room for what they filter: their text grows less. */
  compact?: boolean;
  /** Marks the choice in a pale colour, so that it does not compete with the screen's main choice or button. */
  quiet?: boolean;
}

/** A row of options that wraps when the words need it. */
export function Choices<Value extends string>(props: Props<Value>): ReactElement {
  const { label, options, chosen, onPress, compact } = props;
  const { colors } = useTrailTheme();
  const guarded = useTapGuard();
  const single = chosen === null || typeof chosen === "string";
  const segmented = single && options.length <= MOST_SEGMENTS;
  const [fill, ink] =
    single && !props.quiet ? [colors.primary, colors.onPrimary] : [colors.primaryContainer, colors.onPrimaryContainer];
  return (
    <View
      role={single ? "radiogroup" : "group"}
      aria-label={label}
      style={[
        styles.row,
        segmented
          ? [styles.track, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]
          : styles.chips,
      ]}
    >
      {options.map((option) => {
        const checked = single ? chosen === option.value : chosen.includes(option.value);
        const color = checked ? ink : colors.onSurfaceVariant;
        const look = checked
          ? { backgroundColor: fill, borderColor: colors.primary }
          : !segmented && { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
        const choose = (): void => onPress(option.value);
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role={single ? "radio" : "checkbox"}
            aria-checked={checked}
            // A second tap on a checkbox takes the first one back.
            onPress={single ? guarded(choose) : choose}
            style={[styles.target, (segmented || compact) && styles.growing]}
          >
            <View style={[styles.face, !segmented && styles.chip, look]}>
              {option.icon && <Icon name={option.icon} size={18} color={color} />}
              <Text
                variant="labelLarge"
                maxFontSizeMultiplier={compact ? COMPACT_TEXT_SCALE : undefined}
                style={[styles.label, { color }]}
              >
                {option.label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap" },
  growing: { flexGrow: 1 },
  track: { borderRadius: CORNER, borderWidth: StyleSheet.hairlineWidth, paddingHorizontal: SPACE.xs },
  chips: { columnGap: SPACE.xs },
  target: { maxWidth: "100%", minHeight: TOUCH_TARGET, paddingVertical: SPACE.xs, borderRadius: CORNER },
  face: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingHorizontal: 2,
    borderRadius: CORNER - 2,
    borderWidth: 1,
    borderColor: "transparent",
  },
  chip: { paddingHorizontal: SPACE.sm, borderRadius: TOUCH_TARGET / 2 },
  label: { flexShrink: 1 },
});
