import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { evaluateTour, journeyOf, medalsReached, tourDays } from "..";
import { budapestDate, MS_PER_DAY, MS_PER_HOUR } from "../../calendar";
import { metresBetween, offsetBy } from "../../geo";
import { BUNDLED_LAKES, distanceToRoute, routeOf, vertexAt } from "../../lakes";
import { progressOf } from "../../progress";
import { pathAlongRoute, RECEPTION, simulateFixes } from "../../simulation";
import { measureFixes } from "../../tracking";

const lake = BUNDLED_LAKES.velence;
const route = routeOf(lake);
const LAP_M = route.stepCount * route.stepM;
const MORNING_MS = Date.parse("2027-06-01T09:00+02:00");
const SPEED_MPS = 5;
/** Metres along the route. */
const [GARDONY_M, SUKORO_M] = [16_500, 7_200];

function ride(path, startMs = MORNING_MS) {
  const fixes = simulateFixes({
    path,
    speedKmh: SPEED_MPS * 3.6,
    startMs,
    reception: RECEPTION.perfect,
    intervalSeconds: 2,
  });
  return measureFixes(fixes, { mode: "bike", route });
}
const along = (fromM, lengthM, backwards = false) => pathAlongRoute(lake, { fromM, lengthM, backwards });
const evaluate = (measurements, more = {}) =>
  evaluateTour({ lake, mode: "bike", name: "Kiss Anna", measurements, ...more });
const expectNear = (value, wanted, slack) => expect(Math.abs(value - wanted)).toBeLessThanOrEqual(slack);

it("a tour without sessions has nothing", () => {
  expect(evaluate([])).toMatchObject({ coveredKm: 0, distanceM: 0, movingSeconds: 0, medals: [], certificate: null });
});

it("a lap stays whole when a new route adds a loop that it never went round", () => {
  const loop = [offsetBy(lake.waypoints[0], 0, 4000), offsetBy(lake.waypoints[0], 300, 4000)];
  const longer = {
    ...lake,
    routeVersion: lake.routeVersion + 1,
    waypoints: [...lake.waypoints, lake.waypoints[0], ...loop],
  };
  const lap = ride(along(200, LAP_M - 400));
  const tour = evaluate([lap], { lake: longer, earlierLakes: [lake] });
  expect(progressOf(longer, tour.covered).completed).toBe(false);
  expect(tour).toMatchObject({
    percent: 100,
    certificate: evaluate([lap]).certificate,
    medals: evaluate([lap]).medals,
  });
});

it("a medal only just earned stays earned when a new route makes its stretch a smaller share", () => {
  const loop = [offsetBy(lake.waypoints[0], 0, -4000), offsetBy(lake.waypoints[0], 300, -4000)];
  const longer = {
    ...lake,
    routeVersion: lake.routeVersion + 1,
    waypoints: [...lake.waypoints, lake.waypoints[0], ...loop],
  };
  const tour = evaluate([ride(along(SUKORO_M, 3000))], { lake: longer, earlierLakes: [lake] });
  expect(tour.coveredKm).toBeLessThan(2.89);
  expect(tour.medals).toHaveLength(1);
});

describe.each([false, true])("a lap in one day from Gárdony, backwards %s", (backwards) => {
  const tour = evaluate([ride(along(GARDONY_M, LAP_M, backwards))]);

  it("dates each medal by when its distance was reached, and the fifth by completion", () => {
    const shares = [2.89 / 28.9, 7.2 / 28.9, 0.5, 21.7 / 28.9, 0.98];
    expect(tour.medals).toHaveLength(5);
    tour.medals.forEach(({ reachedAtMs }, index) => {
      expectNear(reachedAtMs, MORNING_MS + ((shares[index] * LAP_M) / SPEED_MPS) * 1000, 20_000);
    });
    expect(tour.completedAtMs).toBe(tour.medals[4].reachedAtMs);
  });

  it("has one day line, from its start back to it", () => {
    const { days, start, ...facts } = tour.certificate!;
    expect(facts).toMatchObject({ name: "Kiss Anna", lakeId: "velence", mode: "bike", routeLengthKm: 28.9 });
    expect(days).toMatchObject([
      { date: "2027-06-01", fromTown: "Gárdony", toTown: "Gárdony", coveredKm: tour.coveredKm },
    ]);
    expect(days[0].lines).toHaveLength(1);
    expect(metresBetween(start, vertexAt(route, Math.round(GARDONY_M / route.stepM)))).toBeLessThan(30);
  });
});

