import type { Lake, LakeId } from "@lake-trail/core/lakes";
import { and, desc, eq } from "drizzle-orm";
import type { Db } from "./database";
import { lakeVersions } from "./schema";

type LakeVersion = Pick<Lake, "id" | "routeVersion" | "placesVersion">;

export function currentLakeVersions(db: Db): Promise<LakeVersion[]> {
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
