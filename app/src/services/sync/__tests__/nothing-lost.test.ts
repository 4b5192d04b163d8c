import { MS_PER_DAY } from "@lake-trail/core/calendar";
import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { callsOf, network, refusal } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { skip } from "@test/api/users";
import { rows } from "@test/app";
import { killApp, phone, setOnline } from "@test/fakes/phone";
import {
  expectInStep,
  launchAsNewUser,
  launchOnline,
  onPhone,
  onServer,
  signInOnAnotherPhone,
  switchPhone,
} from "@test/online-app";
import fc from "fast-check";
import { download } from "../../../../../backend/test/rides";

const ownPoints = (id: string) =>
  rows(`select seq, time_ms, lat, lon from fixes join sessions on key = session_key where id = '${id}' order by seq`);

async function expectSamePoints(user, ids: string[]) {
  for (const id of ids) {
    const points = (await download(user, id)).map(({ seq, timeMs, lat, lon }) => ({ seq, time_ms: timeMs, lat, lon }));
    expect(points).toEqual(ownPoints(id));
  }
}

const server = serverForTests();
let app, email;

async function begin() {
  ({ app, email } = await launchAsNewUser(server));
}

async function takeNewPhone() {
  const taken = await signInOnAnotherPhone(server, email);
  app = taken.app;
  return taken.putAway;
}

const PROPERTY = "whatever is done, and wherever replies are lost or the app is killed, nothing is lost or doubled";
/** Each kill costs a launch, so the default is few. */
const RUNS = Number(process.env.SYNC_RUNS ?? 3);
const LONG_MS = RUNS * 30_000;
const ACTIONS = ["finish", "finish", "pause", "cut", "discard", "abandon", "rename"];
const UNDOINGS = ["changeMode", "changeMode", "deleteOldest", "deleteNewest"];

async function expectNothingLost(seed: number, actions: string[]) {
  const mishap = fc.constantFrom("none", "none", "none", "lostReply", "down", "fails", "killed", "killedStoring");
  const step = fc.record({
    lengthM: fc.constantFrom(300, 3000, 16_000),
    then: fc.constantFrom(...actions),
    mishaps: fc.array(mishap, { maxLength: 7, size: "max" }),
    statements: fc.nat(25),
  });

  async function syncThrough({ mishaps, statements }) {
    const left = [...mishaps];
    let now;
    network.fault = () => ({ lostReply: "lostReply", down: "down", fails: refusal("internal") })[(now = left.shift())];
    network.meanwhile = () => {
      if (now === "killed") killApp();
      let countdown = statements;
      if (now === "killedStoring") phone.sqlite.before = () => countdown-- === 0 && killApp();
    };
    await app.reconnect();
    while (left.length > 0 && app.isAlive() && app.failure()) await app.sync();
    Object.assign(network, { fault: () => undefined, meanwhile: () => undefined });
    phone.sqlite.before = null;
    setOnline(false);
    if (!app.isAlive()) app = await launchOnline(server);
  }

  const property = fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 6 }), async (steps) => {
    await begin();
    setOnline(false);
    const kept = new Map<string, unknown>();
    const finish = async (cutAtMs?: number) => {
      const id = await app.finish(cutAtMs);
      kept.set(id, onPhone(app.currentUserId()).sessions.find((session) => session.id === id)!.measurement);
    };
    let [fromM, name] = [0, "Anna"];
    for (const { lengthM, then, ...trouble } of steps) {
      const fixes = await app.ride({ fromM, lengthM });
      if (then === "changeMode") {
        await app.recorder.changeMode("run");
        await syncThrough(trouble);
        await app.recorder.changeMode("bike");
      }
      const { tourId } = app.shown("openRecording");
      fromM += lengthM;
      if (then === "pause") await app.pauseRecording();
      else if (then === "discard") await app.discardRecording();
      else await finish(then === "cut" ? fixes[fixes.length >> 1].timeMs : undefined);
      if (then === "abandon") await app.abandonTour(tourId);
      if (then.startsWith("delete")) {
        const ids = rows(
          "select s.id from sessions s join tours t on t.id = tour_id where status != 'abandoned' order by key",
        );
        const { id } = ids.at(then === "deleteOldest" ? 0 : -1);
        await app.deleteSession(id);
        kept.delete(id);
      }
      if (then === "rename") await app.rename((name = `Anna ${fromM}`));
      skip(15 * 60_000);
      await syncThrough(trouble);
    }
    if (app.shown("openRecording")) await finish();
    // The server keeps a tour that an undoing has emptied, and the next takes its id. Then tours are known by their sessions.
    const statusQuery = steps.some(({ then }) => UNDOINGS.includes(then))
      ? "select s.id, status from sessions s join tours t on t.id = tour_id order by key"
      : "select id, status from tours";
    const statuses = rows(statusQuery);
    await app.reconnect();

    const { user, sessions } = await expectInStep(server, email);
    expect(new Map(sessions.map(({ id, measurement }) => [id, measurement]))).toEqual(kept);
    expect(rows(statusQuery)).toEqual(statuses);
    const { me } = await user.call("getLeaderboard", { query: { lake: "velence" } });
    expect(me?.totalKm ?? 0).toBeCloseTo(rows("select total(distance_m) / 1000 as km from sessions")[0].km, 1);
    expect(await user.call("getMe")).toMatchObject({ displayName: name });
    await expectSamePoints(user, [...kept.keys()]);
  });
  await fc.assert(property, { seed, numRuns: RUNS, endOnFailure: true });
}

