import { type Cancellation, MAX_FUTURE_PLANS } from "@lake-trail/core/contracts";
import { overAtMs, type StoredPlan } from "@lake-trail/core/social";
import { and, eq, gt, inArray, ne, notInArray } from "drizzle-orm";
import type { Db } from "../db/database";
import { cancelledInvites, tourInvites, users } from "../db/schema";
import type { Context } from "./context";

export function listCancellations({ db, now }: Context, userId: string): Promise<Cancellation[]> {
  const { plannedTourId: id, senderId, lakeId, mode, startsAtMs, reason, expiresAtMs } = cancelledInvites;
  return db
    .select({ id, ownerName: users.displayName, lakeId, mode, startsAtMs, reason })
    .from(cancelledInvites)
    .leftJoin(users, eq(users.id, senderId))
    .where(and(eq(cancelledInvites.userId, userId), gt(expiresAtMs, now())))
    .orderBy(startsAtMs, id)
    .limit(MAX_FUTURE_PLANS);
}

/**
 * Leaves a notice for each invitee who is losing the tour and had not declined it. Call it before the transaction's other
 * writes: it waits for an invitee's account that is being deleted, and that deletion must not be waiting for them.
 */
export async function addCancellations(
  db: Db,
  plan: StoredPlan,
  reason: Cancellation["reason"],
  stayingIds: string[] = [],
): Promise<void> {
  const { id: plannedTourId, owner, lakeId, mode, startsAtMs } = plan;
  const { userId, status } = tourInvites;
  const invitees = await db
    .select({ userId })
    .from(tourInvites)
    .innerJoin(users, eq(users.id, userId))
    .where(and(eq(tourInvites.plannedTourId, plannedTourId), ne(status, "declined"), notInArray(userId, stayingIds)))
    .for("key share", { of: users });
  if (invitees.length === 0) return;

  const notice = { plannedTourId, senderId: owner.id, lakeId, mode, startsAtMs, reason, expiresAtMs: overAtMs(plan) };
  await db.insert(cancelledInvites).values(invitees.map((invitee) => ({ ...notice, ...invitee })));
}

/** Says whether there was any. */
export async function deleteCancellations(db: Db, planId: string, userIds: string[]): Promise<boolean> {
  const { plannedTourId, userId } = cancelledInvites;
  const isTheirs = and(inArray(userId, userIds), eq(plannedTourId, planId));
  return (await db.delete(cancelledInvites).where(isTheirs).returning({ userId })).length > 0;
}
