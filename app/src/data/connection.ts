import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from "expo-sqlite";
import { claimFile } from "./claim-file";
import migrations from "./migrations/bundle.json";

export class DatabaseInUseError extends Error {
  constructor() {
    super("The database is open in another tab.");
  }
}

/** Gives the function that opens and migrates the database on first use. After a failure, its next call tries again. */
export function createConnector(): () => Promise<SQLiteDatabase> {
  let handle: SQLiteDatabase | undefined;
  let prepared = false;
  return async () => {
    if (!handle && !(await claimFile())) throw new DatabaseInUseError();
    handle ??= await openDatabaseAsync("lake-trail.db");
    if (!prepared) {
      await handle.execAsync("PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = OFF;");
      await migrate(handle);
      // Only now, since a migration that rebuilds a table would otherwise delete the rows that refer to it.
      await handle.execAsync("PRAGMA foreign_keys = ON");
      // Otherwise deleted fixes, such as those of an uncounted pause, could still be read from the file.
      await handle.execAsync("PRAGMA secure_delete = ON");
      prepared = true;
    }
    return handle;
  };
}

export async function rowsOf(connection: SQLiteDatabase, sql: string, params: SQLiteBindValue[]): Promise<unknown[][]> {
  const statement = await connection.prepareAsync(sql);
  try {
    return await (await statement.executeForRawResultAsync<unknown[]>(params)).getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}

export async function inTransaction<T>(connection: SQLiteDatabase, work: () => Promise<T>): Promise<T> {
  try {
    await connection.execAsync("BEGIN IMMEDIATE");
    const result = await work();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    await connection.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function migrate(connection: SQLiteDatabase): Promise<void> {
  const [[applied]] = (await rowsOf(connection, "PRAGMA user_version", [])) as number[][];
  if (applied > migrations.length) throw new Error("The database was written by a newer version of the app.");
  for (let version = applied; version < migrations.length; version++) {
    await inTransaction(connection, () =>
      connection.execAsync(`${migrations[version]}\nPRAGMA user_version = ${version + 1};`),
    );
  }
}