beforeEach(begin);

test("with the first reply to every step lost, phone and server end up with the phone's own figures", async () => {
  await app.discardAndAbandonOffline();
  await app.rename("Anna", "Kőszegi Anna");
  const lap = await app.record({ lengthM: 30_000, intervalSeconds: 1 }, (fixes) => fixes.at(-100).timeMs);
  const offline = onPhone(app.currentUserId());

  const lost = new Set<string>();
  network.fault = ({ name, body = "" }) => {
    const step = `${name} ${/"fromSeq":\d+/.exec(body) ?? ""}`.trim();
    return !lost.has(step) && lost.add(step) && "lostReply";
  };
  await app.reconnect();
  for (let rounds = 0; app.failure() && rounds < 20; rounds++) await app.sync();

  expect([...lost]).toEqual([
    ...["refreshTokens", "pull", "updateMe", "discardSession", "abandonTour"],
    ...['uploadSession "fromSeq":0', 'uploadSession "fromSeq":5000', "getMe", "listLakes"],
  ]);
  network.fault = () => undefined;
  const { user, sessions, tours, medals, certificates, coupons } = await expectInStep(server, email);
  expect({ sessions, tours, medals }).toEqual({
    sessions: offline.sessions,
    tours: offline.tours,
    medals: offline.medals,
  });
  expect(certificates).toEqual([{ ...offline.certificates[0], serial: expect.stringMatching(/^VEL-/) }]);
  expect(coupons).toHaveLength(1);
  await expectSamePoints(user, [lap]);
  const { me } = await user.call("getLeaderboard", { query: { lake: "velence" } });
  expect(me!.totalKm).toBeCloseTo(rows("select sum(distance_m) / 1000 as km from sessions")[0].km, 1);
});

test("two phones' halves of a lap merge into one tour with one certificate", async () => {
  const first = await takeNewPhone();
  setOnline(false);
  await app.record({ lengthM: 15_000 });
  const second = switchPhone(first);
  app = await launchOnline(server);
  await app.record({ fromM: 14_800, lengthM: 15_000 });

  switchPhone({ ...second, online: true });
  app = await launchOnline(server);
  const onSecond = await expectInStep(server, email);
  expect(onSecond).toMatchObject({ tours: [{ status: "completed" }], certificates: [{}], coupons: [{}] });
  switchPhone(first);
  app = await launchOnline(server);
  await expectInStep(server, email);
});

