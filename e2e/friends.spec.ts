import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { leaveAndReturn, openRow, person } from "./support/social";
import { button } from "./support/tours";

async function search(phone: Phone, query: string) {
  await phone.page.getByLabel("Exact display name or e-mail address").fill(query);
  await button(phone, "Search").click();
  return phone.page.getByRole("region", { name: "Search results" });
}

test("Friends: search, send, withdraw, decline, accept and remove, and the last list offline", async ({ newPhone }) => {
  const [ONE, OTHER] = ["Őri Győző", "Szentgyörgyi-Nagyváradi Annamária Eszter"];
  const [one, other] = await Promise.all([newPhone({ displayName: ONE }), newPhone({ displayName: OTHER })]);
  const { page } = one;
  await openRow(page, "Friends");
  await expect(page.getByText("No friends yet")).toBeVisible();
  await one.photograph("friends-empty");

  await search(one, " ");
  await expect(page.getByRole("alert")).toHaveText("Enter a whole display name or e-mail address.");
  await search(one, "Annamária");
  await expect(page.getByText("Nobody was found")).toBeVisible();
  const results = await search(one, ` ${other.account.email.toUpperCase()}`);
  await expect(results).toContainText(OTHER);
  await expect(results).not.toContainText("@");
  const act = (name: string) => results.getByRole("button", { name }).click();
  await act("Send request");
  await expect(page.getByText("Requests sent (1)")).toBeVisible();
  await one.photograph("friends-search");
  await act("Withdraw request");
  await expect(page.getByText("Requests sent")).toBeHidden();
  await act("Send request");
  await expect(page.getByText("Requests sent (1)")).toBeVisible();

  await leaveAndReturn(other.page);
  await other.page.getByRole("tab", { name: "Waiting: 1, You" }).click();
  await other.page.getByRole("button", { name: "Friends 1" }).click();
  await expect(person(other.page, ONE)).toBeVisible();
  await other.photograph("friends-request");
  await button(other, "Decline").click();
  await expect(other.page.getByText("No friends yet")).toBeVisible();

  await search(other, "őRI GYŐZŐ");
  await button(other, "Send request").click();
  await expect(other.page.getByText("Requests sent (1)")).toBeVisible();
  await openRow(page, "Friends");
  await button(one, "Accept").click();
  await expect(page.getByText("Your friends (1)")).toBeVisible();

  await page.route("**/friends", (route) => route.abort());
  await page.reload();
  await openRow(page, "Friends");
  await expect(page.getByText("Could not refresh")).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole("status")).toContainText(/Changes need a connection.*Offline – last updated/);
  await expect(person(page, OTHER).getByRole("button", { name: "Remove" })).toBeDisabled();
  await expect(button(one, "Search")).toBeDisabled();
  await one.photograph("friends-offline");

  await page.unroute("**/friends");
  await page.context().setOffline(false);
  await button(one, "Remove").click();
  await one.photograph("friends-remove");
  await button(one, "Remove friend").click();
  await expect(page.getByText("No friends yet")).toBeVisible();
  await openRow(other.page, "Friends");
  await expect(other.page.getByText("No friends yet")).toBeVisible();
});
