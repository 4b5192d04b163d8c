import { z } from "zod";
import { idSchema, languageSchema } from "./common";
import { fieldError } from "./errors";
import { CODE_DIGITS } from "./limits";
import { userSchema } from "./profile";

const EMAIL_MAX_LENGTH = 254;
/** Letters of any script, but nothing that separates or quotes addresses in a mail header. */
const EMAIL_WORD = String.raw`[^\s\x00-\x1f\x7f-\x9f\u200b-\u200f\u202a-\u202e\u2066-\u2069@.,;:"<>()[\]\\]+`;
const EMAIL = new RegExp(String.raw`^${EMAIL_WORD}(\.${EMAIL_WORD})*@${EMAIL_WORD}(\.${EMAIL_WORD})+$`);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize("NFC")
  .max(EMAIL_MAX_LENGTH, { ...fieldError("emailInvalid"), abort: true })
  .regex(EMAIL, fieldError("emailInvalid"));

export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ""))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), fieldError("codeInvalid"));

export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema.default("en") });
export const codeAnswerSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  /** A secret of the caller's. If the reply is lost, the code works again with this key, and with no other. */
  idempotencyKey: idSchema.optional(),
});
export const refreshTokenSchema = z.object({ refreshToken: z.string() });

/** Both are JWTs with `sub` (the user's id) and `exp`. */
export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({ user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
