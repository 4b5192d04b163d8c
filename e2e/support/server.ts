import { expect } from "@playwright/test";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

const ROOT = join(import.meta.dirname, "../..");
const COMMAND_LINE = "backend/src/cli/main.ts";

/** The server's clock starts here: Wednesday 16 June 2027, 20:00 in Budapest. */
export const SERVER_START_MS = Date.UTC(2027, 5, 16, 18);

export type Server = Awaited<ReturnType<typeof startServer>>;

/** The real server, with an empty database and a real SMTP server to send to, both on loopback. */
export async function startServer({ commandFirst }: { commandFirst?: string[] } = {}) {
  const inboxes = new Map<string, string>();
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, session, done) {
      const mail = await PostalMime.parse(await buffer(stream));
      inboxes.set(session.envelope.rcptTo[0].address, mail.text ?? "");
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");

  const folder = await mkdtemp(join(tmpdir(), "lake-trail-e2e-"));
  if (commandFirst) {
    execFileSync(process.execPath, ["--import", "tsx", COMMAND_LINE, ...commandFirst, "--data", folder], {
      cwd: ROOT,
      env: {},
    });
  }
  const loaders = ["--import", "tsx", "--import", "./e2e/support/server-clock.mjs"];
  const child = spawn(
    process.execPath,
    [...loaders, COMMAND_LINE, "serve", "--demo", "--port", "0", "--data", folder],
    {
      cwd: ROOT,
      stdio: ["ignore", "pipe", "inherit", "ipc"],
      env: {
        PATH: process.env.PATH,
        SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
        OPERATOR_CONTACT: "Tókör Egyesület, 8600 Siófok, Fő tér 1., help@lakes.example",
        TRUST_PROXY: "127.0.0.1",
        CLOCK_SHIFT_MS: String(SERVER_START_MS - Date.now()),
      },
    },
  );
  const exited = once(child, "exit");
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout!.on("data", (chunk) => {
      const address = /http:\/\/[\w.]+:\d+/.exec(String(chunk));
      if (address) resolve(address[0]);
    });
    void exited.then(() => reject(new Error("The server stopped before it printed its address.")));
  });

  return {
    url,
    /** Waits for the mail, and takes it out of the inbox. */
    async codeSentTo(email: string) {
      await expect.poll(() => inboxes.has(email), { message: "a mail arrives" }).toBe(true);
      const [code] = /\d{4} ?\d{4}/.exec(inboxes.get(email)!)!;
      inboxes.delete(email);
      return code;
    },
    /** Moves the server's clock forward. */
    async skip(milliseconds: number) {
      child.send(milliseconds);
      await once(child, "message");
    },
    async stop() {
      child.kill();
      await exited;
      smtp.close();
      await rm(folder, { recursive: true });
    },
  };
}
