import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { evaluateTour, tourStanding } from "..";
import { BUNDLED_LAKES, routeOf, stepsIn } from "../../lakes";
import type { CoveredStretch } from "../../tracking";

const lake = BUNDLED_LAKES.velence;
const { stepCount } = routeOf(lake);
const HOUR_MS = 3_600_000;
const step = (percent: number) => Math.round((stepCount * percent) / 100);

/** From one percentage of the route to another, within an hour. */
const seen = (from: number, to: number, hour: number): CoveredStretch => ({
  fromIndex: step(from),
  toIndex: step(to),
  fromMs: hour * HOUR_MS,
  toMs: (hour + 1) * HOUR_MS - 1,
});
const bridged = (...args: Parameters<typeof seen>) => ({ ...seen(...args), bridged: true as const });
const tourOf = (...sessions: CoveredStretch[][]) => ({
  lake,
  mode: "bike" as const,
  name: "",
  measurements: sessions.map((coverage) => ({ coverage, timeline: [], routeVersion: lake.routeVersion })),
});

describe("long holes", () => {
  const twoDays = [
    [seen(0, 30, 0), bridged(30, 45, 1)],
    [seen(45, 85, 24), bridged(85, 100, 25)],
  ];

  it("give a fifth of the route over all sessions, earliest first", () => {
    const { covered, completed, bridgeShareLeft } = tourStanding(tourOf(...[...twoDays].reverse()));
    expect(covered).toEqual([{ fromIndex: 0, toIndex: expect.closeTo(step(90), -0.7) }]);
    expect({ completed, bridgeShareLeft }).toEqual({ completed: false, bridgeShareLeft: 0 });
  });

  it.each([
    ["what stayed missing", seen(90, 100, 48)],
    ["an earlier bridge", seen(30, 45, 48)],
  ])("leave the lap to be completed by riding %s", (_, third) => {
    expect(evaluateTour(tourOf(...twoDays, [third])).completed).toBe(true);
  });

  it("date a lap by the ride that made up for them, or else by the bridge", () => {
    expect(evaluateTour(tourOf(...twoDays, [seen(85, 100, 48)])).completedAtMs).toBeGreaterThan(48 * HOUR_MS);
    const within = tourOf([seen(0, 90, 0), bridged(90, 100, 1)], [seen(90, 100, 48)]);
    expect(evaluateTour(within).completedAtMs).toBeLessThan(2 * HOUR_MS);
  });

  it("add all that they can, and never more than a fifth", () => {
    const stretch = fc
      .tuple(fc.nat(90), fc.integer({ min: 1, max: 10 }), fc.nat(50), fc.boolean())
      .map(([from, length, hour, isBridged]) => (isBridged ? bridged : seen)(from, from + length, hour));
    const steps = (stretches: CoveredStretch[]) => stepsIn(tourStanding(tourOf(stretches)).covered);
    const property = fc.property(fc.array(stretch, { maxLength: 30, size: "max" }), (stretches) => {
      const seenSteps = steps(stretches.filter((one) => !one.bridged));
      const allSteps = steps(stretches.map((one) => ({ ...one, bridged: undefined })));
      expect(steps(stretches)).toBe(Math.min(allSteps, seenSteps + Math.floor(stepCount / 5)));
    });
    fc.assert(property, { seed: 20_270_106 });
  });
});
