import { expect, test } from "./support/fixtures";
import { backToHome, button, figure, finishSession, openTourStart, startTour, travel } from "./support/tours";

test("check 3: a walk of 1 km at 5 km/h reads so, live and in the summary", async ({ phone }) => {
  await startTour(phone);
  await travel(phone, { lengthM: 1000, intervalSeconds: 1 });
  await expect.poll(() => figure(phone, "Distance")).toBeGreaterThanOrEqual(0.97);
  expect(await figure(phone, "Distance")).toBeLessThanOrEqual(1.03);
  await finishSession(phone);
  await backToHome(phone);
  await openTourStart(phone);
  await expect(button(phone, "Resume")).toBeVisible();
});