it("names each day's ends in the direction travelled, also across the seam", () => {
  const northShoreM = GARDONY_M - SUKORO_M;
  const { days } = evaluate([
    ride(along(GARDONY_M, northShoreM, true)),
    ride(along(SUKORO_M, LAP_M - northShoreM, true), MORNING_MS + MS_PER_DAY),
  ]).certificate!;
  expect(days.map(({ date, fromTown, toTown, lines }) => [date, fromTown, toTown, lines.length])).toEqual([
    ["2027-06-01", "Gárdony", "Sukoró", 1],
    ["2027-06-02", "Sukoró", "Gárdony", 1],
  ]);
});

it("splits a night ride at Budapest's midnight", () => {
  const { days } = evaluate([ride(along(0, LAP_M), Date.parse("2027-12-31T23:30+01:00"))]).certificate!;
  expect(days.map(({ date }) => date)).toEqual(["2027-12-31", "2028-01-01"]);
  expectNear(days[0].coveredKm, (9000 / LAP_M) * lake.routeLengthKm, 0.1);
});

it("gives forty days of scattered pieces a line each, and a repeat one that covers nothing", () => {
  const pieceM = LAP_M / 40;
  const pieces = Array.from({ length: 40 }, (_, day) =>
    ride(along(((day * 17) % 40) * pieceM - 30, pieceM + 60), MORNING_MS + 2 * day * MS_PER_DAY),
  );
  const { days } = evaluate([...pieces, ride(along(100, 400), MORNING_MS + MS_PER_DAY)]).certificate!;
  const [repeat] = days.splice(1, 1);
  expect(repeat).toMatchObject({ date: "2027-06-02", fromTown: "Pákozd", coveredKm: 0, lines: [] });
  expectNear(repeat.distanceM, 400, 20);
  expect(days.map(({ date }) => date)).toEqual(pieces.map(({ timeline }) => budapestDate(timeline[0].timeMs)));
  for (const day of days) expectNear(day.coveredKm, 28.9 / 40, 0.1);
  expect(days.flatMap((day) => day.lines)).toHaveLength(40);
});

it("counts the way from the door but not the way home, and draws neither", () => {
  const lap = along(SUKORO_M, LAP_M);
  const door = offsetBy(lap[0], 2000, -800);
  const tour = evaluate([ride([door, ...lap, door])]);
  const { distanceM, movingSeconds, start, outline, days } = tour.certificate!;
  const accessM = metresBetween(door, lap[0]);
  expectNear(tour.distanceM, LAP_M + 2 * accessM, 300);
  expectNear(distanceM, LAP_M + accessM, 300);
  expectNear(movingSeconds, (LAP_M + accessM) / SPEED_MPS, 60);
  for (const point of [start, ...outline, ...days[0].lines.flat()])
    expect(distanceToRoute(route, point)).toBeLessThan(7);
});

it("takes a session whole, as its summary does, when it ends within a kilometre of the last new stretch", () => {
  const lap = ride(along(SUKORO_M, LAP_M + 900));
  const figures = { distanceM: Math.round(lap.distanceM / 10) * 10, movingSeconds: lap.movingSeconds };
  expect(evaluate([lap]).certificate).toMatchObject({ ...figures, days: [figures] });
  expectNear(evaluate([ride(along(SUKORO_M, LAP_M + 1100))]).certificate!.distanceM, lap.distanceM - 900, 50);
});

