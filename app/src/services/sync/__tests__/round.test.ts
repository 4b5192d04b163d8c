import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { callsOf, duringNext, failOnce, network, refusal } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { apiUser } from "@test/api/users";
import { alongRoute, launchHeadless, rows, travel } from "@test/app";
import { phone, setAppState, setOnline } from "@test/fakes/phone";
import { expectInStep, launchAsNewUser, onPhone, signInOnAnotherPhone, syncStates } from "@test/online-app";

const server = serverForTests();
let app, email;

beforeEach(async () => {
  ({ app, email } = await launchAsNewUser(server));
});

test("a name edited during a round reaches the server before the Finish that prints it", async () => {
  setOnline(false);
  await app.record({ lengthM: 500 });
  await app.record({ lengthM: 29_000 });
  expect(onPhone(app.currentUserId())).toMatchObject({ certificates: [{ serial: null }], coupons: [null] });
  duringNext("uploadSession", () => app.rename("Anna", "Kőszegi Anna"));
  await app.reconnect();
  expect((await expectInStep(server, email)).certificates).toMatchObject([{ facts: { name: "Kőszegi Anna" } }]);
});

test("a pending certificate stays as it is while only the tour's earlier sessions have got through", async () => {
  setOnline(false);
  await app.record({ lengthM: 500 });
  const last = await app.record({ lengthM: 29_000 });
  const pending = rows("select * from certificates");
  network.fault = (call) => call.body?.includes(last) && "down";
  await app.reconnect();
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
  await app.record({ lengthM: 500 });
  duringNext("uploadSession", async () => {
    await app.abandonTour(rows("select id from tours")[0].id);
    await app.ride({ fromM: 9000, lengthM: 500 });
    await app.finish();
  });
  await app.reconnect();
  const { tours } = await expectInStep(server, email);
  expect(tours.map((tour) => tour.status).sort()).toEqual(["abandoned", "active"]);
});

test("a session from a clock that ran fast is refused, and passes by itself once its time has come", async () => {
  setOnline(false);
  const rightMs = Date.now();
  await app.record({ lengthM: 5000 });
  const laterMs = Date.now();
  jest.setSystemTime(rightMs);
  await app.reconnect();
  expect(syncStates()).toEqual(["refused"]);
  jest.setSystemTime(laterMs);
  await app.sync();
  expect(syncStates()).toEqual(["synced"]);
});

describe("a new route", () => {
  const { velence } = BUNDLED_LAKES;
  const percent = () => rows("select percent from tours")[0].percent;

  test("is fetched once, and progress carries over, even if the route's download fails at first", async () => {
    await app.record({ lengthM: 6000 });
    const before = percent();
    await server.publishRoute({ ...velence, waypoints: [...velence.waypoints].reverse() });
    failOnce("getLake", "down");
    await app.record({ lengthM: 6000 });
    expect(percent()).toBe(before);

    await app.sync();
    await app.sync();
    expect(app.store.get(require("@/atoms/app").lakesAtom).velence.routeVersion).toBe(velence.routeVersion + 1);
    expect(callsOf("getLake")).toHaveLength(2);
    expect(Math.abs(percent() - before)).toBeLessThanOrEqual(1);
    await expectInStep(server, email);
  });

  test("that comes with an update of the app carries progress over too, offline", async () => {
    setOnline(false);
    await app.record({ lengthM: 6000 });
    const [before] = rows("select percent, covered from tours");
    launchHeadless();
    const waypoints = [...velence.waypoints].reverse();
    const bundled = require("@lake-trail/core/lakes").BUNDLED_LAKES;
    bundled.velence = { ...velence, waypoints, routeVersion: velence.routeVersion + 1 };
    await require("@/services/storage").openStorage();
    expect(rows("select covered from tours")[0].covered).not.toBe(before.covered);
    expect(Math.abs(percent() - before.percent)).toBeLessThanOrEqual(1);
  });
});

test("a lap that the server finds short leaves the tour active, with nothing pending for ever", async () => {
  setOnline(false);
  await app.record({ lengthM: 29_000 });
  // Stands for a tracker that is stricter than the phone's.
  phone.sqlite.file.exec("update fixes set accuracy_m = 99 where seq between 100 and 300");
  await app.reconnect();
  const held = onPhone(app.currentUserId());
  expect(held).toMatchObject({ tours: [{ status: "active" }], certificates: [], coupons: [] });
  expect(held.medals).toHaveLength(5);
});

test("a coupon that the mailbox has had stays as withheld, also on a new phone, and is not promised again", async () => {
  const statuses = async () =>
    (await app.read((db) => require("@/data/awards").listCoupons(db, app.currentUserId()))).map(
      require("@/services/coupons").statusOf,
    );
  await app.record({ lengthM: 29_000 });
  const alias = email.replace("@", "+2@");
  ({ app } = await signInOnAnotherPhone(server, alias));
  await app.rename("Anna");
  await app.record({ lengthM: 29_000 });
  expect(await statuses()).toEqual(["withheld"]);

  ({ app } = await signInOnAnotherPhone(server, alias));
  setOnline(false);
  await app.record({ lengthM: 500 });
  expect(await statuses()).toEqual(["withheld"]);
  for (const { id } of rows("select id from sessions")) await app.deleteSession(id);
  expect(await statuses()).toEqual(["withheld"]);
});

