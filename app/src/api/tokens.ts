import type { Tokens } from "@lake-trail/core/contracts";
import { jwtDecode } from "jwt-decode";
import { createQueue } from "@/utils/queue";
import { createSignal } from "@/utils/signal";
import { CallFailure, isRefusal } from "./call-failure";
import { exchange } from "./exchange";
import { keychain } from "./keychain";

/** An access token this close to its expiry might not outlive a slow upload. */
const EARLY_REFRESH_MS = 2 * 60_000;

/** Names the user who has to sign in again. */
export const signInEnded = createSignal<string>();

const inTurn = createQueue();
const refreshes = new Map<string, Promise<string>>();

/** Each token names its user, so a request cannot pick up the token of someone who signed in meanwhile. */
async function held(kind: keyof Tokens, userId: string): Promise<string | null> {
  const token = await keychain.get(kind);
  return token && jwtDecode(token).sub === userId ? token : null;
}

async function store({ accessToken, refreshToken }: Tokens): Promise<void> {
  await keychain.set("refreshToken", refreshToken);
  await keychain.set("accessToken", accessToken);
}

export function saveTokens(tokens: Tokens): Promise<void> {
  return inTurn(() => store(tokens));
}

/** Empties the keychain and, if the server is in reach, revokes what it held. */
export function dropTokens(): Promise<void> {
  return inTurn(async () => {
    const refreshToken = await keychain.get("refreshToken");
    await keychain.remove("accessToken");
    await keychain.remove("refreshToken");
    if (refreshToken) exchange("signOut", { body: { refreshToken } }).catch(() => undefined);
  });
}

async function refresh(userId: string): Promise<string> {
  // Always the stored one: using a successor that was never stored would make the stored one look stolen.
  const refreshToken = await inTurn(() => held("refreshToken", userId));
  const unlessReplaced = (work: () => unknown): Promise<unknown> =>
    inTurn(async () => (await held("refreshToken", userId)) === refreshToken && work());
  try {
    // As on a phone set up from a backup, which brings the database and not the keychain.
    if (!refreshToken)
      throw new CallFailure("refused", { code: "refresh_refused", message: "This phone has no token." });
    const tokens = await exchange("refreshTokens", { body: { refreshToken } });
    await unlessReplaced(() => store(tokens));
    return tokens.accessToken;
  } catch (error) {
    if (isRefusal(error, "refresh_refused")) await unlessReplaced(() => signInEnded.emit(userId));
    throw error;
  }
}

/** A usable access token other than `rejected`. Callers that need a new one at the same time share one refresh. */
export async function accessTokenFor(userId: string, rejected?: string): Promise<string> {
  const token = await inTurn(() => held("accessToken", userId));
  if (token && token !== rejected && (jwtDecode(token).exp ?? 0) * 1000 - Date.now() > EARLY_REFRESH_MS) return token;
  const shared = refreshes.get(userId) ?? refresh(userId).finally(() => refreshes.delete(userId));
  refreshes.set(userId, shared);
  return shared;
}
