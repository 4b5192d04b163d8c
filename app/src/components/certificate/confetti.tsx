import { memo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";
import { GOLD, PAPER } from "@/constants/award-colors";
import { dayColors } from "./layout/day-table";

const PIECES = 44;
const COLORS = [GOLD.light, GOLD.mid, PAPER, ...dayColors(4)];
/** The certificate is well on its way up by then. */
const FIRST_FALLS_AT_MS = 500;

/** From 0 to 1. Multiples of an irrational number never bunch up, as random ones would. */
const spread = (piece: number, prime: number): number => ((piece + 1) * Math.sqrt(prime)) % 1;

/** Falls once through its parent, and takes no presses. */
export const Confetti = memo(function Confetti(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.sky]}>
      {Array.from({ length: PIECES }, (_, piece) => {
        const drift = spread(piece, 3) - 0.5;
        const fallen = (share: number): object => ({
          transform: [
            { translateX: share * drift * 140 },
            { translateY: share * height },
            { rotate: `${share * drift * 900}deg` },
            { rotateX: `${share * (540 + 720 * spread(piece, 13))}deg` },
          ],
        });
        return (
          <Animated.View
            key={piece}
            style={[
              styles.piece,
              {
                left: `${100 * spread(piece, 2)}%`,
                backgroundColor: COLORS[piece % COLORS.length],
                animationName: { from: fallen(0), to: fallen(1) },
                animationDelay: FIRST_FALLS_AT_MS + 1100 * spread(piece, 7),
                animationDuration: 1900 + 1200 * spread(piece, 11),
                animationTimingFunction: "linear",
              },
            ]}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  sky: { overflow: "hidden", pointerEvents: "none" },
  piece: { position: "absolute", top: -16, width: 7, height: 12, borderRadius: 1 },
});
