import { createHash } from "node:crypto";
import { expect, it } from "vitest";
import { BUNDLED_LAKES, routeOf } from "..";

// Stored coverage counts steps along these lines, and imports number theirs from 2. A better line is imported.
it.each([
  ["balaton", "d93fb0b861920d5a", 19753],
  ["tisza", "5a062a10782be352", 6227],
  ["velence", "cd92d13d70846b1c", 2896],
])("keeps the route of %s that users' progress refers to", (id, fingerprint, stepCount) => {
  const lake = BUNDLED_LAKES[id];
  expect(lake.routeVersion).toBe(1);
  expect(createHash("sha256").update(JSON.stringify(lake.waypoints)).digest("hex").slice(0, 16)).toBe(fingerprint);
  expect(routeOf(lake).stepCount).toBe(stepCount);
});
