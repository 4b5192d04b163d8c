import { readTrack } from "@lake-trail/core/files";
import { offsetBy } from "@lake-trail/core/geo";
import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { pathAlongRoute, simulateFixes } from "@lake-trail/core/simulation";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expectFigure, figure } from "./support/figures";
import { expect, test } from "./support/fixtures";
import {
  backToHome,
  button,
  doubleTap,
  finishSession,
  openTab,
  openTourStart,
  says,
  startTour,
  travel,
} from "./support/tours";

const WALK = join(import.meta.dirname, "../../shared/traces/walk_wheel_normal1.csv");
const { waypoints, towns } = BUNDLED_LAKES.velence;

test("check 2: with location denied, Tour start explains, links to Settings and does not record", async ({
  newPhone,
}) => {
  const phone = await newPhone({ permissions: undefined });
  await openTourStart(phone);
  await button(phone, "Start new").click();
  await says(phone, /when the app is closed or not in use/);
  await phone.photograph("disclosure");
  const opened = phone.page.waitForEvent("popup");
  await button(phone, "Privacy notice").click();
  await expect(await opened).toHaveURL(/\/privacy/);
  await (await opened).close();

  await phone.page.context().grantPermissions([]);
  await button(phone, "Agree and continue").click();
  await says(phone, /it cannot record without your location/);
  await expect(button(phone, "Start new")).toBeDisabled();
  expect(await phone.page.evaluate("device.watchers")).toBe(0);
  await phone.photograph("tour-start-denied");
  await button(phone, "Settings").click();
  await says(phone, /Open this site’s settings/);

  await phone.page.context().grantPermissions(["geolocation"]);
  await button(phone, "Try again").click();
  await says(phone, "Waiting for GPS");
});

test("check 3: a walk of 1 km at 5 km/h reads so, live, in the summary and on Home", async ({ phone }) => {
  await says(phone, "Choose a lake");
  await phone.photograph("home");
  await button(phone, /^Lake Velence,/).click();
  await expect(button(phone, "Choose walk, bike or run")).toBeDisabled();
  await says(phone, "Finding GPS. You can start anyway");
  await phone.standAt(waypoints[0]);
  await says(phone, "GPS ready");
  await phone.photograph("tour-start-first");
  await button(phone, "Back").click();
  await startTour(phone);
  const path = pathAlongRoute(BUNDLED_LAKES.velence, { lengthM: 1000 });
  const fixes = simulateFixes({ path, speedKmh: 5, intervalSeconds: 2, startMs: (await phone.now()) + 1000 });
  const speeds = [];
  while (fixes.length > 0) {
    await phone.play(fixes.splice(0, 37));
    // The test sends fixes faster than they are stored, and until they are the app is waiting for GPS.
    await says(phone, "Recording on the route");
    speeds.push(await figure(phone, "Speed"));
  }
  expect(speeds.reduce((sum, speed) => sum + speed) / speeds.length).toBeCloseTo(5, 0);
  await expectFigure(phone, "Distance", 1, 0.03);
  await expectFigure(phone, "Moving time", 720, 15);
  await phone.photograph("recording");

  await finishSession(phone);
  await expectFigure(phone, "Distance", 1, 0.03);
  await expectFigure(phone, "Moving time", 720, 15);
  await expectFigure(phone, "Average speed", 5, 0.2);
  await phone.photograph("summary");
  await backToHome(phone);
  await expect(button(phone, /^Active tour/)).toContainText("3%");
  await expect(button(phone, /^Lake Velence, 28.9.km, Walk 3%, Bike 0%, Run 0%$/)).toBeVisible();
});

test("check 4: with the page hidden, 500 m more are counted", async ({ phone }) => {
  const setVisibility = (state: string) =>
    phone.page.evaluate(`Object.defineProperties(document, {
      visibilityState: { value: "${state}", configurable: true },
      hidden: { value: ${state === "hidden"}, configurable: true },
    }).dispatchEvent(new Event("visibilitychange"))`);
  await startTour(phone);
  await travel(phone, { lengthM: 200 });
  await expectFigure(phone, "Distance", 0.2, 0.02);
  await setVisibility("hidden");
  await travel(phone, { fromM: 200, lengthM: 500 });
  await setVisibility("visible");
  await expectFigure(phone, "Distance", 0.7, 0.03);
  await says(phone, "Recording on the route");
});

