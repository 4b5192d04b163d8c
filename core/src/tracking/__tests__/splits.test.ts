import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { BUNDLED_LAKES } from "../../lakes";
import { pathAlongRoute, simulateFixes } from "../../simulation";
import { fastestSplit, measureFixes, MODES, movingKmh, speedProfileOf, SPLIT_LENGTH_M, splitsOf } from "..";

const USUAL_KMH = { walk: 5, run: 11, bike: 22 };

function expectToAddUp(session: Parameters<typeof splitsOf>[0], lengthM: number) {
  for (const splits of [splitsOf(session, lengthM), speedProfileOf(session)]) {
    expect(splits.reduce((sum, split) => sum + split.distanceM, 0)).toBeCloseTo(session.distanceM, 6);
    expect(splits.reduce((sum, split) => sum + split.movingSeconds, 0)).toBe(session.movingSeconds);
    const isOdd = ({ distanceM, movingSeconds }: (typeof splits)[number]) =>
      distanceM <= 0 || movingSeconds < 0 || !Number.isInteger(movingSeconds);
    expect(splits.filter(isOdd)).toEqual([]);
  }
}

/** From the metres and the moving seconds of each minute. */
function sessionOf(minutes: [number, number][]) {
  const timeline = [{ timeMs: 0, distanceM: 0, movingSeconds: 0 }];
  for (const [metres, seconds] of minutes) {
    const { timeMs, distanceM, movingSeconds } = timeline.at(-1)!;
    timeline.push({ timeMs: timeMs + 60_000, distanceM: distanceM + metres, movingSeconds: movingSeconds + seconds });
  }
  return { ...timeline.at(-1)!, timeline };
}

describe("splits", () => {
  it("add up to the distance and moving time of a day with stops, a hole and a pause", () => {
    const day = fc.record({
      mode: fc.constantFrom(...MODES),
      lengthM: fc.integer({ min: 1500, max: 16_000 }),
      stops: fc.array(fc.record({ atM: fc.nat(16_000), seconds: fc.nat(600) }), { maxLength: 3 }),
      holeAt: fc.integer({ min: 20, max: 500 }),
      holeFixes: fc.nat(100),
      pauseAt: fc.nat(1000),
      seed: fc.nat(),
    });
    const addsUp = fc.property(day, ({ mode, lengthM, holeAt, holeFixes, pauseAt, ...rest }) => {
      const path = pathAlongRoute(BUNDLED_LAKES.velence, { lengthM });
      const fixes = simulateFixes({ ...rest, path, speedKmh: USUAL_KMH[mode], startMs: 0, intervalSeconds: 5 })
        .map((fix, at) => ({ ...fix, segment: Number(at > pauseAt) }))
        .filter((_, at) => at < holeAt || at >= holeAt + holeFixes);
      expectToAddUp(measureFixes(fixes, { mode }), SPLIT_LENGTH_M[mode]);
    });
    fc.assert(addsUp, { seed: 1, numRuns: 40 });
  });

  it("add up to the stored totals where an older tracker's timeline ends short of them or beyond", () => {
    const minutes = fc.array(fc.tuple(fc.nat(900), fc.nat(60)), { maxLength: 80, size: "max" });
    const off = fc.integer({ min: -300, max: 300 });
    const addsUp = fc.property(minutes, off, off, (steps, offM, offSeconds) => {
      const { timeline, distanceM, movingSeconds } = sessionOf(steps);
      const stored = {
        distanceM: Math.max(1, distanceM + offM),
        movingSeconds: Math.max(0, movingSeconds + offSeconds),
      };
      expectToAddUp({ timeline, ...stored }, 1000);
    });
    fc.assert(addsUp, { seed: 1 });
  });

  it("give each kilometre its own time, without the stops", () => {
    const session = sessionOf([...Array(5).fill([200, 60]), [0, 0], ...Array(10).fill([150, 60])]);
    expect(splitsOf(session, 1000)).toEqual([
      { untilM: 1000, distanceM: 1000, movingSeconds: 300 },
      { untilM: 2000, distanceM: 1000, movingSeconds: 400 },
      { untilM: 2500, distanceM: 500, movingSeconds: 200 },
    ]);
    expect(speedProfileOf(session).map(movingKmh).map(Math.round)).toEqual([12, 12, 12, 12, 9, 9, 9, 9, 9, 9]);
  });

  it("have a whole one as their fastest, however fast the rest was", () => {
    const splits = splitsOf(sessionOf([...Array(5).fill([200, 60]), ...Array(4).fill([250, 60]), [300, 60]]), 1000);
    expect(fastestSplit(splits, "run")).toEqual({ untilM: 2000, distanceM: 1000, movingSeconds: 240 });
    expect(fastestSplit(splits.slice(2), "run")).toBeUndefined();
  });

  it("take the last few metres into the split before them, and are none without a distance", () => {
    expect(splitsOf(sessionOf(Array(10).fill([201, 60])), 1000).map(({ untilM }) => untilM)).toEqual([1000, 2010]);
    expect(splitsOf(sessionOf([]), 1000)).toEqual([]);
    expect(speedProfileOf(sessionOf([]))).toEqual([]);
  });
});
