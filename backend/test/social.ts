import { nameKey } from "@lake-trail/core/contracts";
import { randomUUID } from "node:crypto";
import { friendships, users } from "../src/db/schema";
import { befriend } from "./plans";
import type { testServer, TestUser } from "./server";

type Server = ReturnType<typeof testServer>;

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
