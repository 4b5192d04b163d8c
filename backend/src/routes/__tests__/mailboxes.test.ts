import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { ride, upload } from "../../../test/rides";
import { testServer, type TestUser } from "../../../test/server";
import { deletedCoupons } from "../../db/schema";
import { deleteExpired } from "../../services/database";
import { mailboxOf } from "../../services/mailboxes";

const DAY = 86_400_000;

// In it, anna@example.com has had the coupon for Velence.
const server = testServer({
  dump: readFileSync(new URL("../../../../fixtures/0.1.0/server.sql", import.meta.url), "utf8"),
});
const finishLap = async (user: TestUser) =>
  (await upload(user, ride({ start: server.nowMs - DAY, intervalSeconds: 15 }))).records;
const couponsForLap = async (email: string) => (await finishLap(await server.signIn("Anna", email))).coupons.length;

test.each([
  ["anna@example.com", "anna+1@example.com"],
  ["anna@example.com", "anna+a+b@example.com"],
  ["anna@example.com", "ａnna＋1@ｅxample.com。"],
  ["anna@example.com", "an\u00adna@exam\u00adple.com"],
  ["anna@tó.example", "anna@xn--t-vga.example"],
  ["kissanna@gmail.com", "kiss.an.na+x@googlemail.com"],
  ["anna@icloud.com", "anna@me.com"],
  ["kissanna@proton.me", "kiss_an-na@pm.me"],
  ["kiss.anna@yandex.com", "kiss-anna@ya.ru"],
  ["anna-shop@yahoo.com", "anna-ice@yahoo.com"],
  ["anna@fastmail.com", "ice@anna.fastmail.com"],
])("%s and %s are one mailbox", (one, other) => expect(mailboxOf(other)).toBe(mailboxOf(one)));

test.each([
  ["kiss.anna@example.com", "kissanna@example.com"],
  ["kiss-anna@example.com", "kiss-bela@example.com"],
  ["anna@gmail.com", "anna@gmail.com.example"],
  ["anna@example.com", "anna@mail.example.com"],
  ["őri@example.com", "ori@example.com"],
])("%s and %s are two", (one, other) => expect(mailboxOf(other)).not.toBe(mailboxOf(one)));

test("of a mailbox's accounts that finish at once, each gets a certificate and one the coupon", async () => {
  const users = await Promise.all([1, 2, 3, 4].map((tag) => server.signIn("Cili", `cili+${tag}@example.com`)));
  const earned = await Promise.all(users.map(finishLap));
  expect(earned.flatMap(({ certificates }) => certificates)).toHaveLength(4);
  expect(earned.flatMap(({ coupons }) => coupons)).toHaveLength(1);
});

test("a coupon of release 0.1.0 counts", async () => {
  expect(await couponsForLap("anna+again@example.com")).toBe(0);
});

test("a pull names the challenge whose coupon is withheld, until it is issued after all", async () => {
  const first = await server.signIn("Feri", "feri@example.com");
  const second = await server.signIn("Feri", "feri+2@example.com");
  const withheld = async (user: TestUser) => (await user.call("pull", { query: {} })).withheldChallengeIds;
  await finishLap(first);
  await finishLap(second);
  expect([await withheld(first), await withheld(second)]).toEqual([undefined, ["complete-velence"]]);

  await first.call("deleteMe");
  server.nowMs += 366 * DAY;
  await deleteExpired(server.context);
  await second.renew();
  expect([(await finishLap(second)).coupons.length, await withheld(second)]).toEqual([1, undefined]);
});

test("an account that was deleted before it had the coupon does not cost it", async () => {
  await (await server.signIn("Dóra", "dora+first@example.com")).call("deleteMe");
  expect(await couponsForLap("dora@example.com")).toBe(1);
});

test("deleting the account earns no second coupon for a year, and then nothing is left of the first", async () => {
  const user = await server.signIn("Ede", "ede@example.com");
  await finishLap(user);
  await user.call("deleteMe");
  const kept = () => server.context.db.select().from(deletedCoupons);
  expect(await kept()).toEqual([{ key: expect.stringMatching(/^[\w-]{43}$/), expiresAtMs: server.nowMs + 365 * DAY }]);

  server.nowMs += 364 * DAY;
  await deleteExpired(server.context);
  expect([await couponsForLap("ede@example.com"), await couponsForLap("ede+2@example.com")]).toEqual([0, 0]);
  server.nowMs += 2 * DAY;
  await deleteExpired(server.context);
  expect([await kept(), await couponsForLap("ede+3@example.com")]).toEqual([[], 1]);
});
