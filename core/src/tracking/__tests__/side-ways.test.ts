import { describe, expect, it } from "vitest";
import { routeOf, stepsIn } from "../../lakes";
import { createTracker, measureFixes } from "..";
import { at, Day, lakeOf, silent, squareOf } from "./day";

const route = routeOf(lakeOf(squareOf(20_000)));
const bike = { mode: "bike", route } as const;

/** Each point is metres outside the route's first side, and metres along it. */
const way = (...points: number[][]) => points.map(([off, along]) => at([-off, along]));
const ride = (...points: number[][]) => new Day(1).follow(way(...points), 20);
const coveredM = (day: Day, every = 1) => stepsIn(measureFixes(day.fixes(every), bike).coverage) * route.stepM;
const street = (offM: number, lengthM: number) =>
  ride([0, 500], [0, 1000], [offM, 1000], [offM, 1000 + lengthM], [0, 1000 + lengthM], [0, 1500 + lengthM]);

function readingAfter(day: Day) {
  const tracker = createTracker(bike);
  const fixes = day.fixes();
  fixes.forEach((fix) => tracker.push(fix));
  return tracker.read(fixes.at(-1)!.timeMs);
}

describe("a side way", () => {
  it.each([
    [300, 400, 1],
    [700, 5000, 1],
    [700, 5000, 30],
    [1100, 9900, 1],
  ])("%i m off and %i m long covers the route, with a fix every %i s", (offM, lengthM, every) => {
    expect(Math.abs(coveredM(street(offM, lengthM), every) - (1000 + lengthM))).toBeLessThan(30);
  });

  it.each([
    ["over 1 km from the corridor", 1200, 2000],
    ["over 10 km long", 300, 10_200],
  ])("%s covers nothing", (_, offM, lengthM) => {
    expect(Math.abs(coveredM(street(offM, lengthM)) - 1000)).toBeLessThan(30);
  });

  it("covers nothing until it is back, and is dated then", () => {
    const day = () => ride([0, 500], [0, 1000], [400, 1000], [400, 3000]);
    expect(Math.abs(coveredM(day()) - 500)).toBeLessThan(30);
    const turnMs = day().fixes().at(-1)!.timeMs;
    const { coverage } = measureFixes(
      day()
        .follow(way([400, 3000], [0, 3000]), 20)
        .fixes(),
      bike,
    );
    const beside = coverage.filter(({ fromIndex }) => fromIndex * route.stepM > 900);
    expect(Math.min(...beside.map(({ fromMs }) => fromMs))).toBeGreaterThan(turnMs);
  });

  it("covers no peninsula whose neck it crosses", () => {
    const lake = lakeOf([[0, 0], [0, 1700], [-1500, 1700], [-1500, 2300], [0, 2300], ...squareOf(4000).slice(1)]);
    const { coverage } = measureFixes(ride([0, 1000], [0, 3000]).fixes(), { mode: "bike", route: routeOf(lake) });
    expect(stepsIn(coverage) * routeOf(lake).stepM).toBeLessThan(1450);
  });

  const withBreak = (change: (day: Day) => Day, restartM: number) =>
    change(ride([0, 500], [0, 1000], [400, 1000], [400, 2000])).follow(
      way([400, restartM], [400, 4000], [0, 4000], [0, 4500]),
      20,
    );

  it.each<[string, (day: Day) => Day, number, number]>([
    ["a pause that resumes nearby", (day) => day.stand(3600, silent).resume(), 2150, 4000],
    ["a pause that resumes further on", (day) => day.stand(3600, silent).resume(), 2250, 1000],
    ["lunch without a signal", (day) => day.stand(5000, silent), 2000, 4000],
    ["a short hole", (day) => day.stand(180, silent), 3000, 4000],
    ["a long hole", (day) => day.stand(360, silent), 3000, 1000],
    ["a minute of fixes in another county", (day) => day.stand(60, () => ({ lat: 47.5, lon: 18.9 })), 2300, 4000],
  ])("with %s", (_, change, restartM, expectedM) => {
    expect(Math.abs(coveredM(withBreak(change, restartM)) - expectedM)).toBeLessThan(30);
  });

  it("is named live, with whether it will count", () => {
    const out = (offM: number) => ride([0, 500], [0, 1000], [offM, 1000]);
    expect(readingAfter(out(100))).toMatchObject({ status: "counting", sideWay: null });
    expect(readingAfter(out(700))).toMatchObject({ status: "offRoute", sideWay: "willCount" });
    expect(readingAfter(out(1300))).toMatchObject({ status: "offRoute", sideWay: "tooFar" });
    expect(readingAfter(out(1300).follow(way([1300, 1000], [400, 1500]), 20)).sideWay).toBe("tooFar");
    expect(readingAfter(out(400).follow(way([400, 1000], [400, 11_500]), 20)).sideWay).toBe("tooFar");
    expect(readingAfter(ride([400, 500], [400, 1000]))).toMatchObject({ status: "offRoute", sideWay: null });
  });
});
