import { offsetBy } from "@lake-trail/core/geo";
import fc from "fast-check";
import { drawnLines, GrowingPath } from "../drawn-path";

/** A zigzag, of which simplifying can spare no point without a loss. */
function zigzag(length, gapEvery = Infinity) {
  return Array.from({ length }, (_, at) => ({
    ...offsetBy({ lat: 47, lon: 18 }, at * 10, (at % 2) * (10 + (at % 97))),
    timeMs: at * 1000,
    startsLine: at % gapEvery === 0,
  }));
}

const linesOf = (drawn) => [...drawn.pieces, drawn.tail];

test.each([Infinity, 500, 3])("a long path with a gap every %s points stays within 2,000 as it grows", (gapEvery) => {
  const [whole, path, drawn] = [zigzag(12_000, gapEvery), [], new GrowingPath()];
  let most = 0;
  for (let from = 0; from < whole.length; from += 5) {
    path.push(...whole.slice(from, from + 5));
    drawn.extend(path);
    most = Math.max(most, drawn.tail.length + drawn.pieces.reduce((sum, piece) => sum + piece.length, 0));
  }
  expect(most).toBeLessThan(2000);
  expect(drawnLines(whole).flat().length).toBeLessThanOrEqual(2000);
});

test("after any growth and rewinds it joins exactly the points that the path joins", () => {
  const whole = zigzag(1500, 170);
  const joins = (lines) => lines.flatMap((line) => line.slice(1).map((point, at) => [line[at].timeMs, point.timeMs]));
  const steps = fc.array(fc.integer({ min: -100, max: 100 }), { maxLength: 15 });
  fc.assert(
    fc.property(steps, (changes) => {
      const drawn = new GrowingPath();
      let length = 0;
      for (const change of changes) {
        length = Math.max(0, length + change);
        if (change < 0) drawn.rewind(whole.slice(0, length));
        drawn.extend(whole.slice(0, length));
      }
      expect(joins(linesOf(drawn))).toEqual(joins(drawnLines(whole.slice(0, length))));
    }),
    { seed: 3 },
  );
});
