import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { callsOf, duringNext, failOnce, network, refusal } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { apiUser } from "@test/api/users";
import { alongRoute, launchHeadless, newPhone, rows, travel } from "@test/app";
import { setOnline } from "@test/fakes/phone";
import { expectInStep, launchOnline, onPhone, syncStates } from "@test/online-app";

const server = serverForTests();
let app, email;

beforeEach(async () => {
  newPhone();
  app = await launchOnline(server);
  email = await app.signInAs();
});

async function record(stretch) {
  await app.ride(stretch);
  const id = await app.finish();
  await app.quiet();
  return id;
}

async function reconnect() {
  setOnline(true);
  await app.quiet();
}

test("a name edited during a round reaches the server before the Finish that prints it", async () => {
  setOnline(false);
  await record({ lengthM: 500 });
  await record({ lengthM: 29_000 });
  expect(onPhone(app.currentUserId())).toMatchObject({ certificates: [{ serial: null }], coupons: [null] });
  duringNext("uploadSession", () => app.rename("Anna", "Kőszegi Anna"));
  await reconnect();
  expect((await expectInStep(server, email)).certificates).toMatchObject([{ facts: { name: "Kőszegi Anna" } }]);
});

test("a pending certificate stays as it is while only the tour's earlier sessions have got through", async () => {
  setOnline(false);
  await record({ lengthM: 500 });
  const last = await record({ lengthM: 29_000 });
  const pending = rows("select * from certificates");
  network.fault = (call) => call.body?.includes(last) && "down";
  await reconnect();
  expect([syncStates(), pending.length]).toEqual([["synced", "local"], 1]);
  expect(rows("select * from certificates")).toEqual(pending);
});

test("an edit made while the profile is on its way is not lost, and another phone's edit arrives", async () => {
  duringNext("updateMe", () => app.rename("Third"));
  await app.rename("Second");
  await app.quiet();
  const other = await apiUser(server, undefined, email);
  expect(await other.call("getMe")).toMatchObject({ displayName: "Third" });
  await other.call("updateMe", { body: { displayName: "Fourth" } });
  await app.sync();
  expect(rows("select display_name from profiles")).toEqual([{ display_name: "Fourth" }]);
});

test("a name that the server refuses is reported, and holds up no session", async () => {
  network.fault = (call) => call.name === "updateMe" && refusal("invalid_request");
  await app.rename("Second");
  await record({ lengthM: 500 });
  expect([syncStates(), rows("select display_name from profiles")]).toEqual([["synced"], [{ display_name: "Anna" }]]);
  expect(app.store.get(require("@/atoms/message").messageAtom).text).toMatch(/did not accept your new name/);
});

test("fixes that arrive during an upload leave the session unsynced, and a discard during one holds", async () => {
  await app.ride({ lengthM: 500 });
  duringNext("uploadSession", () => travel(alongRoute({ fromM: 500, lengthM: 20 })));
  await app.sync();
  expect(syncStates()).toEqual(["local"]);

  duringNext("uploadSession", () => app.discardRecording());
  await app.sync();
  expect(await expectInStep(server, email)).toMatchObject({ sessions: [], tours: [] });
});

test("a tour started after abandoning one during an upload is a tour of its own", async () => {
  setOnline(false);
  await record({ lengthM: 500 });
  duringNext("uploadSession", async () => {
    await app.abandonTour(rows("select id from tours")[0].id);
    await app.ride({ fromM: 9000, lengthM: 500 });
    await app.finish();
  });
  await reconnect();
  const { tours } = await expectInStep(server, email);
  expect(tours.map((tour) => tour.status).sort()).toEqual(["abandoned", "active"]);
});

