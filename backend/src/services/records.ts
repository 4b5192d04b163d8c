import { couponStatusAt } from "@lake-trail/core/awards";
import { type Coupon, type PullReply, SESSIONS_PER_PULL, type SyncRecords } from "@lake-trail/core/contracts";
import { eq, type SQL, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { pagesOf, storedBytes } from "../db/measurements";
import { columnsOf, jsonRows, queryRows } from "../db/raw-sql";
import { certificates, coupons, discardedSessions, medals, sessions, tours } from "../db/schema";
import { existing } from "./accounts";
import type { Context } from "./context";
import { nextCursor, revisionAt } from "./cursors";

export const VERIFY_PATH = "/verify";

/** Which of a user's records of each kind to load. A kind that is not named stays empty. */
type Selection = Partial<Record<keyof SyncRecords, SQL>>;

const ALL = sql`true`;

export function couponAt(row: typeof coupons.$inferSelect, nowMs: number): Coupon {
  return { ...row, status: couponStatusAt(row, nowMs) };
}

type Row<Table extends PgTable> = Table["$inferSelect"];

interface RecordRows {
  tours: (Row<typeof tours> & { mergedIds: string[] })[];
  sessions?: Row<typeof sessions>[];
  discardedSessionIds?: Row<typeof discardedSessions>[];
  medals?: Row<typeof medals>[];
  certificates?: Row<typeof certificates>[];
  coupons?: Row<typeof coupons>[];
}

const selectFrom = <Table extends PgTable>(table: Table, ...without: (keyof Row<Table>)[]): SQL =>
  sql`select ${columnsOf(table, ...without)} from ${table}`;

const SELECT_TOURS = sql`select ${columnsOf(tours, "finalCoverage")},
  array(select id from merged_tours where tour_id = tours.id) as "mergedIds" from tours`;

const OTHER_KINDS = [
  { kind: "sessions", select: selectFrom(sessions, "resumePoint"), namesTours: true },
  { kind: "medals", select: selectFrom(medals), namesTours: true },
  { kind: "certificates", select: selectFrom(certificates), namesTours: true },
  { kind: "coupons", select: selectFrom(coupons), namesTours: false },
  { kind: "discardedSessionIds", select: selectFrom(discardedSessions), namesTours: false },
] as const;

/** In one statement. It adds the tours that the other records name, so that a phone can always store them. */
export async function loadRecords(context: Context, userId: string, selection: Selection): Promise<SyncRecords> {
  const named = (kind: string): SQL => sql.raw(`"${kind}Rows"`);
  const wanted = OTHER_KINDS.filter(({ kind }) => selection[kind]);
  const tourIds = [
    sql`select id from tours where user_id = ${userId} and ${selection.tours ?? sql`false`}`,
    ...wanted.filter(({ namesTours }) => namesTours).map(({ kind }) => sql`select "tourId" from ${named(kind)}`),
  ];
  const parts = [
    ...wanted.map(({ kind, select }) => ({
      kind,
      rows: sql`${select} where user_id = ${userId} and ${selection[kind]}`,
    })),
    { kind: "tours", rows: sql`${SELECT_TOURS} where id = any(array(${sql.join(tourIds, sql` union `)}))` },
  ];
  const definitions = parts.map(({ kind, rows }) => sql`${named(kind)} as (${rows})`);
  const lists = parts.map(({ kind }) => sql`${jsonRows(sql`table ${named(kind)}`)} as ${sql.identifier(kind)}`);
  const statement = sql`with ${sql.join(definitions, sql`, `)} select ${sql.join(lists, sql`, `)}`;
  const [rows] = await queryRows<RecordRows>(context.db, statement);

  const verifyAt = `${context.publicUrl()}${VERIFY_PATH}`;
  return {
    tours: rows.tours.map((row) => ({ ...row, movingSeconds: Math.round(row.movingSeconds) })),
    sessions: rows.sessions ?? [],
    discardedSessionIds: rows.discardedSessionIds?.map(({ id }) => id) ?? [],
    medals: rows.medals ?? [],
    certificates: rows.certificates?.map((row) => ({ ...row, verifyUrl: `${verifyAt}/${row.token}` })) ?? [],
    coupons: rows.coupons?.map((row) => couponAt(row, context.now())) ?? [],
  };
}

/** A session with all that it may have earned. */
export async function sessionRecords(context: Context, session: Row<typeof sessions>): Promise<SyncRecords> {
  const records = await loadRecords(context, session.userId, {
    tours: eq(tours.id, session.tourId),
    certificates: eq(certificates.tourId, session.tourId),
    medals: ALL,
    coupons: ALL,
  });
  return { ...records, sessions: [session] };
}

/** The revision at which the page after `since` ends, and the user's newest. */
async function endOfPage({ db }: Context, userId: string, since: number): Promise<{ until: number; newest: number }> {
  const next = sql`select revision, ${storedBytes} as bytes from sessions
    where user_id = ${userId} and revision > ${since} order by revision limit ${SESSIONS_PER_PULL + 1}`;
  const [user] = await queryRows<{ newest: number; next: { revision: number; bytes: number }[] }>(
    db,
    sql`select revision as newest, ${jsonRows(next)} as next from users where id = ${userId}`,
  );
  const { newest } = existing(user);
  const [page = []] = pagesOf(user.next.slice(0, SESSIONS_PER_PULL));
  return { newest, until: page.length < user.next.length ? page[page.length - 1].revision : newest };
}

/** A page is a range of revisions. A row that changes meanwhile gets a later one, and so comes with a later page. */
export async function pull(context: Context, userId: string, cursor: number): Promise<PullReply> {
  const since = await revisionAt(context, userId, cursor);
  const { until, newest } = await endOfPage(context, userId, since);
  const onPage = sql`revision > ${since} and revision <= ${until}`;
  const records = await loadRecords(context, userId, {
    tours: onPage,
    sessions: onPage,
    discardedSessionIds: onPage,
    medals: onPage,
    certificates: onPage,
    coupons: onPage,
  });
  const next = until === since ? cursor : await nextCursor(context, userId, cursor, until);
  return { records, cursor: next, more: until < newest };
}
