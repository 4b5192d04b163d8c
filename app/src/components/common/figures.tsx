import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { Headline, Muted } from "./typography";

interface Props {
  figures: readonly { label: string; value: string }[];
  /** Two to a row, for more than one row of them. */
  inColumns?: boolean;
  large?: boolean;
}

/** A row of labelled values, which wraps when they need the room. */
export function Figures({ figures, inColumns, large }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={inColumns && styles.column}>
          <Muted variant="bodySmall">{label}</Muted>
          <Headline style={[styles.value, large && styles.large]}>{value}</Headline>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: SPACE.sm },
  column: { minWidth: "48%" },
  large: { fontSize: 28, lineHeight: 34 },
  value: { fontSize: 20, fontVariant: ["tabular-nums"] },
});
