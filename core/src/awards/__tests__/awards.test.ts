import { describe, expect, it } from "vitest";
import { CHALLENGE_IDS, CHALLENGES, challengesMet, couponExpiresAtMs, couponStatusAt, MEDALS, medalsReached } from "..";
import { BUNDLED_LAKES } from "../../lakes";

describe("medals", () => {
  it.each(Object.values(BUNDLED_LAKES))("of $name lie at 10, 25, 50, 75 and 100 %", ({ id, routeLengthKm }) => {
    const percents = MEDALS[id].map((medal) => Math.round((medal.thresholdKm / routeLengthKm) * 100));
    expect(percents).toEqual([10, 25, 50, 75, 100]);
  });

  it.each([
    [2.884, 0],
    [2.886, 1],
    [7.194, 1],
    [7.2, 2],
    [21.68, 3],
    [21.7, 4],
    [28.3, 4],
  ])("at %f km of Velence are %i", (coveredKm, count) => {
    expect(medalsReached("velence", { coveredKm, completed: false })).toHaveLength(count);
  });

  it("include the fifth at completion", () => {
    expect(medalsReached("velence", { coveredKm: 28.33, completed: true }).at(-1)?.id).toBe("velence-5");
  });
});

describe("challenges", () => {
  const met = (completedLakeIds, distanceM) => challengesMet({ completedLakeIds, distanceM }).map(({ id }) => id);

  it("give one coupon for a first Velence lap, and another at 100 km", () => {
    expect(met(["velence"], 31_000)).toEqual(["complete-velence"]);
    expect(met([], 99_994)).toEqual([]);
    expect(met([], 99_996)).toEqual(["distance-100"]);
  });

  it("are all listed by id", () => {
    expect(CHALLENGES.map(({ id }) => id)).toEqual(CHALLENGE_IDS);
  });
});

it("a coupon expires after 90 days, unless it was redeemed", () => {
  const expiresAtMs = couponExpiresAtMs(Date.parse("2027-06-01T10:00Z"));
  expect(expiresAtMs).toBe(Date.parse("2027-08-30T10:00Z"));
  expect(couponStatusAt({ expiresAtMs, redeemedAtMs: null }, expiresAtMs - 1)).toBe("issued");
  expect(couponStatusAt({ expiresAtMs, redeemedAtMs: null }, expiresAtMs)).toBe("expired");
  expect(couponStatusAt({ expiresAtMs, redeemedAtMs: expiresAtMs - 1 }, expiresAtMs)).toBe("redeemed");
});
