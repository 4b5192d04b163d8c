import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/**
 * The database, or a transaction on it. Inside a transaction use only that: the embedded database has one connection,
 * and a query beside the transaction would wait for ever.
 */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface OpenDatabase {
  db: Db;
  close(): Promise<void>;
}
