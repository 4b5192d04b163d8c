import fc from "fast-check";
import { expect, it } from "vitest";
import { mergeSpans, type RouteSpan, stepsIn, subtractSpans, withSpan } from "..";

const span = fc
  .tuple(fc.nat(60), fc.integer({ min: 1, max: 12 }))
  .map(([from, length]) => ({ fromIndex: from, toIndex: from + length }));
const steps = (spans: RouteSpan[]) =>
  new Set(
    spans.flatMap(({ fromIndex, toIndex }) =>
      Array.from({ length: toIndex - fromIndex }, (_, step) => fromIndex + step),
    ),
  );

it("merges, adds and subtracts spans as sets of steps", () => {
  const property = fc.property(fc.array(span), span, (spans, other) => {
    const merged = mergeSpans(spans);
    expect(steps(merged)).toEqual(steps(spans));
    expect(stepsIn(merged)).toBe(steps(spans).size);
    expect(merged.every(({ fromIndex }, at) => !at || fromIndex > merged[at - 1].toIndex)).toBe(true);
    expect(withSpan(merged, other)).toEqual(mergeSpans([...spans, other]));
    expect([...steps(subtractSpans(other, merged))]).toEqual(
      [...steps([other])].filter((step) => !steps(spans).has(step)),
    );
  });
  fc.assert(property, { seed: 7 });
});
