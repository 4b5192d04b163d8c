import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { metresBetween, offsetBy } from "../../geo";
import { stepsIn } from "../../lakes";
import { type Fix, measureFixes, type Mode, MODES, trustedFixes } from "..";
import { Day, frozen, route, shifted, silent, weak } from "./day";

const OWN_KMH = { walk: 5, run: 10, bike: 20 };

const random = (seed: number) => 2 * (Math.abs(Math.sin(seed) * 43_758.5453) % 1) - 1;
const scattered = (radiusM: number) => (fix: Fix, index: number) =>
  offsetBy(fix, radiusM * random(index + 1), radiusM * random(index + 0.5));
const WRONG = {
  frozen,
  scattered: scattered(2000),
  scatteredNearby: scattered(400),
  anotherCounty: () => ({ lat: 47.5, lon: 18.9 }),
  shifted: shifted(2000, 900),
  shiftedThenSilent: (fix: Fix, index: number) => (index < 60 ? shifted(4000, 0)(fix) : null),
  circling: (_: Fix, index: number) =>
    offsetBy({ lat: 47.5, lon: 18.9 }, 500 * Math.sin(index / 20), 500 * Math.cos(index / 20)),
  hopping: (fix: Fix, index: number) => offsetBy(frozen(fix, index), 9000 * random(Math.floor(index / 45) + 1), 9000),
};

function measured(day: Day, mode: Mode) {
  const result = measureFixes(day.fixes(), { mode, route });
  return { ...result, coveredM: stepsIn(result.coverage) * route.stepM };
}

/** Five minutes at the mode's usual speed, the hole, and five more. */
function around(mode: Mode, hole: (day: Day, kmh: number) => Day, seed = 1) {
  const kmh = OWN_KMH[mode];
  return hole(new Day(seed).go(kmh / 0.012, kmh), kmh).go(kmh / 0.012, kmh);
}

describe("a hole", () => {
  it.each([
    ["silence", silent],
    ["weak", weak],
    ["wild", WRONG.scattered],
    ["frozen", frozen],
  ])("of %s fixes for 15 minutes is bridged along the route, drawn and told", (cause, fault) => {
    const { distanceM, movingSeconds, coveredM, coverage, holes, path } = measured(
      around("bike", (day) => day.go(5000, 20, fault)),
      "bike",
    );
    expect(distanceM).toBeCloseTo(8333, -2.3);
    expect(coveredM).toBeCloseTo(8333, -2);
    expect(Math.abs(movingSeconds - 1500)).toBeLessThan(15);
    expect(holes).toMatchObject([{ cause, outcome: "bridged", distanceM: expect.closeTo(5000, -2) }]);
    expect(stepsIn(coverage.filter(({ bridged }) => bridged)) * route.stepM).toBeCloseTo(5000, -2);
    const dashedM = path.reduce((sum, point, at) => sum + (point.bridged ? metresBetween(path[at - 1], point) : 0), 0);
    expect(dashedM).toBeCloseTo(5000, -2.3);
  });

  it("of two minutes is drawn dashed, and takes nothing from the limit on long ones", () => {
    const { coverage, holes, path } = measured(
      around("walk", (day) => day.go(170, 5, weak)),
      "walk",
    );
    expect(holes).toMatchObject([{ cause: "weak", outcome: "bridged" }]);
    expect(path.filter(({ bridged }) => bridged)).toHaveLength(1);
    expect(coverage.filter(({ bridged }) => bridged)).toEqual([]);
  });

  it("with lunch in it earns only the time that the way takes", () => {
    const { movingSeconds } = measured(
      around("bike", (day) => day.go(1000, 20, silent).stand(2400, silent)),
      "bike",
    );
    expect(Math.abs(movingSeconds - 780)).toBeLessThan(10);
  });

  it("is bridged in a session's first minute, before the user's own speed is known", () => {
    expect(measured(new Day(1).stand(20).go(4000, 20, silent).go(1000, 20), "bike").coveredM).toBeCloseTo(5000, -2);
  });

  it.each<[string, Mode, (day: Day) => Day]>([
    ["tooFast", "bike", (day) => day.go(5000, 27.5, silent)],
    ["tooFast", "walk", (day) => day.go(2000, 7, silent)],
    ["tooFast", "walk", (day) => day.go(1500, 30, silent)],
    ["tooLong", "walk", (day) => day.go(5100, 5, silent)],
  ])("earns nothing if %s, on a %s", (outcome, mode, hole) => {
    const { distanceM, holes } = measured(around(mode, hole), mode);
    expect(distanceM / (OWN_KMH[mode] / 0.006)).toBeCloseTo(1, 1);
    expect(holes[0]).toMatchObject({ cause: "silence", outcome });
  });

  it("is not bridged along the route from off it", () => {
    const { distanceM, holes } = measured(
      new Day(1)
        .roam([[600, -400]], 20)
        .go(2000, 20, silent)
        .go(1000, 20),
      "bike",
    );
    expect(distanceM).toBeCloseTo(1721, -2);
    expect(holes).toMatchObject([{ outcome: "offRoute" }]);
  });

  it("is told when weak fixes last to the end, and not when the user only stood still", () => {
    const fixes = new Day(1).go(500, 5).stand(900, silent).go(500, 5).go(500, 5, weak).fixes().slice(0, -1);
    expect(measureFixes(fixes, { mode: "walk", route }).holes).toMatchObject([{ cause: "weak", outcome: "openEnded" }]);
  });

  it("does not keep a stretch from being seen later", () => {
    const { coverage } = measured(around("bike", (day) => day.go(3000, 20, silent)).go(-5000, 20), "bike");
    expect(stepsIn(coverage.filter(({ bridged }) => !bridged)) * route.stepM).toBeCloseTo(6333, -2);
  });
});

