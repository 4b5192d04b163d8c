import { alongRoute, launchApp, newPhone, rows, travel } from "@test/app";
import { phone } from "@test/fakes/phone";

const mockShared: string[] = [];
jest.mock("expo-sharing", () => ({ shareAsync: async (uri: string) => void mockShared.push(uri) }));
const lastShared = () => phone.files.get(mockShared.at(-1)!)!;
const WALK = { lakeId: "velence", mode: "walk" };

async function walkAndRelaunch(damage = "") {
  newPhone();
  jest.spyOn(console, "warn").mockImplementation(() => {});
  await (await launchApp()).startRecording(WALK);
  await travel(alongRoute({ lengthM: 100 }));
  phone.sqlite.file.exec(damage || "select 1");
  return launchApp();
}

test("a screen that throws says so, offers the log and can be tried again, while the recording goes on", async () => {
  const app = await walkAndRelaunch();
  const { during, showScreen } = require("@test/tour-screens");
  jest.spyOn(console, "error").mockImplementation(() => {});
  const fault = jest.spyOn(require("@/components/recording/readouts"), "Readouts").mockImplementation(() => {
    throw new RangeError("Invalid time value");
  });
  const screen = await showScreen("Recording");
  expect(screen.getByText("This screen could not be shown")).toBeTruthy();
  await during(() => travel(alongRoute({ fromM: 100, lengthM: 100 })));
  expect(app.shown("liveReading").distanceM).toBeGreaterThan(180);

  await screen.press(/Share the error log/);
  expect(lastShared()).toMatch("render.Recording: RangeError: Invalid time value");
  fault.mockRestore();
  await screen.press("Try again");
  expect(screen.getByRole("button", { name: "Pause" })).toBeTruthy();
});

test.each([
  ["a row that does not parse", "update sessions set notice = '{'"],
  ["a damaged route", "insert into lake_versions values ('velence', 0, '{}'); update sessions set route_version = 0"],
])("an open session with %s lets the app open, and can be exported and discarded", async (_, damage) => {
  const app = await walkAndRelaunch(damage);
  const screen = await require("@test/tour-screens").showScreen("Unreadable");
  await screen.press("Export GPX");
  expect(lastShared().match(/<trkpt/g)).toHaveLength(rows("select * from fixes").length);

  const ran = (phone.sqlite.before = jest.fn());
  await screen.press("Discard");
  await screen.press("Discard session");
  // SQLite's log would otherwise keep the fixes of its pause.
  expect(ran.mock.calls.some(([sql]) => sql.includes("wal_checkpoint"))).toBe(true);
  expect(screen.queryByText("Your open session cannot be read")).toBeNull();
  expect([rows("select * from sessions"), rows("select * from discards").length, phone.gpsRunning]).toEqual([
    [],
    1,
    false,
  ]);
  await app.startRecording(WALK);
  expect(app.shown("openRecording").state).toBe("recording");
});
