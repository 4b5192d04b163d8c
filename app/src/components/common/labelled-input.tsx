import type { ParseKeys } from "i18next";
import { type ReactElement, useState } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { Text } from "react-native-paper";
import { FONT } from "@/constants/fonts";
import { CORNER, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/common/useDevice";
import { Muted } from "./typography";

interface Props<Values extends FieldValues, Parsed> extends TextInputProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export function LabelledInput<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactElement {
  const { control, name, label, hint, style, ...input } = props;
  const { colors } = useTrailTheme();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const edge = error ? colors.error : focused ? colors.primary : colors.outline;
  const frame = { borderColor: edge, outlineColor: edge, outlineWidth: focused ? 1 : 0 };

  return (
    <View style={styles.frame}>
      <Text variant="labelLarge">{label}</Text>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value ?? ""}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholderTextColor={colors.onSurfaceVariant}
        style={[styles.input, frame, { color: colors.onSurface, backgroundColor: colors.surface }, style]}
        {...input}
      />
      {error ? <FieldMessage error={error} /> : hint && <Muted>{hint}</Muted>}
    </View>
  );
}

/** A schema's error, whose message is a key under `common.invalid`. */
export function FieldMessage({ error }: { error: { message?: string } }): ReactElement {
  const message = useTranslation().t(`common.invalid.${error.message}` as ParseKeys);
  useAnnouncement(message);
  return (
    <Text role="alert" aria-live="polite" variant="bodyMedium" style={{ color: useTrailTheme().colors.error }}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACE.xs },
  input: {
    minHeight: TOUCH_TARGET,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: CORNER,
    outlineStyle: "solid",
    fontFamily: FONT.regular,
    fontSize: 16,
  },
});
