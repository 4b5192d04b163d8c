import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { SQLiteBindValue } from "expo-sqlite";
import { createQueue } from "@/utils/async";
import { createConnector, inTransaction, rowsOf } from "./connection";

export type Db = SqliteRemoteDatabase & {
  /** Without a JIT, Drizzle takes ten times as long to build a statement with many values as SQLite takes to run it. */
  raw(sql: string, params: SQLiteBindValue[]): Promise<unknown[][]>;
};

export interface Database {
  /** Gives `work` the database to itself. Inside, pass `db` on: a nested `read` or `write` would wait for ever. */
  read<T>(work: (db: Db) => PromiseLike<T>): Promise<T>;
  /** Like `read`, in a transaction: all of it is stored, or none. */
  write<T>(work: (db: Db) => PromiseLike<T>): Promise<T>;
}

export function createDatabase(): Database {
  const connect = createConnector();
  // expo-sqlite's transactions take no lock, so all work takes turns. So do the statements within one piece of work.
  const workQueue = createQueue();
  const statementQueue = createQueue();

  const raw: Db["raw"] = (sql, params) => statementQueue(async () => rowsOf(await connect(), sql, params));
  const orm = drizzle(
    async (sql, params, method) => {
      const rows = await raw(sql, params);
      return { rows: method === "get" ? rows[0] : rows };
    },
    // The options must come third: in second place, the casing is ignored.
    undefined,
    { casing: "snake_case" },
  );
  const db: Db = Object.assign(orm, { raw });

  return {
    read: (work) => workQueue(() => connect().then(() => work(db))),
    write: (work) => workQueue(async () => inTransaction(await connect(), async () => work(db))),
  };
}

/** The app's only one, and never closed: on Android, two handles share one native object, and losing either closes both. */
export const database = createDatabase();
export const { read, write } = database;
