import { describe, expect, it } from "vitest";
import { RECEPTION } from "../../simulation";
import { createTracker, type LiveReading, type Mode } from "..";
import { Day, route, shifted, silent, START_MS, weak } from "./day";

/** What the screen would show each second. */
function watch(day: Day, mode: Mode = "walk", every = 1): LiveReading[] {
  const tracker = createTracker({ mode, route });
  const fixes = day.fixes(every);
  const readings = [];
  for (let nowMs = START_MS, next = 0; next < fixes.length; nowMs += 1000) {
    if (fixes[next].timeMs === nowMs) tracker.push(fixes[next++]);
    readings.push(tracker.read(nowMs));
  }
  return readings;
}

const changes = (readings: LiveReading[]) =>
  readings.map(({ status }) => status).filter((status, index, all) => status !== all[index - 1]);

describe.each([1, 2, 3, 4, 5])("the live readouts, seed %i", (seed) => {
  const walk = () => new Day(seed).go(300, 5);

  it("show a steady walk's speed, and a distance that moves smoothly", () => {
    const readings = watch(new Day(seed).go(1000, 5));
    const steady = readings.slice(20);
    expect(steady.reduce((sum, { speedKmh }) => sum + Math.abs(speedKmh - 5), 0) / steady.length).toBeLessThan(0.5);

    const gainsInTenSeconds = steady.slice(10).map(({ distanceM }, index) => distanceM - steady[index].distanceM);
    expect(Math.min(...gainsInTenSeconds)).toBeGreaterThan(0);
    expect(Math.max(...gainsInTenSeconds)).toBeLessThan(30);
    expect(readings.map(({ movingSeconds }) => movingSeconds)).toEqual(readings.map((_, second) => second));
  });

  it("step the clock back once a stop passes a minute, and do not creep", () => {
    const readings = watch(walk().stand(900));
    expect(readings[216 + 50]).toMatchObject({ status: "counting", movingSeconds: 266 });
    expect(readings[216 + 75]).toMatchObject({ status: "stopped", speedKmh: 0 });
    expect(Math.abs(readings[216 + 75].movingSeconds - 216)).toBeLessThan(6);
    expect(Math.abs(readings.at(-1)!.lastMovementMs! - START_MS - 216_000)).toBeLessThan(6000);
    expect(readings.at(-1)!.distanceM - readings[216 + 5].distanceM).toBeLessThan(5);
  });

  it.each<[string, () => LiveReading[], string[]]>([
    ["a stop of 50 s", () => watch(walk().stand(50).go(100, 5)), []],
    [
      "lunch in a pocket",
      () => watch(new Day(seed, RECEPTION.pocket).go(300, 5).stand(1800).go(100, 5)),
      ["stopped", "counting"],
    ],
    ["a brisk walk in a pocket", () => watch(new Day(seed, RECEPTION.pocket).go(2000, 8.5)), []],
    ["one outlier", () => watch(walk().stand(1, shifted(3000, 0)).go(100, 5)), []],
    ["a fix every 10 s", () => watch(walk(), "walk", 10), []],
    ["every other fix too poor", () => watch(walk().go(300, 5, (_, index) => (index % 2 ? weak() : {}))), []],
    ["a weak signal", () => watch(walk().go(100, 5, weak).go(100, 5)), ["weakSignal", "counting"]],
    ["no signal", () => watch(walk().go(100, 5, silent).go(100, 5)), ["waiting", "counting"]],
    [
      "a bus with stops",
      () =>
        watch(
          walk()
            .repeat(4, (day) => day.go(600, 40).stand(35))
            .go(200, 5),
        ),
      ["tooFast", "counting"],
    ],
    [
      "a detour",
      () =>
        watch(
          walk().roam(
            [
              [330, -220],
              [-330, 220],
            ],
            5,
          ),
        ),
      ["offRoute", "counting"],
    ],
  ])("name %s without flicker", (_, readings, expected) => {
    expect(changes(readings())).toEqual(["counting", ...expected]);
  });

  it("add next to nothing on a train", () => {
    const readings = watch(walk().go(3000, 70));
    expect(readings.at(-1)).toMatchObject({ status: "tooFast", speedKmh: expect.closeTo(70, -1) });
    expect(readings.at(-1)!.distanceM).toBeLessThan(325);
    expect(Math.abs(readings.at(-1)!.movingSeconds - 216)).toBeLessThan(4);
  });

  it("say how far off the route one is, and count on", () => {
    const { offRouteM, distanceM } = watch(walk().roam([[330, -220]], 5)).at(-1)!;
    expect(Math.abs(offRouteM! - 390)).toBeLessThan(40);
    expect(Math.abs(distanceM - 697)).toBeLessThan(25);
  });
});

it("waits for the first fix", () => {
  expect(createTracker({ mode: "run" }).read(START_MS)).toMatchObject({
    status: "waiting",
    distanceM: 0,
    movingSeconds: 0,
    position: null,
  });
});

it("hands out the same covered list until it changes", () => {
  const readings = watch(new Day(1).go(300, 5).go(-200, 5));
  expect(readings[100].covered).not.toBe(readings[200].covered);
  expect(readings[270].covered).toBe(readings.at(-1)!.covered);
});
