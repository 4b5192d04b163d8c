import { MAILS_PER_ADDRESS_BURST } from "@lake-trail/core/contracts";
import { randomUUID } from "node:crypto";
import { clientOf } from "../../../backend/test/client";
import type { Server } from "./network";

export const visitor = clientOf("");

export const newEmail = () => `${randomUUID()}@example.com`;

export const skip = (milliseconds: number) => jest.setSystemTime(Date.now() + milliseconds);

/** Moves the clock past the wait between two mails to one address. */
export async function mailedCode(server: Server, email: string) {
  skip(MAILS_PER_ADDRESS_BURST.windowMs);
  await visitor.call("requestCode", { body: { email } });
  return server.codeSentTo(email);
}

/** Signs in straight through the API, with no app. It sets the display name, if one is given. */
export async function apiUser(server: Server, displayName?: string, email = newEmail()) {
  const code = await mailedCode(server, email);
  const { user, ...tokens } = await visitor.call("verifyCode", { body: { email, code } });
  const client = clientOf("", tokens);
  if (displayName) await client.call("updateMe", { body: { displayName } });
  return { ...client, ...tokens, id: user.id, email };
}
