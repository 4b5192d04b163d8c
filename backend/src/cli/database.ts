import { TransactionRollbackError } from "drizzle-orm";
import { existsSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readDatabaseUrl } from "../config";
import type { Db } from "../db/database";
import { FolderInUseError } from "../db/folder-lock";
import { OperatorError } from "../operator-error";
import { embeddedFolder, userPath } from "../paths";
import { openDatabase } from "../services/database";
import type { ReportRow } from "./report";

export interface DatabaseOptions {
  data: string;
  /** The work is done and reported, and then undone. */
  dryRun?: boolean;
}

type Work<Result> = (db: Db) => Promise<Result>;

export function databaseRow({ data }: DatabaseOptions): ReportRow {
  return ["Database", readDatabaseUrl(process.env) ? "PostgreSQL, from DATABASE_URL" : userPath(data)];
}

async function tryOut<Result>(db: Db, work: Work<Result>): Promise<Result> {
  let result!: Result;
  try {
    await db.transaction(async (trial) => {
      result = await work(trial);
      trial.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return result;
}

async function openAndRun<Result>(
  databaseUrl: string | undefined,
  dataDir: string,
  work: Work<Result>,
): Promise<Result> {
  const { db, close } = await openDatabase({ databaseUrl, dataDir }).catch((error) => {
    if (!(error instanceof FolderInUseError)) throw error;
    throw new OperatorError(
      `Nothing was done: ${dataDir} is in use by process ${error.holder}. ` +
        "Stop the server, run this command again, and then start the server.",
    );
  });
  return work(db).finally(close);
}

/**
 * Runs a command's work on PostgreSQL, or else on the embedded database. Only with `mayCreate` is a missing one made:
 * a report from an empty database would hide that DATABASE_URL was forgotten.
 */
export async function withDatabase<Result>(
  { data, dryRun, mayCreate }: DatabaseOptions & { mayCreate?: boolean },
  work: Work<Result>,
): Promise<Result> {
  const [databaseUrl, dataDir] = [readDatabaseUrl(process.env), userPath(data)];
  if (process.env.NODE_ENV === "production" && !databaseUrl) {
    throw new OperatorError("Nothing was done: production mode needs DATABASE_URL.");
  }
  const isMissing = !databaseUrl && !existsSync(embeddedFolder(dataDir));
  if (isMissing && !mayCreate) {
    throw new OperatorError(`Nothing was done: ${dataDir} holds no database. Set DATABASE_URL, or give --data.`);
  }
  if (isMissing && dryRun) {
    const scratch = await mkdtemp(join(tmpdir(), "lake-trail-"));
    return openAndRun(undefined, scratch, work).finally(() => rm(scratch, { recursive: true }));
  }
  return openAndRun(databaseUrl, dataDir, dryRun ? (db) => tryOut(db, work) : work);
}
