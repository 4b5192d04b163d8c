import { MS_PER_DAY, MS_PER_HOUR } from "@lake-trail/core/calendar";
import type { Page } from "@playwright/test";
import { createAccount, uploadSession } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { SERVER_START_MS } from "./support/server";
import { openTab } from "./support/tours";

const choose = (page: Page, name: string) => page.getByRole("radio", { name, exact: true }).click();

/** Other tests' users share the server, so this reads only the rows of the Rivals. */
async function rivals(page: Page) {
  const rows = await page.getByTestId("standing").filter({ hasText: "Rival" }).allInnerTexts();
  return rows.map((row) => row.split("\n")).map(([, name, km]) => [name, Math.round(parseFloat(km))]);
}

test("check 10: filtered by bike and this week, only bike kilometres count, in order", async ({ newPhone, server }) => {
  const phone = await newPhone({ displayName: "Rival Anna" });
  const { page, account: anna } = phone;
  const bence = await createAccount(server, { displayName: "Rival Bence Szentgyörgyváry-Kőszegi" });
  const yesterday = SERVER_START_MS - 30 * MS_PER_HOUR;
  for (const [account, mode, lengthM, startMs] of [
    [anna, "bike", 3000, yesterday],
    [anna, "walk", 4000, yesterday + 2 * MS_PER_HOUR],
    [anna, "bike", 9000, yesterday - 7 * MS_PER_DAY],
    [bence, "bike", 5000, yesterday],
    [bence, "walk", 1000, yesterday + 2 * MS_PER_HOUR],
  ] as const) {
    await uploadSession(account, { lakeId: "tisza", mode, lengthM, startMs });
  }
  const board = (...rows: [string, number][]) => rows.map(([name, km]) => [expect.stringContaining(name), km]);

  await openTab(phone, "Leaderboard");
  await choose(page, "Tisza");
  await choose(page, "This week");
  await expect.poll(() => rivals(page)).toEqual(board(["Anna", 7], ["Bence", 6]));
  await choose(page, "Bike");
  await expect.poll(() => rivals(page)).toEqual(board(["Bence", 5], ["Anna", 3]));
  const ranks = (await page.getByTestId("standing").allInnerTexts()).map((row) => parseInt(row));
  expect(ranks).toEqual(ranks.map((_, index) => index + 1));
  const ownRow = await page.getByTestId("standing").filter({ hasText: "Rival Anna" }).innerText();
  await expect(page.getByTestId("own-standing")).toHaveText(ownRow.replace("Rival Anna", "You"), {
    useInnerText: true,
  });
  await phone.photograph("leaderboard");

  await choose(page, "This month");
  await expect.poll(() => rivals(page)).toEqual(board(["Anna", 12], ["Bence", 5]));

  // With the API out of reach, a fresh launch has only what the phone stored.
  await page.route("**/leaderboard*", (route) => route.abort());
  await page.reload();
  await openTab(phone, "Leaderboard");
  await page.context().setOffline(true);
  await choose(page, "Tisza");
  await expect.poll(() => rivals(page)).toEqual(board(["Anna", 7], ["Bence", 6]));
  await expect(page.getByText(/^Offline – last updated 16 June 2027, 08:\d\d$/)).toBeVisible();
  await phone.photograph("leaderboard-offline");

  await choose(page, "Run");
  await expect(page.getByText("You are offline")).toBeVisible();
  await page.unroute("**/leaderboard*");
  await page.context().setOffline(false);
  await expect(page.getByText("No kilometres here yet")).toBeVisible();
  await phone.photograph("leaderboard-empty");
});
