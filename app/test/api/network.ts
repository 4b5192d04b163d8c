// What lies between the app's `fetch` and a server, with a switch for each way in which it can fail.
import { type EndpointName, ENDPOINTS, type ErrorCode, Refusal } from "@lake-trail/core/contracts";
import { gunzipSync } from "node:zlib";
import { phone } from "../fakes/phone";

export interface Call {
  name: EndpointName;
  method: string;
  url: string;
  headers: Record<string, string>;
  params: Record<string, string>;
  /** As JSON text. */
  body?: string;
  /** The body as it was sent, if that was packed. */
  gzipBase64?: string;
}

export interface Reply {
  status: number;
  text: string;
}

/** The fake or the real one. Both read the test's clock. */
export interface Server {
  answer(call: Call): Promise<Reply>;
  codeSentTo(email: string): Promise<string>;
}

/** `down`: the request never arrives. `lostReply`: it is carried out. `silence`: nothing happens. Or another's answer. */
type Fault = "down" | "lostReply" | "silence" | Reply;

export function refusal(code: ErrorCode, retryAfterSeconds?: number): Reply {
  const { status, body } = new Refusal(code, "Refused by a switch of the test.", retryAfterSeconds);
  return { status, text: JSON.stringify(body) };
}

const switchesOff = () => ({
  /** On the test's clock. */
  latencyMs: 0,
  /** Asked before each call. */
  fault: (_call: Call): Fault | undefined | false => undefined,
  /** Awaited once the server has carried a call out, while its reply is on the way. */
  meanwhile: (_call: Call): unknown => undefined,
  calls: [] as Call[],
});

export const network = switchesOff();

/** The next call of that endpoint meets the fault. */
export function failOnce(name: EndpointName, fault: Fault) {
  const before = network.fault;
  let spent = false;
  network.fault = (call) => (call.name === name && !spent ? ((spent = true), fault) : before(call));
}

/** Does `work` while the reply to the next call of that endpoint is on the way. */
export function duringNext(name: EndpointName, work: () => unknown) {
  network.meanwhile = (call) => {
    if (call.name !== name) return undefined;
    network.meanwhile = () => undefined;
    return work();
  };
}

export const callsOf = (name: EndpointName) => network.calls.filter((call) => call.name === name);

function callOf(url: string, { method, headers, body }: any): Call {
  for (const [name, endpoint] of Object.entries(ENDPOINTS)) {
    const match = url.match(`^${endpoint.path.replace(/:(\w+)/g, "(?<$1>[^/?]+)")}(\\?|$)`);
    if (match && endpoint.method === method) {
      const call = { name: name as EndpointName, method, url, headers, body, params: { ...match.groups } };
      if (headers["content-encoding"] !== "gzip") return call;
      return { ...call, body: gunzipSync(body).toString(), gzipBase64: Buffer.from(body).toString("base64") };
    }
  }
  throw new Error(`The API has no ${method} ${url}.`);
}

const never = () => new Promise<never>(() => {});

async function carry(server: Server, call: Call): Promise<Reply> {
  const runtime = phone.runtime;
  network.calls.push(call);
  const fault = network.fault(call);
  if (network.latencyMs) await new Promise((resolve) => setTimeout(resolve, network.latencyMs));
  if (fault === "silence") return never();
  if (!phone.online || fault === "down") throw new TypeError("Network request failed");
  const reply = fault && fault !== "lostReply" ? fault : await server.answer(call);
  await network.meanwhile(call);
  if (phone.runtime !== runtime) return never();
  if (fault === "lostReply") throw new TypeError("Network request failed");
  return reply;
}

/** From now on `fetch` reaches this server and nothing else. */
export function connectTo(server: Server) {
  Object.assign(network, switchesOff());
  globalThis.fetch = (async (url: string, options: any) => {
    const { status, text } = await new Promise<Reply>((resolve, reject) => {
      options.signal?.addEventListener("abort", () => reject(new Error("Aborted")));
      carry(server, callOf(url, options)).then(resolve, reject);
    });
    return { status, ok: status === 200, json: async () => JSON.parse(text) };
  }) as any;
}
