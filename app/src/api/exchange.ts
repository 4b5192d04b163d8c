import {
  type Endpoint,
  type EndpointName,
  ENDPOINTS,
  type InputOf,
  type ResponseOf,
  urlOf,
} from "@lake-trail/core/contracts";
import { onlineManager } from "@tanstack/react-query";
import { API_URL } from "./address";
import { CallFailure } from "./call-failure";
import { readRefusal, readReply } from "./replies";

const TIMEOUT_MS = 15_000;
/** A full page of points is about 700 KB, which this allows at the 50 kbit/s of a poor rural signal. */
const BULKY_TIMEOUT_MS = 120_000;
const BULKY: readonly EndpointName[] = ["uploadSession", "pull", "getTrack", "getLake"];

/** One HTTP exchange. The rest of the app calls `request`, which adds the tokens. */
export async function exchange<Name extends EndpointName>(
  name: Name,
  input: InputOf<Name>,
  accessToken?: string,
): Promise<ResponseOf<Name>> {
  if (!onlineManager.isOnline()) throw new CallFailure("offline", { message: "The phone is offline." });
  const endpoint: Endpoint = ENDPOINTS[name];
  const { body, ...address } = input as { params?: object; query?: object; body?: unknown };
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), BULKY.includes(name) ? BULKY_TIMEOUT_MS : TIMEOUT_MS);
  try {
    const reply = await fetch(API_URL + urlOf(endpoint, address), {
      method: endpoint.method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && { "content-type": "application/json" }),
      },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    const answer: unknown = await reply.json();
    if (reply.ok) return readReply(name, answer) as ResponseOf<Name>;
    throw readRefusal(reply.status, answer);
  } catch (error) {
    // That includes the answer of a hotel's login page or a proxy: only our server's own words are a refusal.
    throw error instanceof CallFailure ? error : new CallFailure("unreachable", { message: String(error) });
  } finally {
    clearTimeout(timer);
  }
}
