import { MS_PER_DAY } from "@lake-trail/core/calendar";
import {
  type Answer,
  PAST_PLANS_LISTED_MS,
  type PlanDraft,
  type PlanEdit,
  type PlanList,
  Refusal,
} from "@lake-trail/core/contracts";
import {
  checkDraft,
  checkUpcoming,
  detailsOf,
  type Invite,
  planAsSeenBy,
  revisionAfter,
  type StoredPlan,
} from "@lake-trail/core/social";
import { and, eq, gt, gte, inArray, ne, notInArray, type SQL, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import type { Db } from "../db/database";
import { plannedTours, tourInvites, users } from "../db/schema";
import { addCancellations, deleteCancellations, listCancellations } from "./cancellations";
import { type Context, inTransaction } from "./context";
import { areFriends, listFriends, lockWithOthers, NAMED_USER } from "./friends";

type PlanWithInvites = { plan: StoredPlan; invites: Invite[] };

async function readPlans(db: Db, which: SQL | undefined): Promise<PlanWithInvites[]> {
  const { id, lakeId, mode, startsAtMs, meetLat: lat, meetLon: lon, note, revision } = plannedTours;
  const plans = await db
    .select({ id, owner: NAMED_USER, lakeId, mode, startsAtMs, meetingPoint: { lat, lon }, note, revision })
    .from(plannedTours)
    .innerJoin(users, eq(users.id, plannedTours.ownerId))
    .where(which)
    .orderBy(startsAtMs, id);
  if (plans.length === 0) return [];

  const { plannedTourId, status, seenRevision, seenDetails } = tourInvites;
  const invites = await db
    .select({ plannedTourId, user: NAMED_USER, status, seenRevision, seenDetails })
    .from(tourInvites)
    .innerJoin(users, eq(users.id, tourInvites.userId))
    .innerJoin(plannedTours, eq(id, plannedTourId))
    .where(which);
  const byId = new Map(plans.map((plan): [string, PlanWithInvites] => [plan.id, { plan, invites: [] }]));
  for (const invite of invites) byId.get(invite.plannedTourId)?.invites.push(invite);
  return [...byId.values()];
}

async function readPlan(db: Db, id: string): Promise<PlanWithInvites | undefined> {
  return (await readPlans(db, eq(plannedTours.id, id)))[0];
}

/** What the user planned or is invited to. A union uses both indexes, where an `or` would read the whole table. */
export async function listPlans(context: Context, userId: string): Promise<PlanList> {
  const { db, now } = context;
  const invitedTo = db
    .select({ id: tourInvites.plannedTourId })
    .from(tourInvites)
    .where(eq(tourInvites.userId, userId));
  const ids = db
    .select({ id: plannedTours.id })
    .from(plannedTours)
    .where(eq(plannedTours.ownerId, userId))
    .unionAll(invitedTo);
  const isRecent = gt(plannedTours.startsAtMs, now() - PAST_PLANS_LISTED_MS);
  const listed = await readPlans(db, and(inArray(plannedTours.id, ids), isRecent));
  return {
    plans: listed.map(({ plan, invites }) => planAsSeenBy(userId, plan, invites)),
    cancellations: await listCancellations(context, userId),
  };
}

function countOtherPlans(db: Db, ownerId: string, planId: string, afterMs: number): Promise<number> {
  const { id, startsAtMs } = plannedTours;
  return db.$count(plannedTours, and(eq(plannedTours.ownerId, ownerId), ne(id, planId), gt(startsAtMs, afterMs)));
}

/** Invitees who stay keep their answers. Returns false, with nothing written, if the id is another user's. */
async function writePlan(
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
  const newIds = inviteeIds.filter((id) => !invitedBefore.includes(id));
  if (newIds.length > 0) {
    await db.insert(tourInvites).values(newIds.map((userId) => ({ ...invite, userId })));
    await deleteCancellations(db, plan.id, newIds);
  }
  return true;
}

/** Before an edit. An invitee who has yet to see an earlier one keeps the details from before that. */
async function keepSeenDetails(db: Db, plan: StoredPlan): Promise<void> {
  const hasSeenIt = and(eq(tourInvites.plannedTourId, plan.id), gte(tourInvites.seenRevision, plan.revision));
  await db
    .update(tourInvites)
    .set({ seenDetails: detailsOf(plan) })
    .where(hasSeenIt);
}

/** The refusal is the same for an unknown id and for another user's. */
const noSuchPlan = (): Refusal => new Refusal("not_found", "You have no such plan or invitation.");

/** Saves what `draftOf` makes of the plan as it stands. The people named are locked, so no friendship ends meanwhile. */
async function savePlan(
  outer: Context,
  { ownerId, id, inviteeIds }: { ownerId: string; id: string; inviteeIds: string[] },
  draftOf: (before?: PlanWithInvites) => PlanDraft,
): Promise<PlanList> {
  await inTransaction(outer, async (context) => {
    const { db } = context;
    const nowMs = context.now();
    await lockWithOthers(context, ownerId, inviteeIds);
    const before = await readPlan(db, id);
    if (before && before.plan.owner.id !== ownerId) throw noSuchPlan();

    const draft = draftOf(before);
    const { friends } = await listFriends(context, ownerId);
    const invitedBefore = (before?.invites ?? []).map(({ user }) => user.id);
    const otherFuturePlans = await countOtherPlans(db, ownerId, id, nowMs);
    checkDraft(draft, {
      nowMs,
      otherFuturePlans,
      friendIds: friends.map((friend) => friend.id),
      savedStartMs: before?.plan.startsAtMs,
      invitedIds: invitedBefore,
    });
    const revision = revisionAfter(before?.plan, draft);
    if (before) await addCancellations(db, before.plan, "uninvited", draft.inviteeIds);
    if (before && revision > before.plan.revision) await keepSeenDetails(db, before.plan);
    if (!(await writePlan(db, { id, ownerId, revision }, draft, invitedBefore))) throw noSuchPlan();
  });
  return listPlans(outer, ownerId);
}

/** With an id that the caller has used before, this edits that plan. */
export function createPlan(context: Context, ownerId: string, id: string, draft: PlanDraft): Promise<PlanList> {
  return savePlan(context, { ownerId, id, inviteeIds: draft.inviteeIds }, () => draft);
}

export function updatePlan(context: Context, ownerId: string, id: string, draft: PlanEdit): Promise<PlanList> {
  return savePlan(context, { ownerId, id, inviteeIds: draft.inviteeIds }, (before) => {
    if (!before) throw noSuchPlan();
    const leftIds = draft.keptIds.filter((keptId) => !before.invites.some(({ user }) => user.id === keptId));
    return { ...draft, inviteeIds: draft.inviteeIds.filter((inviteeId) => !leftIds.includes(inviteeId)) };
  });
}

export function inviteFriend(context: Context, ownerId: string, id: string, friendId: string): Promise<PlanList> {
  return savePlan(context, { ownerId, id, inviteeIds: [friendId] }, (before) => {
    if (!before) throw noSuchPlan();
    return { ...before.plan, inviteeIds: [...new Set([...before.invites.map(({ user }) => user.id), friendId])] };
  });
}

export async function deletePlan(outer: Context, ownerId: string, id: string): Promise<PlanList> {
  await inTransaction(outer, async (context) => {
    // Without the lock, an edit that is under way would write the plan back.
    await lockWithOthers(context, ownerId, []);
    const found = await readPlan(context.db, id);
    if (found?.plan.owner.id !== ownerId) throw noSuchPlan();
    await addCancellations(context.db, found.plan, "deleted");
    await context.db.delete(plannedTours).where(eq(plannedTours.id, id));
  });
  return listPlans(outer, ownerId);
}

/** Tells the invitees of the plans that are about to go with their owner's account. */
export async function cancelPlansOf({ db, now }: Context, ownerId: string): Promise<void> {
  const mayMatter = and(eq(plannedTours.ownerId, ownerId), gt(plannedTours.startsAtMs, now() - MS_PER_DAY));
  for (const { plan } of await readPlans(db, mayMatter)) await addCancellations(db, plan, "deleted");
}

const isInviteOf = (userId: string, id: string): SQL | undefined =>
  and(eq(tourInvites.plannedTourId, id), eq(tourInvites.userId, userId));

/** Only a friend can invite the user again. */
export async function leavePlan(context: Context, userId: string, id: string): Promise<PlanList> {
  const left = await context.db.delete(tourInvites).where(isInviteOf(userId, id)).returning();
  if (left.length === 0 && !(await deleteCancellations(context.db, id, [userId]))) throw noSuchPlan();
  return listPlans(context, userId);
}

async function updateInvite(
  context: Context,
  userId: string,
  id: string,
  change: PgUpdateSetSource<typeof tourInvites>,
): Promise<PlanList> {
  const updated = await context.db.update(tourInvites).set(change).where(isInviteOf(userId, id)).returning();
  if (updated.length === 0) throw noSuchPlan();
  return listPlans(context, userId);
}

export async function answerInvite(
  context: Context,
  userId: string,
  invite: { id: string; userId: string },
  status: Answer,
): Promise<PlanList> {
  const found = await readPlan(context.db, invite.id);
  if (invite.userId !== userId || !found?.invites.some(({ user }) => user.id === userId)) throw noSuchPlan();
  checkUpcoming(found.plan, context.now());
  // Only an accepted invitation outlasts a friendship.
  const ends = status === "declined" && !(await areFriends(context.db, userId, found.plan.owner.id));
  return ends ? leavePlan(context, userId, invite.id) : updateInvite(context, userId, invite.id, { status });
}

/** The phone names the revision that it showed, so an edit made meanwhile is still news. */
export function markPlanSeen(context: Context, userId: string, id: string, revision: number): Promise<PlanList> {
  return updateInvite(context, userId, id, { seenRevision: sql`greatest(${tourInvites.seenRevision}, ${revision})` });
}
