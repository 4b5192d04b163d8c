import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import type { TestDatabase } from "./database";

const OWN_CHECKOUT = join(import.meta.dirname, "../..");

export interface ServerProcess {
  /** Rejected, with what the process printed, if it ends before it listens. */
  url: Promise<string>;
  pid: number;
  output(): string;
  /** Resolves to the exit code. */
  ended: Promise<number | null>;
  kill(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs the real `serve` command on a free port, with no settings but those given: the demo, unless told not to. */
export function spawnServer(
  { dataDir, databaseUrl }: Omit<TestDatabase, "remove">,
  env: NodeJS.ProcessEnv = {},
  { demo = true, checkout = OWN_CHECKOUT } = {},
): ServerProcess {
  const command = ["serve", "--port", "0", "--data", dataDir, ...(demo ? ["--demo"] : [])];
  const child = spawn(process.execPath, ["--import", "tsx", join(checkout, "backend/src/cli/main.ts"), ...command], {
    cwd: join(checkout, "backend"),
    env: { DATABASE_URL: databaseUrl, ...env },
  });
  const closed = once(child, "close").then(([code]) => code);
  let output = "";
  const url = new Promise<string>((resolve, reject) => {
    const read = (text: string) => {
      const address = (output += text).match(/Tracker is listening on (\S+)\n/);
      if (address) resolve(address[1]);
    };
    for (const stream of [child.stdout, child.stderr]) stream.setEncoding("utf8").on("data", read);
    closed.then(() => reject(new Error(output)));
  });
  return { url, pid: child.pid!, output: () => output, ended: closed, kill: (signal) => (child.kill(signal), closed) };
}

/** Runs the real command to its end, under a small heap. */
export function runCommand(
  args: string[],
  env: NodeJS.ProcessEnv,
): Promise<{ status: number; out: string; errors: string[] }> {
  const command = [
    "--max-old-space-size=512",
    "--import",
    "tsx",
    join(OWN_CHECKOUT, "backend/src/cli/main.ts"),
    ...args,
  ];
  return new Promise((resolve) => {
    execFile(process.execPath, command, { env: { ...process.env, ...env } }, (error, out, stderr) =>
      resolve({ status: Number(error?.code ?? 0), out, errors: stderr.split("\n").filter(Boolean) }),
    );
  });
}
