import type { LeaderboardRow } from "@lake-trail/core/contracts";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useFormats } from "@/hooks/common/useDevice";
import { Card } from "../common/card";
import { CountBadge } from "../common/count-badge";

const PODIUM_PLACES = 3;

interface Props extends Pick<LeaderboardRow, "displayName" | "totalKm"> {
  /** Null for someone with no distance on this board. */
  rank: number | null;
  own: boolean;
  testID: string;
}

export function StandingRow({ rank, displayName, totalKm, own, testID }: Props): ReactElement {
  const { colors } = useTrailTheme();
  const formats = useFormats();
  return (
    <Card testID={testID} style={[styles.row, own && { backgroundColor: colors.primaryContainer }]}>
      <CountBadge label={rank === null ? "–" : formats.number(rank, 0)} plain={rank === null || rank > PODIUM_PLACES} />
      <Text variant="bodyLarge" style={styles.name}>
        {displayName}
      </Text>
      <Text variant="titleSmall" style={styles.figure}>
        {formats.km(totalKm)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    padding: SPACE.md,
    columnGap: SPACE.md,
    rowGap: 0,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  figure: { marginLeft: "auto", fontVariant: ["tabular-nums"] },
});
