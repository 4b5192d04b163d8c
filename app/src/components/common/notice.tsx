import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { IconName } from "@/constants/icons";
import { COMPACT_TEXT_SCALE, CORNER, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useAnnouncement, useLargeText } from "@/hooks/common/useDevice";
import { Icon } from "./icon";
import { Foldable, useIsInStack } from "./notice-stack";

interface Props {
  message: string;
  title?: string;
  tone?: "info" | "warning" | "error";
  icon?: IconName;
  /** Buttons that offer a way out. */
  children?: ReactNode;
}

/** A banner that stays for as long as its cause does. */
export function Notice({ message, title, tone = "info", icon, children }: Props): ReactElement {
  const { colors } = useTrailTheme();
  const largeText = useLargeText();
  useAnnouncement(tone === "info" ? null : [title, message].filter(Boolean).join(". "));
  const { fill, color, toneIcon } = (
    {
      info: { fill: colors.secondaryContainer, color: colors.onSecondaryContainer, toneIcon: "information-outline" },
      warning: { fill: colors.tertiaryContainer, color: colors.onTertiaryContainer, toneIcon: "alert-outline" },
      error: { fill: colors.errorContainer, color: colors.onErrorContainer, toneIcon: "alert-circle-outline" },
    } as const
  )[tone];
  const inStack = useIsInStack();
  const words = { style: { color }, maxFontSizeMultiplier: inStack ? COMPACT_TEXT_SCALE : undefined };

  return (
    <Foldable urgency={tone} title={title ?? message} icon={icon ?? toneIcon} fill={fill} color={color}>
      <View
        role={tone === "info" ? "status" : "alert"}
        aria-live="polite"
        style={[styles.frame, inStack && Boolean(children) && styles.close, { backgroundColor: fill }]}
      >
        <View style={styles.row}>
          {!largeText && <Icon name={icon ?? toneIcon} size={20} color={color} />}
          <View style={styles.words}>
            {title ? (
              <Text variant="titleSmall" {...words}>
                {title}
              </Text>
            ) : null}
            <Text variant="bodyMedium" {...words}>
              {message}
            </Text>
          </View>
        </View>
        {children}
      </View>
    </Foldable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: CORNER, padding: SPACE.md, gap: SPACE.sm },
  // Buttons bring their own margin.
  close: { gap: SPACE.xs, paddingBottom: SPACE.xs },
  row: { flexDirection: "row", gap: SPACE.sm },
  words: { flex: 1, gap: 2 },
});
