import { budapestDate, fromBudapestClock, toBudapestClock } from "../calendar";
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
  seenDetails: PlanDetails | null;
}

export interface StoredPlan extends PlanDetails {
  id: string;
  owner: NamedUser;
  revision: number;
}

const DETAILS = ["lakeId", "mode", "startsAtMs", "meetingPoint", "note"] as const;

export function detailsOf({ lakeId, mode, startsAtMs, meetingPoint: { lat, lon }, note }: PlanDetails): PlanDetails {
  return { lakeId, mode, startsAtMs, meetingPoint: { lat, lon }, note };
}

export function changedDetails(before: PlanDetails, after: PlanDetails): (keyof PlanDetails)[] {
  const [old, present] = [before, after].map(detailsOf);
  return DETAILS.filter((detail) => JSON.stringify(old[detail]) !== JSON.stringify(present[detail]));
}

/** A plan as its owner or one of its invitees sees it. */
export function planAsSeenBy(userId: string, plan: StoredPlan, invites: Invite[]): Plan {
  const own = invites.find(({ user }) => user.id === userId);
  const changed = own !== undefined && own.status !== "declined" && own.seenRevision < plan.revision;
  return {
    ...plan,
    owner: personOf(plan.owner),
    invitees: sortedByName(invites.map(({ user, status }) => ({ ...personOf(user), status }))),
    invitation: own ? { status: own.status, changed } : null,
    before: changed ? (own.seenDetails ?? undefined) : undefined,
  };
}

export function isUpcoming({ startsAtMs }: Pick<PlanDetails, "startsAtMs">, nowMs: number): boolean {
  return startsAtMs > nowMs;
}

export function isToday({ startsAtMs }: Pick<PlanDetails, "startsAtMs">, nowMs: number): boolean {
  return budapestDate(startsAtMs) === budapestDate(nowMs);
}

/** Midnight after the start. Until then someone may be on their way, so news of the tour still matters. */
export function overAtMs({ startsAtMs }: Pick<PlanDetails, "startsAtMs">): number {
  const start = toBudapestClock(startsAtMs);
  return fromBudapestClock({ ...start, hour: 24, minute: 0 });
}

/** An invitation that is unanswered, or whose plan has changed since the invitee last looked. */
export function needsAttention(plan: Plan, nowMs: number): boolean {
  const { invitation } = plan;
  if (!invitation) return false;
  return (invitation.status === "pending" && isUpcoming(plan, nowMs)) || (invitation.changed && nowMs < overAtMs(plan));
}

export function checkUpcoming(plan: PlanDetails, nowMs: number): void {
  if (!isUpcoming(plan, nowMs)) throw new Refusal("plan_in_past", "The tour's start is not in the future.");
}

interface Circumstances {
  nowMs: number;
  /** Of the same owner. */
  otherFuturePlans: number;
  friendIds: string[];
  /** The start and the invitees that an edited plan has so far. */
  savedStartMs?: number;
  invitedIds: string[];
}

/** Only what is new is checked: a tour that has begun can be corrected, and an invitee outlasts the friendship. */
export function checkDraft(draft: PlanDraft, circumstances: Circumstances): void {
  const { nowMs, otherFuturePlans, friendIds, savedStartMs, invitedIds } = circumstances;
  const newIds = draft.inviteeIds.filter((id) => !invitedIds.includes(id));
  if (draft.startsAtMs !== savedStartMs || newIds.length > 0) checkUpcoming(draft, nowMs);
  if (isUpcoming(draft, nowMs) && otherFuturePlans >= MAX_FUTURE_PLANS) {
    throw new Refusal("too_many_plans", `Nobody can have more than ${MAX_FUTURE_PLANS} future plans.`);
  }
  if (draft.inviteeIds.length > MAX_INVITEES) {
    throw new Refusal("too_many_invitees", `A plan can have at most ${MAX_INVITEES} invitees.`);
  }
  if (!newIds.every((id) => friendIds.includes(id))) {
    throw new Refusal("not_a_friend", "Only accepted friends can be invited.");
  }
}

/** Inviting someone else, or saving the same again, is no news to those invited. */
export function revisionAfter(before: (PlanDetails & { revision: number }) | undefined, after: PlanDetails): number {
  if (!before) return 0;
  return before.revision + (changedDetails(before, after).length > 0 ? 1 : 0);
}
