// A program written against release 0.1.0 makes each of its calls. Paths and bodies are spelt out and the replies are
// checked by that release's schemas, so that no change to the contracts can carry this test along.
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { z } from "zod";
import { ride } from "../../../test/rides";
import { testServer } from "../../../test/server";

const REPLIES = JSON.parse(readFileSync(new URL("../../../../fixtures/0.1.0/replies.json", import.meta.url), "utf8"));

const server = testServer({ production: true });
const called = new Set<string>();

/** `values` fill the braces of the path in order, and one more is the query. */
async function call(token: string | null, operation: string, body?: object, ...values: string[]) {
  const [method, template] = operation.split(" ");
  const path = template.replace(/\{\w+\}/g, () => values.shift()!) + (values[0] ?? "");
  const headers = {
    "accept-encoding": "identity",
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body && { "content-type": "application/json" }),
  };
  const reply = await fetch(server.url + path, { method, headers, body: JSON.stringify(body) });
  const answer = await reply.json();
  if (reply.status !== 200) return { status: reply.status, code: answer.code };
  called.add(operation);
  z.fromJSONSchema(REPLIES[operation]).parse(answer);
  return answer;
}

async function signUp(displayName: string) {
  const email = `${randomUUID()}@example.com`;
  await call(null, "POST /auth/request", { email });
  const { user, refreshToken } = await call(null, "POST /auth/verify", { email, code: server.codeFor(email) });
  const tokens = await call(null, "POST /auth/refresh", { refreshToken });
  const as = (operation: string, body?: object, ...values: string[]) =>
    call(tokens.accessToken, operation, body, ...values);
  await as("PUT /me", { displayName });
  return { id: user.id as string, email, refreshToken: tokens.refreshToken, as };
}

function uploadOf(start: string, lengthM?: number) {
  const points = ride({ start, lengthM, intervalSeconds: 20 }).points.map(({ mocked: _, ...point }) => point);
  const [startedAtMs, endedAtMs] = [points[0].timeMs, points.at(-1)!.timeMs];
  const tour = { id: randomUUID(), lakeId: "velence", mode: "bike", startedAtMs };
  const header = { id: randomUUID(), tour, state: "finished", startedAtMs, endedAtMs, pauses: [] };
  return { ...header, pointCount: points.length, fromSeq: 0, points };
}

test("accounts and the catalogue", async () => {
  const { id, refreshToken, as } = await signUp("Anna");
  expect(await as("GET /me")).toMatchObject({ id, displayName: "Anna" });
  expect(await call(null, "GET /health")).toEqual({ ok: true });
  expect((await call(null, "GET /lakes")).lakes).toHaveLength(3);
  expect(await call(null, "GET /lakes/{id}", undefined, "velence", "?routeVersion=1")).toMatchObject({
    routeVersion: 1,
  });
  expect((await call(null, "GET /partners")).partners).toHaveLength(4);
  await as("DELETE /me");
  expect(await call(null, "GET /deleted-accounts/{id}", undefined, id)).toEqual({ deleted: true });
  await call(null, "POST /auth/sign-out", { refreshToken });
  expect(await as("GET /me")).toEqual({ status: 401, code: "unauthorized" });
});

test("uploads, pulls, the board and a coupon", async () => {
  const { as } = await signUp("Anna");
  const lap = { ...uploadOf("2027-06-14T07:00:00Z"), routeVersion: 1 };
  const first = await as("POST /sessions", { ...lap, points: lap.points.slice(0, 100) });
  expect(first).toMatchObject({ status: "receiving", nextSeq: 100, records: { tours: [{}], sessions: [] } });
  const { records } = await as("POST /sessions", { ...lap, fromSeq: 100, points: lap.points.slice(100) });
  expect(records).toMatchObject({ sessions: [{ state: "finished" }], certificates: [{}], coupons: [{}] });
  expect((await as("GET /sessions/{id}/points", undefined, lap.id, "?fromSeq=5")).points).toMatchObject(
    lap.points.slice(5),
  );
  const { cursor, ...page } = await as("GET /sync", undefined, "?since=0");
  expect(page).toEqual({ records, more: false });
  expect((await as("GET /leaderboard", undefined, "?lake=velence&mode=bike&period=week")).me.rank).toBe(1);
  const [coupon] = (await as("GET /coupons")).coupons;
  const redeem = () => as("POST /coupons/{id}/redeem", { idempotencyKey: randomUUID() }, coupon.id);
  expect([await redeem(), await redeem()]).toMatchObject([{ status: "redeemed" }, { code: "coupon_redeemed" }]);

  const open = { ...uploadOf("2027-06-15T07:00:00Z", 2000), state: "paused", endedAtMs: null };
  expect(await as("POST /sessions", open)).toMatchObject({ status: "measured", records: { sessions: [{}] } });
  expect((await as("POST /sessions/{id}/close", undefined, open.id)).sessions[0].state).toBe("finished");
  await as("DELETE /sessions/{id}", undefined, open.id);
  expect((await as("POST /sessions", open)).status).toBe("discarded");
  await as("POST /tours/{id}/abandon", undefined, open.tour.id);
  expect((await as("GET /sync", undefined, `?since=${cursor}`)).records).toMatchObject({
    tours: [{ status: "abandoned" }],
    discardedSessionIds: [open.id],
  });
  expect(await as("GET /sync", undefined, "?since=7")).toEqual({ status: 410, code: "cursor_unknown" });
});

test("friends and plans", async () => {
  const [anna, bence] = [await signUp("Anna"), await signUp("Bence")];
  expect((await anna.as("POST /friends/search", { query: bence.email })).people).toMatchObject([{ id: bence.id }]);
  await anna.as("POST /friends/requests", { userId: bence.id });
  expect((await anna.as("DELETE /friends/requests/{userId}", undefined, bence.id)).outgoing).toEqual([]);
  await bence.as("POST /friends/requests", { userId: anna.id });
  await anna.as("PUT /friends/requests/{userId}", { status: "accepted" }, bence.id);
  expect((await bence.as("GET /friends")).friends).toMatchObject([{ id: anna.id }]);

  const id = randomUUID();
  const plan = {
    lakeId: "tisza",
    mode: "bike",
    startsAtMs: server.nowMs + 1e8,
    meetingPoint: { lat: 47.6, lon: 20.7 },
  };
  await anna.as("POST /planned-tours", { id, ...plan });
  await anna.as("POST /tours/{id}/invites/{userId}", undefined, id, bence.id);
  await bence.as("POST /tours/{id}/invites/{userId}", { status: "accepted" }, id, bence.id);
  await anna.as("PUT /planned-tours/{id}", { ...plan, note: "At the bridge", inviteeIds: [bence.id] }, id);
  const [{ revision, invitation }] = (await bence.as("GET /planned-tours")).plans;
  expect(invitation).toEqual({ status: "accepted", changed: true });
  expect((await bence.as("POST /planned-tours/{id}/seen", { revision }, id)).plans[0].invitation.changed).toBe(false);
  expect((await anna.as("DELETE /planned-tours/{id}", undefined, id)).plans).toEqual([]);
  expect((await anna.as("DELETE /friends/{userId}", undefined, bence.id)).friends).toEqual([]);
});

test("the tests above have made every call", () => {
  expect([...called].sort()).toEqual(Object.keys(REPLIES).sort());
});
