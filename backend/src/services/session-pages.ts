import { inArray, sql } from "drizzle-orm";
import { setImmediate as otherRequests } from "node:timers/promises";
import type { Db } from "../db/database";
import { sessions } from "../db/schema";

/** The size of a page, as stored and so compressed: about 50 rides of an hour, and 10 ms of work. */
const PAGE_BYTES = 256 * 1024;
const PAGE_ROWS = 500;

/** A session's size, which is known without reading its columns. */
export const storedBytes = sql<number>`pg_column_size(measurement) + pg_column_size(pauses)`;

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

/** What a query selects to list sessions for `readMeasurements`. */
export const SESSION_SIZE = { id: sessions.id, bytes: storedBytes };

/** Reads the listed sessions a page at a time, and lets other requests in between, so that their number stalls nobody. */
export async function* readMeasurements(
  db: Db,
  listed: { id: string; bytes: number }[],
): AsyncGenerator<MeasuredSession[]> {
  const { id, tourId, state, final, measurement } = sessions;
  for (const page of pagesOf(listed)) {
    await otherRequests();
    const ids = page.map((row) => row.id);
    const rows = await db.select({ id, tourId, state, final, measurement }).from(sessions).where(inArray(id, ids));
    const byId = new Map(rows.map((row) => [row.id, row]));
    yield ids.map((rowId) => byId.get(rowId)!);
  }
}
