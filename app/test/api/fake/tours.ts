import { evaluateTour } from "@lake-trail/core/awards";
import { toBudapestClock } from "@lake-trail/core/calendar";
import { Refusal, type SessionUpload, type User } from "@lake-trail/core/contracts";
import { randomUUID } from "node:crypto";
import { issueCoupons } from "./coupons";
import { recordsOf } from "./records";
import { type FakeSession, type FakeTour, type Handlers, newestLake, ownedBy, type State } from "./state";

function findTour(state: State, user: User, id: string) {
  const tour = state.tours.find((tour) => tour.id === id || tour.mergedIds.includes(id));
  if (tour && tour.userId !== user.id) throw new Refusal("not_found", "You have no tour with this id.");
  return tour;
}

function abandon(state: State, tour: FakeTour) {
  if (tour.status === "active") Object.assign(tour, { status: "abandoned", revision: ++state.revision });
}

/** The tour that an upload belongs to: the one it names, the active one that it merges into, or a new one. */
export function tourFor(state: State, user: User, { id, abandoned, ...sent }: SessionUpload["tour"]): FakeTour {
  const isRival = (tour: FakeTour) =>
    tour.status === "active" && tour.lakeId === sent.lakeId && tour.mode === sent.mode;
  let tour = findTour(state, user, id);
  if (tour && (tour.lakeId !== sent.lakeId || tour.mode !== sent.mode)) {
    throw new Refusal("session_conflict", "The tour has another lake or mode.");
  }
  if (!tour && !abandoned && (tour = ownedBy(state.tours, user.id).find(isRival))) {
    tour.mergedIds.push(id);
    Object.assign(tour, { startedAtMs: Math.min(tour.startedAtMs, sent.startedAtMs), revision: ++state.revision });
  }
  if (!tour) {
    const nothingYet = { completedAtMs: null, coveredKm: 0, movingSeconds: 0, mergedIds: [] };
    tour = { id, ...sent, ...nothingYet, status: "active", userId: user.id, revision: ++state.revision };
    state.tours.push(tour);
  }
  if (abandoned) abandon(state, tour);
  return tour;
}

/** Updates a tour's progress, and issues what its finished sessions have earned. */
export function settleAwards(state: State, user: User, tourId: string) {
  const tour = findTour(state, user, tourId)!;
  const { lakeId, mode } = tour;
  const settle = (sessions: FakeSession[]) =>
    evaluateTour({
      lake: newestLake(state, lakeId),
      earlierLakes: state.lakes.filter((lake) => lake.id === lakeId),
      mode,
      name: user.certificateName ?? user.displayName!,
      measurements: sessions.map((session) => session.measurement),
    });
  const all = state.sessions.filter((session) => session.tourId === tourId);
  const { coveredKm, movingSeconds } = settle(all);
  const { medals, certificate: facts } = settle(all.filter((session) => session.state === "finished"));
  const stamp = { userId: user.id, revision: ++state.revision };
  Object.assign(tour, { coveredKm, movingSeconds, ...stamp });

  for (const { medal, reachedAtMs } of medals) {
    if (ownedBy(state.medals, user.id).some(({ medalId }) => medalId === medal.id)) continue;
    state.medals.push({ medalId: medal.id, lakeId, tourId, awardedAtMs: reachedAtMs, ...stamp });
  }
  if (facts && tour.status !== "completed") {
    Object.assign(tour, { status: "completed", completedAtMs: facts.completedAtMs });
    const series = `${lakeId.slice(0, 3).toUpperCase()}-${toBudapestClock(facts.completedAtMs).year}-`;
    const serial = `${series}${String(state.certificates.length + 1).padStart(4, "0")}-FAKE`;
    const verifyUrl = `https://example.com/verify/${randomUUID()}`;
    state.certificates.push({ id: randomUUID(), tourId, serial, verifyUrl, issuedAtMs: Date.now(), facts, ...stamp });
  }
  issueCoupons(state, user.id);
}

export function tourHandlers(state: State): Handlers {
  return {
    abandonTour({ user, params }) {
      const tour = findTour(state, user, params.id);
      if (!tour) throw new Refusal("not_found", "You have no tour with this id.");
      abandon(state, tour);
      return recordsOf(state, user.id, (row) => row === tour);
    },
  };
}
