import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { IconName } from "@/constants/icons";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { Icon } from "./icon";
import { Muted } from "./typography";

interface Props {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

/** Stands where there is nothing to show. */
export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const { colors } = useTrailTheme();
  return (
    <View style={styles.frame}>
      <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size={36} color={colors.onPrimaryContainer} />
      </View>
      <Text variant="titleMedium" style={styles.words}>
        {title}
      </Text>
      <Muted style={[styles.words, styles.message]}>{message}</Muted>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACE.xl, gap: SPACE.sm },
  disc: { width: 72, height: 72, borderRadius: 36, alignItems: "center", justifyContent: "center", margin: SPACE.sm },
  words: { textAlign: "center", maxWidth: "100%" },
  message: { marginBottom: SPACE.sm },
});
