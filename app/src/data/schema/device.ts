import type { Lake, LakeId } from "@lake-trail/core/lakes";
import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const settings = sqliteTable("settings", {
  name: text().primaryKey(),
  value: text({ mode: "json" }).notNull(),
});

/** Versions from the server. Old ones stay, because measurements name the route that they were made on. */
export const lakeVersions = sqliteTable(
  "lake_versions",
  {
    lakeId: text().$type<LakeId>().notNull(),
    routeVersion: integer().notNull(),
    lake: text({ mode: "json" }).$type<Lake>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.lakeId, table.routeVersion] })],
);
