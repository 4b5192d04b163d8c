import { boundsOf } from "@lake-trail/core/geo";
import { BUNDLED_LAKES, SHORES } from "@lake-trail/core/lakes";
import { cameraShowing, projection } from "@/utils/camera";
import { isInsideRing, overlap } from "@/utils/plane";
import { layOutTowns } from "../town-layout";

const lake = BUNDLED_LAKES.balaton;
const size = { width: 390, height: 570 };
const abbey = lake.places.find(({ name }) => name === "Tihanyi Apátság")!;

test("Tihany's abbey and name lie inside the route, on land", () => {
  const camera = { ...abbey, metresPerPoint: 12 };
  const toView = projection(lake.waypoints[0], camera, size);
  const { box } = layOutTowns({ lake, size, camera, pins: [] }).find(({ name }) => name === "Tihany")!;
  for (const spot of [toView(abbey), { x: box.x + box.width / 2, y: box.y + box.height / 2 }]) {
    expect(isInsideRing(lake.waypoints.map(toView), spot)).toBe(true);
    expect(isInsideRing(SHORES.balaton!.ring.map(toView), spot)).toBe(false);
  }
});

test("the whole lake names its main towns, and no name touches another", () => {
  const labels = layOutTowns({ lake, size, camera: cameraShowing(boundsOf(lake.waypoints), size), pins: [] });
  expect(labels.map(({ name }) => name)).toEqual(
    expect.arrayContaining(["Siófok", "Keszthely", "Balatonfüred", "Tihany"]),
  );
  expect(labels.filter((a) => labels.some((b) => a !== b && overlap(a.box, b.box)))).toEqual([]);
});
