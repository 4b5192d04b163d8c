// A small API in memory, for tests of when the app calls and how it takes a failure. Its switches are in network.ts.
// It has none of the server's rules, so it cannot drift from them: a test that needs one uses the real server.
import {
  type EndpointName,
  ENDPOINTS,
  noRecords,
  type RequestOf,
  type ResponseOf,
  type User,
} from "@lake-trail/core/contracts";
import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { jwtDecode } from "jwt-decode";
import { randomUUID } from "node:crypto";
import { refusal, type Server } from "./network";

type Handlers = { [Name in EndpointName]?: (request: RequestOf<Name>, caller: User) => ResponseOf<Name> };

const CODE = "12345678";

/** Unsigned JWTs that never expire. */
function tokensOf({ id }: User) {
  const claims = Buffer.from(JSON.stringify({ sub: id, exp: Number.MAX_SAFE_INTEGER })).toString("base64url");
  return { accessToken: `access.${claims}.unsigned`, refreshToken: `refresh.${claims}.unsigned` };
}

export function createFakeServer(): Server {
  const users: User[] = [];
  const handlers: Handlers = {
    requestCode: () => ({ ok: true }),
    verifyCode({ body: { email } }) {
      const names = { displayName: null, displayNameAtMs: 0, certificateName: null, certificateNameAtMs: 0 };
      const user = { id: randomUUID(), email, ...names, createdAtMs: Date.now() };
      users.push(user);
      return { ...tokensOf(user), user };
    },
    getMe: (_, caller) => caller,
    updateMe: ({ body }, caller) => Object.assign(caller, body),
    listLakes: () => ({ lakes: Object.values(BUNDLED_LAKES) }),
    pull: ({ query }) => ({ records: noRecords(), cursor: Number(query.since), more: false }),
    uploadSession: ({ body }) => ({
      status: "measured",
      nextSeq: body.fromSeq + body.points.length,
      tourId: body.tour.id,
      records: noRecords(),
    }),
  };

  return {
    codeSentTo: async () => CODE,
    async answer({ name, url, headers, params, body }) {
      const handler = handlers[name];
      if (!handler) return refusal("not_found");
      const query = Object.fromEntries(new URLSearchParams(url.split("?")[1]));
      const caller = users.find(({ id }) => headers.authorization && id === jwtDecode(headers.authorization).sub)!;
      const response = handler({ params, query, body: body && JSON.parse(body) } as never, caller);
      return { status: 200, text: JSON.stringify(ENDPOINTS[name].response.parse(response)) };
    },
  };
}
