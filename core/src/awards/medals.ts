import type { LakeId } from "../lakes";
import type { Progress } from "../progress";

export const MEDAL_TIERS = [1, 2, 3, 4, 5] as const;
type MedalTier = (typeof MEDAL_TIERS)[number];

/** The app translates a medal's title by its id. */
export type MedalId = `${LakeId}-${MedalTier}`;

export interface Medal {
  id: MedalId;
  lakeId: LakeId;
  tier: MedalTier;
  thresholdKm: number;
  artKey: MedalId;
}

function medalsAt(lakeId: LakeId, thresholdsKm: number[]): Medal[] {
  return MEDAL_TIERS.map((tier) => {
    const id: MedalId = `${lakeId}-${tier}`;
    return { id, lakeId, tier, thresholdKm: thresholdsKm[tier - 1], artKey: id };
  });
}

/** The share of the route that each tier stands for. */
export const MEDAL_PERCENTS: Record<MedalTier, number> = { 1: 10, 2: 25, 3: 50, 4: 75, 5: 100 };

/** At those shares of each route, as printed on the medal: Velence's second and fourth are rounded. */
export const MEDALS: Record<LakeId, readonly Medal[]> = {
  balaton: medalsAt("balaton", [20.4, 51, 102, 153, 204]),
  tisza: medalsAt("tisza", [6.8, 17, 34, 51, 68]),
  velence: medalsAt("velence", [2.89, 7.2, 14.45, 21.7, 28.9]),
};

const hundredths = (km: number): number => Math.round(km * 100);

/** Compared at the 0.01 km that the screen shows. Completion earns the fifth, though it comes short of the full length. */
export function reachesMedal(medal: Medal, progress: Pick<Progress, "coveredKm" | "completed">): boolean {
  return progress.completed || hundredths(progress.coveredKm) >= hundredths(medal.thresholdKm);
}

/** Lowest first. Whether the user holds one already from another tour is the caller's to know. */
export function medalsReached(lakeId: LakeId, progress: Pick<Progress, "coveredKm" | "completed">): Medal[] {
  return MEDALS[lakeId].filter((medal) => reachesMedal(medal, progress));
}
