import { and, eq, sql } from "drizzle-orm";
import { users } from "../db/schema";
import { existing } from "./accounts";
import { type Context, inTransaction } from "./context";

/** A transaction on one user's records. */
export interface Change extends Context {
  user: typeof users.$inferSelect;
  /** What a row that it changes is stamped with, so that the next pull finds it. */
  revision: number;
}

/** Locks the user's row, so that the changes of one user happen one at a time, whichever process makes them. */
export function changeRecords<T>(context: Context, userId: string, work: (change: Change) => Promise<T>): Promise<T> {
  return inTransaction(context, async (tx) => {
    const [row] = await tx.db
      .update(users)
      .set({ revision: sql`${users.revision} + 1` })
      .where(eq(users.id, userId))
      .returning();
    const user = existing(row);
    return work({ ...tx, user, revision: user.revision });
  });
}

/**
 * For a change that was worked out beforehand, outside any transaction. Resolves to null, having done nothing, if another
 * process has changed the user's records since `revision`.
 */
export function changeRecordsAt<T>(
  context: Context,
  { id, revision }: Pick<Change["user"], "id" | "revision">,
  work: (change: Change) => Promise<T>,
): Promise<T | null> {
  return inTransaction(context, async (tx) => {
    const [user] = await tx.db
      .update(users)
      .set({ revision: revision + 1 })
      .where(and(eq(users.id, id), eq(users.revision, revision)))
      .returning();
    return user ? work({ ...tx, user, revision: user.revision }) : null;
  });
}
