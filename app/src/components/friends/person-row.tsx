import type { Person } from "@lake-trail/core/contracts";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { Muted } from "../common/typography";

const AVATAR_SIDE = 40;

/** The children, buttons or a status, drop below the name when the line is too short for both. */
export function PersonRow({ person, children }: { person: Person; children?: ReactNode }): ReactElement {
  const { colors } = useTrailTheme();
  const [initial] = person.displayName;
  return (
    <View role="group" aria-label={`${person.displayName} #${person.tag}`} style={styles.row}>
      <View style={styles.person}>
        <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primaryContainer }]}>
          <Text variant="titleMedium" allowFontScaling={false} style={{ color: colors.onPrimaryContainer }}>
            {initial?.toUpperCase()}
          </Text>
        </View>
        <View style={styles.words}>
          <Text variant="titleSmall">{person.displayName}</Text>
          <Muted>#{person.tag}</Muted>
        </View>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end", gap: SPACE.sm },
  person: { flexGrow: 1, maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: SPACE.md },
  avatar: {
    width: AVATAR_SIDE,
    height: AVATAR_SIDE,
    borderRadius: AVATAR_SIDE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  words: { flexShrink: 1 },
  actions: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: SPACE.xs },
});
