import type { PlanDraft } from "@lake-trail/core/contracts";
import type { Invite, StoredPlan } from "@lake-trail/core/social";
import { and, eq, gt, inArray, ne, notInArray, type SQL } from "drizzle-orm";
import type { Db } from "./database";
import { NAMED_USER } from "./friends";
import { plannedTours, tourInvites, users } from "./schema";

export type PlanWithInvites = { plan: StoredPlan; invites: Invite[] };

async function readPlans(db: Db, which: SQL | undefined): Promise<PlanWithInvites[]> {
  const { id, lakeId, mode, startsAtMs, meetLat: lat, meetLon: lon, note, revision } = plannedTours;
  const plans = await db
    .select({ id, owner: NAMED_USER, lakeId, mode, startsAtMs, meetingPoint: { lat, lon }, note, revision })
    .from(plannedTours)
    .innerJoin(users, eq(users.id, plannedTours.ownerId))
    .where(which)
    .orderBy(startsAtMs, id);
  if (plans.length === 0) return [];

  const { plannedTourId, status, seenRevision } = tourInvites;
  const invites = await db
    .select({ plannedTourId, user: NAMED_USER, status, seenRevision })
    .from(tourInvites)
    .innerJoin(users, eq(users.id, tourInvites.userId))
    .innerJoin(plannedTours, eq(id, plannedTourId))
    .where(which);
  const byId = new Map(plans.map((plan): [string, PlanWithInvites] => [plan.id, { plan, invites: [] }]));
  for (const invite of invites) byId.get(invite.plannedTourId)?.invites.push(invite);
  return [...byId.values()];
}

export async function readPlan(db: Db, id: string): Promise<PlanWithInvites | undefined> {
  return (await readPlans(db, eq(plannedTours.id, id)))[0];
}

const idsOwnedBy = (db: Db, ownerId: string) =>
  db.select({ id: plannedTours.id }).from(plannedTours).where(eq(plannedTours.ownerId, ownerId));

/** What the user planned or is invited to. A union uses both indexes, where an `or` would read the whole table. */
export function readCalendar(db: Db, userId: string, afterMs: number): Promise<PlanWithInvites[]> {
  const invitedTo = db
    .select({ id: tourInvites.plannedTourId })
    .from(tourInvites)
    .where(eq(tourInvites.userId, userId));
  const ids = idsOwnedBy(db, userId).unionAll(invitedTo);
  return readPlans(db, and(inArray(plannedTours.id, ids), gt(plannedTours.startsAtMs, afterMs)));
}

export function countOtherPlans(db: Db, ownerId: string, planId: string, afterMs: number): Promise<number> {
  const { id, startsAtMs } = plannedTours;
  return db.$count(plannedTours, and(eq(plannedTours.ownerId, ownerId), ne(id, planId), gt(startsAtMs, afterMs)));
}

/** Those who stay invited keep their answers. False, with nothing written, if the id is another user's. */
export async function writePlan(
  db: Db,
  plan: { id: string; ownerId: string; revision: number },
  { lakeId, mode, startsAtMs, meetingPoint, note, inviteeIds }: PlanDraft,
  invitedBefore: string[],
): Promise<boolean> {
  const row = { ...plan, lakeId, mode, startsAtMs, meetLat: meetingPoint.lat, meetLon: meetingPoint.lon, note };
  const written = await db
    .insert(plannedTours)
    .values(row)
    .onConflictDoUpdate({ target: plannedTours.id, set: row, setWhere: eq(plannedTours.ownerId, plan.ownerId) })
    .returning({ id: plannedTours.id });
  if (written.length === 0) return false;

  await db
    .delete(tourInvites)
    .where(and(eq(tourInvites.plannedTourId, plan.id), notInArray(tourInvites.userId, inviteeIds)));
  const invite = { plannedTourId: plan.id, status: "pending", seenRevision: plan.revision } as const;
  const invites = inviteeIds.filter((id) => !invitedBefore.includes(id)).map((userId) => ({ ...invite, userId }));
  if (invites.length > 0) await db.insert(tourInvites).values(invites);
  return true;
}

export async function cancelUnacceptedInvites(db: Db, ownerId: string, inviteeId: string): Promise<void> {
  const { userId, status, plannedTourId } = tourInvites;
  await db
    .delete(tourInvites)
    .where(and(eq(userId, inviteeId), ne(status, "accepted"), inArray(plannedTourId, idsOwnedBy(db, ownerId))));
}
