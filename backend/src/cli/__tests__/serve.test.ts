import { MS_PER_DAY } from "@lake-trail/core/calendar";
import { sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { cpSync, rmSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";
import { afterAll, afterEach, beforeAll, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { clientOf } from "../../../test/client";
import { createTestDatabase, POSTGRES_URL, type TestDatabase } from "../../../test/database";
import { type ServerProcess, spawnServer } from "../../../test/process";
import { batchOf, download, measured, newTour, restore, ride, upload } from "../../../test/rides";
import { partners } from "../../db/schema";
import { openDatabase } from "../../services/database";

/** A real server takes nothing that is over a year old. */
const START = Date.now() - 40 * MS_PER_DAY;

const mails = [];
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ["STARTTLS"],
  onRcptTo: ({ address }, _, done) => done(address.startsWith("unknown") ? new Error(`No mailbox ${address}`) : null),
  onData: async (stream, _, done) => {
    mails.push(await PostalMime.parse(Buffer.concat(await stream.toArray())));
    done();
  },
});
let SMTP_URL: string;
beforeAll(async () => {
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
});
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

let database: TestDatabase;
const started: ServerProcess[] = [];
beforeEach(async () => void (database = await createTestDatabase()));
afterEach(async () => {
  await Promise.all(started.splice(0).map((server) => server.kill("SIGKILL")));
  await database.remove();
});

function serve(env = {}, options = {}): ServerProcess {
  started.push(spawnServer(database, env, options));
  return started.at(-1)!;
}

const mailedCode = () => mails.at(-1).text.match(/\d{8}/)[0];
const printedCode = (server) => server.output().match(/anna@example.com\): (\d{8})/)[1];

async function signIn(url: string, readCode: () => string, email = "anna@example.com") {
  await clientOf(url).call("requestCode", { body: { email } });
  const tokens = await clientOf(url).call("verifyCode", { body: { email, code: await vi.waitFor(readCode) } });
  await clientOf(url, tokens).call("updateMe", { body: { displayName: "Anna" } });
  return tokens;
}

test("killed in the middle of uploads, the demo starts again and has lost and doubled nothing", async () => {
  let server = serve();
  const tokens = await signIn(await server.url, () => printedCode(server));
  const laps = [
    ride({ start: START }),
    ride({ start: START + MS_PER_DAY, tour: newTour("velence", "run"), lengthM: 14_000 }),
  ];
  const acknowledged = [0, 0];

  // The first kill comes among the appends, the second as the lap's last batch is measured and confirmed.
  for (const killAtSeq of [300, laps[0].pointCount - 100]) {
    const phone = clientOf(await server.url, tokens);
    const dying = server;
    const uploads = laps.map(async (lap, index) => {
      for (;;) {
        if (index === 0 && acknowledged[0] >= killAtSeq) sleep(15).then(() => dying.kill("SIGKILL"));
        acknowledged[index] = (
          await phone.call("uploadSession", { body: batchOf(lap, acknowledged[index], 100) })
        ).nextSeq;
      }
    });
    expect(await Promise.allSettled(uploads)).toMatchObject(laps.map(() => ({ reason: { name: "TypeError" } })));
    await dying.kill("SIGKILL");
    server = serve();
    for (const [index, lap] of laps.entries()) {
      const held = await download(clientOf(await server.url, tokens), lap.id);
      expect(held).toEqual(lap.points.slice(0, Math.max(held.length, acknowledged[index])));
    }
  }

  const phone = clientOf(await server.url, tokens);
  for (const lap of laps) expect((await upload(phone, lap)).records.sessions[0].measurement).toEqual(measured(lap));
  const { medals, certificates, coupons } = await restore(phone);
  expect([medals.length, coupons.length, certificates.map(({ serial }) => serial)]).toEqual([
    5,
    1,
    [expect.stringMatching(/^VEL-\d{4}-0001-/)],
  ]);
  const { me } = await phone.call("getLeaderboard", { query: { lake: "velence" } });
  expect(me!.totalKm).toBe(Math.round((measured(laps[0]).distanceM + measured(laps[1]).distanceM) / 10) / 100);

  if (!POSTGRES_URL) await expect(serve().url).rejects.toThrow(/is in use by process \d+/);
  expect(await server.kill("SIGTERM")).toBe(0);
}, 120_000);

test.skipIf(POSTGRES_URL)(
  "a server restored from a backup refuses the cursors given out since, however much it has taken meanwhile",
  async () => {
    const backup = await createTestDatabase();
    onTestFinished(() => backup.remove());
    let server = serve();
    const tokens = await signIn(await server.url, () => printedCode(server));
    const phone = async () => clientOf(await server.url, tokens);
    const pull = async (since: number) => (await phone()).call("pull", { query: { since } });
    const addRide = async (day: number) => {
      await upload(await phone(), ride({ start: START + day * MS_PER_DAY, lengthM: 500 }));
      return (await pull(0)).cursor;
    };
    const copyAndRestart = async (from: string, to: string) => {
      await server.kill("SIGTERM");
      rmSync(to, { recursive: true });
      cpSync(from, to, { recursive: true });
      server = serve();
    };

    const before = await addRide(14);
    await copyAndRestart(database.dataDir, backup.dataDir);
    const after = await addRide(15);
    await copyAndRestart(backup.dataDir, database.dataDir);
    await addRide(16);
    await addRide(17);

    await expect(pull(after)).rejects.toMatchObject({ code: "cursor_unknown" });
    expect((await pull(before)).records.sessions).toHaveLength(2);
  },
  120_000,
);

