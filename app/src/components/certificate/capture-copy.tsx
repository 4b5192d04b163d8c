import { type ReactElement, type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { PAPER } from "@/constants/award-colors";
import type { Size } from "@/utils/camera";

interface Props {
  size: Size;
  onReady: (view: View) => void;
  children: ReactNode;
}

/** Holds a picture off screen, unscaled, to be captured. */
export function CaptureCopy({ size, onReady, children }: Props): ReactElement {
  const view = useRef<View>(null);
  // Layout is reported before the native views are mounted, which takes until the next frame.
  const report = (): void => void requestAnimationFrame(() => view.current && onReady(view.current));
  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={view} testID="capture-copy" collapsable={false} onLayout={report} style={[styles.opaque, size]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: "absolute", top: 0, left: -10_000 },
  opaque: { backgroundColor: PAPER },
});
