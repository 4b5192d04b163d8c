import { couponStatusAt } from "@lake-trail/core/awards";
import { type Coupon, MAX_NAME_CORRECTIONS, noRecords, type SyncRecords } from "@lake-trail/core/contracts";
import { and, eq, getTableColumns, gt, isNull, lte, notInArray, or, type SQL, sql } from "drizzle-orm";
import { type PgColumn, type PgTable, union } from "drizzle-orm/pg-core";
import { listOf, type Placeholders, prepared } from "../db/database";
import {
  certificates,
  coupons,
  discardedSessions,
  medals,
  mergedTours,
  sessions,
  tours,
  withdrawnAwards,
} from "../db/schema";
import type { Context } from "./context";

export const VERIFY_PATH = "/verify";

export function couponAt(row: typeof coupons.$inferSelect, nowMs: number): Coupon {
  return { ...row, status: couponStatusAt(row, nowMs) };
}

/** Picks a user's records of one kind: those in a range of revisions, and with the id if one is given. */
interface Filter {
  since: number;
  until: number;
  /** For a medal or a certificate, the id of its tour. */
  id?: string;
}

type Filters = Record<keyof SyncRecords, Filter | null>;

interface Caller {
  userId: string;
  /** The id under which an upload named its tour. */
  sentTourId: string | null;
}

/** A tour lists at most so many of the ids merged into it, and the one that was sent, which is all that its phone needs. */
export const MERGED_IDS_LISTED = 20;

const ALL: Filter = { since: -1, until: 2 ** 31 - 1 };

type RecordTable = PgTable & Record<"userId" | "revision", PgColumn>;

/** All kinds are read in one statement, so that they are of one moment, and since a round trip costs more than a read. */
const readRecords = prepared((db, { userId, sentTourId, ...wanted }: Placeholders<Filters & Caller>) => {
  const matches = (table: RecordTable, idColumn: PgColumn, filter: SQL<Filter | null>): SQL | undefined => {
    const field = (name: keyof Filter, like: PgColumn): SQL =>
      sql`(${filter}::text::json->>'${sql.raw(name)}')::${sql.raw(like.getSQLType())}`;
    const [since, until, id] = [field("since", table.revision), field("until", table.revision), field("id", idColumn)];
    const hasId = or(eq(idColumn, id), isNull(id));
    return and(eq(table.userId, userId), gt(table.revision, since), lte(table.revision, until), hasId);
  };
  const isSession = matches(sessions, sessions.id, wanted.sessions);
  const isMedal = matches(medals, medals.tourId, wanted.medals);
  const isCertificate = matches(certificates, certificates.tourId, wanted.certificates);
  const namedTourIds = union(
    db.select({ id: sessions.tourId }).from(sessions).where(isSession),
    db.select({ id: medals.tourId }).from(medals).where(isMedal),
    db.select({ id: certificates.tourId }).from(certificates).where(isCertificate),
  );
  const isTour = or(matches(tours, tours.id, wanted.tours), eq(tours.id, sql`any(array${namedTourIds})`));
  const isDiscarded = matches(discardedSessions, discardedSessions.id, wanted.discardedSessionIds);
  // Not a certificate that was earned again: deleting it would cost a phone the companions that only it holds.
  const certifiedIds = db
    .select({ id: sql`${certificates.tourId}::text` })
    .from(certificates)
    .where(eq(certificates.userId, userId));
  const isWithdrawn = and(
    matches(withdrawnAwards, withdrawnAwards.id, wanted.withdrawnAwardIds),
    notInArray(withdrawnAwards.id, certifiedIds),
  );

  const { resumePoint: _, ...sessionColumns } = getTableColumns(sessions);
  const { finalCoverage: __, ...tourColumns } = getTableColumns(tours);
  const mergedWhere = (isWanted?: SQL) =>
    db
      .select({ id: mergedTours.id })
      .from(mergedTours)
      .where(and(eq(mergedTours.tourId, tours.id), isWanted));
  const merged = union(mergedWhere(eq(mergedTours.id, sentTourId)), mergedWhere().limit(MERGED_IDS_LISTED));
  return db
    .select({
      tours: listOf(tours, { ...tourColumns, mergedIds: sql<string[]>`array${merged}` }, isTour),
      sessions: listOf(sessions, sessionColumns, isSession),
      discarded: listOf(discardedSessions, { id: discardedSessions.id }, isDiscarded),
      medals: listOf(medals, getTableColumns(medals), isMedal),
      certificates: listOf(certificates, getTableColumns(certificates), isCertificate),
      coupons: listOf(coupons, getTableColumns(coupons), matches(coupons, coupons.id, wanted.coupons)),
      withdrawn: listOf(withdrawnAwards, { id: withdrawnAwards.id }, isWithdrawn),
    })
    .from(sql`(select) as one_row`);
});

/** Loads the kinds that are named, and the tours that those records name, so that a phone can always store them. */
export async function loadRecords(
  { db, now, publicUrl }: Context,
  userId: string,
  wanted: Partial<Record<keyof SyncRecords, Partial<Filter>>>,
  sentTourId: string | null = null,
): Promise<SyncRecords> {
  const kinds = Object.keys(noRecords()) as (keyof SyncRecords)[];
  const filters = Object.fromEntries(kinds.map((kind) => [kind, wanted[kind] ? { ...ALL, ...wanted[kind] } : null]));
  const [found] = await readRecords(db, { ...(filters as Filters), userId, sentTourId });
  return {
    tours: found.tours.map((row) => ({ ...row, movingSeconds: Math.round(row.movingSeconds) })),
    sessions: found.sessions,
    discardedSessionIds: found.discarded.map(({ id }) => id),
    medals: found.medals,
    certificates: found.certificates.map((row) => ({
      ...row,
      correctionsLeft: MAX_NAME_CORRECTIONS - row.correctionKeys.length,
      verifyUrl: `${publicUrl()}${VERIFY_PATH}/${row.token}`,
    })),
    coupons: found.coupons.map((row) => couponAt(row, now())),
    withdrawnAwardIds: found.withdrawn.map(({ id }) => id),
  };
}

/** A session with all that it may have earned. */
export async function sessionRecords(
  context: Context,
  session: typeof sessions.$inferSelect,
  sentTourId?: string,
): Promise<SyncRecords> {
  const ofTour = { id: session.tourId };
  const wanted = { tours: ofTour, certificates: ofTour, medals: ALL, coupons: ALL };
  return { ...(await loadRecords(context, session.userId, wanted, sentTourId)), sessions: [session] };
}
