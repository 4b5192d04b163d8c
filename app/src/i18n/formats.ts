import { formatDuration } from "@lake-trail/core/calendar";
import type { Language } from ".";

export interface Formats {
  number(value: number, decimals: number): string;
  /** With the unit, and with two decimals unless told otherwise. */
  km(kilometres: number, decimals?: number): string;
  /** A stated length or threshold, with only the decimals that it has: "204", "28.9". */
  stated(value: number): string;
  statedKm(kilometres: number): string;
  speed(kmh: number): string;
  /** As hh:mm:ss. */
  duration(seconds: number): string;
  date(timeMs: number): string;
  /** As "16 Jun". */
  dayAndMonth(timeMs: number): string;
  numericDate(timeMs: number): string;
  time(timeMs: number): string;
  dateTime(timeMs: number): string;
  /** With its year. */
  month(timeMs: number): string;
  /** Abbreviated. */
  weekday(timeMs: number): string;
}

const LOCALES: Record<Language, string> = { en: "en-GB", hu: "hu-HU" };
const DATE: Intl.DateTimeFormatOptions = { year: "numeric", month: "long", day: "numeric" };
const DAY_AND_MONTH: Intl.DateTimeFormatOptions = { month: "short", day: "numeric" };
const NUMERIC_DATE: Intl.DateTimeFormatOptions = { year: "2-digit", month: "2-digit", day: "2-digit" };
const TIME: Intl.DateTimeFormatOptions = { hour: "2-digit", minute: "2-digit" };
const MONTH: Intl.DateTimeFormatOptions = { year: "numeric", month: "long" };
const WEEKDAY: Intl.DateTimeFormatOptions = { weekday: "short" };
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

/** Dates are in Budapest time, wherever the phone is. */
export const formatsFor = once((language: Language): Formats => {
  const locale = LOCALES[language];
  const numbers = once(
    (decimals: number) =>
      new Intl.NumberFormat(locale, { minimumFractionDigits: decimals, maximumFractionDigits: decimals }),
  );
  const dates = once(
    (parts: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, { ...parts, timeZone: "Europe/Budapest" }),
  );
  const formats: Formats = {
    number: (value, decimals) => numbers(decimals).format(value),
    km: (kilometres, decimals = 2) => `${formats.number(kilometres, decimals)}${NO_BREAK_SPACE}km`,
    stated: (value) => formats.number(value, String(value).split(".")[1]?.length ?? 0),
    statedKm: (kilometres) => `${formats.stated(kilometres)}${NO_BREAK_SPACE}km`,
    speed: (kmh) => `${formats.number(kmh, 1)}${NO_BREAK_SPACE}km/h`,
    duration: formatDuration,
    date: (timeMs) => dates(DATE).format(timeMs),
    dayAndMonth: (timeMs) => dates(DAY_AND_MONTH).format(timeMs),
    numericDate: (timeMs) => dates(NUMERIC_DATE).format(timeMs),
    time: (timeMs) => dates(TIME).format(timeMs),
    dateTime: (timeMs) => `${formats.date(timeMs)}${language === "en" ? "," : ""} ${formats.time(timeMs)}`,
    month: (timeMs) => dates(MONTH).format(timeMs),
    weekday: (timeMs) => dates(WEEKDAY).format(timeMs),
  };
  return formats;
});
