import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { inOrderAhead, metresToCover, type RoutePosition, routePositionOf } from "..";
import { type LatLon, metresBetween, offsetBy, pointBetween } from "../../geo";
import { BUNDLED_LAKES, type Lake, routeOf } from "../../lakes";
import { pathAlongRoute, RECEPTION, simulateFixes } from "../../simulation";

const { tisza } = BUNDLED_LAKES;

/** Measures on the waypoints' own line, and so shares nothing with the resampled route. */
function drawnLine({ waypoints }: Lake) {
  const marks: (LatLon & { atM: number })[] = [];
  let lengthM = 0;
  waypoints.forEach((from, leg) => {
    const to = waypoints[(leg + 1) % waypoints.length];
    const legM = metresBetween(from, to);
    for (let m = 0; m < legM; m += 10) marks.push({ ...pointBetween(from, to, m / legM), atM: lengthM + m });
    lengthM += legM;
  });
  const markOf = (point: LatLon) =>
    marks.reduce((best, mark) => (metresBetween(mark, point) < metresBetween(best, point) ? mark : best)).atM;
  return { lengthM, markOf };
}

function followed(lake: Lake, points: LatLon[]): RoutePosition {
  return points.reduce<RoutePosition | null>((last, point) => routePositionOf(routeOf(lake), point, [], last), null)!;
}

describe.each(Object.values(BUNDLED_LAKES))("at $name", (lake) => {
  it("towns lie within 2 % of the drawn line's distance: either way, over the seam, turned round, out of a pocket", () => {
    const { lengthM, markOf } = drawnLine(lake);
    const townMarks = new Map(lake.towns.map((town) => [town, markOf(town)]));
    const trips = fc.record({
      fromM: fc.oneof(fc.integer({ min: -1500, max: 1500 }), fc.nat(Math.floor(lengthM))),
      backwards: fc.boolean(),
      backM: fc.constantFrom(0, 400),
    });
    fc.assert(
      fc.property(trips, ({ fromM, backwards, backM }) => {
        const out = backwards ? -1 : 1;
        const back = pathAlongRoute(lake, { fromM: fromM + out * 1500, lengthM: backM, backwards: !backwards });
        const path = [...pathAlongRoute(lake, { fromM, lengthM: 1500, backwards }), ...back];
        const fixes = simulateFixes({ path, speedKmh: 18, startMs: 0 });
        const [endM, direction] = [fromM + out * (1500 - backM), backM ? -out : out];

        for (const position of [followed(lake, fixes), routePositionOf(routeOf(lake), fixes.at(-1)!, fixes)]) {
          expect(position.direction).toBe(direction);
          for (const { item, metres } of inOrderAhead(routeOf(lake), position, lake.towns)) {
            const trueM = ((townMarks.get(item)! - endM) * direction + 2 * lengthM) % lengthM;
            // The position moves in steps, which is all of the error close by.
            if (trueM < 60 || trueM > lengthM - 60) continue;
            expect(Math.abs(metres - trueM)).toBeLessThan(Math.max(60, 0.02 * trueM));
          }
        }
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  it.each([1, -1])("a whole lap in direction %i never seems to turn round", (direction) => {
    const path = pathAlongRoute(lake, { backwards: direction < 0 });
    for (let seed = 1; seed <= 5; seed++) {
      const fixes = simulateFixes({
        path,
        seed,
        speedKmh: 20,
        startMs: 0,
        intervalSeconds: 3,
        reception: RECEPTION.pocket,
      });
      let position: RoutePosition | null = null;
      const directions = fixes.map((fix) => (position = routePositionOf(routeOf(lake), fix, [], position)).direction);
      expect(new Set(directions.slice(20))).toEqual(new Set([direction]));
    }
  });
});

it("has no direction at rest, and keeps the one that it has on a detour", () => {
  const path = pathAlongRoute(tisza, { fromM: 20_000, lengthM: 500 });
  const rest = { path: [path[0]], stops: [{ atM: 0, seconds: 900 }], reception: RECEPTION.pocket };
  expect(followed(tisza, simulateFixes({ ...rest, speedKmh: 5, startMs: 0 })).direction).toBeNull();
  const detour = [...path, offsetBy(path.at(-1)!, -500, 1000), offsetBy(path[0], 0, 1000)];
  expect(followed(tisza, simulateFixes({ path: detour, speedKmh: 5, startMs: 0 })).direction).toBe(1);
});

describe("the way to a medal or the finish", () => {
  const route = routeOf(tisza);
  const covered = [
    { fromIndex: 100, toIndex: 1000 },
    { fromIndex: 1200, toIndex: 1500 },
  ];
  const stepsToGo = (index: number, direction: 1 | -1, steps: number, onSideWay = false) =>
    Math.round(metresToCover(route, covered, { index, direction, onSideWay }, steps)! / route.stepM);

  it("takes in the covered route on the way, in either direction", () => {
    expect(stepsToGo(1000, 1, 150)).toBe(150);
    expect(stepsToGo(1000, 1, 250)).toBe(550);
    expect(stepsToGo(1000, -1, 250)).toBe(1150);
  });

  it("counts what the user has just passed, and what a side way will cover, but not what was skipped", () => {
    expect(stepsToGo(1010, 1, 150)).toBe(140);
    expect(stepsToGo(1100, 1, 150, true)).toBe(50);
    expect(stepsToGo(1100, 1, 150)).toBe(450);
  });
});
