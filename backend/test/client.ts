import { type EndpointName, ENDPOINTS, type InputOf, type ResponseOf, urlOf } from "@lake-trail/core/contracts";

export interface Client {
  /** The reply, whatever its status. */
  send(name: EndpointName, input?: any): Promise<{ status: number; body: any; headers: Headers }>;
  /** The body of a success. A refusal is thrown, with its `status` and `code`. */
  call<Name extends EndpointName>(name: Name, input?: InputOf<Name>): Promise<ResponseOf<Name>>;
}

export function clientOf(url: string, { accessToken, ip }: { accessToken?: string; ip?: string } = {}): Client {
  const send: Client["send"] = async (name, input = {}) => {
    const reply = await fetch(url + urlOf(ENDPOINTS[name], input), {
      method: ENDPOINTS[name].method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(ip && { "x-forwarded-for": ip }),
        ...(input.body !== undefined && { "content-type": "application/json" }),
      },
      body: JSON.stringify(input.body),
    });
    return { status: reply.status, body: await reply.json(), headers: reply.headers };
  };
  const call: Client["call"] = async (name, input) => {
    const { status, body } = await send(name, input);
    if (status !== 200) throw Object.assign(new Error(`${name}: ${body.message}`), { status, code: body.code });
    return body;
  };
  return { send, call };
}
