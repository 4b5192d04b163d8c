import type { LeaderboardRow } from "@lake-trail/core/contracts";
import { tagOf } from "@lake-trail/core/social";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { PODIUM } from "@/constants/award-colors";
import { COMPACT_TEXT_SCALE, SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useFormats, useLargeText } from "@/hooks/common/useDevice";
import { Card } from "../common/card";
import { Muted } from "../common/typography";

const DISC_SIDE = 36;

interface Props extends Omit<LeaderboardRow, "rank"> {
  /** Null for someone with no distance on this board. */
  rank: number | null;
  own: boolean;
  /** It stays in view below the list, so its text grows less. */
  pinned?: boolean;
}

export function StandingRow({ rank, userId, displayName, totalKm, own, pinned }: Props): ReactElement {
  const { colors } = useTrailTheme();
  const formats = useFormats();
  const stacked = useLargeText() && !pinned;
  const textScale = pinned ? COMPACT_TEXT_SCALE : undefined;
  const metal = rank === null ? undefined : PODIUM.at(rank - 1);
  return (
    <Card
      testID={pinned ? "own-standing" : "standing"}
      style={[styles.row, own && { backgroundColor: colors.primaryContainer }]}
    >
      <View testID="rank" style={[styles.disc, metal && { backgroundColor: metal.fill, borderColor: metal.rim }]}>
        <Text variant="labelLarge" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} style={metal && { color: metal.ink }}>
          {rank === null ? "–" : formats.number(rank, 0)}
        </Text>
      </View>
      <View style={[styles.words, !stacked && styles.sideBySide]}>
        <View style={styles.name}>
          <Text variant={rank === 1 ? "titleMedium" : "bodyLarge"} maxFontSizeMultiplier={textScale}>
            {displayName}
          </Text>
          <Muted variant="bodySmall" maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
            #{tagOf(userId)}
          </Muted>
        </View>
        <Text
          variant={rank === 1 ? "titleMedium" : "titleSmall"}
          maxFontSizeMultiplier={textScale}
          style={styles.figure}
        >
          {formats.km(totalKm)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.md },
  disc: {
    minWidth: DISC_SIDE,
    height: DISC_SIDE,
    borderRadius: DISC_SIDE / 2,
    borderWidth: 2,
    borderColor: "transparent",
    alignItems: "center",
    justifyContent: "center",
  },
  words: { flex: 1, columnGap: SPACE.md },
  sideBySide: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  name: { flexShrink: 1 },
  figure: { fontVariant: ["tabular-nums"] },
});
