import { metresBetween, offsetBy } from "@lake-trail/core/geo";
import fc from "fast-check";
import { bearingTo, boundsInView, cameraFollowing, isWithin, scaleBarM, spreadApart } from "../camera";

const start = { lat: 46.9, lon: 17.9 };
const metres = fc.integer({ min: -20_000, max: 20_000 });
const point = fc.tuple(metres, metres).map(([north, east]) => offsetBy(start, north, east));

test("a following map always shows the position and the way back, and comes to rest at once", () => {
  const size = fc.record({ width: fc.integer({ min: 320, max: 900 }), height: fc.integer({ min: 40, max: 1200 }) });
  const followed = fc.record({ position: point, wayBack: fc.option(point), heading: fc.option(fc.nat(360)) });
  fc.assert(
    fc.property(fc.array(fc.tuple(followed, size), { minLength: 1 }), (steps) => {
      let camera: any = null;
      for (const [now, view] of steps) {
        camera = cameraFollowing(camera, now, view, 6);
        const bounds = boundsInView(camera, view);
        expect([now.position, now.wayBack].filter((each) => each && !isWithin(bounds, each))).toEqual([]);
        expect(cameraFollowing(camera, now, view, 6)).toBe(camera);
        if (!now.wayBack) expect(camera.metresPerPoint).toBe(6);
      }
    }),
    { seed: 15, numRuns: 200 },
  );
});

test.each([null, start])("of 600 fixes on a straight ride, few move the map (way back: %j)", (wayBack) => {
  const cameras = new Set();
  let camera: any = null;
  for (let fix = 0; fix < 600; fix++) {
    const position = offsetBy(start, fix * 6, 0);
    camera = cameraFollowing(camera, { position, heading: 0, wayBack }, { width: 390, height: 400 }, 6);
    cameras.add(camera);
    if (!wayBack) expect(camera.lat).toBeGreaterThan(position.lat);
  }
  expect(cameras.size).toBeLessThan(15);
});

test("bearings run clockwise from north, and a scale bar has a round length", () => {
  const steps = [
    [9, 0],
    [0, 9],
    [-9, 0],
    [9, -9],
  ];
  expect(steps.map(([north, east]) => Math.round(bearingTo(start, offsetBy(start, north, east))))).toEqual([
    0, 90, 180, 315,
  ]);
  expect([0.5, 3, 6, 10, 225].map(scaleBarM)).toEqual([50, 200, 500, 1000, 20_000]);
});

test("pins on one spot are parted, and one that stands clear stays", () => {
  const clear = offsetBy(start, 500, 0);
  const [a, b, c] = spreadApart([start, start, clear], 100);
  expect(metresBetween(a, b)).toBeCloseTo(100, 0);
  expect(metresBetween(c, clear)).toBeCloseTo(0);
});
