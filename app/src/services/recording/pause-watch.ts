import { needsNewSession } from "@lake-trail/core/contracts";
import type { LatLon } from "@lake-trail/core/geo";
import { snapToRoute, stepsIn } from "@lake-trail/core/lakes";
import { createTracker, isUsable, type Tracker, type TrackerOptions } from "@lake-trail/core/tracking";
import type { Database } from "@/data/database";
import { countPausedFixes, listPausedFixes } from "@/data/pauses";
import type { SessionOnLake } from "@/data/sessions";
import type { ReportedFix } from "../location/fix-source";

/** So much route in a pause is a forgotten Resume, and not a stroll to the ice-cream stand. */
const FORGOTTEN_M = 300;
/** So much new route is movement, which keeps the watch going. */
const MOVEMENT_M = 100;
/** What a restart of the app replays. Even a stroll covers `FORGOTTEN_M` in it. */
const REPLAYED_MS = 10 * 60_000;

/** Follows the phone through one pause, with a tracker of its own, to notice a forgotten Resume. */
export class PauseWatch {
  /** Anywhere, and so in memory only. */
  position: LatLon | null = null;
  private readonly tracker: Tracker;
  private newestMs = 0;
  private movedAtM = 0;

  private constructor(
    private readonly options: Required<TrackerOptions>,
    private keptCount: number,
  ) {
    this.tracker = createTracker(options);
  }

  static load(database: Database, key: number, options: Required<TrackerOptions>, nowMs: number): Promise<PauseWatch> {
    return database.read(async (db) => {
      const watch = new PauseWatch(options, await countPausedFixes(db, key));
      watch.push(await listPausedFixes(db, key, nowMs - REPLAYED_MS));
      return watch;
    });
  }

  /** Notes where the phone is, and gives those of the fixes that may be stored: the ones in the route's corridor. */
  select(fixes: readonly ReportedFix[]): ReportedFix[] {
    const usable = fixes.filter((fix) => isUsable({ ...fix, segment: 0 }));
    const newest = usable.at(-1);
    if (newest && newest.timeMs > this.newestMs) {
      this.position = { lat: newest.lat, lon: newest.lon };
      this.newestMs = newest.timeMs;
    }
    return usable.filter((fix) => snapToRoute(this.options.route, fix));
  }

  /** Whether the session could still take all that is kept, with these. */
  hasRoomFor(fixes: readonly ReportedFix[], { startedAtMs, pointCount }: SessionOnLake): boolean {
    return !needsNewSession({ startedAtMs, pointCount: pointCount + this.keptCount }, fixes);
  }

  /** Takes fixes that have been stored, and says what they show. */
  follow(fixes: readonly ReportedFix[]): { moved: boolean; forgotten: boolean } {
    this.keptCount += fixes.length;
    this.push(fixes);
    const coveredM = stepsIn(this.tracker.read(this.newestMs).covered) * this.options.route.stepM;
    const moved = coveredM - this.movedAtM >= MOVEMENT_M;
    if (moved) this.movedAtM = coveredM;
    return { moved, forgotten: coveredM >= FORGOTTEN_M };
  }

  private push(fixes: readonly ReportedFix[]): void {
    for (const fix of fixes) this.tracker.push({ ...fix, segment: 0 });
  }
}
