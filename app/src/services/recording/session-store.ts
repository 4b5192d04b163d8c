import type { LakeId } from "@lake-trail/core/lakes";
import { type Mode, segmentAt } from "@lake-trail/core/tracking";
import uuid from "react-native-uuid";
import { LOCAL_USER_ID } from "@/atoms/app";
import type { PauseCause } from "@/atoms/recording";
import { listMedalAwards } from "@/data/awards";
import { deleteCheckpointsFrom } from "@/data/measurements";
import type { Database, Db } from "@/data/database";
import { countFixes, deleteFixesAfter, fixTimesBetween, insertFixes } from "@/data/fixes";
import { getLake } from "@/data/lakes";
import {
  deleteLastPause,
  deletePausesAfter,
  emptyWriteLog,
  insertPause,
  insertPausedFixes,
  listPauses,
} from "@/data/pauses";
import { getProfileOf } from "@/data/accounts";
import {
  addTombstone,
  discardSession,
  listOpenSessions,
  renameSession,
  reviseFixTotals,
  reviseSession,
  updateSession,
} from "@/data/sessions";
import { getSetting, putSetting } from "@/data/settings";
import { deleteTourIfEmpty, getTour, updateTour } from "@/data/tours";
import { setLanguage } from "@/i18n";
import type { FixClock } from "../location/fix-clock";
import type { FixSource, ReportedFix } from "../location/fix-source";
import { reportError } from "../log";
import { measuredTour } from "../tours/evaluate-tour";
import { coverageOnly } from "../tours/open-tour";
import { cutTimeOf } from "./live-track";
import { OpenSession } from "./open-session";
import { activeTourId, adoptPausedFixes, insertRecording, storeFinish, storeResume } from "./session-writes";

/** A shorter session would read 0.00 km. */
export const SHORTEST_SESSION_M = 5;

interface NewPause {
  atMs: number;
  cause?: PauseCause;
  /** Whether location stays on. */
  watch: boolean;
}

/** The recorder's side of the database: a copy of the open sessions, and one transaction for each change to them. */
export class SessionStore {
  /** Who is signed in. */
  currentUserId = "";
  alertsOn = true;
  private sessions: OpenSession[] = [];
  /** Whose recording may run: the current user's, or after a lapsed sign-in still that user's. */
  private ownerId = "";
  private stale = true;

  constructor(
    private readonly database: Database,
    private readonly deviceSource: FixSource,
    private readonly fixClock: FixClock,
  ) {}

  async openSessions(): Promise<OpenSession[]> {
    if (!this.stale) return this.sessions;
    this.stale = false;
    try {
      return (this.sessions = await this.database.read((db) => this.readSessions(db)));
    } catch (error) {
      this.markStale();
      throw error;
    }
  }

  async ownSession(): Promise<OpenSession | undefined> {
    return (await this.openSessions()).find((session) => session.row.userId === this.ownerId);
  }

  /** The own session, if it is recording. */
  async recordingSession(): Promise<OpenSession | undefined> {
    const own = await this.ownSession();
    return own?.isRecording ? own : undefined;
  }

  /** Those that still have location on, although their user has left. */
  async sessionsLeftRunning(): Promise<OpenSession[]> {
    return (await this.openSessions()).filter((session) => session.row.userId !== this.ownerId && session.needsFixes());
  }

  /** Has the copy read again before its next use. */
  markStale(): void {
    this.stale = true;
  }

  start(lakeId: LakeId, mode: Mode, startedAtMs: number): Promise<void> {
    return this.change(async (db) => {
      const lake = await getLake(db, lakeId);
      const tourId = await activeTourId(db, this.ownerId, lake, mode, startedAtMs);
      await insertRecording(db, lake, { userId: this.ownerId, tourId, startedAtMs });
    });
  }

  /** Gives the session that has just begun recording what the database does not know. */
  async markStarted(source: FixSource, startedHere = true): Promise<OpenSession> {
    const session = await this.recordingSession();
    if (!session) throw new Error("The session was deleted as it began.");
    return Object.assign(session, { source, startedHere });
  }

  /** `atMs` may lie before fixes that are already stored: they stay, and no longer count. */
  async pause(session: OpenSession, { atMs, cause, watch }: NewPause): Promise<void> {
    const { key } = session.row;
    const pause = { fromMs: atMs, toMs: null };
    const notice = cause ? { kind: cause, atMs } : null;
    // A source with a clock of its own stands still in a pause.
    const watchedFromMs = watch && !session.source.clock ? atMs : null;
    await this.change(async (db) => {
      await insertPause(db, key, pause);
      await deleteCheckpointsFrom(db, key, atMs + 1);
      await reviseSession(db, key, { state: "paused", notice, watchedFromMs });
    });
    await session.updateTrack(async (track) => {
      if (atMs < track.newestMs) await track.replayFrom(atMs + 1, [...session.pauses, pause]);
    });
    await this.openSessions();
  }

