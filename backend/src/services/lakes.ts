import { type ResponseOf, Refusal } from "@lake-trail/core/contracts";
import type { Lake, LakeId } from "@lake-trail/core/lakes";
import { currentLakeVersions, readLake } from "../db/lakes";
import type { Context } from "./context";

export async function listLakes({ db }: Context): Promise<ResponseOf<"listLakes">> {
  return { lakes: await currentLakeVersions(db) };
}

export async function getLake({ db }: Context, id: LakeId, routeVersion?: number): Promise<Lake> {
  const lake = await readLake(db, id, routeVersion);
  if (!lake) throw new Refusal("not_found", `The route of ${id} has no version ${routeVersion}.`);
  return lake;
}

/** For measuring: its places may be out of date. The newest route, unless one is named. */
export async function lakeWithRoute(context: Context, id: LakeId, routeVersion?: number): Promise<Lake> {
  const version = routeVersion ?? (await currentLakeVersions(context.db)).find((lake) => lake.id === id)?.routeVersion;
  const key = `${id} ${version}`;
  const lake = context.routes.get(key) ?? (await getLake(context, id, version));
  context.routes.set(key, lake);
  return lake;
}
