import { evaluateTour } from "@lake-trail/core/awards";
import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { randomUUID } from "node:crypto";
import { describe, expect, onTestFinished, test } from "vitest";
import { measured, newTour, restore, ride, upload, whileOpen } from "../../../test/rides";
import { testServer, type TestUser } from "../../../test/server";

const DAY = 86_400_000;
const server = testServer();
const lap = (start = "2027-06-14T07:00:00Z", tour = newTour()) => ride({ start, tour, intervalSeconds: 10 });
const redeem = (user: TestUser, id: string, idempotencyKey: string = randomUUID()) =>
  user.send("redeemCoupon", { params: { id }, body: { idempotencyKey } });

describe("completing a tour", () => {
  test("confirms the phone's medals and certificate and one coupon, and a retry gets the same reply", async () => {
    const user = await server.signIn("Anna");
    const session = lap();
    const reply = await upload(user, session);
    const { tours, medals, certificates, coupons } = reply.records;
    const onPhone = evaluateTour({
      lake: BUNDLED_LAKES.velence,
      mode: "bike",
      name: "Anna",
      measurements: [measured(session)],
    });

    expect(tours).toMatchObject([{ status: "completed", completedAtMs: onPhone.completedAtMs }]);
    expect(medals.map(({ medalId, awardedAtMs }) => [medalId, awardedAtMs]).sort()).toEqual(
      onPhone.medals.map(({ medal, reachedAtMs }) => [medal.id, reachedAtMs]),
    );
    expect(certificates).toMatchObject([
      { serial: expect.stringMatching(/^VEL-2027-0001-[2-9A-Z]{4}$/), facts: onPhone.certificate },
    ]);
    expect(coupons).toMatchObject([
      {
        challengeId: "complete-velence",
        status: "issued",
        expiresAtMs: server.nowMs + 90 * DAY,
        partner: { sample: true },
      },
    ]);
    expect(coupons[0].code).toMatch(/^[2-9A-Z]{8}$/);
    expect(await upload(user, session)).toEqual(reply);
    expect(await restore(user)).toEqual(reply.records);
  });

  test("finishers at the same moment get consecutive numbers, counted by lake and Budapest year", async () => {
    const { nowMs } = server;
    server.nowMs = Date.parse("2026-06-01T00:00:00Z");
    onTestFinished(() => void (server.nowMs = nowMs));
    const users = await Promise.all(Array.from({ length: 4 }, () => server.signIn()));
    const serialOf = async (user, session) => (await upload(user, session)).records.certificates[0].serial.slice(0, -5);
    const serials = await Promise.all(users.map((user) => serialOf(user, lap("2025-12-31T22:00:00Z"))));
    expect(serials.sort()).toEqual(["VEL-2026-0001", "VEL-2026-0002", "VEL-2026-0003", "VEL-2026-0004"]);
    expect(await serialOf(users[0], lap("2026-05-01T07:00:00Z", newTour("tisza")))).toBe("TIS-2026-0001");
  });

  test("each lap has its certificate, medals and the lake's coupon come once, and 100 finished km earn another", async () => {
    const user = await server.signIn();
    const first = (await upload(user, lap("2027-06-10T07:00:00Z"))).records;
    await upload(user, lap("2027-06-11T07:00:00Z"));
    await upload(user, lap("2027-06-12T07:00:00Z"));
    const fourth = lap("2027-06-13T07:00:00Z");
    expect((await upload(user, whileOpen(fourth))).records.coupons).toEqual(first.coupons);
    await upload(user, fourth);
    await upload(user, ride({ start: "2027-06-14T07:00:00Z", tour: fourth.tour, lengthM: 1000 }));
    await user.call("abandonTour", { params: fourth.tour });

    const { tours, medals, certificates, coupons } = await restore(user);
    expect(tours.map(({ status }) => status)).toEqual(Array(4).fill("completed"));
    expect(certificates).toHaveLength(4);
    expect(medals).toEqual(first.medals);
    expect(coupons.map(({ challengeId }) => challengeId).sort()).toEqual(["complete-velence", "distance-100"]);
  });
});

describe("redeeming", () => {
  test("of 50 parallel calls one wins, and only its retry gets the same answer", async () => {
    const user = await server.signIn();
    const [{ id }] = (await upload(user, lap())).records.coupons;
    const { cursor } = await user.call("pull", { query: {} });
    const keys = Array.from({ length: 50 }, () => randomUUID());
    const replies = await Promise.all(keys.map((key) => redeem(user, id, key)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(409)]);

    const winner = replies.findIndex(({ status }) => status === 200);
    const redeemed = replies[winner].body;
    expect(redeemed).toMatchObject({ status: "redeemed", redeemedAtMs: server.nowMs });
    server.nowMs += 91 * DAY;
    await user.renew();
    expect(await redeem(user, id, keys[winner])).toMatchObject({ status: 200, body: redeemed });
    expect((await redeem(user, id)).body.code).toBe("coupon_redeemed");
    expect((await user.call("pull", { query: { since: cursor } })).records.coupons).toEqual([redeemed]);
  });

  test("a coupon expires 90 days after its issue", async () => {
    const users = [await server.signIn(), await server.signIn()];
    const ids = await Promise.all(users.map(async (user) => (await upload(user, lap())).records.coupons[0].id));
    server.nowMs += 90 * DAY - 1;
    await Promise.all(users.map((user) => user.renew()));
    expect((await redeem(users[0], ids[0])).status).toBe(200);
    server.nowMs += 1;
    expect(await redeem(users[1], ids[1])).toMatchObject({ status: 410, body: { code: "coupon_expired" } });
    expect((await users[1].call("listCoupons")).coupons).toMatchObject([{ status: "expired", redeemedAtMs: null }]);
  });
});
