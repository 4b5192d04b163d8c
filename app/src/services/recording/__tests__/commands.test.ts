import {
  alongRoute,
  finished,
  headlessRecorder,
  launchRecorder,
  newPhone,
  rows,
  START_MS,
  travel,
  wait,
} from "@test/app";
import { deliver } from "@test/fakes/gps";
import { phone, setAppState } from "@test/fakes/phone";
import { cleanReplay, storedMeasurement } from "@test/stored-session";

const WALK = { lakeId: "velence", mode: "walk" };

let app;
beforeEach(async () => {
  newPhone();
  app = await launchRecorder();
});

describe("starting", () => {
  test.each([
    ["undecided", () => (phone.permissions.foreground = "undetermined")],
    ["denied", () => (phone.permissions.foreground = "denied")],
    ["approximate", () => (phone.permissions.precise = false)],
    ["servicesOff", () => (phone.servicesOn = false)],
    ["startFailed", () => setAppState("background")],
  ])("is refused as %s, and leaves nothing behind", async (reason, obstruct) => {
    obstruct();
    await expect(finished(app.startRecording(WALK))).rejects.toMatchObject({ reason });

    expect(rows("select * from tours")).toEqual([]);
    expect(phone.registeredTasks.size).toBe(0);
  });

  test("waits for the app to come back from a dialog, and does not need 'always'", async () => {
    phone.permissions.always = "denied";
    setAppState("background");
    const starting = app.startRecording(WALK);
    await wait(300);
    setAppState("active");
    await starting;

    expect(phone.gpsRunning).toBe(true);
  });

  test("stops the task again if the session cannot be written", async () => {
    phone.sqlite.before = (sql) => {
      if (sql.startsWith('insert into "sessions"')) throw new Error("database or disk is full");
    };
    await expect(app.startRecording(WALK)).rejects.toThrow();

    expect(phone.registeredTasks.size).toBe(0);
    expect(rows("select * from tours")).toEqual([]);
  });

  test("a second recording is refused", async () => {
    await app.startRecording(WALK);
    await expect(app.startRecording({ lakeId: "tisza", mode: "bike" })).rejects.toMatchObject({
      reason: "alreadyOpen",
    });
  });
});

test("double taps do no harm, and each change is announced once", async () => {
  const triggers = [];
  app.syncTriggers.subscribe((trigger) => triggers.push(trigger));
  const twice = (work) => finished(Promise.all([work(), work()]));

  await twice(() => app.startRecording(WALK));
  await travel(alongRoute({ lengthM: 100 }));
  await twice(app.pauseRecording);
  await twice(app.resumeRecording);
  const { sessionKey } = app.shown("openRecording");
  await twice(() => app.finishRecording(sessionKey));

  expect(rows("select state from sessions")).toEqual([{ state: "finished" }]);
  expect(rows("select * from tours")).toHaveLength(1);
  expect(rows("select * from pauses")).toHaveLength(2);
  expect(triggers).toEqual(["pause", "finish"]);
  expect(app.shown("openRecording")).toBeNull();
});

describe("fixes", () => {
  beforeEach(() => app.startRecording(WALK));

  test("unusable ones are stored; stale, repeated and impossible ones are not", async () => {
    phone.os = "ios";
    const [fix] = alongRoute({ lengthM: 10 });
    const at = (seconds, changes = {}) => ({ ...fix, timeMs: START_MS + seconds * 1000, ...changes });
    await deliver([at(3, { accuracyM: -1 }), at(1), at(1), at(-60), at(2, { accuracyM: null }), at(4, { lat: NaN })]);
    await deliver([at(1), at(86_400)]);

    expect(rows(`select seq, time_ms - ${START_MS} ms, accuracy_m, speed_mps from fixes`)).toEqual([
      { seq: 0, ms: 1000, accuracy_m: 5, speed_mps: null },
      { seq: 1, ms: 2000, accuracy_m: null, speed_mps: null },
      { seq: 2, ms: 3000, accuracy_m: -1, speed_mps: null },
    ]);
  });

  test("mocked ones are marked", async () => {
    await travel(alongRoute({ lengthM: 2 }).map((fix) => ({ ...fix, mocked: true })));
    expect(rows("select distinct mocked from fixes")).toEqual([{ mocked: 1 }]);
  });

  test("a batch on its way at Finish still counts, and what follows the tap does not", async () => {
    const walk = alongRoute({ lengthM: 300 });
    await travel(walk.slice(0, 100));
    jest.setSystemTime(walk[199].timeMs);
    const finishing = app.finishRecording(app.shown("openRecording").sessionKey);
    await wait(500);
    await deliver(walk.slice(100));
    await finished(finishing);

    expect(rows("select point_count, ended_at_ms from sessions")).toEqual([
      { point_count: 200, ended_at_ms: walk[199].timeMs },
    ]);
    expect(storedMeasurement()).toEqual(cleanReplay());
  });

  test("nothing counts and the clock stands during a pause", async () => {
    await travel(alongRoute({ lengthM: 300 }));
    await app.pauseRecording();
    const { movingSeconds, distanceM } = app.shown("liveReading");
    await wait(30_000);

    await app.resumeRecording();
    expect(app.shown("liveReading")).toMatchObject({ movingSeconds, distanceM, speedKmh: 0, status: "waiting" });
    await travel(alongRoute({ fromM: 350, lengthM: 300 }));
    await app.finish();
    expect(Math.abs(storedMeasurement().distanceM - 600)).toBeLessThan(30);
  });

  test("a quick Resume is not undone by the pause before it", async () => {
    await app.pauseRecording();
    await app.resumeRecording();
    await wait(5000);
    expect(phone.gpsRunning).toBe(true);
  });

  test("live speed is within 0.5 km/h on average of a steady walk under open sky", async () => {
    const errors = [];
    for (const fix of alongRoute({ lengthM: 600, seed: 7 })) {
      await travel([fix]);
      errors.push(Math.abs(app.shown("liveReading").speedKmh - 5));
    }
    const settled = errors.slice(10);
    expect(settled.reduce((sum, error) => sum + error) / settled.length).toBeLessThan(0.5);
  });

  test("a nearly full session is finished, and recording goes on in a new one", async () => {
    await travel(alongRoute({ lengthM: 300 }));
    phone.sqlite.file.exec("update sessions set point_count = 98900");
    await app.refreshStoredData();
    await travel(alongRoute({ fromM: 300, lengthM: 600 }), 20);

    expect(app.shown("openRecording")).toMatchObject({ state: "recording", notice: { kind: "continued" } });
    await app.finish();
    expect(rows("select point_count from sessions")[0].point_count).toBe(99_000);
    expect(rows("select * from tours")).toHaveLength(1);
    expect(Math.abs(rows("select * from tours")[0].distance_m - 900)).toBeLessThan(45);
  });
});

