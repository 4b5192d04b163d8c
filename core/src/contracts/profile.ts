import { z } from "zod";
import { idSchema, timeMsSchema } from "./common";
import { fieldError } from "./errors";
import { CERTIFICATE_NAME_MAX_LENGTH, DISPLAY_NAME_MAX_LENGTH, NAME_MIN_LENGTH } from "./limits";

/** Control characters, line separators, direction marks and overrides, and halves of a surrogate pair. */
export const FORBIDDEN_IN_NAMES = /[\x00-\x1f\x7f-\x9f\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069\ud800-\udfff]/u;
/** What Unicode tells fonts to leave out (joiners, fillers, tags, selectors), and the signs that are drawn as a blank. */
const BLANKS = /[\p{Default_Ignorable_Code_Point}\u2800\ufffc\u{13441}\u{13442}\u{1d159}]/gu;

/** Blanks, spaces and accents are fine within a name, as emoji and some scripts need them, but do not make one. */
const isVisible = (name: string): boolean => /[\p{L}\p{N}\p{P}\p{S}]/u.test(name.replace(BLANKS, ""));

export const codePoints = (text: string): number => [...text].length;

export const NAME_FIELDS = ["displayName", "certificateName"] as const;
type NameField = (typeof NAME_FIELDS)[number];

const MAX_LENGTHS = { displayName: DISPLAY_NAME_MAX_LENGTH, certificateName: CERTIFICATE_NAME_MAX_LENGTH };

function nameSchema(field: NameField, { mayBeEmpty }: { mayBeEmpty: boolean }): z.ZodString {
  const isLongEnough = (name: string): boolean => codePoints(name) >= NAME_MIN_LENGTH;
  return z
    .string()
    .trim()
    .normalize("NFC")
    .refine((name) => !FORBIDDEN_IN_NAMES.test(name), fieldError("nameCharacters"))
    .refine((name) => name === "" || isVisible(name), fieldError("nameInvisible"))
    .refine((name) => (mayBeEmpty && name === "") || isLongEnough(name), fieldError("nameTooShort"))
    .refine((name) => codePoints(name) <= MAX_LENGTHS[field], fieldError(`${field}TooLong`));
}

export const displayNameSchema = nameSchema("displayName", { mayBeEmpty: false });
export const certificateNameSchema = nameSchema("certificateName", { mayBeEmpty: false });

/** The profile form. A blank certificate name becomes null. */
export const profileSchema = z.object({
  displayName: displayNameSchema,
  certificateName: nameSchema("certificateName", { mayBeEmpty: true })
    .nullish()
    .transform((name) => name || null),
});
export type ProfileInput = z.input<typeof profileSchema>;
export type Profile = z.output<typeof profileSchema>;

/** When each name was last edited; 0 if that is not known. Of two edits of a name the later stays, whichever arrives last. */
const nameTimesSchema = z.object({ displayNameAtMs: timeMsSchema, certificateNameAtMs: timeMsSchema });

/** A name that comes without its time is being edited now. */
export const profileUpdateSchema = profileSchema.extend(nameTimesSchema.partial().shape);
export type ProfileUpdate = z.output<typeof profileUpdateSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Null until Profile setup is done. */
  displayName: z.string().nullable(),
  certificateName: z.string().nullable(),
  ...nameTimesSchema.shape,
  createdAtMs: timeMsSchema,
});
export type User = z.infer<typeof userSchema>;

export const deletionSchema = z.object({ deleted: z.boolean() });

/** What names are compared by in a search. */
export function nameKey(name: string): string {
  return name.trim().toLowerCase().normalize("NFC");
}
