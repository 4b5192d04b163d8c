import { byCountingOrder, distancePerDay, periodKey, withMovingTime } from "@lake-trail/core/calendar";
import { LEADERBOARD_ROWS, type LeaderboardFilter } from "@lake-trail/core/contracts";
import { type Handlers, ownedBy, type State } from "./state";

function standingOf(state: State, userId: string, { lake, mode, period }: LeaderboardFilter) {
  const sessions = ownedBy(state.sessions, userId)
    .filter(({ measurement }) => measurement.timeline.length > 0)
    .sort((a, b) => byCountingOrder(a.measurement.timeline, b.measurement.timeline));
  const timelines = sessions.map(({ measurement }) => measurement.timeline);
  const days = sessions
    .flatMap(({ tourId }, at) => {
      const tour = state.tours.find(({ id }) => id === tourId)!;
      const counts = tour.lakeId === lake && [tour.mode, "all"].includes(mode);
      return counts ? distancePerDay(timelines[at], timelines.slice(0, at).reduce(withMovingTime, [])) : [];
    })
    .filter((day) => periodKey(period, day.reachedAtMs) === periodKey(period, Date.now()));
  return {
    totalKm: Math.round(days.reduce((sum, day) => sum + day.distanceM, 0) / 10) / 100,
    reachedAtMs: Math.max(...days.map((day) => day.reachedAtMs)),
  };
}

export function leaderboardHandlers(state: State): Handlers {
  return {
    getLeaderboard({ user, query }) {
      const rows = state.users
        .map(({ id, displayName }) => ({ userId: id, displayName: displayName!, ...standingOf(state, id, query) }))
        .filter(({ totalKm }) => totalKm > 0)
        .sort((a, b) => b.totalKm - a.totalKm || a.reachedAtMs - b.reachedAtMs)
        .map((row, at) => ({ ...row, rank: at + 1 }));
      return {
        rows: rows.slice(0, LEADERBOARD_ROWS),
        me: rows.find((row) => row.userId === user.id) ?? null,
        periodKey: periodKey(query.period, Date.now()),
        generatedAtMs: Date.now(),
      };
    },
  };
}
