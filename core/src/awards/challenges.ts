import { MS_PER_DAY } from "../calendar";
import type { LakeId } from "../lakes";

export const CHALLENGE_IDS = ["complete-balaton", "complete-tisza", "complete-velence", "distance-100"] as const;
export type ChallengeId = (typeof CHALLENGE_IDS)[number];

export type Challenge =
  | { id: ChallengeId; rule: "complete_lake"; lakeId: LakeId; targetKm: null }
  | { id: ChallengeId; rule: "distance_total"; lakeId: null; targetKm: number };

/** Each earns a user one coupon, once. The distance is well over a Velence lap, so that a first tour earns only one. */
export const CHALLENGES: readonly Challenge[] = [
  { id: "complete-balaton", rule: "complete_lake", lakeId: "balaton", targetKm: null },
  { id: "complete-tisza", rule: "complete_lake", lakeId: "tisza", targetKm: null },
  { id: "complete-velence", rule: "complete_lake", lakeId: "velence", targetKm: null },
  { id: "distance-100", rule: "distance_total", lakeId: null, targetKm: 100 },
];

interface Achievements {
  completedLakeIds: readonly LakeId[];
  /** As the leaderboard counts it, over all lakes, modes and time. */
  distanceM: number;
}

/** The distance is compared at the 0.01 km that the leaderboard shows. */
export function challengesMet({ completedLakeIds, distanceM }: Achievements): Challenge[] {
  return CHALLENGES.filter((challenge) =>
    challenge.rule === "complete_lake"
      ? completedLakeIds.includes(challenge.lakeId)
      : Math.round(distanceM / 10) >= challenge.targetKm * 100,
  );
}

const COUPON_VALID_DAYS = 90;

export const COUPON_STATUSES = ["issued", "redeemed", "expired"] as const;
export type CouponStatus = (typeof COUPON_STATUSES)[number];

/** The days start when the server issues the coupon, not while it is pending on a phone. */
export function couponExpiresAtMs(issuedAtMs: number): number {
  return issuedAtMs + COUPON_VALID_DAYS * MS_PER_DAY;
}

export function couponStatusAt(
  coupon: { expiresAtMs: number; redeemedAtMs: number | null },
  nowMs: number,
): CouponStatus {
  if (coupon.redeemedAtMs !== null) return "redeemed";
  return nowMs < coupon.expiresAtMs ? "issued" : "expired";
}
