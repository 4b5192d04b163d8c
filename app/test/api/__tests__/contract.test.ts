// What the app relies on, asked of the real server.
import { MS_PER_DAY, MS_PER_HOUR } from "@lake-trail/core/calendar";
import { ACCESS_TOKEN_LIFETIME_MS, type EndpointName, ENDPOINTS } from "@lake-trail/core/contracts";
import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { newPhone, START_MS } from "@test/app";
import { randomUUID } from "node:crypto";
import { clientOf } from "../../../../backend/test/client";
import {
  batchOf,
  cutAt,
  download,
  measured,
  newTour,
  restore,
  ride,
  upload,
  whileOpen,
} from "../../../../backend/test/rides";
import { serverForTests } from "../servers";
import { apiUser, mailedCode, newEmail, skip, visitor } from "../users";

const hoursAgo = (hours: number) => START_MS - hours * MS_PER_HOUR;
const shortRide = (options = {}) => ride({ start: hoursAgo(10), lengthM: 1000, ...options });
const refused = (call: Promise<unknown>, code: string) => expect(call).rejects.toMatchObject({ code });

const server = serverForTests();
let anna: Awaited<ReturnType<typeof apiUser>>;
beforeEach(async () => {
  newPhone();
  anna = await apiUser(server, "Anna");
});
const send = (body) => anna.call("uploadSession", { body });

test("a code works once, for ten minutes and five tries, and one is mailed a minute", async () => {
  const email = newEmail();
  const verify = (code: string) => visitor.call("verifyCode", { body: { email, code } });
  const wrong = (code: string) => String(99_999_999 - Number(code)).padStart(8, "0");
  let code = await mailedCode(server, email);
  skip(20_000);
  expect((await visitor.send("requestCode", { body: { email } })).body).toMatchObject({ retryAfterSeconds: 40 });
  for (let tries = 0; tries < 5; tries++) await refused(verify(wrong(code)), "code_wrong");
  await refused(verify(code), "code_expired");

  code = await mailedCode(server, email);
  skip(10 * 60_000);
  await refused(verify(code), "code_expired");

  code = await mailedCode(server, email);
  expect((await verify(`${code.slice(0, 4)} ${code.slice(4)}`)).user).toMatchObject({ email, displayName: null });
  await refused(verify(code), "code_expired");
});

test("an old refresh token works until its successor is used, and then revokes the device", async () => {
  const refresh = ({ refreshToken }) => visitor.call("refreshTokens", { body: { refreshToken } });
  skip(ACCESS_TOKEN_LIFETIME_MS);
  await refused(anna.call("getMe"), "unauthorized");
  await refresh(anna);
  const third = await refresh(await refresh(anna));
  expect(await clientOf("", third).call("getMe")).toMatchObject({ id: anna.id, displayName: "Anna" });
  await refused(refresh(anna), "refresh_refused");
  await refused(refresh(third), "refresh_refused");
});

test("sign-out stops one device, and deletion the account", async () => {
  await upload(anna, shortRide());
  const second = await apiUser(server, undefined, anna.email);
  await visitor.call("signOut", { body: anna });
  await refused(anna.call("getMe"), "unauthorized");
  const deletionOf = (id: string) => visitor.call("checkDeletion", { params: { id } });
  expect(await deletionOf(anna.id)).toEqual({ deleted: false });
  await second.call("deleteMe");
  expect([await deletionOf(anna.id), await deletionOf(randomUUID())]).toEqual([{ deleted: true }, { deleted: false }]);
  await refused(visitor.call("refreshTokens", { body: second }), "refresh_refused");
  const again = await apiUser(server, undefined, anna.email);
  expect(again.id).not.toBe(anna.id);
  expect((await restore(again)).sessions).toEqual([]);
});

test("every private endpoint refuses a call with no token", async () => {
  for (const name of Object.keys(ENDPOINTS) as EndpointName[]) {
    if (ENDPOINTS[name].access === "private") await refused(visitor.call(name, {} as never), "unauthorized");
  }
});

