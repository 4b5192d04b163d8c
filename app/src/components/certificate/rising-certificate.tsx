import { type ReactElement, useMemo, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { css, cubicBezier, useReducedMotion } from "react-native-reanimated";
import type { Printable, SheetChoice } from "@/constants/certificate";
import type { CertificateExport } from "@/hooks/awards/useCertificatePicture";
import type { Size } from "@/utils/camera";
import { CaptureCopy, useFullSizeSheet } from "./capture-copy";
import type { WidthOf } from "./layout/model";
import { phrasesOf } from "./layout/sheet-layout";
import { spokenText, type Wording, wordingOf } from "./layout/wording";
import { Measured } from "./sheet/measured";

interface Props {
  certificate: Printable;
  choice: SheetChoice;
  onCopyReady: CertificateExport["onCopyReady"];
  /** Only a short cut, since screen readers take it for a picture. */
  onPress: () => void;
}

/** A certificate that rises into the room there is. Its fonts must be loaded first. */
export function RisingCertificate(props: Props): ReactElement {
  const { certificate, choice, onPress } = props;
  const [room, setRoom] = useState<Size | null>(null);
  const still = useReducedMotion();
  const wording = useMemo(() => wordingOf(certificate, choice.language), [certificate, choice.language]);
  return (
    <Pressable
      role="img"
      aria-label={spokenText(wording)}
      tabIndex={-1}
      onPress={onPress}
      onLayout={({ nativeEvent: { layout } }) => layout.width && setRoom(layout)}
      style={styles.room}
    >
      {/* Round the measuring, so that a corrected name does not make it rise again. */}
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.centred, !still && RISING]}>
        <Measured phrases={phrasesOf(certificate.facts.lakeId, wording)} fallback={null}>
          {(widthOf) => room && <MeasuredCertificate {...props} {...{ wording, widthOf, room }} />}
        </Measured>
      </Animated.View>
    </Pressable>
  );
}

function MeasuredCertificate(props: Props & { wording: Wording; widthOf: WidthOf; room: Size }): ReactElement {
  const { certificate, choice, onCopyReady, wording, widthOf, room } = props;
  const { sheet, size } = useFullSizeSheet(certificate.facts, wording, choice.format, widthOf);
  const scale = Math.min(room.width / size.width, room.height / size.height);
  const fitted = { width: size.width * scale, height: size.height * scale };
  return (
    <>
      <View style={[styles.paper, fitted]}>
        <View style={[styles.sheet, size, { transform: [{ scale }] }]}>{sheet}</View>
      </View>
      {onCopyReady && (
        <CaptureCopy size={size} onReady={onCopyReady}>
          {sheet}
        </CaptureCopy>
      )}
    </>
  );
}

const RISING = {
  animationName: css.keyframes({
    from: { opacity: 0, transform: [{ translateY: 190 }, { scale: 0.35 }, { rotate: "-9deg" }] },
    "30%": { opacity: 1 },
    to: { opacity: 1, transform: [{ translateY: 0 }, { scale: 1 }, { rotate: "0deg" }] },
  }),
  animationDelay: 400,
  animationDuration: 1200,
  animationFillMode: "backwards",
  animationTimingFunction: cubicBezier(0.2, 1.15, 0.4, 1),
} as const;

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 180 },
  centred: { alignItems: "center", justifyContent: "center" },
  paper: { overflow: "hidden", boxShadow: "0 10px 28px rgba(0, 0, 0, 0.4)" },
  sheet: { position: "absolute", transformOrigin: "top left", pointerEvents: "none" },
});
