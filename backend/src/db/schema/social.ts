import type { Cancellation, PlanDetails, RequestStatus } from "@lake-trail/core/contracts";
import type { LakeId } from "@lake-trail/core/lakes";
import type { Mode } from "@lake-trail/core/tracking";
import { sql } from "drizzle-orm";
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { ownerId, parentId, users } from "./accounts";

export const friendships = pgTable(
  "friendships",
  {
    id: uuid().primaryKey().defaultRandom(),
    requesterId: ownerId(),
    addresseeId: ownerId(),
    status: text().$type<RequestStatus>().notNull(),
    createdAtMs: doublePrecision().notNull(),
  },
  (table) => [
    uniqueIndex("friendships_one_per_pair").on(
      sql`least(requester_id, addressee_id)`,
      sql`greatest(requester_id, addressee_id)`,
    ),
    index().on(table.requesterId),
    index().on(table.addresseeId),
  ],
);

export const plannedTours = pgTable(
  "planned_tours",
  {
    id: uuid().primaryKey(),
    ownerId: ownerId(),
    lakeId: text().$type<LakeId>().notNull(),
    mode: text().$type<Mode>().notNull(),
    startsAtMs: doublePrecision().notNull(),
    meetLat: doublePrecision().notNull(),
    meetLon: doublePrecision().notNull(),
    note: text().notNull(),
    revision: integer().notNull(),
  },
  (table) => [index().on(table.ownerId, table.startsAtMs)],
);

export const tourInvites = pgTable(
  "tour_invites",
  {
    plannedTourId: parentId(plannedTours),
    userId: ownerId(),
    status: text().$type<RequestStatus>().notNull(),
    /** While it is below the plan's revision, the app shows the plan as changed. */
    seenRevision: integer().notNull(),
    /** The plan as it was before the first edit that the invitee has not seen. */
    seenDetails: jsonb().$type<PlanDetails>(),
  },
  (table) => [primaryKey({ columns: [table.plannedTourId, table.userId] }), index().on(table.userId)],
);

/** What is left of an invitation that its sender ended, until the invitee has read it. */
export const cancelledInvites = pgTable(
  "cancelled_invites",
  {
    plannedTourId: uuid().notNull(),
    userId: ownerId(),
    senderId: uuid().references(() => users.id, { onDelete: "set null" }),
    lakeId: text().$type<LakeId>().notNull(),
    mode: text().$type<Mode>().notNull(),
    startsAtMs: doublePrecision().notNull(),
    reason: text().$type<Cancellation["reason"]>().notNull(),
    expiresAtMs: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.plannedTourId] }), index().on(table.senderId)],
);
