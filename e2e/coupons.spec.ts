import { MS_PER_DAY } from "@lake-trail/core/calendar";
import { randomUUID } from "node:crypto";
import { uploadSession } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { button, openTab } from "./support/tours";

async function openIssuedCoupon(phone: Phone, photographed = false) {
  await uploadSession(phone.account);
  await phone.page.reload();
  await openTab(phone, "You");
  await button(phone, "Coupons").click();
  const row = button(phone, /^Complete Lake Velence.*Issued/);
  await expect(row).toBeVisible();
  if (photographed) await phone.photograph("coupons");
  await row.click();
  return couponOnServer(phone);
}

async function couponOnServer(phone: Phone) {
  return (await phone.account.call("listCoupons")).coupons[0];
}

async function redeem(phone: Phone) {
  await button(phone, "Redeem").click();
  await button(phone, "Staff: confirm").click();
  await expect(phone.page.getByRole("dialog")).toBeHidden();
}

const shown = (phone: Phone, text: string) => phone.page.getByText(text, { exact: true }).filter({ visible: true });

test("check 9: a coupon is redeemed once, and not while offline", async ({ phone }) => {
  const coupon = await openIssuedCoupon(phone, true);
  await expect(shown(phone, coupon.partner.name)).toBeVisible();
  await expect(shown(phone, coupon.code)).toBeVisible();
  await expect(phone.page.getByText(/^Valid until 14 September 2027/)).toBeVisible();
  await expect(phone.page.getByText(/^Sample partner: this place/)).toBeVisible();
  await phone.photograph("coupon");

  await phone.page.context().setOffline(true);
  await redeem(phone);
  await expect(shown(phone, "Connect to redeem")).toBeVisible();
  await phone.photograph("coupon-offline");
  expect((await couponOnServer(phone)).status).toBe("issued");

  await phone.page.context().setOffline(false);
  await button(phone, "Redeem").click();
  await phone.photograph("coupon-confirm");
  await button(phone, "Staff: confirm").click();
  await expect(shown(phone, "Redeemed")).toBeVisible();
  await expect(button(phone, "Redeem")).toBeDisabled();
  expect((await couponOnServer(phone)).status).toBe("redeemed");
  await phone.photograph("coupon-redeemed");
});

test("a coupon redeemed on another phone is refused, and its status follows", async ({ phone }) => {
  const { id } = await openIssuedCoupon(phone);
  await phone.account.call("redeemCoupon", { params: { id }, body: { idempotencyKey: randomUUID() } });
  await redeem(phone);
  await expect(shown(phone, "This coupon has already been redeemed.")).toBeVisible();
  await expect(shown(phone, "Redeemed")).toBeVisible();
  await expect(button(phone, "Redeem")).toBeDisabled();
});

test("after a lost reply, the retry is told that it redeemed the coupon", async ({ phone }) => {
  await openIssuedCoupon(phone);
  await phone.page.route("**/redeem", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await redeem(phone);
  await expect(phone.page.getByRole("alert").filter({ hasText: "The server cannot be reached" })).toBeVisible();
  await redeem(phone);
  await expect(shown(phone, "Redeemed")).toBeVisible();
  await expect(shown(phone, "This coupon has already been redeemed.")).toBeHidden();
});

test("after 90 days a coupon reads as expired and cannot be redeemed", async ({ phone }) => {
  const { expiresAtMs } = await openIssuedCoupon(phone);
  await button(phone, "Back").click();
  await phone.setTime(expiresAtMs + MS_PER_DAY);
  await button(phone, /^Complete Lake Velence/).click();
  await expect(shown(phone, "Expired")).toBeVisible();
  await expect(button(phone, "Redeem")).toBeDisabled();
});
