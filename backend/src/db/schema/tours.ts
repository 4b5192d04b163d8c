import { SESSION_STATES, TOUR_STATUSES } from "@lake-trail/core/contracts";
import type { LakeId } from "@lake-trail/core/lakes";
import type { Measurement, Mode, Pause } from "@lake-trail/core/tracking";
import { sql } from "drizzle-orm";
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { ownerId } from "./accounts";

const bytea = customType<{ data: Uint8Array }>({ dataType: () => "bytea" });

export const tours = pgTable(
  "tours",
  {
    id: uuid().primaryKey(),
    userId: ownerId(),
    lakeId: text().$type<LakeId>().notNull(),
    mode: text().$type<Mode>().notNull(),
    status: text({ enum: TOUR_STATUSES }).notNull(),
    startedAtMs: doublePrecision().notNull(),
    completedAtMs: doublePrecision(),
    /** The route on which `coveredKm` was worked out. */
    routeVersion: integer().notNull().default(1),
    coveredKm: doublePrecision().notNull().default(0),
    movingSeconds: doublePrecision().notNull().default(0),
    revision: integer().notNull(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex("one_active_tour")
      .on(table.userId, table.lakeId, table.mode)
      .where(sql`status = 'active'`),
  ],
);

/** The ids of tours that were merged into another. */
export const mergedTours = pgTable(
  "merged_tours",
  {
    id: uuid().primaryKey(),
    tourId: uuid()
      .notNull()
      .references(() => tours.id, { onDelete: "cascade" }),
  },
  (table) => [index().on(table.tourId)],
);

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    userId: ownerId(),
    tourId: uuid()
      .notNull()
      .references(() => tours.id, { onDelete: "cascade" }),
    state: text({ enum: SESSION_STATES }).notNull(),
    /** Finished by the phone that recorded it. One that another phone closed can still be added to. */
    final: boolean().notNull().default(false),
    startedAtMs: doublePrecision().notNull(),
    endedAtMs: doublePrecision(),
    pauses: json().$type<Pause[]>().notNull(),
    pointCount: integer().notNull().default(0),
    nextSeq: integer().notNull().default(0),
    measurement: json().$type<Measurement>().notNull(),
    /** The ends of the measurement's timeline, by which overlapping sessions are found. */
    timelineFromMs: doublePrecision(),
    timelineToMs: doublePrecision(),
    revision: integer().notNull(),
  },
  (table) => [index().on(table.userId, table.revision), index().on(table.tourId)],
);

/** The points of one request, packed. A row for each point would take several times the space and time. */
export const trackChunks = pgTable(
  "track_chunks",
  {
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    lastSeq: integer().notNull(),
    pointCount: integer().notNull(),
    latestTimeMs: doublePrecision().notNull(),
    points: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.lastSeq] })],
);

export const discardedSessions = pgTable(
  "discarded_sessions",
  { userId: ownerId(), id: uuid().notNull(), revision: integer().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