  /** What counts of a pause is deleted, so that phone and server both take any time without fixes in it for a hole. */
  resume(session: OpenSession, atMs: number, countPause: boolean): Promise<void> {
    return this.change(async (db) => {
      const endCounts = countPause && session.countsAsHole(atMs - (await adoptPausedFixes(db, session)));
      await storeResume(db, session, atMs);
      if (endCounts) await deleteLastPause(db, session.row.key);
    });
  }

  /** Keeps what may be kept of the open pause's fixes. False if the watch is over, and took none. */
  async addPausedFixes(session: OpenSession, fixes: readonly ReportedFix[]): Promise<boolean> {
    const { row } = session;
    const watch = await session.watch();
    const kept = watch.select(fixes);
    const atMs = fixes[fixes.length - 1].timeMs;
    if ((await session.isWatchOver(fixes[0].timeMs)) || !watch.hasRoomFor(kept, row)) return false;
    if (kept.length === 0) return true;

    await this.database.write((db) => insertPausedFixes(db, row.key, kept));
    const { moved, forgotten } = watch.follow(kept);
    const isNews = forgotten && row.notice?.kind !== "movedInPause";
    if (moved || isNews) {
      const news = { kind: "movedInPause", atMs, afterInterruption: session.isInterrupted } as const;
      const changes = { watchedFromMs: atMs, notice: isNews ? news : row.notice };
      await this.database.write((db) => updateSession(db, row.key, changes));
      Object.assign(row, changes);
    }
    return true;
  }

  /** Turns location off for the rest of a pause. What it has kept can still be counted. */
  endWatch({ row }: OpenSession, notice = row.notice): Promise<void> {
    return this.change((db) => updateSession(db, row.key, { watchedFromMs: null, notice }));
  }

  /** Counts the open pause up to its last fix, where it then begins. */
  countPause(session: OpenSession): Promise<void> {
    return this.change(async (db) => void (await adoptPausedFixes(db, session)));
  }

  saveAlerted({ row, alerted }: OpenSession): Promise<void> {
    return this.database.write((db) => updateSession(db, row.key, { alerted }));
  }

  /** Finishes a paused session, where it was paused or at `cutAtMs` if that is earlier. An empty one is discarded. */
  async finish(session: OpenSession, cutAtMs = Infinity): Promise<{ wasEmpty: boolean }> {
    const { row, pauses } = session;
    const pausedAtMs = pauses[pauses.length - 1].fromMs;
    const track = await session.track();
    const untilMs = cutAtMs < pausedAtMs ? cutTimeOf(track.tracker.measure(), Math.floor(cutAtMs)) : pausedAtMs;
    const endedAtMs = Math.max(row.startedAtMs, untilMs);
    const result = await track.measureUntil(endedAtMs, pauses);
    // One that was all a drive is kept, so that its summary can say why nothing counted.
    const isEmpty = result.distanceM < SHORTEST_SESSION_M && !result.drives.some((drive) => drive.certain);
    if (isEmpty) return this.discard(session).then(() => ({ wasEmpty: true }));
    await this.close(async (db) => {
      if (endedAtMs < pausedAtMs) {
        await deleteFixesAfter(db, row.key, endedAtMs);
        await deletePausesAfter(db, row.key, endedAtMs);
        await reviseSession(db, row.key, { cutAtMs: endedAtMs, pointCount: await countFixes(db, row.key) });
      }
      await storeFinish(db, session, endedAtMs, result);
    });
    return { wasEmpty: false };
  }

  /** Deletes the session, and its tour if that has no other. */
  discard({ row }: OpenSession): Promise<void> {
    return this.close(async (db) => {
      await discardSession(db, row);
      await deleteTourIfEmpty(db, row.tourId);
    });
  }

  /**
   * The server ties an id to one tour for good, so that a late request cannot move a session back. The old id is
   * therefore discarded, and the session is sent afresh under a new one.
   */
  changeMode({ row }: OpenSession, mode: Mode): Promise<void> {
    return this.change(async (db) => {
      const tourId = await activeTourId(db, row.userId, await getLake(db, row.lakeId), mode, row.startedAtMs);
      await addTombstone(db, row);
      await renameSession(db, row, uuid.v4());
      await reviseSession(db, row.key, { tourId });
      await deleteCheckpointsFrom(db, row.key, 0);
      await deleteTourIfEmpty(db, row.tourId);
    });
  }

  clearNotice({ row }: OpenSession): Promise<void> {
    return this.change((db) => updateSession(db, row.key, { notice: null }));
  }

