import type { Lake } from "@lake-trail/core/lakes";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import Svg, { Path } from "react-native-svg";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useFormats } from "@/hooks/common/useDevice";
import { scaleBarM } from "@/utils/camera";
import { strokeOf } from "./model";

interface Props {
  lake: Lake;
  metresPerPoint: number;
  hasBridges: boolean;
  shoreCredit?: string;
}

/** The scale, what the dashed lines mean, and the credits. The lower left corner stays free for Google's logo. */
export const MapLegend = memo(function MapLegend({
  lake,
  metresPerPoint,
  hasBridges,
  shoreCredit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors, map } = useTrailTheme();
  const plate = [styles.plate, { backgroundColor: map.land }];
  const ink = { color: colors.onSurfaceVariant };
  const words = { variant: "bodySmall", allowFontScaling: false } as const;
  const keys = [
    { kind: "route", label: t("map.approximate"), shown: lake.waypoints.some((corner) => corner.approximate) },
    { kind: "path", label: t("map.bridged"), shown: hasBridges },
  ] as const;
  const barM = scaleBarM(metresPerPoint);
  const bar = barM / metresPerPoint;
  const distance = barM < 1000 ? formats.roughDistance(barM) : formats.statedKm(barM / 1000);
  return (
    <>
      <View style={[plate, styles.keys]}>
        <View accessible role="img" aria-label={t("map.scale", { distance })} style={styles.key}>
          <Svg aria-hidden width={bar + 2} height={7}>
            <Path d={`M1 0V6h${bar}V0`} fill="none" stroke={ink.color} strokeWidth={1.5} />
          </Svg>
          <Text {...words} style={ink}>
            {distance}
          </Text>
        </View>
        {keys
          .filter(({ shown }) => shown)
          .map(({ kind, label }) => {
            const { color, width, dashes } = strokeOf({ kind, dashed: true }, map);
            return (
              <View key={kind} style={styles.key}>
                <Svg aria-hidden width={21} height={4}>
                  <Path d="M0 2H21" stroke={color} strokeWidth={width} strokeDasharray={dashes} />
                </Svg>
                <Text {...words} style={ink}>
                  {label}
                </Text>
              </View>
            );
          })}
      </View>
      <Text {...words} numberOfLines={2} style={[plate, styles.credit, ink]}>
        {[...new Set([lake.credits.route, shoreCredit])].filter(Boolean).join("; ")}
      </Text>
    </>
  );
});

const styles = StyleSheet.create({
  plate: { position: "absolute", paddingHorizontal: SPACE.xs, borderRadius: SPACE.xs, pointerEvents: "none" },
  keys: { top: SPACE.xs, left: SPACE.xs },
  key: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  credit: { right: 0, bottom: 0, maxWidth: "80%", fontSize: 10, lineHeight: 11, textAlign: "right" },
});
