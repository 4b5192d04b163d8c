import type { Context } from "../services/context";
import { getLeaderboard } from "../services/leaderboard";
import type { Route } from "./endpoint";

export function leaderboardRoutes(route: Route, context: Context): void {
  route("getLeaderboard", ({ userId, query }) => getLeaderboard(context, userId, query));
}
