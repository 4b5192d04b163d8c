import {
  MAX_FUTURE_PLANS,
  MAX_INVITEES,
  type Plan,
  type PlanDetails,
  type PlanDraft,
  Refusal,
  type RequestStatus,
} from "../contracts";
import { type NamedUser, personOf, sortedByName } from "./friendships";

export interface Invite {
  user: NamedUser;
  status: RequestStatus;
  seenRevision: number;
}

export interface StoredPlan extends PlanDetails {
  id: string;
  owner: NamedUser;
  revision: number;
}

/** A plan as its owner or one of its invitees sees it. */
export function planAsSeenBy(userId: string, plan: StoredPlan, invites: Invite[]): Plan {
  const own = invites.find(({ user }) => user.id === userId);
  return {
    ...plan,
    owner: personOf(plan.owner),
    invitees: sortedByName(invites.map(({ user, status }) => ({ ...personOf(user), status }))),
    invitation: own ? { status: own.status, changed: own.seenRevision < plan.revision } : null,
  };
}

export function isUpcoming({ startsAtMs }: Pick<PlanDetails, "startsAtMs">, nowMs: number): boolean {
  return startsAtMs > nowMs;
}

/** An invitation that is unanswered, or whose plan has changed since the invitee last looked. */
export function needsAttention(plan: Plan, nowMs: number): boolean {
  const { invitation } = plan;
  return invitation !== null && isUpcoming(plan, nowMs) && (invitation.status === "pending" || invitation.changed);
}

export function checkUpcoming(plan: PlanDetails, nowMs: number): void {
  if (!isUpcoming(plan, nowMs)) throw new Refusal("plan_in_past", "The tour's start is not in the future.");
}

interface Circumstances {
  nowMs: number;
  /** Of the same owner. */
  otherFuturePlans: number;
  /** The owner's friends, and those already invited: someone who accepted stays on after a friendship ends. */
  invitableIds: string[];
}

export function checkDraft(draft: PlanDraft, { nowMs, otherFuturePlans, invitableIds }: Circumstances): void {
  checkUpcoming(draft, nowMs);
  if (otherFuturePlans >= MAX_FUTURE_PLANS) {
    throw new Refusal("too_many_plans", `Nobody can have more than ${MAX_FUTURE_PLANS} future plans.`);
  }
  if (draft.inviteeIds.length > MAX_INVITEES) {
    throw new Refusal("too_many_invitees", `A plan can have at most ${MAX_INVITEES} invitees.`);
  }
  if (!draft.inviteeIds.every((id) => invitableIds.includes(id))) {
    throw new Refusal("not_a_friend", "Only accepted friends can be invited.");
  }
}

/** Inviting someone else, or saving the same again, is no news to those invited. */
export function revisionAfter(before: (PlanDetails & { revision: number }) | undefined, after: PlanDetails): number {
  if (!before) return 0;
  const facts = ({ lakeId, mode, startsAtMs, meetingPoint, note }: PlanDetails): string =>
    JSON.stringify([lakeId, mode, startsAtMs, meetingPoint.lat, meetingPoint.lon, note]);
  return facts(before) === facts(after) ? before.revision : before.revision + 1;
}
