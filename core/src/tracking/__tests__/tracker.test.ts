import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { offsetBy } from "../../geo";
import { mergeSpans, stepsIn } from "../../lakes";
import { RECEPTION } from "../../simulation";
import { createTracker, type Fix, measureFixes, MODES, type TrackerCheckpoint } from "..";
import { Day, frozen, route, shifted, silent, weak } from "./day";

const RUNS = { seed: 20_260_606, numRuns: 60 };
const HOUR_MS = 3_600_000;
const walk = { mode: "walk", route } as const;

const fault = fc.constantFrom(
  undefined,
  undefined,
  undefined,
  silent,
  weak,
  shifted(90, 0),
  shifted(3000, 500),
  frozen,
  () => ({ speedMps: 0 }),
  (fix: Fix, index: number) => ({
    ...offsetBy(fix, 25 * Math.sin(index * index), 0),
    accuracyM: 4 + ((index * 7) % 30),
  }),
);
const leg = fc.record({
  kmh: fc.constantFrom(0, 0, 0.7, 2, 5, 5, 9.8, 12, 22, 52, 64, 90),
  seconds: fc.constantFrom(3, 10, 40, 61, 130, 320, 420),
  direction: fc.constantFrom(1, 1, -1),
  resumes: fc.constantFrom(false, false, false, true),
  fault,
});
const session = fc
  .record({
    mode: fc.constantFrom(...MODES),
    seed: fc.nat(),
    reception: fc.constantFrom(...Object.values(RECEPTION)),
    every: fc.constantFrom(1, 1, 1, 2, 5, 30),
    legs: fc.array(leg, { minLength: 2, maxLength: 12, size: "max" }),
  })
  .map(({ mode, seed, reception, every, legs }) => {
    const day = new Day(seed, reception, undefined, 28_700);
    for (const { kmh, seconds, direction, resumes, fault } of legs) {
      if (resumes) day.resume();
      if (kmh) day.go((direction * kmh * seconds) / 3.6, kmh, fault);
      else day.stand(seconds, fault);
    }
    return { options: { mode, route }, fixes: day.fixes(every) };
  });

