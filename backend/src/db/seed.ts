import { CHALLENGES } from "@lake-trail/core/awards";
import {
  BUNDLED_LAKE_VERSIONS,
  BUNDLED_LAKES,
  isImportedRoute,
  type Lake,
  nextImportedRoute,
  withNewerPlaces,
} from "@lake-trail/core/lakes";
import type { Db } from "./database";
import { changeLake, lakeRow, putLake, readLake } from "./lakes";
import { lakeVersions, partners } from "./schema";

/**
 * Stores a route that a release has brought, with the places in use. If it would supersede an imported route, that is
 * stored once more above it, and so stays in force.
 */
export function addBundledRoute(db: Db, bundled: Lake): Promise<void> {
  return changeLake(db, bundled.id, async (db, newest) => {
    if (await readLake(db, bundled.id, bundled.routeVersion)) return;
    await putLake(db, withNewerPlaces(bundled, newest));
    if (isImportedRoute(newest.routeVersion) && newest.routeVersion < bundled.routeVersion) {
      await putLake(db, { ...newest, routeVersion: nextImportedRoute(bundled.routeVersion) });
    }
  });
}

/** Adds the bundled routes, and a sample partner for each challenge, where they are missing. What is there stays. */
export async function seedCatalogue(db: Db): Promise<void> {
  const first = BUNDLED_LAKE_VERSIONS.filter(({ routeVersion }) => routeVersion === 1);
  await db.insert(lakeVersions).values(first.map(lakeRow)).onConflictDoNothing();
  for (const lake of BUNDLED_LAKE_VERSIONS) if (!first.includes(lake)) await addBundledRoute(db, lake);

  const samples = CHALLENGES.map(({ id, lakeId }) => {
    const { name: town, lat, lon } = BUNDLED_LAKES[lakeId ?? "balaton"].towns[0];
    return { challengeId: id, name: "Minta Fagyizó", address: town, lat, lon, sample: true };
  });
  await db.insert(partners).values(samples).onConflictDoNothing();
}
