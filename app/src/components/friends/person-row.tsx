import type { Person } from "@lake-trail/core/contracts";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import { Avatar } from "../common/avatar";
import { Muted } from "../common/typography";

/** The children, buttons or a status, drop below the name when they would squeeze it. */
export function PersonRow({ person, children }: { person: Person; children?: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={`${person.displayName} #${person.tag}`} style={styles.row}>
      <View style={styles.person}>
        <Avatar name={person.displayName} />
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
  person: { flexGrow: 1, flexShrink: 1, flexBasis: 170, flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flexShrink: 1 },
  actions: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: SPACE.xs },
});
