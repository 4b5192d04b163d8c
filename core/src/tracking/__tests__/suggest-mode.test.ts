import { expect, test } from "vitest";
import { distanceIfCycled, looksLikeCycling, measureFixes, type Mode } from "..";
import { BUNDLED_LAKES } from "../../lakes";
import { pathAlongRoute, simulateFixes } from "../../simulation";

const trip = (speedKmh: number, lengthM: number, seed = 1) =>
  simulateFixes({
    path: pathAlongRoute(BUNDLED_LAKES.velence, { fromM: seed * 1000, lengthM }),
    speedKmh,
    startMs: 0,
    seed,
  });
const SEEDS = [1, 2, 3, 4, 5];

test.each<[Mode, number]>([
  ["walk", 13],
  ["walk", 20],
  ["walk", 32],
  ["run", 30],
])("a %s at %d km/h is offered as a ride, with what that measures", (mode, speedKmh) => {
  for (const fixes of SEEDS.map((seed) => trip(speedKmh, 2000, seed))) {
    expect(distanceIfCycled(fixes, { mode }, measureFixes(fixes, { mode }).distanceM)! / 1000).toBeCloseTo(2, 1);
  }
});

test.each<[string, Mode, number, number]>([
  ["a brisk walk", "walk", 8.5, 3000],
  ["a dash for the ferry", "walk", 15, 200],
  ["a fast run", "run", 18, 3000],
  ["a drive", "walk", 80, 5000],
  ["a ride that is one already", "bike", 30, 3000],
])("%s raises no question", (_, mode, speedKmh, lengthM) => {
  for (const seed of SEEDS) expect(looksLikeCycling(trip(speedKmh, lengthM, seed), mode)).toBe(false);
});
