import type { LogLengths, TrackerCheckpoint, TrackLog } from "./model";

type LogPart = Pick<TrackerCheckpoint, "log" | "logFrom">;

const LISTS = ["path", "coverage", "timeline", "holes", "drives"] as const;

function eachList<Result extends Record<keyof TrackLog, unknown>>(valueOf: (list: keyof TrackLog) => unknown): Result {
  return Object.fromEntries(LISTS.map((list) => [list, valueOf(list)])) as Result;
}

/** A tracker's log, which knows the part that no checkpoint holds yet. Stages append to `lists` directly. */
export class Log {
  readonly lists = eachList<TrackLog>(() => []);
  private checkpointed: LogLengths;

  constructor(parts: readonly LogPart[]) {
    for (const list of LISTS) {
      const entries: unknown[] = this.lists[list];
      for (const { log, logFrom } of parts) {
        entries.splice(logFrom[list]);
        for (const entry of log[list]) entries.push(entry);
      }
    }
    this.checkpointed = this.lengths();
  }

  lengths(): LogLengths {
    return eachList((list) => this.lists[list].length);
  }

  copy(): Log {
    return new Log([{ log: this.lists, logFrom: eachList(() => 0) }]);
  }

  /** Takes back the entries of a list from this index on, and returns them. */
  removeFrom<List extends keyof TrackLog>(list: List, index: number): TrackLog[List] {
    this.checkpointed[list] = Math.min(this.checkpointed[list], index);
    return this.lists[list].splice(index) as TrackLog[List];
  }

  shortenTo(lengths: LogLengths): void {
    for (const list of LISTS) this.removeFrom(list, lengths[list]);
  }

  /** What has changed since the call before. */
  nextPart(): LogPart {
    const logFrom = this.checkpointed;
    this.checkpointed = this.lengths();
    return { log: eachList((list) => this.lists[list].slice(logFrom[list])), logFrom };
  }
}

/** A deep copy of a stage's state. */
export function copyOf<Json>(value: Json): Json {
  return JSON.parse(JSON.stringify(value));
}
