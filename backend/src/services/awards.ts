import { type SettledTour, settleTour } from "@lake-trail/core/awards";
import type { Lake } from "@lake-trail/core/lakes";
import type { Measurement, Mode } from "@lake-trail/core/tracking";
import { and, eq, exists, gt } from "drizzle-orm";
import { lakeVersions, medals, sessions, tours } from "../db/schema";
import { issueCertificate } from "./certificates";
import { type Change, changeRecords } from "./change";
import type { Context } from "./context";
import { issueCoupons } from "./coupons";
import { lakeWithRoute } from "./lakes";
import type { Tour } from "./tours";

async function settle(
  change: Change,
  { lake, mode }: { lake: Lake; mode: Mode },
  results: { measurement: Measurement }[],
): Promise<SettledTour> {
  const measurements = results.map(({ measurement }) => measurement);
  const earlierLakes = [];
  for (const version of new Set(measurements.map(({ routeVersion }) => routeVersion))) {
    if (version !== null) earlierLakes.push(await lakeWithRoute(change, lake.id, version));
  }
  const name = change.user.certificateName ?? change.user.displayName ?? "";
  return settleTour({ lake, mode, name, measurements, earlierLakes });
}

/**
 * Updates a tour's progress from all its sessions, and issues what its finished ones have earned. Awards are only ever
 * added. Even an abandoned tour completes: a second phone may have gone the whole way before it heard of that.
 */
export async function settleAwards(change: Change, tour: Tour): Promise<void> {
  const { db, user, revision } = change;
  const all = await db
    .select({ state: sessions.state, measurement: sessions.measurement })
    .from(sessions)
    .where(eq(sessions.tourId, tour.id));
  const circuit = { lake: await lakeWithRoute(change, tour.lakeId), mode: tour.mode };
  const progress = await settle(change, circuit, all);
  const { coveredKm, movingSeconds } = progress;
  const { routeVersion } = circuit.lake;
  await db.update(tours).set({ routeVersion, coveredKm, movingSeconds, revision }).where(eq(tours.id, tour.id));

  // Finished sessions earn no more than all do, so they are settled apart only when something may be due.
  const finished = all.filter(({ state }) => state === "finished");
  const held = await db.select({ id: medals.medalId }).from(medals).where(eq(medals.userId, user.id));
  if (progress.completed || progress.medals.some(({ medal }) => !held.some(({ id }) => id === medal.id))) {
    await issueAwards(
      change,
      tour,
      finished.length === all.length ? progress : await settle(change, circuit, finished),
    );
  }
  await issueCoupons(change);
}

async function issueAwards(change: Change, tour: Tour, earned: SettledTour): Promise<void> {
  const { db, user, revision } = change;
  const reached = earned.medals.map(({ medal, reachedAtMs }) => {
    return {
      userId: user.id,
      medalId: medal.id,
      lakeId: medal.lakeId,
      tourId: tour.id,
      awardedAtMs: reachedAtMs,
      revision,
    };
  });
  if (reached.length) await db.insert(medals).values(reached).onConflictDoNothing();
  if (earned.certificate) await issueCertificate(change, tour.id, earned.certificate);
}

/** Settles the user's tours on any route imported since. Doing so for all users in the import would take minutes. */
export async function carryProgressOver(context: Context, userId: string): Promise<void> {
  const { db } = context;
  const newerRoutes = db
    .select({ lakeId: lakeVersions.lakeId })
    .from(lakeVersions)
    .where(and(eq(lakeVersions.lakeId, tours.lakeId), gt(lakeVersions.routeVersion, tours.routeVersion)));
  const behind = await db
    .select()
    .from(tours)
    .where(and(eq(tours.userId, userId), exists(newerRoutes)));
  for (const tour of behind) await changeRecords(context, userId, (change) => settleAwards(change, tour));
}
