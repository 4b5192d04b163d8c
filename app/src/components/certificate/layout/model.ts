import type { Face } from "@/constants/certificate";
import type { Offset } from "@/utils/camera";
import type { Box } from "@/utils/plane";

// A sheet is laid out in units of its own, about a thousand across, and scaled as a whole when it is drawn.

/** One line of type, which never wraps. `y` is its baseline. */
export interface Caption extends Offset {
  text: string;
  face: Face;
  size: number;
  color: string;
  /** Which part of it stands at `x`. The middle, unless given. */
  align?: "left" | "right";
  /** Between letters, as a share of `size`. */
  tracking?: number;
  /** Follows in small italics. */
  unit?: string;
}

export interface Phrase {
  text: string;
  face: Face;
}

/** The width of a phrase as this device sets it, as a multiple of its font size. */
export type WidthOf = (phrase: Phrase) => number;

export function spacedCapitals(text: string): Phrase & { tracking: number } {
  return { text: text.toUpperCase(), face: "bold", tracking: 0.18 };
}

/** At `size`, or smaller if it would be wider than `width`. */
export function fitted(phrase: Phrase, size: number, width: number, widthOf: WidthOf): Phrase & { size: number } {
  return { ...phrase, size: Math.min(size, width / widthOf(phrase)) };
}

/** Path data for a hairline across `box`, which leaves room for a caption that is centred on it. */
export function ruleAround(caption: Caption, box: Box, widthOf: WidthOf): string {
  const beside = (caption.size * widthOf(caption)) / 2 + 18;
  const y = caption.y - caption.size / 4;
  return `M${box.x} ${y}H${caption.x - beside}M${caption.x + beside} ${y}H${box.x + box.width}`;
}
