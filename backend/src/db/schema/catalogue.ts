import type { ChallengeId } from "@lake-trail/core/awards";
import type { PartnerLocation } from "@lake-trail/core/contracts";
import type { Lake, LakeId } from "@lake-trail/core/lakes";
import { boolean, integer, json, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

/** One row for each route, kept for good because measurements refer to it. New places replace those of the newest. */
export const lakeVersions = pgTable(
  "lake_versions",
  {
    lakeId: text().$type<LakeId>().notNull(),
    routeVersion: integer().notNull(),
    placesVersion: integer().notNull(),
    lake: json().$type<Lake>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.lakeId, table.routeVersion] })],
);

export const partners = pgTable("partners", {
  challengeId: text().$type<ChallengeId>().primaryKey(),
  locations: json().$type<PartnerLocation[]>().notNull(),
  offer: text(),
  sample: boolean().notNull(),
});
