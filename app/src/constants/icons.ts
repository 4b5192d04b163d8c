import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { PlaceCategory } from "@lake-trail/core/lakes";
import type { Mode } from "@lake-trail/core/tracking";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const MODE_ICONS: Record<Mode, IconName> = { walk: "walk", bike: "bike", run: "run-fast" };

export const PLACE_ICONS: Record<PlaceCategory, IconName> = {
  restaurant: "silverware-fork-knife",
  beach: "umbrella-beach",
  sight: "binoculars",
};
