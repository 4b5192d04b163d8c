import { MS_PER_DAY } from "@lake-trail/core/calendar";
import { readLines } from "@lake-trail/core/imports";
import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { readFile } from "node:fs/promises";
import { PNG } from "pngjs";
import { createAccount, uploadSession } from "./support/accounts";
import { picture, qrCodeIn } from "./support/certificates";
import { figure } from "./support/figures";
import { expect, test } from "./support/fixtures";
import { SERVER_START_MS } from "./support/server";
import { backToHome, button, openTab, openTourStart, says, startTour, travel } from "./support/tours";

test("a day's summary has its towns and splits, the tour has its days, and the route is a GPX file", async ({
  server,
  newPhone,
}) => {
  const account = await createAccount(server);
  for (const day of [0, 1, 2]) {
    const startMs = SERVER_START_MS - (3.5 - day) * MS_PER_DAY;
    await uploadSession(account, {
      lakeId: "balaton",
      fromM: day * 57_000,
      lengthM: 57_500,
      startMs,
      intervalSeconds: 15,
    });
  }
  const phone = await newPhone({ email: account.email });
  const { page } = phone;

  await openTab(phone, "You");
  await button(phone, /^Sessions/).click();
  await button(phone, /Synced/)
    .first()
    .click();
  const journey = await page.getByText(/^\S+ → \S+$/).innerText();
  const km = (await figure(phone, "Distance")).toFixed(2);
  const stoppedSeconds = await figure(phone, "Stopped time");
  expect(await figure(phone, "Elapsed time")).toBe((await figure(phone, "Moving time")) + stoppedSeconds);
  await button(phone, "Show all 12").click();
  const splits = page.getByRole("list", { name: "Splits" }).getByRole("listitem");
  await expect(splits).toHaveCount(12);
  await expect(splits.last()).toContainText(km);
  await page.getByRole("img", { name: /^A chart of your speed/ }).scrollIntoViewIfNeeded();
  await phone.photograph("summary-splits");

  await button(phone, "Day by day").click();
  const days = page.getByTestId("tour-day");
  await expect(days).toHaveCount(3);
  await expect(days.last()).toContainText(`${journey}${km} km`);
  await says(phone, "Keszthely");
  await phone.photograph("tour-days");
  await button(phone, "Back").click();
  await backToHome(phone);
  await button(phone, "Day by day").click();
  await expect(days).toHaveCount(3);
  await button(phone, "Back").click();

  await openTourStart(phone, { lake: "balaton", mode: "bike" });
  const [download] = await Promise.all([page.waitForEvent("download"), button(phone, /^Route as GPX/).click()]);
  expect(download.suggestedFilename()).toBe("balaton-route.gpx");
  const [ring] = readLines(await readFile(await download.path(), "utf8"));
  expect(ring).toHaveLength(BUNDLED_LAKES.balaton.waypoints.length + 1);
});

test("the Finish that completes a tour reveals its certificate, to share, and is still on request", async ({
  server,
  newPhone,
}) => {
  const account = await createAccount(server, { certificateName: "Kőszegi Anna" });
  await uploadSession(account, { lengthM: 28_000 });
  const phone = await newPhone({ email: account.email });
  const { page } = phone;
  const countAnimations = () => page.evaluate(`window.begun = 0; addEventListener("animationstart", () => begun++)`);
  await expect(button(phone, /^Lake Velence, .* Bike 9\d%/)).toBeVisible();
  await startTour(phone, { mode: "bike" });
  await travel(phone, { fromM: 27_900, lengthM: 1600, speedKmh: 20, intervalSeconds: 10 });
  await says(phone, "No need to stop here.");
  await button(phone, "Finish session").click();
  await page.context().setOffline(true);
  await countAnimations();
  await button(phone, "Save and finish").click();

  await expect(page.getByRole("heading", { name: /^You went round Lake.Velence!.* 2 days$/ })).toBeVisible();
  await expect(picture(phone).getByText("Kőszegi Anna")).toBeVisible();
  await says(phone, /^Pending: the serial/);
  await page.context().setOffline(false);
  await expect(picture(phone).getByText(/^VEL-2027-/)).toBeVisible();
  await expect.poll(() => page.evaluate("document.getAnimations().length")).toBe(0);
  expect(await page.evaluate("begun")).toBeGreaterThan(10);
  await phone.photograph("tour-complete");
  const [download] = await Promise.all([page.waitForEvent("download"), button(phone, "Share").click()]);
  expect(qrCodeIn(PNG.sync.read(await readFile(await download.path())))).toContain("/verify/");

  await button(phone, "Continue").click();
  await backToHome(phone);
  await button(phone, /^Completed on 16 June 2027/).click();
  await expect(button(phone, "Save image")).toBeVisible();

  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.reload();
  await openTab(phone, "You");
  await button(phone, /^Sessions/).click();
  await button(phone, /Synced/)
    .last()
    .click();
  await says(phone, "Round trip from Pákozd");
  await button(phone, "Back").click();
  await button(phone, /Synced/)
    .first()
    .click();
  await countAnimations();
  await button(phone, /^You went round/).click();
  await expect(picture(phone).getByText("Kőszegi Anna")).toBeVisible();
  expect(await page.evaluate("begun + document.getAnimations().filter((each) => each.animationName).length")).toBe(0);
  await button(phone, "View certificate").click();
  await expect(button(phone, "Save image")).toBeVisible();
});
