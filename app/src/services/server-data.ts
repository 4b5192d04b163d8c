import { type EndpointName, ENDPOINTS, type InputOf, type ResponseOf, urlOf } from "@lake-trail/core/contracts";
import { request } from "@/api/request";
import { writeAs } from "@/data/accounts";
import { type CachedAnswer, putCachedAnswer } from "@/data/cached-answers";
import { clock } from "./clock";
import { reportError } from "./log";
import { queryClient } from "./query-client";

/** The first part of the key of every query that asks the server. The endpoint's name is the second. */
export const SERVER_KEY = "server";

export function answerKey<Name extends EndpointName>(name: Name, input: InputOf<Name>): string {
  return urlOf(ENDPOINTS[name], input as object);
}

/** A full disk is no reason to withhold the answer, so this never fails. */
export function cacheAnswer(userId: string, key: string, answer: CachedAnswer<unknown>): Promise<void> {
  return writeAs(userId, (db) => putCachedAnswer(db, userId, key, answer)).catch((error) =>
    reportError("cacheAnswer", error),
  );
}

export async function fetchAndCache<Name extends EndpointName>(
  name: Name,
  input: InputOf<Name>,
  userId: string,
): Promise<CachedAnswer<ResponseOf<Name>>> {
  const answer = { value: await request(name, input, userId), fetchedAtMs: clock.now() };
  void cacheAnswer(userId, answerKey(name, input), answer);
  return answer;
}

/** For a change whose reply is the new answer of a query. It is stored first, so a restart cannot seem to undo it. */
export async function replaceAnswer<Name extends EndpointName>(
  name: Name,
  input: InputOf<Name>,
  value: ResponseOf<Name>,
  userId: string,
): Promise<void> {
  const key = answerKey(name, input);
  const queryKey = [SERVER_KEY, name, userId, key];
  // A fetch that began before the change would bring the old answer back.
  await queryClient.cancelQueries({ queryKey });
  const answer = { value, fetchedAtMs: clock.now() };
  await cacheAnswer(userId, key, answer);
  queryClient.setQueryData(queryKey, answer);
}

/** Call after changing what these endpoints return. Resolves when those on screen have been asked again. */
export async function refreshServerData(...names: EndpointName[]): Promise<void> {
  await Promise.all(names.map((name) => queryClient.invalidateQueries({ queryKey: [SERVER_KEY, name] })));
}
