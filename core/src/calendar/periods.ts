import { endOfISOWeek } from "date-fns/endOfISOWeek";
import { endOfMonth } from "date-fns/endOfMonth";
import { endOfYear } from "date-fns/endOfYear";
import { lightFormat } from "date-fns/lightFormat";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfYear } from "date-fns/startOfYear";
import { toBudapestClock } from "./budapest";

export const PERIODS = ["week", "month", "year", "all"] as const;
type Period = (typeof PERIODS)[number];

interface PeriodSpan {
  /** 2027-06-28 (a week, by its Monday), 2027-06, 2027 or "all". */
  key: string;
  /** As 2027-06-30. */
  firstDate: string;
  lastDate: string;
}

const DATE = "yyyy-MM-dd";
const ALL_TIME: PeriodSpan = { key: "all", firstDate: "0000-01-01", lastDate: "9999-12-31" };
const CALENDAR = {
  week: { startOf: startOfISOWeek, endOf: endOfISOWeek, keyFormat: DATE },
  month: { startOf: startOfMonth, endOf: endOfMonth, keyFormat: "yyyy-MM" },
  year: { startOf: startOfYear, endOf: endOfYear, keyFormat: "yyyy" },
};

/** The Budapest period that holds an instant. */
export function periodAt(period: Period, timeMs: number): PeriodSpan {
  if (period === "all") return ALL_TIME;
  const { startOf, endOf, keyFormat } = CALENDAR[period];
  // date-fns reads dates in the machine's own zone, so it gets Budapest's date as one of those.
  const { year, month, day } = toBudapestClock(timeMs);
  const first = startOf(new Date(year, month - 1, day));
  return {
    key: lightFormat(first, keyFormat),
    firstDate: lightFormat(first, DATE),
    lastDate: lightFormat(endOf(first), DATE),
  };
}

export function periodKey(period: Period, timeMs: number): string {
  return periodAt(period, timeMs).key;
}
