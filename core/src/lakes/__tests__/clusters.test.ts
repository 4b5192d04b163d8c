import fc from "fast-check";
import { expect, test } from "vitest";
import { metresBetween, offsetBy } from "../../geo";
import { BUNDLED_LAKES, groupNearby, turnOffFor, routeOf, shorterArc } from "..";

const { balaton } = BUNDLED_LAKES;
const route = routeOf(balaton);
const byRouteM = (a, b) => Math.abs(shorterArc(route, turnOffFor(route, a), turnOffFor(route, b))) * route.stepM;

const metres = fc.integer({ min: -3000, max: 3000 });
// Round the Tihany ferry, where the two shores are nearest.
const point = fc.tuple(metres, metres).map(([north, east]) => offsetBy({ lat: 46.9, lon: 17.89 }, north, east));

test("each place joins one group within the radius, and no two pins of one shore are closer than it", () => {
  const places = fc.array(point, { maxLength: 150, size: "max" });
  fc.assert(
    fc.property(places, fc.integer({ min: 20, max: 2000 }), (points, radiusM) => {
      const groups = groupNearby(route, points, radiusM);
      expect(groups.flat()).toHaveLength(points.length);
      expect(new Set(groups.flat())).toEqual(new Set(points));
      groups.forEach(([first, ...rest], index) => {
        const onItsShore = (other) => byRouteM(first, other) <= 1.5 * radiusM + 2000;
        const toMembers = rest.map((member) => metresBetween(first, member));
        const pins = groups.slice(0, index).map(([other]) => other);
        const toPins = pins.filter(onItsShore).map((other) => metresBetween(first, other));
        expect(rest.every(onItsShore)).toBe(true);
        expect(Math.max(0, ...toMembers)).toBeLessThan(radiusM * 1.01);
        expect(Math.min(...toPins)).toBeGreaterThan(radiusM * 0.99);
      });
    }),
    { seed: 6, numRuns: 50 },
  );
});

test.each([8700, 12_300, 17_400])("with all Balaton in view, at %i m, each shore keeps its own places", (radiusM) => {
  const groups = groupNearby(route, balaton.places, radiusM);
  const groupsWith = (towns: RegExp) => groups.filter((group) => group.some(({ name }) => towns.test(name)));
  const north = groupsWith(/Badacsony|Révfülöp|Zánka|Balatonszepezd|Tihany|Balatonfüred/);
  const south = groupsWith(/Fonyód|Balatonboglár|Balatonlelle|Balatonföldvár|Szántód|Zamárdi/);
  expect(Math.min(north.length, south.length)).toBeGreaterThan(1);
  expect(north.filter((group) => south.includes(group))).toEqual([]);
});
