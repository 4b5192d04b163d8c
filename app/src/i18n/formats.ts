import { budapestAsUtc, budapestDayNumber, formatDuration } from "@lake-trail/core/calendar";
import type { Language } from ".";

export interface Formats {
  number(value: number, decimals: number): string;
  /** With the unit, and with two decimals unless told otherwise. */
  km(kilometres: number, decimals?: number): string;
  /** In metres below 1 km, and no finer than a GPS knows: "340 m", "2.4 km". */
  roughDistance(metres: number): string;
  /** A stated length or threshold, with only the decimals that it has: "204", "28.9". */
  stated(value: number): string;
  statedKm(kilometres: number): string;
  speed(kmh: number): string;
  /** As "5:42 min/km", or with a dash at a standstill. */
  pace(kmh: number): string;
  /** As hh:mm:ss. */
  duration(seconds: number): string;
  date(timeMs: number): string;
  /** As "16 Jun". */
  dayAndMonth(timeMs: number): string;
  numericDate(timeMs: number): string;
  time(timeMs: number): string;
  /** The time, with its day unless that is the day of `seenFromMs`: "14:05", "16 Jun, 14:05". */
  moment(timeMs: number, seenFromMs: number): string;
  dateTime(timeMs: number): string;
  /** With its year. */
  month(timeMs: number): string;
  /** Abbreviated. */
  weekday(timeMs: number): string;
}

const LOCALES: Record<Language, string> = { en: "en-GB", hu: "hu-HU" };
const NO_BREAK_SPACE = "\u00a0";

/** Intl formatters are slow to build and the readouts format every second, so each is built once. */
function once<Key, Value>(build: (key: Key) => Value): (key: Key) => Value {
  const built = new Map<Key, Value>();
  return (key) => {
    const value = built.get(key) ?? build(key);
    built.set(key, value);
    return value;
  };
}

/** Dates are in Budapest time, wherever the phone is. `Intl` only words them, so they agree with the server's days. */
export const formatsFor = once((language: Language): Formats => {
  const locale = LOCALES[language];
  const numbers = once(
    (decimals: number) =>
      new Intl.NumberFormat(locale, { minimumFractionDigits: decimals, maximumFractionDigits: decimals }),
  );
  const dates = (parts: Intl.DateTimeFormatOptions): Formats["date"] => {
    let built: Intl.DateTimeFormat | undefined;
    return (timeMs) =>
      (built ??= new Intl.DateTimeFormat(locale, { ...parts, timeZone: "UTC" })).format(budapestAsUtc(timeMs));
  };
  const withTime = (day: string, timeMs: number): string =>
    `${day}${language === "en" ? "," : ""} ${formats.time(timeMs)}`;
  const formats: Formats = {
    number: (value, decimals) => numbers(decimals).format(value),
    km: (kilometres, decimals = 2) => `${formats.number(kilometres, decimals)}${NO_BREAK_SPACE}km`,
    roughDistance(metres) {
      const rounded = Math.round(metres / 10) * 10;
      return rounded < 1000 ? `${rounded}${NO_BREAK_SPACE}m` : formats.km(metres / 1000, 1);
    },
    stated: (value) => formats.number(value, String(value).split(".")[1]?.length ?? 0),
    statedKm: (kilometres) => `${formats.stated(kilometres)}${NO_BREAK_SPACE}km`,
    speed: (kmh) => `${formats.number(kmh, 1)}${NO_BREAK_SPACE}km/h`,
    pace(kmh) {
      const seconds = Math.round(3600 / kmh);
      const figure = kmh > 0 ? `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}` : "–";
      return `${figure}${NO_BREAK_SPACE}min/km`;
    },
    duration: formatDuration,
    date: dates({ year: "numeric", month: "long", day: "numeric" }),
    dayAndMonth: dates({ month: "short", day: "numeric" }),
    numericDate: dates({ year: "2-digit", month: "2-digit", day: "2-digit" }),
    time: dates({ hour: "2-digit", minute: "2-digit" }),
    moment: (timeMs, seenFromMs) =>
      budapestDayNumber(timeMs) === budapestDayNumber(seenFromMs)
        ? formats.time(timeMs)
        : withTime(formats.dayAndMonth(timeMs), timeMs),
    dateTime: (timeMs) => withTime(formats.date(timeMs), timeMs),
    month: dates({ year: "numeric", month: "long" }),
    weekday: dates({ weekday: "short" }),
  };
  return formats;
});
