import { BUNDLED_LAKES, withSpan } from "@lake-trail/core/lakes";
import fc from "fast-check";
import { coverageOnly, LiveCoverage, standingWith, undated } from "../tours/open-tour";

const lake = BUNDLED_LAKES.velence;

/** A hole as the tracker logs it: a stretch for each minute, in the order of travel. */
function bridge({ from, minutes, backwards }, hour: number) {
  return Array.from({ length: minutes }, (_, minute) => {
    const fromIndex = from + 10 * (backwards ? minutes - 1 - minute : minute);
    const times = [minute, minute + 1].map((at) => (hour * 60 + at) * 60_000);
    const [fromMs, toMs] = backwards ? times.reverse() : times;
    return { fromIndex, toIndex: fromIndex + 10, fromMs, toMs, bridged: true as const };
  });
}

test("live coverage always equals what Finish would count, under and over the limit on bridges", () => {
  const hole = fc.record({ from: fc.nat(2000), minutes: fc.integer({ min: 5, max: 50 }), backwards: fc.boolean() });
  const seen = fc
    .tuple(fc.nat(2500), fc.integer({ min: 1, max: 200 }))
    .map(([at, steps]) => ({ fromIndex: at, toIndex: at + steps }));
  const events = fc.array(fc.oneof(seen, seen, seen, hole, fc.constant("drive" as const)), { minLength: 20 });
  fc.assert(
    fc.property(fc.array(hole, { maxLength: 6 }), events, (earlierHoles, session) => {
      const coverage = earlierHoles.flatMap(bridge);
      const tour = { lake, measurements: [{ routeVersion: lake.routeVersion, timeline: [], coverage }] };
      const live = new LiveCoverage(coverageOnly(tour), lake);
      let [covered, bridged] = [[], []];
      session.forEach((event, at) => {
        if (event === "drive") covered = covered.slice(1);
        else if ("minutes" in event) bridged = [...bridged, ...bridge(event, 10 + at)];
        else covered = withSpan(covered, event);
        expect(live.follow({ covered, bridged })).toEqual(
          standingWith(tour, [...undated(covered), ...bridged], lake).covered,
        );
      });
    }),
    { seed: 1, numRuns: 60 },
  );
});
