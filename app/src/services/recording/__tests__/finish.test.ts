import { readTrack } from "@lake-trail/core/files";
import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { measureFixes } from "@lake-trail/core/tracking";
import { alongRoute, finished, idle, launchRecorder, newPhone, rows, travel, wait } from "@test/app";
import { killApp, phone } from "@test/fakes/phone";
import { cleanReplay, storedMeasurement } from "@test/stored-session";
import { endOptionsOf } from "../end-options";

const RIDE = { lakeId: "velence", mode: "bike" };
const { velence } = BUNDLED_LAKES;
const count = (table) => rows(`select count(*) held from ${table}`)[0].held;
const awards = () => ["medal_awards", "certificates", "coupons"].map(count);

let app;
async function ride(stretch) {
  await app.startRecording(RIDE);
  const fixes = alongRoute({ speedKmh: 25, intervalSeconds: 5, ...stretch });
  await travel(fixes, 200);
  return fixes;
}
const earned = (id) =>
  app.read(async (db) =>
    require("@/data/awards").earnedBy(db, await require("@/data/sessions").getSession(db, "local", id)),
  );

beforeEach(async () => {
  newPhone();
  app = await launchRecorder();
});

test("a tour over two sessions earns each award once, and each session knows its own", async () => {
  phone.sqlite.file.exec("insert into profiles (user_id, certificate_name) values ('local', 'Kőszegi Anna')");
  await ride({ lengthM: 8000 });
  expect(awards()).toEqual([0, 0, 0]);
  const first = await app.finish();
  await ride({ fromM: 7900, lengthM: 24_000 });
  expect(app.shown("liveProgress")).toMatchObject({ completed: true, percent: 100 });
  expect(app.shown("liveMedals").map((medal) => medal.tier)).toEqual([3, 4, 5]);
  const second = await app.finish();

  expect(await earned(first)).toEqual({ medalIds: ["velence-1", "velence-2"], challengeIds: [] });
  expect(await earned(second)).toEqual({
    medalIds: ["velence-3", "velence-4", "velence-5"],
    challengeIds: ["complete-velence"],
  });
  expect(rows("select status, percent from tours")).toEqual([{ status: "completed", percent: 100 }]);
  expect(rows("select serial, facts ->> 'name' name from certificates")).toEqual([
    { serial: null, name: "Kőszegi Anna" },
  ]);
  expect(count("checkpoints")).toBe(0);
});

test("later laps earn a certificate each, no medal again, and the distance coupon at 100 km", async () => {
  const coupons = [];
  for (let lap = 0; lap < 4; lap++) {
    await ride({ intervalSeconds: 10 });
    coupons.push((await earned(await app.finish())).challengeIds);
  }
  expect(coupons).toEqual([["complete-velence"], [], [], ["distance-100"]]);
  expect(awards()).toEqual([5, 4, 2]);
});

test("a kill at any statement of Finish leaves all of its awards or none", async () => {
  await ride({ intervalSeconds: 10 });
  await app.pauseRecording();
  await wait(2000);
  const { sessionKey } = app.shown("openRecording");

  let kills = 0;
  for (let state = "paused"; state === "paused"; state = rows("select state from sessions")[0].state) {
    expect(awards()).toEqual([0, 0, 0]);
    let writes = kills++;
    phone.sqlite.before = (sql) => !sql.startsWith("select") && writes-- === 0 && killApp();
    void app.finishRecording(sessionKey);
    await idle();
    phone.sqlite.before = null;
    app = await launchRecorder();
  }
  await app.finishRecording(sessionKey);

  expect(kills).toBeGreaterThan(8);
  expect(awards()).toEqual([5, 1, 1]);
  expect(storedMeasurement()).toEqual(cleanReplay(1, "bike"));
});

test("End earlier suggests where the drive home began, previews the figures, and deletes the rest", async () => {
  await app.startRecording({ lakeId: "velence", mode: "walk" });
  const walk = alongRoute({ lengthM: 1500 });
  await travel(walk, 500);
  await travel(alongRoute({ fromM: 1500, lengthM: 12_000, speedKmh: 60 }), 500);
  await app.pauseRecording();

  const { suggestion, previewAt } = await app.recorder.withOwnSession(endOptionsOf);
  expect(Math.abs(suggestion.timeMs - walk.at(-1).timeMs)).toBeLessThan(60_000);
  const cutAtMs = walk[700].timeMs;
  const preview = previewAt(cutAtMs);
  expect(preview.position).toMatchObject({
    lat: expect.closeTo(walk[700].lat, 7),
    lon: expect.closeTo(walk[700].lon, 7),
  });
  await app.finish(cutAtMs);

  expect(rows("select point_count, cut_at_ms, ended_at_ms from sessions")).toEqual([
    { point_count: 701, cut_at_ms: cutAtMs, ended_at_ms: cutAtMs },
  ]);
  expect(count("fixes")).toBe(701);
  expect(storedMeasurement()).toEqual(cleanReplay());
  expect(Math.abs(preview.distanceM - storedMeasurement().distanceM)).toBeLessThan(15);
  expect(Math.abs(preview.progress.coveredKm - rows("select * from tours")[0].covered_km)).toBeLessThan(0.05);
});

