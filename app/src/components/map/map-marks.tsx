import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { Icon } from "../common/icon";
import type { MapPin } from "./model";

/** Every mark is centred in a box of this side, which is also its touch target. */
export const MARK_SIDE = TOUCH_TARGET;

export function PinMark({ face }: Pick<MapPin, "face">): ReactElement {
  const { colors } = useTrailTheme();
  const cluster = typeof face === "number";
  const [backgroundColor, borderColor] = cluster ? [colors.primary, colors.surface] : [colors.surface, colors.primary];
  return (
    <View style={styles.box}>
      <View style={[styles.disc, cluster && styles.cluster, { backgroundColor, borderColor }]}>
        {cluster ? (
          <Text variant="labelMedium" allowFontScaling={false} style={{ color: colors.onPrimary }}>
            {face}
          </Text>
        ) : (
          <Icon name={face} size={16} color={colors.primary} />
        )}
      </View>
    </View>
  );
}

export function PositionMark(): ReactElement {
  const { colors, map } = useTrailTheme();
  return (
    <View style={styles.box}>
      <View style={[styles.halo, { backgroundColor: map.path }]} />
      <View style={[styles.dot, { backgroundColor: map.path, borderColor: colors.surface }]} />
    </View>
  );
}

const round = (side: number): object => ({ width: side, height: side, borderRadius: side / 2 });

const styles = StyleSheet.create({
  box: { width: MARK_SIDE, height: MARK_SIDE, alignItems: "center", justifyContent: "center" },
  disc: { ...round(30), borderWidth: 2, alignItems: "center", justifyContent: "center" },
  cluster: round(36),
  halo: { ...round(38), position: "absolute", opacity: 0.22 },
  dot: { ...round(20), borderWidth: 3 },
});
