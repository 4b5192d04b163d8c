import { expect, test } from "vitest";
import { MAX_POINTS_PER_SESSION, needsNewSession, takePoints } from "..";
import { MS_PER_DAY } from "../../calendar";

/** A minute before midnight in Budapest, so that the session touches as many days as it can. */
const startedAtMs = Date.parse("2027-03-01T22:59:00Z");

test("a phone starts a new session in time for a late fix to be taken on the day after", () => {
  const times = [startedAtMs];
  const nextMs = () => startedAtMs + 120_000 + (times.length - 1) * MS_PER_DAY;
  while (!needsNewSession({ startedAtMs, pointCount: times.length }, [{ timeMs: nextMs() }])) times.push(nextMs());
  const send = () => {
    const upload: any = { fromSeq: 0, cutAtMs: null, points: times.map((timeMs, seq) => ({ seq, timeMs })) };
    return takePoints(upload, { nextSeq: 0, pointCount: 0, days: [], points: [] }, nextMs());
  };
  times.push(nextMs());
  expect(send().days).toHaveLength(60);
  times.push(nextMs());
  expect(send).toThrow(/at most 60 days/);
});

test("it does so too before the limit on points", () => {
  const batch = Array(10).fill({ timeMs: startedAtMs });
  expect(needsNewSession({ startedAtMs, pointCount: MAX_POINTS_PER_SESSION - 1010 }, batch)).toBe(false);
  expect(needsNewSession({ startedAtMs, pointCount: MAX_POINTS_PER_SESSION - 1009 }, batch)).toBe(true);
});
