import { createHash } from "node:crypto";
import { expect, it } from "vitest";
import { BUNDLED_LAKE_VERSIONS, BUNDLED_LAKES, isImportedRoute, nextImportedRoute, routeInForce, routeOf } from "..";

const fingerprintOf = (lake) => createHash("sha256").update(JSON.stringify(lake.waypoints)).digest("hex").slice(0, 16);

// Stored coverage counts steps along these lines. A better line gets a new version, and a new row here.
it("keeps every route that users' progress refers to", () => {
  expect(
    BUNDLED_LAKE_VERSIONS.map((lake) => [lake.id, lake.routeVersion, fingerprintOf(lake), routeOf(lake).stepCount]),
  ).toEqual([
    ["velence", 1, "cd92d13d70846b1c", 2896],
    ["balaton", 1, "d93fb0b861920d5a", 19753],
    ["tisza", 1, "5a062a10782be352", 6227],
    ["velence", 2000, "983f480c72c06291", 2933],
  ]);
});

it("gives no bundled route or places a number that an import can have", () => {
  expect(BUNDLED_LAKE_VERSIONS.filter(({ routeVersion }) => isImportedRoute(routeVersion))).toEqual([]);
  expect(Object.values(BUNDLED_LAKES).map(({ placesVersion }) => placesVersion)).toEqual([1, 1, 1]);
  expect([1, 2, 2000, 2001, 2999].map(nextImportedRoute)).toEqual([2, 3, 2001, 2002, 3001]);
});

it.each([
  [[1], 1],
  [[1, 2000], 2000],
  [[3000, 1, 2000], 3000],
  [[1, 2, 3, 2000], 3],
  [[1, 2, 2000, 2001, 3000], 2001],
])("of the routes %j, %i is in force", (versions, inForce) => {
  expect(routeInForce(versions)).toBe(inForce);
});
