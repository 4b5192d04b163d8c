import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import Svg, { Circle, Path } from "react-native-svg";
import { TOUCH_TARGET } from "@/constants/layout";
import { useTrailTheme } from "@/constants/theme";
import { Icon } from "../common/icon";
import { type MapPin, PIN_SIDE } from "./model";

/** Every mark is centred in a box of this side, which is also its touch target. */
export const MARK_SIDE = TOUCH_TARGET;

/** A phone drops a view that only lays out, and Google's map would then crop the mark to what is left. */
function MarkBox({ children }: { children: ReactNode }): ReactElement {
  return (
    <View collapsable={false} style={styles.box}>
      {children}
    </View>
  );
}

export function PinMark({ face }: Pick<MapPin, "face">): ReactElement {
  const { colors } = useTrailTheme();
  const cluster = typeof face === "number";
  const [backgroundColor, borderColor] = cluster ? [colors.primary, colors.surface] : [colors.surface, colors.primary];
  return (
    <MarkBox>
      <View style={[styles.disc, { backgroundColor, borderColor }]}>
        {cluster ? (
          <Text variant="labelMedium" allowFontScaling={false} style={{ color: colors.onPrimary }}>
            {face}
          </Text>
        ) : (
          <Icon name={face} size={16} color={colors.primary} />
        )}
      </View>
    </MarkBox>
  );
}

/** A dot, or an arrow once the direction of travel is known. */
export function PositionMark({ heading = null }: { heading?: number | null }): ReactElement {
  const { map } = useTrailTheme();
  return (
    <MarkBox>
      <Svg aria-hidden width={MARK_SIDE} height={MARK_SIDE} viewBox="-24 -24 48 48">
        <Circle r={heading === null ? 19 : 23} fill={map.path} opacity={0.22} />
        <Circle r={heading === null ? 8.5 : 14.5} fill={map.path} stroke={map.casing} strokeWidth={3} />
        {heading !== null && (
          <Path testID="heading" d="M0-9L6.5 7L0 3.5L-6.5 7Z" fill={map.casing} transform={`rotate(${heading})`} />
        )}
      </Svg>
    </MarkBox>
  );
}

const styles = StyleSheet.create({
  box: { width: MARK_SIDE, height: MARK_SIDE, alignItems: "center", justifyContent: "center" },
  disc: {
    minWidth: PIN_SIDE,
    height: PIN_SIDE,
    borderRadius: PIN_SIDE / 2,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
