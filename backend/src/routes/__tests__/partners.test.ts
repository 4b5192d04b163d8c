import { readPartners } from "@lake-trail/core/imports";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { ride, upload } from "../../../test/rides";
import { testServer } from "../../../test/server";
import { storePartners } from "../../services/partners";

const DAY = 86_400_000;
const AGARD = { name: "Nádas Fagyizó", address: "Agárd", lat: 47.19, lon: 18.59 };
const PAKOZD = { name: "Nádas Fagyizó", address: "Pákozd", lat: 47.21, lon: 18.53 };
const SUKORO = { name: "Hegyi Cukrászda", address: "Sukoró", lat: 47.24, lon: 18.6 };

const server = testServer();

async function importLocations(locations: object[], offer = "") {
  const rows = locations.map((location) => [...Object.values(location), "velence", offer].join());
  const { partners } = readPartners(["name,address,lat,lon,challenge,offer", ...rows].join("\n"));
  return (await storePartners(server.context.db, partners, server.nowMs)).updatedCoupons;
}

async function finisher() {
  const user = await server.signIn();
  const [coupon] = (await upload(user, ride({ start: server.nowMs - DAY, intervalSeconds: 20 }))).records.coupons;
  const { cursor } = await user.call("pull", { query: {} });
  return {
    coupon,
    redeem: (location?: typeof AGARD, idempotencyKey = randomUUID()) =>
      user.send("redeemCoupon", { params: coupon, body: { idempotencyKey, location } }),
    pulled: async () => (await user.call("pull", { query: { since: cursor } })).records.coupons,
  };
}

test("a sample's coupon never becomes a real one", async () => {
  const { coupon, pulled } = await finisher();
  expect(await importLocations([{ ...AGARD, name: coupon.partner.name }])).toBe(0);
  expect(await pulled()).toEqual([]);
});

test("a coupon has the offer and every location, and keeps the one at which it was redeemed", async () => {
  await importLocations([AGARD, PAKOZD], "2 gombóc");
  const { coupon, redeem, pulled } = await finisher();
  expect(coupon.partner).toEqual({ ...AGARD, locations: [AGARD, PAKOZD], offer: "2 gombóc", sample: false });

  expect(await redeem(SUKORO)).toMatchObject({ status: 422, body: { code: "location_unknown" } });
  expect(await pulled()).toEqual([]);
  const key = randomUUID();
  const { body } = await redeem(PAKOZD, key);
  expect(body).toMatchObject({ status: "redeemed", redeemedLocation: PAKOZD });
  expect([(await redeem(SUKORO, key)).body, ...(await pulled())]).toEqual([body, body]);
});

test("a redeem that names no location is put down to the only one, and to none of several", async () => {
  await importLocations([AGARD]);
  expect((await (await finisher()).redeem()).body.redeemedLocation).toEqual(AGARD);
  await importLocations([AGARD, PAKOZD]);
  expect((await (await finisher()).redeem()).body).toMatchObject({ status: "redeemed", redeemedLocation: null });
});

test("usable coupons follow their partner's new locations, and stay with it when another takes over", async () => {
  await importLocations([AGARD]);
  await finisher();
  server.nowMs += 90 * DAY;
  const [usable, spent] = [await finisher(), await finisher()];
  await spent.redeem();

  expect(await importLocations([SUKORO, PAKOZD], "1 jégkrém")).toBe(1);
  expect(await importLocations([SUKORO, PAKOZD], "1 jégkrém")).toBe(0);
  expect(await importLocations([{ ...AGARD, name: "Új Fagyizó" }])).toBe(0);
  const partner = { ...SUKORO, locations: [SUKORO, PAKOZD], offer: "1 jégkrém", sample: false };
  expect(await usable.pulled()).toEqual([{ ...usable.coupon, partner }]);
  expect(await spent.pulled()).toMatchObject([{ partner: spent.coupon.partner }]);
});
