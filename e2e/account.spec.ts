import { createAccount, newEmail, signIn, uploadSession } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { backToHome, button, finishSession, says, startTour, travel } from "./support/tours";

const field = ({ page }: Phone, name: string) => page.getByRole("textbox", { name });
const confirm = ({ page }: Phone, name: string) => page.getByRole("dialog").getByRole("button", { name }).click();

test("check 1: a new address and a display name lead to three lakes at 0% and no active tour", async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone({ signedOut: true });
  const { page } = phone;
  const email = newEmail();
  await field(phone, "E-mail address").fill(` ${email.toUpperCase()} `);
  await phone.photograph("sign-in");
  await button(phone, "Send code").click();
  await field(phone, "Code").fill(await server.codeSentTo(email));
  await button(phone, "Sign in").click();

  await expect(page.getByRole("heading", { name: "Profile setup" })).toBeVisible();
  await page.reload();
  await field(phone, "Display name").fill("Őzike");
  await phone.photograph("profile-setup");
  await button(phone, "Save").click();
  await expect(button(phone, /^Lake .*, Walk 0%, Bike 0%, Run 0%$/)).toHaveCount(3);
  await expect(page.getByText("Active tour")).toHaveCount(0);

  // A server that never answers keeps nobody waiting.
  await page.route(/\/(me|sync|lakes|auth)\b/, () => undefined);
  await page.reload();
  await expect(button(phone, /^Lake /)).toHaveCount(3, { timeout: 10_000 });
});

test("Sign-in says what is wrong: offline, a bad address, a dead server, a wrong code, too soon", async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone({ signedOut: true });
  const { page } = phone;
  const email = newEmail();
  await field(phone, "E-mail address").fill("anna@example");
  await button(phone, "Send code").click();
  await expect(page.getByRole("alert")).toContainText("e-mail address");
  await field(phone, "E-mail address").fill(email);

  await page.context().setOffline(true);
  await says(phone, "Connect to sign in");
  await expect(button(phone, "Send code")).toBeDisabled();
  await phone.photograph("sign-in-offline");
  await page.context().setOffline(false);

  await page.route("**/auth/request", (route) => route.abort(), { times: 1 });
  await button(phone, "Send code").click();
  await says(phone, "The server cannot be reached");
  await button(phone, "Send code").click();
  const first = await server.codeSentTo(email);
  await expect(button(phone, /^New code in \d+ s$/)).toBeDisabled();

  await button(phone, "Use another address").click();
  await button(phone, "Send code").click();
  await says(phone, "This address got a code less than a minute ago");
  await phone.photograph("sign-in-too-soon");
  await button(phone, "I already have a code").click();

  await server.skip(60_000);
  await phone.setTime((await phone.now()) + 60_000);
  await button(phone, "Send a new code").click();
  const second = await server.codeSentTo(email);
  await field(phone, "Code").fill(first);
  await button(phone, "Sign in").click();
  await says(phone, "That is not the code that we sent last");
  await phone.photograph("sign-in-code");
  await field(phone, "Code").fill(second);
  await button(phone, "Sign in").click();
  await expect(page.getByRole("heading", { name: "Profile setup" })).toBeVisible();
});

test("Settings has the profile, the units, the privacy notice and the credits, in Hungarian too", async ({
  newPhone,
}) => {
  const phone = await newPhone({ locale: "hu-HU" });
  const { page } = phone;
  await button(phone, "Beállítások").click();
  await says(phone, "Metrikus: km és km/h");
  await button(phone, /^Profil szerkesztése/).click();
  await field(phone, "Megjelenő név").fill("Panni");
  await button(phone, "Mentés").click();
  await expect.poll(async () => (await phone.account.call("getMe")).displayName).toBe("Panni");

  const opened = page.context().waitForEvent("page");
  await button(phone, "Adatkezelési tájékoztató").click();
  await expect((await opened).locator("html")).toHaveAttribute("lang", "hu");
  await (await opened).close();
  await button(phone, "Térképadatok").click();
  await expect(page.getByRole("dialog")).toContainText(/OpenStreetMap.*EuroVelo.*GeoNames/s);
});

