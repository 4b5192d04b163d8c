import { MS_PER_DAY } from "@lake-trail/core/calendar";
import type { InputOf } from "@lake-trail/core/contracts";
import { randomUUID } from "node:crypto";
import type { Client } from "./client";

export const idsOf = (people: { id: string }[]) => people.map(({ id }) => id);

/** By crossed requests. */
export async function befriend(one: Client & { id: string }, other: Client & { id: string }) {
  await one.call("requestFriend", { body: { userId: other.id } });
  await other.call("requestFriend", { body: { userId: one.id } });
}

/** A Tisza ride in a week. */
export function planBody({ nowMs }: { nowMs: number }, changes: Partial<InputOf<"createPlan">["body"]> = {}) {
  return {
    id: randomUUID(),
    lakeId: "tisza" as const,
    mode: "bike" as const,
    startsAtMs: nowMs + 7 * MS_PER_DAY,
    meetingPoint: { lat: 47.617, lon: 20.767 },
    note: "",
    ...changes,
  };
}
