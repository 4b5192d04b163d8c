import { z } from "zod";
import { HOLE_CAUSES, HOLE_OUTCOMES, type Measurement } from "../tracking";
import { printedCertificateSchema } from "./awards";
import { idSchema, lakeIdSchema, latLonSchema, modeSchema, queryIntSchema, timeMsSchema } from "./common";
import { errorSchema } from "./errors";
import { MAX_PAUSES_PER_SESSION, MAX_POINTS_PER_REQUEST } from "./limits";

export const SESSION_STATES = ["recording", "paused", "finished"] as const;
export const TOUR_STATUSES = ["active", "completed", "abandoned"] as const;

/** Leaves room for `nextSeq` in a 32-bit column. */
const seqSchema = z.int().min(0).max(2_000_000_000);

const trackPointSchema = latLonSchema.extend({
  seq: seqSchema,
  timeMs: timeMsSchema,
  accuracyM: z.number().nullable(),
  speedMps: z.number().nullable(),
  mocked: z.boolean().default(false),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

/** `toMs` is null while the pause lasts. */
const pauseSchema = z.object({ fromMs: timeMsSchema, toMs: timeMsSchema.nullable() });

const sessionFields = {
  id: idSchema,
  state: z.enum(SESSION_STATES),
  startedAtMs: timeMsSchema,
  endedAtMs: timeMsSchema.nullable(),
  pauses: z.array(pauseSchema).max(MAX_PAUSES_PER_SESSION),
  /** How many points the session has in all, after any cut. */
  pointCount: z.int32().min(0),
};

export const sessionUploadSchema = z
  .object({
    ...sessionFields,
    tour: z.object({
      id: idSchema,
      lakeId: lakeIdSchema,
      mode: modeSchema,
      startedAtMs: timeMsSchema,
      abandoned: z.boolean().default(false),
      /** If the phone holds a confirmed one for this tour. */
      certificate: printedCertificateSchema.optional(),
    }),
    /** The route that the phone showed, if it may be older than the newest. */
    routeVersion: z.int32().min(0).nullish(),
    /** "End earlier": points after this time are deleted. */
    cutAtMs: timeMsSchema.nullable().default(null),
    /** `points` skips none that the phone holds from this seq on. */
    fromSeq: seqSchema,
    points: z.array(trackPointSchema).max(MAX_POINTS_PER_REQUEST),
  })
  .refine(({ fromSeq, points }) => points.every(({ seq }, at) => seq > (at ? points[at - 1].seq : fromSeq - 1)), {
    path: ["points"],
    error: "Each seq must be higher than the one before, and none below fromSeq",
  })
  .refine(({ state, endedAtMs }) => (state === "finished") === (endedAtMs !== null), {
    path: ["endedAtMs"],
    error: "A finished session has an end time, and an open one has none",
  })
  .refine(({ state, cutAtMs }) => state === "finished" || cutAtMs === null, {
    path: ["cutAtMs"],
    error: "Only a finished session can be cut",
  });
export type SessionUpload = z.infer<typeof sessionUploadSchema>;

const timeSpanSchema = z.object({ fromMs: z.number(), toMs: z.number() });

const measurementSchema = z.object({
  trackerVersion: z.int(),
  routeVersion: z.int().nullable(),
  distanceM: z.number(),
  movingSeconds: z.number(),
  coverage: z.array(
    timeSpanSchema.extend({ fromIndex: z.int(), toIndex: z.int(), bridged: z.literal(true).optional() }),
  ),
  timeline: z.array(z.object({ timeMs: z.number(), distanceM: z.number(), movingSeconds: z.number() })),
  holes: z
    .array(timeSpanSchema.extend({ cause: z.enum(HOLE_CAUSES), outcome: z.enum(HOLE_OUTCOMES), distanceM: z.number() }))
    .optional(),
  drives: z.array(timeSpanSchema.extend({ distanceM: z.number(), certain: z.boolean() })).optional(),
}) satisfies z.ZodType<Measurement>;

/** A session as the server holds it. It is `finished` only once all its points are there. */
export const syncedSessionSchema = z.object({
  ...sessionFields,
  tourId: idSchema,
  /** Without what `notCounted` names. */
  measurement: measurementSchema,
  /** Why all or part of it earns nothing. A reason that this version does not know reads as none. */
  notCounted: errorSchema.pick({ code: true, message: true }).nullish().catch(null),
});
export type SyncedSession = z.infer<typeof syncedSessionSchema>;
export type NotCounted = NonNullable<SyncedSession["notCounted"]>;

export const syncedTourSchema = z.object({
  id: idSchema,
  lakeId: lakeIdSchema,
  mode: modeSchema,
  status: z.enum(TOUR_STATUSES),
  startedAtMs: timeMsSchema,
  completedAtMs: timeMsSchema.nullable(),
  /** On the newest route, open sessions included. */
  coveredKm: z.number(),
  movingSeconds: z.number(),
  /** Other ids under which phones started this tour. Of very many, only some, and the one that an upload sent. */
  mergedIds: z.array(idSchema),
});
export type SyncedTour = z.infer<typeof syncedTourSchema>;

/** Without `finished`, the caller takes the session for open, and one that its phone has finished is left alone. */
export const discardQuerySchema = z.object({ finished: z.stringbool().default(false) });

/** `atMs` is when the user gave the tour up. One that has gone on since stays active. */
export const abandonQuerySchema = z.object({ atMs: z.coerce.number<number>().pipe(timeMsSchema).optional() });

export const trackQuerySchema = z.object({ fromSeq: queryIntSchema.default(0) });

export const trackPageSchema = z.object({
  points: z.array(trackPointSchema),
  /** The next page's `fromSeq`; null on the last. */
  nextSeq: z.int().nullable(),
});
export type TrackPage = z.infer<typeof trackPageSchema>;

export const sessionPathSchema = z.object({
  lines: z.array(z.array(latLonSchema.extend({ bridged: z.literal(true).optional() }))),
});
