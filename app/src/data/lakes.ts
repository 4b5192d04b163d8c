import { BUNDLED_LAKE_VERSIONS, BUNDLED_LAKES, type Lake, type LakeId, routeInForce } from "@lake-trail/core/lakes";
import { and, eq, sql } from "drizzle-orm";
import type { Db } from "./database";
import { lakeVersions } from "./schema";

/** Core builds a route once for each lake object, so each version is read only once. */
const loaded = new Map<string, Lake>();
const nameOf = (lakeId: LakeId, routeVersion: number): string => `${lakeId} ${routeVersion}`;

/** Null for a version that is neither bundled nor fetched. */
export async function getLakeVersion(db: Db, lakeId: LakeId, routeVersion: number): Promise<Lake | null> {
  const known = loaded.get(nameOf(lakeId, routeVersion));
  if (known) return known;
  const row = await db
    .select()
    .from(lakeVersions)
    .where(and(eq(lakeVersions.lakeId, lakeId), eq(lakeVersions.routeVersion, routeVersion)))
    .get();
  const bundled = BUNDLED_LAKE_VERSIONS.find((lake) => lake.id === lakeId && lake.routeVersion === routeVersion);
  const lake = row?.lake ?? bundled ?? null;
  if (lake) loaded.set(nameOf(lakeId, routeVersion), lake);
  return lake;
}

/** With the route in force. One that an update brings takes over only once it is stored, and the tours carried over. */
export async function getLake(db: Db, lakeId: LakeId): Promise<Lake> {
  const stored = await db
    .select({ routeVersion: lakeVersions.routeVersion })
    .from(lakeVersions)
    .where(eq(lakeVersions.lakeId, lakeId));
  const bundled = BUNDLED_LAKES[lakeId];
  if (stored.length === 0) return bundled;
  return (await getLakeVersion(db, lakeId, routeInForce(stored.map((row) => row.routeVersion)))) ?? bundled;
}

/** Whether that route is stored, with these places or newer ones. */
export async function isLakeStored(db: Db, { id, routeVersion, placesVersion }: Lake): Promise<boolean> {
  const hasPlaces = sql`json_extract(${lakeVersions.lake}, '$.placesVersion') >= ${placesVersion}`;
  const found = await db
    .select({ id: lakeVersions.lakeId })
    .from(lakeVersions)
    .where(and(eq(lakeVersions.lakeId, id), eq(lakeVersions.routeVersion, routeVersion), hasPlaces));
  return found.length > 0;
}

export async function putLake(db: Db, lake: Lake): Promise<void> {
  await db
    .insert(lakeVersions)
    .values({ lakeId: lake.id, routeVersion: lake.routeVersion, lake })
    .onConflictDoUpdate({ target: [lakeVersions.lakeId, lakeVersions.routeVersion], set: { lake } });
  forgetLoadedLake(lake);
}

/** Also needed after a transaction that stored a lake has been rolled back. */
export function forgetLoadedLake({ id, routeVersion }: Lake): void {
  loaded.delete(nameOf(id, routeVersion));
}
