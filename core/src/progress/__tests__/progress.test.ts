import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { carrySpans, carryTimes, firstCoveredTimes, missingStretches, nearestTown, progressOf, spanLines } from "..";
import { metresBetween, offsetBy } from "../../geo";
import { BUNDLED_LAKES, distanceToRoute, mergeSpans, routeOf, stepsIn, vertexAt } from "../../lakes";

const { velence, tisza } = BUNDLED_LAKES;
const route = routeOf(velence);
const { stepCount } = route;
const share = (from: number, to: number) => ({
  fromIndex: Math.round(from * stepCount),
  toIndex: Math.round(to * stepCount),
});
const anySpans = fc.array(
  fc
    .tuple(fc.nat(stepCount - 1), fc.integer({ min: 1, max: stepCount }))
    .map(([fromIndex, steps]) => ({ fromIndex, toIndex: Math.min(stepCount, fromIndex + steps) })),
  { maxLength: 8 },
);
const timed = (spans) =>
  mergeSpans(spans).map((span) => ({ ...span, fromMs: span.fromIndex * 1000, toMs: span.toIndex * 1000 }));
const lengthOf = (line) => line.slice(1).reduce((sum, point, index) => sum + metresBetween(line[index], point), 0);

describe("progress", () => {
  it.each(Object.values(BUNDLED_LAKES))("runs from nothing to the stated length of $name", (lake) => {
    const whole = { fromIndex: 0, toIndex: routeOf(lake).stepCount };
    expect(progressOf(lake, [])).toMatchObject({ coveredKm: 0, percent: 0, completed: false });
    expect(progressOf(lake, [whole, whole])).toEqual({
      coveredKm: lake.routeLengthKm,
      percent: 100,
      completed: true,
      neededKm: 0,
    });
  });

  it("reads 97 % one step short of completion, and 100 % with it", () => {
    const toIndex = Math.ceil(stepCount * 0.98);
    expect(progressOf(velence, [{ fromIndex: 1, toIndex }])).toMatchObject({
      percent: 97,
      completed: false,
      neededKm: 0.01,
    });
    expect(progressOf(velence, [{ fromIndex: 0, toIndex }])).toMatchObject({ percent: 100, completed: true });
  });

  it("counts each step once, and what is missing makes up the rest", () => {
    fc.assert(
      fc.property(anySpans, (spans) => {
        const steps = new Uint8Array(stepCount);
        for (const span of spans) steps.fill(1, span.fromIndex, span.toIndex);
        const { coveredKm, completed } = progressOf(velence, spans);
        expect(coveredKm).toBeCloseTo((steps.filter(Boolean).length / stepCount) * 28.9, 9);
        expect(completed).toBe(coveredKm >= 28.9 * 0.98);
        const missing = missingStretches(velence, spans).map(({ metres }) => (metres / route.stepM / stepCount) * 28.9);
        expect(missing.reduce((sum, km) => sum + km, coveredKm)).toBeCloseTo(28.9, 9);
        expect(missing).toEqual(missing.toSorted((a, b) => b - a));
      }),
      { seed: 1 },
    );
  });
});

describe("missing stretches", () => {
  it("are joined across the seam and named by their towns", () => {
    const missing = missingStretches(velence, [share(0.1, 0.55), share(0.69, 0.9)]);
    expect(missing).toMatchObject([
      { towns: ["Pákozd"], metres: expect.closeTo(5866, -2) },
      { towns: ["Gárdony", "Agárd"], metres: expect.closeTo(4106, -2) },
    ]);
    expect(missing[0].line).toContainEqual({ lat: velence.waypoints[0].lat, lon: velence.waypoints[0].lon });
  });

  it("are not named after a town across the water", () => {
    const westShore = { lat: 47.545, lon: 20.585 };
    expect(["Tiszanána", "Sarud"]).toContain(nearestTown(tisza, westShore));
    const { stepCount: steps } = routeOf(tisza);
    const names = Array.from({ length: steps }, (_, step) => nearestTown(tisza, vertexAt(routeOf(tisza), step)));
    expect(names.filter((name, step) => name !== names.at(step - 1))).toHaveLength(tisza.towns.length);
  });
});

it("draws spans on the route, as long as they are", () => {
  fc.assert(
    fc.property(anySpans, (spans) => {
      const lines = spanLines(velence, spans);
      const drawnM = lines.reduce((sum, line) => sum + lengthOf(line), 0);
      expect(Math.abs(drawnM - (progressOf(velence, spans).coveredKm / 28.9) * stepCount * route.stepM)).toBeLessThan(
        1,
      );
      for (const point of lines.flat()) expect(distanceToRoute(route, point)).toBeLessThan(6);
    }),
    { seed: 2, numRuns: 50 },
  );
});

it("dates a step by its far end, in either direction, and by the earliest session", () => {
  const forwards = { fromIndex: 0, toIndex: 4, fromMs: 0, toMs: 4000 };
  const backwards = { fromIndex: 2, toIndex: 6, fromMs: 5000, toMs: 1000 };
  expect([...firstCoveredTimes(route, [forwards, backwards]).slice(0, 7)]).toEqual([
    1000,
    2000,
    3000,
    4000,
    3000,
    2000,
    Infinity,
  ]);
});

describe("coverage on a new route", () => {
  const redrawn = (start: number, backwards: boolean, northM: number) => {
    const moved = velence.waypoints.map((waypoint) => ({ ...waypoint, ...offsetBy(waypoint, northM, 0) }));
    const waypoints = [...moved.slice(start), ...moved.slice(0, start)];
    return { ...velence, routeVersion: 2, waypoints: backwards ? waypoints.reverse() : waypoints };
  };

  it("keeps its place and times, whatever the new line's start and direction", () => {
    fc.assert(
      fc.property(anySpans, fc.nat(velence.waypoints.length - 1), fc.boolean(), (spans, start, backwards) => {
        const lake = redrawn(start, backwards, 20);
        const carried = carrySpans(spans, velence, lake);
        expect(Math.abs(progressOf(lake, carried).coveredKm - progressOf(velence, spans).coveredKm)).toBeLessThan(0.2);
        const times = carryTimes(firstCoveredTimes(route, timed(spans)), velence, lake);
        expect(times.filter(Number.isFinite)).toHaveLength(stepsIn(carried));
        for (const step of carried.flatMap(({ fromIndex, toIndex }) => [fromIndex, toIndex - 1])) {
          expect(metresBetween(vertexAt(routeOf(lake), step), vertexAt(route, times[step] / 1000))).toBeLessThan(40);
        }
      }),
      { seed: 3, numRuns: 40 },
    );
  });

  it("gets no holes where the line has moved far", () => {
    const lake = redrawn(7, true, 900);
    expect(progressOf(lake, carrySpans([share(0, 1)], velence, lake)).coveredKm).toBe(28.9);
  });
});
