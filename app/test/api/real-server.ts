import type { Lake } from "@lake-trail/core/lakes";
import { fork } from "node:child_process";
import { once } from "node:events";
import type { Server } from "./network";

export interface RealServer extends Server {
  /** As an operator's import of a new route does. */
  publishRoute(lake: Lake): Promise<void>;
  /** As the operator's commands of these names do. */
  renameUser(change: { email: string; name: string }): Promise<void>;
  renameCertificate(change: { serial: string; name: string }): Promise<void>;
  voidSession(id: string): Promise<void>;
  setProduction(production: boolean): Promise<void>;
  /** Copies the database, and gives the name that `restore` takes. */
  backUp(): Promise<string>;
  restore(backup: string): Promise<void>;
  stop(): Promise<unknown>;
}

/** What the server is working on. Tests await it before they move their clock, so the server seems to take no time. */
export const pendingCommands = new Set<Promise<unknown>>();

/** Its database is fresh, or restored from the SQL in `dumpFile`. */
export async function startRealServer(folder = __dirname, dumpFile = ""): Promise<RealServer> {
  const child = fork(`${folder}/real-server-process.ts`, [dumpFile], { execArgv: ["--import", "tsx"] });
  const exited = once(child, "exit");
  await Promise.race([
    once(child, "message"),
    exited.then(() => Promise.reject(new Error("The server did not start."))),
  ]);

  let sent = 0;
  child.on("message", ({ id, ...outcome }: any) => child.emit(`outcome ${id}`, outcome));
  const remote = (command: keyof RealServer) => async (argument?: unknown) => {
    if (!child.connected) throw new Error("The server has stopped.");
    child.send({ id: ++sent, command, argument, atMs: Date.now() });
    const outcome = once(child, `outcome ${sent}`);
    pendingCommands.add(outcome);
    const [{ result, error }] = await outcome.finally(() => pendingCommands.delete(outcome));
    if (error) throw new Error(error);
    return result;
  };
  return {
    answer: remote("answer"),
    setProduction: remote("setProduction"),
    codeSentTo: remote("codeSentTo"),
    publishRoute: remote("publishRoute"),
    renameUser: remote("renameUser"),
    renameCertificate: remote("renameCertificate"),
    voidSession: remote("voidSession"),
    backUp: remote("backUp"),
    restore: remote("restore"),
    stop: () => (child.disconnect(), exited),
  };
}
