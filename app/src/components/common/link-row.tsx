import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { IconName } from "@/constants/icons";
import { COMPACT_TEXT_SCALE, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useLargeText } from "@/hooks/common/useDevice";
import { Card } from "./card";
import { Icon } from "./icon";
import { Muted } from "./typography";

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** Shown below the words: a `Tag`, say. */
  children?: ReactNode;
  /** A count of things that wait for the user; nothing at 0. */
  badge?: number;
  onPress?: () => void;
}

export function LinkRow({ icon, title, detail, children, badge, onPress }: Props): ReactElement {
  const { colors } = useTrailTheme();
  const largeText = useLargeText();
  const accent = { backgroundColor: colors.tertiary, color: colors.onTertiary };
  return (
    <Card onPress={onPress} style={styles.row}>
      {!largeText && <Icon name={icon} color={colors.primary} />}
      <View style={styles.words}>
        <Text variant="titleSmall">{title}</Text>
        {detail ? <Muted>{detail}</Muted> : null}
        {children}
      </View>
      {badge ? (
        <Text variant="labelLarge" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} style={[styles.badge, accent]}>
          {String(badge)}
        </Text>
      ) : null}
      {onPress && <Icon name="chevron-right" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flex: 1, gap: 2 },
  badge: { minWidth: 28, padding: SPACE.xs, borderRadius: 28, overflow: "hidden", textAlign: "center" },
});
