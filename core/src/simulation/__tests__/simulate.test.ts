import { describe, expect, it } from "vitest";
import { pathAlongRoute, RECEPTION, simulateFixes } from "..";
import { metresBetween, offsetBy } from "../../geo";
import { BUNDLED_LAKES } from "../../lakes";

const home = { lat: 47.2, lon: 18.6 };
const walk = { path: [home, offsetBy(home, 1000, 0)], speedKmh: 3.6, startMs: 5000 };
const lengthOf = (line) => line.slice(1).reduce((sum, point, index) => sum + metresBetween(line[index], point), 0);

describe("simulated fixes", () => {
  it("keep the speed, stand at a stop and arrive at the end", () => {
    const fixes = simulateFixes({ ...walk, reception: RECEPTION.perfect, stops: [{ atM: 400, seconds: 120 }] });
    const metresAt = (second) => Math.round(metresBetween(home, fixes.at(second)!));
    expect([0, 100, 400, 519, 530, -1].map(metresAt)).toEqual([0, 100, 400, 400, 410, 1000]);
    expect(fixes[1120].timeMs).toBe(5000 + 1_120_000);
    expect(fixes.length).toBeLessThanOrEqual(1122);
  });

  it("are the same for a seed, and differ for the next", () => {
    expect(simulateFixes({ ...walk, seed: 7 })).toEqual(simulateFixes({ ...walk, seed: 7 }));
    expect(simulateFixes({ ...walk, seed: 8 })[0]).not.toEqual(simulateFixes({ ...walk, seed: 7 })[0]);
  });

  it("scatter as widely as their reception says, and mostly by slow drift", () => {
    const fixes = simulateFixes({
      ...walk,
      path: [home],
      stops: [{ atM: 0, seconds: 30_000 }],
      reception: RECEPTION.pocket,
    });
    const perAxisM = Math.sqrt(fixes.reduce((sum, fix) => sum + metresBetween(home, fix) ** 2, 0) / fixes.length / 2);
    expect(perAxisM / Math.hypot(6, 1.5)).toBeCloseTo(1, 1);
    expect(lengthOf(fixes) / fixes.length).toBeLessThan(4);
  });

  it("need a speed", () => {
    expect(() => simulateFixes({ ...walk, speedKmh: 0 })).toThrow(RangeError);
  });
});

it("a path along the route crosses the seam in either direction", () => {
  const { velence } = BUNDLED_LAKES;
  const forwards = pathAlongRoute(velence, { fromM: -303, lengthM: 700 });
  const backwards = pathAlongRoute(velence, { fromM: 397, lengthM: 700, backwards: true });
  expect(lengthOf(forwards)).toBeCloseTo(700, -1);
  expect(forwards).toContainEqual({ lat: velence.waypoints[0].lat, lon: velence.waypoints[0].lon });
  expect(metresBetween(backwards[0], forwards.at(-1)!)).toBeLessThan(0.01);
  expect(metresBetween(backwards.at(-1)!, forwards[0])).toBeLessThan(0.01);
});
