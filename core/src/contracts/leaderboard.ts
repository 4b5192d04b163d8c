import { z } from "zod";
import { PERIODS } from "../calendar";
import { MODES } from "../tracking";
import { idSchema, lakeIdSchema, timeMsSchema } from "./common";

export const LEADERBOARD_MODES = ["all", ...MODES] as const;

export const leaderboardQuerySchema = z.object({
  lake: lakeIdSchema,
  mode: z.enum(LEADERBOARD_MODES).default("all"),
  period: z.enum(PERIODS).default("all"),
});
export type LeaderboardFilter = z.infer<typeof leaderboardQuerySchema>;

const leaderboardRowSchema = z.object({
  rank: z.int(),
  userId: idSchema,
  displayName: z.string(),
  /** To 0.01 km. */
  totalKm: z.number(),
});
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;

export const leaderboardSchema = z.object({
  rows: z.array(leaderboardRowSchema),
  /** The caller's row, wherever it ranks; null without a distance on this board. */
  me: leaderboardRowSchema.nullable(),
  periodKey: z.string(),
  generatedAtMs: timeMsSchema,
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;
