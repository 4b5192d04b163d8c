import {
  type Endpoint,
  type EndpointName,
  ENDPOINTS,
  type InputOf,
  type ResponseOf,
  urlOf,
} from "@lake-trail/core/contracts";
import { onlineManager } from "@tanstack/react-query";
import { gzipSync, strToU8 } from "fflate";
import { API_URL } from "./address";
import { CallFailure } from "./call-failure";
import { readRefusal, readReply } from "./replies";

const TIMEOUT_MS = 15_000;
/** A full page of points is about 100 KB packed, which this allows at 10 kbit/s. */
const BULKY_TIMEOUT_MS = 120_000;
const BULKY: readonly EndpointName[] = ["uploadSession", "pull", "getTrack", "getLake"];

/** A smaller body fits into one packet anyway. */
const PACKED_FROM_LENGTH = 1024;
/** The default level takes the phone half as long again, to save 3 %. */
const GZIP_LEVEL = 3;

/** Replies need no such code: `fetch` asks for gzip and unpacks it. */
function encodeBody(body: unknown): { headers?: Record<string, string>; body?: BodyInit } {
  if (body === undefined) return {};
  const json = JSON.stringify(body);
  const headers = { "content-type": "application/json" };
  if (json.length < PACKED_FROM_LENGTH) return { headers, body: json };
  return { headers: { ...headers, "content-encoding": "gzip" }, body: gzipSync(strToU8(json), { level: GZIP_LEVEL }) };
}

/** One HTTP exchange. The rest of the app calls `request`, which adds the tokens. */
export async function exchange<Name extends EndpointName>(
  name: Name,
  input: InputOf<Name>,
  accessToken?: string,
): Promise<ResponseOf<Name>> {
  if (!onlineManager.isOnline()) throw new CallFailure("offline", { message: "The phone is offline." });
  const endpoint: Endpoint = ENDPOINTS[name];
  const { body, ...address } = input as { params?: object; query?: object; body?: unknown };
  const encoded = encodeBody(body);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), BULKY.includes(name) ? BULKY_TIMEOUT_MS : TIMEOUT_MS);
  try {
    const reply = await fetch(API_URL + urlOf(endpoint, address), {
      method: endpoint.method,
      headers: { ...encoded.headers, ...(accessToken && { authorization: `Bearer ${accessToken}` }) },
      body: encoded.body,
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
