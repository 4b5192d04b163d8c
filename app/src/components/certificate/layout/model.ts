import type { Face } from "@/constants/certificate";
import type { Offset } from "@/utils/camera";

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
