import { alongRoute, finished, headlessRecorder, launchRecorder, newPhone, rows, travel, wait } from "@test/app";
import { shownNotifications } from "@test/fakes/expo-notifications";
import { deliver } from "@test/fakes/gps";
import { phone, setAppState } from "@test/fakes/phone";
import { cleanReplay, storedMeasurement } from "@test/stored-session";

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const later = (milliseconds) => jest.setSystemTime(Date.now() + milliseconds);

let app, lastFixMs, distanceM;
const recording = () => app.shown("openRecording");

beforeEach(async () => {
  newPhone();
  app = await launchRecorder();
  await app.startRecording({ lakeId: "velence", mode: "walk" });
  await travel(alongRoute({ lengthM: 500 }));
  lastFixMs = Date.now();
  distanceM = app.shown("liveReading").distanceM;
});

describe("after a kill", () => {
  test("a task that still reads as started is found out, and the session reopens paused at its last fix", async () => {
    phone.gpsRunning = false;
    later(20 * MINUTE);
    app = await launchRecorder();
    await wait(3000);

    expect(recording()).toMatchObject({ state: "paused", notice: { kind: "interrupted", atMs: lastFixMs } });
    expect(app.shown("liveReading").distanceM).toBe(distanceM);

    await app.resumeRecording();
    await travel(alongRoute({ fromM: 900, lengthM: 300 }));
    expect(recording().notice).toBeNull();
    await app.finish();
    expect(Math.abs(storedMeasurement().distanceM - 1200)).toBeLessThan(40);
    expect(storedMeasurement().holes).toMatchObject([{ fromMs: lastFixMs, outcome: "bridged" }]);
  });

  test("fixes that resume unasked somewhere else count only at Resume, with no question", async () => {
    later(4 * MINUTE);
    headlessRecorder();
    await travel(alongRoute({ fromM: 800, lengthM: 100 }));

    expect(rows("select state, last_fix_ms from sessions")).toEqual([{ state: "paused", last_fix_ms: lastFixMs }]);
    app = await launchRecorder();
    expect(await app.resumeRecording()).toBeNull();
    await app.finish();
    expect(Math.abs(storedMeasurement().distanceM - 900)).toBeLessThan(40);
    expect(storedMeasurement()).toEqual(cleanReplay());
  });

  test("a batch from before the kill does not hide the hole after it", async () => {
    const queued = alongRoute({ fromM: 500, lengthM: 10 });
    later(10 * MINUTE);
    headlessRecorder();
    await travel(queued);
    await travel(alongRoute({ fromM: 800, lengthM: 10 }));

    expect(rows("select from_ms from pauses")).toEqual([{ from_ms: queued.at(-1).timeMs }]);
  });

  test("batches that were only queued, in any order, are no interruption", async () => {
    const walk = alongRoute({ fromM: 500, lengthM: 400 });
    jest.setSystemTime(walk.at(-1).timeMs);
    app = await launchRecorder();
    const newest = deliver(walk.slice(200));
    await wait(1000);
    await finished(Promise.all([newest, deliver(walk.slice(0, 200))]));
    await wait(5000);

    expect(recording()).toMatchObject({ state: "recording", notice: null });
    expect(app.shown("liveReading").distanceM).toBeGreaterThan(distanceM + 370);
  });

  test("an unregistered task is an interruption at once", async () => {
    phone.registeredTasks.clear();
    app = await launchRecorder();

    expect(recording()).toMatchObject({ state: "paused", notice: { kind: "interrupted" } });
  });

  test("a quick relaunch asks for fixes again and goes on", async () => {
    phone.gpsRunning = false;
    later(20_000);
    app = await launchRecorder();

    expect(recording().state).toBe("recording");
    expect(phone.gpsRunning).toBe(true);
  });

  test("checkpoints of another tracker version are replaced by a replay", async () => {
    phone.sqlite.file.exec(`update checkpoints set checkpoint = '{"trackerVersion":-1}'`);
    app = await launchRecorder();

    expect(app.shown("liveReading").distanceM).toBe(distanceM);
  });
});

test("a hole with no restart is told of, and recording goes on", async () => {
  later(10 * MINUTE);
  await travel(alongRoute({ fromM: 600, lengthM: 100 }));
  expect(recording()).toMatchObject({ state: "recording", notice: { kind: "signalGap", atMs: lastFixMs } });

  await app.recorder.dismissNotice();
  expect(recording().notice).toBeNull();
});

test("a late batch that fills the hole takes the notice back", async () => {
  const walk = alongRoute({ fromM: 500, lengthM: 400 });
  await travel(walk.slice(200));
  expect(recording().notice.kind).toBe("signalGap");

  await travel(walk.slice(0, 200));
  expect(recording().notice).toBeNull();
});

