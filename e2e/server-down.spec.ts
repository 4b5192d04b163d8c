import { createAccount, signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openRow } from "./support/social";
import { button, openTab, says } from "./support/tours";

test("with the server down and nothing stored, each screen that needs it says so and recovers", async ({
  newPhone,
  server,
}) => {
  const friend = await createAccount(server, { displayName: "Rácz Dénes" });
  const phone = await newPhone({ signedOut: true });
  const { page } = phone;
  const lists = /\/(friends|planned-tours|partners|leaderboard)(\?|$)/;
  await page.route(lists, (route) => route.fulfill({ status: 502, body: "Bad Gateway" }));
  await signIn(phone);

  await openTab(phone, "Leaderboard");
  await says(phone, "The server cannot be reached");
  await phone.photograph("leaderboard-down");

  await openRow(page, "Calendar");
  await says(phone, "The server cannot be reached");
  await button(phone, "Plan tour").click();
  await says(phone, "The server cannot be reached");
  await phone.photograph("plan-tour-down");

  await openRow(page, "Friends");
  await says(phone, "The server cannot be reached");
  await phone.photograph("friends-down");
  await page.getByLabel("Exact display name or e-mail address").fill(friend.email);
  await button(phone, "Search").click();
  await button(phone, "Send request").click();
  await says(phone, "Requests sent (1)");

  await openRow(page, "Calendar");
  await says(phone, "The server cannot be reached");
  await page.unroute(lists);
  await button(phone, "Try again").click();
  await expect(button(phone, /^16 June 2027, today/)).toBeVisible();
});
