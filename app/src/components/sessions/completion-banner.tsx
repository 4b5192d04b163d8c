import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PAPER } from "@/constants/award-colors";
import { SPACE } from "@/constants/layout";
import type { Tour } from "@/data/schema";
import { DuskScene, WentRound } from "../certificate/dusk-scene";
import { Card } from "../common/card";
import { Icon } from "../common/icon";

/** Leads the summary of the session that completed a tour, and shows its finish again. */
export function CompletionBanner({ tour: { id, lakeId } }: { tour: Tour }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Card style={styles.card} onPress={() => navigate("TourComplete", { tourId: id, lakeId })}>
      <DuskScene lakeId={lakeId} style={styles.scene}>
        <WentRound lakeId={lakeId} style={styles.title} />
        <Icon name="chevron-right" color={PAPER} />
      </DuskScene>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  // The shore's height is a share of the width, as a padding in per cent is.
  scene: { flexDirection: "row", padding: SPACE.lg, paddingTop: SPACE.md, paddingBottom: "24%", gap: SPACE.xs },
  title: { flex: 1, fontSize: 22, lineHeight: 26 },
});
