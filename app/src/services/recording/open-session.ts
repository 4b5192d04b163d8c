import { type MeasuredTour, type Medal, type MedalId, medalsReached } from "@lake-trail/core/awards";
import { MS_PER_HOUR, type TimeSpan } from "@lake-trail/core/calendar";
import { MAX_FIX_AHEAD_MS } from "@lake-trail/core/contracts";
import { distanceToRoute, type Lake, routeOf, type RouteSpan, snapToRoute } from "@lake-trail/core/lakes";
import { type NewGap, newGaps, type Progress, progressOf } from "@lake-trail/core/progress";
import { type CoveredStretch, type LiveReading, MAX_HOLE_S, type Pause, segmentAt } from "@lake-trail/core/tracking";
import type { AlertMemory, PauseCause, RecordingNotice } from "@/atoms/recording";
import type { Database } from "@/data/database";
import { listPausedFixes } from "@/data/pauses";
import type { SessionOnLake } from "@/data/sessions";
import { CLOCK_CHECK_MS, type FixClock } from "../location/fix-clock";
import type { FixSource, ReportedFix } from "../location/fix-source";
import { reportError } from "../log";
import { LiveCoverage, standingWith } from "../tours/open-tour";
import { LiveTrack } from "./live-track";
import { PauseWatch } from "./pause-watch";

/** On screen, this long without a fix is a reason to see whether location is still on and allowed. */
const SILENCE_MS = 10_000;
/** Fixes come every second or so, also at rest. This long without one is a hole, and needs explaining. */
const HOLE_MS = 2 * 60_000;
/** Whoever has not moved for so long forgot to finish. Near the route it may well be an afternoon on a beach. */
const IDLE = { awayMs: 3 * MS_PER_HOUR, nearRouteMs: 6 * MS_PER_HOUR, nearM: 1000 };
/** The pauses that were not the user's will. At Resume they become holes, which the tracker may bridge. */
const INTERRUPTIONS: readonly RecordingNotice["kind"][] = ["interrupted", "denied", "approximate", "servicesOff"];
/** A pause that resumes any nearer leaves no gap in the route, so there is nothing to ask. */
const WORTH_COUNTING_M = 200;
/** After a restart of the app, the batches that would fill a hole may still be queued. */
export const QUEUED_BATCHES_WAIT_MS = 3000;

/** What a session adds to: the newest route, the coverage of the tour's finished sessions, and the user's medals. */
interface TourBefore extends MeasuredTour {
  medalIds: MedalId[];
}

/** A pause that the user did not ask for. It is dated back, so that nothing counts for the time since. */
export interface AutoPause {
  cause: PauseCause;
  atMs: number;
}

interface TourProgress {
  progress: Progress;
  covered: readonly RouteSpan[];
  /** Reached, and not yet held. */
  medals: Medal[];
}

/** A session that is recording or paused: a copy of what is stored, its tracker, and the rules that judge it. */
export class OpenSession {
  /** Started or resumed since the app was launched, so no kill can lie in its last segment. */
  startedHere = false;
  /** When the user last paused it. */
  drainingSinceMs = -Infinity;
  /** Ahead of the row's, which is read only once. */
  alerted: AlertMemory | null;
  /** Of the open pause, once it has had a fix. */
  loadedWatch: PauseWatch | null = null;
  private loadedTrack: LiveTrack | null = null;
  private inspectedAtMs = 0;
  private coverage?: LiveCoverage;
  private lastProgress?: TourProgress & { gaps: NewGap[] };

  constructor(
    public row: SessionOnLake,
    public pauses: Pause[],
    public before: TourBefore,
    public source: FixSource,
    private readonly fixClock: FixClock,
    private readonly database: Database,
  ) {
    this.alerted = row.alerted;
  }

