import type { Lake } from "@lake-trail/core/lakes";
import { createHmac } from "node:crypto";
import type { Db } from "../db/database";
import type { Mailer } from "./mailer";

/** All that a service needs of the world. */
export interface Context {
  db: Db;
  /** Awards are real, so mocked fixes earn none. */
  production: boolean;
  mailer: Mailer;
  secret: string;
  now(): number;
  /** Where users reach this server, without a closing slash. */
  publicUrl(): string;
  /** Lakes by id and route version. A route never changes, and resampling it for each upload would be slow. */
  routes: Map<string, Lake>;
}

/** Runs `work` with a context whose `db` is one transaction. A thrown refusal undoes all of it. */
export function inTransaction<T>(context: Context, work: (context: Context) => Promise<T>): Promise<T> {
  return context.db.transaction((db) => work({ ...context, db }));
}

/** Stands in for an address or a code in the database, where a plain hash could be reversed by trying them all. */
export function keyedHash({ secret }: Context, ...parts: string[]): string {
  return createHmac("sha256", secret).update(JSON.stringify(parts)).digest("base64url");
}
