import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { budapestDate, fromBudapestClock, MS_PER_HOUR, periodAt, periodKey, PERIODS, toBudapestClock } from "..";

const intl = new Intl.DateTimeFormat("en", {
  timeZone: "Europe/Budapest",
  hourCycle: "h23",
  ...Object.fromEntries(["year", "month", "day", "hour", "minute"].map((field) => [field, "numeric"])),
});
const clockByIntl = (timeMs) =>
  Object.fromEntries(
    intl
      .formatToParts(timeMs)
      .filter(({ type }) => type !== "literal")
      .map(({ type, value }) => [type, Number(value)]),
  );
const instants = fc.integer({ min: Date.UTC(2000, 0, 1), max: Date.UTC(2060, 0, 1) });

describe("Budapest time", () => {
  it("agrees with Intl at any instant", () => {
    fc.assert(
      fc.property(instants, (timeMs) => void expect(toBudapestClock(timeMs)).toEqual(clockByIntl(timeMs))),
      { seed: 1, numRuns: 500 },
    );
  });

  it("agrees with Intl on both sides of every clock change", () => {
    for (let year = 2020; year <= 2050; year++) {
      for (const changeMs of [2, 9].flatMap((month) =>
        [25, 26, 27, 28, 29, 30, 31].map((day) => Date.UTC(year, month, day, 1)),
      )) {
        expect(toBudapestClock(changeMs - 1)).toEqual(clockByIntl(changeMs - 1));
        expect(toBudapestClock(changeMs)).toEqual(clockByIntl(changeMs));
      }
    }
  });

  it("goes from a wall clock to an instant that shows it", () => {
    fc.assert(
      fc.property(instants, (timeMs) => {
        const clock = toBudapestClock(timeMs);
        expect(toBudapestClock(fromBudapestClock(clock))).toEqual(clock);
      }),
      { seed: 2, numRuns: 500 },
    );
  });

  it("takes the first of autumn's two half past twos, and moves spring's missing one on", () => {
    const at = (month, day) => fromBudapestClock({ year: 2027, month, day, hour: 2, minute: 30 });
    expect(at(10, 31)).toBe(Date.parse("2027-10-31T02:30+02:00"));
    expect(at(3, 28)).toBe(Date.parse("2027-03-28T03:30+02:00"));
  });

  it("changes the date at Budapest's midnight", () => {
    const midnightMs = Date.parse("2027-07-01T00:00+02:00");
    expect([budapestDate(midnightMs - 1), budapestDate(midnightMs)]).toEqual(["2027-06-30", "2027-07-01"]);
  });
});

describe("periods", () => {
  const keysAt = (timeMs) => PERIODS.map((period) => periodKey(period, timeMs));

  it("starts a week on Monday, also after the 25-hour Sunday", () => {
    const mondayMs = Date.parse("2027-11-01T00:00+01:00");
    expect(keysAt(mondayMs - 1)).toEqual(["2027-10-25", "2027-10", "2027", "all"]);
    expect(keysAt(mondayMs)).toEqual(["2027-11-01", "2027-11", "2027", "all"]);
  });

  it("knows each period's first and last day", () => {
    expect(PERIODS.slice(0, 3).map((period) => periodAt(period, Date.parse("2028-02-29T23:59+01:00")))).toMatchObject([
      { firstDate: "2028-02-28", lastDate: "2028-03-05" },
      { firstDate: "2028-02-01", lastDate: "2028-02-29" },
      { firstDate: "2028-01-01", lastDate: "2028-12-31" },
    ]);
  });

  it("keeps a week whole over New Year", () => {
    const newYearMs = Date.parse("2027-01-01T00:00+01:00");
    expect(keysAt(newYearMs - MS_PER_HOUR)).toEqual(["2026-12-28", "2026-12", "2026", "all"]);
    expect(keysAt(newYearMs)).toEqual(["2026-12-28", "2027-01", "2027", "all"]);
  });
});