test("points are appended once, however chunks are repeated or skipped", async () => {
  const session = shortRide();
  expect(await send(batchOf(session, 0, 10))).toMatchObject({ status: "receiving", nextSeq: 10 });
  expect(await send(batchOf(session, 20, 10))).toMatchObject({ status: "receiving", nextSeq: 10 });
  expect(await send(batchOf(session, 5, 10))).toMatchObject({ status: "receiving", nextSeq: 15 });
  await refused(send(batchOf(session, 15, 0)), "points_missing");
  const last = await send(batchOf(session, 15));
  expect(last).toMatchObject({ status: "measured", nextSeq: session.pointCount });
  expect(last.records.sessions).toMatchObject([{ state: "finished", measurement: measured(session) }]);
  expect(await send(batchOf(session, 15))).toEqual(last);
  expect(await download(anna, session.id)).toEqual(session.points);
});

test("a bad upload is refused by its cause, and leaves nothing", async () => {
  const open = whileOpen(shortRide());
  await refused(send({ ...open, pointCount: -1 }), "invalid_request");
  await refused(send({ ...open, pointCount: 100_001 }), "too_many_points");
  await refused(send(shortRide({ start: hoursAgo(-1) })), "fix_in_future");
  await refused(anna.call("updateMe", { body: { displayName: "A".repeat(20_000) } }), "too_large");
  await refused(upload(await apiUser(server), open), "profile_required");
  expect(await restore(anna)).toMatchObject({ tours: [], sessions: [] });

  await send(open);
  await refused(send({ ...whileOpen(shortRide({ start: hoursAgo(5) })), id: open.id }), "session_conflict");
  await refused(send({ ...open, tour: { ...open.tour, mode: "walk" } }), "session_conflict");
});

test("another user's ids are not found", async () => {
  const session = whileOpen(shortRide());
  await send(session);
  const bela = await apiUser(server, "Béla");
  for (const name of ["closeSession", "discardSession", "getTrack"] as const) {
    await refused(bela.call(name, { params: session, query: {} } as never), "not_found");
  }
  await refused(bela.call("abandonTour", { params: session.tour }), "not_found");
  await refused(upload(bela, shortRide({ tour: session.tour })), "not_found");
});

test("an open lap earns nothing; its Finish earns five medals, a certificate and a coupon, once", async () => {
  const lap = ride({ start: hoursAgo(10) });
  expect((await upload(anna, whileOpen(lap))).records).toMatchObject({ medals: [], certificates: [], coupons: [] });
  await anna.call("updateMe", { body: { displayName: "Anna", certificateName: "Kőszegi Anna" } });
  const { records } = await upload(anna, lap);
  expect(records.medals).toHaveLength(5);
  expect(records).toMatchObject({
    tours: [{ status: "completed" }],
    certificates: [{ serial: expect.stringMatching(/^VEL-2026-\d{4}-\w{4}$/), facts: { name: "Kőszegi Anna" } }],
    coupons: [{ challengeId: "complete-velence", status: "issued", code: expect.stringMatching(/^\w{8}$/) }],
  });
  expect((await upload(anna, lap)).records).toEqual(records);

  const redeem = (idempotencyKey: string) =>
    anna.call("redeemCoupon", { params: records.coupons[0], body: { idempotencyKey } });
  const key = randomUUID();
  expect([await redeem(key), await redeem(key)]).toMatchObject([{ status: "redeemed" }, { status: "redeemed" }]);
  await refused(redeem(randomUUID()), "coupon_redeemed");
});

test("a coupon expires after 90 days", async () => {
  const [coupon] = (await upload(anna, ride({ start: hoursAgo(10) }))).records.coupons;
  skip(90 * MS_PER_DAY);
  anna = await apiUser(server, undefined, anna.email);
  expect((await anna.call("listCoupons")).coupons).toEqual([{ ...coupon, status: "expired" }]);
  await refused(
    anna.call("redeemCoupon", { params: coupon, body: { idempotencyKey: randomUUID() } }),
    "coupon_expired",
  );
});

