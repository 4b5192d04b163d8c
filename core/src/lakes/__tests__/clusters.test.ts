import fc from "fast-check";
import { expect, test } from "vitest";
import { metresBetween, offsetBy } from "../../geo";
import { groupNearby } from "../clusters";

const metres = fc.integer({ min: -3000, max: 3000 });
const point = fc.tuple(metres, metres).map(([north, east]) => offsetBy({ lat: 47, lon: 18 }, north, east));

test("each place joins one group within the radius, and no two pins are closer than it", () => {
  const places = fc.array(point, { maxLength: 150, size: "max" });
  fc.assert(
    fc.property(places, fc.integer({ min: 20, max: 2000 }), (points, radiusM) => {
      const groups = groupNearby(points, radiusM);
      expect(groups.flat()).toHaveLength(points.length);
      expect(new Set(groups.flat())).toEqual(new Set(points));
      groups.forEach(([first, ...rest], index) => {
        const toMembers = rest.map((member) => metresBetween(first, member));
        const toPins = groups.slice(0, index).map(([other]) => metresBetween(first, other));
        expect(Math.max(0, ...toMembers)).toBeLessThan(radiusM * 1.01);
        expect(Math.min(...toPins)).toBeGreaterThan(radiusM * 0.99);
      });
    }),
    { seed: 6, numRuns: 50 },
  );
});