test("a coupon is in doubt only while a redeem may have reached the server, and one attempt succeeds", async () => {
  const { redeemCoupon, statusOf } = require("@/services/coupons");
  const stored = async () => (await app.read((db) => require("@/data/awards").listCoupons(db, app.currentUserId())))[0];
  const attempt = async (location?: object) => {
    const coupon = await stored();
    const outcome = await redeemCoupon(coupon, coupon.confirmed, location).then(
      () => "serve",
      (error) => error.code ?? error.kind,
    );
    await app.quiet();
    return [outcome, statusOf(await stored())];
  };
  await app.record({ lengthM: 29_000 });
  setOnline(false);
  expect(await attempt()).toEqual(["offline", "issued"]);
  await app.reconnect();
  failOnce("redeemCoupon", "down");
  expect(await attempt()).toEqual(["unreachable", "unanswered"]);
  expect(await attempt({ name: "Closed", address: "Agárd" })).toEqual(["location_unknown", "issued"]);

  failOnce("redeemCoupon", "lostReply");
  expect(await attempt()).toEqual(["unreachable", "unanswered"]);
  await app.sync();
  failOnce("redeemCoupon", refusal("rate_limited", 1));
  expect(await attempt()).toEqual(["rate_limited", "unanswered"]);
  expect(await attempt()).toEqual(["serve", "redeemed"]);
  expect(await attempt()).toEqual(["coupon_redeemed", "redeemed"]);
});

test("a pull that was under way cannot make a redeemed coupon usable again", async () => {
  failOnce("pull", "down");
  await app.record({ lengthM: 29_000 });
  const [stored] = await app.read((db) => require("@/data/awards").listCoupons(db, app.currentUserId()));
  duringNext("pull", () => require("@/services/coupons").redeemCoupon(stored, stored.confirmed));
  await app.sync();
  expect(onPhone(app.currentUserId()).coupons).toMatchObject([{ status: "redeemed" }]);
});

test("a new tour dated before the Finish that completed the last, as by the demo, is a tour of its own", async () => {
  await app.record({ lengthM: 15_000 });
  setOnline(false);
  await app.record({ fromM: 14_900, lengthM: 14_500 });
  const backdated = await app.record({ lengthM: 500 });
  phone.sqlite.file.exec(`update sessions set started_at_ms = started_at_ms - 86400000 where id = '${backdated}'`);
  await app.reconnect();
  expect((await expectInStep(server, email)).tours.map((tour) => tour.status).sort()).toEqual(["active", "completed"]);
});

test("a track's download goes on where it was cut off, and mends a hole", async () => {
  const id = await app.record({ lengthM: 29_000, intervalSeconds: 1 });
  const fixes = rows("select * from fixes");
  ({ app } = await signInOnAnotherPhone(server, email));
  const { downloadTrack } = require("../download");
  duringNext("getTrack", () => failOnce("getTrack", "down"));
  await expect(downloadTrack(id)).rejects.toMatchObject({ kind: "unreachable" });
  await downloadTrack(id);
  phone.sqlite.file.exec("delete from fixes where seq < 10");
  await downloadTrack(id);
  expect(callsOf("getTrack").map(({ url }) => url.split("=")[1])).toEqual(["0", "5000", "5000", "0", "5000"]);
  expect(rows("select * from fixes order by seq")).toEqual(fixes);
});

test("a reconnect that the app slept through is noticed on its return", async () => {
  setOnline(false);
  await app.record({ lengthM: 500 });
  setAppState("background");
  phone.online = true;
  setAppState("active");
  await app.quiet();
  expect(syncStates()).toEqual(["synced"]);
});

test("a restored session's summary lists what it earned", async () => {
  const ids = [await app.record({ lengthM: 8000 }), await app.record({ fromM: 7900, lengthM: 21_500 })];
  for (let lap = 0; lap < 3; lap++) ids.push(await app.record({ lengthM: 29_000, intervalSeconds: 30 }));
  const earned = () =>
    app.read(async (db) => {
      const sessions = ids.map((id) => require("@/data/sessions").getSession(db, app.currentUserId(), id));
      return Promise.all(sessions.map(async (session) => require("@/data/awards").earnedBy(db, await session)));
    });
  const atFinish = await earned();
  expect(atFinish.map(({ challengeIds }) => challengeIds.join())).toEqual([
    "",
    "complete-velence",
    "",
    "",
    "distance-100",
  ]);
  ({ app } = await signInOnAnotherPhone(server, email));
  expect(await earned()).toEqual(atFinish);
});
