// A tour's coverage in a form whose size depends on the route, not on the number of its sessions.
import type { CoveredStretch } from "@lake-trail/core/tracking";
import { and, eq, not, or } from "drizzle-orm";
import { type Db, type Placeholders, prepared } from "../db/database";
import { type RouteCoverage, sessions } from "../db/schema";
import { type MeasuredSession, readMeasurements, SESSION_SIZE } from "./session-pages";
import type { Tour } from "./tours";

const startOf = ({ fromMs, toMs }: CoveredStretch): number => Math.min(fromMs, toMs);

/** The stretches that were first on some step. Bridged ones compete only with each other, since not all may count. */
function firstStretches(stretches: CoveredStretch[]): CoveredStretch[] {
  const stepCount = stretches.reduce((most, { toIndex }) => Math.max(most, toIndex), 0);
  const [ordinary, bridged] = [new Uint8Array(stepCount), new Uint8Array(stepCount)];
  return stretches
    .toSorted((a, b) => startOf(a) - startOf(b))
    .filter((stretch) => {
      const steps = (stretch.bridged ? bridged : ordinary).subarray(stretch.fromIndex, stretch.toIndex);
      const isFirst = steps.includes(0);
      steps.fill(1);
      return isFirst;
    });
}

/** United coverage has one entry for each route that a part was measured on. */
export function uniteCoverage(parts: RouteCoverage[]): RouteCoverage[] {
  return [...new Set(parts.map(({ routeVersion }) => routeVersion))].map((routeVersion) => {
    const onRoute = parts.filter((part) => part.routeVersion === routeVersion);
    return { routeVersion, coverage: firstStretches(onRoute.flatMap(({ coverage }) => coverage)) };
  });
}

/** Coverage by kind of session. A `closed` one is finished and not final. */
export type TourCoverage = Record<"final" | "closed" | "open", RouteCoverage[]>;

export const kindOf = ({ state, final }: Pick<MeasuredSession, "state" | "final">): keyof TourCoverage =>
  final ? "final" : state === "finished" ? "closed" : "open";

const listSessions = prepared((db, tour: Placeholders<{ id: string; userId: string; withFinal: boolean }>) => {
  const { userId, tourId, final } = sessions;
  const isWanted = and(eq(userId, tour.userId), eq(tourId, tour.id), or(tour.withFinal, not(final)));
  return db.select(SESSION_SIZE).from(sessions).where(isWanted);
});

/** The coverage of all the tour's sessions but one. Final ones are read only if the tour has yet to gather theirs. */
export async function readTourCoverage(db: Db, tour: Tour, exceptId: string | null): Promise<TourCoverage> {
  const coverage: TourCoverage = { final: tour.finalCoverage ?? [], closed: [], open: [] };
  const listed = await listSessions(db, { id: tour.id, userId: tour.userId, withFinal: !tour.finalCoverage });
  const others = listed.filter(({ id }) => id !== exceptId);
  for await (const page of readMeasurements(db, others)) {
    for (const kind of new Set(page.map(kindOf))) {
      const measurements = page.filter((session) => kindOf(session) === kind).map(({ measurement }) => measurement);
      coverage[kind] = uniteCoverage([...coverage[kind], ...measurements]);
    }
  }
  return coverage;
}
