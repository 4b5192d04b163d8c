import type { LakeId } from "@lake-trail/core/lakes";

/** Medals and certificates are objects, so their colours do not follow the theme. */
export const PAPER = "#FBF7EC";
export const GOLD = { light: "#F6DC96", mid: "#DDB45C", dark: "#A67C2B" } as const;
/** The leaderboard's first three places: gold, silver and bronze. */
export const PODIUM = [
  { fill: "#F7C843", rim: GOLD.dark, ink: "#3A2800" },
  { fill: "#DDE3E7", rim: "#8B99A1", ink: "#1E2B31" },
  { fill: "#9A5424", rim: "#D29460", ink: "#FFFFFF" },
] as const;

export interface LakeInks {
  /** Type, and the top of the sky. */
  deep: string;
  /** Labels, and a medal's enamel. */
  accent: string;
  /** From the top of the sky down to the horizon. */
  dusk: readonly string[];
}

export const LAKE_INKS: Record<LakeId, LakeInks> = {
  balaton: { deep: "#0C2745", accent: "#14658C", dusk: ["#0C2745", "#164A72", "#44739E", "#C4989C", "#FBC98E"] },
  tisza: { deep: "#0C2E29", accent: "#2C6A45", dusk: ["#0C2E29", "#17503F", "#437F56", "#9DB272", "#EBD98F"] },
  velence: { deep: "#3A1A1E", accent: "#9A4A14", dusk: ["#3A1A1E", "#652A26", "#A84A27", "#DE8635", "#F5C060"] },
};
