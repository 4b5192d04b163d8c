import fc from "fast-check";
import { expect, test } from "vitest";
import { completedTours, printedSum } from "../../../../core/src/awards/__tests__/tours";
import { verificationPage } from "../verification";

test("the days add up to the totals as they are printed", () => {
  const addsUp = (facts, language) => {
    const { markup } = verificationPage(language, { facts, serial: "VEL", issuedAtMs: 0, hasNewSerial: false });
    const [totals, days] = markup.split("<h2>");
    for (const figure of [/(?<=<dd>)[^<]+ km(?=<)/g, /\d+:\d\d:\d\d/g]) {
      expect(days.match(figure)).toHaveLength(facts.days.length);
      expect(printedSum(days.match(figure)!)).toBe(printedSum([totals.match(figure)![0]]));
    }
  };
  const ofSeveralDays = completedTours.filter(({ days }) => days.length > 1);
  fc.assert(fc.property(ofSeveralDays, fc.constantFrom("en", "hu"), addsUp), { seed: 4, numRuns: 40 });
});
