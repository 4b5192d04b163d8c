import { MAX_POINTS_PER_REQUEST, Refusal, type SessionUpload, takePoints, type User } from "@lake-trail/core/contracts";
import { routeOf } from "@lake-trail/core/lakes";
import { measureFixes, segmentAt } from "@lake-trail/core/tracking";
import { recordsOf } from "./records";
import { type FakeSession, type Handlers, newestLake, ownedBy, type State } from "./state";
import { settleAwards, tourFor } from "./tours";

const notFound = () => new Refusal("not_found", "You have no session with this id.");

function storePoints(session: FakeSession, upload: SessionUpload) {
  const points = session.points.filter(({ timeMs }) => timeMs <= (upload.cutAtMs ?? Infinity));
  const { added, ...position } = takePoints(
    upload,
    { ...session, points, pointCount: points.length, days: [] },
    Date.now(),
  );
  Object.assign(session, position, { points: [...points, ...added] });
}

export function sessionHandlers(state: State): Handlers {
  function findSession(user: User, id: string) {
    const session = state.sessions.find((session) => session.id === id);
    if (session && session.userId !== user.id) throw notFound();
    return session;
  }

  function settle(user: User, session: FakeSession, header: Partial<FakeSession>) {
    Object.assign(session, header, { revision: ++state.revision });
    const { lakeId, mode } = state.tours.find((tour) => tour.id === session.tourId)!;
    const fixes = session.points
      .map((point) => ({ ...point, segment: segmentAt(point.timeMs, session.pauses)! }))
      .filter((fix) => fix.segment !== null)
      .sort((a, b) => a.timeMs - b.timeMs);
    session.measurement = measureFixes(fixes, { mode, route: routeOf(newestLake(state, lakeId)) });
    settleAwards(state, user, session.tourId);
  }

  const withAwards = (session: FakeSession) =>
    recordsOf(
      state,
      session.userId,
      (row) => row === session || row.medalId || row.challengeId || (row.serial && row.tourId === session.tourId),
    );

  return {
    uploadSession({ user, body }) {
      const { id, startedAtMs, endedAtMs, pauses } = body;
      const known = findSession(user, id);
      if (ownedBy(state.discards, user.id).some((discard) => discard.id === id)) {
        const records = recordsOf(state, user.id, (row) => row.id === id);
        return { status: "discarded", nextSeq: body.fromSeq, tourId: body.tour.id, records };
      }
      if (!user.displayName) throw new Refusal("profile_required", "Set a display name before uploading.");
      const session = known ?? {
        ...{ id, userId: user.id, tourId: "", startedAtMs, endedAtMs: null, pauses, revision: ++state.revision },
        ...{ state: "paused" as const, final: false, points: [], pointCount: 0, nextSeq: 0 },
        measurement: measureFixes([], { mode: body.tour.mode }),
      };
      // The points first: a refusal of them must leave no tour behind.
      if (!session.final) storePoints(session, body);
      const tour = tourFor(state, user, body.tour);
      if (!known) state.sessions.push(Object.assign(session, { tourId: tour.id }));

      const position = { nextSeq: session.nextSeq, tourId: tour.id };
      if (!session.final && session.pointCount < body.pointCount) {
        return { status: "receiving", ...position, records: recordsOf(state, user.id, (row) => row === tour) };
      }
      if (!session.final) settle(user, session, { state: body.state, endedAtMs, pauses, final: endedAtMs !== null });
      return { status: "measured", ...position, records: withAwards(session) };
    },

    closeSession({ user, params }) {
      const session = findSession(user, params.id);
      if (!session) throw notFound();
      const endedAtMs = session.points.reduce((latest, { timeMs }) => Math.max(latest, timeMs), session.startedAtMs);
      if (session.state !== "finished") settle(user, session, { state: "finished", endedAtMs });
      return withAwards(session);
    },

    discardSession({ user, params: { id } }) {
      const session = findSession(user, id);
      if (session?.final) throw new Refusal("session_conflict", "A finished session cannot be discarded.");
      state.sessions = state.sessions.filter((other) => other !== session);
      if (session) settleAwards(state, user, session.tourId);
      if (!ownedBy(state.discards, user.id).some((discard) => discard.id === id)) {
        state.discards.push({ id, userId: user.id, revision: ++state.revision });
      }
      return recordsOf(state, user.id, (row) => row.id && (row.id === id || row.id === session?.tourId));
    },

    getTrack({ user, params, query }) {
      const points = findSession(user, params.id)?.points.filter(({ seq }) => seq >= query.fromSeq);
      if (!points) throw notFound();
      return { points: points.slice(0, MAX_POINTS_PER_REQUEST), nextSeq: points[MAX_POINTS_PER_REQUEST]?.seq ?? null };
    },
  };
}
