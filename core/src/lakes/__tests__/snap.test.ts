import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { type LatLon, metresBetween, offsetBy } from "../../geo";
import { BUNDLED_LAKES, distanceToRoute, type Route, routeOf, snapToRoute, vertexAt } from "..";

const RUNS = { seed: 7, numRuns: 60 };
const { balaton, velence } = BUNDLED_LAKES;
const wiggly = Array.from({ length: 5000 }, (_, index) => {
  const angle = (index / 5000) * 2 * Math.PI;
  const radiusM = 4000 + 150 * Math.sin(angle * 60);
  const point = offsetBy(velence.waypoints[0], radiusM * Math.cos(angle), radiusM * Math.sin(angle));
  return { ...point, corridorM: index % 500 < 100 ? 600 : 150, approximate: false };
});

function byTryingAll(route: Route, point: LatLon, withinCorridor: boolean): number {
  let nearestM = Infinity;
  for (let index = 0; index < route.stepCount; index++) {
    const metres = metresBetween(point, vertexAt(route, index));
    if (!withinCorridor || metres <= route.lake.waypoints[route.legs[index]].corridorM)
      nearestM = Math.min(nearestM, metres);
  }
  return nearestM;
}

describe.each([
  ["Balaton", routeOf(balaton)],
  ["a route of 5,000 waypoints", routeOf({ ...velence, waypoints: wiggly })],
])("the index of %s", (_, route) => {
  it("snaps to the nearest vertex whose corridor holds the point", () => {
    const offset = fc.integer({ min: -400, max: 400 });
    const property = fc.property(fc.nat(route.stepCount - 1), offset, offset, (index, north, east) => {
      const point = offsetBy(vertexAt(route, index), north, east);
      const snap = snapToRoute(route, point);
      expect(snap ? metresBetween(point, vertexAt(route, snap.index)) : Infinity).toBeCloseTo(
        byTryingAll(route, point, true),
        0,
      );
    });
    fc.assert(property, RUNS);
  });

  it("knows the distance from anywhere on earth", () => {
    const property = fc.property(fc.integer({ min: -90, max: 90 }), fc.integer({ min: -180, max: 180 }), (lat, lon) => {
      expect(distanceToRoute(route, { lat, lon })).toBeCloseTo(byTryingAll(route, { lat, lon }, false), -1);
    });
    fc.assert(property, RUNS);
  });
});
