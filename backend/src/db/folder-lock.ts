import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import lockfile from "proper-lockfile";
import { OperatorError } from "../operator-error";

const HEARTBEAT_MS = 1_000;
/** A holder whose process still exists may only be busy. After this long, its id has gone to another program. */
const BUSY_HOLDER_MS = 60_000;
const DEAD_HOLDER_MS = 2_000;
const RETRY_MS = 200;

export class FolderInUseError extends OperatorError {
  constructor(
    folder: string,
    readonly holder: number,
  ) {
    super(`${folder} is in use by process ${holder}. Stop that first, or choose another --data.`);
  }
}

function processExists(pid: number): boolean {
  try {
    return pid > 0 && process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Two processes on one embedded database silently lose rows. A killed one's lock is taken over. Returns the release. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const pidFile = join(folder, "pid");
  for (;;) {
    const holder = Number(await readFile(pidFile, "utf8").catch(() => ""));
    const held = holder !== process.pid && processExists(holder);
    try {
      const stale = held ? BUSY_HOLDER_MS : DEAD_HOLDER_MS;
      const release = await lockfile.lock(folder, { lockfilePath: join(folder, "lock"), update: HEARTBEAT_MS, stale });
      await writeFile(pidFile, String(process.pid));
      return release;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== "ELOCKED") throw error;
      if (held) throw new FolderInUseError(folder, holder);
      await sleep(RETRY_MS);
    }
  }
}
