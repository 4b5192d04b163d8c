import { needsNewSession } from "@lake-trail/core/contracts";
import type { LakeId } from "@lake-trail/core/lakes";
import type { Mode } from "@lake-trail/core/tracking";
import { AppState } from "react-native";
import type { Database } from "@/data/database";
import { createQueue, sleep } from "@/utils/async";
import type { Clock } from "../clock";
import { FixClock } from "../location/fix-clock";
import type { FixSource, ReportedFix } from "../location/fix-source";
import { reportError } from "../log";
import { Alerts } from "./alerts";
import { type AutoPause, type OpenSession, QUEUED_BATCHES_WAIT_MS } from "./open-session";
import { RecordingError } from "./recording-error";
import { SessionStore } from "./session-store";

/** A runtime with no screen may be discarded once the task returns, so a failed write is first retried within it. */
const SAVE_DELAYS_MS = [0, 100, 500];
const LATER_SAVE_MS = 5000;
/** Bounds a transaction when many fixes have been waiting. */
const FIXES_PER_WRITE = 1000;

/** A change that the lists on screen, or the server, should hear of. */
type Change = "start" | "pause" | "mode" | "finish" | "discard";

export interface RecorderListener {
  /** Gets the open session that the current user may see, if there is one, after each turn. */
  show(session: OpenSession | undefined, state: { userId: string; saveFailed: boolean }): Promise<void>;
  /** Apart from `show`, which needs the database that may be failing. */
  showSaveFailed(): void;
  changed(change: Change): Promise<void>;
}

/**
 * The state machine of recording. Each user of the phone has at most one open session, and only the own one
 * gets fixes: the current user's, or that of a user whose sign-in has lapsed.
 *
 *   none -- start --> recording -- pause, autoPause --> paused -- finish --> finished
 *                         ^------------- resume ----------'       discard, from either --> none
 *
 * A pause by the user or the OS begins by watching: location stays on, and Resume or Finish can count what it saw.
 * Idleness or the user's leaving ends the watch.
 *
 * Each public method takes a `turn` in one queue, and the private ones run within that turn.
 */