test("check 6: a point 3 km away adds nothing", async ({ phone }) => {
  await startTour(phone);
  const last = (await travel(phone, { lengthM: 200 })).at(-1)!;
  await phone.play([{ ...offsetBy(last, 3000, 0), accuracyM: 5, timeMs: (await phone.now()) + 1000 }]);
  await travel(phone, { fromM: 200, lengthM: 200 });
  await expectFigure(phone, "Distance", 0.4, 0.03);
  await finishSession(phone);
  await expectFigure(phone, "Distance", 0.4, 0.03);
});

test("a real walk of 1 km, played through the browser's geolocation, reads 1.00 km and 12:42", async ({ newPhone }) => {
  test.skip(!existsSync(WALK), "The shared recordings are not here.");
  const phone = await newPhone();
  const fixes = readTrack(readFileSync(WALK, "utf8"));
  await startTour(phone);
  const shiftMs = (await phone.now()) + 1000 - fixes[0].timeMs;
  await phone.play(fixes.map((fix) => ({ ...fix, timeMs: fix.timeMs + shiftMs })));
  await button(phone, "Pause").click();
  await says(phone, "Paused");
  await expectFigure(phone, "Distance", 1, 0.03);
  await expectFigure(phone, "Moving time", 12 * 60 + 42, 15);
});

