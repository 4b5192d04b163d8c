import { CHALLENGE_IDS, challengesMet, couponExpiresAtMs, couponStatusAt } from "@lake-trail/core/awards";
import { totalsCountedOnce } from "@lake-trail/core/calendar";
import { type Coupon, Refusal } from "@lake-trail/core/contracts";
import { randomUUID } from "node:crypto";
import { type Handlers, ownedBy, type State } from "./state";

const PARTNER = { name: "Sample ice-cream stand", address: "By the lake", lat: 47.2, lon: 18.6, sample: true };

export const withStatus = (coupon: Coupon): Coupon => ({ ...coupon, status: couponStatusAt(coupon, Date.now()) });

export function issueCoupons(state: State, userId: string) {
  const completed = ownedBy(state.tours, userId).filter((tour) => tour.status === "completed");
  const finished = ownedBy(state.sessions, userId).filter((session) => session.state === "finished");
  const { distanceM } = totalsCountedOnce(finished.map((session) => session.measurement.timeline));
  for (const challenge of challengesMet({ completedLakeIds: completed.map((tour) => tour.lakeId), distanceM })) {
    if (ownedBy(state.coupons, userId).some(({ challengeId }) => challengeId === challenge.id)) continue;
    const id = randomUUID();
    state.coupons.push({
      ...{ id, userId, challengeId: challenge.id, partner: PARTNER, code: id.slice(0, 8).toUpperCase() },
      ...{ issuedAtMs: Date.now(), expiresAtMs: couponExpiresAtMs(Date.now()), redeemedAtMs: null },
      status: "issued",
      revision: ++state.revision,
    });
  }
}

export function couponHandlers(state: State): Handlers {
  return {
    listPartners: () => ({ partners: CHALLENGE_IDS.map((challengeId) => ({ ...PARTNER, challengeId })) }),
    listCoupons: ({ user }) => ({ coupons: ownedBy(state.coupons, user.id).map(withStatus).reverse() }),

    redeemCoupon({ user, params, body: { idempotencyKey } }) {
      const coupon = ownedBy(state.coupons, user.id).find(({ id }) => id === params.id);
      if (!coupon) throw new Refusal("not_found", "You have no coupon with this id.");
      const { status } = withStatus(coupon);
      if (status === "issued") {
        Object.assign(coupon, { redeemedAtMs: Date.now(), idempotencyKey, revision: ++state.revision });
      } else if (coupon.idempotencyKey !== idempotencyKey) {
        throw new Refusal(`coupon_${status}`, `This coupon is ${status}.`);
      }
      return withStatus(coupon);
    },
  };
}
