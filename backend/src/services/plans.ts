import { type Answer, PAST_PLANS_LISTED_MS, type PlanDraft, type PlanList, Refusal } from "@lake-trail/core/contracts";
import { checkDraft, checkUpcoming, planAsSeenBy, revisionAfter } from "@lake-trail/core/social";
import { and, eq, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import { countOtherPlans, type PlanWithInvites, readCalendar, readPlan, writePlan } from "../db/plans";
import { plannedTours, tourInvites } from "../db/schema";
import { type Context, inTransaction } from "./context";
import { listFriends, lockWithOthers } from "./friends";

/** The same for an unknown id and for another user's. */
const noSuchPlan = (): Refusal => new Refusal("not_found", "You have no such plan or invitation.");

export async function listPlans({ db, now }: Context, userId: string): Promise<PlanList> {
  const calendar = await readCalendar(db, userId, now() - PAST_PLANS_LISTED_MS);
  return { plans: calendar.map(({ plan, invites }) => planAsSeenBy(userId, plan, invites)) };
}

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
      invitableIds: [...friends.map((friend) => friend.id), ...invitedBefore],
    });
    const revision = revisionAfter(before?.plan, draft);
    if (!(await writePlan(db, { id, ownerId, revision }, draft, invitedBefore))) throw noSuchPlan();
  });
  return listPlans(outer, ownerId);
}

/** With an id that the caller has used before, this edits that plan. */
export function createPlan(context: Context, ownerId: string, id: string, draft: PlanDraft): Promise<PlanList> {
  return savePlan(context, { ownerId, id, inviteeIds: draft.inviteeIds }, () => draft);
}

export function updatePlan(context: Context, ownerId: string, id: string, draft: PlanDraft): Promise<PlanList> {
  return savePlan(context, { ownerId, id, inviteeIds: draft.inviteeIds }, (before) => {
    if (!before) throw noSuchPlan();
    return draft;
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
    const isOwn = and(eq(plannedTours.id, id), eq(plannedTours.ownerId, ownerId));
    const deleted = await context.db.delete(plannedTours).where(isOwn).returning({ id: plannedTours.id });
    if (deleted.length === 0) throw noSuchPlan();
  });
  return listPlans(outer, ownerId);
}

async function updateInvite(
  context: Context,
  userId: string,
  id: string,
  change: PgUpdateSetSource<typeof tourInvites>,
): Promise<PlanList> {
  const isOwn = and(eq(tourInvites.plannedTourId, id), eq(tourInvites.userId, userId));
  const updated = await context.db.update(tourInvites).set(change).where(isOwn).returning();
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
  return updateInvite(context, userId, invite.id, { status });
}

/** The phone names the revision that it showed, so an edit made meanwhile is still news. */
export function markPlanSeen(context: Context, userId: string, id: string, revision: number): Promise<PlanList> {
  return updateInvite(context, userId, id, { seenRevision: sql`greatest(${tourInvites.seenRevision}, ${revision})` });
}
