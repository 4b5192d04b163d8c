import { MS_PER_DAY } from "@lake-trail/core/calendar";
import type { SessionUpload } from "@lake-trail/core/contracts";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { download, newTour, restore, ride, upload } from "../../../test/rides";
import { testServer, type TestUser } from "../../../test/server";
import { voidSession } from "../voiding";

const server = testServer();
const onDay = (day: number, options = {}) =>
  ride({ start: Date.parse("2027-06-01T07:00Z") + day * MS_PER_DAY, intervalSeconds: 20, ...options });
const voidIt = ({ id }: SessionUpload) => voidSession(server.context, id);
const totalKm = async (user: TestUser) =>
  (await user.call("getLeaderboard", { query: { lake: "velence" } })).me?.totalKm;

async function userWith(...sessions: SessionUpload[]): Promise<TestUser> {
  const user = await server.signIn();
  for (const session of sessions) await upload(user, session);
  return user;
}

test("a lap loses its rank, awards and public page for good, and keeps its track", async () => {
  const lap = onDay(0);
  const user = await userWith(lap);
  const { certificates, coupons, medals } = await restore(user);
  const [{ serial, verifyUrl }] = certificates;
  expect((await voidIt(lap)).withdrawn).toEqual({
    medalIds: medals.map(({ medalId }) => medalId).sort(),
    serial,
    couponCodes: [coupons[0].code],
  });

  await upload(user, { ...lap, tour: { ...lap.tour, certificate: { serial, verifyUrl } } });
  expect(await restore(user)).toMatchObject({
    tours: [{ status: "active", completedAtMs: null, coveredKm: 0, movingSeconds: 0 }],
    sessions: [{ notCounted: { code: "session_voided" }, measurement: { distanceM: 0 } }],
    ...{ medals: [], certificates: [], coupons: [] },
  });
  expect([await totalKm(user), (await fetch(verifyUrl)).status]).toEqual([undefined, 404]);
  const redeem = { params: { id: coupons[0].id }, body: { idempotencyKey: randomUUID() } };
  expect((await user.send("redeemCoupon", redeem)).status).toBe(404);
  expect(await download(user, lap.id)).toEqual(lap.points);
  expect((await voidIt(lap)).withdrawn).toEqual({ medalIds: [], couponCodes: [] });
});

test("a redeemed coupon stays, so that a later lap does not earn a second", async () => {
  const lap = onDay(0);
  const user = await userWith(lap);
  const [{ id, code }] = (await restore(user)).coupons;
  await user.call("redeemCoupon", { params: { id }, body: { idempotencyKey: randomUUID() } });
  expect(await voidIt(lap)).toMatchObject({ withdrawn: { couponCodes: [] }, redeemedCodes: [code] });
  const { records } = await upload(user, onDay(1));
  expect(records).toMatchObject({ certificates: [{}], coupons: [{ code, status: "redeemed" }] });
});

test("medals and the coupon pass to another lap, also one whose session its owner has deleted", async () => {
  const [first, second, third] = [onDay(0), onDay(1), onDay(2, { lengthM: 1000 })];
  const user = await userWith(first, second, third);
  await user.call("discardSession", { params: { id: second.id }, query: { finished: "true" } });
  expect((await voidIt(first)).withdrawn).toMatchObject({ medalIds: [], couponCodes: [] });
  const { tours, medals, certificates } = await restore(user);
  expect([...medals, ...certificates].map(({ tourId }) => tourId)).toEqual(Array(6).fill(second.tour.id));
  expect(tours.find(({ id }) => id === first.tour.id)!.status).toBe("abandoned");
});

test("the distance coupon goes once the rest is short of it", async () => {
  const tour = newTour("balaton");
  const stages = [60_000, 45_000, 2000].map((lengthM, day) => onDay(day, { tour, lengthM }));
  const user = await userWith(...stages);
  await voidIt(stages[2]);
  expect((await restore(user)).coupons).toMatchObject([{ challengeId: "distance-100" }]);
  await voidIt(stages[1]);
  expect(await restore(user)).toMatchObject({ coupons: [], withdrawnAwardIds: ["distance-100"] });
});

test("what is left is what the user would have without the session", async () => {
  const stretch = fc.record({ fromM: fc.nat(28_000), lengthM: fc.constantFrom(4000, 16_000, 24_000) });
  const outcomeOf = async (user: TestUser) => {
    const { tours, medals, certificates, coupons } = await restore(user);
    return {
      tours: tours.map(({ status, completedAtMs, coveredKm, movingSeconds }) => [
        status,
        completedAtMs,
        coveredKm,
        movingSeconds,
      ]),
      medals: medals.map(({ medalId, awardedAtMs }) => [medalId, awardedAtMs]).sort(),
      facts: certificates.map(({ facts }) => facts),
      challengeIds: coupons.map(({ challengeId }) => challengeId),
      totalKm: await totalKm(user),
    };
  };
  const stretches = fc.array(stretch, { minLength: 1, maxLength: 2 });
  const property = fc.asyncProperty(stretches, fc.nat(2), async (parts, pick) => {
    // The last is a whole lap, so the tour is complete, and stays so unless that is voided.
    const stages = (tour = newTour()) => [...parts, {}].map((part, day) => onDay(day, { ...part, tour }));
    const [all, at] = [stages(), pick % (parts.length + 1)];
    const [voided, without] = [await userWith(...all), await userWith(...stages().toSpliced(at, 1))];
    await voidIt(all[at]);
    expect(await outcomeOf(voided)).toEqual(await outcomeOf(without));
  });
  await fc.assert(property, { seed: 17, numRuns: Number(process.env.PROPERTY_RUNS ?? 12) });
});
