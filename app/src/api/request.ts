import { type EndpointName, ENDPOINTS, type InputOf, type ResponseOf } from "@lake-trail/core/contracts";
import { getDefaultStore } from "jotai";
import { currentUserIdAtom } from "@/atoms/app";
import { hasErrorCode } from "./call-failure";
import { fetchEndpoint } from "./http";
import { accessTokenFor } from "./tokens";

/**
 * Calls the API, and throws a `CallFailure` if that fails. Work that spans several calls passes the `userId` that it
 * began with: if someone else has signed in since, the call fails.
 */
export async function request<Name extends EndpointName>(
  name: Name,
  input: InputOf<Name>,
  userId = getDefaultStore().get(currentUserIdAtom),
): Promise<ResponseOf<Name>> {
  if (ENDPOINTS[name].access === "public") return fetchEndpoint(name, input);
  const token = await accessTokenFor(userId);
  try {
    return await fetchEndpoint(name, input, token);
  } catch (error) {
    if (!hasErrorCode(error, "unauthorized")) throw error;
    return fetchEndpoint(name, input, await accessTokenFor(userId, token));
  }
}
