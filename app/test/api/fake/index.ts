// The API in memory. It takes its schemas, measuring and awards from core; the contract suite holds it to the server.
import { type Endpoint, ENDPOINTS, MAX_BODY_BYTES, Refusal } from "@lake-trail/core/contracts";
import { deserialize, serialize } from "node:v8";
import type { Call, Server } from "../network";
import { accountHandlers, callerOf } from "./accounts";
import { couponHandlers } from "./coupons";
import { friendHandlers } from "./friends";
import { lakeHandlers } from "./lakes";
import { leaderboardHandlers } from "./leaderboard";
import { planHandlers } from "./plans";
import { recordHandlers } from "./records";
import { sessionHandlers } from "./sessions";
import { emptyState, type Handlers, newestLake, type State } from "./state";
import { tourHandlers } from "./tours";

const RESOURCES: ((state: State) => Handlers)[] = [
  accountHandlers,
  lakeHandlers,
  tourHandlers,
  sessionHandlers,
  recordHandlers,
  leaderboardHandlers,
  couponHandlers,
  friendHandlers,
  planHandlers,
];

function parsed(schema: Endpoint["body"], value: unknown) {
  const result = schema?.safeParse(value);
  if (result?.error) throw new Refusal("invalid_request", result.error.issues[0].message);
  return result?.data;
}

export function createFakeServer(): Server & { backUp(): () => void } {
  const state = emptyState();
  const handlers = Object.assign({}, ...RESOURCES.map((resource) => resource(state)));

  function carryOut({ name, url, headers, params, body }: Call) {
    const endpoint: Endpoint = ENDPOINTS[name];
    const user = endpoint.access === "private" ? callerOf(state, headers.authorization) : undefined;
    if (Buffer.byteLength(body ?? "") > (endpoint.maxBodyBytes ?? MAX_BODY_BYTES)) {
      throw new Refusal("too_large", "The body is too large.");
    }
    const request = {
      user,
      params: parsed(endpoint.params, params),
      query: parsed(endpoint.query, Object.fromEntries(new URLSearchParams(url.split("?")[1]))),
      body: parsed(endpoint.body, body && JSON.parse(body)),
    };
    return endpoint.response.parse(handlers[name](request));
  }

  return {
    async answer(call) {
      try {
        return { status: 200, text: JSON.stringify(carryOut(call)) };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { status: error.status, text: JSON.stringify(error.body) };
      }
    },
    /** Gives the function that restores the backup. */
    backUp() {
      const copy = deserialize(serialize(state));
      return () => Object.assign(state, copy);
    },
    codeSentTo: async (email) => state.codes.get(email)!.code,
    async publishRoute(lake) {
      state.lakes.push({ ...lake, routeVersion: newestLake(state, lake.id).routeVersion + 1 });
    },
  };
}
