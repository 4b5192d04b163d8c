import type { Lake } from "@lake-trail/core/lakes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import Svg, { Path } from "react-native-svg";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";

/** Says what a dashed line means, and credits the route. The lower left corner stays free for Google's logo. */
export function MapLegend({ lake }: { lake: Lake }): ReactElement {
  const { t } = useTranslation();
  const { colors, map } = useTrailTheme();
  const plate = [styles.plate, { backgroundColor: map.land }];
  const words = { variant: "bodySmall", allowFontScaling: false } as const;
  return (
    <>
      {lake.waypoints.some((corner) => corner.approximate) && (
        <View style={[plate, styles.key]}>
          <Svg aria-hidden width={22} height={4}>
            <Path d="M0 2H22" stroke={map.route} strokeWidth={3} strokeDasharray={[5, 3]} />
          </Svg>
          <Text {...words} style={{ color: colors.onSurfaceVariant }}>
            {t("map.approximate")}
          </Text>
        </View>
      )}
      <Text {...words} numberOfLines={2} style={[plate, styles.credit, { color: colors.onSurfaceVariant }]}>
        {lake.credits.route}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  plate: { position: "absolute", paddingHorizontal: SPACE.xs, borderRadius: SPACE.xs, pointerEvents: "none" },
  key: { top: SPACE.xs, left: SPACE.xs, flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  credit: { right: 0, bottom: 0, maxWidth: "75%", fontSize: 10, lineHeight: 11, textAlign: "right" },
});
