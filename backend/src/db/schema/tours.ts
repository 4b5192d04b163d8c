import type { TimeSpan } from "@lake-trail/core/calendar";
import { type NotCounted, SESSION_STATES, TOUR_STATUSES } from "@lake-trail/core/contracts";
import type { LakeId } from "@lake-trail/core/lakes";
import type { Measurement, Mode, Pause, TrackerCheckpoint } from "@lake-trail/core/tracking";
import { sql } from "drizzle-orm";
import {
  bigint,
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
import { ownerId, parentId } from "./accounts";

const bytea = customType<{ data: Uint8Array }>({ dataType: () => "bytea" });

/** Of any number of sessions that were measured on one route. */
export type RouteCoverage = Pick<Measurement, "routeVersion" | "coverage">;

/** Where measuring an open session stopped, so that the next upload goes on from there. */
export interface ResumePoint {
  nextSeq: number;
  pointCount: number;
  latestFixMs: number;
  hasMockedFixes: boolean;
  /** All else that the result so far depends on. It is only ever compared. */
  conditions: string;
  /** One for each route, each with the whole log but the path. */
  checkpoints: TrackerCheckpoint[];
}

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
    /** What its final sessions covered, so that an upload need not read them. Null has it gathered from them again. */
    finalCoverage: json().$type<RouteCoverage[]>(),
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
    tourId: parentId(tours),
  },
  (table) => [index().on(table.tourId)],
);

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    userId: ownerId(),
    tourId: parentId(tours),
    state: text({ enum: SESSION_STATES }).notNull(),
    /** Finished by the phone that recorded it. One that another phone closed can still be added to. */
    final: boolean().notNull().default(false),
    startedAtMs: doublePrecision().notNull(),
    endedAtMs: doublePrecision(),
    pauses: json().$type<Pause[]>().notNull(),
    pointCount: integer().notNull().default(0),
    nextSeq: integer().notNull().default(0),
    /** The Budapest day numbers of its points. */
    days: json().$type<number[]>().notNull().default([]),
    measurement: json().$type<Measurement>().notNull(),
    /** The measurement takes in all its points and pauses. */
    measured: boolean().notNull().default(false),
    resumePoint: json().$type<ResumePoint>(),
    notCounted: json().$type<NotCounted>(),
    /** The ends of the measurement's timeline, by which overlapping sessions are found. */
    timelineFromMs: doublePrecision(),
    timelineToMs: doublePrecision(),
    revision: integer().notNull(),
  },
  (table) => [
    index().on(table.userId, table.revision),
    index("sessions_by_tour").on(table.tourId, table.final),
    index("sessions_not_final")
      .on(table.userId, table.tourId)
      .where(sql`not final`),
    index("sessions_by_time").on(table.userId, table.timelineToMs, table.timelineFromMs),
  ],
);

/** The points of one request, packed. A row for each point would take several times the space and time. */
export const trackChunks = pgTable(
  "track_chunks",
  {
    sessionId: parentId(sessions),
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

/** When a finished session covered its tour's route. It outlasts the session, as the awards do. */
export const earnedTimes = pgTable(
  "earned_times",
  {
    userId: ownerId(),
    tourId: uuid().notNull(),
    /** The ends of `spans`. */
    fromMs: doublePrecision().notNull(),
    toMs: doublePrecision().notNull(),
    spans: json().$type<TimeSpan[]>().notNull(),
  },
  (table) => [index().on(table.userId, table.toMs, table.fromMs)],
);

/** How much of the daily allowance a user has spent, on the last Budapest day with an upload. */
export const uploadedPoints = pgTable("uploaded_points", {
  userId: ownerId().primaryKey(),
  day: integer().notNull(),
  points: integer().notNull(),
});

/** Revisions are used again after a restore from a backup. These random names for them are not. */
export const pullCursors = pgTable(
  "pull_cursors",
  {
    userId: ownerId(),
    cursor: bigint({ mode: "number" }).notNull(),
    revision: integer().notNull(),
    /** The order in which they were given out. */
    position: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    /** A pull from it has brought a later one. */
    superseded: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.userId, table.cursor] })],
);