it("tells when a lap began and ended, which way it went and through which towns", () => {
  const lapOf = (backwards) => evaluate([ride(along(SUKORO_M - 2000, LAP_M, backwards))]).certificate!.lap!;
  // The route runs eastwards along the north shore.
  const towns = ["Sukoró", "Velence", "Gárdony", "Agárd", "Pákozd"];
  expect(lapOf(false)).toMatchObject({ direction: "clockwise", towns, bridgedM: 0 });
  expect(lapOf(true)).toMatchObject({ direction: "anticlockwise", towns: towns.toReversed() });
  expectNear(lapOf(true).startedAtMs, MORNING_MS, 5000);
  expectNear(lapOf(true).endedAtMs, MORNING_MS + (LAP_M / SPEED_MPS) * 1000, 20_000);
  const halves = [ride(along(0, LAP_M / 2)), ride(along(0, LAP_M / 2, true), MORNING_MS + MS_PER_DAY)];
  expect(evaluate(halves).certificate!.lap!.direction).toBe("both");
});

it("says how much was bridged, unless another phone earned that time", () => {
  const plan = { speedKmh: SPEED_MPS * 3.6, startMs: MORNING_MS, reception: RECEPTION.perfect, intervalSeconds: 2 };
  const fixes = simulateFixes({ ...plan, path: along(0, LAP_M) });
  const lap = measureFixes(fixes.toSpliced(1000, 300), { mode: "bike", route });
  expectNear(evaluate([lap]).certificate!.lap!.bridgedM, 600 * SPEED_MPS, 50);
  expect(evaluate([lap]).certificate!.lap!.bridgedM).toBe(lap.holes[0].distanceM);
  expectNear(evaluate([lap, ride(along(0, LAP_M), MORNING_MS - 700)]).certificate!.lap!.bridgedM, 0, 20);
});

it("an unfinished tour has days too, also off the route", () => {
  const door = offsetBy(along(SUKORO_M, 10)[0], 4000, 0);
  const sessions = [ride([door, offsetBy(door, 1500, 0)]), ride(along(SUKORO_M, 9300), MORNING_MS + MS_PER_DAY)];
  expect(tourDays({ lake, measurements: [] })).toEqual([]);
  expect(tourDays({ lake, measurements: sessions })).toMatchObject([
    {
      date: "2027-06-01",
      fromTown: null,
      toTown: null,
      distanceM: 1500,
      movingSeconds: sessions[0].movingSeconds,
      covered: [],
    },
    { date: "2027-06-02", fromTown: "Sukoró", toTown: "Gárdony", covered: evaluate(sessions).covered },
  ]);
});

it("days are the sum of what their sessions' summaries show, also across midnight", () => {
  // Each session takes two hours, so the third of them runs into the second day.
  const hours = [0, 5, 14, 24, 48, 53];
  const decimetres = fc.array(fc.integer({ min: 1000, max: 400_000 }), { minLength: 6, maxLength: 6 });
  const agrees = (lengths: number[]) => {
    const measurements = lengths.map((length, index) => ({
      routeVersion: lake.routeVersion,
      coverage: [],
      timeline: [0, 1, 2, 3].map((third) => ({
        timeMs: MORNING_MS + hours[index] * MS_PER_HOUR + third * 2_400_000,
        distanceM: Math.round((length * third) / 3) / 10,
        movingSeconds: third * 2400,
      })),
    }));
    const summaries = (shown: number[]) => shown.reduce((sum, length) => sum + Math.round(length / 100) * 10, 0);
    const [first, second, third] = tourDays({ lake, measurements });
    expect(first.distanceM + second.distanceM).toBe(summaries(lengths.slice(0, 4)));
    expect(third.distanceM).toBe(summaries(lengths.slice(4)));
  };
  fc.assert(fc.property(decimetres, agrees), { seed: 4, numRuns: 200 });
});

it("a day's line never leads from a town to itself", () => {
  const kindOf = (fromTown, toTown, coveredKm) =>
    journeyOf([{ date: "2027-06-01", fromTown, toTown, coveredKm, lines: [] }], 28.9).kind;
  expect(kindOf("Agárd", "Pákozd", 9)).toBe("oneWay");
  expect(kindOf("Pákozd", "Pákozd", 28)).toBe("roundTrip");
  expect(kindOf("Pákozd", "Pákozd", 1)).toBe("near");
  expect(kindOf("", "", 0)).toBe("offRoute");
});

