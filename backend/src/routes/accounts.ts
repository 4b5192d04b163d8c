import { eraseUser, getUser, signIn, updateProfile, wasDeleted } from "../services/accounts";
import type { Context } from "../services/context";
import { mailCode } from "../services/mailed-codes";
import { refreshTokens, signOut } from "../services/tokens";
import { OK, type Route } from "./endpoint";

export function accountRoutes(route: Route, context: Context): void {
  route("requestCode", async ({ body, network }) => {
    await mailCode(context, { purpose: "signIn", ...body, network });
    return OK;
  });
  route("verifyCode", ({ body }) => signIn(context, body.email, body.code));
  route("refreshTokens", ({ body }) => refreshTokens(context, body.refreshToken));
  route("signOut", async ({ body }) => {
    await signOut(context, body.refreshToken);
    return OK;
  });

  route("getMe", ({ userId }) => getUser(context, userId));
  route("updateMe", ({ userId, body }) => updateProfile(context, userId, body));
  route("deleteMe", async ({ userId }) => {
    await eraseUser(context, (await getUser(context, userId)).email);
    return OK;
  });
  route("checkDeletion", async ({ params }) => ({ deleted: await wasDeleted(context, params.id) }));
}
