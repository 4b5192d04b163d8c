import type { CertificateFacts } from "@lake-trail/core/awards";
import { type ReactElement, type ReactNode, useMemo, useRef } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { PAPER } from "@/constants/award-colors";
import { SHEET_PIXELS, type SheetFormat } from "@/constants/certificate";
import type { Size } from "@/utils/camera";
import type { WidthOf } from "./layout/model";
import { layOutSheet } from "./layout/sheet-layout";
import type { Wording } from "./layout/wording";
import { CertificateSheet } from "./sheet/certificate-sheet";

/** One pixel of the view for each of the image: Android's capture only rescales what the view has. */
export function useFullSizeSheet(
  facts: CertificateFacts,
  wording: Wording,
  format: SheetFormat,
  widthOf: WidthOf,
): { sheet: ReactElement; size: Size } {
  const layout = useMemo(() => layOutSheet(facts, wording, format, widthOf), [facts, wording, format, widthOf]);
  const pixels = SHEET_PIXELS[format];
  const size = { width: pixels.width / PixelRatio.get(), height: pixels.height / PixelRatio.get() };
  return { sheet: <CertificateSheet layout={layout} width={size.width} />, size };
}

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
