import { type Lake, SHORES } from "@lake-trail/core/lakes";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import Svg, { Path } from "react-native-svg";
import { SPACE } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { useFormats } from "@/hooks/common/useDevice";
import { type Camera, projection, scaleBarM, type Size } from "@/utils/camera";
import { crossesBox } from "@/utils/plane";
import { strokeOf } from "./model";

interface Props {
  lake: Lake;
  camera: Camera;
  size: Size;
  hasBridges: boolean;
  /** Google's map has its own shore, and its logo in the lower left corner. */
  onGoogle: boolean;
}

function showsApproximateLeg({ lake: { waypoints }, camera, size }: Props): boolean {
  const toView = projection(waypoints[0], camera, size);
  return waypoints.some(
    (corner, leg) =>
      corner.approximate &&
      crossesBox([corner, waypoints[(leg + 1) % waypoints.length]].map(toView), { x: 0, y: 0, ...size }),
  );
}

/** The scale, what the dashed lines mean, and the credits. */
export const MapLegend = memo(function MapLegend(props: Props): ReactElement {
  const { lake, hasBridges, onGoogle } = props;
  const { metresPerPoint } = props.camera;
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors, map } = useTrailTheme();
  const plate = [styles.plate, { backgroundColor: map.land }];
  const ink = { color: colors.onSurfaceVariant };
  const words = { variant: "bodySmall", allowFontScaling: false } as const;
  const keys = [
    { kind: "route", label: t("map.approximate"), shown: showsApproximateLeg(props) },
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
      <Text {...words} numberOfLines={2} style={[plate, styles.credit, onGoogle && styles.besideLogo, ink]}>
        {[...new Set([lake.credits.route, !onGoogle && SHORES[lake.id]?.credit])].filter(Boolean).join("; ")}
      </Text>
    </>
  );
});

const styles = StyleSheet.create({
  plate: { position: "absolute", paddingHorizontal: SPACE.xs, borderRadius: SPACE.xs, pointerEvents: "none" },
  keys: { top: SPACE.xs, left: SPACE.xs },
  key: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  credit: { right: 0, bottom: 0, maxWidth: "100%", fontSize: 9, lineHeight: 12, textAlign: "right" },
  besideLogo: { maxWidth: "80%" },
});
