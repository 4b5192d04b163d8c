import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { createQueue } from "@/utils/queue";
import { connect, inTransaction, rowsOf } from "./connection";

export type Db = SqliteRemoteDatabase;

// expo-sqlite's transactions take no lock, so all work takes turns. So do the statements within one piece of work.
const workQueue = createQueue();
const statementQueue = createQueue();

const db = drizzle(
  (sql, params, method) =>
    statementQueue(async () => {
      const rows = await rowsOf(await connect(), sql, params);
      return { rows: method === "get" ? rows[0] : rows };
    }),
  // The options must come third: in second place, the casing is ignored.
  undefined,
  { casing: "snake_case" },
);

/** Gives `work` the database to itself. Inside, pass `db` on: a nested `read` or `write` would wait for ever. */
export function read<T>(work: (db: Db) => PromiseLike<T>): Promise<T> {
  return workQueue(async () => {
    await connect();
    return work(db);
  });
}

/** Like `read`, in a transaction: all of it is stored, or none. */
export function write<T>(work: (db: Db) => PromiseLike<T>): Promise<T> {
  return workQueue(async () => inTransaction(await connect(), async () => work(db)));
}