test("a session resumed after 60 days goes on in a new one, since the server takes no more", async () => {
  await app.startRecording(WALK);
  await travel(alongRoute({ lengthM: 200 }));
  await app.pauseRecording();
  await wait(60 * 86_400_000);
  await app.resumeRecording();
  await travel(alongRoute({ fromM: 200, lengthM: 200 }));
  await app.finish();

  expect(rows("select round(distance_m / 100) m from sessions")).toEqual([{ m: 2 }, { m: 2 }]);
  expect(rows("select * from tours")).toHaveLength(1);
});

describe("another user on the phone", () => {
  beforeEach(async () => {
    await app.setCurrentUser("anna");
    await app.startRecording(WALK);
    await travel(alongRoute({ lengthM: 200 }));
    await app.setCurrentUser("bence");
  });

  test("pauses the recording, turns location off, and neither sees nor changes the session", async () => {
    await wait(0);
    expect([app.shown("openRecording"), phone.registeredTasks.size]).toEqual([null, 0]);
    await app.resumeRecording();
    await app.discardRecording();
    await app.finishRecording(rows("select key from sessions")[0].key);
    await travel(alongRoute({ fromM: 200, lengthM: 200 }));
    expect([app.shown("liveReading"), app.shown("pathPieces")]).toEqual([null, null]);

    await app.setCurrentUser("anna");
    await wait(0);
    expect(app.shown("openRecording").state).toBe("paused");
    expect(app.shown("liveReading").distanceM).toBeLessThan(210);
  });

  test("adds no fix to it, even if the app was killed before it could be paused", async () => {
    await wait(0);
    const before = rows("select * from fixes");
    await app.setCurrentUser("anna");
    await app.resumeRecording();
    phone.sqlite.file.exec(`update settings set value = '"bence"' where name = 'currentUserId'`);
    headlessRecorder();
    await travel(alongRoute({ fromM: 200, lengthM: 200 }));
    expect([rows("select * from fixes"), phone.registeredTasks.size]).toEqual([before, 0]);
  });

  test("who starts a recording pauses the other, which gets none of the new fixes", async () => {
    const [{ point_count }] = rows("select point_count from sessions");
    await app.startRecording(WALK);
    const walk = alongRoute({ fromM: 200, lengthM: 200 });
    await travel(walk);

    expect(rows("select user_id, state, point_count from sessions")).toEqual([
      { user_id: "anna", state: "paused", point_count },
      { user_id: "bence", state: "recording", point_count: walk.length },
    ]);
  });

  test("deleting the owner's data stops the task", async () => {
    phone.sqlite.file.exec("delete from tours");
    await app.refreshStoredData();
    await wait(0);

    expect(phone.registeredTasks.size).toBe(0);
    expect(rows("select * from fixes")).toEqual([]);
  });
});

test("a session can run on its own clock and source, in the past", async () => {
  let nowMs = START_MS - 86_400_000;
  let receive;
  let started = false;
  const source = {
    outlivesRuntime: false,
    drainMs: 0,
    listen: (receiver) => (receive = receiver),
    findObstacle: async () => null,
    start: async () => (started = true),
    stop: async () => (started = false),
    isStarted: async () => started,
  };
  await app.startRecording({ ...WALK, source: { ...source, clock: { now: () => nowMs } } });
  const walk = alongRoute({ lengthM: 300, startMs: nowMs }).map((fix) => ({ ...fix, mocked: true }));
  nowMs = walk.at(-1).timeMs;
  await receive(walk);
  await app.finish();

  expect(rows("select ended_at_ms, point_count from sessions")).toEqual([
    { ended_at_ms: nowMs, point_count: walk.length },
  ]);
  expect([started, phone.gpsRunning]).toEqual([false, false]);

  await app.startRecording(WALK);
  expect(app.shown("openRecording").startedAtMs).toBe(Date.now());
});
