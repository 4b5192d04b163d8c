import { writeGpx } from "@lake-trail/core/files";
import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { pathAlongRoute, simulateFixes } from "@lake-trail/core/simulation";
import { measureFixes } from "@lake-trail/core/tracking";
import { expectFigure, figure } from "./support/figures";
import { expect, test } from "./support/fixtures";
import { backToHome, button, finishSession, openTourStart, says, simulateRoute } from "./support/tours";

test("a simulated lap needs no location, pauses, and goes on from what the tour lacks", async ({ newPhone }) => {
  const phone = await newPhone({ permissions: [] });
  const { page } = phone;
  await openTourStart(phone, { mode: "bike" });
  await page.getByRole("radio", { name: "60×" }).click();
  await button(phone, "Simulate the route").click();
  await expect.poll(() => figure(phone, "Distance")).toBeGreaterThan(0.5);
  await button(phone, "Pause").click();
  await expect(button(phone, "Resume")).toBeVisible();
  const pausedKm = await figure(phone, "Distance");
  await page.waitForTimeout(1000);
  expect(await figure(phone, "Distance")).toBe(pausedKm);
  await button(phone, "Resume").click();
  await expect.poll(() => figure(phone, "Distance")).toBeGreaterThan(pausedKm + 0.3);
  await finishSession(phone);
  const firstKm = await figure(phone, "Distance");
  await backToHome(phone);

  await simulateRoute(phone, { mode: "bike" });
  await expect(page.getByText("No need to stop here.")).toBeVisible();
  await phone.photograph("recording-complete");
  await finishSession(phone);
  await expectFigure(phone, "Distance", 28.9 - firstKm, 0.9);
  await expect(page.getByText("New medals")).toBeVisible();
  await expect(button(phone, /^New ice-cream coupon/)).toHaveCount(1);
  await expect(button(phone, "View certificate")).toBeVisible();
  await phone.photograph("summary-complete");
  await backToHome(phone);
  await expect(button(phone, /^Lake Velence, .* Bike 100%/)).toBeVisible();
});

test("a GPX file plays to the figures of its replay, and a bad one is refused with its cause", async ({ phone }) => {
  const leg = (segment: number) => {
    const path = pathAlongRoute(BUNDLED_LAKES.velence, { fromM: segment * 700, lengthM: 500 });
    return simulateFixes({ path, speedKmh: 5, segment, startMs: Date.UTC(2031, 0, 1, 8, segment * 9) });
  };
  const fixes = [...leg(0), ...leg(1)];
  const choose = async (text: string) => {
    const [chooser] = await Promise.all([
      phone.page.waitForEvent("filechooser"),
      button(phone, "Play a GPX file").click(),
    ]);
    await chooser.setFiles({ name: "walk.gpx", mimeType: "application/gpx+xml", buffer: Buffer.from(text) });
  };
  await openTourStart(phone);
  await choose("");
  await expect(phone.page.getByText("That file cannot be played: the file is empty.")).toBeVisible();
  await phone.photograph("tour-start-demo");
  await phone.speak("hu-HU");
  await says(phone, "Ez a fájl nem játszható le: nincs benne egyetlen nyomvonalpont sem.");
  await phone.speak("en-GB");

  await choose(writeGpx({ name: "Walk", mode: "walk", fixes }));
  await expect(phone.page.getByText("The playback is over")).toBeVisible();
  await finishSession(phone);
  const replayed = measureFixes(fixes, { mode: "walk" });
  await expectFigure(phone, "Distance", replayed.distanceM / 1000, 0.005);
  await expectFigure(phone, "Moving time", replayed.movingSeconds, 1);
  await expect(phone.page.getByText(/^16 June 2027, 07:4\d – 0[78]:\d\d$/)).toBeVisible();
});
