import { COMPLETION_PERCENT, type Gap, type NewGap, type Spot } from "@lake-trail/core/progress";
import type { TFunction } from "i18next";
import type { Formats } from "./formats";

// Spots and gaps in words, which are the same on every screen and in alerts.

/** Nearer than this to a town's point of the route, a distance and a direction would only confuse. */
const AT_TOWN_M = 100;

export function spotName({ town, towards, metres }: Spot, t: TFunction, formats: Formats): string {
  const words = { town, towards, distance: formats.roughDistance(metres) };
  return t(metres < AT_TOWN_M ? "home.spot.at" : "home.spot.past", words);
}

export function gapName({ towns, middle }: Gap, t: TFunction, formats: Formats): string {
  return towns.length > 1 ? towns.join(" – ") : spotName(middle, t, formats);
}

/** What leaving a gap means for the certificate. */
export function allowanceText({ allowanceLeftM }: NewGap, t: TFunction, formats: Formats): string {
  const percent = 100 - COMPLETION_PERCENT;
  if (allowanceLeftM < 0) return t("home.gap.tooMuch", { percent });
  return t("home.gap.allowed", { percent, left: formats.roughDistance(allowanceLeftM) });
}
