import type { TrackPoint } from "@lake-trail/core/contracts";
import { and, eq, gt, gte, lt, max, type SQL, sql } from "drizzle-orm";
import { promisify } from "node:util";
import { brotliCompressSync, brotliDecompress, constants, inflate } from "node:zlib";
import { type Db, type Placeholders, prepared } from "../db/database";
import { trackChunks } from "../db/schema";

// A chunk is one byte that names its compression, and then each field of all its points as little-endian doubles, with
// NaN for null. Nothing is rounded, so the server measures the very numbers that the phone did.
const [DEFLATE, BROTLI] = [1, 2];
const UNPACKERS = { [DEFLATE]: promisify(inflate), [BROTLI]: promisify(brotliDecompress) };
/** This quality packs as small as deflate in a third of the time: a millisecond for a full request. */
const QUICK_BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } };
const FIELDS = ["seq", "timeMs", "lat", "lon", "accuracyM", "speedMps", "mocked"] as const;
const DOUBLE_BYTES = 8;

function packPoints(points: readonly TrackPoint[]): Uint8Array {
  const columns = new DataView(new ArrayBuffer(points.length * FIELDS.length * DOUBLE_BYTES));
  points.forEach(({ seq, timeMs, lat, lon, accuracyM, speedMps, mocked }, row) => {
    const values = [seq, timeMs, lat, lon, accuracyM ?? NaN, speedMps ?? NaN, Number(mocked)];
    values.forEach((value, column) => columns.setFloat64((column * points.length + row) * DOUBLE_BYTES, value, true));
  });
  return Buffer.concat([Buffer.of(BROTLI), brotliCompressSync(columns, QUICK_BROTLI)]);
}

async function unpackPoints(chunk: Uint8Array): Promise<TrackPoint[]> {
  if (!UNPACKERS[chunk[0]]) throw new Error(`Track format ${chunk[0]} is from a later release.`);
  const columns = await UNPACKERS[chunk[0]](chunk.subarray(1));
  const length = columns.length / FIELDS.length / DOUBLE_BYTES;
  const orNull = (value: number): number | null => (Number.isNaN(value) ? null : value);
  return Array.from({ length }, (_, row) => {
    const [seq, timeMs, lat, lon, accuracyM, speedMps, mocked] = FIELDS.map((_, column) =>
      columns.readDoubleLE((column * length + row) * DOUBLE_BYTES),
    );
    return { seq, timeMs, lat, lon, accuracyM: orNull(accuracyM), speedMps: orNull(speedMps), mocked: mocked === 1 };
  });
}

const insertChunk = prepared((db, row: Placeholders<typeof trackChunks.$inferSelect>) =>
  db.insert(trackChunks).values(row),
);

/** The points must be in order of seq, and above all that the session has. */
export async function appendPoints(db: Db, sessionId: string, points: readonly TrackPoint[]): Promise<void> {
  if (!points.length) return;
  await insertChunk(db, {
    sessionId,
    lastSeq: points[points.length - 1].seq,
    pointCount: points.length,
    latestTimeMs: Math.max(...points.map(({ timeMs }) => timeMs)),
    points: await packPoints(points),
  });
}

/** Up to `limit` points from `fromSeq` on, in order of seq. */
export async function readPoints(db: Db, sessionId: string, fromSeq: number, limit: number): Promise<TrackPoint[]> {
  const { lastSeq, pointCount } = trackChunks;
  // The first chunk may begin before `fromSeq`, so its points are not counted towards the limit.
  const inOrder = sql`over (order by ${lastSeq})`;
  const pointsBefore = sql<number>`sum(${pointCount}) ${inOrder} - ${pointCount} - first_value(${pointCount}) ${inOrder}`;
  const chunks = db
    .select({ lastSeq, points: trackChunks.points, pointsBefore: pointsBefore.as("points_before") })
    .from(trackChunks)
    .where(and(eq(trackChunks.sessionId, sessionId), gte(lastSeq, fromSeq)))
    .as("chunks");
  const rows = await db.select().from(chunks).where(lt(chunks.pointsBefore, limit)).orderBy(chunks.lastSeq);

  const points: TrackPoint[] = [];
  for (const row of rows) points.push(...(await unpackPoints(row.points)).filter(({ seq }) => seq >= fromSeq));
  return points.slice(0, limit);
}

const chunksAfter = (sessionId: string, timeMs: number): SQL | undefined =>
  and(eq(trackChunks.sessionId, sessionId), gt(trackChunks.latestTimeMs, timeMs));

export async function countPointsAfter(db: Db, sessionId: string, timeMs: number): Promise<number> {
  let count = 0;
  for (const chunk of await db.select().from(trackChunks).where(chunksAfter(sessionId, timeMs))) {
    count += (await unpackPoints(chunk.points)).filter((point) => point.timeMs > timeMs).length;
  }
  return count;
}

export async function deletePointsAfter(db: Db, sessionId: string, timeMs: number): Promise<void> {
  for (const chunk of await db.delete(trackChunks).where(chunksAfter(sessionId, timeMs)).returning()) {
    const kept = (await unpackPoints(chunk.points)).filter((point) => point.timeMs <= timeMs);
    await appendPoints(db, sessionId, kept);
  }
}

export async function lastPointTimeMs(db: Db, sessionId: string): Promise<number | null> {
  const [{ timeMs }] = await db
    .select({ timeMs: max(trackChunks.latestTimeMs) })
    .from(trackChunks)
    .where(eq(trackChunks.sessionId, sessionId));
  return timeMs;
}
