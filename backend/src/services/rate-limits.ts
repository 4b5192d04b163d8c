import { type RateLimit, Refusal } from "@lake-trail/core/contracts";
import { and, eq, sql } from "drizzle-orm";
import { rateLimits } from "../db/schema";
import { type Context, keyedHash } from "./context";

/** One limit as it applies to one address, network or user. */
interface Allowance extends RateLimit {
  /** Names the limit, and completes the sentence "Too many …". */
  what: string;
  who: string;
}

/** One use of an allowance, with the end of the window in which it was counted. */
type Use = Pick<typeof rateLimits.$inferSelect, "key" | "expiresAtMs">;

/** Counts one use, or refuses. The count is in the database, so all processes share it. */
export async function spendAllowance(context: Context, { what, who, max, windowMs }: Allowance): Promise<Use> {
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

export async function refundAllowance({ db }: Context, { key, expiresAtMs }: Use): Promise<void> {
  await db
    .update(rateLimits)
    .set({ used: sql`${rateLimits.used} - 1` })
    .where(and(eq(rateLimits.key, key), eq(rateLimits.expiresAtMs, expiresAtMs)));
}
