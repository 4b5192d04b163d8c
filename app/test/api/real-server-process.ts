// The real server in a process of its own, with the clock and the mailbox of the test that forked it.
import { sql } from "drizzle-orm";
import { readFileSync } from "node:fs";
import { startServer } from "../../../backend/src/cli/server";
import { readConfig } from "../../../backend/src/config";
import { renameCertificate } from "../../../backend/src/services/certificates";
import { storeRoute } from "../../../backend/src/services/imports";
import { getAccount, getCertificate, setDisplayName } from "../../../backend/src/services/moderation";
import { voidSession } from "../../../backend/src/services/voiding";
import { createTestDatabase } from "../../../backend/test/database";

/** Runs `statement` on every table, whose name stands in it as `%1$I`. */
const forEachTable = (statement: string) =>
  sql.raw(`do $$ declare each_table text; begin
    for each_table in select tablename from pg_tables where schemaname = 'public' loop
      execute format('${statement}', each_table);
    end loop;
  end $$`);

async function serve() {
  let nowMs = 0;
  let visitors = 0;
  let backups = 0;
  const codes = new Map<string, string>();
  const dumpFile = process.argv[2];
  const database = await createTestDatabase(dumpFile && readFileSync(dumpFile, "utf8"));
  const env = { DATABASE_URL: database.databaseUrl, TRUST_PROXY: "loopback", LOG_LEVEL: "silent" };
  const server = await startServer(readConfig(env, { port: "0", dataDir: database.dataDir, demo: true }), {
    now: () => nowMs,
    mailer: async ({ to, code }) => void codes.set(to, code),
  });

  const { context } = server;
  const { db, lakeCache } = context;
  const commands = {
    async answer({ url, method, headers, body: text, gzipBase64 }) {
      const body = gzipBase64 ? Buffer.from(gzipBase64, "base64") : text;
      // Each from a network of its own, so that the tests do not share one limit on mail.
      const from = `10.0.${(++visitors >> 8) & 255}.${visitors & 255}`;
      const reply = await fetch(server.url + url, { method, body, headers: { ...headers, "x-forwarded-for": from } });
      return { status: reply.status, text: await reply.text() };
    },
    setProduction: (production) => void (context.production = production),
    codeSentTo: (email) => codes.get(email),
    publishRoute: async ({ id, waypoints, credits }) => void (await storeRoute(db, id, waypoints, credits.route)),
    renameUser: async ({ email, name }) => setDisplayName(context, await getAccount(context, email), name),
    async renameCertificate({ serial, name }) {
      const { userId, tourId } = await getCertificate(context, serial);
      await renameCertificate(context, userId, tourId, { name });
    },
    voidSession: async (id) => void (await voidSession(context, id)),
    async backUp() {
      const backup = `backup_${++backups}`;
      await db.execute(sql.raw(`create schema ${backup}`));
      await db.execute(forEachTable(`create table ${backup}.%1$I as table %1$I`));
      return backup;
    },
    async restore(backup) {
      await db.transaction(async (transaction) => {
        // This turns off triggers and foreign keys, so the tables can come in any order.
        await transaction.execute(sql`set local session_replication_role = replica`);
        await transaction.execute(forEachTable("delete from %1$I"));
        await transaction.execute(forEachTable(`insert into %1$I overriding system value table ${backup}.%1$I`));
      });
      lakeCache.clear();
    },
  };
  process.on("message", async ({ id, command, argument, atMs }: any) => {
    nowMs = atMs;
    try {
      process.send!({ id, result: await commands[command](argument) });
    } catch (error) {
      process.send!({ id, error: String(error) });
    }
  });
  process.on("disconnect", () => server.stop().then(database.remove));
  process.send!("ready");
}

void serve();
