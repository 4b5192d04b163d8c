import { MS_PER_HOUR } from "@lake-trail/core/calendar";
import { MAILS_PER_ADDRESS_BURST } from "@lake-trail/core/contracts";
import type { LakeId } from "@lake-trail/core/lakes";
import type { Mode } from "@lake-trail/core/tracking";
import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { type Client, clientOf } from "../../backend/test/client";
import { newTour, ride, upload } from "../../backend/test/rides";
import type { Phone } from "./phone";
import { type Server, SERVER_START_MS } from "./server";

/** `call` and `send` reach the API as this user, for the 15 minutes of server time that a token lasts. */
export interface Account extends Client {
  id: string;
  email: string;
}

export interface SignInOptions {
  email?: string;
  /** The names are for a new user only. */
  displayName?: string;
  certificateName?: string;
}

const known = new Set<string>();

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** A user who has no phone. `newPhone({ email })` gives them one. */
export async function createAccount(server: Server, options: SignInOptions = {}): Promise<Account> {
  const { email = newEmail(), displayName = "Anna", certificateName } = options;
  const visitor = clientOf(server.url, { ip: `198.51.100.${known.size % 256}` });
  await visitor.call("requestCode", { body: { email } });
  const code = await server.codeSentTo(email);
  const { user, accessToken } = await visitor.call("verifyCode", { body: { email, code } });
  const client = clientOf(server.url, { accessToken });
  await client.call("updateMe", { body: { displayName, certificateName } });
  known.add(email);
  return { ...client, id: user.id, email };
}

interface SessionOptions {
  lakeId?: LakeId;
  mode?: Mode;
  fromM?: number;
  /** Default one lap. */
  lengthM?: number;
  intervalSeconds?: number;
  /** Default the day before the phones' clocks start. Sessions of one user that overlap in time count once. */
  startMs?: number;
}

/** Uploads a finished, simulated session, by default a lap of Velence by bike. It joins the active tour, if any. */
export function uploadSession(account: Account, options: SessionOptions = {}) {
  const { lakeId, mode, startMs = SERVER_START_MS - 36 * MS_PER_HOUR, ...stretch } = options;
  const tour = { ...newTour(lakeId, mode), startedAtMs: startMs };
  return upload(account, ride({ start: startMs, tour, ...stretch }));
}

/** Takes a phone from Sign-in to Home, in either language, and sets `phone.account`. */
export async function signIn(phone: Phone, options: SignInOptions = {}) {
  const { email = newEmail(), displayName = "Anna", certificateName = "" } = options;
  const { page, server } = phone;
  const submit = async (label: RegExp, text: string) => {
    await page.getByRole("textbox", { name: label }).fill(text);
    await page.keyboard.press("Enter");
  };
  if (known.has(email)) await server.skip(MAILS_PER_ADDRESS_BURST.windowMs);
  known.add(email);
  await submit(/^E-mail/, email);
  const storedToken = () => page.evaluate<string>("localStorage.accessToken");
  expect(await storedToken(), "the last user's token is gone once Sign-in shows").toBeUndefined();
  await submit(/^(Code|Kód)$/, await server.codeSentTo(email));

  await expect.poll(storedToken).toBeTruthy();
  const client = clientOf(server.url, { accessToken: await storedToken() });
  const user = await client.call("getMe");
  phone.account = { ...client, id: user.id, email };
  if (user.displayName === null) {
    await page.getByRole("textbox", { name: /^(Display name|Megjelenő név)/ }).fill(displayName);
    await submit(/^(Full name|Teljes név)/, certificateName);
    await expect.poll(async () => (await client.call("getMe")).displayName).not.toBeNull();
  }
  await expect(page.getByRole("tablist")).toBeVisible();
}
