import { describe, expect, it } from "vitest";
import { type Lake, mergeSpans, routeOf, stepsIn } from "../../lakes";
import { RECEPTION } from "../../simulation";
import { measureFixes } from "..";
import { at, Day, lakeOf, route, squareOf, START_MS, velence } from "./day";

const SQUARE = squareOf(4000);

function coveredM(lake: Lake, way: number[][], every = 1) {
  const fixes = new Day(1).follow(way.map(at), 20).fixes(every);
  return stepsIn(measureFixes(fixes, { mode: "bike", route: routeOf(lake) }).coverage) * routeOf(lake).stepM;
}

describe("coverage", () => {
  it.each([
    [150, 130],
    [800, 750],
  ])("rounds the inner corners of a %i m corridor from %i m inside", (corridorM, m) => {
    const way = [
      [m, 2000],
      [m, 4000 - m],
      [4000 - m, 4000 - m],
      [4000 - m, m],
      [m, m],
      [m, 2100],
    ];
    expect(coveredM(lakeOf(SQUARE, corridorM), way)).toBeCloseTo(16_000, -1);
  });

  it.each([1, 60])("gives nothing for a peninsula whose neck is crossed, with a fix every %i s", (every) => {
    const lake = lakeOf([[0, 0], [0, 1900], [-1500, 1900], [-1500, 2100], [0, 2100], ...SQUARE.slice(1)]);
    expect(
      coveredM(
        lake,
        [
          [0, 1000],
          [0, 3000],
        ],
        every,
      ),
    ).toBeLessThan(1850);
  });

  it.each([1, 30])("covers both passes of a dead end that shares one street, with a fix every %i s", (every) => {
    const spur = [
      [0, 2000],
      [-1500, 2000],
      [0, 2003],
    ];
    const lake = lakeOf([[0, 0], ...spur, ...SQUARE.slice(1)]);
    expect(coveredM(lake, [[0, 1000], ...spur, [0, 3000]], every)).toBeGreaterThan(every > 1 ? 4800 : 4950);
  });

  it.each([1, -1])("crosses the seam in direction %i", (direction) => {
    const day = new Day(1, RECEPTION.perfect, velence, -direction * 30 * route.stepM).go(
      direction * 60 * route.stepM,
      5,
    );
    expect(mergeSpans(measureFixes(day.fixes(), { mode: "walk", route }).coverage)).toEqual([
      { fromIndex: 0, toIndex: 30 },
      { fromIndex: route.stepCount - 30, toIndex: route.stepCount },
    ]);
  });

  it.each([1, -1])("keeps when each place was first passed in direction %i", (direction) => {
    const day = new Day(1, RECEPTION.perfect, velence, 600 * route.stepM)
      .go(direction * 900, 3.6)
      .go(-direction * 900, 3.6);
    const { coverage } = measureFixes(day.fixes(), { mode: "walk", route });
    expect(stepsIn(coverage)).toBeGreaterThan(87);
    const missS = (index: number, timeMs: number) =>
      Math.abs((timeMs - START_MS) / 1000 - Math.abs(index - 600) * route.stepM);
    for (const { fromIndex, fromMs, toIndex, toMs } of coverage) {
      expect(Math.max(missS(fromIndex, fromMs), missS(toIndex, toMs))).toBeLessThan(15);
    }
  });
});
