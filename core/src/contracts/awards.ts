import { z } from "zod";
import { type CertificateFacts, DIRECTIONS, MEDAL_TIERS } from "../awards";
import { idSchema, lakeIdSchema, latLonSchema, modeSchema, timeMsSchema } from "./common";
import { certificateNameSchema } from "./profile";

export const syncedMedalSchema = z.object({
  medalId: z.templateLiteral([lakeIdSchema, "-", z.literal(MEDAL_TIERS)]),
  lakeId: lakeIdSchema,
  tourId: idSchema,
  awardedAtMs: timeMsSchema,
});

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
      distanceM: z.number().optional(),
      movingSeconds: z.number().optional(),
      coveredKm: z.number(),
      lines: z.array(z.array(latLonSchema)),
    }),
  ),
  lap: z
    .object({
      startedAtMs: z.number(),
      endedAtMs: z.number(),
      direction: z.enum(DIRECTIONS),
      towns: z.array(z.string()),
      bridgedM: z.number(),
    })
    .optional(),
}) satisfies z.ZodType<CertificateFacts>;

export const syncedCertificateSchema = z.object({
  id: idSchema,
  tourId: idSchema,
  /** Lake, year, finisher number and check letters, as VEL-2027-0042-K7QX. Those of release 0.1.0 have no letters. */
  serial: z.string(),
  verifyUrl: z.string(),
  issuedAtMs: timeMsSchema,
  facts: certificateFactsSchema,
  correctionsLeft: z.int(),
});

/** A form that asks for a name to print. */
export const printedNameSchema = z.object({ name: certificateNameSchema });

/** The key is made once for a correction, and sent again with each retry of it. */
export const nameCorrectionSchema = printedNameSchema.extend({ idempotencyKey: idSchema });

/** What may be on paper of a confirmed certificate. A server that was restored from a backup gives it back. */
export const printedCertificateSchema = syncedCertificateSchema.pick({ serial: true, verifyUrl: true });
export type PrintedCertificate = z.infer<typeof printedCertificateSchema>;
