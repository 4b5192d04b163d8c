import fc from "fast-check";
import { expect, test } from "vitest";
import { offsetBy } from "../../geo";
import { drawnLines, GrowingPath, isBridged } from "../drawn-path";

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
    drawn.follow(path);
    most = Math.max(most, drawn.tail.length + drawn.pieces.reduce((sum, piece) => sum + piece.length, 0));
  }
  expect(most).toBeLessThan(2000);
  expect(drawnLines(whole).flat().length).toBeLessThanOrEqual(2000);
});

test("however the path loses its end and grows again between looks, it is drawn as one built from scratch", () => {
  const joins = (lines) =>
    lines.flatMap((line) => line.slice(1).map((point, at) => [line[at].id, point.id, isBridged(line)]));
  const change = fc.record({
    lost: fc.oneof(fc.constant(0), fc.nat(80)),
    gained: fc.nat(70),
    how: fc.constantFrom("seen", "seen", "afterGap", "bridged"),
    looks: fc.boolean(),
  });
  const places = zigzag(1400);
  fc.assert(
    fc.property(fc.array(change, { maxLength: 20, size: "max" }), (changes) => {
      const [path, drawn] = [[], new GrowingPath()];
      let id = 0;
      for (const { lost, gained, how, looks } of changes) {
        path.splice(Math.max(0, path.length - lost));
        for (let at = 0; at < gained; at++) {
          // The new points have the times of those taken back, and a bridge ends in two points of one time.
          const timeMs = Math.floor(path.length / 2);
          const bridged = how === "bridged" || undefined;
          path.push({ ...places[path.length], id: id++, timeMs, startsLine: how === "afterGap" && at === 0, bridged });
        }
        if (looks) drawn.follow(path);
      }
      drawn.follow(path);
      const expected = path.slice(1).flatMap((to, at) => (to.startsLine ? [] : [[path[at].id, to.id, !!to.bridged]]));
      expect(joins(linesOf(drawn))).toEqual(expected);
      expect(joins(drawnLines(path))).toEqual(expected);
    }),
    { seed: 3 },
  );
});

test("joining its many pieces keeps bridges apart from the rest", () => {
  const whole = zigzag(1000).map((point, at) => ({ ...point, bridged: at % 10 > 6 || undefined }));
  const drawn = new GrowingPath();
  whole.forEach((_, at) => drawn.follow(whole.slice(0, at + 1)));
  for (const line of drawn.pieces) expect(new Set(line.slice(1).map((point) => point.bridged)).size).toBe(1);
  expect(drawn.pieces.length).toBeLessThan(250);
});
