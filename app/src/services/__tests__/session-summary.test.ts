import { isBridged } from "@lake-trail/core/tracking";
import { callsOf, duringNext } from "@test/api/network";
import { serverForTests } from "@test/api/servers";
import { alongRoute, idle, rows, travel } from "@test/app";
import { phone, setOnline } from "@test/fakes/phone";
import { BIKE, launchAsNewUser, signInOnAnotherPhone } from "@test/online-app";

const LAP_M = 29_300;
const server = serverForTests();
let app, email;

beforeEach(async () => {
  ({ app, email } = await launchAsNewUser(server));
});

function summaryOf(id: string) {
  const [{ key }] = rows(`select key from sessions where id = '${id}'`);
  return app.read((db) => require("../session-summary").sessionSummary(db, app.currentUserId(), key));
}

async function record({ mode = "bike", ...stretch }: any) {
  await app.startRecording({ lakeId: "velence", mode });
  await travel(alongRoute({ lengthM: LAP_M, intervalSeconds: 10, ...stretch }), 500);
  return app.finish();
}

test("the best lap is the fastest in one session, for its lake and mode, without the ride home", async () => {
  setOnline(false);
  const slow = await record({ speedKmh: 15 });
  const first = await summaryOf(slow);
  expect(first.bestLap).toEqual({ seconds: first.session.movingSeconds, leadSeconds: null });

  const halves = [await record({ speedKmh: 30, lengthM: 15_000 })];
  halves.push(await record({ speedKmh: 30, fromM: 14_900, lengthM: 15_000 }));
  const fast = await record({ speedKmh: 20, lengthM: LAP_M + 15_000 });
  const run = await record({ speedKmh: 11, mode: "run" });

  const { bestLap, session } = await summaryOf(fast);
  expect(session.movingSeconds).toBeGreaterThan(first.bestLap.seconds);
  expect(bestLap.seconds / 3600).toBeCloseTo(LAP_M / 20_000, 1);
  expect(bestLap.leadSeconds).toBe(first.bestLap.seconds - bestLap.seconds);
  expect(await Promise.all([slow, ...halves, run].map(summaryOf))).toMatchObject([
    { completedTour: true, isLap: true, bestLap: null },
    { completedTour: false, isLap: false, bestLap: null },
    { completedTour: true, isLap: false, bestLap: null },
    { completedTour: true, isLap: true, bestLap: { leadSeconds: null } },
  ]);

  phone.sqlite.file.exec(`update sessions set sync_state = 'refused' where id = '${fast}'`);
  expect((await summaryOf(fast)).bestLap).toBeNull();
  expect((await summaryOf(slow)).bestLap).toEqual(first.bestLap);
});

test("another phone draws the same path, with its short and long holes, and fetches no fix for it", async () => {
  await app.startRecording(BIKE);
  const fixes = alongRoute({ lengthM: 10_000, speedKmh: 20, intervalSeconds: 2 });
  await travel([...fixes.slice(0, 300), ...fixes.slice(325, 400), ...fixes.slice(700)], 100);
  const id = await app.finish();
  await app.quiet();
  const { path, splits } = await summaryOf(id);
  expect(path.filter(isBridged)).toHaveLength(2);

  ({ app } = await signInOnAnotherPhone(server, email));
  const restored = await summaryOf(id);
  expect(restored).toMatchObject({ path: null, splits });
  expect(await require("../session-track").downloadPath(restored.session)).toEqual(path);
  await idle();
  expect((await summaryOf(id)).path).toEqual(path);
  expect(callsOf("getTrack")).toEqual([]);
});

test("a path is not kept if its session changed while it was on its way", async () => {
  const id = await app.record({ lengthM: 1000 });
  ({ app } = await signInOnAnotherPhone(server, email));
  duringNext("getPath", () => phone.sqlite.file.exec("update sessions set point_count = point_count + 1"));
  await require("../session-track").downloadPath((await summaryOf(id)).session);
  await idle();
  expect((await summaryOf(id)).path).toBeNull();
});
