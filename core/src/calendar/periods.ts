import { budapestDate, budapestDayNumber, dateOfDayNumber } from "./budapest";

export const PERIODS = ["week", "month", "year", "all"] as const;
export type Period = (typeof PERIODS)[number];

/** Day 0, 1 January 1970, was a Thursday. */
const DAY_ZERO_DAYS_SINCE_MONDAY = 3;

/** Names the Budapest period of an instant: 2027-06-28 (a week, by its Monday), 2027-06, 2027 or "all". */
export function periodKey(period: Period, timeMs: number): string {
  switch (period) {
    case "week": {
      const day = budapestDayNumber(timeMs);
      return dateOfDayNumber(day - ((day + DAY_ZERO_DAYS_SINCE_MONDAY) % 7));
    }
    case "month":
      return budapestDate(timeMs).slice(0, "yyyy-mm".length);
    case "year":
      return budapestDate(timeMs).slice(0, "yyyy".length);
    case "all":
      return "all";
  }
}
