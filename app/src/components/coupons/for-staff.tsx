// What a partner's staff read is in Hungarian first, and then in the app's language if that is another.
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, type TextProps } from "react-native-paper";
import { COMPACT_TEXT_SCALE, CORNER, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useAnnouncement, useLanguage, useLargeText } from "@/hooks/common/useDevice";
import { i18n, type Language } from "@/i18n";
import { type Formats, formatsFor } from "@/i18n/formats";
import { Icon } from "../common/icon";

export type Words = (t: TFunction, formats: Formats) => string;

const inLanguage = (words: Words, language: Language): string => words(i18n.getFixedT(language), formatsFor(language));

/** Gives one or two lines. An operator's own words are the same in both languages, and so stand once. */
export function useStaffLines(): (words: Words) => string[] {
  const language = useLanguage();
  return (words) => [...new Set([inLanguage(words, "hu"), inLanguage(words, language)])];
}

type Variant = TextProps<never>["variant"];

interface Props {
  words: Words;
  /** For the Hungarian line and for the other. */
  variants?: [Variant, Variant];
  color?: string;
  centred?: boolean;
}

export function ForStaff({ words, variants = ["titleSmall", "bodyMedium"], color, centred }: Props): ReactElement {
  const isLarge = /^(display|headline|titleLarge)/.test(variants[0] ?? "");
  return (
    <View style={styles.lines}>
      {useStaffLines()(words).map((line, index) => (
        <Text
          key={index}
          variant={variants[index]}
          accessibilityLanguage={index === 0 ? "hu" : undefined}
          maxFontSizeMultiplier={isLarge ? COMPACT_TEXT_SCALE : undefined}
          style={[color !== undefined && { color }, centred && styles.centred]}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

/** Tells the staff not to serve, and why: in red if that is final, and in amber if it may yet change. */
export function DoNotServe({ final = false, reason }: { final?: boolean; reason: Words }): ReactElement {
  const { colors } = useTrailTheme();
  const largeText = useLargeText();
  const [fill, ink] = final ? [colors.error, colors.onError] : [colors.tertiaryContainer, colors.onTertiaryContainer];
  const verdict: Words = (t) => t(final ? "coupons.staff.doNotServe" : "coupons.staff.notYet");
  useAnnouncement(inLanguage((...tools) => `${verdict(...tools)}. ${reason(...tools)}`, useLanguage()));
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, { backgroundColor: fill }]}>
      {!largeText && <Icon name={final ? "close-octagon" : "timer-sand"} size={40} color={ink} />}
      <View style={styles.words}>
        <ForStaff words={verdict} variants={["titleLarge", "titleMedium"]} color={ink} />
        <ForStaff words={reason} color={ink} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { maxWidth: "100%" },
  centred: { textAlign: "center" },
  banner: { flexDirection: "row", gap: SPACE.md, padding: SPACE.lg, borderRadius: CORNER },
  words: { flex: 1, gap: SPACE.sm },
});