test("signing out warns of an unsynced session, hides it from the next user and sends it later", async ({ phone }) => {
  const { page, account: anna } = phone;
  await page.route("**/sessions", (route) => route.abort());
  await startTour(phone);
  await travel(phone, { lengthM: 400, intervalSeconds: 10 });
  await finishSession(phone);
  await backToHome(phone);
  await button(phone, "Settings").click();
  await says(phone, "Sessions waiting to be sent: 1");
  await phone.photograph("settings");
  await button(phone, "Sign out").click();
  await says(phone, /^Sessions not yet synced: 1\./);
  await phone.photograph("sign-out");
  await confirm(phone, "Sign out");
  await expect.poll(async () => (await anna.send("getMe")).status).toBe(401);
  await page.unroute("**/sessions");

  await signIn(phone, { displayName: "Béla" });
  await expect(button(phone, /^Lake .*, Walk 0%, Bike 0%, Run 0%$/)).toHaveCount(3);
  await button(phone, "Settings").click();
  await button(phone, "Sign out").click();
  await confirm(phone, "Sign out");

  await signIn(phone, { email: anna.email });
  await expect(button(phone, /^Active tour/)).toContainText("1%");
  await expect.poll(async () => (await phone.account.call("pull", { query: {} })).records.sessions.length).toBe(1);
});

test("a refused refresh leads to Sign-in, while the recording goes on", async ({ phone }) => {
  const { page, account } = phone;
  await startTour(phone);
  await travel(phone, { lengthM: 300, intervalSeconds: 10 });
  await account.call("signOut", { body: { refreshToken: await page.evaluate<string>("localStorage.refreshToken") } });
  await page.context().setOffline(true);
  await says(phone, "Offline – saving locally");
  await page.context().setOffline(false);
  await says(phone, "your session is still open");
  await expect(field(phone, "E-mail address")).toHaveValue(account.email);
  await phone.photograph("sign-in-lapsed");

  await page.context().setOffline(true);
  await button(phone, "Pause").click();
  await button(phone, "Resume").click();
  await expect(button(phone, "Pause")).toBeVisible();
  await travel(phone, { fromM: 300, lengthM: 400, intervalSeconds: 10 });
  await button(phone, "Finish session").click();
  await button(phone, "End earlier").click();
  await button(phone, "Finish here").click();
  await says(phone, "The session is finished. Sign in to see it.");
  await says(phone, "You were signed out");
  await page.context().setOffline(false);
  await signIn(phone, { email: account.email });
  await expect(button(phone, /^Active tour/)).toContainText("2%");
});

test("deleting the account removes it from the phone and the leaderboard", async ({ newPhone, server }) => {
  const [leaver, other] = [await createAccount(server), await createAccount(server)];
  await uploadSession(leaver, { lakeId: "balaton", mode: "run", lengthM: 5000 });
  const phone = await newPhone({ email: leaver.email });
  const { page } = phone;
  const board = async () => {
    const { rows } = await other.call("getLeaderboard", { query: { lake: "balaton", mode: "run" } });
    return rows.map((row) => row.userId);
  };
  await expect(button(phone, /^Active tour/)).toBeVisible();
  expect(await board()).toContain(leaver.id);

  await button(phone, "Settings").click();
  await page.context().setOffline(true);
  await expect(button(phone, "Connect to delete your account")).toBeDisabled();
  await page.context().setOffline(false);
  await button(phone, "Delete account").click();
  await phone.photograph("delete-account");
  await confirm(phone, "Delete for good");
  await says(phone, "Your account has been deleted");
  expect(await board()).not.toContain(leaver.id);
  expect(await page.evaluate("localStorage.refreshToken")).toBeUndefined();

  await signIn(phone, { email: leaver.email });
  await expect(button(phone, /^Lake .*, Walk 0%, Bike 0%, Run 0%$/)).toHaveCount(3);
});
