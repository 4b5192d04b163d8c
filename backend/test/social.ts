import { MS_PER_DAY } from "@lake-trail/core/calendar";
import { type InputOf, nameKey } from "@lake-trail/core/contracts";
import { randomUUID } from "node:crypto";
import { friendships, users } from "../src/db/schema";
import type { testServer, TestUser } from "./server";

type Server = ReturnType<typeof testServer>;

export const idsOf = (people: { id: string }[]) => people.map(({ id }) => id);

export async function befriend(one: TestUser, other: TestUser) {
  await one.call("requestFriend", { body: { userId: other.id } });
  await other.call("answerFriend", { params: { userId: one.id }, body: { status: "accepted" } });
}

export async function twoFriends(server: Server) {
  const [anna, bence] = [await server.signIn("Anna"), await server.signIn("Bence")];
  await befriend(anna, bence);
  return [anna, bence];
}

/** Accounts written straight into the database, for limits that would take days to reach by requests. */
export async function crowd(server: Server, size: number, options: { name?: string; friendOf?: TestUser } = {}) {
  const { name = "Someone", friendOf } = options;
  const createdAtMs = server.nowMs;
  const ids = Array.from({ length: size }, () => randomUUID());
  const { db } = server.context;
  await db
    .insert(users)
    .values(
      ids.map((id) => ({ id, email: `${id}@example.com`, displayName: name, nameKey: nameKey(name), createdAtMs })),
    );
  if (friendOf) {
    const friendship = { requesterId: friendOf.id, status: "accepted", createdAtMs } as const;
    await db.insert(friendships).values(ids.map((addresseeId) => ({ ...friendship, addresseeId })));
  }
  return ids;
}

/** A Tisza ride in a week. */
export function planBody(server: Server, changes: Partial<InputOf<"createPlan">["body"]> = {}) {
  return {
    id: randomUUID(),
    lakeId: "tisza" as const,
    mode: "bike" as const,
    startsAtMs: server.nowMs + 7 * MS_PER_DAY,
    meetingPoint: { lat: 47.617, lon: 20.767 },
    note: "",
    ...changes,
  };
}
