import { readTrack } from "@lake-trail/core/files";
import { measureFixes } from "@lake-trail/core/tracking";
import { readFile } from "node:fs/promises";
import { expectFigure, figure } from "./support/figures";
import { expect, test } from "./support/fixtures";
import { backToHome, button, finishSession, openTab, openTourStart, startTour, travel } from "./support/tours";

test("End earlier suggests cutting off the drive home, and the past session can be exported and deleted", async ({
  phone,
}) => {
  const { page } = phone;
  await startTour(phone, { mode: "bike" });
  await travel(phone, { lengthM: 3200, speedKmh: 20 });
  await expect(page.getByText(/^New medal: /)).toBeVisible();
  await phone.photograph("recording-medal");
  await travel(phone, { fromM: 3200, lengthM: 9000, speedKmh: 90 });
  await button(phone, "Finish session").click();
  await expect(page.getByText(/^Your drive after .* is already left out/)).toBeVisible();
  await phone.photograph("finish");
  await button(phone, "End earlier").click();
  await expect(page.getByRole("slider")).toBeVisible();
  await expectFigure(phone, "Distance", 3.2, 0.15);
  const widthOf = async (kind: string) => (await page.getByTestId(`line-${kind}`).last().boundingBox())!.width;
  expect(await widthOf("cut"), "the drive is drawn").toBeGreaterThan(2 * (await widthOf("path")));

  const slider = (await page.getByRole("slider").boundingBox())!;
  await page.mouse.move(slider.x + slider.width * 0.6, slider.y + slider.height / 2);
  await page.mouse.down();
  await page.mouse.move(slider.x + slider.width * 0.33, slider.y + slider.height / 2, { steps: 4 });
  await expectFigure(phone, "Distance", 1.7, 0.3);
  await page.mouse.up();
  await expect(page.getByText(/gives up a medal/)).toBeVisible();
  const draggedKm = await figure(phone, "Distance");
  await button(phone, "One minute later").click();
  await expectFigure(phone, "Distance", draggedKm + 1 / 3, 0.03);
  await phone.photograph("end-earlier");

  await button(phone, "Finish here").click();
  await expectFigure(phone, "Average speed", 20, 1);
  await expectFigure(phone, "Distance", draggedKm + 1 / 3, 0.05);
  await expect(page.getByText("New medals")).toBeHidden();
  await backToHome(phone);
  await openTab(phone, "You");
  await button(phone, "Sessions").click();
  await phone.photograph("sessions");
  await button(phone, /^Lake Velence · Bike/).click();
  await expect(page.getByTestId("line-path")).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent("download"), button(phone, "Export GPX").click()]);
  expect(download.suggestedFilename()).toMatch(/^velence-bike-2027-06-16-08\d\d\.gpx$/);
  const { distanceM } = measureFixes(readTrack(await readFile(await download.path(), "utf8")), { mode: "bike" });
  await expectFigure(phone, "Distance", distanceM / 1000, 0.005);

  await page.context().setOffline(true);
  await button(phone, "Delete session").click();
  await phone.photograph("delete-session");
  await button(phone, "Delete").click();
  await expect(page.getByText("No sessions yet")).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(async () => (await phone.account.call("pull", { query: {} })).records.sessions).toEqual([]);
});

test("Discard asks first, and leaves neither session nor tour", async ({ phone }) => {
  await startTour(phone);
  await travel(phone, { lengthM: 100 });
  await button(phone, "Finish session").click();
  await button(phone, "Discard").click();
  await phone.photograph("discard");
  await button(phone, "Keep it").click();
  await expect(button(phone, "Save and finish")).toBeVisible();
  await button(phone, "Discard").click();
  await button(phone, "Discard session").click();
  await expect(button(phone, /^Lake Velence, .* Walk 0%/)).toBeVisible();
  await expect(phone.page.getByText("Active tour")).toBeHidden();
  await openTab(phone, "You");
  await button(phone, "Sessions").click();
  await expect(phone.page.getByText("No sessions yet")).toBeVisible();
  await phone.photograph("sessions-empty");
});

test("a tour lists what it lacks, longest first, and can be abandoned", async ({ phone }) => {
  const { page } = phone;
  const stretches = button(phone, / – .* \d+\.\d.km$/);
  await startTour(phone, { mode: "bike" });
  await travel(phone, { lengthM: 1000, speedKmh: 30 });
  await button(phone, "Pause").click();
  await button(phone, "Resume").click();
  await expect(button(phone, "Pause")).toBeVisible();
  await travel(phone, { fromM: 4000, lengthM: 1000, speedKmh: 30 });
  await button(phone, "What is still missing").click();
  await expect(stretches).toHaveText([/Sukoró – \S+ – Pákozd2\d\.\d.km/, /Pákozd – Sukoró[23]\.\d.km/]);
  await expect(page.getByRole("group", { name: /^Map: / }).getByTestId("line-missing")).toHaveCount(3);
  await phone.photograph("missing");
  await button(phone, "Back").click();
  await finishSession(phone);
  await page.getByText(/^New gap of [23]\.\d.km$/).scrollIntoViewIfNeeded();
  await phone.photograph("summary-gap");
  await backToHome(phone);

  await openTourStart(phone, { mode: "bike" });
  await expect(page.getByText(/^26\.\d.km to go$/).last()).toBeVisible();
  await expect(page.getByText(/^2\.\d.km from Sukoró towards Pákozd$/).last()).toBeVisible();
  await phone.photograph("tour-start");
  await button(phone, "What is still missing").click();
  await expect(stretches).toHaveCount(2);
  await button(phone, "Back").click();
  await button(phone, "Abandon tour").click();
  await phone.photograph("abandon");
  await button(phone, "Abandon").click();
  await expect(button(phone, "Start new")).toBeVisible();
  await button(phone, "Back").click();
  await expect(button(phone, /^Lake Velence, .* Bike 0%/)).toBeVisible();
  await expect(page.getByText("Active tour")).toBeHidden();
});
