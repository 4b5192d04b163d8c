import { alongRoute, headlessRecorder, launchRecorder, newPhone, rows, travel, wait } from "@test/app";
import { runTask } from "@test/fakes/gps";
import { phone, setAppState } from "@test/fakes/phone";

const WALK = { lakeId: "velence", mode: "walk" };

describe.each(["android", "ios"] as const)("on %s", (os) => {
  let app;
  beforeEach(async () => {
    newPhone(os);
    app = await launchRecorder();
    await app.startRecording(WALK);
  });

  test("check 4: a 500 m walk with the phone locked adds 0.5 km", async () => {
    const walk = alongRoute({ lengthM: 700 });
    await travel(walk.slice(0, 144), 1);
    const beforeM = app.shown("liveReading").distanceM;

    setAppState("background");
    await travel(walk.slice(144), 5);

    expect(rows("select * from fixes")).toHaveLength(walk.length);
    // The screen is left alone until it is seen again.
    expect(app.shown("liveReading").distanceM).toBe(beforeM);
    setAppState("active");
    await wait(0);
    expect(Math.abs(app.shown("liveReading").distanceM - beforeM - 500)).toBeLessThan(25);
    await app.finish();
    expect(Math.abs(rows("select * from sessions")[0].distance_m - 700)).toBeLessThan(30);
    expect(phone.registeredTasks.size).toBe(0);
  });

  test("check 4: it counts when the OS restarts the app with no screen, again and again", async () => {
    const walk = alongRoute({ lengthM: 500 });
    for (let from = 0; from < walk.length; from += 90) {
      headlessRecorder();
      await travel(walk.slice(from, from + 90), 5);
    }
    app = await launchRecorder();
    await wait(5000);

    expect(app.shown("openRecording")).toMatchObject({ state: "recording", notice: null });
    expect(Math.abs(app.shown("liveReading").distanceM - 500)).toBeLessThan(25);
  });

  test("the task is started with options that survive a lunch stop and a slow walk", () => {
    expect([...phone.registeredTasks]).toEqual([
      [
        "lake-trail-recording",
        expect.objectContaining({
          accuracy: 5,
          timeInterval: 1000,
          deferredUpdatesInterval: 5000,
          deferredUpdatesDistance: 0,
          pausesUpdatesAutomatically: false,
          activityType: 3,
          showsBackgroundLocationIndicator: true,
          foregroundService: expect.objectContaining({ notificationTitle: "Location is on for your trip" }),
        }),
      ],
    ]);
    // Android needs the 0, and iOS has no filter only without the option.
    expect(phone.registeredTasks.get("lake-trail-recording").distanceInterval).toBe(os === "android" ? 0 : undefined);
  });

  test("a location error or an empty event does not end the recording", async () => {
    await runTask({ data: null, error: { code: 0, message: "kCLErrorLocationUnknown" } });
    await runTask({ data: {} });
    await travel(alongRoute({ lengthM: 100 }));

    expect(app.shown("openRecording").state).toBe("recording");
    expect(app.shown("liveReading").distanceM).toBeGreaterThan(80);
  });

  test("a task that fires with no recording stops itself", async () => {
    phone.sqlite.file.exec("delete from sessions");
    headlessRecorder();
    await travel(alongRoute({ lengthM: 10 }));

    expect(phone.registeredTasks.size).toBe(0);
    expect(rows("select * from fixes")).toEqual([]);
  });
});
