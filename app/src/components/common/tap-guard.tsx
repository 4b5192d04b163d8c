import { atom, useAtom, useSetAtom } from "jotai";
import { type ReactElement, useEffect, useRef } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { TOUCH_TARGET } from "@/constants/layout";

/** The longest that the two taps of a double tap lie apart. */
export const DOUBLE_TAP_MS = 500;

interface Spot {
  left: number;
  top: number;
}

const guardedSpotAtom = atom<Spot | null>(null);

type TapHandler = (event?: GestureResponderEvent) => void;

/**
 * Wraps the press handler of a control that may put something else under the finger, so that a second tap there misses.
 * If the press makes the control `busy`, things move when that ends, so the spot is guarded again then.
 */
export function useTapGuard(busy = false): (onPress: () => void) => TapHandler {
  const guard = useSetAtom(guardedSpotAtom);
  const tapped = useRef<Spot>(null);
  useEffect(() => {
    if (!busy) return undefined;
    return () => {
      if (tapped.current) guard({ ...tapped.current });
      tapped.current = null;
    };
  }, [busy, guard]);

  return (onPress) => (event) => {
    // A press by keyboard or screen reader has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    tapped.current = pageX && pageY ? { left: pageX - TOUCH_TARGET / 2, top: pageY - TOUCH_TARGET / 2 } : null;
    guard(tapped.current);
    onPress();
  };
}

/** Covers a fingertip's worth of its window at the guarded spot, and leaves the rest alone. A sheet is a window too. */
export function TapShield(): ReactElement | null {
  const [spot, setSpot] = useAtom(guardedSpotAtom);
  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot, setSpot]);
  if (!spot) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.window]}>
      {/* A view that draws nothing would be left out on a phone, and take no taps. */}
      <View collapsable={false} testID="tap-shield" style={[styles.shield, spot]} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { pointerEvents: "box-none", overflow: "hidden" },
  shield: { position: "absolute", width: TOUCH_TARGET, height: TOUCH_TARGET },
});