  /** Takes a new copy from the database. */
  update(row: SessionOnLake, pauses: Pause[], before: TourBefore): this {
    // A write can report failure and still have gone through, and then the tracker lacks its fixes.
    if (row.pointCount !== this.row.pointCount) this.loadedTrack = null;
    if (row.mode !== this.row.mode) this.loadedTrack = this.loadedWatch = null;
    if (pauses.at(-1)?.fromMs !== this.pauses.at(-1)?.fromMs || row.state !== "paused") this.loadedWatch = null;
    return Object.assign(this, { row, pauses, before, coverage: undefined, lastProgress: undefined });
  }

  get isRecording(): boolean {
    return this.row.state === "recording";
  }

  /** Paused with location on, to notice a forgotten Resume. */
  get isWatching(): boolean {
    return this.row.watchedFromMs !== null;
  }

  /** The last Start or Resume. */
  get resumedAtMs(): number {
    const { resumedAtMs, startedAtMs } = this.row;
    return resumedAtMs ?? this.pauses.reduce((latest, pause) => Math.max(latest, pause.toMs ?? 0), startedAtMs);
  }

  /** The last moment at which it is known to have been recording. */
  get lastAliveMs(): number {
    return Math.max(this.resumedAtMs, this.row.lastFixMs ?? 0);
  }

  get hasFixSinceResume(): boolean {
    return (this.row.lastFixMs ?? 0) >= this.resumedAtMs;
  }

  now(): number {
    return (this.source.clock ?? this.fixClock).now();
  }

  /** Stopping the source drops the batches that are on their way, so Finish waits this much longer after a pause. */
  drainLeftMs(): number {
    return Math.max(0, this.source.drainMs - Math.abs(this.now() - this.drainingSinceMs));
  }

  needsFixes(): boolean {
    return this.isRecording || this.isWatching;
  }

  // Figures

  async track(): Promise<LiveTrack> {
    return (this.loadedTrack ??= await LiveTrack.load(this.database, this.row, this.pauses));
  }

  /** Brings a loaded track in line with a write. If that fails, the track is dropped, to be loaded afresh. */
  async updateTrack(update: (track: LiveTrack) => Promise<void>): Promise<void> {
    try {
      if (this.loadedTrack) await update(this.loadedTrack);
    } catch (error) {
      reportError("recorder.updateTrack", error);
      this.loadedTrack = null;
    }
  }

  /** The tour with this session's coverage. It is worked out again only when either has changed. */
  tourProgress(track: LiveTrack, reading: LiveReading): TourProgress & { gaps: NewGap[] } {
    this.coverage ??= new LiveCoverage(this.before, track.options.route.lake);
    const covered = this.coverage.follow(reading);
    if (this.lastProgress?.covered !== covered) {
      const gaps = newGaps(routeOf(this.before.lake), this.coverage.before, covered, track.tracker.lastSnap());
      this.lastProgress = { ...this.progressOn(covered), gaps };
    }
    return this.lastProgress;
  }

  tourWith(coverage: CoveredStretch[], measuredOn: Lake): TourProgress {
    return this.progressOn(standingWith(this.before, coverage, measuredOn).covered);
  }

  private progressOn(covered: readonly RouteSpan[]): TourProgress {
    const progress = progressOf(this.before.lake, covered);
    const reached = medalsReached(this.row.lakeId, progress);
    return { progress, covered, medals: reached.filter((medal) => !this.before.medalIds.includes(medal.id)) };
  }

  // The open pause

  async watch(): Promise<PauseWatch> {
    const { options } = await this.track();
    return (this.loadedWatch ??= await PauseWatch.load(this.database, this.row.key, options, this.now()));
  }

  /** The distance that counting it would add, if that is worth asking about. */
  async distanceInPause(): Promise<number | null> {
    if (this.isRecording) return null;
    const kept = await this.database.read((db) => listPausedFixes(db, this.row.key));
    if (kept.length === 0) return null;
    const track = await this.track();
    const pauses = [...this.pauses.slice(0, -1), ...this.restOfPause(kept)];
    const fixes = kept.map((fix) => ({ ...fix, segment: segmentAt(fix.timeMs, pauses) as number }));
    const addedM = (await track.measureWith(fixes, this.pauses)).distanceM - track.tracker.measure().distanceM;
    return addedM >= WORTH_COUNTING_M ? addedM : null;
  }