describe("wrong fixes", () => {
  it("give about what no fixes give", () => {
    const property = fc.property(
      fc.constantFrom(...MODES),
      fc.constantFrom(...Object.keys(WRONG)),
      fc.oneof(fc.integer({ min: 20, max: 280 }), fc.integer({ min: 320, max: 1200 })),
      fc.nat(),
      (mode, kind, seconds, seed) => {
        const [wrong, none] = [WRONG[kind], silent].map((fault) =>
          measured(
            around(mode, (day, kmh) => day.go((kmh * seconds) / 3.6, kmh, fault), seed),
            mode,
          ),
        );
        expect(Math.abs(wrong.distanceM - none.distanceM)).toBeLessThan(40);
        expect(Math.abs(wrong.coveredM - none.coveredM)).toBeLessThan(40);
        expect(Math.abs(wrong.movingSeconds - none.movingSeconds)).toBeLessThan(20);
      },
    );
    fc.assert(property, { seed: 20_270_106, numRuns: 80 });
  });

  it("invent nothing in a session's first minutes", () => {
    expect(measured(new Day(1).go(600, 10, WRONG.scattered).go(1000, 10), "run").distanceM).toBeCloseTo(1000, -1.7);
  });

  it("do not undo the way between two jumps ahead", () => {
    const day = new Day(1).go(2000, 20).go(500, 2000, silent).go(3000, 20).go(500, 2000, silent).go(1000, 20);
    const { coverage } = measured(day, "bike");
    expect(stepsIn(coverage.filter(({ bridged }) => !bridged)) * route.stepM).toBeGreaterThan(5900);
  });

  it("are not among the trusted fixes, which measure the same", () => {
    const fixes = new Day(1)
      .go(300, 5)
      .go(3, 5, shifted(3000, 0))
      .go(200, 5)
      .go(100, 5, WRONG.anotherCounty)
      .go(30, 5, weak)
      .go(367, 5)
      .fixes();
    const trusted = trustedFixes(fixes, "walk");
    expect(trusted.slice(1).reduce((sum, fix, at) => sum + metresBetween(trusted[at], fix), 0)).toBeLessThan(1200);
    expect(measureFixes(trusted, { mode: "walk" }).distanceM).toBe(measureFixes(fixes, { mode: "walk" }).distanceM);
  });
});
