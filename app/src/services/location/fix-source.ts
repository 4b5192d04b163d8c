import { MS_PER_DAY } from "@lake-trail/core/calendar";
import type { Fix } from "@lake-trail/core/tracking";
import type { Clock } from "../clock";

/** A fix as it arrives: the recording works out its segment. */
export interface ReportedFix extends Omit<Fix, "segment"> {
  mocked: boolean;
}

/** Resolves once the fixes are stored. They may be late, repeated or out of order. */
export type FixReceiver = (fixes: ReportedFix[]) => Promise<void>;

/** Why location cannot be recorded. `undecided` means that the user has yet to be asked. */
export type LocationObstacle = "undecided" | "denied" | "approximate" | "servicesOff";

/** Where fixes come from: the phone, a browser or a playback. */
export interface FixSource {
  /** Only for a source that runs in a time of its own. */
  clock?: Clock;
  /** Whether fixes keep coming after the JavaScript runtime has been restarted. */
  outlivesRuntime: boolean;
  /** How long to wait for batches that are still on their way. */
  drainMs: number;
  /** Called once, before `start`. */
  listen(receive: FixReceiver): void;
  findObstacle(): Promise<LocationObstacle | null>;
  /** Starting twice and stopping twice are both harmless. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** True does not prove that fixes are coming. */
  isStarted(): Promise<boolean>;
}

interface Position {
  timestamp: number;
  coords: { latitude: number; longitude: number; accuracy: number | null; speed: number | null };
  mocked?: boolean;
}

/** Both keep centimetres. Further digits are noise, which does not compress and would double an upload. */
const DEGREE_PARTS = 1e7;
const METRE_PARTS = 100;

const rounded = (value: number, parts: number): number => Math.round(value * parts) / parts;

/** GPS counts only 1,024 weeks, so an old receiver dates its fixes that far back. No true fix is older than the app. */
const WEEK_ROLLOVER = { ms: 1024 * 7 * MS_PER_DAY, forDatesBeforeMs: Date.UTC(2020, 0) };

/** iOS gives fractions of a millisecond, and a negative speed when it knows none. */
export function toReportedFix({ timestamp, coords, mocked = false }: Position): ReportedFix {
  const { latitude, longitude, accuracy, speed } = coords;
  return {
    timeMs: Math.round(timestamp) + (timestamp < WEEK_ROLLOVER.forDatesBeforeMs ? WEEK_ROLLOVER.ms : 0),
    lat: rounded(latitude, DEGREE_PARTS),
    lon: rounded(longitude, DEGREE_PARTS),
    accuracyM: accuracy !== null && Number.isFinite(accuracy) ? rounded(accuracy, METRE_PARTS) : null,
    speedMps: speed !== null && Number.isFinite(speed) && speed >= 0 ? rounded(speed, METRE_PARTS) : null,
    mocked,
  };
}