it("counts a lap recorded on two phones once", () => {
  const lap = ride(along(0, LAP_M));
  const both = evaluate([lap, ride(along(0, LAP_M), MORNING_MS + 700)]);
  expectNear(both.distanceM, lap.distanceM, 50);
  expectNear(both.certificate!.movingSeconds, lap.movingSeconds, 10);
});

describe("after a route update", () => {
  const updated = { ...lake, routeVersion: lake.routeVersion + 1, waypoints: lake.waypoints.toReversed() };
  const half = ride(along(1000, LAP_M / 2 + 100));

  it("carries the sessions of the old one over", () => {
    const [before, after] = [evaluate([half]), evaluate([half], { lake: updated, earlierLakes: [lake] })];
    expectNear(after.coveredKm, before.coveredKm, 0.03);
    expect(after.medals).toHaveLength(3);
    after.medals.forEach(({ reachedAtMs }, index) => expectNear(reachedAtMs, before.medals[index].reachedAtMs, 10_000));
  });

  it("refuses to read old indices as new ones", () => {
    expect(() => evaluate([half], { lake: updated })).toThrow(
      `Route version ${lake.routeVersion} of velence is needed`,
    );
  });
});

describe("whatever the sessions", () => {
  const session = fc
    .record({
      fromIndex: fc.nat(route.stepCount - 1),
      steps: fc.integer({ min: 1, max: 3000 }),
      day: fc.nat(5),
      backwards: fc.boolean(),
    })
    .map(({ fromIndex, steps, day, backwards }) => {
      const toIndex = Math.min(route.stepCount, fromIndex + steps);
      const seconds = toIndex - fromIndex;
      const [startMs, endMs] = [0, seconds * 1000].map((ms) => MORNING_MS + day * MS_PER_DAY + ms);
      return {
        routeVersion: lake.routeVersion,
        coverage: [{ fromIndex, toIndex, fromMs: backwards ? endMs : startMs, toMs: backwards ? startMs : endMs }],
        timeline: [
          { timeMs: startMs, distanceM: 0, movingSeconds: 0 },
          { timeMs: endMs, distanceM: seconds * 10, movingSeconds: seconds },
        ],
      };
    });
  const sessions = fc.array(session, { maxLength: 10, size: "max" });
  const runs = { seed: 4, numRuns: 100 };

  it("their order does not matter, and the live medals are the final ones", () => {
    fc.assert(
      fc.property(sessions, (measurements) => {
        const tour = evaluate(measurements);
        expect(evaluate(measurements.toReversed())).toEqual(tour);
        const live = progressOf(
          lake,
          measurements.flatMap(({ coverage }) => coverage),
        );
        expect(tour.medals.map(({ medal }) => medal)).toEqual(medalsReached(lake.id, live));
      }),
      runs,
    );
  });

  it("one more never takes a medal away or dates it later", () => {
    fc.assert(
      fc.property(sessions, session, (measurements, another) => {
        const after = evaluate([...measurements, another]);
        evaluate(measurements).medals.forEach(({ reachedAtMs }, index) => {
          expect(after.medals[index].reachedAtMs).toBeLessThanOrEqual(reachedAtMs);
        });
      }),
      runs,
    );
  });

  it("a certificate's days add up to what was covered, and it survives JSON", () => {
    const completed = sessions.map((measurements) => evaluate(measurements)).filter((tour) => tour.completed);
    fc.assert(
      fc.property(completed, ({ certificate, coveredKm, distanceM }) => {
        const { days } = certificate!;
        expect(days.reduce((km, day) => km + day.coveredKm, 0)).toBeCloseTo(coveredKm, 9);
        expect(days.map(({ date }) => date)).toEqual([...new Set(days.map(({ date }) => date))].sort());
        expect(certificate!.distanceM).toBeLessThanOrEqual(distanceM + 1e-6);
        for (const total of ["distanceM", "movingSeconds"]) {
          expect(days.reduce((sum, day) => sum + day[total], 0)).toBe(certificate![total]);
        }
        expect(JSON.parse(JSON.stringify(certificate))).toEqual(certificate);
      }),
      { ...runs, numRuns: 20 },
    );
  });
});