test("a refused session keeps its reason and its points, blocks no other, and is tried again on request", async () => {
  setOnline(false);
  await record({ lengthM: 500 });
  await record({ fromM: 500, lengthM: 500 });
  failOnce("uploadSession", refusal("session_conflict"));
  await reconnect();
  await app.sync();
  expect([syncStates(), app.failure()]).toEqual([["refused", "synced"], null]);
  expect(JSON.parse(rows("select refusal from sessions")[0].refusal)).toMatchObject({ code: "session_conflict" });

  await app.sync({ retryRefused: true });
  expect((await expectInStep(server, email)).sessions).toHaveLength(2);
});

test("a session from a clock that ran fast is refused, and passes by itself once its time has come", async () => {
  setOnline(false);
  const rightMs = Date.now();
  await record({ lengthM: 5000 });
  const laterMs = Date.now();
  jest.setSystemTime(rightMs);
  await reconnect();
  expect(syncStates()).toEqual(["refused"]);
  jest.setSystemTime(laterMs);
  await app.sync();
  expect(syncStates()).toEqual(["synced"]);
});

test("a session that makes the server fail holds up only its own circuit", async () => {
  setOnline(false);
  const poisoned = await record({ lengthM: 500 });
  await record({ fromM: 500, lengthM: 500 });
  await app.startRecording({ lakeId: "velence", mode: "walk" });
  await app.finish();
  network.fault = (call) => call.body?.includes(poisoned) && refusal("internal");
  await reconnect();
  expect([syncStates(), app.failure().code]).toEqual([["local", "local", "synced"], "internal"]);
});

describe("a new route", () => {
  const { velence } = BUNDLED_LAKES;
  const percent = () => rows("select percent from tours")[0].percent;

  test("is fetched once, and progress carries over, even if the route's download fails at first", async () => {
    await record({ lengthM: 6000 });
    const before = percent();
    await server.publishRoute({ ...velence, waypoints: [...velence.waypoints].reverse() });
    failOnce("getLake", "down");
    await record({ lengthM: 6000 });
    expect(percent()).toBe(before);

    await app.sync();
    await app.sync();
    expect(app.store.get(require("@/atoms/lakes").lakesAtom).velence.routeVersion).toBe(velence.routeVersion + 1);
    expect(callsOf("getLake")).toHaveLength(2);
    expect(Math.abs(percent() - before)).toBeLessThanOrEqual(1);
    await expectInStep(server, email);
  });

  test("that comes with an update of the app carries progress over too, offline", async () => {
    setOnline(false);
    await record({ lengthM: 6000 });
    const [before] = rows("select percent, covered from tours");
    launchHeadless();
    const waypoints = [...velence.waypoints].reverse();
    const bundled = require("@lake-trail/core/lakes").BUNDLED_LAKES;
    bundled.velence = { ...velence, waypoints, routeVersion: velence.routeVersion + 1 };
    await require("@/services/storage").openStorage();
    expect(rows("select covered from tours")[0].covered).not.toBe(before.covered);
    expect(Math.abs(percent() - before.percent)).toBeLessThanOrEqual(1);
  });

  test("on which a lap falls short leaves the tour active, with nothing pending for ever", async () => {
    setOnline(false);
    await record({ lengthM: 29_000 });
    const detour = velence.waypoints.map((point, at) =>
      at >= 10 && at < 20 ? { ...point, lat: point.lat + 0.02 } : point,
    );
    await server.publishRoute({ ...velence, waypoints: detour });
    await reconnect();
    const held = onPhone(app.currentUserId());
    expect(held).toMatchObject({ tours: [{ status: "active" }], certificates: [], coupons: [] });
    expect(held.medals).toHaveLength(5);
  });
});

test("a pull that was under way cannot make a redeemed coupon usable again", async () => {
  failOnce("pull", "down");
  await record({ lengthM: 29_000 });
  const [stored] = await app.read((db) => require("@/data/awards").listCoupons(db, app.currentUserId()));
  duringNext("pull", () => require("@/services/coupons").redeemCoupon(stored, stored.confirmed));
  await app.sync();
  expect(onPhone(app.currentUserId()).coupons).toMatchObject([{ status: "redeemed" }]);
});
