// What the server does when its database fails it, and that it can always be stopped.
import { eq } from "drizzle-orm";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { join } from "node:path";
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { clientOf } from "../../../test/client";
import { createTestDatabase, POSTGRES_URL, type TestDatabase } from "../../../test/database";
import { spawnServer } from "../../../test/process";
import { readConfig } from "../../config";
import { users } from "../../db/schema";
import { changeRecords } from "../../services/context";
import { startServer } from "../server";

let database: TestDatabase;
beforeEach(async () => void (database = await createTestDatabase()));
afterEach(() => database.remove());

/** Passes connections on to the test's database. `silence` leaves those of the moment open, and carrying nothing. */
async function relayToDatabase() {
  const target = new URL(database.databaseUrl!);
  const sockets: Socket[] = [];
  let swallowed = 0;
  const relay = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect({ port: Number(target.port), host: target.hostname, allowHalfOpen: true });
    sockets.push(...[near, far].map((socket) => socket.on("error", () => {})));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });
  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${(relay.address() as AddressInfo).port}` }).href,
    silence() {
      for (const socket of sockets)
        socket
          .unpipe()
          .on("data", () => swallowed++)
          .resume();
    },
    swallowed: () => swallowed,
  };
}

describe.runIf(POSTGRES_URL)("when the database's connections go silent", () => {
  async function serveThroughRelay() {
    const relay = await relayToDatabase();
    const env = { DATABASE_URL: relay.url, LOG_LEVEL: "silent" };
    const config = readConfig(env, { port: "0", dataDir: database.dataDir, demo: true });
    const server = await startServer({ ...config, databaseTimeoutMs: 2_000 }, { mailer: async () => {} });
    onTestFinished(server.stop);
    return { relay, context: server.context, visitor: clientOf(server.url) };
  }

  test("transactions that begin on them fail, and the whole pool comes back", async () => {
    const { relay, context, visitor } = await serveThroughRelay();
    const askForCodes = async (round: string) => {
      const ask = (_, index) => visitor.send("requestCode", { body: { email: `${round}${index}@example.com` } });
      return (await Promise.all(Array.from({ length: 10 }, ask))).map(({ status }) => status);
    };

    await Promise.all(Array.from({ length: 10 }, () => context.db.execute("select pg_sleep(0.3)")));
    relay.silence();
    expect(await askForCodes("during")).toContain(500);
    expect(await askForCodes("after")).toEqual(Array(10).fill(200));
    const pool = (context.db as any).$client;
    expect(pool.idleCount).toBe(pool.totalCount);
  });

  test("a user whose change was under way is not locked out", async () => {
    const { relay, context } = await serveThroughRelay();
    const [{ id }] = await context.db.insert(users).values({ email: "anna@example.com", createdAtMs: 0 }).returning();
    const rename = (displayName: string, meanwhile = () => {}) =>
      changeRecords(context, id, async ({ db }) => {
        await db.update(users).set({ displayName }).where(eq(users.id, id));
        meanwhile();
      });

    await expect(rename("Lost", relay.silence)).rejects.toThrow();
    await rename("Anna");
    expect(await context.db.select().from(users)).toMatchObject([{ displayName: "Anna", revision: 1 }]);
  });

  test("SIGTERM still stops the server, without the wait for a timeout", async () => {
    const relay = await relayToDatabase();
    const server = spawnServer({ ...database, databaseUrl: relay.url });
    onTestFinished(async () => void (await server.kill("SIGKILL")));
    const visitor = clientOf(await server.url);
    await visitor.call("health");
    relay.silence();
    const waiting = visitor.send("health").catch(() => "cut off");
    await vi.waitUntil(relay.swallowed, 10_000);
    expect([await server.kill("SIGTERM"), await waiting]).toEqual([0, "cut off"]);
    expect(server.output()).not.toContain("ETIMEDOUT");
  });
});

// A limit on the size of the server's files fails its writes as a full disk does.
test.runIf(!POSTGRES_URL && existsSync("/usr/bin/prlimit"))(
  "when the embedded database cannot write, the server stops with the cause, and has lost nothing",
  async () => {
    let server = spawnServer(database);
    onTestFinished(async () => void (await server.kill("SIGKILL")));
    const visitor = clientOf(await server.url);
    const email = "anna@example.com";
    await visitor.call("requestCode", { body: { email } });
    const code = await vi.waitFor(() => server.output().match(/\): (\d{8})/)![1]);

    execFileSync("prlimit", ["--pid", String(server.pid), "--fsize=1"]);
    await expect(visitor.send("verifyCode", { body: { email, code } })).rejects.toThrow("fetch failed");
    expect(await server.ended).toBe(1);
    expect(server.output()).toMatch(/Stopped, since the database in .* failed: could not write .*File too large/);

    server = spawnServer(database);
    expect((await clientOf(await server.url).send("verifyCode", { body: { email, code } })).status).toBe(200);
  },
  120_000,
);

test.skipIf(POSTGRES_URL)("`npm run serve` passes SIGTERM on to the server", async () => {
  const npm = spawn("npm", ["run", "-s", "serve", "--", "--port", "0", "--data", database.dataDir], {
    cwd: join(import.meta.dirname, "../../../.."),
    env: { PATH: process.env.PATH, HOME: process.env.HOME },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const [url] = /http:\S+/.exec(await once(npm.stdout, "data").then(String))!;
  npm.kill("SIGTERM");
  expect(await once(npm, "exit")).toEqual([0, null]);
  await expect(fetch(`${url}/health`)).rejects.toThrow("fetch failed");
});
