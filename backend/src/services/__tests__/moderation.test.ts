import { readTrack } from "@lake-trail/core/files";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { newTour, ride, upload } from "../../../test/rides";
import { testServer, type TestUser } from "../../../test/server";
import { findAccounts, getAccount, setHidden } from "../moderation";
import { couponReport } from "../reports";
import { filesOfUser } from "../user-copy";

const server = testServer();
const stage = (start: string, lengthM?: number, tour = newTour()) =>
  ride({ start, lengthM, tour, intervalSeconds: 20 });

test("coupons are counted by Budapest month and location, also once their account is deleted", async () => {
  server.nowMs = Date.parse("2027-05-31T21:55Z");
  const [anna, bela] = [await server.signIn(), await server.signIn()];
  await upload(bela, stage("2027-05-30T07:00Z"));
  const [{ id, partner }] = (await upload(anna, stage("2027-05-30T07:00Z"))).records.coupons;
  server.nowMs = Date.parse("2027-05-31T22:05Z");
  const location = partner.locations[1];
  await anna.call("redeemCoupon", { params: { id }, body: { idempotencyKey: randomUUID(), location } });

  const expected = [
    { month: "2027-05", location: "", address: "", issued: 2, redeemed: 0 },
    { month: "2027-06", location: location.name, address: location.address, issued: 0, redeemed: 1 },
  ].map((count) => ({ ...count, challengeId: "complete-velence" }));
  for (const user of [anna, bela]) {
    expect(await couponReport(server.context.db)).toEqual(expected);
    await user.call("deleteMe");
  }
  expect(await couponReport(server.context.db)).toEqual(expected);
});

test("a user is found by whatever a complaint may quote, and changed only by address or id", async () => {
  const user = await server.signIn("Őzike 100%", "ozike@example.org");
  await server.signIn("Őzike", "x.ozike@example.org");
  await user.call("updateMe", { body: { displayName: "Őzike 100%", certificateName: "Nagy Zsófia" } });
  const { records } = await upload(user, stage("2027-05-30T07:00Z"));
  const found = async (text: string) => (await findAccounts(server.context, text, 9)).map(({ email }) => email);

  const tag = `#${(await user.call("listFriends")).ownTag}`;
  const codes = [records.certificates[0].serial.toLowerCase(), records.coupons[0].code];
  for (const text of [" OZIKE@example.org", user.id, tag, ...codes, "nagy zs", "%"]) {
    expect(await found(text), text).toEqual([user.email]);
  }
  expect(await found("őZIKE")).toEqual(["x.ozike@example.org", user.email]);
  await expect(getAccount(server.context, "Őzike")).rejects.toThrow("No user has the e-mail address or id");
});

test("a hidden user is on no board and in no search, and comes back with all their kilometres", async () => {
  const [first, second] = [await server.signIn("First"), await server.signIn("Second")];
  const onTisza = (user: TestUser, start: string, lengthM: number) =>
    upload(user, stage(start, lengthM, newTour("tisza")));
  await onTisza(first, "2027-04-20T07:00Z", 3000);
  await onTisza(second, "2027-05-30T07:00Z", 1000);
  const seen = async () => {
    const { rows } = await second.call("getLeaderboard", { query: { lake: "tisza" } });
    const search = async (query: string) => (await second.call("searchPeople", { body: { query } })).people.length;
    const board = rows.map(({ rank, displayName, totalKm }) => `${rank} ${displayName} ${Math.round(totalKm)}`);
    return { board, matches: [await search("first"), await search(first.email)] };
  };

  await setHidden(server.context, first.id, true);
  expect(await seen()).toEqual({ board: ["1 Second 1"], matches: [0, 0] });
  await onTisza(first, "2027-05-30T07:00Z", 2000);
  expect((await seen()).board).toEqual(["1 Second 1"]);
  await setHidden(server.context, first.id, false);
  expect(await seen()).toEqual({ board: ["1 First 5", "2 Second 1"], matches: [1, 1] });
});

test("a user's copy has their records and every fix, and nothing of a friend's but the name", async () => {
  const [anna, bela] = [await server.signIn("Anna"), await server.signIn("Béla")];
  await anna.call("requestFriend", { body: { userId: bela.id } });
  await bela.call("requestFriend", { body: { userId: anna.id } });
  const [lap, theirs] = [stage("2027-05-30T07:00Z"), stage("2027-05-30T07:00Z", 1000)];
  Object.assign(lap.points[5], { accuracyM: 400, mocked: true });
  lap.pauses = [{ fromMs: lap.points[0].timeMs, toMs: lap.points[2].timeMs }];
  await Promise.all([upload(anna, lap), upload(bela, theirs)]);

  const files: Record<string, string> = {};
  for await (const { name, text } of filesOfUser(server.context, await getAccount(server.context, anna.id))) {
    files[name] = text;
  }
  const content = (name: string) => JSON.parse(files[`${name}.json`]);
  expect(content("account")).toMatchObject({ email: anna.email, friends: [{ displayName: "Béla" }] });
  expect(content("sessions")).toMatchObject([{ id: lap.id, startedAt: "2027-05-30T07:00:00.000Z" }]);
  expect(["tours", "medals", "certificates", "coupons"].map((name) => content(name).length)).toEqual([1, 5, 1, 1]);

  const gpx = files[`2027-05-30_velence_bike_${lap.id}.gpx`];
  expect(readTrack(gpx)).toMatchObject(lap.points.map(({ seq: _, mocked: __, ...fix }) => fix));
  expect(gpx.match(/<lt:mocked>/g)).toHaveLength(1);
  for (const secret of [bela.email, theirs.id]) expect(Object.values(files).join()).not.toContain(secret);
});
