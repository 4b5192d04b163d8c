import { Refusal, SESSIONS_PER_PULL, type SyncRecords } from "@lake-trail/core/contracts";
import { randomInt } from "node:crypto";
import { withStatus } from "./coupons";
import { type Handlers, ownedBy, type State } from "./state";

/** The user's rows that `wanted` picks, with the tours that they name. */
export function recordsOf(state: State, userId: string, wanted: (row: any) => boolean): SyncRecords {
  const pick = <Row extends { userId: string }>(rows: Row[]) => ownedBy(rows, userId).filter(wanted);
  const inTours = {
    sessions: pick(state.sessions),
    medals: pick(state.medals),
    certificates: pick(state.certificates),
  };
  const named = new Set(Object.values(inTours).flatMap((rows) => rows.map((row) => row.tourId)));
  return {
    ...inTours,
    tours: ownedBy(state.tours, userId).filter((tour) => wanted(tour) || named.has(tour.id)),
    discardedSessionIds: pick(state.discards).map(({ id }) => id),
    coupons: pick(state.coupons).map(withStatus),
  };
}

export function recordHandlers(state: State): Handlers {
  return {
    pull({ user, query }) {
      const since = query.since && state.cursors.get(query.since);
      if (since === undefined) throw new Refusal("cursor_unknown", "Pull again from 0.");
      const revisionsIn = (...tables: any[][]) =>
        ownedBy(tables.flat(), user.id)
          .map((row) => row.revision)
          .filter((revision) => revision > since)
          .sort((a, b) => a - b);
      const { tours, sessions, discards, medals, certificates, coupons } = state;
      const newest = revisionsIn(tours, sessions, discards, medals, certificates, coupons).at(-1) ?? since;
      const until = revisionsIn(sessions)[SESSIONS_PER_PULL - 1] ?? newest;
      const records = recordsOf(state, user.id, ({ revision }) => revision > since && revision <= until);
      const cursor = until === since ? query.since : randomInt(1, 2 ** 48);
      state.cursors.set(cursor, until);
      return { records, cursor, more: until < newest };
    },
  };
}
