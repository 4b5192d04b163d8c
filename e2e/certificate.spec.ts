import { BUNDLED_LAKES, routeOf } from "@lake-trail/core/lakes";
import type { PNG } from "pngjs";
import { faultsOf, inkedLines, inkSpanIn, openCertificate, picture, qrCodeIn, saveImage } from "./support/certificates";
import { FINISHERS, finishOnServer } from "./support/finishers";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { backToHome, button, finishSession, openTab, openTourStart, says, startTour, travel } from "./support/tours";

const PRINT = { width: 2100, height: 2970 };
const STORY = { width: 1512, height: 2688 };
const AS_STORY_TOO = [FINISHERS.threeDays, FINISHERS.fortyDays, FINISHERS.unbroken, FINISHERS.greek];
const RIDE = { speedKmh: 22, intervalSeconds: 20 };

/** No text overflows or overlaps, and the saved image has the whole name where the screen has it. */
async function expectWellSet(phone: Phone, png: PNG, name: string) {
  const lines = await inkedLines(phone.page);
  expect(faultsOf(lines, png)).toEqual([]);

  const from = lines.findIndex(({ text }) => /^(This certifies|Ezennel)/.test(text)) + 1;
  const to = lines.findIndex(({ text }) => /all the way round|^körbe/.test(text));
  const nameLines = lines.slice(from, to);
  const unspaced = (text: string) => text.replaceAll(" ", "");
  expect(unspaced(nameLines.map(({ text }) => text).join(""))).toBe(unspaced(name));
  for (const line of nameLines) {
    const ink = inkSpanIn(png, line);
    const sideBearing = (line.bottom - line.top) / 4;
    expect(Math.max(Math.abs(ink.left - line.left), Math.abs(ink.right - line.right))).toBeLessThan(sideBearing);
  }
}

/** The metres of Velence's drawn line that count as so many kilometres of its stated length. */
function onLine(coveredKm: number) {
  const { lake, stepCount, stepM } = routeOf(BUNDLED_LAKES.velence);
  return (coveredKm / lake.routeLengthKm) * stepCount * stepM;
}

test("check 7: 0.1 km more at 2.8 km earns Velence's first medal, dated today", async ({ phone }) => {
  const { page } = phone;
  const medal = page.getByRole("listitem").filter({ hasText: "Reed Bed" });
  await startTour(phone);
  await travel(phone, { lengthM: onLine(2.8), intervalSeconds: 15 });
  await finishSession(phone);
  await expect(page.getByText(/^2\.(79|8[0-4])\skm of/).filter({ visible: true })).toBeVisible();
  await expect(page.getByText("New medals")).toBeHidden();
  await backToHome(phone);
  await openTab(phone, "Medals");
  await expect(medal).toHaveText(/2\.89\skm.*Locked/);

  await openTab(phone, "Home");
  await startTour(phone);
  await travel(phone, { fromM: onLine(2.8), lengthM: onLine(0.1) });
  await finishSession(phone);
  await expect(page.getByText("New medals")).toBeVisible();
  await backToHome(phone);
  await openTab(phone, "Medals");
  await expect(medal).toHaveText(/2\.89\skm.*16 June 2027/);
  await expect(page.getByRole("listitem").filter({ hasText: "Locked" })).toHaveCount(14);
  await phone.photograph("medals");
});

test("check 8: the rest of Velence at 28.0 km gives a certificate to save, and one coupon", async ({ phone }) => {
  const { page } = phone;
  await openTab(phone, "You");
  await button(phone, "Certificates").click();
  await expect(page.getByText("No certificates yet")).toBeVisible();
  await phone.photograph("certificates-empty");
  await button(phone, "Back").click();
  await openTab(phone, "Home");

  await startTour(phone, { mode: "bike" });
  await travel(phone, { ...RIDE, lengthM: onLine(28) });
  await finishSession(phone);
  await expect(button(phone, "View certificate")).toBeHidden();
  await backToHome(phone);

  // All the rest happens offline, beginning with a change to the name that will be printed.
  await page.context().setOffline(true);
  await openTourStart(phone, { mode: "bike" });
  await expect(page.getByRole("status").filter({ hasText: "Your certificate will read" })).toContainText("Anna");
  await button(phone, "Edit name").click();
  await page.getByRole("textbox", { name: /^Full name/ }).fill("Ő");
  await button(phone, "Save").click();
  await expect(page.getByText("Use at least 2 characters.")).toBeVisible();
  await phone.photograph("edit-profile");
  await page.getByRole("textbox", { name: /^Full name/ }).fill(" Kőszegi Anna ");
  await button(phone, "Save").click();
  await expect(page.getByRole("status").filter({ hasText: "Kőszegi Anna" })).toBeVisible();
  await button(phone, "Resume").click();
  await expect(button(phone, "Pause")).toBeVisible();
  await travel(phone, { ...RIDE, fromM: onLine(28), lengthM: onLine(0.9) });
  await button(phone, "Finish session").click();
  await expect(page.getByRole("dialog").getByText("Kőszegi Anna")).toBeVisible();
  await phone.photograph("finish-sheet-completing");
  await page.getByRole("dialog").getByRole("button", { name: "Edit name" }).click();
  await expect(page.getByRole("textbox", { name: /^Full name/ })).toHaveValue("Kőszegi Anna");
  await button(phone, "Back").click();
  await finishSession(phone);
  await button(phone, /^New ice-cream coupon/).click();
  await says(phone, /^Your code arrives once/);
  await phone.photograph("coupon-pending");
  await button(phone, "Back").click();
  await button(phone, "View certificate").click();

  for (const text of [
    "Kőszegi Anna",
    "16 June 2027",
    "cycled all the way round Lake Velence, officially a 28.9 km circuit",
    "PENDING",
  ]) {
    await expect(picture(phone).getByText(text, { exact: true })).toBeVisible();
  }
  await phone.photograph("certificate-pending");
  const pending = await saveImage(phone, "velence-bike-pending");
  await expect(page.getByText("Image downloaded")).toBeVisible();
  expect(pending.fileName).toBe("velence-bike-certificate-2027-06-16.png");
  expect(pending.png).toMatchObject(PRINT);
  expect(qrCodeIn(pending.png)).toBeNull();
  await expectWellSet(phone, pending.png, "Kőszegi Anna");

  await page.context().setOffline(false);
  await expect(picture(phone).getByText(/^VEL-2027-\d{4}-\w{4}$/)).toBeVisible();
  await expect(picture(phone).getByText("Kőszegi Anna")).toBeVisible();
  const { coupons } = await phone.account.call("listCoupons");
  expect(coupons.map((coupon) => coupon.challengeId)).toEqual(["complete-velence"]);
  await button(phone, "Back").click();
  await backToHome(phone);
  await openTab(phone, "You");
  await button(phone, /^Coupons/).click();
  await expect(button(phone, /Issued/)).toHaveCount(1);
});

