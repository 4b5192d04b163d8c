// What once cost people their lap, played through the location task and against the real server.
import { offsetBy } from "@lake-trail/core/geo";
import { callsOf } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { alongRoute, launchHeadless, rows, travel, wait } from "@test/app";
import { shownNotifications } from "@test/fakes/expo-notifications";
import { killApp, phone, setAppState, setOnline } from "@test/fakes/phone";
import { BIKE, expectInStep, launchAsNewUser, launchOnline } from "@test/online-app";
import fc from "fast-check";

const MINUTE = 60_000;
const LAP_M = 29_100;
const server = serverForTests();

let app, email;
beforeEach(async () => {
  ({ app, email } = await launchAsNewUser(server));
  await app.startRecording(BIKE);
});

const stretch = (fromM, toM) => alongRoute({ fromM, lengthM: toM - fromM, speedKmh: 20, intervalSeconds: 10 });
const rest = (fromM, minutes) =>
  alongRoute({ fromM, lengthM: 0, intervalSeconds: 20, stops: [{ atM: 0, seconds: minutes * 60 }] });
const warnings = () => shownNotifications().filter(({ id }) => !/^velence|^completed/.test(id));

/** A minute's fixes to a batch, or less. */
async function inPocket(fixes) {
  setAppState("background");
  await travel(fixes, fixes[1].timeMs - fixes[0].timeMs > 10_000 ? 3 : 6);
}

async function takeOut() {
  setAppState("active");
  await app.quiet();
}

/** The phone's own result completes the lap, and the server comes to the same. */
async function expectCertificate() {
  await takeOut();
  setOnline(false);
  await app.finish();
  const { measurement } = rows("select * from measurements")[0];
  await app.reconnect();
  const { sessions, certificates } = await expectInStep(server, email);
  expect(sessions[0].measurement).toEqual(JSON.parse(measurement));
  expect(certificates).toMatchObject([{ serial: expect.any(String) }]);
}

test.each([
  ["Resume", 16_000],
  ["Finish", LAP_M],
])("6 km after a forgotten Resume are told of early, and counted at %s", async (button, toM) => {
  await inPocket(stretch(0, toM - 6000));
  await app.pauseRecording();
  await inPocket(rest(toM - 6000, 45));
  const leftAtMs = Date.now();
  await inPocket(stretch(toM - 6000, toM));
  expect(warnings()).toMatchObject([{ title: "Forgot to resume?", vibrates: true }]);
  expect(warnings()[0].atMs - leftAtMs).toBeGreaterThan(0);
  expect(warnings()[0].atMs - leftAtMs).toBeLessThanOrEqual(2 * MINUTE);

  await takeOut();
  expect(Math.abs((await app.resumeRecording()) - 6000)).toBeLessThan(200);
  expect(app.shown("openRecording").state).toBe("paused");
  if (button === "Resume") {
    await app.recorder.resume(true);
    await inPocket(stretch(toM, LAP_M));
    expect(shownNotifications().at(-1).title).toBe("You have gone round the lake!");
  } else await app.recorder.countPause();
  await expectCertificate();
});

describe("a pause that did not see 5 km of the route, as on a train,", () => {
  beforeEach(async () => {
    await inPocket(stretch(0, 2000));
    await app.pauseRecording();
  });
  const takeTrain = () => jest.setSystemTime(Date.now() + 20 * MINUTE);

  test("has nothing to count", async () => {
    takeTrain();
    await inPocket(rest(7000, 2));
    await takeOut();
    expect([warnings(), await app.resumeRecording()]).toEqual([[], null]);
  });

  test("counts only what it saw, on the server too", async () => {
    for (const fromM of [2000, 8000]) {
      await inPocket(stretch(fromM, fromM + 1000));
      takeTrain();
    }
    await takeOut();
    expect(Math.abs((await app.resumeRecording()) - 2000)).toBeLessThan(100);
    await app.recorder.resume(true);
    await app.record({ fromM: 14_000, lengthM: 1000 });

    const { sessions, tours } = await expectInStep(server, email);
    expect(sessions[0].measurement.distanceM / 1000).toBeCloseTo(5, 0);
    expect(tours[0].km).toBeCloseTo(5, 0);
  });
});

test("after 3 hours and 6 minutes on a beach, the ride simply goes on", async () => {
  await inPocket(stretch(0, 10_000));
  await inPocket(rest(10_000, 186));
  await inPocket(stretch(10_000, LAP_M));

  expect(warnings()).toEqual([]);
  await expectCertificate();
});

test("a kill in mid-ride is told of, and bridged although the server has heard of it as a pause", async () => {
  await inPocket(stretch(0, 10_000));
  const killedAtMs = Date.now();
  killApp();
  phone.gpsRunning = false;
  jest.setSystemTime(killedAtMs + 9 * MINUTE);
  expect(warnings()).toMatchObject([{ id: "silence" }]);
  expect(warnings()[0].atMs - killedAtMs).toBeLessThanOrEqual(3 * MINUTE);

  app = await launchOnline(server);
  await wait(3000);
  await app.quiet();
  expect(JSON.parse(callsOf("uploadSession").at(-1).body).pauses).toEqual([{ fromMs: killedAtMs, toMs: null }]);
  await app.resumeRecording();
  expect(warnings()[0].dismissed).toBe(true);
  await inPocket(stretch(13_000, LAP_M));
  await expectCertificate();
});

