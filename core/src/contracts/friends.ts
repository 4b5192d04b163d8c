import { z } from "zod";
import { emailSchema } from "./auth";
import { idSchema } from "./common";
import { fieldError } from "./errors";
import { displayNameSchema } from "./profile";

/** Of a friend request, and of an invitation to a planned tour. */
export const REQUEST_STATUSES = ["pending", "accepted", "declined"] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const answerSchema = z.object({ status: z.enum(REQUEST_STATUSES).exclude(["pending"]) });
export type Answer = z.infer<typeof answerSchema>["status"];

export const userRefSchema = z.object({ userId: idSchema });

/** All that one user ever learns of another. */
export const personSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  /** Tells namesakes apart. */
  tag: z.string(),
});
export type Person = z.infer<typeof personSchema>;

/** The search form, and a body rather than a query string, since proxies log those. */
export const peopleSearchSchema = z.object({
  query: z
    .string()
    .trim()
    .refine(
      (query) => emailSchema.safeParse(query).success || displayNameSchema.safeParse(query).success,
      fieldError("searchInvalid"),
    ),
});

export const peopleSchema = z.object({ people: z.array(personSchema) });

export const friendListSchema = z.object({
  ownTag: z.string(),
  friends: z.array(personSchema),
  /** Requests that wait for the caller's answer. */
  incoming: z.array(personSchema),
  outgoing: z.array(personSchema),
});
export type FriendList = z.infer<typeof friendListSchema>;
