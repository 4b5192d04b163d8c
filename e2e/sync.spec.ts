import { readTrack } from "@lake-trail/core/files";
import { readFile } from "node:fs/promises";
import { newTour, ride, upload } from "../backend/test/rides";
import { expectFigure, figure } from "./support/figures";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { filterBoard } from "./support/social";
import { backToHome, button, finishSession, openTab, simulateRoute, startTour, travel } from "./support/tours";

const shown = ({ page }: Phone, text: string | RegExp) =>
  expect(page.getByText(text, { exact: true }).filter({ visible: true }).first()).toBeVisible();
const recordsOf = async ({ account }: Phone) => (await account.call("pull", { query: {} })).records;

test("check 5: 2 km recorded offline are kept, sync on reconnect and reach the leaderboard", async ({ phone }) => {
  const { page } = phone;
  await page.context().setOffline(true);
  await startTour(phone);
  await shown(phone, "Offline – saving locally");
  await travel(phone, { lengthM: 2000, intervalSeconds: 10 });
  await finishSession(phone);
  await expectFigure(phone, "Distance", 2, 0.06);
  const km = await figure(phone, "Distance");
  await shown(phone, "Saved on this phone");
  expect((await recordsOf(phone)).sessions).toEqual([]);

  await page.context().setOffline(false);
  await shown(phone, "Synced");
  expect(await figure(phone, "Distance")).toBe(km);
  await backToHome(phone);
  await openTab(phone, "Leaderboard");
  await filterBoard(page, "Lake", "Velence");
  await expect(page.getByTestId("own-standing")).toContainText(`${km.toFixed(2)} km`);
});

test("with the server down a session waits, and syncs by itself once it is back", async ({ phone }) => {
  const { page } = phone;
  const api = /\/(sessions|sync|me|lakes)\b/;
  await page.route(api, (route) => route.fulfill({ status: 502, body: "<h1>Bad Gateway</h1>" }));
  await startTour(phone);
  await travel(phone, { lengthM: 300, intervalSeconds: 10 });
  await finishSession(phone);
  await backToHome(phone);
  await button(phone, "Settings").click();
  await shown(phone, "Sessions waiting to be sent: 1");
  await shown(phone, /^The server cannot be reached/);

  await page.unroute(api);
  await expect(page.getByText("All your sessions are on the server.")).toBeVisible({ timeout: 60_000 });
  expect((await recordsOf(phone)).sessions).toMatchObject([{ state: "finished" }]);
});

test("the demo's lap confirms its certificate, and a second browser gets everything back", async ({ newPhone }) => {
  const first = await newPhone({ certificateName: "Kőszegi Anna" });
  await simulateRoute(first, { mode: "bike" });
  await finishSession(first);
  await shown(first, "Synced");
  const km = await figure(first, "Distance");
  const { certificates, sessions } = await recordsOf(first);
  expect(certificates).toMatchObject([{ facts: { name: "Kőszegi Anna" } }]);
  await button(first, "View certificate").click();
  await shown(first, certificates[0].serial);

  const second = await newPhone({ email: first.account.email });
  const { page } = second;
  await expect(button(second, /^Lake Velence, .* Bike 100%/)).toBeVisible();
  await openTab(second, "You");
  await button(second, /^Coupons/).click();
  await shown(second, "Issued");
  await button(second, "Back").click();
  await button(second, /^Certificates/).click();
  await shown(second, new RegExp(certificates[0].serial));
  await button(second, "Back").click();

  await page.context().setOffline(true);
  await button(second, /^Sessions/).click();
  await button(second, /Synced/).click();
  await shown(second, /^This session’s path is on the server/);
  await second.photograph("summary-offline");
  await page.context().setOffline(false);
  await expect(page.getByText(/session’s path/)).toHaveCount(0);
  expect(await figure(second, "Distance")).toBe(km);

  const download = page.waitForEvent("download");
  await button(second, /GPX/).click();
  expect(readTrack(await readFile(await (await download).path(), "utf8"))).toHaveLength(sessions[0].pointCount);
});

test("a session in hours that another tour has earned says why it adds no progress", async ({ phone }) => {
  const start = await phone.now();
  await phone.page.context().setOffline(true);
  await startTour(phone);
  await travel(phone, { lengthM: 1000, intervalSeconds: 10 });
  await finishSession(phone);
  await upload(phone.account, ride({ start, tour: newTour("tisza", "walk"), lengthM: 1200 }));

  await phone.page.context().setOffline(false);
  await shown(phone, "Not counted in full");
  await shown(phone, /^Another of your tours already counted this time/);
  await phone.photograph("summary-not-counted");
});
