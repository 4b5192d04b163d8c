import { alongRoute, launchApp, newPhone, travel, wait } from "@test/app";
import { tapNotification } from "@test/fakes/expo-notifications";
import { phone } from "@test/fakes/phone";

let app, during, showScreen;

beforeEach(async () => {
  newPhone();
  app = await launchApp();
  ({ during, showScreen } = require("@test/tour-screens"));
  await app.startRecording({ lakeId: "velence", mode: "walk" });
});

test("a new fix redraws the path's tail and the readouts, and neither the other lines nor the buttons", async () => {
  const walk = alongRoute({ lengthM: 12_000 });
  await travel(walk.slice(0, 8000));
  const screen = await showScreen("Recording");
  const layout = { width: 390, height: 400 };
  await screen.fire(screen.getByLabelText("Map: Lake Velence"), "layout", { nativeEvent: { layout } });

  // An element gets new props whenever the component that owns it renders.
  const lines = (kind) =>
    screen.getAllByTestId(`line-${kind}`, { includeHiddenElements: true }).map((line) => line.props);
  const parts = () => ({
    route: lines("route"),
    covered: lines("covered"),
    pieces: lines("path").slice(0, -1),
    tail: lines("path").slice(-1),
    buttons: [screen.getByText("Pause").props, screen.getByText("Finish session").props],
    time: [screen.getByLabelText(/^Moving time/).props],
  });
  const redraws = { route: 0, covered: 0, pieces: 0, tail: 0, buttons: 0, time: 0 };
  let before = parts();
  expect(before.pieces).not.toEqual([]);
  for (const fix of walk.slice(8000, 8040)) {
    await during(() => travel([fix]));
    const after = parts();
    for (const name in after) redraws[name] += Number(before[name].some((props, at) => props !== after[name][at]));
    before = after;
  }

  expect(redraws).toMatchObject({ route: 0, pieces: 0, buttons: 0 });
  expect(redraws.time).toBeGreaterThan(30);
  expect(redraws.tail).toBeGreaterThan(30);
  expect(redraws.covered).toBeLessThanOrEqual(1);
});

test("a failed write is shown for as long as it keeps failing", async () => {
  const screen = await showScreen("Recording");
  phone.sqlite.before = (sql) => {
    if (/^insert/i.test(sql)) throw new Error("database or disk is full");
  };
  await during(() => travel(alongRoute({ lengthM: 300 })));
  expect(screen.getByText("Your latest positions are not saved yet")).toBeTruthy();
  await screen.press("Pause");
  expect(app.store.get(require("@/atoms/app").messageAtom).text).toMatch(/^That could not be saved/);
  // Only the screen is mounted, so this is the sheet's own copy of the message.
  await screen.press("Finish session");
  await screen.press("Save and finish");
  expect(screen.getByText(/^That could not be saved/)).toBeTruthy();
  await screen.press("Not yet");

  phone.sqlite.before = null;
  await during(() => wait(6000));
  expect(screen.queryByText("Your latest positions are not saved yet")).toBeNull();
  expect(screen.getByLabelText(/^Distance \(km\): 0\.(29|30|31)$/)).toBeTruthy();
});

test("a hole in the signal is told of, and so is pausing after six hours at rest", async () => {
  await travel(alongRoute({ lengthM: 100 }));
  await wait(10 * 60_000);
  await travel(alongRoute({ fromM: 100, lengthM: 100 }));
  const screen = await showScreen("Recording");
  expect(screen.getByText("No GPS from 08:01 to 08:11")).toBeTruthy();
  await screen.press("Close");
  expect(screen.queryByText(/^No GPS/)).toBeNull();

  const rest = { stops: [{ atM: 0, seconds: 6.2 * 3600 }], intervalSeconds: 30 };
  await during(() => travel(alongRoute({ fromM: 200, lengthM: 0, ...rest }), 500));
  expect(screen.getByText("Paused after hours without movement")).toBeTruthy();
  expect(screen.getByRole("button", { name: "Resume" })).toBeTruthy();
});

test("Resume on Tour start asks about a way gone in the pause, as it does on Recording", async () => {
  await travel(alongRoute({ lengthM: 100 }));
  await app.pauseRecording();
  await travel(alongRoute({ fromM: 100, lengthM: 400 }));
  const screen = await showScreen("TourStart");
  await screen.press("Resume");
  expect(screen.getByText(/^You went 0\.4.km while paused/)).toBeTruthy();
  await screen.press("Count it");
  expect(screen.getByRole("button", { name: "Pause" })).toBeTruthy();
});

test("an alert shows as a message on other screens, and makes way for Recording's own notice", async () => {
  const message = () => app.store.get(require("@/atoms/app").messageAtom)?.text;
  await app.pauseRecording();
  await showScreen("Sessions");
  await during(() => travel(alongRoute({ lengthM: 400 })));
  expect(message()).toMatch(/^Forgot to resume/);
  await during(tapNotification);
  expect(message()).toBeUndefined();
});

test.each(["launches the app", "finds it running"])("a tap on an alert that %s opens Recording", async (how) => {
  if (how === "launches the app") tapNotification();
  const screen = await showScreen("Sessions");
  if (how === "finds it running") {
    expect(screen.queryByRole("button", { name: "Pause" })).toBeNull();
    await during(tapNotification);
  }
  expect(screen.getByRole("button", { name: "Pause" })).toBeTruthy();
});