Object.values(FINISHERS).forEach((finisher, index) => {
  const { label, name, lakeId, mode, days, locale } = finisher;
  // The image must not depend on the screen's density.
  const deviceScaleFactor = [1, 2, 2.625, 3][index % 4];

  test(`saves a confirmed certificate: ${lakeId}, ${mode}, ${label}`, async ({ newPhone, server }) => {
    const { email, certificate } = await finishOnServer(server, finisher);
    expect(certificate.facts.days).toHaveLength(days);
    const phone = await newPhone({ email, locale, deviceScaleFactor });
    await openCertificate(phone);
    await expect(picture(phone).getByText(certificate.serial)).toBeVisible();

    const { png } = await saveImage(phone, `${lakeId}-${mode}-${label}`);
    expect(png).toMatchObject(PRINT);
    expect(qrCodeIn(png)).toBe(certificate.verifyUrl);
    await expectWellSet(phone, png, name);

    if (!AS_STORY_TOO.includes(finisher)) return;
    await phone.page.getByRole("radio", { name: /9:16/ }).click();
    const story = await saveImage(phone, `${lakeId}-${mode}-${label}-9x16`);
    expect(story.png).toMatchObject(STORY);
    expect(qrCodeIn(story.png)).toBe(certificate.verifyUrl);
    await expectWellSet(phone, story.png, name);
  });
});

test("a certificate zooms, and saves the same image zoomed, offline and in dark mode", async ({ newPhone, server }) => {
  const { email } = await finishOnServer(server, FINISHERS.cyrillic);
  const phone = await newPhone({ email, hasTouch: true });
  const { page } = phone;
  await openCertificate(phone);
  await phone.photograph("certificate");
  const light = await saveImage(phone);

  const shownWidth = async () => (await picture(phone).locator("svg").boundingBox())!.width;
  const whole = await shownWidth();
  const zoom = async () => (await shownWidth()) / whole;
  await picture(phone).dblclick({ delay: 30 });
  await expect.poll(zoom).toBeCloseTo(3, 1);

  // Dragged far to the right, it stops with its left edge at the window's.
  const window = (await picture(phone).boundingBox())!;
  const middle = { x: window.x + window.width / 2, y: window.y + window.height / 2 };
  for (let drag = 0; drag < 2; drag++) {
    await page.mouse.move(window.x + 10, middle.y);
    await page.mouse.down();
    await page.mouse.move(window.x + window.width - 10, middle.y, { steps: 10 });
    await page.mouse.up();
  }
  await expect.poll(async () => (await picture(phone).locator("svg").boundingBox())!.x).toBeCloseTo(window.x, 0);

  await phone.pinch(middle, { fromApart: 300, toApart: 30 });
  await expect.poll(zoom).toBeCloseTo(1, 1);
  await phone.pinch(middle, { fromApart: 30, toApart: 300 });
  await expect.poll(zoom).toBeGreaterThan(2);
  await phone.pinch(middle, { fromApart: 30, toApart: 300 });
  await expect.poll(zoom).toBeCloseTo(5, 1);
  await button(phone, "Zoom out").click();
  await expect.poll(zoom).toBeCloseTo(5 / 1.8, 1);
  await button(phone, "Zoom in").click();
  await expect.poll(zoom).toBeCloseTo(5, 1);

  await page.context().setOffline(true);
  await page.emulateMedia({ colorScheme: "dark" });
  expect((await saveImage(phone)).png.data.equals(light.png.data)).toBe(true);
  await page.emulateMedia({ colorScheme: "light" });
  await button(phone, "Back").click();
  await phone.photograph("certificates");
});
