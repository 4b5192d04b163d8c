import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useTrailTheme } from "@/constants/theme";

/** A name's initial on a disc. Screen readers skip it. */
export function Avatar({ name, side = 40 }: { name: string; side?: number }): ReactElement {
  const { colors } = useTrailTheme();
  const [initial] = name;
  const disc = { width: side, height: side, borderRadius: side / 2, backgroundColor: colors.primaryContainer };
  const letter = { fontSize: side * 0.4, lineHeight: side * 0.6, color: colors.onPrimaryContainer };
  return (
    <View aria-hidden style={[styles.disc, disc]}>
      <Text variant="titleMedium" allowFontScaling={false} style={letter}>
        {initial?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center" },
});
