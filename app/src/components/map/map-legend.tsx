import type { Lake } from "@lake-trail/core/lakes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import Svg, { Path } from "react-native-svg";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { dashPatternOf, LINE_WIDTHS } from "./model";

/** Says what the dashed lines mean, and credits the route. The lower left corner stays free for Google's logo. */
export function MapLegend({ lake, hasBridges }: { lake: Lake; hasBridges: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors, map } = useTrailTheme();
  const plate = [styles.plate, { backgroundColor: map.land }];
  const words = { variant: "bodySmall", allowFontScaling: false } as const;
  const keys = [
    { kind: "route", label: t("map.approximate"), shown: lake.waypoints.some((corner) => corner.approximate) },
    { kind: "path", label: t("map.bridged"), shown: hasBridges },
  ] as const;
  return (
    <>
      <View style={[plate, styles.keys]}>
        {keys.map(
          ({ kind, label, shown }) =>
            shown && (
              <View key={kind} style={styles.key}>
                <Svg aria-hidden width={21} height={4}>
                  <Path
                    d="M0 2H21"
                    stroke={map[kind]}
                    strokeWidth={LINE_WIDTHS[kind]}
                    strokeDasharray={dashPatternOf(kind)}
                  />
                </Svg>
                <Text {...words} style={{ color: colors.onSurfaceVariant }}>
                  {label}
                </Text>
              </View>
            ),
        )}
      </View>
      <Text {...words} numberOfLines={2} style={[plate, styles.credit, { color: colors.onSurfaceVariant }]}>
        {lake.credits.route}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  plate: { position: "absolute", paddingHorizontal: SPACE.xs, borderRadius: SPACE.xs, pointerEvents: "none" },
  keys: { top: SPACE.xs, left: SPACE.xs },
  key: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  credit: { right: 0, bottom: 0, maxWidth: "75%", fontSize: 10, lineHeight: 11, textAlign: "right" },
});