test("after a reload in mid-ride the session is paused with a notice, and fits a small phone", async ({ newPhone }) => {
  const phone = await newPhone({ viewport: { width: 320, height: 568 } });
  await startTour(phone, { mode: "bike" });
  await travel(phone, { lengthM: 1000, speedKmh: 20 });
  await expectFigure(phone, "Distance", 1, 0.03);
  await phone.page.reload();
  await says(phone, "Recording was interrupted");
  await expectFigure(phone, "Distance", 1, 0.03);

  await phone.page.context().setOffline(true);
  await says(phone, "Offline – saving locally");
  const readouts = await phone.page.getByRole("group", { name: /^(Distance|Speed|Moving time)/ }).all();
  expect(readouts).toHaveLength(3);
  for (const part of [...readouts, button(phone, "Resume"), button(phone, "Finish session")]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await phone.photograph("recording-interrupted");
  await button(phone, "Battery settings help").click();
  await says(phone, /records only while this page is open/);
  await phone.photograph("battery-help");
  await button(phone, "Close").click();

  await button(phone, "Resume").click();
  await expect(phone.page.getByText("Recording was interrupted")).toBeHidden();
  await travel(phone, { fromM: 1500, lengthM: 500, speedKmh: 20 });
  await finishSession(phone);
  await expectFigure(phone, "Distance", 1.5, 0.04);
});

test("a forgotten Resume is told of in the page, and Resume and Finish offer to count the way", async ({ phone }) => {
  const ride = (fromM: number, lengthM: number) => travel(phone, { fromM, lengthM, speedKmh: 20 });
  const alert = phone.page.getByText("Forgot to resume?");
  await startTour(phone, { mode: "bike" });
  await ride(0, 500);
  await button(phone, "Pause").click();
  await says(phone, "Paused");
  await button(phone, "Back").click();
  await button(phone, "Settings").click();
  await ride(500, 800);
  await expect(alert).toBeVisible();
  await button(phone, "Back").click();
  await button(phone, /^Paused/).click();
  await says(phone, "You have moved while paused");
  await expect(alert).toBeHidden();
  await button(phone, "Resume").click();
  await says(phone, /^You went 0\.8.km while paused\. Count it\?$/);
  await phone.photograph("count-pause");
  await button(phone, "Count it").click();
  await expectFigure(phone, "Distance", 1.3, 0.05);

  await button(phone, "Finish session").click();
  await button(phone, "End earlier").click();
  await expect(phone.page.getByRole("slider")).toBeVisible();
  await button(phone, "Back").click();
  await button(phone, "Pause").click();
  await button(phone, "Back").click();
  await button(phone, "Settings").click();
  const alerts = phone.page.getByRole("switch", { name: "Alerts while recording" });
  await alerts.click();
  await expect(alerts).not.toBeChecked();
  await button(phone, "Back").click();
  await ride(1300, 600);
  await says(phone, "You have moved while paused");
  expect(await alert.count()).toBe(0);
  await phone.photograph("recording-moved-in-pause");
  await button(phone, "Finish session").click();
  await button(phone, "Count it").click();
  await button(phone, "Save and finish").click();
  await says(phone, "Session summary");
  await expectFigure(phone, "Distance", 1.9, 0.06);
});

test("the status line says why it is not counting, on Recording and on every tab", async ({ phone }) => {
  await startTour(phone);
  await says(phone, "Waiting for GPS");
  await travel(phone, { fromM: 6000, lengthM: 100 });
  await says(phone, "Recording on the route");
  await travel(phone, { fromM: 6100, lengthM: 0, stops: [{ atM: 0, seconds: 120 }] });
  await says(phone, "Stopped");
  await travel(phone, { fromM: 6100, lengthM: 60, reception: { driftM: 0, jitterM: 0, accuracyM: 80 } });
  await says(phone, "Weak GPS signal. Not counting");
  const last = (await travel(phone, { fromM: 6160, lengthM: 600, speedKmh: 22, intervalSeconds: 2 })).at(-1)!;
  await says(phone, "Too fast for walking. Are you cycling?");
  await phone.photograph("recording-too-fast");
  await travel(phone, { path: [last, offsetBy(last, 500, -200)] });
  await says(phone, /^\d+0.m off the route$/);

  await button(phone, "Pause").click();
  await says(phone, "Paused");
  await button(phone, "Back").click();
  for (const tab of ["Map", "Medals", "Leaderboard", "You", "Home"]) {
    await openTab(phone, tab);
    await expect(button(phone, /^Paused/)).toBeVisible();
  }
  await phone.photograph("home-recording");
  await openTourStart(phone, { lake: "tisza" });
  await says(phone, "A session is already open");
  await phone.photograph("tour-start-other-open");
  await button(phone, "Go to the recording").click();
  await button(phone, "Back").click();
  await button(phone, /^Paused/).click();
  await expect(button(phone, "Resume")).toBeVisible();
  await button(phone, "Back").click();
  await openTourStart(phone);
  await button(phone, "Resume").click();
  await expect(button(phone, "Pause")).toBeVisible();
});

test("Tour start warns far from the lake, and double taps do no harm", async ({ phone }) => {
  await phone.standAt(towns[0]);
  await openTourStart(phone, { lake: "tisza" });
  await says(phone, /^You are 1\d\d.km from the route$/);
  await phone.photograph("tour-start-far");
  await phone.standAt(waypoints[0]);
  await button(phone, "Back").click();
  await openTourStart(phone);
  await doubleTap(button(phone, "Start new"));
  await expect(phone.page.getByText(/km from the route/)).toBeHidden();
  await button(phone, "Agree and continue").click();
  await expect(button(phone, "Pause")).toBeVisible();
  await travel(phone, { lengthM: 100 });
  await finishSession(phone);
  await backToHome(phone);

  await openTourStart(phone);
  await doubleTap(button(phone, "Resume"), 0.25);
  await expect(button(phone, "Pause")).toBeVisible();
  await travel(phone, { fromM: 100, lengthM: 100 });
  await says(phone, "Recording on the route");
  await doubleTap(button(phone, "Pause"));
  await doubleTap(button(phone, "Finish session"));
  await expect(button(phone, "Save and finish")).toBeVisible();
  await expect(phone.page.getByText("Paused").first()).toBeVisible();
  await doubleTap(button(phone, "Save and finish"));
  await backToHome(phone);
  await openTab(phone, "You");
  await button(phone, "Sessions").click();
  await expect(button(phone, /^Lake Velence · Walk/)).toHaveCount(2);
});

test("on the very first start, when Tour start has no position yet, Recording warns far from the lake", async ({
  newPhone,
}) => {
  const phone = await newPhone({ permissions: undefined });
  await openTourStart(phone, { lake: "tisza" });
  await button(phone, "Start new").click();
  await phone.page.context().grantPermissions(["geolocation"]);
  await button(phone, "Agree and continue").click();
  await expect(button(phone, "Pause")).toBeVisible();
  await travel(phone, { lengthM: 60 });
  await says(phone, /^You are 1\d\d.km from the route$/);
  await phone.photograph("recording-far");
  await travel(phone, { fromM: 60, lengthM: 200 });
  await says(phone, /km off the route$/);
  await expect(phone.page.getByText(/km from the route$/)).toBeHidden();
});
