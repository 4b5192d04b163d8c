import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { IconName } from "@/constants/icons";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useLargeText } from "@/hooks/common/useDevice";
import { Card } from "./card";
import { CountBadge } from "./count-badge";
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
  return (
    <Card onPress={onPress} style={styles.row}>
      {!largeText && <Icon name={icon} color={colors.primary} />}
      <View style={styles.words}>
        <Text variant="titleSmall">{title}</Text>
        {detail ? <Muted>{detail}</Muted> : null}
        {children}
      </View>
      {badge ? <CountBadge label={String(badge)} /> : null}
      {onPress && <Icon name="chevron-right" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flex: 1, gap: 2 },
});
