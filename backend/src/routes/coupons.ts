import type { Context } from "../services/context";
import { listCoupons, listPartners, redeemCoupon } from "../services/coupons";
import type { Route } from "./endpoint";

export function couponRoutes(route: Route, context: Context): void {
  route("listPartners", () => listPartners(context));
  route("listCoupons", ({ userId }) => listCoupons(context, userId));
  route("redeemCoupon", ({ userId, params, body }) => redeemCoupon(context, userId, params.id, body.idempotencyKey));
}
