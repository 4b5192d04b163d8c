import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { gapIfStartedAt, missingStretches, newGaps, pickUpSpot } from "..";
import { offsetBy } from "../../geo";
import { BUNDLED_LAKES, mergeSpans, routeOf, vertexAt } from "../../lakes";
import { pathAlongRoute, RECEPTION, simulateFixes } from "../../simulation";
import { createTracker } from "../../tracking";

const { tisza, velence } = BUNDLED_LAKES;
const route = routeOf(tisza);
const { stepCount } = route;
const spans = (...ends: [number, number][]) => mergeSpans(ends.map(([fromIndex, toIndex]) => ({ fromIndex, toIndex })));
const about = (metres: number) => expect.closeTo(metres, -1);

describe("a new gap", () => {
  const before = spans([100, 1000]);

  it("is not left by a first session, by going on from either end, or by a few metres", () => {
    expect(newGaps(route, [], before)).toEqual([]);
    expect(newGaps(route, [], spans([0, stepCount - 200]))).toEqual([]);
    expect(newGaps(route, before, spans([0, 2000]))).toEqual([]);
    expect(newGaps(route, before, spans([100, 1000], [1003, 2000]))).toEqual([]);
  });

  it("uses up the allowance together with the older ones, which are not new again", () => {
    const second = spans([100, 1000], [1040, 2000]);
    expect(newGaps(route, before, second)).toMatchObject([{ metres: about(400), allowanceLeftM: about(840) }]);
    expect(newGaps(route, second, [...second, ...spans([2090, 3000])])).toMatchObject([
      { metres: about(900), allowanceLeftM: about(-60) },
    ]);
  });

  it("is found within a first session, and across the seam", () => {
    const covered = spans([stepCount - 500, stepCount - 20], [20, 300]);
    expect(newGaps(route, [], covered)).toMatchObject([{ metres: about(400) }]);
    expect(newGaps(route, covered.slice(1), covered)).toMatchObject([{ metres: about(400) }]);
  });

  it("does not matter once the tour is complete", () => {
    expect(newGaps(route, before, spans([0, 1000], [1040, stepCount - 20]))).toEqual([]);
  });

  it("is left behind only by going on from it, even where it is the longer piece", () => {
    const covered = spans([0, 1000], [1100, 1120], [1160, stepCount]);
    expect(newGaps(route, spans([0, 1000], [1160, stepCount]), covered, vertexAt(route, 1122))).toMatchObject([
      { metres: about(400), leftBehind: false },
      { metres: about(1000), allowanceLeftM: about(240), leftBehind: true },
    ]);
    const walkingBack = spans([100, 1000], [1500, 1600]);
    expect(newGaps(route, before, walkingBack, vertexAt(route, 1498))).toMatchObject([{ leftBehind: false }]);
  });

  it("is never left behind on the way towards it, and always on the way from it", () => {
    const trips = fc.record({
      seed: fc.nat(),
      speedKmh: fc.integer({ min: 4, max: 35 }),
      towards: fc.boolean(),
      backwards: fc.boolean(),
    });
    fc.assert(
      fc.property(trips, ({ towards, backwards, ...trip }) => {
        // 700 m from either end of the covered route.
        const path = pathAlongRoute(tisza, {
          fromM: towards === backwards ? 10_700 : 300,
          lengthM: towards ? 900 : 250,
          backwards,
        });
        const tracker = createTracker({ mode: "bike", route });
        const told = new Set<number>();
        for (const fix of simulateFixes({ ...trip, path, startMs: 0, reception: RECEPTION.pocket })) {
          tracker.push(fix);
          const covered = mergeSpans([...before, ...tracker.read(fix.timeMs).covered]);
          for (const gap of newGaps(route, before, covered, tracker.lastSnap()))
            if (gap.leftBehind) told.add(gap.span.fromIndex);
        }
        expect(told.size).toBe(towards ? 0 : 1);
      }),
      { seed: 14, numRuns: 80 },
    );
  });

  it("is foreseen at the start, but not on covered route or far from the lake", () => {
    expect(gapIfStartedAt(tisza, before, vertexAt(route, 1040))).toMatchObject({ metres: about(400) });
    expect(gapIfStartedAt(tisza, before, vertexAt(route, 990))).toBeNull();
    expect(gapIfStartedAt(tisza, before, offsetBy(vertexAt(route, 1040), -20_000, 20_000))).toBeNull();
  });
});

it("picks up at the end of the covered route that is nearest to where the user left off", () => {
  const covered = spans([100, 900], [902, 1000]);
  expect(pickUpSpot(tisza, covered, vertexAt(route, 100))).toMatchObject(vertexAt(route, 100));
  expect(pickUpSpot(tisza, covered, vertexAt(route, 880))).toMatchObject(vertexAt(route, 1000));
  expect(pickUpSpot(tisza, [], vertexAt(route, 0))).toBeNull();
  expect(pickUpSpot(tisza, spans([50, stepCount]), vertexAt(route, 0))).toBeNull();
});

it("names apart the rest of the lake and two gaps on either side of one town", () => {
  const steps = routeOf(velence).stepCount;
  expect(
    missingStretches(velence, spans([steps - 90, steps - 80], [steps - 30, steps], [0, 60], [80, 90])),
  ).toMatchObject([
    { towns: ["Pákozd", "Gárdony", "Pákozd"] },
    { towns: ["Pákozd"], middle: { town: "Pákozd", towards: "Agárd", metres: about(690) } },
    { towns: ["Pákozd"], middle: { town: "Pákozd", towards: "Sukoró", metres: about(560) } },
  ]);
});
