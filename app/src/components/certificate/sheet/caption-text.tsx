import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { FACES } from "@/constants/certificate";
import type { Caption } from "../layout/model";

/** Tall, because Android clips a glyph to its line, and accents stack. */
const LINE_HEIGHT = 2.2;
/** How far below the middle of a line the bundled faces have their baseline, as a share of their size. */
const BASELINE = 0.345;
const UNIT_SIZE = 0.56;
const LEFT_OF_X = { left: 0, center: 0.5, right: 1 };

interface Props {
  caption: Caption;
  /** In the sheet's units. No line is as wide, so none wraps. */
  sheetWidth: number;
  /** Points to a unit of the sheet. */
  scale: number;
}

/** A `Text`, since words inside an SVG lose the bundled font when they are captured. */
export function CaptionText({ caption, sheetWidth, scale }: Props): ReactElement {
  const { text, unit, face, size, x, y, color, align = "center", tracking } = caption;
  const fontSize = size * scale;
  const lineHeight = fontSize * LINE_HEIGHT;
  const style = {
    left: (x - sheetWidth * LEFT_OF_X[align]) * scale,
    top: y * scale - fontSize * BASELINE - lineHeight / 2,
    width: sheetWidth * scale,
    fontFamily: FACES[face],
    letterSpacing: tracking && tracking * fontSize,
    textAlign: align,
    ...{ fontSize, lineHeight, color },
  } as const;

  return (
    <Text allowFontScaling={false} style={[styles.caption, style]}>
      {text}
      {unit && (
        <Text allowFontScaling={false} style={[styles.unit, { fontSize: fontSize * UNIT_SIZE }]}>{` ${unit}`}</Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { position: "absolute", includeFontPadding: false },
  unit: { fontFamily: FACES.italic },
});
