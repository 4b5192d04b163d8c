// The real server in a process of its own, with the clock and the mailbox of the test that forked it.
import { readFileSync } from "node:fs";
import { startServer } from "../../../backend/src/cli/server";
import { readConfig } from "../../../backend/src/config";
import { storeRoute } from "../../../backend/src/services/imports";
import { createTestDatabase } from "../../../backend/test/database";

async function serve() {
  let nowMs = 0;
  let visitors = 0;
  const codes = new Map<string, string>();
  const dumpFile = process.argv[2];
  const database = await createTestDatabase(dumpFile && readFileSync(dumpFile, "utf8"));
  const env = { DATABASE_URL: database.databaseUrl, TRUST_PROXY: "loopback", LOG_LEVEL: "silent" };
  const server = await startServer(readConfig(env, { port: "0", dataDir: database.dataDir, demo: true }), {
    now: () => nowMs,
    mailer: async ({ to, code }) => void codes.set(to, code),
  });

  const commands = {
    async answer({ url, method, headers, body: text, gzipBase64 }) {
      const body = gzipBase64 ? Buffer.from(gzipBase64, "base64") : text;
      // Each from a network of its own, so that the tests do not share one limit on mail.
      const from = `10.0.${(++visitors >> 8) & 255}.${visitors & 255}`;
      const reply = await fetch(server.url + url, { method, body, headers: { ...headers, "x-forwarded-for": from } });
      return { status: reply.status, text: await reply.text() };
    },
    setProduction: (production) => void (server.context.production = production),
    codeSentTo: (email) => codes.get(email),
    publishRoute: async ({ id, waypoints, credits }) =>
      void (await storeRoute(server.context.db, id, waypoints, credits.route)),
  };
  process.on("message", async ({ id, command, argument, atMs }: any) => {
    nowMs = atMs;
    process.send!({ id, result: await commands[command](argument) });
  });
  process.on("disconnect", () => server.stop().then(database.remove));
  process.send!("ready");
}

void serve();
