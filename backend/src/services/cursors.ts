import { Refusal } from "@lake-trail/core/contracts";
import { and, eq } from "drizzle-orm";
import { randomInt } from "node:crypto";
import { pullCursors } from "../db/schema";
import type { Context } from "./context";

/** The widest range that `randomInt` takes. */
const CURSORS = 2 ** 48;

export async function cursorFor({ db }: Context, userId: string, revision: number): Promise<number> {
  const [{ cursor }] = await db
    .insert(pullCursors)
    .values({ userId, revision, cursor: randomInt(1, CURSORS) })
    .onConflictDoUpdate({ target: [pullCursors.userId, pullCursors.revision], set: { revision } })
    .returning();
  return cursor;
}

export async function revisionAt({ db }: Context, userId: string, cursor: number): Promise<number> {
  if (cursor === 0) return 0;
  const [known] = await db
    .select()
    .from(pullCursors)
    .where(and(eq(pullCursors.userId, userId), eq(pullCursors.cursor, cursor)));
  if (known) return known.revision;
  throw new Refusal("cursor_unknown", "The server may have been restored from a backup. Pull again from 0.");
}
