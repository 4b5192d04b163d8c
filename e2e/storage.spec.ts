import { readFile } from "node:fs/promises";
import { figure } from "./support/figures";
import { expect, test } from "./support/fixtures";
import { button, openTab, says, startTour, travel } from "./support/tours";

test("a second tab says so and leaves the recording alone, then takes over once the first is closed", async ({
  phone,
}) => {
  await startTour(phone);
  const second = await phone.page.context().newPage();
  await second.goto(phone.server.url);
  await expect(second.getByText("Already open in another tab")).toBeVisible();
  await phone.photograph("second-tab", second);

  await travel(phone, { lengthM: 300 });
  await expect.poll(() => figure(phone, "Distance")).toBeGreaterThan(0.26);
  await expect(button(phone, "Pause")).toBeVisible();

  await phone.page.close();
  await second.getByRole("button", { name: "Try again" }).click();
  await expect(second.getByText(/Paused/).first()).toBeVisible();
});

test("reloads in quick succession always reopen the database", async ({ phone }) => {
  for (let reload = 0; reload < 4; reload++) {
    await phone.page.reload();
    await expect(button(phone, /Velence,/)).toBeVisible();
  }
});

test("a screen that throws leaves a way back and the recording running, and Settings shares the log", async ({
  phone,
}) => {
  const { page } = phone;
  await startTour(phone);
  await button(phone, "Back").click();
  await page.evaluate(() => {
    const broken = () => {
      throw new RangeError("Invalid time value");
    };
    Object.defineProperty(Intl.DateTimeFormat.prototype, "format", { get: broken });
  });
  await openTab(phone, "You");
  await button(phone, /Calendar/).click();
  await says(phone, "This screen could not be shown");
  await phone.photograph("screen-failed");
  await button(phone, "Back").click();
  await travel(phone, { lengthM: 300 });
  await expect(button(phone, /0\.[23]\d\skm/)).toBeVisible();

  await page.evaluate(() => void Promise.reject(new Error("Lost at 47.2345")));
  await expect.poll(() => phone.errors.splice(0)).toHaveLength(1);
  await page.reload();
  await button(phone, "Resume").waitFor();
  await button(phone, "Back").click();
  await button(phone, "Settings").click();
  const [download] = await Promise.all([page.waitForEvent("download"), button(phone, /Share the error log/).click()]);
  const log = await readFile(await download.path(), "utf8");
  expect(log).toMatch(/render.Calendar: RangeError: Invalid time value \| \S*:\d+:\d+/);
  expect(log).toContain("unhandledRejection: Error: Lost at … |");
});

test("an open session that cannot be read leaves the app usable until it is discarded", async ({ phone }) => {
  const { page } = phone;
  await startTour(phone);
  await travel(phone, { lengthM: 100 });
  // A reload pauses the session with a notice, which is then damaged on its way out of the database.
  await page.addInitScript(() => {
    const { parse } = JSON;
    JSON.parse = (text, reviver) => parse(/^."kind":"interrupted"/.test(text) ? "{" : text, reviver);
  });
  await page.reload();
  await button(phone, "Export GPX").waitFor();
  await phone.photograph("unreadable-session");
  await button(phone, "Close").click();
  await phone.photograph("unreadable-session-bar");
  await button(phone, "Your open session cannot be read").click();
  await button(phone, "Discard").click();
  await button(phone, "Discard session").click();
  await startTour(phone);
});