test("after a reinstall in mid-session, the progress is back at once and the tour goes on to its certificate", async () => {
  const whole = await app.record({ lengthM: 10_000 });
  const points = ownPoints(whole);
  await app.ride({ fromM: 9800, lengthM: 10_000 });
  await app.sync();
  const { percent } = app.shown("liveProgress");

  await takeNewPhone();
  expect(rows("select percent, status from tours")).toEqual([{ percent, status: "active" }]);
  expect([app.shown("openRecording"), callsOf("closeSession"), callsOf("getTrack")]).toEqual([null, [], []]);
  await require("../download").downloadTrack(whole);
  expect(ownPoints(whole)).toEqual(points);

  setOnline(false);
  await app.record({ fromM: 19_600, lengthM: 10_000 });
  expect(onPhone(app.currentUserId()).certificates).toMatchObject([{ serial: null }]);
  await app.record({ lengthM: 500 });
  await app.reconnect();
  const { tours, certificates } = await expectInStep(server, email);
  expect([tours.map((tour) => tour.status).sort(), certificates.length]).toEqual([["active", "completed"], 1]);
});

test("a session that another phone closed after a day goes on, on the phone that recorded it", async () => {
  await app.ride({ lengthM: 1000 });
  await app.pauseRecording();
  await app.quiet();
  skip(MS_PER_DAY);
  const first = await takeNewPhone();
  expect((await onServer(server, email)).records.sessions).toMatchObject([{ state: "finished" }]);

  const second = switchPhone(first);
  app = await launchOnline(server);
  expect(app.shown("openRecording")).toMatchObject({ state: "paused" });
  await app.record({ fromM: 1000, lengthM: 1000 });
  switchPhone(second);
  app = await launchOnline(server);
  expect((await expectInStep(server, email)).sessions[0].measurement.distanceM / 1000).toBeCloseTo(2, 1);
});

test("a phone set up from a backup goes on with a session that was finished since, and keeps that ride", async () => {
  await app.ride({ lengthM: 1000 });
  await app.pauseRecording();
  await app.quiet();
  const backup = phone.sqlite.file.export();
  await app.record({ fromM: 1000, lengthM: 1000 });

  switchPhone();
  phone.sqlite.file = new (globalThis as any).sqlJs.Database(backup);
  app = await launchOnline(server);
  await app.signInAs(email);
  await app.record({ fromM: 2000, lengthM: 3000 });
  const { user, tours } = await expectInStep(server, email);
  expect(tours[0].km).toBeCloseTo(5, 0);
  expect((await user.call("getLeaderboard", { query: { lake: "velence" } })).me!.totalKm).toBeCloseTo(5, 0);
});

test.each([1, 2])(`${PROPERTY} (seed %i)`, (seed) => expectNothingLost(seed, ACTIONS), LONG_MS);
test(
  `${PROPERTY}, with changes of mode and deletions`,
  () => expectNothingLost(3, [...UNDOINGS, ...ACTIONS, ...UNDOINGS]),
  LONG_MS,
);

test("a lap finished offline keeps its certificate, though a new route has a diversion", async () => {
  setOnline(false);
  await app.record({ lengthM: 29_000 });
  const { velence } = BUNDLED_LAKES;
  const waypoints = velence.waypoints.map((point, at) =>
    at >= 10 && at < 20 ? { ...point, lat: point.lat + 0.02 } : point,
  );
  await server.publishRoute({ ...velence, waypoints });
  await app.reconnect();
  await server.publishRoute(velence);
  await app.sync();
  const held = await expectInStep(server, email);
  expect(held).toMatchObject({ tours: [{ status: "completed" }], certificates: [{}], coupons: [{}] });
});
