import { MS_PER_DAY } from "@lake-trail/core/calendar";
import { offsetBy } from "@lake-trail/core/geo";
import { randomUUID } from "node:crypto";
import { createAccount, uploadSession } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { button, doubleTap, openTab, says } from "./support/tours";

const REDEEM = "Beváltás · Redeem";
const CONFIRM = "Személyzet: megerősítem Staff: confirm";
const LAP = { intervalSeconds: 20 };

async function openCoupons(phone: Phone) {
  await phone.page.reload();
  await openTab(phone, "You");
  await button(phone, "Coupons").click();
}

async function openIssuedCoupon(phone: Phone) {
  await uploadSession(phone.account, LAP);
  await openCoupons(phone);
  await button(phone, /^Complete Lake Velence.*Issued/).click();
  return couponOnServer(phone);
}

async function couponOnServer(phone: Phone) {
  return (await phone.account.call("listCoupons")).coupons[0];
}

const shown = (phone: Phone, text: string | RegExp) =>
  phone.page.getByText(text, { exact: true }).filter({ visible: true });
const sheet = (phone: Phone) => phone.page.getByRole("dialog");
const greenCard = (phone: Phone) => phone.page.getByTestId("serve-card");

async function expectRefusal(phone: Phone, reason: string) {
  await expect(phone.page.getByRole("alert").first()).toContainText(`Nem adható kiDo not serve${reason}`);
  await expect(greenCard(phone)).toBeHidden();
  await expect(shown(phone, /Valid until/)).toBeHidden();
  await expect(button(phone, REDEEM)).toBeDisabled();
}

const REDEEMED_EARLIER = "Ezt a kupont korábban már beváltották.This coupon was redeemed earlier.";

test("a coupon lists its locations, nearest first, and each opens in a map", async ({ phone }) => {
  const { page } = phone;
  // Until the GPS knows better, the user is where the lap ended: in Gárdony.
  await uploadSession(phone.account, { ...LAP, fromM: 16_500 });
  await openCoupons(phone);
  const row = button(phone, /^Complete Lake Velence One free ice cream .*3 locations Valid until 14 September 2027/);
  await expect(row).toBeVisible();
  await says(phone, /^2[89]\.\d.km of 100.km$/);
  await phone.photograph("coupons");
  await row.click();

  const locations = button(phone, /^Minta Fagyizó/);
  await expect(locations).toContainText(["Gárdony", "Agárd", "Velence"]);
  const agard = (await couponOnServer(phone)).partner.locations.at(-1)!;
  await phone.standAt(offsetBy(agard, 300, 0));
  await expect(locations).toContainText([/Agárd · 300.m/, /Gárdony · \d\.\d.km/, /Velence · \d\.\d.km/]);
  await says(phone, /^Sample partner: this place/);
  await phone.photograph("coupon");

  await page.evaluate("window.open = (url) => void (window.opened = url); 0");
  await locations.first().click();
  await expect.poll(() => page.evaluate("window.opened")).toContain(`mlat=${agard.lat.toFixed(5)}`);
});

test("check 9: a coupon is redeemed once, not while offline, and only then is the screen green", async ({ phone }) => {
  const { page } = phone;
  const { code } = await openIssuedCoupon(phone);
  await expect(shown(phone, code)).toBeVisible();
  await page.context().setOffline(true);
  await button(phone, REDEEM).click();
  await expect(sheet(phone)).toContainText("A beváltáshoz csatlakozz az internethezConnect to redeem");
  await expect(button(phone, /Staff/)).toBeHidden();
  await phone.photograph("coupon-offline");

  await page.context().setOffline(false);
  await page.getByRole("radio", { name: /Gárdony/, checked: false }).click();
  await phone.photograph("coupon-confirm");
  expect((await couponOnServer(phone)).status).toBe("issued");
  await doubleTap(button(phone, CONFIRM));
  await expect(greenCard(phone)).toContainText("KiadhatóPlease serveEgy ingyenfagyiOne free ice cream");
  await expect(greenCard(phone)).toContainText("Redeemed on 16 June 2027");
  await expect(button(phone, REDEEM)).toBeDisabled();
  expect(await couponOnServer(phone)).toMatchObject({ status: "redeemed", redeemedLocation: { address: "Gárdony" } });
  const clock = page.getByRole("timer");
  await expect(clock).not.toHaveText(await clock.innerText());
  await phone.photograph("coupon-serve");

  await phone.setTime((await phone.now()) + 3 * 60_000);
  await expectRefusal(phone, REDEEMED_EARLIER);
  await expect(shown(phone, "Redeemed")).toBeVisible();
  await phone.photograph("coupon-redeemed");
});

