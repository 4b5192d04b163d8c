import {
  MAX_POINTS_PER_REQUEST,
  noRecords,
  type SessionUpload,
  type SyncRecords,
  type TrackPoint,
  type UploadReply,
} from "@lake-trail/core/contracts";
import { BUNDLED_LAKES, type LakeId, routeOf } from "@lake-trail/core/lakes";
import { pathAlongRoute, simulateFixes } from "@lake-trail/core/simulation";
import { type Fix, measureFixes, type Mode, segmentAt } from "@lake-trail/core/tracking";
import { randomUUID } from "node:crypto";
import type { Client } from "./client";

const SPEED_KMH = { walk: 5, run: 10, bike: 20 };

export function newTour(lakeId: LakeId = "velence", mode: Mode = "bike"): SessionUpload["tour"] {
  return { id: randomUUID(), lakeId, mode, startedAtMs: Date.parse("2027-01-01T00:00:00Z"), abandoned: false };
}

interface RideOptions {
  start: string | number;
  tour?: SessionUpload["tour"];
  fromM?: number;
  /** Default one lap. */
  lengthM?: number;
  intervalSeconds?: number;
  seed?: number;
}

/** A finished session along the route, with all its points, as a phone holds it. */
export function ride({
  start,
  tour = newTour(),
  fromM,
  lengthM,
  intervalSeconds = 5,
  seed,
}: RideOptions): SessionUpload {
  const startMs = new Date(start).getTime();
  const path = pathAlongRoute(BUNDLED_LAKES[tour.lakeId], { fromM, lengthM });
  return sessionOf(tour, simulateFixes({ path, speedKmh: SPEED_KMH[tour.mode], startMs, intervalSeconds, seed }));
}

export function sessionOf(tour: SessionUpload["tour"], fixes: Fix[]): SessionUpload {
  const points = fixes.map(({ lat, lon, timeMs, accuracyM, speedMps }, seq): TrackPoint => {
    return { seq, timeMs, lat, lon, accuracyM, speedMps, mocked: false };
  });
  const times = { startedAtMs: fixes[0].timeMs, endedAtMs: fixes.at(-1)!.timeMs, pauses: [], cutAtMs: null };
  return { id: randomUUID(), tour, state: "finished", ...times, pointCount: points.length, fromSeq: 0, points };
}

/** The session while it was still open, with its first points. */
export function whileOpen(session: SessionUpload, pointCount = session.pointCount): SessionUpload {
  return { ...session, state: "paused", endedAtMs: null, pointCount, points: session.points.slice(0, pointCount) };
}

/** The session after "End earlier". */
export function cutAt(session: SessionUpload, cutAtMs: number): SessionUpload {
  const points = session.points.filter(({ timeMs }) => timeMs <= cutAtMs);
  return { ...session, cutAtMs, endedAtMs: cutAtMs, pointCount: points.length, points };
}

/** What the phone measures. */
export function measured({ points, pauses, tour }: SessionUpload) {
  const fixes = points.flatMap((point) => {
    const segment = segmentAt(point.timeMs, pauses);
    return segment === null ? [] : [{ ...point, segment }];
  });
  const { path: _, ...measurement } = measureFixes(fixes, {
    mode: tour.mode,
    route: routeOf(BUNDLED_LAKES[tour.lakeId]),
  });
  return measurement;
}

export function batchOf(session: SessionUpload, fromSeq: number, size = MAX_POINTS_PER_REQUEST): SessionUpload {
  return { ...session, fromSeq, points: session.points.filter(({ seq }) => seq >= fromSeq).slice(0, size) };
}

/** Uploads as a phone does, until the server has it all. */
export async function upload(client: Client, session: SessionUpload, size?: number): Promise<UploadReply> {
  for (let fromSeq = 0; ;) {
    const reply = await client.call("uploadSession", { body: batchOf(session, fromSeq, size) });
    if (reply.status !== "receiving") return reply;
    fromSeq = reply.nextSeq;
  }
}

export async function download(client: Client, id: string): Promise<TrackPoint[]> {
  const points: TrackPoint[] = [];
  for (let fromSeq: number | null = 0; fromSeq !== null;) {
    const page: any = await client.call("getTrack", { params: { id }, query: { fromSeq } });
    points.push(...page.points);
    fromSeq = page.nextSeq;
  }
  return points;
}

/** All pages of a pull from nothing. A tour may come with several; its last copy counts. */
export async function restore(client: Client): Promise<SyncRecords> {
  const all = noRecords();
  for (let page = { cursor: 0, more: true }; page.more;) {
    const { records, ...next } = await client.call("pull", { query: { since: page.cursor } });
    for (const [kind, list] of Object.entries(records)) (all as any)[kind].push(...list);
    page = next;
  }
  return { ...all, tours: [...new Map(all.tours.map((tour) => [tour.id, tour])).values()] };
}