  /** What is left of the open pause once its kept fixes count. The last part is still open. */
  restOfPause(kept: readonly ReportedFix[]): Pause[] {
    const times = [this.pauses[this.pauses.length - 1].fromMs, ...kept.map((fix) => fix.timeMs)];
    return times
      .map((fromMs, at): Pause => ({ fromMs, toMs: times[at + 1] ?? null }))
      .filter(({ fromMs, toMs }) => toMs === null || !this.countsAsHole(toMs - fromMs));
  }

  /**
   * Whether so long without a kept fix, in a pause that counts, is a hole for the tracker to bridge. In the user's own
   * pause a long one stays a pause: they may have been on a train, whose fixes were not kept.
   */
  countsAsHole(unseenMs: number): boolean {
    const { notice } = this.row;
    const wasInterrupted = this.isInterrupted || (notice?.kind === "movedInPause" && notice.afterInterruption);
    return wasInterrupted || unseenMs <= MAX_HOLE_S * 1000;
  }

  /** Paused against the user's will, and not yet seen to ride on. After that, Resume asks as for any pause. */
  get isInterrupted(): boolean {
    return this.row.notice !== null && INTERRUPTIONS.includes(this.row.notice.kind);
  }

  /** Whether the pause has watched for as long as a recording would wait. */
  isWatchOver(nowMs: number): Promise<boolean> {
    return this.isIdleFor(nowMs - (this.row.watchedFromMs ?? nowMs));
  }

  // Fixes, and the holes between them

  /** The fixes that were taken while it was recording, in time order and one for each moment. */
  ownFixes(batch: readonly ReportedFix[]): ReportedFix[] {
    return this.fixesWhen(batch, (timeMs) => segmentAt(timeMs, this.pauses) !== null);
  }

  /** The same for the open pause, if it is watching. */
  watchedFixes(batch: readonly ReportedFix[]): ReportedFix[] {
    return this.isWatching
      ? this.fixesWhen(batch, (timeMs) => timeMs > this.pauses[this.pauses.length - 1].fromMs)
      : [];
  }

