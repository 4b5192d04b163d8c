import { type EndpointName, ENDPOINTS, type InputOf, type ResponseOf, urlOf } from "@lake-trail/core/contracts";
import { request } from "@/api/request";
import { writeAs } from "@/data/accounts";
import { type CachedAnswer, putCachedAnswer } from "@/data/cached-answers";
import { clock } from "./clock";
import { queryClient } from "./query-client";

/** The first part of the key of every query that asks the server. The endpoint's name is the second. */
export const SERVER_KEY = "server";

export function answerKey<Name extends EndpointName>(name: Name, input: InputOf<Name>): string {
  return urlOf(ENDPOINTS[name], input as object);
}

export async function fetchAndKeep<Name extends EndpointName>(
  name: Name,
  input: InputOf<Name>,
  userId: string,
): Promise<CachedAnswer<ResponseOf<Name>>> {
  const answer = { value: await request(name, input, userId), fetchedAtMs: clock.now() };
  // A full disk is no reason to withhold the answer.
  writeAs(userId, (db) => putCachedAnswer(db, userId, answerKey(name, input), answer)).catch(() => undefined);
  return answer;
}

/** Call after changing what these endpoints return. Resolves when those on screen have been asked again. */
export async function refreshServerData(...names: EndpointName[]): Promise<void> {
  await Promise.all(names.map((name) => queryClient.invalidateQueries({ queryKey: [SERVER_KEY, name] })));
}
