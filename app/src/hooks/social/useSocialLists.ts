import type { FriendList, Person, Plan, PlanList } from "@lake-trail/core/contracts";
import { needsAttention } from "@lake-trail/core/social";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { request } from "@/api/request";
import { clock } from "@/services/clock";
import { useOnline } from "../common/useDevice";
import { type ServerQuery, useServerQuery } from "../common/useServerQuery";
import { useSocialChange } from "./useSocialChange";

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
  const { plans = [], cancellations = [] } = useServerQuery("listPlans", {}, pollMs).data ?? {};
  const waiting = plans.filter((plan) => needsAttention(plan, clock.now()));
  return { friends: incoming.length, calendar: waiting.length + cancellations.length };
}

/** Not a query: searches by address are rationed, so one must never repeat by itself. */
export function usePeopleSearch(): UseMutationResult<Person[], Error, { query: string }> {
  return useMutation({ mutationFn: async (body) => (await request("searchPeople", { body })).people });
}

/** Marks a changed plan as seen, which clears its badge, and gives the change for as long as the plan is open. */
export function useUnseenChange({ id, revision, invitation, before }: Plan): Pick<Plan, "before"> | null {
  const online = useOnline();
  const { mutate: markSeen } = useSocialChange("markPlanSeen", { quiet: true });
  const unseen = invitation?.changed ?? false;
  const [change, setChange] = useState<Pick<Plan, "before"> | null>(null);
  if (unseen && !change) setChange({ before });

  useEffect(() => {
    if (unseen && online) markSeen({ params: { id }, body: { revision } });
  }, [unseen, online, id, revision, markSeen]);
  return change;
}