describe("whatever the day", () => {
  it("gives the same fed live, resumed from stored checkpoints or in one go", () => {
    const property = fc.property(session, fc.integer({ min: 7, max: 200 }), ({ options, fixes }, killEvery) => {
      const unbroken = createTracker(options);
      const stored: TrackerCheckpoint[] = [];
      let tracker = createTracker(options);
      fixes.forEach((fix, index) => {
        unbroken.push(fix);
        tracker.push(fix);
        if (index % 13 === 0) tracker.measure();
        if (index % killEvery) return;
        if (stored.length) stored[stored.length - 1].state = null;
        stored.push(JSON.parse(JSON.stringify(tracker.checkpoint())));
        if (stored.length % 3) tracker = createTracker(options, stored);
        expect(tracker.read(fix.timeMs + 700)).toEqual(unbroken.read(fix.timeMs + 700));
      });
      expect(tracker.measure()).toEqual(measureFixes(fixes, options));
    });
    fc.assert(property, RUNS);
  });

  it("takes fixes in any order, and repeats of them", () => {
    const property = fc.property(session, ({ options, fixes }) => {
      const repeats = fixes.slice(20, 60).map((fix) => ({ ...fix, lat: 0 }));
      expect(measureFixes([...[...fixes].reverse(), ...repeats], options)).toEqual(measureFixes(fixes, options));
    });
    fc.assert(property, { ...RUNS, numRuns: 15 });
  });

  it("keeps its logs in order, and in agreement with the totals", () => {
    const property = fc.property(session, ({ options, fixes }) => {
      const { path, timeline, coverage, distanceM, movingSeconds } = measureFixes(fixes, options);
      const rises = (values: number[]) => values.every((value, index) => !index || value >= values[index - 1]);
      expect(rises(path.map((point) => point.timeMs))).toBe(true);
      for (const key of ["timeMs", "distanceM", "movingSeconds"] as const) {
        expect(rises(timeline.map((totals) => totals[key]))).toBe(true);
      }
      expect(timeline.at(-1) ?? { distanceM: 0, movingSeconds: 0 }).toMatchObject({ distanceM, movingSeconds });
      expect(movingSeconds * 1000).toBeLessThanOrEqual(fixes.length && fixes.at(-1)!.timeMs - fixes[0].timeMs);
      for (const bridged of [true, undefined]) {
        const stretches = coverage.filter((stretch) => stretch.bridged === bridged);
        expect(stepsIn(stretches)).toBe(stepsIn(mergeSpans(stretches)));
      }
      const isSound = ({ fromIndex, toIndex, fromMs, toMs }: (typeof coverage)[0]) =>
        fromIndex >= 0 &&
        fromIndex < toIndex &&
        toIndex <= route.stepCount &&
        Math.floor(fromMs / HOUR_MS) === Math.floor(toMs / HOUR_MS);
      expect(coverage.filter((stretch) => !isSound(stretch))).toEqual([]);
    });
    fc.assert(property, { ...RUNS, numRuns: 150 });
  });

  it("never lowers the live distance, and keeps its state small", () => {
    const property = fc.property(session, ({ options, fixes }) => {
      const tracker = createTracker(options);
      let shownM = 0;
      fixes.forEach((fix, index) => {
        tracker.push(fix);
        const { distanceM } = tracker.read(fix.timeMs);
        if (!(distanceM >= shownM)) expect.fail(`${shownM} m became ${distanceM} m`);
        shownM = distanceM;
        if (index % 50 === 0) expect(JSON.stringify(tracker.checkpoint().state).length).toBeLessThan(60_000);
      });
    });
    fc.assert(property, RUNS);
  });
});

describe("the tracker", () => {
  it.each([
    { accuracyM: null },
    { accuracyM: 0 },
    { accuracyM: -1 },
    { accuracyM: 30.1 },
    { accuracyM: NaN },
    { lat: NaN },
    { lon: 181 },
    { timeMs: NaN },
  ])("counts nothing from fixes with %o", (flaw) => {
    const fixes = new Day(1)
      .go(200, 5, () => flaw)
      .stand(1, () => flaw)
      .fixes()
      .slice(0, -1);
    expect(measureFixes(fixes, walk)).toMatchObject({
      distanceM: 0,
      movingSeconds: 0,
      path: [],
      coverage: [],
      timeline: [],
    });
  });

  it("accepts an accuracy of exactly 30 m", () => {
    expect(measureFixes(new Day(1).go(500, 5, () => ({ accuracyM: 30 })).fixes(), walk).distanceM).toBeGreaterThan(480);
  });

  it("leaves a first fix from far away out of the path", () => {
    const [first, ...rest] = new Day(1).go(200, 5).fixes();
    const { path } = measureFixes([{ ...first, lat: 0, lon: 0 }, ...rest], walk);
    expect(path[0]).toMatchObject({ timeMs: rest[0].timeMs, startsLine: true });
  });

  it("has a checkpoint of the same size in the tenth hour as in the first", () => {
    const tracker = createTracker(walk);
    const sizes = new Day(1)
      .go(50_000, 5)
      .fixes()
      .flatMap((fix, index) => {
        tracker.push(fix);
        return index % 300 === 299 ? [JSON.stringify(tracker.checkpoint()).length] : [];
      });
    expect(Math.max(...sizes.slice(-12))).toBeLessThan(1.3 * Math.max(...sizes.slice(0, 12)));
  });

  it("refuses a checkpoint of another version", () => {
    const checkpoint = { ...createTracker(walk).checkpoint(), trackerVersion: 0 };
    expect(() => createTracker(walk, [checkpoint])).toThrow(/checkpoint of tracker 0/);
  });
});
