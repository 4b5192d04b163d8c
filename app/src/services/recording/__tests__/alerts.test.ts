import { offsetBy } from "@lake-trail/core/geo";
import { alongRoute, headlessRecorder, launchRecorder, newPhone, travel, wait } from "@test/app";
import { shownNotifications } from "@test/fakes/expo-notifications";
import { killApp, phone, setAppState } from "@test/fakes/phone";
import { putSetting } from "@/data/settings";

const MINUTE = 60_000;
const told = () => shownNotifications().map(({ id }) => id);
const ride = (fromM, lengthM) => alongRoute({ fromM, lengthM, speedKmh: 20, intervalSeconds: 2 });

let app;
async function startInPocket(mode = "bike", os: "ios" | "android" = "android") {
  newPhone(os);
  app = await launchRecorder();
  await app.startRecording({ lakeId: "velence", mode });
  setAppState("background");
}

test.each(["android", "ios"] as const)(
  "a locked %s phone tells of a medal and of leaving the route, once each",
  async (os) => {
    await startInPocket("bike", os);
    const along = ride(0, 3200);
    await travel(along, 5);
    await travel(alongRoute({ path: [along.at(-1), offsetBy(along.at(-1), 2000, -1000)], speedKmh: 20 }), 10);

    expect(told()).toEqual(["velence-1", "offRoute", "tooFar"]);
    expect(shownNotifications().map(({ vibrates }) => vibrates)).toEqual([true, true, true]);
    expect(app.errors).toEqual([]);
  },
);

test("cycling on a walking tour is told within two minutes, and once however often the app restarts", async () => {
  await startInPocket("walk");
  const fixes = ride(0, 2500);
  for (let from = 0; from < fixes.length; from += 10) {
    headlessRecorder();
    await travel(fixes.slice(from, from + 10), 5);
  }

  expect(told()).toEqual(["tooFast"]);
  expect(shownNotifications()[0].atMs - fixes[0].timeMs).toBeLessThan(2 * MINUTE);
});

test("fixes that stay too weak to count are told of", async () => {
  await startInPocket();
  await travel(ride(0, 500), 5);
  await travel(
    ride(500, 1500).map((fix) => ({ ...fix, accuracyM: 80 })),
    5,
  );

  expect(told()).toEqual(["weakSignal"]);
});

test("the alarm is put off while fixes come, and rings within three minutes of a kill", async () => {
  await startInPocket();
  await travel(ride(0, 2500), 3);
  expect(told()).toEqual([]);

  killApp();
  jest.setSystemTime(Date.now() + 3 * MINUTE);
  expect(shownNotifications()).toMatchObject([{ title: "No GPS for a few minutes", vibrates: true }]);
});

test("a lunch under a roof, with a fix now and then, rings it once", async () => {
  await startInPocket();
  const fixes = alongRoute({ lengthM: 500, speedKmh: 20, stops: [{ atM: 499, seconds: 90 }] });
  await travel(fixes, 5);
  for (let glimpse = 0; glimpse < 8; glimpse++) await travel([{ ...fixes.at(-1), timeMs: Date.now() + 6 * MINUTE }]);

  expect(told()).toEqual(["silence"]);
});

test.each([
  ["Pause", () => app.pauseRecording()],
  ["Finish", () => app.finish()],
  ["Discard", () => app.discardRecording()],
  ["another user's sign-in", () => app.setCurrentUser("bence")],
])("it does not ring after %s", async (_, stop) => {
  await startInPocket();
  await travel(ride(0, 300), 5);
  await stop();
  await wait(20 * MINUTE);

  expect(told()).toEqual([]);
});

test("on screen a medal only vibrates, as it does in a pocket when notifications are switched off", async () => {
  await startInPocket();
  setAppState("active");
  await travel(ride(0, 3200), 20);
  setAppState("background");
  phone.permissions.notifications = "switchedOff";
  await travel(ride(3200, 5000), 20);

  expect([told(), phone.vibrations]).toEqual([[], ["success", "vibration"]]);
});

test("turned off in Settings in mid-ride, nothing rings or vibrates", async () => {
  await startInPocket();
  await app.write((db) => putSetting(db, "alertsOn", false));
  await app.refreshStoredData();
  await travel(ride(0, 3200), 20);
  await wait(20 * MINUTE);

  expect([told(), phone.vibrations]).toEqual([[], []]);
});