test("End earlier undoes what the removed part earned", async () => {
  const fixes = await ride({ lengthM: 8000 });
  const cutAtMs = fixes[Math.floor(fixes.length / 2)].timeMs;
  const { previewAt } = await app.recorder.withOwnSession(endOptionsOf);
  expect(previewAt(cutAtMs).medals.map((medal) => medal.id)).toEqual(["velence-1"]);

  expect((await earned(await app.finish(cutAtMs))).medalIds).toEqual(["velence-1"]);
});

test("Discard leaves only a tombstone, and keeps a tour that has other sessions", async () => {
  await ride({ lengthM: 4000 });
  const [{ id }] = rows("select id from sessions");
  await app.discardRecording();

  expect(["tours", "sessions", "fixes", "checkpoints", "medal_awards"].map(count)).toEqual([0, 0, 0, 0, 0]);
  expect(rows("select session_id from discards")).toEqual([{ session_id: id }]);
  expect(phone.registeredTasks.size).toBe(0);

  await ride({ lengthM: 1000 });
  await app.finish();
  const [tour] = rows("select * from tours");
  await ride({ fromM: 1000, lengthM: 1000 });
  await app.discardRecording();
  expect(rows("select * from tours")).toEqual([tour]);
});

test("an abandoned tour keeps its medal, and the next starts from nothing", async () => {
  const { abandonTour } = require("../../tours/abandon-tour");
  await ride({ lengthM: 4000 });
  const { tourId } = app.shown("openRecording");
  await expect(abandonTour(tourId)).rejects.toMatchObject({ reason: "alreadyOpen" });
  await app.finish();
  await abandonTour(tourId);
  await app.startRecording(RIDE);

  expect(rows("select status, abandon_pending from tours order by rowid")).toEqual([
    { status: "abandoned", abandon_pending: 1 },
    { status: "active", abandon_pending: 0 },
  ]);
  expect(app.shown("liveProgress").coveredKm).toBe(0);
  expect(count("medal_awards")).toBe(1);
});

test("an exported GPX replays to the same distance", async () => {
  await ride({ lengthM: 2000, intervalSeconds: 1 });
  await app.pauseRecording();
  await wait(20_000);
  await app.resumeRecording();
  await travel(
    alongRoute({ fromM: 2100, lengthM: 1000, speedKmh: 20 }).map((fix, at) => ({ ...fix, accuracyM: at % 40 })),
  );
  const gpx = await require("../../session-track").sessionGpx(await app.finish(), "Velence <1>");

  const replayed = measureFixes(readTrack(gpx), { mode: "bike" });
  expect(replayed.distanceM).toBeCloseTo(storedMeasurement().distanceM, 1);
  expect(replayed.movingSeconds).toBe(storedMeasurement().movingSeconds);
});

test("a restored session has a GPX file only once all its fixes are here", async () => {
  const { sessionGpx } = require("../../session-track");
  await ride({ lengthM: 2000 });
  const id = await app.finish();
  const gpx = await sessionGpx(id, "Ride");
  phone.sqlite.file.exec("create table kept as select * from fixes; delete from fixes where seq > 9");
  expect(await sessionGpx(id, "Ride")).toBeNull();

  phone.sqlite.file.exec("insert or ignore into fixes select * from kept");
  expect(await sessionGpx(id, "Ride")).toEqual(gpx);
});

describe("a new route, drawn the other way round from another start", () => {
  const corners = [...velence.waypoints].reverse();
  const redrawn = { ...velence, routeVersion: 2, waypoints: [...corners.slice(9), ...corners.slice(0, 9)] };
  const update = () => finished(require("../../lakes").saveLake(redrawn));

  test("keeps the progress of finished sessions and of the one being recorded", async () => {
    await ride({ lengthM: 3000 });
    await app.finish();
    await ride({ fromM: 3000, lengthM: 2000 });
    const before = { km: app.shown("liveProgress").coveredKm, spans: app.shown("liveCovered") };
    await update();

    expect(app.shown("liveProgress").coveredKm).toBeCloseTo(before.km, 1);
    expect(app.shown("liveCovered")).not.toEqual(before.spans);

    app = await launchRecorder();
    await travel(alongRoute({ fromM: 5000, lengthM: 1000, speedKmh: 25 }));
    await app.finish();
    expect(Math.abs(rows("select * from tours")[0].covered_km - (before.km * 6) / 5)).toBeLessThan(0.1);
  });

  test("takes no award away, even when it is longer", async () => {
    await ride({ intervalSeconds: 10 });
    await app.finish();
    await finished(require("../../lakes").saveLake({ ...redrawn, routeLengthKm: 40 }));

    expect(awards()).toEqual([5, 1, 1]);
    expect(rows("select status, percent from tours")).toEqual([{ status: "completed", percent: 100 }]);
  });
});