test.each([
  ["denied", () => (phone.permissions.foreground = "denied")],
  ["denied", () => (phone.permissions.foreground = "undetermined")],
  ["approximate", () => (phone.permissions.precise = false)],
  ["servicesOff", () => (phone.servicesOn = false)],
])("losing access mid-ride pauses with the notice %s, and Resume says why it cannot", async (kind, loseAccess) => {
  setAppState("background");
  loseAccess();
  later(MINUTE);
  setAppState("active");
  await wait(0);

  expect(recording()).toMatchObject({ state: "paused", notice: { kind, atMs: lastFixMs } });
  await expect(app.resumeRecording()).rejects.toHaveProperty("reason");
  expect(recording().state).toBe("paused");
});

test("location switched off with the app on screen is noticed within seconds", async () => {
  phone.servicesOn = false;
  later(11_000);
  await app.recorder.tick();

  expect(recording().notice.kind).toBe("servicesOff");
});

describe("without movement", () => {
  const standStill = (hours) =>
    alongRoute({ fromM: 500, lengthM: 1, intervalSeconds: 10, stops: [{ atM: 0, seconds: hours * 3600 }] });

  test("an afternoon by the route does not pause it", async () => {
    await travel(standStill(5.9));
    expect(recording().state).toBe("recording");
  });

  test("three hours do, over a kilometre from it, and the user is told", async () => {
    setAppState("background");
    await travel(
      standStill(3.2).map((fix) => ({ ...fix, lat: fix.lat + 0.2 })),
      10,
    );

    expect(shownNotifications().at(-1)).toMatchObject({ title: "Recording has paused itself", vibrates: true });
    expect(phone.registeredTasks.size).toBe(0);
  });

  test("after six hours it pauses at the last movement and stops the task", async () => {
    await travel(standStill(6.3));

    expect(recording()).toMatchObject({ state: "paused", notice: { kind: "idle" } });
    expect(Math.abs(recording().notice.atMs - lastFixMs)).toBeLessThan(2 * MINUTE);
    expect(phone.registeredTasks.size).toBe(0);

    await app.resumeRecording();
    await travel(alongRoute({ fromM: 500, lengthM: 200 }));
    expect(recording().state).toBe("recording");
    await app.finish();
    expect(storedMeasurement()).toEqual(cleanReplay());
  });

  test("a night indoors with no fixes pauses it before the next morning's trip counts", async () => {
    later(9 * HOUR);
    await travel(alongRoute({ fromM: 500, lengthM: 300 }), 300);

    expect(recording()).toMatchObject({ state: "paused", notice: { kind: "idle" } });
    expect(rows("select last_fix_ms from sessions")[0].last_fix_ms).toBe(lastFixMs);
  });
});

describe("a failed write", () => {
  const failInserts = (times) => {
    phone.sqlite.before = (sql) => {
      if (/^insert into "?fixes/i.test(sql) && times-- > 0) throw new Error("database or disk is full");
    };
  };
  const held = () => rows("select count(*) held from fixes")[0].held;

  test("is retried before the task returns", async () => {
    const [before, walk] = [held(), alongRoute({ fromM: 500, lengthM: 20 })];
    failInserts(2);
    await travel(walk);

    expect(held()).toBe(before + walk.length);
    expect(recording().saveFailed).toBe(false);
    expect(app.errors).toEqual(["recorder.save", "recorder.save"]);
  });

  test("is shown while it lasts, holds up Finish, and loses nothing", async () => {
    const [before, walk] = [held(), alongRoute({ fromM: 500, lengthM: 200 })];
    failInserts(Infinity);
    await travel(walk);
    expect(recording().saveFailed).toBe(true);
    await expect(app.finish()).rejects.toThrow();

    failInserts(0);
    await wait(5000);
    expect(recording().saveFailed).toBe(false);
    expect(rows("select point_count from sessions")[0].point_count).toBe(before + walk.length);
    await app.finish();
    expect(storedMeasurement()).toEqual(cleanReplay());
  });

  test("that went through after all is neither doubled nor left out of the totals", async () => {
    phone.sqlite.before = (sql) => {
      if (sql !== "COMMIT") return;
      phone.sqlite.before = null;
      phone.sqlite.file.exec(sql);
      throw new Error("disk I/O error");
    };
    await travel(alongRoute({ fromM: 500, lengthM: 200 }));
    await app.finish();

    expect(rows("select point_count from sessions")[0].point_count).toBe(held());
    expect(storedMeasurement()).toEqual(cleanReplay());
  });

  test("of a checkpoint leaves the later ones whole", async () => {
    let failures = 1;
    phone.sqlite.before = (sql) => {
      if (sql.startsWith('insert into "checkpoints"') && failures-- > 0) throw new Error("disk I/O error");
    };
    await travel(alongRoute({ fromM: 500, lengthM: 900 }));
    app = await launchRecorder();
    await app.finish();

    expect(failures).toBeLessThan(0);
    expect(storedMeasurement()).toEqual(cleanReplay());
  });

  test("keeps the fixes of a runtime that cannot open the database yet", async () => {
    const [before, walk] = [held(), alongRoute({ fromM: 500, lengthM: 50 })];
    phone.sqlite.failOpen = true;
    headlessRecorder();
    await travel(walk);
    phone.sqlite.failOpen = false;
    await wait(5000);

    expect(held()).toBe(before + walk.length);
  });
});
