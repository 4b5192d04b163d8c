import { idParamsSchema } from "./common";
import type { Endpoint } from "./endpoint";
import { answerSchema, friendListSchema, peopleSchema, peopleSearchSchema, userRefSchema } from "./friends";
import {
  inviteParamsSchema,
  inviteSchema,
  newPlanSchema,
  planEditSchema,
  planListSchema,
  planRevisionSchema,
} from "./plans";

/** Each change replies with the caller's whole list, as it then stands. */
const ON_FRIENDS = { access: "private", response: friendListSchema } as const;
const ON_PLANS = { access: "private", response: planListSchema } as const;

export const SOCIAL_ENDPOINTS = {
  searchPeople: {
    method: "POST",
    path: "/friends/search",
    access: "private",
    summary: "Find people by exact display name or e-mail address",
    body: peopleSearchSchema,
    response: peopleSchema,
  },
  listFriends: { ...ON_FRIENDS, method: "GET", path: "/friends", summary: "The caller's friends and open requests" },
  requestFriend: {
    ...ON_FRIENDS,
    method: "POST",
    path: "/friends/requests",
    summary: "Send a friend request; it accepts one that came the other way",
    body: userRefSchema,
  },
  answerFriend: {
    ...ON_FRIENDS,
    method: "PUT",
    path: "/friends/requests/:userId",
    summary: "Accept or decline this user's request",
    params: userRefSchema,
    body: answerSchema,
  },
  withdrawRequest: {
    ...ON_FRIENDS,
    method: "DELETE",
    path: "/friends/requests/:userId",
    summary: "Withdraw the request sent to this user",
    params: userRefSchema,
  },
  dropFriend: {
    ...ON_FRIENDS,
    method: "DELETE",
    path: "/friends/:userId",
    summary: "End a friendship, and cancel the invitations between the two that were not accepted",
    params: userRefSchema,
  },
  listPlans: { ...ON_PLANS, method: "GET", path: "/planned-tours", summary: "The caller's plans and invitations" },
  createPlan: {
    ...ON_PLANS,
    method: "POST",
    path: "/planned-tours",
    summary: "Plan a tour and invite friends",
    body: newPlanSchema,
  },
  updatePlan: {
    ...ON_PLANS,
    method: "PUT",
    path: "/planned-tours/:id",
    summary: "Change a plan and who is invited",
    params: idParamsSchema,
    body: planEditSchema,
  },
  deletePlan: {
    ...ON_PLANS,
    method: "DELETE",
    path: "/planned-tours/:id",
    summary: "Remove a plan from everyone's calendar, and tell its invitees",
    params: idParamsSchema,
  },
  leavePlan: {
    ...ON_PLANS,
    method: "POST",
    path: "/planned-tours/:id/leave",
    summary: "Remove an invitation, or the notice that it was cancelled, from the caller's calendar",
    params: idParamsSchema,
  },
  markPlanSeen: {
    ...ON_PLANS,
    method: "POST",
    path: "/planned-tours/:id/seen",
    summary: "Note that the invitee has seen this revision",
    params: idParamsSchema,
    body: planRevisionSchema,
  },
  setInvite: {
    ...ON_PLANS,
    method: "POST",
    path: "/tours/:id/invites/:userId",
    summary: "Invite a friend to a planned tour or, with a status, answer one's own invitation",
    params: inviteParamsSchema,
    body: inviteSchema,
  },
} as const satisfies Record<string, Endpoint>;
