import type { LakeId, RouteSpan } from "@lake-trail/core/lakes";
import type { Mode } from "@lake-trail/core/tracking";
import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const tours = sqliteTable(
  "tours",
  {
    id: text().primaryKey(),
    userId: text().notNull(),
    lakeId: text().$type<LakeId>().notNull(),
    mode: text().$type<Mode>().notNull(),
    status: text({ enum: ["active", "completed", "abandoned"] }).notNull(),
    startedAtMs: integer().notNull(),
    completedAtMs: integer(),
    /** The server has yet to hear that it is over. */
    abandonPending: integer({ mode: "boolean" }).notNull().default(false),

    // Worked out from the finished sessions, so that no screen has to read them.
    coveredKm: real().notNull().default(0),
    percent: integer().notNull().default(0),
    neededKm: real().notNull().default(0),
    distanceM: real().notNull().default(0),
    movingSeconds: integer().notNull().default(0),
    /** On the lake's newest route. */
    covered: text({ mode: "json" }).$type<RouteSpan[]>().notNull().default([]),
  },
  (table) => [index("tours_by_user").on(table.userId, table.status, table.lakeId, table.mode)],
);

export type Tour = typeof tours.$inferSelect;
