import type { Context } from "../services/context";
import {
  answerFriend,
  listFriends,
  dropFriend,
  requestFriend,
  searchPeople,
  withdrawRequest,
} from "../services/friends";
import {
  answerInvite,
  createPlan,
  deletePlan,
  inviteFriend,
  listPlans,
  markPlanSeen,
  updatePlan,
} from "../services/plans";
import type { Route } from "./endpoint";

export function socialRoutes(route: Route, context: Context): void {
  route("searchPeople", async ({ userId, body }) => ({ people: await searchPeople(context, userId, body.query) }));
  route("listFriends", ({ userId }) => listFriends(context, userId));
  route("requestFriend", ({ userId, body }) => requestFriend(context, userId, body.userId));
  route("answerFriend", ({ userId, params, body }) => answerFriend(context, userId, params.userId, body.status));
  route("withdrawRequest", ({ userId, params }) => withdrawRequest(context, userId, params.userId));
  route("dropFriend", ({ userId, params }) => dropFriend(context, userId, params.userId));

  route("listPlans", ({ userId }) => listPlans(context, userId));
  route("createPlan", ({ userId, body }) => createPlan(context, userId, body.id, body));
  route("updatePlan", ({ userId, params, body }) => updatePlan(context, userId, params.id, body));
  route("deletePlan", ({ userId, params }) => deletePlan(context, userId, params.id));
  route("markPlanSeen", ({ userId, params, body }) => markPlanSeen(context, userId, params.id, body.revision));
  route("setInvite", ({ userId, params, body }) =>
    body?.status
      ? answerInvite(context, userId, params, body.status)
      : inviteFriend(context, userId, params.id, params.userId),
  );
}