  private fixesWhen(batch: readonly ReportedFix[], belongs: (timeMs: number) => boolean): ReportedFix[] {
    // The server refuses a whole session for one fix off the globe or in the future. Either clock may be the wrong one.
    const latestMs = Math.max(this.fixClock.phoneClock.now(), this.now()) + MAX_FIX_AHEAD_MS;
    return batch
      .filter(({ lat, lon, timeMs }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && timeMs <= latestMs)
      .filter(({ timeMs }) => timeMs >= this.row.startedAtMs && belongs(timeMs))
      .sort((a, b) => a.timeMs - b.timeMs)
      .filter((fix, at, sorted) => fix.timeMs !== sorted[at - 1]?.timeMs);
  }

  /** The notice once fixes with these times are stored: a new hole is told of, and a late batch takes that back. */
  noticeAfter(times: readonly number[]): RecordingNotice | null {
    const { notice } = this.row;
    const hole = this.holesBefore(times).at(-1);
    if (hole) return { kind: "signalGap", atMs: hole.fromMs, untilMs: hole.toMs };
    const wasOnlyLate = notice?.kind === "signalGap" && times.some((ms) => ms > notice.atMs && ms < notice.untilMs);
    return wasOnlyLate ? null : notice;
  }

  /** The first hole that pauses the recording, so that the fixes after it do not count. */
  async endingHole(fixes: readonly ReportedFix[]): Promise<TimeSpan | undefined> {
    for (const hole of this.holesBefore(fixes.map((fix) => fix.timeMs))) {
      if (this.isInterruption(hole) || (await this.isIdleFor(hole.toMs - hole.fromMs))) return hole;
    }
  }

  looksInterrupted(unsaved: readonly ReportedFix[]): boolean {
    if (this.startedHere) return false;
    return this.isInterruption(this.holesBefore(this.ownFixes(unsaved).map((fix) => fix.timeMs))[0]);
  }

  private holesBefore(times: readonly number[]): TimeSpan[] {
    const holes: TimeSpan[] = [];
    let fromMs = this.lastAliveMs;
    for (const toMs of this.isRecording ? times : []) {
      if (toMs - fromMs > HOLE_MS) holes.push({ fromMs, toMs });
      fromMs = Math.max(fromMs, toMs);
    }
    return holes;
  }

  /** A hole alone proves nothing, and nor does a restart of the app. Together they mean that the OS stopped it. */
  private isInterruption(hole?: TimeSpan): boolean {
    return hole !== undefined && !this.startedHere && hole.fromMs < this.fixClock.launchedAtMs;
  }

  // When it pauses by itself

  /** For a batch that has just been stored, up to its `endingHole`. */
  async autoPauseAfterFixes(hole?: TimeSpan): Promise<AutoPause | null> {
    if (!this.isRecording) return null;
    if (this.isInterruption(hole)) return { cause: "interrupted", atMs: this.lastAliveMs };
    // If the phone's clock is wrong, Start looks hours old. Wait for the clock check before pausing as idle.
    if (hole && !this.hasFixSinceResume && this.fixClock.isChecking()) return null;
    return this.idlePause(hole?.toMs ?? this.lastAliveMs);
  }

  /** For a check between fixes. If it is too early to tell after `waitedMs`, it gives the time to wait for more. */
  async autoPauseWithoutFixes(waitedMs: number): Promise<AutoPause | { waitMs: number } | null> {
    const atMs = this.lastAliveMs;
    const obstacle = await this.source.findObstacle();
    const stopped = !(await this.source.isStarted()) || !(this.startedHere || this.source.outlivesRuntime);
    // A browser forgets a one-time permission at a reload, and then the reload is the cause to name.
    if (obstacle === "undecided") return { cause: stopped ? "interrupted" : "denied", atMs };
    if (obstacle || stopped) return { cause: obstacle ?? "interrupted", atMs };

    this.inspectedAtMs = this.now();
    if (this.isInterruption(this.holesBefore([this.inspectedAtMs])[0])) {
      return waitedMs === 0 ? { waitMs: QUEUED_BATCHES_WAIT_MS } : { cause: "interrupted", atMs };
    }
    const idle = await this.idlePause(this.inspectedAtMs);
    // If the phone's clock has just been set forward, the last movement looks hours old. The next fixes will tell.
    return idle && (waitedMs < CLOCK_CHECK_MS || this.fixClock.isChecking()) ? { waitMs: CLOCK_CHECK_MS } : idle;
  }

  isSilent(): boolean {
    return this.now() - this.lastAliveMs > SILENCE_MS;
  }

  isDueForInspection(): boolean {
    return this.isSilent() && Math.abs(this.now() - this.inspectedAtMs) > SILENCE_MS;
  }

  private async idlePause(nowMs: number): Promise<AutoPause | null> {
    const { tracker, newestMs } = await this.track();
    const atMs = Math.max(tracker.read(newestMs).lastMovementMs ?? 0, this.resumedAtMs);
    return (await this.isIdleFor(nowMs - atMs)) ? { cause: "idle", atMs } : null;
  }

  async isIdleFor(stillMs: number): Promise<boolean> {
    if (stillMs < IDLE.awayMs || stillMs >= IDLE.nearRouteMs) return stillMs >= IDLE.awayMs;
    const { tracker, newestMs, options } = await this.track();
    const position = this.loadedWatch?.position ?? tracker.read(newestMs).position;
    // Some corridors are wider than "near".
    return (
      !position || (!snapToRoute(options.route, position) && distanceToRoute(options.route, position) > IDLE.nearM)
    );
  }
}
