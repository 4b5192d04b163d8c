import { couponStatusAt } from "@lake-trail/core/awards";
import { type Coupon, type PullReply, SESSIONS_PER_PULL, type SyncRecords } from "@lake-trail/core/contracts";
import { and, eq, getTableColumns, gt, inArray, lte, or, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { certificates, coupons, discardedSessions, medals, mergedTours, sessions, tours, users } from "../db/schema";
import { existing } from "./accounts";
import type { Context } from "./context";
import { cursorFor, revisionAt } from "./cursors";

export const VERIFY_PATH = "/verify";

/** Which of a user's records of each kind to load. A kind that is not named stays empty. */
type Selection = Partial<Record<keyof SyncRecords, SQL>>;

const ALL = sql`true`;

export function couponAt(row: typeof coupons.$inferSelect, nowMs: number): Coupon {
  return { ...row, status: couponStatusAt(row, nowMs) };
}

/** It adds the tours that the other records name, so that a phone can always store them. */
export async function loadRecords(context: Context, userId: string, selection: Selection): Promise<SyncRecords> {
  const { db } = context;
  const owned = (table: { userId: PgColumn }, condition: SQL | undefined): SQL | undefined =>
    and(eq(table.userId, userId), condition);

  const sessionRows = selection.sessions
    ? await db.select().from(sessions).where(owned(sessions, selection.sessions))
    : [];
  const discarded = selection.discardedSessionIds
    ? await db.select().from(discardedSessions).where(owned(discardedSessions, selection.discardedSessionIds))
    : [];
  const medalRows = selection.medals ? await db.select().from(medals).where(owned(medals, selection.medals)) : [];
  const certificateRows = selection.certificates
    ? await db.select().from(certificates).where(owned(certificates, selection.certificates))
    : [];
  const couponRows = selection.coupons ? await db.select().from(coupons).where(owned(coupons, selection.coupons)) : [];

  const namedTours = [...sessionRows, ...medalRows, ...certificateRows].map(({ tourId }) => tourId);
  const mergedIds = db.select({ id: mergedTours.id }).from(mergedTours).where(eq(mergedTours.tourId, tours.id));
  const tourRows = await db
    .select({ ...getTableColumns(tours), mergedIds: sql<string[]>`to_json(array${mergedIds})` })
    .from(tours)
    .where(owned(tours, or(selection.tours, inArray(tours.id, [...new Set(namedTours)]))));

  return {
    tours: tourRows,
    sessions: sessionRows,
    discardedSessionIds: discarded.map(({ id }) => id),
    medals: medalRows,
    certificates: certificateRows.map((row) => ({
      ...row,
      verifyUrl: `${context.publicUrl()}${VERIFY_PATH}/${row.token}`,
    })),
    coupons: couponRows.map((row) => couponAt(row, context.now())),
  };
}

/** A session with all that it may have earned. */
export function sessionRecords(
  context: Context,
  userId: string,
  session: { id: string; tourId: string },
): Promise<SyncRecords> {
  return loadRecords(context, userId, {
    sessions: eq(sessions.id, session.id),
    certificates: eq(certificates.tourId, session.tourId),
    medals: ALL,
    coupons: ALL,
  });
}

/** A page is a range of revisions. A row that changes meanwhile gets a later one, and so comes with a later page. */
export async function pull(context: Context, userId: string, cursor: number): Promise<PullReply> {
  const { db } = context;
  const since = await revisionAt(context, userId, cursor);
  const [user] = await db.select({ revision: users.revision }).from(users).where(eq(users.id, userId));
  const newest = existing(user).revision;

  const [lastOfPage] = await db
    .select({ revision: sessions.revision })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), gt(sessions.revision, since), lte(sessions.revision, newest)))
    .orderBy(sessions.revision)
    .offset(SESSIONS_PER_PULL - 1)
    .limit(1);
  const until = lastOfPage?.revision ?? newest;
  const onPage = ({ revision }: { revision: PgColumn }): SQL | undefined =>
    and(gt(revision, since), lte(revision, until));

  const records = await loadRecords(context, userId, {
    tours: onPage(tours),
    sessions: onPage(sessions),
    discardedSessionIds: onPage(discardedSessions),
    medals: onPage(medals),
    certificates: onPage(certificates),
    coupons: onPage(coupons),
  });
  return { records, cursor: until === since ? cursor : await cursorFor(context, userId, until), more: until < newest };
}
