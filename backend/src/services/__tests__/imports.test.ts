import { evaluateTour } from "@lake-trail/core/awards";
import { offsetBy } from "@lake-trail/core/geo";
import { inCategory, MAX_PLACES, readLines, readPlaces, withImportedRoute } from "@lake-trail/core/imports";
import { BUNDLED_LAKES, routeOf } from "@lake-trail/core/lakes";
import { pathAlongRoute, simulateFixes } from "@lake-trail/core/simulation";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { newTour, restore, ride, upload } from "../../../test/rides";
import { testServer } from "../../../test/server";
import { storePlaces, storeRoute } from "../imports";

const SHARED_RIDE = join(import.meta.dirname, "../../../../../shared/lakes/rides/balaton-ride.csv");

const server = testServer();

const gpxOf = (line) =>
  `<gpx><trk><trkseg>${line.map(({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"/>`).join("")}</trkseg></trk></gpx>`;

function rideAlong(path, tour, start: string) {
  const fixes = simulateFixes({ path, speedKmh: 20, startMs: Date.parse(start), intervalSeconds: 5 });
  const points = fixes.map((fix, seq) => ({ ...fix, seq, mocked: false }));
  return { ...ride({ start, tour, lengthM: 0 }), points, pointCount: points.length, endedAtMs: fixes.at(-1)!.timeMs };
}

/** Rides 55 % of the bundled route, imports `line` turned to another start and direction, and rides the rest of that. */
async function importInMidTour(lakeId, line, { startShare, backwards }) {
  const bundled = BUNDLED_LAKES[lakeId];
  const { db } = server.context;
  await storeRoute(db, lakeId, bundled.waypoints, bundled.credits.route);
  const user = await server.signIn();
  const tour = newTour(lakeId);
  const lapM = routeOf(bundled).stepCount * routeOf(bundled).stepM;
  const first = ride({ start: "2027-06-10T06:00Z", tour, fromM: lapM * 0.8, lengthM: lapM * 0.55 });
  await upload(user, first);
  const before = await restore(user);

  const at = Math.floor(line.length * startShare);
  const turned = [...line.slice(at), ...line.slice(0, at + 1)];
  const { lake } = withImportedRoute(bundled, readLines(gpxOf(backwards ? turned.toReversed() : turned)));
  const { before: earlier, after } = await storeRoute(db, lakeId, lake.waypoints, "Survey");
  expect(await user.call("getLake", { params: { id: lakeId }, query: {} })).toEqual(after);

  const carried = await restore(user);
  expect(before.tours[0].coveredKm / bundled.routeLengthKm).toBeCloseTo(0.55, 2);
  expect(Math.abs(carried.tours[0].coveredKm - before.tours[0].coveredKm)).toBeLessThan(bundled.routeLengthKm * 0.03);
  const measurements = before.sessions.map(({ measurement }) => measurement);
  const onPhone = evaluateTour({ lake: after, mode: "bike", name: "", measurements, earlierLakes: [earlier] });
  expect(carried.tours[0].coveredKm).toBe(onPhone.coveredKm);
  expect(carried.medals).toEqual(before.medals);

  const nearest = ({ lat, lon }) => {
    const distances = line.map((point) => Math.hypot(point.lat - lat, point.lon - lon));
    return distances.indexOf(Math.min(...distances));
  };
  const [from, to, behind] = [first.points.at(-1), first.points[0], first.points.at(-100)].map(nearest);
  const onwards = (a, b) => (a <= b ? line.slice(a, b + 1) : [...line.slice(a), ...line.slice(0, b + 1)]);
  const rest = onwards(from, to).includes(line[behind]) ? onwards(to, from) : onwards(from, to);
  await upload(user, rideAlong(rest, tour, "2027-06-12T06:00Z"));
  const finished = await restore(user);
  expect(finished.tours[0].status).toBe("completed");
  expect(finished.medals).toHaveLength(5);
  expect(finished.certificates[0].facts.days.map(({ date }) => date)).toEqual(
    expect.arrayContaining(["2027-06-10", "2027-06-12"]),
  );
}

describe.each([
  { startShare: 0, backwards: false },
  { startShare: 0.37, backwards: true },
])("a route imported in mid-tour (%o)", (turn) => {
  it("keeps the progress and lets the tour be completed", async () => {
    const winding = pathAlongRoute(BUNDLED_LAKES.velence).map((point, at) =>
      offsetBy(point, 220 * Math.sin(at / 120), 90 * Math.cos(at / 70)),
    );
    await importInMidTour("velence", winding, turn);
  });

  it.skipIf(!existsSync(SHARED_RIDE))("does so too with a real ride round Balaton", async () => {
    const rows = readFileSync(SHARED_RIDE, "utf8").trim().split("\n").slice(1);
    const line = rows.map((row) => row.split(",").map(Number)).map(([lat, lon]) => ({ lat, lon }));
    await importInMidTour("balaton", line, turn);
  });
});

it("confirms a tour that a new route completes, and tells a phone that was up to date", async () => {
  const { waypoints } = BUNDLED_LAKES.velence;
  const { db } = server.context;
  // The earlier route has a detour of 2 km, which the rider leaves out.
  const detour = { ...waypoints[3], ...offsetBy(waypoints[3], 0, 1500) };
  await storeRoute(db, "velence", waypoints.toSpliced(4, 0, detour), "Detour");
  const user = await server.signIn();
  expect((await upload(user, ride({ start: "2027-06-10T06:00Z" }))).records.certificates).toEqual([]);
  const { cursor } = await user.call("pull", { query: {} });

  await storeRoute(db, "velence", waypoints, "Survey");
  const pulled = await user.call("pull", { query: { since: cursor } });
  expect(pulled.records).toMatchObject({ tours: [{ status: "completed" }], certificates: [{}], coupons: [{}] });
  expect((await user.call("pull", { query: { since: pulled.cursor } })).records.tours).toEqual([]);
});

it("imports at the same time all take effect, and a repeat makes no version", async () => {
  const { db } = server.context;
  const { waypoints, places } = BUNDLED_LAKES.tisza;
  await Promise.all([
    storeRoute(db, "tisza", waypoints, "A"),
    storePlaces(db, "tisza", places.slice(0, 2), "B"),
    storeRoute(db, "tisza", waypoints, "C"),
  ]);
  await storePlaces(db, "tisza", places.slice(0, 2), "B");
  const lake = await server.visitor().call("getLake", { params: { id: "tisza" }, query: {} });
  expect(lake).toMatchObject({ routeVersion: 3, placesVersion: 2 });
  expect(inCategory(lake.places, "beach")).toEqual(places.slice(0, 2));
});

describe("places", () => {
  const bundled = BUNDLED_LAKES.balaton;
  const importRows = async (rows: string[], credit: string) => {
    const { places } = readPlaces(["name,category,lat,lon", ...rows].join("\n"), bundled);
    return (await storePlaces(server.context.db, "balaton", places, credit)).after;
  };

  it("replace only the categories of their file, and each source keeps its credit while it has places", async () => {
    const first = await importRows(["Sirály,restaurant,46.9,18.05"], "Tpyo");
    expect(inCategory(first.places, "restaurant")).toMatchObject([{ name: "Sirály" }]);
    expect(inCategory(first.places, "beach")).toHaveLength(92);
    expect(inCategory(first.places, "sight")).toEqual(inCategory(bundled.places, "sight"));

    await importRows(["Sirály,restaurant,46.9,18.05"], "Guide");
    const last = await importRows(["Sirály,beach,46.9,18.05"], "County");
    expect(last.credits.places).toBe(`Guide; County; ${bundled.credits.places}`);
    expect(new Set(last.places.map(({ id }) => id)).size).toBe(last.places.length);
    expect(await importRows(["Sirály,restaurant,46.9,18.05"], "Guide")).toEqual(last);
  });

  it("stay within a lake's limit together with those that are kept", async () => {
    const rows = Array.from({ length: MAX_PLACES }, (_, at) => `Büfé ${at},restaurant,46.9,18.05`);
    await expect(importRows(rows, "Guide")).rejects.toThrow("would have over 10000 places");
  });
});
