import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import type { IconName } from "@/constants/icons";
import { CORNER, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { Glyph } from "./glyph";

interface Props<Value> {
  /** For screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  /** A list makes the chips checkboxes; a single value makes them radio buttons. */
  chosen: Value | readonly Value[];
  onPress: (value: Value) => void;
  /** For filters, which must leave room for what they filter: the row scrolls sideways where it would wrap. */
  oneLine?: boolean;
}

/** A row of chips that wraps when the words need it. */
export function Choices<Value extends string>({
  label,
  options,
  chosen,
  onPress,
  oneLine,
}: Props<Value>): ReactElement {
  const { colors } = useTrailTheme();
  const single = typeof chosen === "string";
  const [fill, ink] = single
    ? [colors.primary, colors.onPrimary]
    : [colors.primaryContainer, colors.onPrimaryContainer];
  const chips = (
    <View role={single ? "radiogroup" : "group"} aria-label={label} style={[styles.row, !oneLine && styles.wrapping]}>
      {options.map((option) => {
        const checked = single ? chosen === option.value : chosen.includes(option.value);
        const color = checked ? ink : colors.onSurface;
        const backgroundColor = checked ? fill : colors.surface;
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role={single ? "radio" : "checkbox"}
            aria-checked={checked}
            onPress={() => onPress(option.value)}
            style={[styles.chip, { backgroundColor, borderColor: checked ? colors.primary : colors.outlineVariant }]}
          >
            <View style={styles.content}>
              {option.icon && <Glyph name={option.icon} size={18} color={color} />}
              <Text variant="labelLarge" style={[styles.label, { color }]}>
                {option.label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
  return oneLine ? (
    <ScrollView
      horizontal
      style={styles.scroller}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.line}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: "row", gap: SPACE.xs },
  wrapping: { flexGrow: 0, flexWrap: "wrap" },
  scroller: { flexGrow: 0 },
  line: { flexGrow: 1 },
  chip: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER,
    borderWidth: 1,
  },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACE.xs },
  label: { flexShrink: 1 },
});
