import { type Endpoint, ENDPOINTS, MAX_BODY_BYTES } from "@lake-trail/core/contracts";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { describe, expect, test } from "vitest";
import { restore, ride, upload, whileOpen } from "../../../test/rides";
import { testServer } from "../../../test/server";

const server = testServer();
const endpoints: Endpoint[] = Object.values(ENDPOINTS);
const urlFor = ({ path }: Endpoint) => server.url + path.replace(/:\w+/g, randomUUID());

/** Announces a body and never sends it, so that only a reply which does not wait for the body arrives. */
async function withheldBody(endpoint: Endpoint, bytes: number, token?: string) {
  const headers = {
    "content-type": "application/json",
    "content-length": bytes,
    ...(token && { authorization: `Bearer ${token}` }),
  };
  const sent = request(urlFor(endpoint), { method: endpoint.method, headers, agent: false });
  sent.flushHeaders();
  const [reply] = await once(sent, "response");
  const body = await json(reply);
  sent.destroy();
  return { status: reply.statusCode, body };
}

test.each(endpoints.filter(({ access }) => access === "private"))(
  "$method $path refuses a missing or false token before it reads the body",
  async (endpoint) => {
    for (const token of [undefined, "not.a.token"]) {
      expect(await withheldBody(endpoint, 100, token)).toMatchObject({ status: 401, body: { code: "unauthorized" } });
    }
  },
);

test.each(endpoints.filter(({ body }) => body))("$method $path names what is wrong with a body", async (endpoint) => {
  const { accessToken } = await server.signIn(null);
  const limit = endpoint.maxBodyBytes ?? MAX_BODY_BYTES;
  expect(await withheldBody(endpoint, limit + 1, accessToken)).toEqual({
    status: 413,
    body: { code: "too_large", message: `The body is over ${limit} bytes.` },
  });

  for (const [type, body, status, cause] of [
    ["application/json", '{"email":', 400, /not valid JSON/],
    ["application/json", "", 400, /cannot be empty/],
    ["application/json", "[]", 400, /expected object, received array/],
    ["text/plain", "{}", 415, /application\/json/],
    ["application/x-www-form-urlencoded", "a=b", 415, /application\/json/],
  ] as const) {
    const headers = { authorization: `Bearer ${accessToken}`, "content-type": type };
    const reply = await fetch(urlFor(endpoint), { method: endpoint.method, headers, body });
    expect([reply.status, (await reply.json()).message]).toEqual([status, expect.stringMatching(cause)]);
  }
});

describe("a malformed request", () => {
  const session = ride({ start: "2027-06-15T07:00:00Z", lengthM: 100 });
  const [point] = session.points;
  test.each([
    [{ points: [{ ...point, lat: 91 }] }, /^points\.0\.lat: /],
    [{ points: [{ ...point, timeMs: 1e300 }] }, /^points\.0\.timeMs: /],
    [{ points: [point, point] }, /^points: Each seq must be higher/],
    [{ points: Array(500_000).fill(0) }, /^points: .*5000/],
    [{ points: Array(5001).fill(point) }, /^points: .*5000/],
    [{ pauses: Array(5001).fill({ fromMs: 1, toMs: 2 }) }, /^pauses: .*5000/],
    [{ id: "7" }, /^id: /],
    [{ endedAtMs: null }, /^endedAtMs: /],
    [{ tour: { ...session.tour, lakeId: "fertő" } }, /^tour\.lakeId: .*velence/],
  ])("is refused with its field: %#", async (fault, cause) => {
    const { status, body } = await (await server.signIn()).send("uploadSession", { body: { ...session, ...fault } });
    expect([status, body.message]).toEqual([400, expect.stringMatching(cause)]);
  });

  test("to a path or with a query is refused in the same shape", async () => {
    const user = await server.signIn();
    expect((await user.send("getLeaderboard", { query: { lake: "velence", period: "day" } })).body.message).toMatch(
      /^period: /,
    );
    expect((await user.send("pull", { query: { since: 2 ** 53 } })).body.message).toMatch(/^since: /);
    expect((await user.send("getLake", { params: { id: "tisza" }, query: { routeVersion: 9 } })).status).toBe(404);
    expect(await (await fetch(`${server.url}/lakes/%E0`)).json()).toMatchObject({ code: "invalid_request" });
    expect(await (await fetch(`${server.url}/nowhere`)).json()).toMatchObject({ code: "not_found" });
  });
});

test("another user's ids are not found, and nothing of theirs changes", async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  const [coupon] = (await upload(owner, ride({ start: "2027-06-14T07:00:00Z" }))).records.coupons;
  const open = whileOpen(ride({ start: "2027-06-15T07:00:00Z", lengthM: 500 }));
  const merged = ride({ start: "2027-06-15T09:00:00Z", lengthM: 500 });
  await upload(owner, open);
  await upload(owner, merged);
  const before = await restore(owner);

  const own = ride({ start: "2027-06-15T07:00:00Z", lengthM: 500 });
  const replies = await Promise.all([
    other.send("uploadSession", { body: { ...own, id: open.id } }),
    other.send("uploadSession", { body: { ...own, tour: open.tour } }),
    other.send("uploadSession", { body: { ...own, tour: merged.tour } }),
    other.send("closeSession", { params: open }),
    other.send("discardSession", { params: open }),
    other.send("getTrack", { params: open }),
    other.send("getPath", { params: open }),
    other.send("abandonTour", { params: open.tour }),
    other.send("abandonTour", { params: merged.tour }),
    other.send("redeemCoupon", { params: coupon, body: { idempotencyKey: randomUUID() } }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual(Array(10).fill(404));
  expect(await restore(owner)).toEqual(before);
  expect(Object.values(await restore(other)).flat()).toEqual([]);
  expect(await other.call("listCoupons")).toEqual({ coupons: [] });
});

test("the OpenAPI document has every endpoint of the table, and no other", async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const operations = Object.values(paths).flatMap((methods: any) => Object.values(methods)) as any[];
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(ENDPOINTS).sort());
  const { points } = paths["/sessions"].post.requestBody.content["application/json"].schema.properties;
  expect(points).toMatchObject({ maxItems: 5000, items: { required: expect.arrayContaining(["seq", "lat"]) } });
});
