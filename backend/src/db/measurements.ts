import { inArray, type SQL, sql } from "drizzle-orm";
import { setImmediate as otherRequests } from "node:timers/promises";
import type { Db } from "./database";
import { queryRows } from "./raw-sql";
import { sessions } from "./schema";

/** Of sessions as they are stored, which is compressed: about 50 rides of an hour, and 10 ms of work. */
const PAGE_BYTES = 256 * 1024;
const PAGE_ROWS = 500;

/** Known without reading the columns. */
export const storedBytes = sql`pg_column_size(measurement) + pg_column_size(pauses)`;

/** Splits rows into pages of a bounded size, each with at least one row. */
export function pagesOf<Row extends { bytes: number }>(rows: Row[]): Row[][] {
  const pages: Row[][] = [];
  let bytes = Infinity;
  for (const row of rows) {
    if (bytes + row.bytes > PAGE_BYTES || pages[pages.length - 1].length === PAGE_ROWS) {
      pages.push([]);
      bytes = 0;
    }
    pages[pages.length - 1].push(row);
    bytes += row.bytes;
  }
  return pages;
}

export type MeasuredSession = Pick<typeof sessions.$inferSelect, "id" | "tourId" | "state" | "final" | "measurement">;

/** Reads sessions a page at a time, and lets other requests in between, so that their number stalls nobody. */
export async function* readMeasurements(db: Db, where: SQL, order = sql`id`): AsyncGenerator<MeasuredSession[]> {
  const { id, tourId, state, final, measurement } = sessions;
  const listed = sql`select id, ${storedBytes} as bytes from sessions where ${where} order by ${order}`;
  for (const page of pagesOf(await queryRows<{ id: string; bytes: number }>(db, listed))) {
    await otherRequests();
    const ids = page.map((row) => row.id);
    const rows = await db.select({ id, tourId, state, final, measurement }).from(sessions).where(inArray(id, ids));
    const byId = new Map(rows.map((row) => [row.id, row]));
    yield ids.map((rowId) => byId.get(rowId)!);
  }
}
