import { fork } from "node:child_process";
import { once } from "node:events";
import type { Server } from "./network";

/** Its database is fresh, or restored from the SQL in `dumpFile`. */
export async function startRealServer(
  folder = __dirname,
  dumpFile = "",
): Promise<Server & { stop(): Promise<unknown> }> {
  const child = fork(`${folder}/real-server-process.ts`, [dumpFile], { execArgv: ["--import", "tsx"] });
  const exited = once(child, "exit");
  await Promise.race([
    once(child, "message"),
    exited.then(() => Promise.reject(new Error("The server did not start."))),
  ]);

  const waiting = new Map<number, (result: any) => void>();
  let sent = 0;
  child.on("message", ({ id, result }: any) => {
    waiting.get(id)!(result);
    waiting.delete(id);
  });
  const remote = (command: keyof Server) => (argument: unknown) =>
    new Promise<any>((resolve) => {
      waiting.set(++sent, resolve);
      if (child.connected) child.send({ id: sent, command, argument, atMs: Date.now() });
    });
  return {
    answer: remote("answer"),
    setProduction: remote("setProduction"),
    codeSentTo: remote("codeSentTo"),
    publishRoute: remote("publishRoute"),
    stop: () => (child.disconnect(), exited),
  };
}
