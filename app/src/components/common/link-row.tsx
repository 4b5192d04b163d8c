import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { GlyphName } from "@/constants/icons";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useLargeText } from "@/hooks/common/useLargeText";
import { CountBadge } from "./count-badge";
import { Glyph } from "./glyph";
import { Panel } from "./panel";
import { Muted } from "./typography";

interface Props {
  icon: GlyphName;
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
    <Panel onPress={onPress} style={styles.row}>
      {!largeText && <Glyph name={icon} color={colors.primary} />}
      <View style={styles.words}>
        <Text variant="titleSmall">{title}</Text>
        {detail ? <Muted>{detail}</Muted> : null}
        {children}
      </View>
      {badge ? <CountBadge label={String(badge)} /> : null}
      {onPress && <Glyph name="chevron-right" />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flex: 1, gap: 2 },
});
