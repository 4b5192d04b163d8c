import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { COMPACT_TEXT_SCALE, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useOnline } from "@/hooks/common/useDevice";
import { Icon } from "../common/icon";
import { Muted } from "../common/typography";
import { type Status, toneColors } from "./status";

/** A band across the screen, whose colour can be read at a glance. */
export const Strip = memo(function Strip({ text, detail, icon, tone }: Status): ReactElement {
  const { backgroundColor, color } = toneColors(useTrailTheme(), tone);
  const words = { maxFontSizeMultiplier: COMPACT_TEXT_SCALE, style: { color } };
  return (
    <View role="status" aria-live="polite" style={[styles.strip, styles.tall, { backgroundColor }]}>
      <Icon name={icon} size={18} color={color} />
      <View style={styles.words}>
        <Text variant="labelLarge" {...words}>
          {text}
        </Text>
        {detail && (
          <Text variant="bodySmall" {...words}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
});

/** Thin and pale, since being offline is usual by a lake and costs nothing. */
export function OfflineStrip(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTrailTheme();
  if (useOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={[styles.strip, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="cloud-off-outline" size={16} />
      <Muted variant="labelMedium" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} style={styles.words}>
        {t("recording.offline")}
      </Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  tall: { minHeight: 36 },
  words: { flexShrink: 1 },
});
