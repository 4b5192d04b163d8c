import type { FriendList, PlanList } from "@lake-trail/core/contracts";
import { needsAttention } from "@lake-trail/core/social";
import { clock } from "@/services/clock";
import { type ServerQuery, useServerQuery } from "../server/useServerQuery";

/** There are no push messages, so this is how late news can be while the app is open. */
export const SOCIAL_POLL_MS = 60_000;

export function useFriends(): ServerQuery<FriendList> {
  return useServerQuery("listFriends", {});
}

export function usePlans(): ServerQuery<PlanList> {
  return useServerQuery("listPlans", {});
}

/** Counts what waits for the user. One caller, which stays mounted, polls for all. */
export function useSocialBadges(pollMs?: number): { friends: number; calendar: number } {
  const incoming = useServerQuery("listFriends", {}, pollMs).data?.incoming ?? [];
  const plans = useServerQuery("listPlans", {}, pollMs).data?.plans ?? [];
  return { friends: incoming.length, calendar: plans.filter((plan) => needsAttention(plan, clock.now())).length };
}