test("a slow request cannot be cancelled, and its green screen cannot be opened again", async ({ phone }) => {
  await openIssuedCoupon(phone);
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await phone.page.route("**/redeem", (route) => released.then(() => route.continue()));
  await button(phone, REDEEM).click();
  await button(phone, CONFIRM).click();
  await expect(button(phone, /Cancel$/)).toBeDisabled();
  await phone.page.keyboard.press("Escape");
  await phone.page.mouse.click(195, 80);
  await expect(sheet(phone)).toBeVisible();

  release();
  await expect(greenCard(phone)).toBeVisible();
  await button(phone, "Back").click();
  await button(phone, /^Complete Lake Velence.*Redeemed on/).click();
  await expectRefusal(phone, REDEEMED_EARLIER);
});

test("a coupon redeemed on another phone is refused, and says when and where", async ({ phone }) => {
  const { id, partner } = await openIssuedCoupon(phone);
  const body = { idempotencyKey: randomUUID(), location: partner.locations[2] };
  await button(phone, REDEEM).click();
  await phone.account.call("redeemCoupon", { params: { id }, body });
  await button(phone, CONFIRM).click();
  await expectRefusal(phone, REDEEMED_EARLIER);
  await expect(shown(phone, /^Redeemed on 16 June 2027/)).toBeVisible();
  await expect(shown(phone, "Minta Fagyizó, Agárd")).toBeVisible();
});

test("after a lost reply the staff wait, also past a sync and a restart, and checking again turns it green", async ({
  phone,
}) => {
  const { page } = phone;
  await openIssuedCoupon(phone);
  await page.route("**/redeem", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(phone, REDEEM).click();
  await button(phone, CONFIRM).click();
  await expect(sheet(phone).getByRole("alert")).toContainText(/Még nem adható kiDo not serve yet.*No answer has come/);
  await phone.photograph("coupon-unanswered");
  expect((await couponOnServer(phone)).status).toBe("redeemed");

  // A round asks for the lakes once it has stored what it pulled.
  await Promise.all([page.waitForResponse("**/lakes"), openCoupons(phone)]);
  await button(phone, /^Complete Lake Velence.*Unconfirmed/).click();
  await expect(shown(phone, "Do not serve yet")).toBeVisible();
  await expect(shown(phone, /Redeemed|cannot be reached/)).toBeHidden();
  await button(phone, REDEEM).click();
  await button(phone, /Staff: check again$/).click();
  await expect(greenCard(phone)).toBeVisible();
});

test("after 90 days a coupon reads as expired and cannot be redeemed", async ({ phone }) => {
  const { expiresAtMs } = await openIssuedCoupon(phone);
  await button(phone, "Back").click();
  await phone.setTime(expiresAtMs + MS_PER_DAY);
  await button(phone, /^Complete Lake Velence/).click();
  await expectRefusal(phone, "Ez a kupon lejárt.This coupon has expired.");
  await expect(shown(phone, /^Expired on 14 September 2027/)).toBeVisible();
});

test("a coupon that the mailbox has had says why it does not come", async ({ phone, server }) => {
  await uploadSession(await createAccount(server, { email: phone.account.email.replace("@", "+old@") }), LAP);
  await uploadSession(phone.account, LAP);
  await openCoupons(phone);
  await button(phone, /^Complete Lake Velence You have had this coupon before/).click();
  await says(phone, /^Each coupon is given once per mailbox/);
  await phone.photograph("coupon-withheld");
});