test("a kill is bridged too if the OS restarts the task, and the user rides on and counts that at Finish", async () => {
  await inPocket(stretch(0, 10_000));
  jest.setSystemTime(Date.now() + 9 * MINUTE);
  launchHeadless();
  await inPocket(stretch(13_000, LAP_M));
  expect(warnings().map(({ id }) => id)).toEqual(["silence", "interrupted", "movedInPause"]);

  app = await launchOnline(server);
  await app.recorder.countPause();
  await expectCertificate();
});

test("after a lapsed sign-in it goes on, also through a restart, until another user signs in", async () => {
  phone.keychain.clear();
  app = await launchOnline(server);
  expect(app.currentUserId()).toBe("local");
  app = await launchOnline(server);
  const own = stretch(0, 1000);
  await travel(own);

  await app.signInAs();
  await travel(stretch(1000, 2000));
  expect([rows("select * from fixes").length, phone.gpsRunning]).toEqual([own.length, false]);
});

test.each(["recording", "paused"])("signing out while %s keeps the next user's way out of it", async (state) => {
  await travel(stretch(0, 1000));
  if (state === "paused") await app.pauseRecording();
  const own = rows("select * from fixes");
  await app.signOut();
  await app.quiet();
  expect(phone.gpsRunning).toBe(false);

  await app.signInAs();
  await app.ride({ fromM: 1000, lengthM: 1000 });
  expect([rows("select * from fixes where session_key = 1"), rows("select * from paused_fixes")]).toEqual([own, []]);
});

test("a pause follows the position anywhere, keeps it only on the route, and turns location off in the end", async () => {
  const ride = stretch(0, 3200);
  await travel(ride, 6);
  await app.pauseRecording();
  const hotel = offsetBy(ride.at(-1), 1500, -2000);
  await travel(rest(0, 170).map((fix) => ({ ...fix, ...hotel })));
  expect(app.shown("livePosition").lat).toBeCloseTo(hotel.lat, 5);
  expect([rows("select * from paused_fixes"), phone.gpsRunning]).toEqual([[], true]);

  await inPocket(rest(0, 20).map((fix) => ({ ...fix, ...hotel })));
  expect(warnings()).toMatchObject([{ title: "Your recording is still paused", vibrates: false }]);
  await takeOut();
  expect([app.shown("openRecording").notice.kind, phone.gpsRunning]).toEqual(["watchEnded", false]);
});

const pausePlan = fc.record({
  lengthM: fc.integer({ min: 60, max: 900 }),
  counted: fc.boolean(),
  mishap: fc.constantFrom("none", "sync", "kill", "lateBatch"),
});

/** Each pause ends in Resume, and the last in Finish. */
async function rideWithPauses(plans) {
  await app.startRecording(BIKE);
  const [counted, uncounted] = [[], []];
  let atM = 0;
  for (const [index, plan] of plans.entries()) {
    await travel(stretch(atM, (atM += 300)));
    await app.pauseRecording();
    const way = stretch(atM, (atM += plan.lengthM));
    (plan.counted ? counted : uncounted).push(...way.map((fix) => fix.timeMs));
    await travel(way, 4);
    if (plan.mishap === "sync") await app.sync();
    if (plan.mishap === "kill") app = await launchOnline(server);
    await wait(1000);
    if (index < plans.length - 1) await app.recorder.resume(plan.counted);
    else if (plan.counted) await app.recorder.countPause();
    if (plan.mishap === "lateBatch") await travel(way);
  }
  const id = await app.finish();
  await app.quiet();

  const gpx = await require("@/services/session-track").sessionGpx(id, "Ride");
  const sent = callsOf("uploadSession").flatMap(({ body }) => JSON.parse(body).points.map((point) => point.timeMs));
  const held = rows("select time_ms from fixes").map((row) => row.time_ms);
  const exported = [...gpx.matchAll(/<time>(.*?)<\/time>/g)].map(([, time]) => Date.parse(time));
  for (const times of [sent, held, exported]) {
    expect(uncounted.filter((timeMs) => times.includes(timeMs))).toEqual([]);
    expect(counted.filter((timeMs) => !times.includes(timeMs))).toEqual([]);
  }
  expect(rows("select * from paused_fixes")).toEqual([]);
}

test("the fixes of a pause are uploaded, exported and kept after Finish only if the user counts them", () =>
  fc.assert(fc.asyncProperty(fc.array(pausePlan, { minLength: 1, maxLength: 4 }), rideWithPauses), {
    seed: 20270106,
    numRuns: Number(process.env.PROPERTY_RUNS ?? 8),
    endOnFailure: true,
  }));
