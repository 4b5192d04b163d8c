import type { TrackPoint } from "@lake-trail/core/contracts";
import { and, eq, gt, gte, lt, max, type SQL, sql } from "drizzle-orm";
import type { Db } from "./database";
import { trackChunks } from "./schema";
import { packPoints, unpackPoints } from "./track-format";

/** The points must be in order of seq, and above all that the session has. */
export async function appendPoints(db: Db, sessionId: string, points: readonly TrackPoint[]): Promise<void> {
  if (!points.length) return;
  await db.insert(trackChunks).values({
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
