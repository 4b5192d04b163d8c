export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

const WINTER_OFFSET_MS = MS_PER_HOUR;
const SUMMER_OFFSET_MS = 2 * MS_PER_HOUR;
const MARCH = 3;
const OCTOBER = 10;

/** What a calendar and a clock on a wall in Budapest show. */
interface WallClock {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  hour: number;
  minute: number;
}

/** Clocks in the EU change at 01:00 UTC on the last Sunday of the month. */
function clockChangeMs(year: number, month: number): number {
  const lastDay = new Date(Date.UTC(year, month, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * MS_PER_DAY;
}

/** Winter or summer time as it was last looked up. A tour asks for thousands of instants, and nearly all lie in one. */
let season = { fromMs: 0, untilMs: 0, offsetMs: 0 };

/** From the rule, since Hermes's `Intl` gives a zone's offset only as text, which differs from phone to phone. */
function seasonAt(timeMs: number): typeof season {
  const year = new Date(timeMs).getUTCFullYear();
  const [springMs, autumnMs] = [clockChangeMs(year, MARCH), clockChangeMs(year, OCTOBER)];
  if (timeMs < springMs)
    return { fromMs: clockChangeMs(year - 1, OCTOBER), untilMs: springMs, offsetMs: WINTER_OFFSET_MS };
  if (timeMs < autumnMs) return { fromMs: springMs, untilMs: autumnMs, offsetMs: SUMMER_OFFSET_MS };
  return { fromMs: autumnMs, untilMs: clockChangeMs(year + 1, MARCH), offsetMs: WINTER_OFFSET_MS };
}

function offsetMsAt(timeMs: number): number {
  if (!(timeMs >= season.fromMs && timeMs < season.untilMs)) season = seasonAt(timeMs);
  return season.offsetMs;
}

/** The instant at which UTC shows what Budapest shows at `timeMs`. Format it with `timeZone: "UTC"`. */
export function budapestAsUtc(timeMs: number): number {
  return timeMs + offsetMsAt(timeMs);
}

export function toBudapestClock(timeMs: number): WallClock {
  const shifted = new Date(budapestAsUtc(timeMs));
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

/**
 * The instant of a wall clock. Autumn's repeated hour means its first pass, and spring's skipped 02:30 means 03:30.
 * Fields may overflow, as in `Date.UTC`: month 13 is next January.
 */
export function fromBudapestClock({ year, month, day, hour, minute }: WallClock): number {
  const asUtcMs = Date.UTC(year, month - 1, day, hour, minute);
  const inSummerMs = asUtcMs - SUMMER_OFFSET_MS;
  return offsetMsAt(inSummerMs) === SUMMER_OFFSET_MS ? inSummerMs : asUtcMs - WINTER_OFFSET_MS;
}

/** Budapest calendar days since 1 January 1970. */
export function budapestDayNumber(timeMs: number): number {
  return Math.floor(budapestAsUtc(timeMs) / MS_PER_DAY);
}

/** As 2027-06-30. */
export function dateOfDayNumber(dayNumber: number): string {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, "yyyy-mm-dd".length);
}

/** As 2027-06-30. */
export function budapestDate(timeMs: number): string {
  return dateOfDayNumber(budapestDayNumber(timeMs));
}
