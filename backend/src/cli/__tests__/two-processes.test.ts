import { MS_PER_DAY } from "@lake-trail/core/calendar";
import { FRIEND_REQUESTS_PER_USER, MAX_FRIENDS, MAX_FUTURE_PLANS, MAX_INVITEES } from "@lake-trail/core/contracts";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { type Client, clientOf } from "../../../test/client";
import { POSTGRES_URL } from "../../../test/database";
import { planBody } from "../../../test/plans";
import { type ServerProcess, spawnServer } from "../../../test/process";
import { download, measured, newTour, restore, ride, upload } from "../../../test/rides";
import { testServer } from "../../../test/server";
import { crowd } from "../../../test/social";
import { friendships } from "../../db/schema";
import { addDevice } from "../../services/tokens";

/** A lap from here is on one day, and so on eight boards. */
const LAST_NOON_MS = (Math.floor(Date.now() / MS_PER_DAY) - 0.5) * MS_PER_DAY;

describe.runIf(POSTGRES_URL)("calls that reach two processes at once", () => {
  const server = testServer();
  let second: ServerProcess;
  let urls: string[];
  beforeAll(async () => {
    server.nowMs = Date.now();
    second = spawnServer(server.database);
    urls = [server.url, await second.url];
  });
  afterAll(() => second.kill("SIGKILL"));

  /** The user's phone, on the process with this number. */
  async function phonesOf(id: string): Promise<(index: number) => Client> {
    const tokens = await addDevice(server.context, id);
    return (index) => clientOf(urls[index % 2], tokens);
  }
  async function newUser() {
    const user = await server.signIn();
    return { user, on: await phonesOf(user.id) };
  }
  async function outcomes(calls: ReturnType<Client["send"]>[]): Promise<Record<string, number>> {
    const counts = {};
    for (const { body } of await Promise.all(calls)) counts[body.code ?? "ok"] = (counts[body.code ?? "ok"] ?? 0) + 1;
    return counts;
  }

  test("share the day's friend requests and searches by address", async () => {
    const { on } = await newUser();
    const ids = await crowd(server, FRIEND_REQUESTS_PER_USER.max + 12);
    const requests = ids.map((userId, index) => on(index).send("requestFriend", { body: { userId } }));
    const searches = ids.map((id, index) => on(index).send("searchPeople", { body: { query: `${id}@example.com` } }));
    expect(await outcomes(requests)).toEqual({ ok: 20, rate_limited: 12 });
    expect(await outcomes(searches)).toEqual({ ok: 30, rate_limited: 2 });
  });

  test("fill the last place for a friend, a plan and an invitee only once", async () => {
    const { user, on } = await newUser();
    const friendIds = await crowd(server, MAX_FRIENDS - 1, { friendOf: user });
    const askers = await crowd(server, 8);
    const asked = { addresseeId: user.id, status: "pending", createdAtMs: 0 } as const;
    await server.context.db.insert(friendships).values(askers.map((requesterId) => ({ ...asked, requesterId })));
    const accept = (userId, index) =>
      on(index).send("answerFriend", { params: { userId }, body: { status: "accepted" } });
    expect(await outcomes(askers.map(accept))).toEqual({ ok: 1, too_many_friends: 7 });

    const body = planBody(server, { inviteeIds: friendIds.slice(0, MAX_INVITEES - 1) });
    await user.call("createPlan", { body });
    const invite = (userId, index) => on(index).send("setInvite", { params: { id: body.id, userId } });
    expect(await outcomes(friendIds.slice(-8).map(invite))).toEqual({ ok: 1, too_many_invitees: 7 });

    const create = (_, index) => on(index).send("createPlan", { body: planBody(server) });
    expect(await outcomes(Array.from({ length: MAX_FUTURE_PLANS + 6 }, create))).toEqual({ ok: 99, too_many_plans: 7 });
  });

  test("fail for nobody when friends who invited each other delete their accounts while invitations go out", async () => {
    const { user: host, on } = await newUser();
    const [ids, latecomers] = [
      await crowd(server, 20, { friendOf: host }),
      await crowd(server, 20, { friendOf: host }),
    ];
    const phones = await Promise.all(ids.map(phonesOf));
    const body = planBody(server, { inviteeIds: ids });
    await host.call("createPlan", { body });
    await server.context.db.execute(sql`
      insert into friendships (requester_id, addressee_id, status, created_at_ms)
      select a.id, b.id, 'accepted', 0 from users a, users b where a.id < b.id and a.id in ${ids} and b.id in ${ids}`);
    for (const [index, phone] of phones.entries())
      await phone(0).call("createPlan", { body: planBody(server, { inviteeIds: ids.toSpliced(index, 1) }) });

    const calls = phones.flatMap((phone, index) => [
      phone(index).send("deleteMe"),
      on(index + 1).send("setInvite", { params: { id: body.id, userId: latecomers[index] } }),
    ]);
    expect(await outcomes(calls)).toEqual({ ok: 40 });
  });

  test("keep ranks and serials right while some finish and others delete their accounts", async () => {
    const phones = await Promise.all((await crowd(server, 12)).map(phonesOf));
    const lap = (seed) => ride({ start: LAST_NOON_MS, intervalSeconds: 15, seed });
    const serials = await Promise.all(
      phones.map(async (phone, index) => {
        const { certificates } = (await upload(phone(index), lap(index % 3))).records;
        if (index % 4 < 2) await phone(index).call("deleteMe");
        return Number(certificates[0].serial.split("-")[2]);
      }),
    );
    expect(serials.sort((a, b) => a - b)).toEqual(phones.map((_, index) => index + 1));
    const counted = await server.context.db.execute(sql`select sum(users)::int from standing_counts group by board`);
    expect(counted).toMatchObject({ rows: Array(8).fill({ sum: 6 }) });
  });

  test("store one user's points once, and let the same hours earn one certificate", async () => {
    const { user, on } = await newUser();
    const laps = [newTour("velence"), newTour("tisza")].map((tour) =>
      ride({ start: LAST_NOON_MS, tour, intervalSeconds: 15 }),
    );
    await Promise.all(laps.flatMap((lap) => [0, 1].map((index) => upload(on(index), lap, 200))));
    const { sessions, certificates } = await restore(user);
    expect(certificates).toHaveLength(1);
    for (const lap of laps) {
      expect(await download(user, lap.id)).toEqual(lap.points);
      expect(sessions.find(({ id }) => id === lap.id)!.measurement.timeline).toEqual(measured(lap).timeline);
    }
  });
});
