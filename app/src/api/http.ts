import {
  type Endpoint,
  type EndpointName,
  ENDPOINTS,
  errorSchema,
  type InputOf,
  type ResponseOf,
  urlOf,
} from "@lake-trail/core/contracts";
import { onlineManager } from "@tanstack/react-query";
import { gzipSync, strToU8 } from "fflate";
import { z } from "zod";
import { API_URL } from "./address";
import { CallFailure } from "./call-failure";

// Replies are read leniently, since an installed app must work with every later server.

/** Compiled on first use, which checks a page of points or records ten times as fast. */
const replySchemas = new Map<EndpointName, z.ZodType>();

const refusalSchema = errorSchema.extend({ code: z.string() });

type Json = Record<PropertyKey, unknown>;

const valueAt = (answer: unknown, path: PropertyKey[]): unknown =>
  path.reduce((value, key) => (value as Json)[key], answer);

/** Takes out of its list each item that has an enum value unknown to this version. Says whether that was all. */
function dropUnknownItems(answer: unknown, { issues }: z.ZodError): boolean {
  const unknown = new Map<unknown, unknown[]>();
  for (const issue of issues) {
    const isEnumValue =
      issue.code === "invalid_value" || (issue.code === "invalid_format" && issue.format === "template_literal");
    const depth = issue.path.map((key) => typeof key).lastIndexOf("number");
    if (!isEnumValue || depth < 0 || typeof valueAt(answer, issue.path) !== "string") return false;
    unknown.set(
      valueAt(answer, issue.path.slice(0, depth + 1)),
      valueAt(answer, issue.path.slice(0, depth)) as unknown[],
    );
  }
  for (const [item, list] of unknown) list.splice(list.indexOf(item), 1);
  return true;
}

/** Leaves out new fields, and records of a new lake, mode, challenge, status and the like. */
function readReply(name: EndpointName, answer: unknown): unknown {
  const schema = replySchemas.get(name) ?? z.compile(ENDPOINTS[name].response);
  replySchemas.set(name, schema);
  const { data, error } = schema.safeParse(answer);
  if (!error) return data;
  if (dropUnknownItems(answer, error)) return schema.parse(answer);
  // As a fault of the server's, it holds up only what depends on this request.
  throw new CallFailure("unreachable", { code: "internal", message: z.prettifyError(error) });
}

/** A code that this version does not know is left out. */
function readRefusal(status: number, answer: unknown): CallFailure {
  const { code, ...refusal } = refusalSchema.parse(answer);
  const known = errorSchema.shape.code.safeParse(code).data;
  return new CallFailure(status < 500 ? "refused" : "unreachable", { ...refusal, code: known });
}

const TIMEOUT_MS = 15_000;
/** A full page of points is about 100 KB gzipped, which this allows at 10 kbit/s. */
const BULKY_TIMEOUT_MS = 120_000;
const BULKY: readonly EndpointName[] = ["uploadSession", "pull", "getTrack", "getPath", "getLake"];

/** A smaller body fits into one packet anyway. */
const MIN_GZIP_LENGTH = 1024;
/** The default level takes the phone half as long again, to save 3 %. */
const GZIP_LEVEL = 3;

/** Replies need no such code: `fetch` asks for gzip and unpacks it. */
function encodeBody(body: unknown): { headers?: Record<string, string>; body?: BodyInit } {
  if (body === undefined) return {};
  const json = JSON.stringify(body);
  const headers = { "content-type": "application/json" };
  if (json.length < MIN_GZIP_LENGTH) return { headers, body: json };
  return { headers: { ...headers, "content-encoding": "gzip" }, body: gzipSync(strToU8(json), { level: GZIP_LEVEL }) };
}

/** One call over HTTP. The rest of the app calls `request`, which adds the tokens. */
export async function fetchEndpoint<Name extends EndpointName>(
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
