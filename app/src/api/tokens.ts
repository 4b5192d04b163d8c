import type { Tokens } from "@lake-trail/core/contracts";
import { jwtDecode } from "jwt-decode";
import { createQueue, createSignal } from "@/utils/async";
import { CallFailure, hasErrorCode } from "./call-failure";
import { fetchEndpoint } from "./http";
import { keychain } from "./keychain";

/** An access token this close to its expiry might not outlive a slow upload. */
const EARLY_REFRESH_MS = 2 * 60_000;

/** Names the user who has to sign in again. */
export const signInEnded = createSignal<string>();

const keychainQueue = createQueue();
/** Apart from the keychain's queue, so that no request waits for a slow revocation. */
const revocationQueue = createQueue();
const refreshes = new Map<string, Promise<string>>();

/** Each token names its user, so a request cannot pick up the token of someone who signed in meanwhile. */
async function readToken(kind: keyof Tokens, userId: string): Promise<string | null> {
  const token = await keychain.get(kind);
  return token && jwtDecode(token).sub === userId ? token : null;
}

async function writeTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
  await keychain.set("refreshToken", refreshToken);
  await keychain.set("accessToken", accessToken);
}

/** The keychain's item for refresh tokens that were given up, and that the server has yet to revoke. */
const TO_REVOKE = "tokensToRevoke";

const tokensToRevoke = async (): Promise<string[]> => JSON.parse((await keychain.get(TO_REVOKE)) ?? "[]");

const writeTokensToRevoke = (tokens: string[]): Promise<void> =>
  tokens.length ? keychain.set(TO_REVOKE, JSON.stringify(tokens)) : keychain.remove(TO_REVOKE);

async function retireTokens(): Promise<void> {
  const refreshToken = await keychain.get("refreshToken");
  // First, so that a kill cannot lose the only means of revoking it.
  if (refreshToken) await writeTokensToRevoke([...(await tokensToRevoke()), refreshToken]);
  await keychain.remove("accessToken");
  await keychain.remove("refreshToken");
}

/** Any tokens that an unfinished sign-out left behind are given up. */
export function saveTokens(tokens: Tokens): Promise<void> {
  return keychainQueue(() => retireTokens().then(() => writeTokens(tokens)));
}

/** Tells the server of each sign-out that it has not heard of. If that fails, the next call tries again. */
export function revokeDroppedTokens(): Promise<void> {
  return revocationQueue(async () => {
    for (const refreshToken of await keychainQueue(tokensToRevoke)) {
      await fetchEndpoint("signOut", { body: { refreshToken } });
      await keychainQueue(async () =>
        writeTokensToRevoke((await tokensToRevoke()).filter((token) => token !== refreshToken)),
      );
    }
  });
}

/** Stops using the stored tokens, and has them revoked as soon as the server is in reach. */
export async function dropTokens(): Promise<void> {
  await keychainQueue(retireTokens);
  revokeDroppedTokens().catch(() => undefined);
}

async function refresh(userId: string): Promise<string> {
  // Always the stored one: using a successor that was never stored would make the stored one look stolen.
  const refreshToken = await keychainQueue(() => readToken("refreshToken", userId));
  const unlessReplaced = (work: () => unknown): Promise<unknown> =>
    keychainQueue(async () => (await readToken("refreshToken", userId)) === refreshToken && work());
  try {
    // As on a phone set up from a backup, which brings the database and not the keychain.
    if (!refreshToken)
      throw new CallFailure("refused", { code: "refresh_refused", message: "This phone has no token." });
    const tokens = await fetchEndpoint("refreshTokens", { body: { refreshToken } });
    await unlessReplaced(() => writeTokens(tokens));
    return tokens.accessToken;
  } catch (error) {
    if (hasErrorCode(error, "refresh_refused")) await unlessReplaced(() => signInEnded.emit(userId));
    throw error;
  }
}

/** A usable access token other than `rejected`. Callers that need a new one at the same time share one refresh. */
export async function accessTokenFor(userId: string, rejected?: string): Promise<string> {
  const token = await keychainQueue(() => readToken("accessToken", userId));
  if (token && token !== rejected && (jwtDecode(token).exp ?? 0) * 1000 - Date.now() > EARLY_REFRESH_MS) return token;
  const shared = refreshes.get(userId) ?? refresh(userId).finally(() => refreshes.delete(userId));
  refreshes.set(userId, shared);
  return shared;
}
