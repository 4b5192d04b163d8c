import { evaluateTour, type MeasuredTour, type TourResult, tourStanding } from "@lake-trail/core/awards";
import type { Lake } from "@lake-trail/core/lakes";
import type { Measurement } from "@lake-trail/core/tracking";
import { and, eq, gt, sql } from "drizzle-orm";
import { type Placeholders, prepared, rowsOf } from "../db/database";
import { lakeVersions, medals, type RouteCoverage, sessions, tours } from "../db/schema";
import { issueCertificate } from "./certificates";
import { type Change, changeRecords, type Context } from "./context";
import { issueCoupons } from "./coupons";
import { lakeWithRoute } from "./lakes";
import { type MeasuredSession, readMeasurements, SESSION_SIZE } from "./session-pages";
import { kindOf, readTourCoverage, uniteCoverage } from "./tour-coverage";
import { ownTour, type Tour } from "./tours";

type Measurements = MeasuredTour["measurements"];

/** Progress and medals follow from coverage alone. */
const withoutTimelines = (parts: RouteCoverage[]): Measurements => parts.map((part) => ({ ...part, timeline: [] }));

async function measuredTour(context: Context, lake: Lake, measurements: Measurements): Promise<MeasuredTour> {
  const earlierLakes = [];
  for (const version of new Set(measurements.map(({ routeVersion }) => routeVersion))) {
    if (version !== null) earlierLakes.push(await lakeWithRoute(context, lake.id, version));
  }
  return { lake, measurements, earlierLakes };
}

async function readFinished({ db }: Change, tour: Tour): Promise<Measurement[]> {
  const measurements = [];
  const isFinished = and(eq(sessions.tourId, tour.id), eq(sessions.state, "finished"));
  for await (const page of readMeasurements(db, await db.select(SESSION_SIZE).from(sessions).where(isFinished))) {
    measurements.push(...page.map(({ measurement }) => measurement));
  }
  return measurements;
}

/** What a tour's finished sessions earn, whatever has been awarded. The certificate has no name. */
export async function evaluateStoredTour(change: Change, tour: Tour): Promise<TourResult> {
  const lake = await lakeWithRoute(change, tour.lakeId, tour.routeVersion);
  return evaluateTour({
    ...(await measuredTour(change, lake, await readFinished(change, tour))),
    mode: tour.mode,
    name: "",
  });
}

const insertMedals = prepared((db, { reached }: Placeholders<{ reached: (typeof medals.$inferSelect)[] }>) =>
  db.insert(medals).select(rowsOf(medals, reached)).onConflictDoNothing(),
);

/** `gathered` and `own` are all that the tour's finished sessions covered. Awards are only ever added. */
async function issueAwards(
  change: Change,
  { tour, lake }: { tour: Tour; lake: Lake },
  gathered: RouteCoverage[],
  own: Measurements,
): Promise<void> {
  const { db, user, revision } = change;
  const name = user.certificateName ?? user.displayName ?? "";
  const measured = await measuredTour(change, lake, [...withoutTimelines(gathered), ...own]);
  let earned = evaluateTour({ ...measured, mode: tour.mode, name });
  // A certificate has totals too. So all the sessions are read, but only this once.
  if (earned.certificate && gathered.length) {
    earned = await evaluateStoredTour(change, { ...tour, routeVersion: lake.routeVersion });
  }
  const reached = earned.medals.map(({ medal: { id: medalId, lakeId }, reachedAtMs: awardedAtMs }) => {
    return { userId: user.id, medalId, lakeId, tourId: tour.id, awardedAtMs, revision };
  });
  if (reached.length) await insertMedals(db, { reached });
  if (earned.certificate) await issueCertificate(change, tour.id, { ...earned.certificate, name });
}

type TourProgress = Pick<Tour, "id" | "routeVersion" | "coveredKm" | "movingSeconds" | "finalCoverage" | "revision">;

/** A `finalCoverage` of null leaves the stored one as it is. */
const storeProgress = prepared((db, { id, finalCoverage, ...progress }: Placeholders<TourProgress>) =>
  db
    .update(tours)
    .set({ ...progress, finalCoverage: sql`coalesce(${finalCoverage}, ${tours.finalCoverage})` })
    .where(eq(tours.id, id)),
);

interface TourChange {
  /** The tour's lake, on its newest route. */
  lake: Lake;
  /** The session that was just stored, if any. */
  session?: MeasuredSession;
  addedSeconds?: number;
}

/** Stores a tour's progress from all its sessions. Returns what the finished ones have covered, but for `session`. */
export async function updateProgress(change: Change, tour: Tour, what: TourChange): Promise<RouteCoverage[]> {
  const { lake, session, addedSeconds = 0 } = what;
  const { final, closed, open } = await readTourCoverage(change.db, tour, session?.id ?? null);
  const own = session ? [session.measurement] : [];
  const all = withoutTimelines([...final, ...closed, ...open, ...own]);
  const finalCoverage = session && kindOf(session) === "final" ? uniteCoverage([...final, ...own]) : final;
  const { coveredKm } = tourStanding(await measuredTour(change, lake, all));
  await storeProgress(change.db, {
    id: tour.id,
    routeVersion: lake.routeVersion,
    // A completed tour keeps its kilometres when a session of it is deleted.
    coveredKm: tour.status === "completed" ? Math.max(coveredKm, tour.coveredKm) : coveredKm,
    movingSeconds: Math.max(0, tour.movingSeconds + addedSeconds),
    finalCoverage: finalCoverage === tour.finalCoverage ? null : finalCoverage,
    revision: change.revision,
  });
  return [...final, ...closed];
}

/**
 * Updates a tour's progress, and issues what its finished sessions have earned. Even an abandoned tour completes: a
 * second phone may have gone the whole way before it heard of that.
 */
export async function updateTour(change: Change, tour: Tour, what: TourChange): Promise<void> {
  const { lake, session } = what;
  const gathered = await updateProgress(change, tour, what);
  // An open session earns nothing, but a new route may complete what the finished ones have covered.
  const isOpen = session?.state !== "finished";
  if (session && isOpen && tour.routeVersion === lake.routeVersion) return;
  const own = isOpen ? [] : [session.measurement];
  if (tour.status !== "completed") await issueAwards(change, { tour, lake }, gathered, own);
  await issueCoupons(change);
}

const toursOnOldRoutes = prepared((db, { userId }: Placeholders<{ userId: string }>) =>
  db
    .selectDistinct({ id: tours.id })
    .from(tours)
    .innerJoin(lakeVersions, eq(lakeVersions.lakeId, tours.lakeId))
    .where(and(eq(tours.userId, userId), gt(lakeVersions.routeVersion, tours.routeVersion))),
);

/** Evaluates the user's tours on any route imported since. Doing so for all users in the import would take minutes. */
export async function carryProgressOver(context: Context, userId: string): Promise<void> {
  for (const { id } of await toursOnOldRoutes(context.db, { userId })) {
    await changeRecords(context, userId, async (change) => {
      const tour = await ownTour(change, userId, id);
      await updateTour(change, tour, { lake: await lakeWithRoute(change, tour.lakeId) });
    });
  }
}
