import { GOLD } from "@/constants/award-colors";
import { colorAlong, mix } from "@/utils/colors";

/** From gold through rose to mint: all light enough to shine on a night sky and to carry a dark number. */
const SPECTRUM = ["#F9CE5F", "#FF8F6B", "#F78FBE", "#B9A2F7", "#6FC5F5", "#6FDDB8"];
const FEW_DAYS = [SPECTRUM[0], SPECTRUM[1], SPECTRUM[4], SPECTRUM[2], SPECTRUM[5], SPECTRUM[3]];
/** Along a long spectrum neighbours share a hue, so every second day is paler. */
const PALER = 0.62;

export function dayColors(count: number): string[] {
  if (count === 1) return [GOLD.light];
  if (count <= FEW_DAYS.length) return FEW_DAYS.slice(0, count);
  return Array.from({ length: count }, (_, day) =>
    mix(colorAlong(SPECTRUM, day / (count - 1)), "#FFFFFF", (day % 2) * PALER),
  );
}
