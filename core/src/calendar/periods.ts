import { lightFormat } from "date-fns/lightFormat";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { toBudapestClock } from "./budapest";

export const PERIODS = ["week", "month", "year", "all"] as const;
export type Period = (typeof PERIODS)[number];

const KEYS: Record<Period, (date: Date) => string> = {
  week: (date) => lightFormat(startOfISOWeek(date), "yyyy-MM-dd"),
  month: (date) => lightFormat(date, "yyyy-MM"),
  year: (date) => lightFormat(date, "yyyy"),
  all: () => "all",
};

/** Names the Budapest period of an instant: 2027-06-28 (a week, by its Monday), 2027-06, 2027 or "all". */
export function periodKey(period: Period, timeMs: number): string {
  // date-fns reads dates in the machine's own zone, so it gets Budapest's date as one of those.
  const { year, month, day } = toBudapestClock(timeMs);
  return KEYS[period](new Date(year, month - 1, day));
}
