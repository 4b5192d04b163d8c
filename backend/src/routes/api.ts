import type { Config } from "../config";
import { eraseUser, getUser, signIn, updateProfile, wasDeleted } from "../services/accounts";
import { carryProgressOver } from "../services/awards";
import { renameCertificate } from "../services/certificates";
import type { Context } from "../services/context";
import { listCoupons, redeemCoupon } from "../services/coupons";
import { checkDatabase } from "../services/database";
import {
  answerFriend,
  dropFriend,
  listFriends,
  requestFriend,
  searchPeople,
  withdrawRequest,
} from "../services/friends";
import { getLake, listLakes } from "../services/lakes";
import { getLeaderboard } from "../services/leaderboard";
import { mailCode } from "../services/mailed-codes";
import { listPartners } from "../services/partners";
import {
  answerInvite,
  createPlan,
  deletePlan,
  inviteFriend,
  leavePlan,
  listPlans,
  markPlanSeen,
  updatePlan,
} from "../services/plans";
import { pull } from "../services/pull";
import { closeSession, discardSession, getPath, getTrack } from "../services/sessions";
import { refreshTokens, signOut } from "../services/tokens";
import { abandonTour } from "../services/tours";
import { uploadSession } from "../services/upload";
import type { ServeEndpoint } from "./endpoint";

const ok = () => ({ ok: true }) as const;

/** Gives each row of the endpoint table its service. */
export function serveApi(serve: ServeEndpoint, context: Context, { operatorName, operatorContact }: Config): void {
  serve("health", () => checkDatabase(context).then(ok));

  serve("requestCode", ({ body, network }) => mailCode(context, { purpose: "signIn", ...body, network }).then(ok));
  serve("verifyCode", ({ body }) => signIn(context, body));
  serve("refreshTokens", ({ body }) => refreshTokens(context, body.refreshToken));
  serve("signOut", ({ body }) => signOut(context, body.refreshToken).then(ok));

  serve("getMe", ({ userId }) => getUser(context, userId));
  serve("updateMe", ({ userId, body }) => updateProfile(context, userId, body));
  serve("deleteMe", async ({ userId }) => eraseUser(context, (await getUser(context, userId)).email).then(ok));
  serve("checkDeletion", async ({ params }) => ({ deleted: await wasDeleted(context, params.id) }));

  serve("listLakes", async () => ({ lakes: await listLakes(context), issuer: operatorName, operatorContact }));
  serve("getLake", ({ params, query }) => getLake(context, params.id, query.routeVersion));

  /** Carries progress over first, for a call whose reply may hold a tour that the call itself does not evaluate. */
  async function onNewestRoutes<Input, Reply>(
    service: (context: Context, userId: string, input: Input) => Promise<Reply>,
    userId: string,
    input: Input,
  ): Promise<Reply> {
    await carryProgressOver(context, userId);
    return service(context, userId, input);
  }

  serve("uploadSession", ({ userId, body }) => uploadSession(context, userId, body));
  serve("closeSession", ({ userId, params }) => onNewestRoutes(closeSession, userId, params.id));
  serve("abandonTour", ({ userId, params, query }) => onNewestRoutes(abandonTour, userId, { ...params, ...query }));
  serve("pull", ({ userId, query }) => onNewestRoutes(pull, userId, query.since));
  serve("discardSession", ({ userId, params, query }) => discardSession(context, userId, params.id, query.finished));
  serve("renameCertificate", ({ userId, params, body }) => renameCertificate(context, userId, params.id, body));
  serve("getTrack", ({ userId, params, query }) => getTrack(context, userId, params.id, query.fromSeq));
  serve("getPath", ({ userId, params }) => getPath(context, userId, params.id));

  serve("getLeaderboard", ({ userId, query }) => getLeaderboard(context, userId, query));

  serve("listPartners", () => listPartners(context.db));
  serve("listCoupons", ({ userId }) => listCoupons(context, userId));
  serve("redeemCoupon", ({ userId, params, body }) => redeemCoupon(context, userId, params.id, body));

  serve("searchPeople", async ({ userId, body }) => ({ people: await searchPeople(context, userId, body.query) }));
  serve("listFriends", ({ userId }) => listFriends(context, userId));
  serve("requestFriend", ({ userId, body }) => requestFriend(context, userId, body.userId));
  serve("answerFriend", ({ userId, params, body }) => answerFriend(context, userId, params.userId, body.status));
  serve("withdrawRequest", ({ userId, params }) => withdrawRequest(context, userId, params.userId));
  serve("dropFriend", ({ userId, params }) => dropFriend(context, userId, params.userId));

  serve("listPlans", ({ userId }) => listPlans(context, userId));
  serve("createPlan", ({ userId, body }) => createPlan(context, userId, body.id, body));
  serve("updatePlan", ({ userId, params, body }) => updatePlan(context, userId, params.id, body));
  serve("deletePlan", ({ userId, params }) => deletePlan(context, userId, params.id));
  serve("leavePlan", ({ userId, params }) => leavePlan(context, userId, params.id));
  serve("markPlanSeen", ({ userId, params, body }) => markPlanSeen(context, userId, params.id, body.revision));
  serve("setInvite", ({ userId, params, body }) =>
    body?.status
      ? answerInvite(context, userId, params, body.status)
      : inviteFriend(context, userId, params.id, params.userId),
  );
}
