import { z } from "zod";
import { CHALLENGE_IDS } from "../awards";
import { syncedCertificateSchema, syncedMedalSchema } from "./awards";
import { idSchema } from "./common";
import { couponSchema } from "./coupons";
import { syncedSessionSchema, syncedTourSchema } from "./sessions";

/** Present state, never events: storing the same records twice changes nothing. */
export const recordsSchema = z.object({
  tours: z.array(syncedTourSchema),
  sessions: z.array(syncedSessionSchema),
  discardedSessionIds: z.array(idSchema),
  medals: z.array(syncedMedalSchema),
  certificates: z.array(syncedCertificateSchema),
  coupons: z.array(couponSchema),
  /** Each is a `medalId`, a certificate's `tourId` or a coupon's `challengeId`. Delete them first: one can be earned again. */
  withdrawnAwardIds: z.array(z.string()),
});
export type SyncRecords = z.infer<typeof recordsSchema>;

export function noRecords(): SyncRecords {
  return {
    tours: [],
    sessions: [],
    discardedSessionIds: [],
    medals: [],
    certificates: [],
    coupons: [],
    withdrawnAwardIds: [],
  };
}

export const uploadReplySchema = z.object({
  /** `receiving`: send more. `measured`: the server holds `pointCount` points, and `records` has its result. */
  status: z.enum(["receiving", "measured", "discarded"]),
  /** The next request's `fromSeq`. */
  nextSeq: z.int(),
  /** The tour that the session belongs to: another than the one sent, if the two were merged. */
  tourId: idSchema,
  records: recordsSchema,
});
export type UploadReply = z.infer<typeof uploadReplySchema>;

export const pullQuerySchema = z.object({ since: z.coerce.number<number>().pipe(z.int().min(0)).default(0) });

export const pullReplySchema = z.object({
  records: recordsSchema,
  /** The next pull's `since`. It is a name, not a count: a later one may be smaller. */
  cursor: z.int(),
  more: z.boolean(),
  /** The challenges, if any, that the user has met without a coupon, because their mailbox has had it. */
  withheldChallengeIds: z.array(z.enum(CHALLENGE_IDS)).optional(),
});
export type PullReply = z.infer<typeof pullReplySchema>;
