import { z } from "zod";

/** Every refusal's code, with its HTTP status. */
const ERROR_STATUS = {
  invalid_request: 400,
  code_wrong: 400,
  code_expired: 400,
  unauthorized: 401,
  refresh_refused: 401,
  not_found: 404,
  not_a_friend: 404,
  profile_required: 409,
  session_conflict: 409,
  coupon_redeemed: 409,
  too_many_friends: 409,
  too_many_invitees: 409,
  too_many_plans: 409,
  too_many_corrections: 409,
  coupon_expired: 410,
  cursor_unknown: 410,
  too_large: 413,
  unsupported_media_type: 415,
  fix_in_future: 422,
  too_many_points: 422,
  too_many_days: 422,
  session_too_old: 422,
  points_missing: 422,
  // These three refuse only ranks and awards, as the `notCounted` of a session that was taken.
  mocked_fixes: 422,
  time_earned: 422,
  session_voided: 422,
  plan_in_past: 422,
  location_unknown: 422,
  rate_limited: 429,
  internal: 500,
  mail_failed: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** In English; it names the cause. Apps word their own message from the code. */
  message: z.string(),
  /** With `rate_limited`; the same as the Retry-After header. */
  retryAfterSeconds: z.int().optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

/** A request that the API turns down. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUS[this.code];
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, retryAfterSeconds: this.retryAfterSeconds };
  }
}

/** The messages of the schemas that forms share are keys of this table, so that an app can translate them. */
export const FIELD_ERRORS = {
  nameTooShort: "The name is too short",
  displayNameTooLong: "The name is too long: over 40 characters",
  certificateNameTooLong: "The name is too long: over 80 characters",
  nameInvisible: "The name has no visible character",
  nameCharacters: "The name holds a control or text-direction character",
  emailInvalid: "This is not an e-mail address",
  codeInvalid: "The code must have 8 digits",
  searchInvalid: "This is neither a display name nor an e-mail address",
  meetingPointMissing: "A meeting point is needed, with lat and lon",
  noteTooLong: "The note is over 200 characters",
  noteCharacters: "The note holds a control or text-direction character",
  tooManyInvitees: "A plan can have at most 50 invitees",
} as const;

export type FieldError = keyof typeof FIELD_ERRORS;

export function fieldError(key: FieldError): { error: FieldError } {
  return { error: key };
}
