import { describe, expect, it } from "vitest";
import { RECEPTION } from "../../simulation";
import { measureFixes, type Mode, MODES, suggestEnd } from "..";
import { Day, shifted, silent, START_MS, weak } from "./day";

const OWN_KMH = { walk: 5, run: 10, bike: 20 };
const TRIP_S = 1800;

/** Half an hour under one's own power, and then `tail`. */
function suggestion(mode: Mode, tail: (day: Day) => Day, seed = 1, reception = RECEPTION.openSky) {
  const fixes = tail(new Day(seed, reception).go((OWN_KMH[mode] * TRIP_S) / 3.6, OWN_KMH[mode])).fixes();
  const end = suggestEnd(measureFixes(fixes, { mode }), fixes.at(-1)!.timeMs);
  return end && { reason: end.reason, offS: Math.abs((end.timeMs - START_MS) / 1000 - TRIP_S) };
}

const throughTown = (day: Day) =>
  day
    .go(80, 8)
    .repeat(5, () => day.go(60, 25).go(600, 48).go(150, 7).stand(45))
    .go(200, 20)
    .stand(30);
const near = (reason: string, seconds: number) => ({
  reason,
  offS: expect.toSatisfy((offS: number) => offS <= seconds),
});

describe.each(MODES)("where to end a %s earlier", (mode) => {
  it.each([1, 2, 3])("cuts a drive home through town where it was boarded, seed %i", (seed) => {
    const tail = (day: Day) => throughTown(day.stand(150)).go(120, 4).stand(1500);
    expect(suggestion(mode, tail, seed)).toEqual(near("vehicle", 20));
    expect(suggestion(mode, tail, seed, RECEPTION.pocket)).toEqual(near("vehicle", 45));
  });

  it("cuts a train that is still going", () => {
    expect(suggestion(mode, (day) => day.go(6000, 90))).toEqual(near("vehicle", 10));
  });

  it("cuts before the first of two drives with shopping in between", () => {
    const tail = (day: Day) =>
      throughTown(throughTown(day.stand(100)).go(100, 4).stand(900, weak).go(100, 4).stand(60));
    expect(suggestion(mode, tail)).toEqual(near("vehicle", 20));
  });

  it("cuts a long standstill, with a few steps in it", () => {
    expect(suggestion(mode, (day) => day.stand(1500).go(60, 4).stand(200))).toEqual(near("standstill", 10));
  });

  it.each<[string, (day: Day) => Day]>([
    ["a short rest", (day) => day.stand(300)],
    ["lunch midway", (day) => day.stand(3000).go(1000, OWN_KMH[mode])],
    ["a lift midway", (day) => day.go(3000, 90).go(3000, OWN_KMH[mode])],
    ["a drive while paused", (day) => day.go(3000, 90, silent).resume().go(200, 5)],
    ["outliers", (day) => day.go(100, 5).go(20, 5, shifted(3000, 0)).go(100, 5)],
  ])("suggests nothing for %s", (_, tail) => {
    expect(suggestion(mode, tail)).toBeNull();
  });
});

it("does not take a last descent for a drive", () => {
  expect(suggestion("bike", (day) => day.stand(60).go(2500, 55).go(300, 20))).toBeNull();
});

it("suggests nothing for an empty session", () => {
  expect(suggestEnd(measureFixes([], { mode: "walk" }), 0)).toBeNull();
});
