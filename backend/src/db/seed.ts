import { CHALLENGES } from "@lake-trail/core/awards";
import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import type { Db } from "./database";
import { lakeVersions, partners } from "./schema";

/** Gives a new database the bundled lakes and a sample partner for each challenge. What is there already stays. */
export async function seedCatalogue(db: Db): Promise<void> {
  const lakes = Object.values(BUNDLED_LAKES).map((lake) => {
    return { lakeId: lake.id, routeVersion: lake.routeVersion, placesVersion: lake.placesVersion, lake };
  });
  await db.insert(lakeVersions).values(lakes).onConflictDoNothing();

  const samples = CHALLENGES.map(({ id, lakeId }) => {
    const { name: town, lat, lon } = BUNDLED_LAKES[lakeId ?? "balaton"].towns[0];
    return { challengeId: id, name: "Minta Fagyizó", address: town, lat, lon, sample: true };
  });
  await db.insert(partners).values(samples).onConflictDoNothing();
}
