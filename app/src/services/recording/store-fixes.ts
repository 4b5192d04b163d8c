import { MAX_FIX_AHEAD_MS } from "@lake-trail/core/contracts";
import { segmentAt } from "@lake-trail/core/tracking";
import type { RecordingNotice } from "@/atoms/recording";
import { deleteCheckpointsFrom } from "@/data/checkpoints";
import { write } from "@/data/database";
import { fixTimesBetween, insertFixes } from "@/data/fixes";
import { reviseFixTotals, updateSession } from "@/data/sessions";
import { clock } from "../clock";
import type { ReportedFix } from "../location/fix-source";
import { findHoles } from "./holes";
import { type OpenSession, updateTrack } from "./open-sessions";

/** The server refuses a whole session for one fix that is nowhere on earth, or far in the future. */
function isPossible({ lat, lon, timeMs }: ReportedFix, nowMs: number): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && timeMs <= nowMs + MAX_FIX_AHEAD_MS;
}

/** Those that were taken while the session was recording, in time order and one for each moment. */
export function fixesFor({ row, pauses, rig }: OpenSession, batch: readonly ReportedFix[]): ReportedFix[] {
  // Either clock may be the wrong one.
  const nowMs = Math.max(clock.now(), rig.clock.now());
  return batch
    .filter((fix) => isPossible(fix, nowMs) && fix.timeMs >= row.startedAtMs && segmentAt(fix.timeMs, pauses) !== null)
    .sort((a, b) => a.timeMs - b.timeMs)
    .filter((fix, at, sorted) => fix.timeMs !== sorted[at - 1]?.timeMs);
}

function noticeAfter(session: OpenSession, times: number[]): RecordingNotice | null {
  const { state, notice } = session.row;
  const hole = state === "recording" ? findHoles(session, times).at(-1) : undefined;
  if (hole) return { kind: "signalGap", atMs: hole.fromMs, untilMs: hole.toMs };
  const wasOnlyLate = notice?.kind === "signalGap" && times.some((ms) => ms > notice.atMs && ms < notice.untilMs);
  return wasOnlyLate ? null : notice;
}

/** Stores those of a result of `fixesFor` that are new, and only then measures them. */
export async function storeFixes(session: OpenSession, batch: readonly ReportedFix[]): Promise<void> {
  if (batch.length === 0) return;
  const { row, pauses } = session;
  const lastFixMs = row.lastFixMs ?? -1;

  const stored = await write(async (db) => {
    const held = batch[0].timeMs <= lastFixMs && (await fixTimesBetween(db, row.key, batch[0].timeMs, lastFixMs));
    const fresh = held ? batch.filter((fix) => !held.has(fix.timeMs)) : batch;
    if (fresh.length === 0) return null;
    const times = fresh.map((fix) => fix.timeMs);
    // In the same transaction, so that no kill leaves a checkpoint that lacks a stored fix.
    if (times[0] < lastFixMs) await deleteCheckpointsFrom(db, row.key, times[0]);
    await insertFixes(
      db,
      row.key,
      fresh.map((fix, at) => ({ ...fix, seq: row.pointCount + at })),
    );
    const totals = {
      key: row.key,
      pointCount: row.pointCount + fresh.length,
      lastFixMs: Math.max(lastFixMs, times[times.length - 1]),
    };
    await reviseFixTotals(db, totals);
    const notice = noticeAfter(session, times);
    if (notice !== row.notice) await updateSession(db, row.key, { notice });
    return { fresh, changes: { ...totals, notice } };
  });
  if (!stored) return;

  Object.assign(row, stored.changes);
  const fixes = stored.fresh.map(({ timeMs, lat, lon, accuracyM, speedMps }) => {
    return { timeMs, lat, lon, accuracyM, speedMps, segment: segmentAt(timeMs, pauses) as number };
  });
  await updateTrack(session, (track) => track.add(fixes, pauses));
}
