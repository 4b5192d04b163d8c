// The app starts on the database that release 0.1.0 wrote.
import { rows } from "@test/app";
import { expectInStep, launchOnline, onPhone } from "@test/online-app";
import { EMAIL, phoneOfRelease, rideTheRest, serverOfRelease } from "@test/release-0.1.0";

const server = serverOfRelease();
beforeEach(() => phoneOfRelease(server));

/** What no update may change, in the columns that 0.1.0 had. */
const finalRecords = () =>
  [
    "select id, state, started_at_ms, ended_at_ms, point_count, distance_m, moving_seconds from sessions where key < 3",
    `select measurement ->> 'trackerVersion', measurement ->> 'routeVersion', measurement ->> 'distanceM',
      measurement ->> 'movingSeconds', measurement -> 'coverage' from measurements where session_key < 3`,
    "select session_key, seq, time_ms, lat, lon, accuracy_m from fixes where session_key < 3 or seq < 94 order by 1, 2",
    "select id, status, completed_at_ms, covered_km, percent, distance_m from tours order by started_at_ms limit 1",
    "select medal_id, awarded_at_ms from medal_awards order by 1",
    "select tour_id, facts ->> 'name', facts ->> 'distanceM' from certificates where serial = 'VEL-2026-0001'",
    "select challenge_id, confirmed ->> 'code', confirmed ->> 'status' from coupons",
    "select email, display_name, certificate_name from profiles",
  ].map(rows);

const statuses = () => rows("select status from tours").map(({ status }) => status);

test("it opens whole offline, with the open session where it was paused", async () => {
  const stored = finalRecords();
  expect(stored.map((table) => table.length)).toEqual([2, 2, 489, 1, 5, 1, 1, 1]);
  const app = await launchOnline(server);

  expect(finalRecords()).toEqual(stored);
  expect(app.shown("openRecording")).toMatchObject({ state: "paused", lakeId: "velence", mode: "bike" });
  expect(app.shown("liveReading").distanceM / 1000).toBeCloseTo(5, 1);
  expect(app.shown("liveProgress").coveredKm).toBeCloseTo(19.5, 0);
  expect(rows("select covered_km from tours where status = 'active'")[0].covered_km).toBeCloseTo(14.5, 0);

  const shop = { name: "Minta Fagyizó", address: "Velence", lat: 47.239, lon: 18.655 };
  expect(onPhone(app.currentUserId()).coupons).toMatchObject([
    { partner: { ...shop, locations: [shop], offer: null, sample: true }, redeemedLocation: shop },
  ]);

  const { getCachedAnswer } = require("@/data/cached-answers");
  const { answerKey } = require("@/services/server-data");
  const cached = (name) => app.read((db) => getCachedAnswer(db, app.currentUserId(), answerKey(name, {})));
  expect((await cached("listFriends")).value.friends).toMatchObject([{ displayName: "Bence" }]);
  expect((await cached("listPlans")).value.plans).toMatchObject([{ note: "Találkozó a hídnál" }]);
});

test("the open session completes the tour offline, and the updated server confirms it", async () => {
  const stored = finalRecords();
  const app = await launchOnline(server);
  await rideTheRest(app);
  await app.finish();
  await app.quiet();

  expect(statuses()).toEqual(["completed", "completed"]);
  expect(rows("select distance_m from sessions where key = 3")[0].distance_m / 1000).toBeCloseTo(14.5, 0);
  expect(onPhone(app.currentUserId()).certificates.map(({ serial }) => serial)).toEqual([null, "VEL-2026-0001"]);

  await app.reconnect();
  const { certificates } = await expectInStep(server, EMAIL);
  expect(certificates.map(({ serial }) => serial)).toEqual([
    expect.stringMatching(/^VEL-2026-0002-\w{4}$/),
    "VEL-2026-0001",
  ]);
  expect(statuses()).toEqual(["completed", "completed"]);
  expect(finalRecords()).toEqual(stored);
});
