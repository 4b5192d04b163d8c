import { PAST_PLANS_LISTED_MS, type PlanDraft, Refusal } from "@lake-trail/core/contracts";
import { checkDraft, checkUpcoming, isUpcoming, planAsSeenBy, revisionAfter } from "@lake-trail/core/social";
import { friendsOf } from "./friends";
import { type Handlers, ownedBy, type State, userWith } from "./state";

function found<Row>(row: Row | undefined): Row {
  if (!row) throw new Refusal("not_found", "You have no such plan or invitation.");
  return row;
}

export function planHandlers(state: State): Handlers {
  const invitesTo = (id: string) => state.invites.filter(({ planId }) => planId === id);
  const planWith = (id: string) => state.plans.find((plan) => plan.id === id);
  const ownPlan = (userId: string, id: string) => found(ownedBy(state.plans, userId).find((plan) => plan.id === id));
  const ownInvite = (userId: string, id: string) => found(planWith(id) && ownedBy(invitesTo(id), userId)[0]);

  function plansOf(userId: string) {
    const plans = state.plans
      .filter((plan) => plan.userId === userId || ownedBy(invitesTo(plan.id), userId).length > 0)
      .filter((plan) => isUpcoming(plan, Date.now() - PAST_PLANS_LISTED_MS))
      .sort((a, b) => a.startsAtMs - b.startsAtMs)
      .map((plan) => {
        const invites = invitesTo(plan.id).map((invite) => ({ ...invite, user: userWith(state, invite.userId)! }));
        return planAsSeenBy(userId, { ...plan, owner: userWith(state, plan.userId)! }, invites);
      });
    return { plans };
  }

  function save(userId: string, id: string, draft: PlanDraft) {
    const before = planWith(id) && ownPlan(userId, id);
    const invitedIds = invitesTo(id).map((invite) => invite.userId);
    const others = ownedBy(state.plans, userId).filter((plan) => plan !== before && isUpcoming(plan, Date.now()));
    const invitableIds = [...friendsOf(state, userId).friends.map((friend) => friend.id), ...invitedIds];
    checkDraft(draft, { nowMs: Date.now(), otherFuturePlans: others.length, invitableIds });

    const revision = revisionAfter(before, draft);
    state.plans = [...state.plans.filter((plan) => plan !== before), { ...draft, id, userId, revision }];
    state.invites = state.invites.filter((invite) => invite.planId !== id || draft.inviteeIds.includes(invite.userId));
    for (const newId of draft.inviteeIds.filter((inviteeId) => !invitedIds.includes(inviteeId))) {
      state.invites.push({ planId: id, userId: newId, status: "pending", seenRevision: revision });
    }
    return plansOf(userId);
  }

  return {
    listPlans: ({ user }) => plansOf(user.id),
    createPlan: ({ user, body }) => save(user.id, body.id, body),
    updatePlan: ({ user, params, body }) => save(user.id, ownPlan(user.id, params.id).id, body),

    deletePlan({ user, params: { id } }) {
      state.plans.splice(state.plans.indexOf(ownPlan(user.id, id)), 1);
      state.invites = state.invites.filter(({ planId }) => planId !== id);
      return plansOf(user.id);
    },

    markPlanSeen({ user, params, body }) {
      const invite = ownInvite(user.id, params.id);
      invite.seenRevision = Math.max(invite.seenRevision, body.revision);
      return plansOf(user.id);
    },

    setInvite({ user, params: { id, userId }, body }) {
      if (!body?.status) {
        const inviteeIds = [...new Set([...invitesTo(id).map((invite) => invite.userId), userId])];
        return save(user.id, id, { ...ownPlan(user.id, id), inviteeIds });
      }
      const invite = found(userId === user.id ? ownInvite(userId, id) : undefined);
      checkUpcoming(planWith(id)!, Date.now());
      invite.status = body.status;
      return plansOf(user.id);
    },
  };
}
