import { randomUUID } from "node:crypto";
import { afterAll, beforeAll } from "vitest";
import { type RunningServer, startServer } from "../src/cli/server";
import { readConfig } from "../src/config";
import type { CodeMail } from "../src/services/mailer";
import { addDevice } from "../src/services/tokens";
import { type Client, clientOf } from "./client";
import { createTestDatabase, type TestDatabase } from "./database";

export interface TestUser extends Client {
  id: string;
  email: string;
  accessToken: string;
  refreshToken: string;
  /** Renews the access token, after the test has moved the clock. */
  renew(): Promise<void>;
}

/**
 * A server for the tests of one file, with a clock that they set and a mailbox that they read. Its database is fresh, or
 * restored from the SQL of `dump`.
 */
export function testServer({ production = false, dump = "", secret = "" } = {}) {
  let database: TestDatabase;
  let running: RunningServer;
  let visitors = 0;

  const server = {
    nowMs: Date.parse("2027-06-16T18:00:00Z"),
    mails: [] as CodeMail[],
    mailIsDown: false,
    get url() {
      return running.url;
    },
    get database() {
      return database;
    },
    get context() {
      return running.context;
    },
    /** Someone with no token, from a network of their own. */
    visitor: () => clientOf(running.url, { ip: `10.0.${++visitors >> 8}.${visitors & 255}` }),
    codeFor: (email: string) => server.mails.findLast((mail) => mail.to === email)!.code,

    /** Signs in by a mailed code, and sets the display name unless it is null. */
    async signIn(displayName: string | null = "Anna", email = `${randomUUID()}@example.com`): Promise<TestUser> {
      const visitor = server.visitor();
      await visitor.call("requestCode", { body: { email } });
      const signedIn = await visitor.call("verifyCode", { body: { email, code: server.codeFor(email) } });
      const user: TestUser = {
        id: signedIn.user.id,
        email,
        accessToken: signedIn.accessToken,
        refreshToken: signedIn.refreshToken,
        send: (name, input) => clientOf(running.url, user).send(name, input),
        call: (name, input) => clientOf(running.url, user).call(name, input),
        renew: async () => void Object.assign(user, await addDevice(running.context, user.id)),
      };
      if (displayName) await user.call("updateMe", { body: { displayName } });
      return user;
    },
  };

  beforeAll(async () => {
    database = await createTestDatabase(dump);
    const env = {
      DATABASE_URL: database.databaseUrl,
      SERVER_SECRET: secret,
      TRUST_PROXY: "loopback",
      LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
    };
    running = await startServer(readConfig(env, { port: "0", dataDir: database.dataDir, demo: true }), {
      production,
      now: () => server.nowMs,
      mailer: async (mail) => {
        if (server.mailIsDown) throw new Error("The mail server is down.");
        server.mails.push(mail);
      },
    });
  });
  afterAll(async () => {
    await running?.stop();
    await database?.remove();
  });
  return server;
}
