import { Refusal } from "@lake-trail/core/contracts";
import type { Lake } from "@lake-trail/core/lakes";
import { and, eq, sql } from "drizzle-orm";
import { createHmac } from "node:crypto";
import { type Db, type Placeholders, prepared } from "../db/database";
import { users } from "../db/schema";
import type { Mailer } from "./mailer";

/** All that a service needs of the world. */
export interface Context {
  db: Db;
  /** In production awards are real, so mocked fixes earn none. */
  production: boolean;
  mailer: Mailer;
  secret: string;
  now(): number;
  /** Where users reach this server, without a closing slash. */
  publicUrl(): string;
  /** Lakes by id and route version. A route never changes, and resampling it for each upload would be slow. */
  lakeCache: Map<string, Lake>;
}

/** Runs `work` with a context whose `db` is one transaction. A thrown refusal undoes all of it. */
export function inTransaction<T>(context: Context, work: (context: Context) => Promise<T>): Promise<T> {
  return context.db.transaction((db) => work({ ...context, db }));
}

/** Stands in for an address or a code in the database, where a plain hash could be reversed by trying them all. */
export function keyedHash({ secret }: Context, ...parts: string[]): string {
  return createHmac("sha256", secret).update(JSON.stringify(parts)).digest("base64url");
}

/** Refuses a request whose account was deleted while it was under way. */
export function requireUser<Row>(user: Row | undefined): Row {
  if (!user) throw new Refusal("unauthorized", "This account was deleted.");
  return user;
}

/** A transaction on one user's records. */
export interface Change extends Context {
  user: typeof users.$inferSelect;
  /** What a row that it changes is stamped with, so that the next pull finds it. */
  revision: number;
}

const raiseRevision = prepared((db, { id, from }: Placeholders<{ id: string; from: number | null }>) =>
  db
    .update(users)
    .set({ revision: sql`${users.revision} + 1` })
    .where(and(eq(users.id, id), eq(users.revision, sql`coalesce(${from}, ${users.revision})`)))
    .returning(),
);

/** Locks the user's row, so that the changes of one user happen one at a time, whichever process makes them. */
export function changeRecords<T>(context: Context, userId: string, work: (change: Change) => Promise<T>): Promise<T> {
  return inTransaction(context, async (tx) => {
    const [row] = await raiseRevision(tx.db, { id: userId, from: null });
    const user = requireUser(row);
    return work({ ...tx, user, revision: user.revision });
  });
}

/**
 * Stores a change that was worked out beforehand, outside any transaction. Resolves to null, having done nothing, if another
 * process has changed the user's records since `revision`.
 */
export function changeRecordsIfCurrent<T>(
  context: Context,
  { id, revision }: Pick<Change["user"], "id" | "revision">,
  work: (change: Change) => Promise<T>,
): Promise<T | null> {
  return inTransaction(context, async (tx) => {
    const [user] = await raiseRevision(tx.db, { id, from: revision });
    return user ? work({ ...tx, user, revision: user.revision }) : null;
  });
}
