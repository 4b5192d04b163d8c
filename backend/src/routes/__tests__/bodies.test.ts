import { MAX_UPLOAD_BYTES } from "@lake-trail/core/contracts";
import { once } from "node:events";
import { request } from "node:http";
import { buffer } from "node:stream/consumers";
import { gunzipSync, gzipSync } from "node:zlib";
import { describe, expect, test, vi } from "vitest";
import { download, ride, upload } from "../../../test/rides";
import { testServer, type TestUser } from "../../../test/server";

const server = testServer();
const session = (lengthM = 3000) => ride({ start: "2027-06-15T07:00:00Z", lengthM, intervalSeconds: 1 });

function start(user: TestUser, path: string, headers = {}, body?: Buffer | string) {
  const all = { authorization: `Bearer ${user.accessToken}`, "content-type": "application/json", ...headers };
  return request(server.url + path, { method: body ? "POST" : "GET", headers: all, agent: false }).end(body);
}

async function send(...call: Parameters<typeof start>) {
  const [reply] = await once(start(...call), "response");
  return { status: reply.statusCode, encoding: reply.headers["content-encoding"], bytes: await buffer(reply) };
}

describe("gzip", () => {
  test("an upload may be packed, and a reply is packed only for a caller who asks", async () => {
    const [user, sent] = [await server.signIn(), session()];
    await send(user, "/sessions", { "content-encoding": "gzip" }, gzipSync(JSON.stringify(sent)));
    expect(await download(user, sent.id)).toEqual(sent.points);

    const plain = await send(user, `/sessions/${sent.id}/points`);
    const packed = await send(user, `/sessions/${sent.id}/points`, { "accept-encoding": "br, gzip" });
    expect([plain.encoding, packed.encoding]).toEqual([undefined, "gzip"]);
    expect(gunzipSync(packed.bytes).toString()).toBe(plain.bytes.toString());
    expect(packed.bytes.length).toBeLessThan(plain.bytes.length / 4);
  });

  test.each([
    ["/sessions", "gzip", gzipSync(" ".repeat(MAX_UPLOAD_BYTES + 1)), 413, /over 2097152 bytes unpacked/],
    ["/auth/request", "gzip", gzipSync(" ".repeat(20_000)), 413, /over 16384 bytes unpacked/],
    ["/sessions", "gzip", gzipSync("{}").subarray(0, 12), 400, /not valid gzip/],
    ["/sessions", "gzip", gzipSync("{"), 400, /not valid JSON/],
    ["/sessions", "br", "{}", 415, /gzip/],
  ])("a bad body is refused with its cause: %# to %s", async (path, encoding, body, status, cause) => {
    const reply = await send(await server.signIn(), path, { "content-encoding": encoding }, body);
    expect([reply.status, JSON.parse(reply.bytes.toString()).message]).toEqual([status, expect.stringMatching(cause)]);
  });
});

describe("turns", () => {
  /** Stops every transaction before it begins, until `release`. */
  function holdTransactions() {
    const { db } = server.context;
    const transaction = db.transaction.bind(db);
    let open: () => void;
    const opened = new Promise<void>((resolve) => (open = resolve));
    const begun = vi.spyOn(db, "transaction").mockImplementation((work) => opened.then(() => transaction(work)));
    return { begun, release: () => (begun.mockRestore(), open()) };
  }

  test("a user's calls wait outside the database, up to a limit, and another user's go past them", async () => {
    const [user, other] = [await server.signIn(), await server.signIn()];
    const { begun, release } = holdTransactions();
    const padded = JSON.stringify(session(100)).padEnd(MAX_UPLOAD_BYTES);
    const replies = Array.from({ length: 17 }, () => send(user, "/sessions", {}, padded));
    expect((await Promise.race(replies)).status).toBe(429);
    await vi.waitFor(() => expect(begun).toHaveBeenCalled());
    expect((await other.send("getMe")).status).toBe(200);
    expect(begun).toHaveBeenCalledOnce();

    release();
    expect((await Promise.all(replies)).filter(({ status }) => status === 200)).toHaveLength(16);
  });

  test("a call that hangs up during its turn, or never ends its body, blocks no later one", async () => {
    const user = await server.signIn();
    const { begun, release } = holdTransactions();
    const abandoned = start(user, "/sessions", {}, JSON.stringify(session(100))).on("error", () => {});
    await vi.waitFor(() => expect(begun).toHaveBeenCalled(), 10_000);
    abandoned.destroy();
    const stalled = start(user, "/sessions", { "content-length": 100 }, "{").on("error", () => {});
    await server.visitor().call("listLakes");
    release();
    expect((await upload(user, session(100))).status).toBe("measured");
    stalled.destroy();
  });
});
