import { noRecords, type PullReply, Refusal, SESSIONS_PER_PULL } from "@lake-trail/core/contracts";
import { and, eq, gt, gte, inArray, lte, not, sql } from "drizzle-orm";
import { randomInt } from "node:crypto";
import { type Placeholders, prepared } from "../db/database";
import { pullCursors, sessions, users } from "../db/schema";
import { type Context, requireUser } from "./context";
import { loadRecords } from "./records";
import { pagesOf, storedBytes } from "./session-pages";

/** The widest range that `randomInt` takes. */
const CURSORS = 2 ** 48;

/** Of the superseded cursors and of the others, a user's newest so many are kept. */
export const CURSORS_KEPT = 50;

const addCursor = prepared(
  (db, added: Placeholders<{ userId: string; previous: number; cursor: number; revision: number }>) => {
    const { userId, cursor, superseded, position } = pullCursors;
    const [isOwn, isPrevious] = [eq(userId, added.userId), eq(cursor, added.previous)];
    const age = sql`row_number() over (partition by ${superseded} order by ${position} desc)`.as("age");
    const aged = db
      .select({ cursor, age })
      .from(pullCursors)
      .where(and(isOwn, not(isPrevious)))
      .as("aged");
    const isOld = inArray(cursor, db.select({ cursor: aged.cursor }).from(aged).where(gte(aged.age, CURSORS_KEPT)));
    const marked = db
      .$with("marked")
      .as(db.update(pullCursors).set({ superseded: true }).where(and(isOwn, isPrevious)));
    const pruned = db.$with("pruned").as(db.delete(pullCursors).where(and(isOwn, isOld)));
    return db.with(marked, pruned).insert(pullCursors).values(added);
  },
);

/**
 * The cursor that follows `previous`. No two pulls get the same one, so a phone that rests keeps its place however often
 * another pulls. A phone whose cursor is pruned after all starts afresh, as after a restore.
 */
async function nextCursor({ db }: Context, userId: string, previous: number, revision: number): Promise<number> {
  const cursor = randomInt(1, CURSORS);
  await addCursor(db, { userId, previous, cursor, revision });
  return cursor;
}

async function revisionAt({ db }: Context, userId: string, cursor: number): Promise<number> {
  if (cursor === 0) return 0;
  const [known] = await db
    .select()
    .from(pullCursors)
    .where(and(eq(pullCursors.userId, userId), eq(pullCursors.cursor, cursor)));
  if (known) return known.revision;
  throw new Refusal("cursor_unknown", "The server may have been restored from a backup. Pull again from 0.");
}

const readUser = prepared((db, { userId }: Placeholders<{ userId: string }>) =>
  db.select({ newest: users.revision, withheld: users.withheldChallengeIds }).from(users).where(eq(users.id, userId)),
);

const changedSessions = prepared((db, range: Placeholders<{ userId: string; since: number; newest: number }>) => {
  const { userId, revision } = sessions;
  return db
    .select({ revision, bytes: storedBytes })
    .from(sessions)
    .where(and(eq(userId, range.userId), gt(revision, range.since), lte(revision, range.newest)))
    .orderBy(revision)
    .limit(SESSIONS_PER_PULL + 1);
});

/** The revision at which the page after `since` ends. */
async function endOfPage({ db }: Context, userId: string, since: number, newest: number): Promise<number> {
  const changed = await changedSessions(db, { userId, since, newest });
  const [page = []] = pagesOf(changed.slice(0, SESSIONS_PER_PULL));
  return page.length < changed.length ? page[page.length - 1].revision : newest;
}

/** A page is a range of revisions. A row that changes meanwhile gets a later one, and so comes with a later page. */
export async function pull(context: Context, userId: string, cursor: number): Promise<PullReply> {
  const since = await revisionAt(context, userId, cursor);
  const { newest, withheld } = requireUser((await readUser(context.db, { userId }))[0]);
  const until = await endOfPage(context, userId, since, newest);
  const page = { more: until < newest, withheldChallengeIds: withheld ?? undefined };
  if (until === since) return { records: noRecords(), cursor, ...page };
  const onPage = { since, until };
  const records = await loadRecords(context, userId, {
    tours: onPage,
    sessions: onPage,
    discardedSessionIds: onPage,
    medals: onPage,
    certificates: onPage,
    coupons: onPage,
    withdrawnAwardIds: onPage,
  });
  return { records, cursor: await nextCursor(context, userId, cursor, until), ...page };
}