test("End earlier deletes points, and a discarded session cannot be revived", async () => {
  const [kept, dropped] = [shortRide(), whileOpen(shortRide({ start: hoursAgo(5) }))];
  await send(whileOpen(kept));
  const cut = cutAt(kept, kept.points[19].timeMs);
  await send(batchOf(cut, kept.pointCount));
  expect(await download(anna, kept.id)).toEqual(cut.points);

  await send(dropped);
  expect((await anna.call("discardSession", { params: dropped })).discardedSessionIds).toEqual([dropped.id]);
  expect(await send(dropped)).toMatchObject({ status: "discarded", records: { discardedSessionIds: [dropped.id] } });
  expect((await restore(anna)).sessions).toMatchObject([{ id: kept.id, measurement: measured(cut) }]);
});

test("active tours merge, and an abandoned one does not", async () => {
  const [first, second, third] = [10, 8, 6].map((hours) => shortRide({ start: hoursAgo(hours), fromM: hours * 1000 }));
  await send(first);
  const merged = await send(second);
  expect(merged).toMatchObject({ tourId: first.tour.id, records: { tours: [{ mergedIds: [second.tour.id] }] } });
  expect(merged.records.tours[0].coveredKm).toBeCloseTo(2, 0);
  await refused(anna.call("abandonTour", { params: third.tour }), "not_found");
  expect((await anna.call("abandonTour", { params: second.tour })).tours).toMatchObject([{ status: "abandoned" }]);
  expect((await send(third)).tourId).toBe(third.tour.id);
});

test("a closed session is reopened by the phone that recorded it", async () => {
  const session = shortRide();
  await send(whileOpen(session, 20));
  const closed = await anna.call("closeSession", { params: session });
  expect(closed.sessions).toMatchObject([{ state: "finished", endedAtMs: session.points[19].timeMs }]);
  expect((await send(batchOf(session, 20))).records.sessions).toMatchObject([{ measurement: measured(session) }]);
});

test("a pull comes in pages, each with its tours, and then only with what changed", async () => {
  const tour = newTour();
  for (let hours = 1; hours <= 52; hours++) await send(ride({ start: hoursAgo(hours), tour, lengthM: 60 }));
  const pull = (since: number) => anna.call("pull", { query: { since } });
  const first = await pull(0);
  const second = await pull(first.cursor);
  expect([first, second].map(({ records, more }) => [records.sessions.length, records.tours.length, more])).toEqual([
    [50, 1, true],
    [2, 1, false],
  ]);
  expect(await pull(second.cursor)).toMatchObject({ cursor: second.cursor, more: false, records: { tours: [] } });
  await expect(pull(1)).rejects.toMatchObject({ code: "cursor_unknown" });
});

test("the leaderboard filters by mode and period, and counts shared time once", async () => {
  const bela = await apiUser(server, "Béla");
  const onTisza = (mode, hours, lengthM) => ride({ tour: newTour("tisza", mode), start: hoursAgo(hours), lengthM });
  const annas = onTisza("bike", 5, 2000);
  for (const session of [annas, onTisza("bike", 5, 2000), onTisza("bike", 8 * 24, 3000)]) await send(session);
  for (const session of [onTisza("bike", 5, 3000), onTisza("walk", 3, 500)]) await upload(bela, session);
  const board = (mode, period) => anna.call("getLeaderboard", { query: { lake: "tisza", mode, period } });
  const names = async (mode, period) => (await board(mode, period)).rows.map((row) => row.displayName);

  expect([await names("bike", "week"), await names("walk", "week"), await names("all", "all")]).toEqual([
    ["Béla", "Anna"],
    ["Béla"],
    ["Anna", "Béla"],
  ]);
  const totalKm = Math.round(measured(annas).distanceM / 10) / 100;
  expect((await board("bike", "week")).me).toEqual({ rank: 2, userId: anna.id, displayName: "Anna", totalKm });
});

test("a new route gets a new version, and the old one stays", async () => {
  const { balaton } = BUNDLED_LAKES;
  await server.publishRoute({ ...balaton, waypoints: balaton.waypoints.slice(1) });
  const { lakes } = await visitor.call("listLakes");
  expect(lakes.find(({ id }) => id === "balaton")!.routeVersion).toBe(balaton.routeVersion + 1);
  const route = (routeVersion?: number) => visitor.call("getLake", { params: balaton, query: { routeVersion } });
  expect((await route()).waypoints).toEqual(balaton.waypoints.slice(1));
  expect(await route(balaton.routeVersion)).toEqual(balaton);
  await refused(route(99), "not_found");
});
