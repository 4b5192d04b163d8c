import { describe, expect, it } from "vitest";
import { metresBetween, offsetBy } from "../../geo";
import { RECEPTION, type Reception, simulateFixes } from "../../simulation";
import { createTracker, type Fix, measureFixes, type Mode } from "..";
import { Day } from "./day";

const { perfect, pocket } = RECEPTION;
const INDOORS = { driftM: 18, jitterM: 3, accuracyM: 22 };
const WOODS = { driftM: 10, jitterM: 2, accuracyM: 22 };
const seeds = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

/** Adds a poorer reception's noise to one leg of a day. */
function under(reception: Reception, seed: number, seconds: number) {
  const place = { lat: 47.2, lon: 18.6 };
  const stops = [{ atM: 0, seconds }];
  const noise = simulateFixes({ path: [place], speedKmh: 1, startMs: 0, seed: seed + 1000, reception, stops });
  return (fix: Fix, index: number) => ({
    lat: fix.lat + noise[index].lat - place.lat,
    lon: fix.lon + noise[index].lon - place.lon,
    accuracyM: reception.accuracyM,
  });
}

/** The mean distance of several days, as a share of the true one. */
function meanShare(metres: number, day: (seed: number) => Day, count = 8) {
  const total = seeds(count).reduce((sum, s) => sum + measureFixes(day(s).fixes(), { mode: "walk" }).distanceM, 0);
  return total / count / metres;
}

describe("a stop indoors", () => {
  it.each<{ mode: Mode; kmh: number; minutes: number; every: number; days: number }>([
    { mode: "walk", kmh: 5, minutes: 40, every: 1, days: 30 },
    { mode: "walk", kmh: 5, minutes: 5, every: 1, days: 15 },
    { mode: "walk", kmh: 5, minutes: 180, every: 5, days: 4 },
    { mode: "run", kmh: 10, minutes: 20, every: 2, days: 10 },
    { mode: "bike", kmh: 18, minutes: 20, every: 1, days: 10 },
  ])("adds nothing: $minutes min in $mode mode, a fix every $every s", ({ mode, kmh, minutes, every, days }) => {
    const seconds = minutes * 60;
    for (const seed of seeds(days)) {
      const day = new Day(seed)
        .go(500, kmh)
        .stand(seconds, under(INDOORS, seed, seconds))
        .go(500, kmh);
      const { distanceM, movingSeconds } = measureFixes(day.fixes(every), { mode });
      expect(Math.abs(distanceM - 1000), `seed ${seed}`).toBeLessThan(70);
      expect(Math.abs(movingSeconds - 3600 / kmh), `seed ${seed}`).toBeLessThan(70);
    }
  });

  it("adds nothing when the fixes drift far back just before the user leaves", () => {
    const driftingBack = (fix: Fix, second: number) => ({
      ...offsetBy(fix, 0, -70 * Math.sin((Math.PI * Math.max(0, second - 540)) / 60)),
      accuracyM: 22,
    });
    const east = [[0, 500]];
    const day = new Day(1, perfect).roam(east, 5).stand(600, driftingBack).roam(east, 5);
    expect(Math.abs(measureFixes(day.fixes(), { mode: "walk" }).distanceM - 1000)).toBeLessThan(10);
  });

  it("adds nothing at the end of a session", () => {
    for (const seed of seeds(15)) {
      const day = new Day(seed).go(500, 5).stand(900, under(INDOORS, seed, 900));
      expect(Math.abs(measureFixes(day.fixes(), { mode: "walk" }).distanceM - 500), `seed ${seed}`).toBeLessThan(30);
    }
  });
});

describe("a walk with poor fixes", () => {
  it.each([2, 3, 5])("counts at %i km/h", (kmh) => {
    for (const seed of seeds(8)) {
      const { distanceM, movingSeconds } = measureFixes(new Day(seed, WOODS).go(1000, kmh).fixes(), { mode: "walk" });
      expect(Math.abs(distanceM - 1000), `seed ${seed}`).toBeLessThan(130);
      expect(movingSeconds, `seed ${seed}`).toBeGreaterThan((0.9 * 3600) / kmh);
    }
  });

  it("counts up and down a short path", () => {
    expect(meanShare(1500, (s) => new Day(s, WOODS).repeat(5, (d) => d.go(150, 5).go(-150, 5)))).toBeGreaterThan(0.9);
  });

  it("shows its distance soon after a poor first fix", () => {
    const tracker = createTracker({ mode: "walk" });
    const fixes = new Day(1).go(60, 5, (_, index) => (index < 3 ? { accuracyM: 28 } : {})).fixes();
    fixes.forEach((fix) => tracker.push(fix));
    expect(tracker.read(fixes.at(-1)!.timeMs).distanceM).toBeGreaterThan(45);
  });
});

describe("what reads long when summed", () => {
  it.each([
    { kmh: 1.5, periodS: 12 },
    { kmh: 2, periodS: 16 },
    { kmh: 3, periodS: 8 },
  ])("is straightened: a sway every $periodS s at $kmh km/h", ({ kmh, periodS }) => {
    const sway = (fix: Fix, second: number) => offsetBy(fix, 0.7 * Math.sin((2 * Math.PI * second) / periodS), 0);
    const path = [0, 500].map((eastM) => offsetBy({ lat: 47.2, lon: 18.6 }, 0, eastM));
    const fixes = simulateFixes({ path, speedKmh: kmh, startMs: 0, reception: perfect });
    const swayed = fixes.map((fix, second) => ({ ...fix, ...sway(fix, second) }));
    expect(Math.abs(measureFixes(swayed, { mode: "walk" }).distanceM - 500)).toBeLessThan(5);
  });

  it("is straightened: the drift of a stroll at 1.5 km/h", () => {
    expect(Math.abs(meanShare(1000, (seed) => new Day(seed).go(1000, 1.5)) - 1)).toBeLessThan(0.025);
  });

  it("is straightened: the jitter of a ride in a pocket", () => {
    const { distanceM } = measureFixes(new Day(1, pocket).roam([[3000, 4000]], 20).fixes(), { mode: "bike" });
    expect(Math.abs(distanceM - 5000)).toBeLessThan(40);
  });
});

describe("what reads short when cut", () => {
  it.each([1, 2, 5])("is kept: a winding road with a fix every %i s", (intervalSeconds) => {
    const path = Array.from({ length: 3000 }, (_, m) => offsetBy({ lat: 47.2, lon: 18.6 }, 30 * Math.sin(m / 40), m));
    const trueM = path.slice(1).reduce((sum, point, index) => sum + metresBetween(path[index], point), 0);
    const fixes = simulateFixes({ path, speedKmh: 20, startMs: 0, reception: perfect, intervalSeconds });
    expect(Math.abs(measureFixes(fixes, { mode: "bike" }).distanceM / trueM - 1)).toBeLessThan(0.001);
  });

  it("is kept: the slow metres into and out of long stops", () => {
    const day = new Day(1, perfect).repeat(10, (d) => d.go(200, 18).go(3, 1).stand(120).go(3, 1)).go(200, 18);
    expect(Math.abs(measureFixes(day.fixes(), { mode: "bike" }).distanceM - 2260)).toBeLessThan(10);
  });

  it("is kept: the last steps round a corner", () => {
    const day = new Day(1, perfect).roam([[100, 0]], 5).roam([[0, 8]], 5);
    expect(measureFixes(day.fixes(), { mode: "walk" }).distanceM).toBeGreaterThan(105);
  });
});
