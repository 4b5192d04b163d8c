import { type SettledTour, settleTour } from "@lake-trail/core/awards";
import type { Measurement } from "@lake-trail/core/tracking";
import { eq } from "drizzle-orm";
import { medals, sessions, tours } from "../db/schema";
import { issueCertificate } from "./certificates";
import type { Change } from "./change";
import { issueCoupons } from "./coupons";
import { lakeWithRoute } from "./lakes";
import type { Tour } from "./tours";

async function settle(change: Change, tour: Tour, results: { measurement: Measurement }[]): Promise<SettledTour> {
  const measurements = results.map(({ measurement }) => measurement);
  const earlierLakes = [];
  for (const version of new Set(measurements.map(({ routeVersion }) => routeVersion))) {
    if (version !== null) earlierLakes.push(await lakeWithRoute(change, tour.lakeId, version));
  }
  const name = change.user.certificateName ?? change.user.displayName ?? "";
  return settleTour({
    lake: await lakeWithRoute(change, tour.lakeId),
    mode: tour.mode,
    name,
    measurements,
    earlierLakes,
  });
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
  const finished = all.filter(({ state }) => state === "finished");
  const earned = await settle(change, tour, finished);
  const { coveredKm, movingSeconds } = finished.length === all.length ? earned : await settle(change, tour, all);
  await db.update(tours).set({ coveredKm, movingSeconds, revision }).where(eq(tours.id, tour.id));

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
  await issueCoupons(change);
}
