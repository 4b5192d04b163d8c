// For the tests that a certificate's days add up as printed, on the picture and on the public page.
import fc from "fast-check";
import { evaluateTour } from "..";
import { MS_PER_HOUR } from "../../calendar";
import { BUNDLED_LAKES, LAKE_IDS, routeOf } from "../../lakes";

const TIMELINE_ENTRIES = 7;

const session = fc.record({
  kind: fc.constantFrom("onwards", "onwards", "repeat", "offRoute"),
  /** From the start of the one before, so sessions overlap, share days and cross midnight. */
  afterHours: fc.integer({ min: 0, max: 60 }),
  decimetres: fc.integer({ min: 1000, max: 400_000 }),
  seconds: fc.integer({ min: 60, max: 20_000 }),
});

/** The facts of tours of one to over a hundred days. */
export const completedTours = fc
  .tuple(
    fc.constantFrom(...LAKE_IDS),
    fc.constantFrom(1, 2, 3, 9, 40, 160).chain((count) => fc.array(session, { minLength: count, maxLength: count })),
  )
  .map(([lakeId, [first, ...others]]) => {
    const lake = BUNDLED_LAKES[lakeId];
    const sessions = [{ ...first, kind: "onwards" }, ...others];
    const stages = sessions.filter(({ kind }) => kind === "onwards").length;
    const endOf = (stage: number) => Math.round((routeOf(lake).stepCount * stage) / stages);
    let [fromMs, stage] = [Date.UTC(2026, 11, 1, 20), 0];
    const measurements = sessions.map(({ kind, afterHours, decimetres, seconds }) => {
      fromMs += afterHours * MS_PER_HOUR;
      if (kind === "onwards") stage++;
      const stretch = { fromIndex: endOf(stage - 1), toIndex: endOf(stage), fromMs, toMs: fromMs + seconds * 1000 };
      const timeline = Array.from({ length: TIMELINE_ENTRIES + 1 }, (_, entry) => {
        const soFar = (total: number) => Math.round((total * entry) / TIMELINE_ENTRIES);
        return {
          timeMs: fromMs + soFar(seconds) * 1000,
          distanceM: soFar(decimetres) / 10,
          movingSeconds: soFar(seconds),
        };
      });
      return { routeVersion: lake.routeVersion, coverage: kind === "offRoute" ? [] : [stretch], timeline };
    });
    return evaluateTour({ lake, mode: "walk", name: "Kiss Anna", measurements }).certificate!;
  });

/** Adds up distances such as "1,204.50 km" in hundredths, or times such as "02:36:04" in seconds. */
export function printedSum(texts: string[]): number {
  const valueOf = (text: string) =>
    text.split(":").reduce((value, part) => value * 60 + Number(part.match(/\d/g)!.join("")), 0);
  return texts.reduce((sum, text) => sum + valueOf(text), 0);
}
