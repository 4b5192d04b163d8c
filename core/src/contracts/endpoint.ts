import type { z } from "zod";

/** One call of the API. Success is always 200 with a JSON body; a refusal has the shape of `errorSchema`. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "DELETE";
  /** With `:name` for each field of `params`. */
  path: string;
  /** A private endpoint needs an access token. */
  access: "public" | "private";
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** If it differs from `MAX_BODY_BYTES`. */
  maxBodyBytes?: number;
  response: z.ZodType;
}

type PartsOf<E extends Endpoint> = keyof E & ("params" | "query" | "body");

/** What a caller passes: only the parts that the endpoint has. */
export type EndpointInput<E extends Endpoint> = { [Part in PartsOf<E>]: z.input<E[Part]> };

/** The same after validation, as a handler receives it. */
export type EndpointRequest<E extends Endpoint> = { [Part in PartsOf<E>]: z.output<E[Part]> };

export type EndpointResponse<E extends Endpoint> = z.output<E["response"]>;

/** The path with its parameters filled in, and the query string. */
export function urlOf(endpoint: Endpoint, { params, query }: { params?: object; query?: object } = {}): string {
  const values = (params ?? {}) as Record<string, string>;
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(values[name]));
  const pairs = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length ? `${path}?${pairs.join("&")}` : path;
}