test("mail goes by SMTP, and the log holds nothing private, not even when the database or the mail server fails", async () => {
  const { db, close } = await openDatabase(database);
  await db.execute(sql`alter table users add check (display_name <> 'Rejected Name')`);
  await close();

  const server = serve({ SMTP_URL, LOG_LEVEL: "info" });
  const url = await server.url;
  const tokens = await signIn(url, mailedCode);
  expect(mails.at(-1)).toMatchObject({
    to: [{ address: "anna@example.com" }],
    html: expect.stringContaining(mailedCode()),
  });

  const phone = clientOf(url, tokens);
  const lap = ride({ start: START, intervalSeconds: 10 });
  const { certificates, coupons } = (await upload(phone, lap)).records;
  await fetch(certificates[0].verifyUrl);
  await phone.send("uploadSession", { body: { ...lap, state: "lost" } });
  expect((await phone.send("updateMe", { body: { displayName: "Rejected Name" } })).body.code).toBe("internal");
  expect((await phone.send("requestCode", { body: { email: "unknown@example.com" } })).body.code).toBe("mail_failed");
  await server.kill("SIGTERM");

  const log = server.output().replaceAll(url, "");
  expect(log).toMatch(/"route":"\/verify\/:token\?".*"code":"23514".*"code":"EENVELOPE"/s);
  const secrets = [tokens.accessToken, tokens.refreshToken, tokens.user.id, mailedCode(), coupons[0].code];
  for (const secret of [
    ...secrets,
    certificates[0].verifyUrl.split("/").at(-1),
    "example.com",
    "Rejected",
    "127.0.0.1",
    "47.2",
  ]) {
    expect(log).not.toContain(secret);
  }
});

test.runIf(POSTGRES_URL)("two processes that start together share tokens, limits, tours and coupons", async () => {
  const urls = await Promise.all([serve({ SMTP_URL }).url, serve({ SMTP_URL }).url]);
  const tokens = await signIn(urls[0], mailedCode);
  const phones = urls.map((url) => clientOf(url, tokens));
  expect((await phones[1].send("requestCode", { body: { email: "anna@example.com" } })).status).toBe(429);

  const halves = [0, 1].map((half) =>
    ride({ start: START + half * 86_400_000, fromM: half * 14_000, lengthM: 17_000 }),
  );
  await Promise.all(phones.flatMap((phone) => halves.map((half) => upload(phone, half, 100))));
  const { tours, sessions, certificates, coupons } = await restore(phones[1]);
  expect([tours.length, sessions.length, certificates.length, coupons.length]).toEqual([1, 2, 1, 1]);

  const redeem = (index) =>
    phones[index % 2].send("redeemCoupon", { params: coupons[0], body: { idempotencyKey: randomUUID() } });
  const replies = await Promise.all(Array.from({ length: 50 }, (_, index) => redeem(index)));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);

  // No proxy is trusted by default, so a forwarded address opens no new allowance.
  const ask = (index) =>
    clientOf(urls[index % 2], { ip: `10.0.0.${index}` }).send("requestCode", {
      body: { email: `${index}@example.com` },
    });
  const asked = await Promise.all(Array.from({ length: 62 }, (_, index) => ask(index)));
  expect(asked.filter(({ status }) => status === 200)).toHaveLength(59);

  await phones[0].call("deleteMe");
  expect((await phones[1].send("getMe")).status).toBe(401);
});

test.runIf(POSTGRES_URL)(
  "production mode starts only with real partners, and outlives dropped connections",
  async () => {
    const env = {
      SMTP_URL,
      SERVER_SECRET: randomUUID(),
      PUBLIC_URL: "https://lakes.example/",
      OPERATOR_CONTACT: "Lakes Kft.",
    };
    await expect(serve(env, { demo: false }).url).rejects.toThrow(/samples: .*complete-tisza.*import-partners/);

    const { db, close } = await openDatabase(database);
    await db.update(partners).set({ sample: false });
    const url = await serve(env, { demo: false }).url;
    const phone = clientOf(url, await signIn(url, mailedCode));
    await db.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`,
    );
    await close();

    await vi.waitFor(() => phone.call("health"), 10_000);
    const { records } = await upload(phone, ride({ start: START, intervalSeconds: 10 }));
    expect(records.certificates[0].verifyUrl).toMatch(/^https:\/\/lakes\.example\/verify\//);
    expect(mails.at(-1).from.address).toBe("no-reply@lakes.example");
  },
);
