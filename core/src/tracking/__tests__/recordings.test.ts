import { existsSync, readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { readTrack } from "../../files";
import { BUNDLED_LAKES, routeOf } from "../../lakes";
import { progressOf } from "../../progress";
import { simulateFixes } from "../../simulation";
import { createTracker, measureFixes, type Mode, suggestEnd } from "..";

const folder = new URL("../../../../../shared/traces/", import.meta.url);
const text = (file: string) => readFileSync(new URL(file, folder), "utf8");
const recordings = (): { name: string; mode: Mode; group: string | null; truth_moving_s: number | null }[] =>
  JSON.parse(text("index.json"));

describe.skipIf(!existsSync(folder))("real recordings, where they lie beside the project", () => {
  it("reads a wheel-measured kilometre right, live and settled", () => {
    const fixes = readTrack(text("walk_wheel_normal1.csv"));
    const tracker = createTracker({ mode: "walk" });
    fixes.forEach((fix) => tracker.push(fix));
    for (const { distanceM, movingSeconds } of [tracker.read(fixes.at(-1)!.timeMs), tracker.measure()]) {
      expect(Math.abs(distanceM - 1000)).toBeLessThan(30);
      expect(Math.abs(movingSeconds - 762)).toBeLessThan(15);
    }
  });

  it("agrees with every known moving time within 1 %", () => {
    for (const { name, mode, truth_moving_s: truth } of recordings()) {
      if (truth === null) continue;
      const { movingSeconds } = measureFixes(readTrack(text(`${name}.csv`)), { mode });
      expect(Math.abs(movingSeconds - truth), name).toBeLessThanOrEqual(truth / 100);
    }
  });

  it("tells a slow drive in bike mode from every honest trip, wherever that ends", () => {
    const reason = (name: string, mode: Mode, share: number) => {
      const all = readTrack(text(`${name}.csv`));
      const fixes = all.slice(0, all.length * share);
      return suggestEnd(measureFixes(fixes, { mode }), fixes.at(-1)!.timeMs)?.reason;
    };
    expect(reason("fault_car_then_bike", "bike", 0.4)).toBe("vehicle");
    for (const { name, mode } of recordings().filter(({ group }) => group)) {
      expect(measureFixes(readTrack(text(`${name}.csv`)), { mode }).drives, name).toEqual([]);
      for (const share of [0.25, 0.5, 0.75, 1]) expect(reason(name, mode, share), name).not.toBe("vehicle");
    }
  }, 30_000);

  it.each(["balaton-ride", "balaton-race"])("completes %s by side ways alone, with every corridor at 150 m", (name) => {
    const { balaton } = BUNDLED_LAKES;
    const lake = { ...balaton, waypoints: balaton.waypoints.map((waypoint) => ({ ...waypoint, corridorM: 150 })) };
    const rows = text(`../lakes/rides/${name}.csv`).trim().split("\n").slice(1);
    const ring = rows.map((row) => row.split(",").map(Number)).map(([lat, lon]) => ({ lat, lon }));
    const fixes = simulateFixes({ path: [...ring, ring[0]], speedKmh: 22, startMs: 0 });
    const { coverage } = measureFixes(fixes, { mode: "bike", route: routeOf(lake) });
    expect(progressOf(lake, coverage).completed).toBe(true);
  });
});
