import { routeOf } from "@lake-trail/core/lakes";
import {
  createTracker,
  type Fix,
  GrowingPath,
  type Pause,
  type Tracker,
  type TrackerCheckpoint,
  type TrackerOptions,
  type TrackLog,
} from "@lake-trail/core/tracking";
import { deleteCheckpointsFrom, listCheckpoints, putCheckpoints } from "@/data/measurements";
import type { Database } from "@/data/database";
import { listFixes } from "@/data/fixes";
import { getLake, getLakeVersion } from "@/data/lakes";
import type { SessionOnLake } from "@/data/sessions";
import { reportError } from "../log";

/** A checkpoint is the tracker's saved state. This is the most that a relaunch or a late fix has to replay. */
const CHECKPOINT_INTERVAL_MS = 3 * 60_000;

/**
 * A cut within a hole or a certain drive moves back to its start. Half a hole leads nowhere, and the first minutes of a
 * drive would count again without the rest that proves it.
 */
export function cutTimeOf({ holes, drives }: Pick<TrackLog, "holes" | "drives">, timeMs: number): number {
  const around = [...holes, ...drives.filter((drive) => drive.certain)].filter(({ toMs }) => toMs > timeMs);
  return Math.min(timeMs, ...around.map(({ fromMs }) => fromMs));
}

/** An open session's tracker. It always holds what one clean replay of the stored fixes would give. */
export class LiveTrack {
  tracker: Tracker;
  readonly path = new GrowingPath();
  /** The newest fix that the tracker has taken. */
  newestMs = -1;
  private savedCount: number;

  private constructor(
    private readonly database: Database,
    private readonly sessionKey: number,
    readonly options: Required<TrackerOptions>,
    private checkpoints: TrackerCheckpoint[],
  ) {
    this.tracker = createTracker(options);
    this.savedCount = checkpoints.length;
  }

  static async load(database: Database, session: SessionOnLake, pauses: readonly Pause[]): Promise<LiveTrack> {
    const { key, lakeId, mode, routeVersion } = session;
    const { read, write } = database;
    const lake = await read(async (db) => (await getLakeVersion(db, lakeId, routeVersion ?? 0)) ?? getLake(db, lakeId));
    const resume = async (): Promise<LiveTrack> => {
      const track = new LiveTrack(
        database,
        key,
        { mode, route: routeOf(lake) },
        await read((db) => listCheckpoints(db, key)),
      );
      await track.replayFrom(Infinity, pauses);
      return track;
    };
    const startOver = (): Promise<LiveTrack> => write((db) => deleteCheckpointsFrom(db, key, 0)).then(resume);
    // An update of the app can bring a tracker that refuses the checkpoints, or drop the route that they refer to.
    if (lake.routeVersion !== routeVersion) return startOver();
    return resume().catch((error) => {
      reportError("recorder.loadCheckpoints", error);
      return startOver();
    });
  }

  /** The stored fixes after `afterMs`, in time order and without those in a pause. */
  storedFixes(pauses: readonly Pause[], afterMs?: number): Promise<Fix[]> {
    return this.database.read((db) => listFixes(db, this.sessionKey, pauses, afterMs));
  }

  /** Takes fixes that have just been stored, in time order. */
  async add(fixes: readonly Fix[], pauses: readonly Pause[]): Promise<void> {
    if (fixes[0].timeMs <= this.newestMs) await this.replayFrom(fixes[0].timeMs, pauses);
    else await this.feed(fixes);
  }

  /** Goes back to the last checkpoint before `timeMs`, and on through the stored fixes. */
  async replayFrom(timeMs: number, pauses: readonly Pause[]): Promise<void> {
    const kept = this.checkpoints.filter((checkpoint) => checkpoint.timeMs < timeMs);
    const keptUntilMs = kept.at(-1)?.timeMs ?? -1;
    const fixes = await this.storedFixes(pauses, keptUntilMs);
    this.checkpoints = kept;
    this.savedCount = Math.min(this.savedCount, kept.length);
    this.tracker = createTracker(this.options, kept);
    this.newestMs = keptUntilMs;
    await this.feed(fixes);
  }

  /** The result if the session had ended at `timeMs`. Changes nothing. */
  async measureUntil(timeMs: number, pauses: readonly Pause[]): Promise<ReturnType<Tracker["measure"]>> {
    if (timeMs >= this.newestMs) return this.tracker.measure();
    return (await this.trackerAt(timeMs, pauses)).measure();
  }

  /** The result if these later fixes were added. Changes nothing. */
  async measureWith(fixes: readonly Fix[], pauses: readonly Pause[]): Promise<ReturnType<Tracker["measure"]>> {
    const tracker = await this.trackerAt(this.newestMs, pauses);
    for (const fix of fixes) tracker.push(fix);
    return tracker.measure();
  }

  private async trackerAt(timeMs: number, pauses: readonly Pause[]): Promise<Tracker> {
    const kept = this.checkpoints.filter((checkpoint) => checkpoint.timeMs <= timeMs);
    const tracker = createTracker(this.options, kept);
    for (const fix of await this.storedFixes(pauses, kept.at(-1)?.timeMs)) {
      if (fix.timeMs <= timeMs) tracker.push(fix);
    }
    return tracker;
  }

  private async feed(fixes: readonly Fix[]): Promise<void> {
    for (const fix of fixes) {
      this.tracker.push(fix);
      this.newestMs = fix.timeMs;
      if (fix.timeMs - (this.checkpoints.at(-1)?.timeMs ?? 0) >= CHECKPOINT_INTERVAL_MS) {
        this.checkpoints.push({ ...this.tracker.checkpoint(), timeMs: fix.timeMs });
      }
    }
    const unsaved = this.checkpoints.slice(this.savedCount);
    if (unsaved.length === 0) return;
    try {
      await this.database.write((db) => putCheckpoints(db, this.sessionKey, unsaved));
      this.savedCount = this.checkpoints.length;
    } catch (error) {
      // The fixes are safe, and the checkpoints are tried again with the next batch.
      reportError("recorder.saveCheckpoints", error);
    }
  }
}
