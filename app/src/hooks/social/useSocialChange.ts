import type { EndpointName, FriendList, InputOf, PlanList, ResponseOf } from "@lake-trail/core/contracts";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { describeChangeFailure } from "@/api/call-failure";
import { request } from "@/api/request";
import { showMessage } from "@/atoms/app";
import { refreshServerData, replaceAnswer } from "@/services/server-data";
import { useCurrentUserId } from "../common/useStoredQuery";

type ChangeName = {
  [Name in EndpointName]: ResponseOf<Name> extends FriendList | PlanList ? Name : never;
}[EndpointName];

/** Changes friends or plans, and shows the list that the server replies with. Unless `quiet`, a failure is announced. */
export function useSocialChange<Name extends ChangeName>(
  name: Name,
  { quiet = false } = {},
): UseMutationResult<void, Error, InputOf<Name>> {
  const userId = useCurrentUserId();
  return useMutation({
    async mutationFn(input) {
      const list = (await request(name, input, userId)) as FriendList | PlanList;
      await ("plans" in list
        ? replaceAnswer("listPlans", {}, list, userId)
        : replaceAnswer("listFriends", {}, list, userId));
      if (name === "dropFriend") void refreshServerData("listPlans");
    },
    onError(error) {
      if (!quiet) showMessage(describeChangeFailure(error));
      // A refusal means that the lists are out of date, and a lost reply may hide a change that was made.
      void refreshServerData("listFriends", "listPlans");
    },
  });
}
