import { Refusal } from "@lake-trail/core/contracts";
import { and, eq, sql } from "drizzle-orm";
import { randomInt } from "node:crypto";
import { pullCursors } from "../db/schema";
import type { Context } from "./context";

/** The widest range that `randomInt` takes. */
const CURSORS = 2 ** 48;

/** Of the superseded cursors and of the others, a user's newest so many are kept. */
export const CURSORS_KEPT = 50;

/**
 * The cursor that follows `previous`. No two pulls get the same one, so a phone that rests keeps its place however often
 * another pulls. A phone whose cursor is pruned after all starts afresh, as after a restore.
 */
export async function nextCursor({ db }: Context, userId: string, previous: number, revision: number): Promise<number> {
  const cursor = randomInt(1, CURSORS);
  await db.execute(
    sql`with marked as (
      update pull_cursors set superseded = true where user_id = ${userId} and cursor = ${previous}
    ), pruned as (
      delete from pull_cursors where user_id = ${userId} and cursor in (
        select cursor from (
          select cursor, row_number() over (partition by superseded order by position desc) as age
          from pull_cursors where user_id = ${userId} and cursor <> ${previous}
        ) ranked where age >= ${CURSORS_KEPT}
      )
    )
    insert into pull_cursors (user_id, cursor, revision) values (${userId}, ${cursor}, ${revision})`,
  );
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
