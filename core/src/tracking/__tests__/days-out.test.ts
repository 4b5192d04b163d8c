import { describe, expect, it } from "vitest";
import { stepsIn } from "../../lakes";
import { measureFixes } from "..";
import { route } from "./day";
import { DAYS_OUT } from "./days-out";

const SEEDS = [1, 2, 3];

describe("days out that trackers get wrong", () => {
  it.each(DAYS_OUT)("$name", ({ mode, day, every, ...want }) => {
    for (const seed of SEEDS) {
      const { distanceM, movingSeconds, coverage } = measureFixes(day(seed).fixes(every), { mode, route });
      const got = { m: distanceM, s: movingSeconds, covered: stepsIn(coverage) * route.stepM };
      for (const figure of ["m", "s", "covered"] as const) {
        if (!want[figure]) continue;
        const [right, slack] = want[figure];
        expect(Math.abs(got[figure] - right), `${figure} is ${got[figure]} on seed ${seed}`).toBeLessThanOrEqual(slack);
      }
    }
  });
});
