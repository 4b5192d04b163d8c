// A release brings a better route to a server that has been running an earlier one.
import { offsetBy } from "@lake-trail/core/geo";
import { BUNDLED_LAKE_VERSIONS, BUNDLED_LAKES, type Lake, withRoute, PLACE_CATEGORIES } from "@lake-trail/core/lakes";
import { pathAlongRoute, simulateFixes } from "@lake-trail/core/simulation";
import { eq } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";
import { newTour, restore, sessionOf, upload } from "../../../test/rides";
import { testServer } from "../../../test/server";
import { lakeVersions } from "../../db/schema";
import { addBundledRoute, seedCatalogue } from "../database";
import { storePlaces, storeRoute } from "../imports";

const server = testServer();
const first = BUNDLED_LAKE_VERSIONS.find(({ id }) => id === "velence")!;
const second = BUNDLED_LAKES.velence;
const third = withRoute(second, { routeVersion: 3000, waypoints: second.waypoints.toReversed(), credit: "Third" });
const survey = first.waypoints.map((point) => ({ ...point, ...offsetBy(point, 40, 0) })).toReversed();
const places = PLACE_CATEGORIES.map((wanted) => first.places.find(({ category }) => category === wanted)!);

const served = (routeVersion?: number) =>
  server.visitor().call("getLake", { params: { id: "velence" }, query: { routeVersion } });
const storedVersions = async () =>
  (await server.context.db.select().from(lakeVersions).where(eq(lakeVersions.lakeId, "velence")))
    .map(({ routeVersion }) => routeVersion)
    .sort((a, b) => a - b);
const upgrade = () => seedCatalogue(server.context.db);

function rideOn(lake: Lake, stretch = {}, tour = newTour()) {
  const startMs = Date.parse("2027-06-10T06:00Z");
  const fixes = simulateFixes({ path: pathAlongRoute(lake, stretch), speedKmh: 20, intervalSeconds: 10, startMs });
  return { ...sessionOf(tour, fixes), routeVersion: lake.routeVersion };
}

// Velence as 0.1.0 seeded it.
beforeEach(async () => {
  const { db, lakeCache } = server.context;
  await db.delete(lakeVersions).where(eq(lakeVersions.lakeId, "velence"));
  await db.insert(lakeVersions).values({ lakeId: "velence", routeVersion: 1, placesVersion: 1, lake: first });
  lakeCache.clear();
});

test("the new route comes into force, progress carries over and awards stay", async () => {
  const [halfWay, finisher] = [await server.signIn(), await server.signIn()];
  await upload(halfWay, rideOn(first, { lengthM: 14_500 }));
  await upload(finisher, rideOn(first));
  const before = [await restore(halfWay), await restore(finisher)];
  await upgrade();

  expect([await served(), await served(1)]).toEqual([second, first]);
  const after = [await restore(halfWay), await restore(finisher)];
  // The same stretch is 14,890 m of the new line's 29,330.
  expect(after[0].tours[0].coveredKm).toBeCloseTo(14.67, 1);
  expect({ ...after[0], tours: [] }).toEqual({ ...before[0], tours: [] });
  expect(after[1].certificates).toHaveLength(1);
  expect(after[1]).toEqual(before[1]);
});

test("a lap that only just completed the old route is confirmed when it arrives after the upgrade", async () => {
  await upgrade();
  const user = await server.signIn();
  // The gap lies where the new line is longest beside the old: on that, the lap is short of 98 %.
  const { records } = await upload(user, rideOn(first, { fromM: 2300, lengthM: 28_420 }));
  expect(records.tours[0].coveredKm).toBeLessThan(second.routeLengthKm * 0.98);
  expect(records).toMatchObject({ tours: [{ status: "completed" }], certificates: [{}], coupons: [{}] });
});

test("an imported route stays in force as the newest, under every later release, and keeps its old number too", async () => {
  const { db } = server.context;
  const { after: imported } = await storeRoute(db, "velence", survey, "Survey");
  const user = await server.signIn();
  await upload(user, rideOn(imported, { lengthM: 14_500 }));
  const before = await restore(user);

  await upgrade();
  expect(await served()).toEqual({ ...imported, routeVersion: 2001 });
  expect(await restore(user)).toEqual(before);
  await addBundledRoute(db, third);
  expect(await served()).toEqual({ ...imported, routeVersion: 3001 });
  expect(await restore(user)).toEqual(before);
  expect([await served(2), await served(2000), await served(3000)]).toEqual([imported, second, third]);
});

test("so does one that is imported after the upgrade", async () => {
  await upgrade();
  await storeRoute(server.context.db, "velence", survey, "Survey");
  await upgrade();
  expect(await served()).toMatchObject({ routeVersion: 2001, waypoints: survey });
  await addBundledRoute(server.context.db, third);
  expect(await served()).toMatchObject({ routeVersion: 3001, waypoints: survey });
});

test("imported places move on to each new bundled route", async () => {
  await storePlaces(server.context.db, "velence", places, "Tourist office");
  const withPlaces = (lake: Lake) => {
    return { ...lake, placesVersion: 2, places, credits: { ...lake.credits, places: "Tourist office" } };
  };
  await upgrade();
  expect(await served()).toEqual(withPlaces(second));
  await addBundledRoute(server.context.db, third);
  expect(await served()).toEqual(withPlaces(third));
});

test("processes that start together or again add each route once", async () => {
  await storeRoute(server.context.db, "velence", survey, "Survey");
  await Promise.all([upgrade(), upgrade(), upgrade()]);
  await upgrade();
  expect(await storedVersions()).toEqual([1, 2, 2000, 2001]);
});

test("a session from a phone with a later release is measured on the server's route", async () => {
  await upgrade();
  const { records } = await upload(await server.signIn(), rideOn(third));
  expect(records).toMatchObject({ sessions: [{ measurement: { routeVersion: 2000 } }], certificates: [{}] });
});
