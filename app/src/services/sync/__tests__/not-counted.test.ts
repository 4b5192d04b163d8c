import { MS_PER_HOUR } from "@lake-trail/core/calendar";
import { callsOf, failOnce, network, refusal } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { apiUser } from "@test/api/users";
import { alongRoute, rows, travel } from "@test/app";
import { phone, setOnline } from "@test/fakes/phone";
import { BIKE, expectInStep, launchAsNewUser, signInOnAnotherPhone, syncStates } from "@test/online-app";
import { newTour, ride, upload } from "../../../../../backend/test/rides";

const server = serverForTests();
const LAP = { lengthM: 29_100, intervalSeconds: 20 };
const reasons = () => rows("select refusal from sessions order by key").map((row) => JSON.parse(row.refusal)?.code);
const awardCounts = () =>
  ["medal_awards", "certificates", "coupons"].map((name) => rows(`select * from ${name}`).length);
const tours = () => rows("select status, percent from tours order by started_at_ms");

beforeEach(() => server.setProduction(true));

test("a mocked lap stays with its reason, also on a new phone, and leaves no award behind", async () => {
  const { app, email } = await launchAsNewUser(server);
  phone.os = "android";
  setOnline(false);
  await app.startRecording(BIKE);
  const fixes = alongRoute({ ...LAP, speedKmh: 20 }).map((fix) => ({ ...fix, mocked: true }));
  await travel(fixes, 500);
  await app.finish();
  expect(awardCounts()).toEqual([5, 1, 1]);

  await app.reconnect();
  expect([reasons(), awardCounts(), tours()]).toEqual([
    ["mocked_fixes"],
    [0, 0, 0],
    [{ status: "active", percent: 0 }],
  ]);
  await expectInStep(server, email);
  await signInOnAnotherPhone(server, email);
  expect(reasons()).toEqual(["mocked_fixes"]);
});

test("a lap in hours that another tour has earned loses its pending awards, and the other keeps its own", async () => {
  const { app, email } = await launchAsNewUser(server);
  const start = Date.now();
  setOnline(false);
  await app.record(LAP);
  setOnline(true);
  failOnce("uploadSession", "down");
  await app.quiet();
  const elsewhere = ride({ start, tour: newTour("tisza"), lengthM: 29_000, intervalSeconds: 20 });
  await upload(await apiUser(server, undefined, email), elsewhere);

  await app.sync();
  expect(reasons()).toEqual(["time_earned", undefined]);
  expect(awardCounts()).toEqual([2, 0, 0]);
  await expectInStep(server, email);
});

test.each([
  [0, [{ status: "active", percent: 0 }]],
  [
    1000,
    [
      { status: "abandoned", percent: 0 },
      { status: "active", percent: 3 },
    ],
  ],
])("a lap that is refused as too old leaves no award pending (%i m ridden since)", async (nextM, expected) => {
  const { app } = await launchAsNewUser(server);
  setOnline(false);
  await app.record(LAP);
  if (nextM) await app.record({ lengthM: nextM });
  failOnce("uploadSession", refusal("session_too_old"));
  await app.reconnect();
  expect([reasons()[0], awardCounts(), tours()]).toEqual(["session_too_old", [0, 0, 0], expected]);
});

test("past the allowance the phone still pulls, waits as long as it is told to, and loses nothing", async () => {
  const { app, email } = await launchAsNewUser(server);
  failOnce("uploadSession", refusal("rate_limited", (5 * MS_PER_HOUR) / 1000));
  await app.record(LAP);
  expect([syncStates(), awardCounts(), app.failure().code]).toEqual([["local"], [5, 1, 1], "rate_limited"]);
  const names = network.calls.map(({ name }) => name);
  expect(names.slice(names.indexOf("uploadSession"))).toContain("pull");

  await jest.advanceTimersByTimeAsync(4 * MS_PER_HOUR);
  expect(callsOf("uploadSession")).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(MS_PER_HOUR);
  await app.quiet();
  expect((await expectInStep(server, email)).certificates).toHaveLength(1);
});