export class Recorder {
  /** Unset while the app runs for the location task alone. */
  listener?: RecorderListener;
  private readonly queue = createQueue();
  private readonly fixClock: FixClock;
  private readonly store: SessionStore;
  private readonly alerts: Alerts;
  private readonly sources = new Set<FixSource>();
  private readonly unannounced: Change[] = [];
  private unsaved: ReportedFix[] = [];
  private saveFailed = false;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly deviceSource: FixSource,
    clock: Clock,
    database: Database,
  ) {
    this.fixClock = new FixClock(clock);
    this.store = new SessionStore(database, deviceSource, this.fixClock);
    this.alerts = new Alerts(this.store);
    this.sources.add(deviceSource);
    deviceSource.listen((batch) => this.receive(this.fixClock.check(batch)));
    AppState.addEventListener("change", (state) => {
      if (state === "active") this.check().catch((error) => reportError("recorder.check", error));
    });
  }

  // Commands. Each acts on the current user's own session, and a second tap changes nothing.

  /** Starts a session on the active tour of that lake and mode, or on a new tour. `source` is for that session only. */
  start({ lakeId, mode, source }: { lakeId: LakeId; mode: Mode; source?: FixSource }): Promise<void> {
    return this.command(async (own) => {
      if (own?.row.lakeId === lakeId && own.row.mode === mode) return void (await this.resumeIfPaused(own));
      if (own) throw new RecordingError("alreadyOpen");
      source?.listen((batch) => this.receive(batch));
      await this.record(source ?? this.deviceSource, (atMs) => this.store.start(lakeId, mode, atMs));
      this.unannounced.push("start");
    });
  }

  /**
   * `countPause` is the user's answer to whether the way that they went in the pause counts. If there is such a way
   * and no answer, the session stays paused, and this gives the distance to ask about.
   */
  resume(countPause?: boolean): Promise<number | null> {
    return this.command((own) => this.resumeIfPaused(own, countPause));
  }

  pause(): Promise<void> {
    return this.command(async (own) => {
      if (await this.pauseIfRecording(own)) this.unannounced.push("pause");
    });
  }

  /** Moves the open session to the tour of another mode, and measures it again. */
  changeMode(mode: Mode): Promise<void> {
    return this.command(async (own) => {
      if (!own || own.row.mode === mode) return;
      await this.store.changeMode(own, mode);
      this.unannounced.push("mode");
    });
  }

  /** Adds the way that the user went in the open pause, which Finish would drop. The session stays paused. */
  countPause(): Promise<void> {
    return this.command(async (own) => {
      if (own?.row.state !== "paused") return;
      await this.store.countPause(own);
      this.unannounced.push("pause");
    });
  }

  /** Pauses, waits for the last batches, and makes the session final. What follows `cutAtMs` is deleted. */
  async finish(sessionKey: number, cutAtMs?: number): Promise<{ wasEmpty: boolean }> {
    const drainMs = await this.command(async (own) => {
      if (own?.row.key === sessionKey) await this.pauseIfRecording(own);
      return own?.drainLeftMs() ?? 0;
    });
    await sleep(drainMs);
    return this.command(async (own) => {
      if (own?.row.key !== sessionKey) return { wasEmpty: false };
      await this.pauseIfRecording(own);
      const outcome = await this.store.finish(own, cutAtMs);
      this.unannounced.push("finish");
      return outcome;
    });
  }

  /** Not a `command`, since it must work while fixes cannot be stored. */
  discard(): Promise<void> {
    return this.turn(async () => {
      const own = await this.store.ownSession();
      if (!own) return;
      await this.store.discard(own);
      this.unannounced.push("discard");
    });
  }

  dismissNotice(): Promise<void> {
    return this.command(async (own) => own && this.store.clearNotice(own));
  }

  /** Lets `read` see the current user's open session while nothing changes it. */
  withOwnSession<T>(read: (own?: OpenSession) => Promise<T>): Promise<T> {
    return this.queue(async () => read(await this.store.ownSession()));
  }

  // Transitions

  /** The source starts before `save` runs: if it cannot, nothing claims to be recording. */
  private async record(source: FixSource, save: (atMs: number) => Promise<void>): Promise<void> {
    const atMs = (source.clock ?? this.fixClock).now();
    this.fixClock.restartCheck();
    const obstacle = await source.findObstacle();
    if (obstacle) throw new RecordingError(obstacle);
    this.sources.add(source);
    await source.start().catch((cause) => Promise.reject(new RecordingError("startFailed", { cause })));
    await save(atMs);
    await this.store.markStarted(source);
  }

  private async resumeIfPaused(own?: OpenSession, answer?: boolean): Promise<number | null> {
    if (own?.row.state !== "paused") return null;
    // An interruption was never the user's pause, so it counts unasked.
    const countPause = answer ?? own.isInterrupted;
    const unaskedM = answer === undefined && !countPause ? await own.distanceInPause() : null;
    if (unaskedM === null) await this.record(own.source, (atMs) => this.store.resume(own, atMs, countPause));
    return unaskedM;
  }

  private async pauseIfRecording(own?: OpenSession): Promise<boolean> {
    if (!own?.isRecording) return false;
    await this.store.pause(own, { atMs: Math.max(own.now(), own.lastAliveMs), watch: true });
    own.drainingSinceMs = own.now();
    return true;
  }

  private async autoPause(session: OpenSession, { cause, atMs }: AutoPause): Promise<void> {
    const watch = cause === "interrupted" && !(await session.isIdleFor(session.now() - atMs));
    await this.store.pause(session, { atMs, cause, watch });
    this.unannounced.push("pause");
  }

  private endWatch(session: OpenSession): Promise<void> {
    return this.store.endWatch(session, session.row.notice ?? { kind: "watchEnded", atMs: session.now() });
  }

  /** Its user has signed out or made way for another, whose way must not go into it. */
  private leave(session: OpenSession): Promise<void> {
    if (session.isWatching) return this.store.endWatch(session);
    return this.store.pause(session, { atMs: session.lastAliveMs, watch: false });
  }

  // The way of a fix: it is received, stored and measured, and the end of its turn shows it.

  /** The way in for every fix. It never throws, since the task manager would drop the batch. */
  async receive(batch: ReportedFix[]): Promise<void> {
    this.unsaved = this.unsaved.concat(batch);
    const wait = this.queue(() => this.looksInterrupted()).catch((error) => reportError("recorder.receive", error));
    if (await wait) await sleep(QUEUED_BATCHES_WAIT_MS);
    for (const delayMs of SAVE_DELAYS_MS) {
      await sleep(delayMs);
      if (await this.attempt("recorder.save", () => this.saveFixes())) return;
    }
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => void this.receive([]), LATER_SAVE_MS);
  }

  /** After a failure the fixes stay in `unsaved`. Saving them twice does no harm. */
  private async saveFixes(): Promise<void> {
    if (this.unsaved.length === 0) return;
    const batch = this.unsaved.splice(0);
    try {
      await this.saveBatch(batch);
      this.saveFailed = false;
    } catch (error) {
      this.unsaved = batch.concat(this.unsaved);
      this.store.markStale();
      this.saveFailed = true;
      this.listener?.showSaveFailed();
      throw error;
    }
  }

  private async saveBatch(batch: ReportedFix[]): Promise<void> {
    let session = await this.store.ownSession();
    if (!session) return;
    await this.store.correctClock(session);
    const all = session.ownFixes(batch);
    const hole = await session.endingHole(all);
    const fixes = hole ? all.filter((fix) => fix.timeMs <= hole.fromMs) : all;
    for (let from = 0; from < fixes.length; from += FIXES_PER_WRITE) {
      const part = fixes.slice(from, from + FIXES_PER_WRITE);
      if (session.isRecording && needsNewSession(session.row, part)) {
        session = await this.store.continueInNewSession(session);
        this.unannounced.push("finish");
      }
      await this.store.addFixes(session, session.ownFixes(part));
    }
    const pause = await session.autoPauseAfterFixes(hole);
    if (pause) await this.autoPause(session, pause);
    const watched = session.watchedFixes(batch);
    if (watched.length > 0 && !(await this.store.addPausedFixes(session, watched))) await this.endWatch(session);
  }

  private async looksInterrupted(): Promise<boolean> {
    return (await this.store.recordingSession())?.looksInterrupted(this.unsaved) ?? false;
  }

  // Checks, which find out that a recording is not really running.

  /** For the launch, and each return to the app. */
  check(): Promise<void> {
    return this.turn(async () => {
      // A write that fails here must not keep the app from opening. The next check tries it again.
      await this.inspect().catch((error) => reportError("recorder.inspect", error));
      const session = await this.store.ownSession();
      if (!session?.needsFixes() || AppState.currentState !== "active") return;
      // "Started" only means registered: a restart may have lost the task's options, or the request itself.
      if ((!session.startedHere || session.isSilent()) && !(await session.source.findObstacle())) {
        await session.source.start().catch((error) => reportError("recorder.restartSource", error));
      }
    });
  }

  /** Moves the readouts on between fixes. For each second that a recording is on screen. */
  async tick(): Promise<void> {
    await this.attempt("recorder.tick", async () => {
      if ((await this.store.recordingSession())?.isDueForInspection()) await this.inspect();
    });
  }

  /** Follows a write by others: a sync, a new route, another user, a deleted account. */
  readonly reload = (): void => {
    this.store.markStale();
    void this.attempt("recorder.reload");
  };

  private async inspect(waitedMs = 0): Promise<void> {
    const lookAgain = (waitMs: number): void =>
      void setTimeout(() => this.attempt("recorder.inspect", () => this.inspect(waitMs)), waitMs);
    if (waitedMs === 0 && (await this.looksInterrupted())) return lookAgain(QUEUED_BATCHES_WAIT_MS);
    await this.saveFixes();
    const session = await this.store.ownSession();
    if (session?.isWatching && (await session.isWatchOver(session.now()))) return this.endWatch(session);
    const verdict = session?.isRecording && (await session.autoPauseWithoutFixes(waitedMs));
    if (verdict) await ("waitMs" in verdict ? lookAgain(verdict.waitMs) : this.autoPause(session, verdict));
  }

  // Turns

  private async turn<T>(work: () => Promise<T>, show = true): Promise<T> {
    try {
      return await this.queue(() => work().finally(() => this.endTurn(show)));
    } finally {
      for (const change of this.unannounced.splice(0)) await this.listener?.changed(change);
    }
  }

  /** Brings the sources, the alerts and the screens in line with the state, whatever the turn did. */
  private async endTurn(show: boolean): Promise<void> {
    for (const session of await this.store.sessionsLeftRunning()) {
      await this.leave(session).catch((error) => reportError("recorder.leave", error));
    }
    const own = await this.store.ownSession();
    for (const source of this.sources) {
      // A task that is left registered drains the battery, and iOS relaunches the app for it.
      const needed = own?.source === source && own.needsFixes();
      if (!needed) await source.stop().catch((error) => reportError("recorder.stopSource", error));
    }
    await this.alerts.follow(own);
    if (show) await this.listener?.show(own, { userId: this.store.currentUserId, saveFailed: this.saveFailed });
  }

  /** A turn for the user. The fixes that came before the tap are stored first. */
  private command<T>(work: (own?: OpenSession) => Promise<T>): Promise<T> {
    return this.turn(() => this.saveFixes().then(async () => work(await this.store.ownSession())));
  }

  /** A turn that nobody asked for. It says whether it succeeded, and leaves a locked screen to the next `check`. */
  private async attempt(where: string, work = async (): Promise<void> => undefined): Promise<boolean> {
    try {
      await this.turn(work, AppState.currentState !== "background");
      return true;
    } catch (error) {
      reportError(where, error);
      return false;
    }
  }
}
