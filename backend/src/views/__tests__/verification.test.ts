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

test("a one-day lap of Balaton names the twelve towns that the picture has, and its start again", () => {
  const laps = completedTours.filter(({ lakeId, days }) => lakeId === "balaton" && days.length === 1);
  const [facts] = fc.sample(laps, { seed: 4, numRuns: 1 });
  const { markup } = verificationPage("en", { facts, serial: "BAL", issuedAtMs: 0, hasNewSerial: false });
  expect(markup).toMatch(/<p>Balatonfüred – Tihany – Révfülöp( – \p{L}+){9} – Balatonfüred</u);
});
