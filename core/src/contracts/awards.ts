import { z } from "zod";
import { type CertificateFacts, MEDAL_TIERS } from "../awards";
import { idSchema, lakeIdSchema, latLonSchema, modeSchema, timeMsSchema } from "./common";

export const syncedMedalSchema = z.object({
  medalId: z.templateLiteral([lakeIdSchema, "-", z.literal(MEDAL_TIERS)]),
  lakeId: lakeIdSchema,
  tourId: idSchema,
  awardedAtMs: timeMsSchema,
});
export type SyncedMedal = z.infer<typeof syncedMedalSchema>;

const certificateFactsSchema = z.object({
  name: z.string(),
  lakeId: lakeIdSchema,
  mode: modeSchema,
  routeLengthKm: z.number(),
  completedAtMs: timeMsSchema,
  distanceM: z.number(),
  movingSeconds: z.number(),
  outline: z.array(latLonSchema),
  start: latLonSchema,
  days: z.array(
    z.object({
      date: z.string(),
      fromTown: z.string(),
      toTown: z.string(),
      coveredKm: z.number(),
      lines: z.array(z.array(latLonSchema)),
    }),
  ),
}) satisfies z.ZodType<CertificateFacts>;

export const syncedCertificateSchema = z.object({
  id: idSchema,
  tourId: idSchema,
  /** Lake, year and finisher number, as VEL-2027-0042. */
  serial: z.string(),
  verifyUrl: z.string(),
  issuedAtMs: timeMsSchema,
  facts: certificateFactsSchema,
});
export type SyncedCertificate = z.infer<typeof syncedCertificateSchema>;
