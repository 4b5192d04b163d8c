// Second taps, and attempts to leave, while a request runs.
import type { Page } from "@playwright/test";
import { createAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openRow } from "./support/social";
import { button, doubleTap, says } from "./support/tours";

/** Keeps the requests of one method waiting, and gives the function that lets them go. */
async function holdRequests(page: Page, method: string, url: string) {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, async (route) => {
    if (route.request().method() === method) await released;
    await route.fallback();
  });
  return release;
}

const isOn = (page: Page, name: string) => expect(page.getByRole("heading", { level: 1 })).toHaveText(name);

test("a double tap on Accept or Decline answers one person's request", async ({ phone, server }) => {
  for (const displayName of ["Bence", "Csilla", "Dénes", "Emma"]) {
    const asker = await createAccount(server, { displayName });
    await asker.call("requestFriend", { body: { userId: phone.account.id } });
  }
  await openRow(phone.page, "Friends");
  await doubleTap(button(phone, "Accept").first());
  await doubleTap(button(phone, "Decline").first());
  await button(phone, "Accept").first().click();
  await says(phone, "Your friends (2)");
  const { friends, incoming } = await phone.account.call("listFriends");
  expect([friends.length, incoming.length]).toEqual([2, 1]);
});

test("a double tap on Save or Edit does one thing, and neither Save nor Delete for good can be left", async ({
  phone,
}) => {
  const { page } = phone;
  await openRow(page, "Calendar");
  await button(phone, "26 June 2027").click();
  await button(phone, "Plan tour").click();
  await button(phone, "Choose a town").click();
  await doubleTap(page.getByRole("dialog").getByRole("radio", { name: "Tihany" }));
  await says(phone, "Near Tihany");
  await doubleTap(button(phone, "Save"));
  await isOn(page, "Calendar");

  await button(phone, /Your plan/).click();
  await doubleTap(button(phone, "Edit"));
  await page.getByLabel("Note").fill("By the pier");
  const save = await holdRequests(page, "PUT", "**/planned-tours/*");
  await button(phone, "Save").click();
  await expect(button(phone, "Save")).toBeDisabled();
  await button(phone, "Back").click();
  await expect(page.getByRole("dialog")).toContainText("This cannot be stopped now");
  await phone.photograph("saving");
  save();
  await isOn(page, "Calendar");
  await expect(page.getByRole("dialog")).toBeHidden();
  expect((await phone.account.call("listPlans")).plans).toMatchObject([{ note: "By the pier" }]);

  await button(phone, "Back").click();
  await button(phone, "Settings").first().click();
  await button(phone, /^Edit profile/).click();
  await page.getByRole("textbox", { name: "Display name" }).fill("Panni");
  await doubleTap(button(phone, "Save"));
  await isOn(page, "Settings");
  await expect(page.getByRole("dialog")).toBeHidden();

  const erase = await holdRequests(page, "DELETE", "**/me");
  await button(phone, "Delete account").click();
  await button(phone, "Delete for good").click();
  await expect(button(phone, "Cancel")).toBeDisabled();
  await page.keyboard.press("Escape");
  await page.mouse.click(200, 100);
  await expect(page.getByRole("dialog")).toBeVisible();
  erase();
  await says(phone, "Your account has been deleted");
});
