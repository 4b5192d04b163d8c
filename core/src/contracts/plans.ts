import { z } from "zod";
import { idParamsSchema, idSchema, lakeIdSchema, latLonSchema, modeSchema, timeMsSchema } from "./common";
import { fieldError } from "./errors";
import { answerSchema, personSchema, REQUEST_STATUSES, userRefSchema } from "./friends";
import { MAX_INVITEES, NOTE_MAX_LENGTH } from "./limits";
import { codePoints, FORBIDDEN_IN_NAMES } from "./profile";

const noteSchema = z
  .string()
  .trim()
  .normalize("NFC")
  .overwrite((note) => note.replace(/\r\n?/g, "\n"))
  .refine((note) => !FORBIDDEN_IN_NAMES.test(note.replace(/[\n\t]/g, " ")), fieldError("noteCharacters"))
  .refine((note) => codePoints(note) <= NOTE_MAX_LENGTH, fieldError("noteTooLong"));

/** What invitees are told about when it changes. */
const planDetailsSchema = z.object({
  lakeId: lakeIdSchema,
  mode: modeSchema,
  startsAtMs: timeMsSchema,
  meetingPoint: z.object(latLonSchema.shape, fieldError("meetingPointMissing")),
  note: z.string(),
});
export type PlanDetails = z.infer<typeof planDetailsSchema>;

/** The Plan tour form. `inviteeIds` is everyone who is to be invited afterwards. */
export const planDraftSchema = planDetailsSchema.extend({
  note: noteSchema.default(""),
  inviteeIds: z
    .array(idSchema)
    .overwrite((ids) => [...new Set(ids)])
    .max(MAX_INVITEES, fieldError("tooManyInvitees"))
    .default([]),
});
export type PlanDraft = z.output<typeof planDraftSchema>;

/** The phone makes the id, so that saving again after a lost reply does not plan the tour twice. */
export const newPlanSchema = planDraftSchema.extend({ id: idSchema });

/** `keptIds` are the invitees whom the edit takes as invited already. One who has left meanwhile is not invited again. */
export const planEditSchema = planDraftSchema.extend({ keptIds: z.array(idSchema).max(MAX_INVITEES).default([]) });
export type PlanEdit = z.output<typeof planEditSchema>;

export const inviteParamsSchema = idParamsSchema.extend(userRefSchema.shape);

/** With a status, the invitee answers. Without one, the owner invites. */
export const inviteSchema = answerSchema.partial().nullish();

export const planRevisionSchema = z.object({ revision: z.int32().min(0) });

const planSchema = planDetailsSchema.extend({
  id: idSchema,
  owner: personSchema,
  /** Rises with each change of the details. */
  revision: z.int(),
  invitees: z.array(personSchema.extend({ status: z.enum(REQUEST_STATUSES) })),
  /** The caller's own, and null for the owner. `changed` holds until the caller has seen this revision or declined. */
  invitation: z.object({ status: z.enum(REQUEST_STATUSES), changed: z.boolean() }).nullable(),
  /** While it is `changed`: the details as the caller last saw them. */
  before: planDetailsSchema.optional(),
});
export type Plan = z.infer<typeof planSchema>;

/** Tells an invitee why a tour has left their calendar. */
const cancellationSchema = planDetailsSchema.pick({ lakeId: true, mode: true, startsAtMs: true }).extend({
  /** The plan's. */
  id: idSchema,
  /** Null once that account is deleted. */
  ownerName: z.string().nullable(),
  reason: z.enum(["deleted", "uninvited"]),
});
export type Cancellation = z.infer<typeof cancellationSchema>;

/** Earliest first. */
export const planListSchema = z.object({
  plans: z.array(planSchema),
  /** Missing from an answer that release 0.1.0 stored. */
  cancellations: z.array(cancellationSchema).optional(),
});
export type PlanList = z.infer<typeof planListSchema>;
