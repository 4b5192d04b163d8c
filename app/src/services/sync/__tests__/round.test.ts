import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { callsOf, duringNext, failOnce, network, refusal } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { apiUser } from "@test/api/users";
import { alongRoute, launchHeadless, newPhone, rows, travel } from "@test/app";
import { phone, setAppState, setOnline } from "@test/fakes/phone";
import { expectInStep, launchOnline, onPhone, onServer, switchPhone, syncStates } from "@test/online-app";
import { randomUUID } from "node:crypto";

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
});

test("a lap that the server finds short leaves the tour active, with nothing pending for ever", async () => {
  setOnline(false);
  await record({ lengthM: 29_000 });
  // Stands for a tracker that is stricter than the phone's.
  phone.sqlite.file.exec("update fixes set accuracy_m = 99 where seq between 100 and 200");
  await reconnect();
  const held = onPhone(app.currentUserId());
  expect(held).toMatchObject({ tours: [{ status: "active" }], certificates: [], coupons: [] });
  expect(held.medals).toHaveLength(5);
});

test("a pull that was under way cannot make a redeemed coupon usable again", async () => {
  failOnce("pull", "down");
  await record({ lengthM: 29_000 });
  const [stored] = await app.read((db) => require("@/data/awards").listCoupons(db, app.currentUserId()));
  duringNext("pull", () => require("@/services/coupons").redeemCoupon(stored, stored.confirmed));
  await app.sync();
  expect(onPhone(app.currentUserId()).coupons).toMatchObject([{ status: "redeemed" }]);
});

describe("a later server", () => {
  /** Rewrites the replies of one endpoint. */
  function rewrite(name: string, edit: (reply: any) => unknown) {
    const { answer } = server;
    server.answer = async (call) => {
      const reply = await answer(call);
      if (call.name !== name) return reply;
      const body = JSON.parse(reply.text);
      edit(body);
      return { ...reply, text: JSON.stringify(body) };
    };
  }

  test("with new fields, challenges, medals, modes and lakes stalls nothing", async () => {
    await record({ lengthM: 29_000 });
    const { records: known } = await onServer(server, email);
    rewrite("pull", ({ records }) => {
      const [tourId, id] = [randomUUID(), randomUUID()];
      records.badges = [{ name: "Early bird" }];
      records.tours.unshift({ ...records.tours[0], id: tourId, mode: "kayak" });
      records.sessions.unshift({ ...records.sessions[0], id, tourId, calories: 300 });
      records.medals.push({ ...records.medals[0], medalId: "velence-6" });
      records.coupons.push({ ...records.coupons[0], challengeId: "distance-500", status: "reserved" });
    });
    rewrite("listLakes", ({ lakes }) => lakes.push({ ...lakes[0], id: "ferto" }));
    switchPhone();
    app = await launchOnline(server);
    await app.signInAs(email);
    expect([app.failure(), onPhone(app.currentUserId())]).toEqual([null, known]);
  });

  test("whose reason for refusing a session is new blocks no other", async () => {
    setOnline(false);
    await record({ lengthM: 500 });
    await record({ fromM: 500, lengthM: 500 });
    failOnce("uploadSession", { status: 422, text: JSON.stringify({ code: "looks_driven", message: "No." }) });
    await reconnect();
    expect([syncStates(), app.failure()]).toEqual([["refused", "synced"], null]);
  });

  test("whose reply to an upload cannot be read still brings the rest", async () => {
    rewrite("uploadSession", (reply) => (reply.status = "queued"));
    await (await apiUser(server, undefined, email)).call("updateMe", { body: { displayName: "Second" } });
    await record({ lengthM: 500 });
    expect([syncStates(), rows("select display_name from profiles")]).toEqual([
      ["local"],
      [{ display_name: "Second" }],
    ]);
  });
});

test.each(["updateMe", "discardSession", "abandonTour"])(
  "a server that keeps failing on %s still gets the other sessions, and loses nothing",
  async (failing) => {
    await record({ lengthM: 500 });
    await app.ride({ fromM: 500, lengthM: 500 });
    await app.sync();
    setOnline(false);
    await app.discardRecording();
    await app.abandonTour(rows("select id from tours")[0].id);
    await app.rename("Second");
    await record({ fromM: 9000, lengthM: 500 });
    await app.startRecording({ lakeId: "tisza", mode: "walk" });
    await app.pauseRecording();
    network.fault = (call) => call.name === failing && refusal("internal");
    await reconnect();
    expect([syncStates().at(-1), app.failure().code]).toEqual(["synced", "internal"]);

    network.fault = () => undefined;
    await app.finish();
    await app.quiet();
    const { tours, sessions } = await expectInStep(server, email);
    expect([tours.map((tour) => tour.status).sort(), sessions.length]).toEqual([["abandoned", "active", "active"], 3]);
  },
);

test("a server that was restored from a backup gets back the sessions that it lost", async () => {
  await record({ lengthM: 3000 });
  const restoreBackup = (server as any).backUp();
  await record({ fromM: 2900, lengthM: 26_500 });
  await record({ lengthM: 500 });
  const { sessions, tours } = onPhone(app.currentUserId());
  restoreBackup();
  await app.sync();
  expect(await expectInStep(server, email)).toMatchObject({ sessions, tours, certificates: [{}] });
});

test("a first name that the server refuses leads back to Profile setup, and the sessions follow the next", async () => {
  await app.signOut();
  email = await app.signInAs("new@example.com");
  setOnline(false);
  await app.rename("Refused");
  await record({ lengthM: 500 });
  failOnce("updateMe", refusal("invalid_request"));
  await reconnect();
  expect(rows(`select display_name from profiles where email = '${email}'`)).toEqual([{ display_name: null }]);
  await app.rename("Accepted");
  await app.quiet();
  expect((await expectInStep(server, email)).sessions).toHaveLength(1);
});

test("a new tour dated before the Finish that completed the last, as by the demo, is a tour of its own", async () => {
  await record({ lengthM: 15_000 });
  setOnline(false);
  await record({ fromM: 14_900, lengthM: 14_500 });
  const backdated = await record({ lengthM: 500 });
  phone.sqlite.file.exec(`update sessions set started_at_ms = started_at_ms - 86400000 where id = '${backdated}'`);
  await reconnect();
  expect((await expectInStep(server, email)).tours.map((tour) => tour.status).sort()).toEqual(["active", "completed"]);
});

test("a reconnect that the app slept through is noticed on its return", async () => {
  setOnline(false);
  await record({ lengthM: 500 });
  setAppState("background");
  phone.online = true;
  setAppState("active");
  await app.quiet();
  expect(syncStates()).toEqual(["synced"]);
});

test("a restored session's summary lists what it earned", async () => {
  const ids = [await record({ lengthM: 8000 }), await record({ fromM: 7900, lengthM: 21_500 })];
  for (let lap = 0; lap < 3; lap++) ids.push(await record({ lengthM: 29_000, intervalSeconds: 30 }));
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
  switchPhone();
  app = await launchOnline(server);
  await app.signInAs(email);
  expect(await earned()).toEqual(atFinish);
});
