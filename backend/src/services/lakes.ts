import { Refusal } from "@lake-trail/core/contracts";
import type { Lake, LakeId } from "@lake-trail/core/lakes";
import { and, desc, eq } from "drizzle-orm";
import type { Db } from "../db/database";
import { lakeVersions } from "../db/schema";
import type { Context } from "./context";

/** Each lake's newest version, which is the one in force and the one that every phone takes. */
export function listLakes({ db }: Context): Promise<Pick<Lake, "id" | "routeVersion" | "placesVersion">[]> {
  const { lakeId, routeVersion, placesVersion } = lakeVersions;
  return db
    .selectDistinctOn([lakeId], { id: lakeId, routeVersion, placesVersion })
    .from(lakeVersions)
    .orderBy(lakeId, desc(routeVersion));
}

/** The newest version, unless one is named. */
export async function readLake(db: Db, id: LakeId, routeVersion?: number): Promise<Lake | undefined> {
  const named = routeVersion === undefined ? undefined : eq(lakeVersions.routeVersion, routeVersion);
  const [row] = await db
    .select({ lake: lakeVersions.lake })
    .from(lakeVersions)
    .where(and(eq(lakeVersions.lakeId, id), named))
    .orderBy(desc(lakeVersions.routeVersion))
    .limit(1);
  return row?.lake;
}

/** Changes to one lake take turns, so that none builds on a version that another is replacing. */
export function changeLake<Result>(
  db: Db,
  id: LakeId,
  change: (db: Db, newest: Lake) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (db) => {
    const { lakeId, routeVersion } = lakeVersions;
    await db
      .select({ lakeId })
      .from(lakeVersions)
      .where(and(eq(lakeId, id), eq(routeVersion, 1)))
      .for("no key update");
    const newest = await readLake(db, id);
    if (!newest) throw new Error(`The database has no route for ${id}.`);
    return change(db, newest);
  });
}

export function lakeRow(lake: Lake): typeof lakeVersions.$inferInsert {
  return { lakeId: lake.id, routeVersion: lake.routeVersion, placesVersion: lake.placesVersion, lake };
}

export async function putLake(db: Db, lake: Lake): Promise<void> {
  const { lakeId, routeVersion } = lakeVersions;
  await db
    .insert(lakeVersions)
    .values(lakeRow(lake))
    .onConflictDoUpdate({ target: [lakeId, routeVersion], set: { placesVersion: lake.placesVersion, lake } });
}

export async function getLake({ db }: Context, id: LakeId, routeVersion?: number): Promise<Lake> {
  const lake = await readLake(db, id, routeVersion);
  if (!lake) throw new Refusal("not_found", `The route of ${id} has no version ${routeVersion}.`);
  return lake;
}

/** A cached lake for measuring, whose places may be out of date. It has the newest route, unless one is named. */
export async function lakeWithRoute(context: Context, id: LakeId, routeVersion?: number): Promise<Lake> {
  const version = routeVersion ?? (await listLakes(context)).find((lake) => lake.id === id)?.routeVersion;
  const key = `${id} ${version}`;
  const lake = context.lakeCache.get(key) ?? (await getLake(context, id, version));
  context.lakeCache.set(key, lake);
  return lake;
}