  /** Stores a clock skew that the fixes have shown. A Start or Resume with no fix yet is dated anew by the right clock. */
  async correctClock(session: OpenSession): Promise<void> {
    const skew = this.fixClock.newSkew;
    if (!skew || !session.isRecording || session.source.clock) return;
    const { key, tourId, startedAtMs, lastFixMs } = session.row;
    await this.change(async (db) => {
      await putSetting(db, "fixClockAheadMs", skew.aheadMs);
      if (lastFixMs === null) {
        await deletePausesAfter(db, key, -1);
        await reviseSession(db, key, { startedAtMs: skew.sinceMs, resumedAtMs: null });
        const beganTour = (await getTour(db, tourId))?.startedAtMs === startedAtMs;
        if (beganTour) await updateTour(db, tourId, { startedAtMs: skew.sinceMs });
      } else if (!session.hasFixSinceResume) await storeResume(db, session, skew.sinceMs);
    });
    await this.openSessions();
  }

  /** Finishes a session that is nearly full, and goes on recording in a new one. */
  async continueInNewSession(session: OpenSession): Promise<OpenSession> {
    const { userId, lakeId } = session.row;
    const atMs = session.lastAliveMs;
    const result = (await session.track()).tracker.measure();
    await this.change(async (db) => {
      const tourId = await storeFinish(db, session, atMs, result);
      const notice = { kind: "continued", atMs } as const;
      const next = { userId, tourId, startedAtMs: atMs + 1, notice, alerted: session.alerted };
      await insertRecording(db, await getLake(db, lakeId), next);
    });
    return this.markStarted(session.source, session.startedHere);
  }

  /** Stores those of the session's `ownFixes` that are new, and only then measures them. */
  async addFixes(session: OpenSession, batch: readonly ReportedFix[]): Promise<void> {
    if (batch.length === 0) return;
    const { row, pauses } = session;
    const lastFixMs = row.lastFixMs ?? -1;

    const stored = await this.database.write(async (db) => {
      const held = batch[0].timeMs <= lastFixMs && (await fixTimesBetween(db, row.key, batch[0].timeMs, lastFixMs));
      const fresh = held ? batch.filter((fix) => !held.has(fix.timeMs)) : batch;
      if (fresh.length === 0) return null;
      const times = fresh.map((fix) => fix.timeMs);
      // A late fix outdates the checkpoints after it. They go in this transaction, so that no kill can leave one.
      if (times[0] < lastFixMs) await deleteCheckpointsFrom(db, row.key, times[0]);
      const points = fresh.map((fix, at) => ({ ...fix, seq: row.pointCount + at }));
      await insertFixes(db, row.key, points);
      const totals = { pointCount: row.pointCount + fresh.length, lastFixMs: Math.max(lastFixMs, ...times) };
      await reviseFixTotals(db, { key: row.key, ...totals });
      const notice = session.noticeAfter(times);
      if (notice !== row.notice) await updateSession(db, row.key, { notice });
      return { fresh, changes: { ...totals, notice } };
    });
    if (!stored) return;

    // The copy follows by hand here, since reading it again would cost more than the batch.
    Object.assign(row, stored.changes);
    const fixes = stored.fresh.map(({ timeMs, lat, lon, accuracyM, speedMps }) => {
      return { timeMs, lat, lon, accuracyM, speedMps, segment: segmentAt(timeMs, pauses) as number };
    });
    await session.updateTrack((track) => track.add(fixes, pauses));
  }

  private change(work: (db: Db) => Promise<void>): Promise<void> {
    return this.database.write(work).finally(() => this.markStale());
  }

  /** A change that ends a session, and leaves no trace of the fixes that it deletes. */
  private async close(work: (db: Db) => Promise<void>): Promise<void> {
    await this.change(work);
    await this.database.read(emptyWriteLog).catch((error) => reportError("recorder.emptyWriteLog", error));
  }

  private async readSessions(db: Db): Promise<OpenSession[]> {
    this.currentUserId = (await getSetting(db, "currentUserId")) ?? LOCAL_USER_ID;
    const lapsedEmail = this.currentUserId === LOCAL_USER_ID && (await getSetting(db, "lapsedEmail"));
    this.ownerId = (lapsedEmail && (await getProfileOf(db, lapsedEmail))?.userId) || this.currentUserId;
    this.alertsOn = (await getSetting(db, "alertsOn")) ?? true;
    // A launch for the task opens no screen, and its alerts must be in the chosen language too.
    const language = (await getSetting(db, "appearance"))?.language;
    if (language) setLanguage(language);
    this.fixClock.set((await getSetting(db, "fixClockAheadMs")) ?? 0);
    const found: OpenSession[] = [];
    for (const row of await listOpenSessions(db)) {
      const pauses = await listPauses(db, row.key);
      const before = {
        ...coverageOnly(await measuredTour(db, { id: row.tourId, lakeId: row.lakeId })),
        medalIds: (await listMedalAwards(db, row.userId)).map((award) => award.medalId),
      };
      const known = this.sessions.find((session) => session.row.key === row.key)?.update(row, pauses, before);
      found.push(known ?? new OpenSession(row, pauses, before, this.deviceSource, this.fixClock, this.database));
    }
    return found;
  }
}
