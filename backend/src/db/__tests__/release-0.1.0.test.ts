// A server starts on the database that release 0.1.0 wrote. The tests follow on from one another.
import { pathAlongRoute, simulateFixes } from "@lake-trail/core/simulation";
import { readFileSync } from "node:fs";
import { beforeAll, expect, test } from "vitest";
import { download, restore, ride, sessionOf, upload } from "../../../test/rides";
import { testServer } from "../../../test/server";

const server = testServer({
  dump: readFileSync(new URL("../../../../fixtures/0.1.0/server.sql", import.meta.url), "utf8"),
});
const RESUMED_MS = Date.parse("2026-06-08T08:00:00Z");
const FINISHED = [
  { state: "finished", pointCount: 263, measurement: { trackerVersion: 2, distanceM: 28985.4, movingSeconds: 5240 } },
  { state: "finished", pointCount: 132, measurement: { trackerVersion: 2, distanceM: 14413.2, movingSeconds: 2620 } },
];
const CERTIFICATE = { serial: "VEL-2026-0001", facts: { name: "Kőrösi Anna", movingSeconds: 5211 } };
const SHOP = { name: "Minta Fagyizó", address: "Velence", lat: 47.239, lon: 18.655 };
const PARTNER = { ...SHOP, locations: [SHOP], offer: null, sample: true };
const COUPON = {
  challengeId: "complete-velence",
  code: "SNYRYURY",
  status: "redeemed",
  partner: PARTNER,
  redeemedLocation: SHOP,
};
let anna;

beforeAll(async () => {
  server.nowMs = Date.parse("2026-06-08T10:00:00Z");
  anna = await server.signIn(null, "anna@example.com");
});

async function records() {
  const all = await restore(anna);
  for (const list of [all.sessions, all.tours]) list.sort((a, b) => a.startedAtMs - b.startedAtMs);
  all.certificates.sort((a, b) => a.serial.localeCompare(b.serial));
  return all;
}

test("sessions, tracks, tours and awards are as they were stored", async () => {
  const { sessions, tours, medals, certificates, coupons } = await records();
  expect(sessions).toMatchObject([...FINISHED, { state: "paused", pointCount: 56 }]);
  for (const { id, pointCount } of sessions) expect(await download(anna, id)).toHaveLength(pointCount);
  expect(tours).toMatchObject([
    { status: "completed", coveredKm: 28.9, movingSeconds: 5240 },
    { status: "active", coveredKm: expect.closeTo(17.5, 0), movingSeconds: 3170 },
  ]);
  expect(medals.map(({ awardedAtMs }) => awardedAtMs).sort()).toEqual([
    1780726183353, 1780726957364, 1780728266455, 1780729573360, 1780730770091,
  ]);
  expect([certificates, coupons]).toMatchObject([[CERTIFICATE], [COUPON]]);
  const page = await (await fetch(`${server.url}/verify/g5AW9_6qw_DEBeMYmleyxQ`)).text();
  for (const text of [CERTIFICATE.serial, "Round trip from", "parts of the official length"])
    expect(page).toContain(text);
  expect(page).not.toContain("Bridged");
});

test("so are the profile, the friend, the plan, the partners and the leaderboard", async () => {
  expect((await anna.call("listPartners")).partners).toContainEqual({ challengeId: "complete-velence", ...PARTNER });
  expect(await anna.call("getMe")).toMatchObject({ displayName: "Anna", certificateName: "Kőrösi Anna" });
  expect((await anna.call("listFriends")).friends).toMatchObject([{ displayName: "Bence" }]);
  expect((await anna.call("listPlans")).plans).toMatchObject([
    { lakeId: "tisza", note: "Találkozó a hídnál", invitees: [{ displayName: "Bence", status: "pending" }] },
  ]);
  const board = await anna.call("getLeaderboard", { query: { lake: "velence", mode: "bike", period: "all" } });
  expect(board.rows).toMatchObject([{ rank: 1, displayName: "Anna", totalKm: 46.4 }]);
});

test("the open session is finished and completes the tour, and what was final stays", async () => {
  const before = await records();
  const [open, { id, lakeId, mode, startedAtMs }] = [before.sessions[2], before.tours[1]];
  const shown = await anna.call("getLake", { params: { id: lakeId }, query: { routeVersion: 1 } });
  const path = pathAlongRoute(shown, { fromM: 17_500, lengthM: 11_500 });
  const rest = simulateFixes({ path, speedKmh: 20, intervalSeconds: 10, startMs: RESUMED_MS + 1000 });
  const fixes = [...(await download(anna, open.id)), ...rest] as any;
  await upload(anna, {
    ...sessionOf({ id, lakeId, mode, startedAtMs, abandoned: false }, fixes),
    id: open.id,
    startedAtMs: open.startedAtMs,
    pauses: [{ fromMs: open.pauses[0].fromMs, toMs: RESUMED_MS }],
    routeVersion: 1,
  });

  const after = await records();
  expect(after.sessions.slice(0, 2)).toEqual(before.sessions.slice(0, 2));
  expect(after.sessions[2].state).toBe("finished");
  expect(after.sessions[2].measurement.distanceM / 1000).toBeCloseTo(14.5, 0);
  expect(after.tours).toMatchObject([{ status: "completed" }, { status: "completed" }]);
  expect(after.certificates).toMatchObject([
    before.certificates[0],
    { tourId: id, serial: expect.stringMatching(/^VEL-2026-0002-\w{4}$/) },
  ]);
  expect([after.medals, after.coupons]).toEqual([before.medals, before.coupons]);
});

test("the hours of a lap from before the upgrade earn nothing again", async () => {
  const [lap] = (await records()).sessions;
  const again = await upload(anna, ride({ start: lap.startedAtMs, intervalSeconds: 20 }));
  expect(again.records).toMatchObject({ sessions: [{ notCounted: { code: "time_earned" } }], certificates: [] });
});
