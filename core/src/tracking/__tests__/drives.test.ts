import { describe, expect, it } from "vitest";
import { BUNDLED_LAKES, routeOf, stepsIn } from "../../lakes";
import { RECEPTION } from "../../simulation";
import { createTracker, measureFixes, type Mode, suggestEnd, totalsAt } from "..";
import { Day, silent } from "./day";

const { tisza } = BUNDLED_LAKES;
const route = routeOf(tisza);
const SKIES = [RECEPTION.openSky, RECEPTION.pocket];

type Legs = (day: Day) => Day;

/** From a standstill to `topKmh`, gaining `gain` km/h a second, and on for `metres` in all. */
function pullAway(day: Day, topKmh: number, gain: number, metres: number) {
  for (let kmh = gain; kmh < topKmh; kmh += 2 * gain, metres -= kmh / 1.8) day.go(kmh / 1.8, kmh);
  return day.go(metres, topKmh);
}
const lights =
  (times: number, topKmh: number, gain: number, metres: number): Legs =>
  (day) =>
    day.repeat(times, () => pullAway(day, topKmh, gain, metres).stand(35));

function measured(legs: Legs, mode: Mode = "bike", reception = RECEPTION.openSky, every = 1) {
  const fixes = legs(new Day(1, reception, tisza, 0)).fixes(every);
  const result = measureFixes(fixes, { mode, route });
  const end = suggestEnd(result, fixes.at(-1)!.timeMs);
  const suggestedM = end?.reason === "vehicle" ? totalsAt(result.timeline, end.timeMs).distanceM : null;
  return { ...result, suggestedM, coveredM: stepsIn(result.coverage) * route.stepM };
}

describe("a drive is left out", () => {
  it.each<[string, number, Legs]>([
    [
      "between two rides, with lights and a night",
      10_000,
      (day) => lights(4, 50, 5, 1950)(day.go(6000, 20)).stand(3000, silent).resume().go(4000, 20),
    ],
    [
      "from the stop before its slow start",
      6000,
      (day) =>
        day
          .go(6000, 20)
          .stand(240)
          .repeat(5, () => day.go(500, 30).go(580, 35))
          .go(3000, 90),
    ],
    ["from the last stop before it", 6800, (day) => day.go(6000, 20).stand(900).go(800, 20).stand(90).go(6000, 52)],
    ["after a brisk ride with no stop between", 6000, (day) => day.go(6000, 30).go(6000, 52)],
    ["at the start of a session", 4000, (day) => day.go(6000, 52).go(1000, 32).stand(150).go(4000, 20)],
    [
      "through slow villages",
      2000,
      (day) =>
        day
          .go(2000, 20)
          .stand(90)
          .go(5500, 52)
          .repeat(3, () => day.go(1200, 33).go(2000, 52)),
    ],
    [
      "across holes",
      2000,
      (day) =>
        day
          .go(2000, 20)
          .repeat(3, () => day.go(2500, 52).go(1500, 52, silent))
          .go(500, 52),
    ],
    ["at 45 km/h, by how it pulls away", 2000, (day) => lights(4, 45, 5, 1200)(day.go(2000, 20).stand(90))],
  ])("%s", (_, rightM, legs) => {
    for (const every of [1, 5]) {
      const { distanceM, coveredM, drives, holes } = measured(legs, "bike", RECEPTION.openSky, every);
      expect(Math.abs(distanceM - rightM)).toBeLessThan(120);
      expect(Math.abs(coveredM - rightM)).toBeLessThan(120);
      expect(drives).toMatchObject([{ certain: true }]);
      expect(holes).toEqual([]);
    }
  });

  it("in run mode, as is a bike", () => {
    expect(measured((day) => day.go(2000, 10).stand(90).go(4500, 23), "run").distanceM).toBeCloseTo(2000, -2);
  });

  it("and its stretch can be ridden afterwards", () => {
    expect(measured((day) => day.go(6000, 52).stand(150).go(-6000, 20)).coveredM).toBeCloseTo(6000, -2);
  });

  it("and the screen says so, without adding it to the distance", () => {
    const tracker = createTracker({ mode: "bike", route });
    const readings = new Day(1, RECEPTION.openSky, tisza, 0)
      .go(2000, 20)
      .stand(90)
      .go(7000, 52)
      .stand(150)
      .go(3000, 20)
      .fixes()
      .map((fix) => (tracker.push(fix), tracker.read(fix.timeMs)));
    const statuses = readings.map(({ status }) => status).filter((status, at, all) => status !== all[at - 1]);
    expect(statuses).toEqual(["counting", "stopped", "counting", "mayBeDriving", "driving", "stopped", "counting"]);
    expect(readings.findLast(({ status }) => status === "driving")!.distanceM).toBeLessThan(3200);
    expect(readings.at(-1)!.distanceM).toBeCloseTo(5000, -2);
    expect(Math.abs(readings.at(-1)!.movingSeconds - 900)).toBeLessThan(10);
  });
});

it("keeps five minutes at 50 km/h, and suggests cutting them", () => {
  const { distanceM, suggestedM, drives } = measured((day) => day.go(6000, 20).go(4170, 50).stand(1500));
  expect(distanceM).toBeCloseTo(10_170, -2.3);
  expect(suggestedM).toBeCloseTo(6000, -2.3);
  expect(drives).toMatchObject([{ certain: false }]);
});

it.each<[string, Mode, Legs]>([
  ["a club ride with lights", "bike", lights(6, 40, 2.5, 2500)],
  ["a club ride with sprints", "bike", (day) => day.repeat(5, () => day.go(3000, 38).go(500, 53))],
  ["a time trial", "bike", (day) => pullAway(day, 45, 1, 15_000)],
  ["an e-bike in town", "bike", lights(10, 25, 5, 400)],
  ["a speed e-bike with lights", "bike", lights(6, 45, 2, 2000)],
  ["descents from slow crests", "bike", (day) => day.repeat(4, () => pullAway(day.go(400, 8), 56, 3, 2400))],
  ["a fast half marathon", "run", (day) => day.go(15_000, 20.5)],
  ["intervals", "run", (day) => day.repeat(8, () => day.go(1000, 22.5).go(250, 8))],
])("takes no metre from %s", (_, mode, legs) => {
  for (const reception of SKIES) {
    expect(measured(legs, mode, reception).drives.filter(({ certain }) => certain)).toEqual([]);
  }
});
