import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { distancePerDay, totalsCountedOnce, withMovingTime } from "..";

const MINUTE_MS = 60_000;
const NOON_MS = Date.parse("2027-06-16T12:00:00+02:00");

/** One entry at the last second of each minute whose distance is above 0. */
function timelineOf(startMs: number, metresByMinute: number[]) {
  const timeline = [{ timeMs: startMs - 1000, distanceM: 0, movingSeconds: 0 }];
  metresByMinute.forEach((metres, minute) => {
    const { distanceM, movingSeconds } = timeline.at(-1)!;
    const timeMs = startMs + (minute + 1) * MINUTE_MS - 1000;
    if (metres > 0) timeline.push({ timeMs, distanceM: distanceM + metres, movingSeconds: movingSeconds + 60 });
  });
  return timeline;
}
const steady = (minutes: number, metres = 300) => Array(minutes).fill(metres);
const sum = (days) => days.reduce((metres, day) => metres + day.distanceM, 0);
const takenBy = (timelines) => timelines.reduce(withMovingTime, []);

describe("a session's distance per day", () => {
  it.each([
    ["2027-06-21T00:00+02:00", "2027-06-20", "2027-06-21"],
    ["2028-01-01T00:00+01:00", "2027-12-31", "2028-01-01"],
  ])("is split at %s", (midnight, before, after) => {
    const midnightMs = Date.parse(midnight);
    expect(distancePerDay(timelineOf(midnightMs - 10 * MINUTE_MS, steady(30)))).toEqual([
      { date: before, distanceM: 3000, reachedAtMs: midnightMs - 1000 },
      { date: after, distanceM: 6000, reachedAtMs: midnightMs + 20 * MINUTE_MS - 1000 },
    ]);
  });

  it("is nothing for a session without movement, or for a copy of a counted one", () => {
    const timeline = timelineOf(NOON_MS, steady(30));
    expect(distancePerDay([])).toEqual([]);
    expect(distancePerDay(timeline.slice(0, 1))).toEqual([]);
    expect(distancePerDay(timeline, takenBy([timeline]))).toEqual([]);
  });

  it("loses the part of a minute that another session shares", () => {
    const later = timelineOf(NOON_MS + 9.5 * MINUTE_MS, steady(10));
    expect(sum(distancePerDay(later, takenBy([timelineOf(NOON_MS, steady(10))])))).toBeCloseTo(9.5 * 300);
  });

  it("loses nothing to a phone that lay still meanwhile", () => {
    const onTheTable = timelineOf(NOON_MS, [100, ...steady(60, 0), 100]);
    expect(sum(distancePerDay(timelineOf(NOON_MS + 5 * MINUTE_MS, steady(30)), takenBy([onTheTable])))).toBe(9000);
  });
});

describe("sessions that overlap", () => {
  const session = fc.record({ start: fc.nat(40), moving: fc.array(fc.boolean(), { maxLength: 30 }) });

  it("count each minute of movement once, in whatever order they arrive", () => {
    fc.assert(
      fc.property(fc.array(session, { maxLength: 5 }), (sessions) => {
        const timelines = sessions.map(({ start, moving }) =>
          timelineOf(
            NOON_MS + start * MINUTE_MS,
            moving.map((moves) => (moves ? 300 : 0)),
          ),
        );
        const minutes = new Set(
          sessions.flatMap(({ start, moving }) => moving.flatMap((moves, at) => (moves ? [start + at] : []))),
        );
        const days = timelines.flatMap((timeline, index) =>
          distancePerDay(timeline, takenBy(timelines.slice(0, index))),
        );
        expect(sum(days)).toBeCloseTo(minutes.size * 300);
        expect(totalsCountedOnce(timelines)).toEqual({
          distanceM: minutes.size * 300,
          movingSeconds: minutes.size * 60,
        });
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});
