import { MS_PER_DAY, MS_PER_HOUR } from "@lake-trail/core/calendar";
import type { Page } from "@playwright/test";
import { createAccount, uploadSession } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { SERVER_START_MS } from "./support/server";
import { filterBoard } from "./support/social";
import { openTab } from "./support/tours";

/** Other tests' users share the server, so this reads only the rows of the Rivals. */
async function rivals(page: Page) {
  const rows = await page.getByTestId("standing").filter({ hasText: "Rival" }).allInnerTexts();
  return rows.map((row) => row.split("\n")).map(([, name, , km]) => [name, Math.round(parseFloat(km))]);
}

test("check 10: filtered by bike and this week, only bike kilometres count, in order", async ({ newPhone, server }) => {
  const phone = await newPhone({ displayName: "Rival Anna" });
  const { page, account: anna } = phone;
  const bence = await createAccount(server, { displayName: "RivalBenceSzentgyörgyváryKőszegiWWWWWWWW" });
  const namesake = await createAccount(server, { displayName: "Rival Anna" });
  const yesterday = SERVER_START_MS - 30 * MS_PER_HOUR;
  for (const [account, mode, lengthM, startMs] of [
    [anna, "bike", 3000, yesterday],
    [anna, "walk", 4000, yesterday + 2 * MS_PER_HOUR],
    [anna, "bike", 9000, yesterday - 7 * MS_PER_DAY],
    [bence, "bike", 5000, yesterday],
    [bence, "walk", 1000, yesterday + 2 * MS_PER_HOUR],
    [namesake, "walk", 2000, yesterday],
  ] as const) {
    await uploadSession(account, { lakeId: "tisza", mode, lengthM, startMs });
  }
  const board = (...rows: [string, number][]) => rows.map(([name, km]) => [expect.stringContaining(name), km]);

  await openTab(phone, "Leaderboard");
  await filterBoard(page, "Lake", "Tisza");
  await filterBoard(page, "Period", "This week");
  await expect.poll(() => rivals(page)).toEqual(board(["Anna", 7], ["Bence", 6], ["Anna", 2]));

  await test.step("the first three differ, namesakes have their tags, and a long name stays in its row", async () => {
    const discs = await page.getByTestId("rank").evaluateAll((all) => all.map((disc) => disc.style.backgroundColor));
    expect(new Set(discs.slice(0, 3)).size).toBe(3);
    const rows = page.getByTestId("standing");
    const tags = await Promise.all([anna, namesake].map(async (each) => (await each.call("listFriends")).ownTag));
    await expect(rows.filter({ hasText: "Rival Anna" })).toContainText(tags);
    const long = rows.filter({ hasText: "RivalBence" });
    const [name, km] = [(await long.getByText("Rival").boundingBox())!, (await long.getByText("km").boundingBox())!];
    expect(name.x + name.width).toBeLessThan(km.x);
  });

  await filterBoard(page, "Mode", "Bike");
  await expect.poll(() => rivals(page)).toEqual(board(["Bence", 5], ["Anna", 3]));
  const ranks = (await page.getByTestId("standing").allInnerTexts()).map((row) => parseInt(row));
  expect(ranks).toEqual(ranks.map((_, index) => index + 1));
  const ownRow = await page.getByTestId("standing").filter({ hasText: "Rival Anna" }).innerText();
  await expect(page.getByTestId("own-standing")).toHaveText(ownRow.replace("Rival Anna", "You"), {
    useInnerText: true,
  });

  await filterBoard(page, "Period", "This month");
  await expect.poll(() => rivals(page)).toEqual(board(["Anna", 12], ["Bence", 5]));
  await filterBoard(page, "Mode", "All modes");
  const lastBoard = board(["Anna", 16], ["Bence", 6], ["Anna", 2]);
  await expect.poll(() => rivals(page)).toEqual(lastBoard);
  await phone.photograph("leaderboard");

  // With the API out of reach, a fresh launch has only what the phone stored.
  await page.route("**/leaderboard*", (route) => route.abort());
  await page.reload();
  await openTab(phone, "Leaderboard");
  await page.context().setOffline(true);
  await expect.poll(() => rivals(page)).toEqual(lastBoard);
  await expect(page.getByText(/^Offline – last updated 16 June 2027, 08:\d\d$/)).toBeVisible();
  await page.getByRole("button", { name: "Period: This month" }).click();
  await phone.photograph("leaderboard-offline");

  await filterBoard(page, "Mode", "Run");
  await expect(page.getByText("You are offline")).toBeVisible();
  await page.unroute("**/leaderboard*");
  await page.context().setOffline(false);
  await expect(page.getByText("No kilometres here yet")).toBeVisible();
  await phone.photograph("leaderboard-empty");
});
