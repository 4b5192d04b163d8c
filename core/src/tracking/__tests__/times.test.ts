import { describe, expect, it } from "vitest";
import { RECEPTION } from "../../simulation";
import { measureFixes, segmentAt, totalsAt } from "..";
import { Day, START_MS } from "./day";

describe("segmentAt", () => {
  const pauses = [
    { fromMs: 10, toMs: 20 },
    { fromMs: 30, toMs: null },
  ];

  it.each([
    [5, 0],
    [10, 0],
    [11, null],
    [20, 1],
    [30, 1],
    [99, null],
  ])("puts %i in segment %s", (timeMs, segment) => {
    expect(segmentAt(timeMs, pauses)).toBe(segment);
  });
});

describe("totalsAt", () => {
  const day = new Day(1, RECEPTION.perfect).go(500, 3.6).stand(1000).go(500, 3.6);
  const { timeline } = measureFixes(day.fixes(), { mode: "walk" });

  it.each([
    [-60, 0],
    [0, 0],
    [123, 123],
    [500, 500],
    [1400, 500],
    [1510, 510],
    [2000, 1000],
    [9000, 1000],
  ])("after %i s of a walk with a long rest gives %i m and s", (seconds, expected) => {
    const { distanceM, movingSeconds } = totalsAt(timeline, START_MS + seconds * 1000);
    expect(Math.abs(distanceM - expected)).toBeLessThan(3);
    expect(Math.abs(movingSeconds - expected)).toBeLessThan(3);
  });

  it("is zero for a session that never moved", () => {
    expect(totalsAt([], 5)).toEqual({ timeMs: 5, distanceM: 0, movingSeconds: 0 });
  });
});
