import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text, type TextProps } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";

type Props = TextProps<never>;

/** Large already: at twice its size, one long word would not fit across a small phone. */
export function Headline(props: Props): ReactElement {
  return <Text variant="titleLarge" maxFontSizeMultiplier={1.4} {...props} />;
}

export function SectionTitle({ style, ...props }: Props): ReactElement {
  return <Text role="heading" aria-level={2} variant="titleMedium" style={[styles.section, style]} {...props} />;
}

/** Secondary text. */
export function Muted({ style, ...props }: Props): ReactElement {
  const { colors } = useTrailTheme();
  return <Text variant="bodyMedium" style={[{ color: colors.onSurfaceVariant }, style]} {...props} />;
}

const styles = StyleSheet.create({
  section: { marginTop: SPACE.xs },
});
