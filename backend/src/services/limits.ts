import { budapestDayNumber, fromBudapestClock, toBudapestClock } from "@lake-trail/core/calendar";
import { LEAST_POINTS_PER_UPLOAD, POINTS_PER_USER_AND_DAY, type RateLimit, Refusal } from "@lake-trail/core/contracts";
import { and, eq, sql } from "drizzle-orm";
import { type Placeholders, prepared } from "../db/database";
import { rateLimits, uploadedPoints } from "../db/schema";
import { type Change, type Context, keyedHash } from "./context";

/** One limit as it applies to one address, network or user. */
interface AppliedLimit extends RateLimit {
  /** Names the limit, and completes the sentence "Too many …". */
  what: string;
  who: string;
}

/** One use of a limit, with the end of the window in which it was counted. */
type Use = Pick<typeof rateLimits.$inferSelect, "key" | "expiresAtMs">;

/** Counts one use, or refuses. The count is in the database, so all processes share it. */
export async function countUse(context: Context, { what, who, max, windowMs }: AppliedLimit): Promise<Use> {
  const nowMs = context.now();
  // A window whose every use was refunded has not begun.
  const isOver = sql`(${rateLimits.expiresAtMs} <= ${nowMs} or ${rateLimits.used} <= 0)`;
  const [{ key, used, expiresAtMs }] = await context.db
    .insert(rateLimits)
    .values({ key: keyedHash(context, what, who), used: 1, expiresAtMs: nowMs + windowMs })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        used: sql`case when ${isOver} then 1 else ${rateLimits.used} + 1 end`,
        expiresAtMs: sql`case when ${isOver} then excluded.expires_at_ms else ${rateLimits.expiresAtMs} end`,
      },
    })
    .returning();
  if (used <= max) return { key, expiresAtMs };
  const seconds = Math.ceil((expiresAtMs - nowMs) / 1000);
  throw new Refusal("rate_limited", `Too many ${what}. Try again in ${seconds} s.`, seconds);
}

export async function refundUse({ db }: Context, { key, expiresAtMs }: Use): Promise<void> {
  await db
    .update(rateLimits)
    .set({ used: sql`${rateLimits.used} - 1` })
    .where(and(eq(rateLimits.key, key), eq(rateLimits.expiresAtMs, expiresAtMs)));
}

// An upload is checked before its work and charged with it, so a refused or repeated one costs the user nothing.

type UploadedPoints = typeof uploadedPoints.$inferSelect;

export function checkAllowance({ now }: Context, used: UploadedPoints | null): void {
  if (used?.day !== budapestDayNumber(now()) || used.points < POINTS_PER_USER_AND_DAY) return;
  const today = toBudapestClock(now());
  const seconds = Math.ceil((fromBudapestClock({ ...today, day: today.day + 1, hour: 0, minute: 0 }) - now()) / 1000);
  const message = `You have uploaded ${POINTS_PER_USER_AND_DAY} points today. Try again in ${seconds} s.`;
  throw new Refusal("rate_limited", message, seconds);
}

const addPoints = prepared((db, added: Placeholders<UploadedPoints>) => {
  const { userId, day, points } = uploadedPoints;
  const set = {
    day: added.day,
    points: sql`${added.points} + case when ${day} = ${added.day} then ${points} else 0 end`,
  };
  return db.insert(uploadedPoints).values(added).onConflictDoUpdate({ target: userId, set });
});

export async function chargeAllowance({ db, user, now }: Change, pointCount: number): Promise<void> {
  const points = Math.max(pointCount, LEAST_POINTS_PER_UPLOAD);
  await addPoints(db, { userId: user.id, day: budapestDayNumber(now()), points });
}
