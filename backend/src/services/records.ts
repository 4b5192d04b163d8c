import { couponStatusAt } from "@lake-trail/core/awards";
import { type Coupon, MAX_NAME_CORRECTIONS, type SyncRecords } from "@lake-trail/core/contracts";
import { and, eq, getTableColumns, gt, lte, or, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { type Db, inList, type Placeholders, prepared } from "../db/database";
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

/** Picks a user's records of one kind: those in a range of revisions, and with the id unless that is null. */
interface Filter {
  userId: string;
  since: number;
  until: number;
  /** For a medal or a certificate, the id of its tour. */
  id: string | null;
}

const ALL = { since: -1, until: 2 ** 31 - 1, id: null };

type RecordTable = PgTable & Record<"userId" | "revision", PgColumn>;

function matches(table: RecordTable, idColumn: PgColumn, { userId, since, until, id }: Placeholders<Filter>) {
  const hasId = or(eq(idColumn, id), sql`${id}::uuid is null`);
  return and(eq(table.userId, userId), gt(table.revision, since), lte(table.revision, until), hasId);
}

function readerOf<Table extends RecordTable>(table: Table, idColumn: PgColumn) {
  return prepared((db, filter: Placeholders<Filter>) =>
    db
      .select()
      .from<PgTable>(table)
      .where(matches(table, idColumn, filter)),
  ) as (db: Db, filter: Filter) => Promise<Table["$inferSelect"][]>;
}

const readDiscarded = readerOf(discardedSessions, discardedSessions.id);
const readWithdrawn = readerOf(withdrawnAwards, withdrawnAwards.id);
const readMedals = readerOf(medals, medals.tourId);
const readCertificates = readerOf(certificates, certificates.tourId);
const readCoupons = readerOf(coupons, coupons.id);

const readSessions = prepared((db, filter: Placeholders<Filter>) => {
  const { resumePoint: _, ...columns } = getTableColumns(sessions);
  return db
    .select(columns)
    .from(sessions)
    .where(matches(sessions, sessions.id, filter));
});

const readTours = prepared((db, filter: Placeholders<Filter & { alsoIds: string[] }>) => {
  const { finalCoverage: _, ...columns } = getTableColumns(tours);
  const merged = db.select({ id: mergedTours.id }).from(mergedTours).where(eq(mergedTours.tourId, tours.id));
  return db
    .select({ ...columns, mergedIds: sql<string[]>`array${merged}` })
    .from(tours)
    .where(or(matches(tours, tours.id, filter), inList(tours.id, filter.alsoIds)));
});

/** Loads the kinds that are named, and the tours that those records name, so that a phone can always store them. */
export async function loadRecords(
  { db, now, publicUrl }: Context,
  userId: string,
  wanted: Partial<Record<keyof SyncRecords, Partial<Omit<Filter, "userId">>>>,
): Promise<SyncRecords> {
  const load = async <Row>(kind: keyof SyncRecords, read: (db: Db, filter: Filter) => Promise<Row[]>) =>
    wanted[kind] ? read(db, { ...ALL, ...wanted[kind], userId }) : [];
  const verifyAt = `${publicUrl()}${VERIFY_PATH}/`;
  const records = {
    sessions: await load("sessions", readSessions),
    discardedSessionIds: (await load("discardedSessionIds", readDiscarded)).map(({ id }) => id),
    medals: await load("medals", readMedals),
    certificates: (await load("certificates", readCertificates)).map((row) => ({
      ...row,
      correctionsLeft: MAX_NAME_CORRECTIONS - row.correctionKeys.length,
      verifyUrl: verifyAt + row.token,
    })),
    coupons: (await load("coupons", readCoupons)).map((row) => couponAt(row, now())),
    withdrawnAwardIds: (await load("withdrawnAwardIds", readWithdrawn)).map(({ id }) => id),
  };
  const alsoIds = [...records.sessions, ...records.medals, ...records.certificates].map(({ tourId }) => tourId);
  const rows = await readTours(db, { ...ALL, ...(wanted.tours ?? { since: ALL.until }), userId, alsoIds });
  return { ...records, tours: rows.map((row) => ({ ...row, movingSeconds: Math.round(row.movingSeconds) })) };
}

/** A session with all that it may have earned. */
export async function sessionRecords(context: Context, session: typeof sessions.$inferSelect): Promise<SyncRecords> {
  const records = await loadRecords(context, session.userId, {
    tours: { id: session.tourId },
    certificates: { id: session.tourId },
    medals: ALL,
    coupons: ALL,
  });
  return { ...records, sessions: [session] };
}
