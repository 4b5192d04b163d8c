import { budapestDayNumber, fromBudapestClock, toBudapestClock } from "@lake-trail/core/calendar";
import { LEAST_POINTS_PER_UPLOAD, POINTS_PER_USER_AND_DAY, Refusal } from "@lake-trail/core/contracts";
import { type SQL, sql } from "drizzle-orm";
import type { Change } from "./change";
import type { Context } from "./context";

// An upload is checked before its work and charged with it, so a refused or repeated one costs the user nothing.

/** Selects how many points the user has uploaded today. */
export const pointsToday = ({ now }: Context, userId: string): SQL =>
  sql`coalesce((select points from uploaded_points where user_id = ${userId} and day = ${budapestDayNumber(now())}), 0)`;

export function checkAllowance({ now }: Context, usedPoints: number): void {
  if (usedPoints < POINTS_PER_USER_AND_DAY) return;
  const today = toBudapestClock(now());
  const seconds = Math.ceil((fromBudapestClock({ ...today, day: today.day + 1, hour: 0, minute: 0 }) - now()) / 1000);
  const message = `You have uploaded ${POINTS_PER_USER_AND_DAY} points today. Try again in ${seconds} s.`;
  throw new Refusal("rate_limited", message, seconds);
}

export async function chargeAllowance(change: Change, points: number): Promise<void> {
  const { db, user, now } = change;
  const total = sql`${pointsToday(change, user.id)} + ${Math.max(points, LEAST_POINTS_PER_UPLOAD)}`;
  await db.execute(
    sql`insert into uploaded_points (user_id, day, points) values (${user.id}, ${budapestDayNumber(now())}, ${total})
    on conflict (user_id) do update set day = excluded.day, points = excluded.points`,
  );
}
