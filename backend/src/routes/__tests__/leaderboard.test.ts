import { sql } from "drizzle-orm";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { measured, newTour, ride, upload, whileOpen } from "../../../test/rides";
import { testServer, type TestUser } from "../../../test/server";
import { standings, users } from "../../db/schema";
import { eraseUser } from "../../services/accounts";
import { rankOf } from "../../services/leaderboard";
import { setStandings } from "../../services/standings";

const server = testServer();
const kmOf = (session) => Math.round(measured(session).distanceM / 10) / 100;

async function ownKm(user: TestUser, query = {}, at = server.nowMs): Promise<number> {
  const { nowMs } = server;
  server.nowMs = at;
  await user.renew();
  const { me } = await user.call("getLeaderboard", { query: { lake: "velence", ...query } });
  server.nowMs = nowMs;
  await user.renew();
  return me?.totalKm ?? 0;
}

describe("ranks", () => {
  test("each filter counts only its own kilometres, and a session counts for its tour's lake", async () => {
    const [anna, bela] = [await server.signIn("Anna"), await server.signIn("Béla")];
    const go = async (user, mode, start, lengthM) => {
      const session = { ...ride({ start, tour: newTour("velence", mode), lengthM }), tour: newTour("tisza", mode) };
      await upload(user, session);
      return kmOf(session);
    };
    const annaBike = await go(anna, "bike", "2027-06-15T07:00:00Z", 3000);
    const belaBike = await go(bela, "bike", "2027-06-15T07:00:00Z", 4000);
    await go(anna, "walk", "2027-06-14T07:00:00Z", 2000);
    await go(bela, "walk", "2027-06-14T07:00:00Z", 500);
    await go(bela, "bike", "2027-06-13T07:00:00Z", 2000);
    await go(anna, "bike", "2027-05-13T07:00:00Z", 4000);
    await go(bela, "bike", "2026-07-13T07:00:00Z", 3000);

    const board = (mode, period) => anna.call("getLeaderboard", { query: { lake: "tisza", mode, period } });
    const me = { rank: 2, userId: anna.id, displayName: "Anna", totalKm: annaBike };
    expect(await board("bike", "week")).toEqual({
      rows: [{ rank: 1, userId: bela.id, displayName: "Béla", totalKm: belaBike }, me],
      me,
      periodKey: "2027-06-14",
      generatedAtMs: server.nowMs,
    });
    const leader = async (mode, period) => (await board(mode, period)).rows[0].displayName;
    const leaders = await Promise.all(["week", "month", "year", "all"].map((period) => leader("all", period)));
    expect(leaders).toEqual(["Anna", "Béla", "Anna", "Béla"]);
    expect(await board("run", "all")).toMatchObject({ rows: [], me: null });

    await bela.call("deleteMe");
    expect((await board("bike", "week")).rows).toEqual([{ ...me, rank: 1 }]);
  });

  test("a tie goes to the earlier fix, not the earlier upload, also for the own row below the top 100", async () => {
    const [late, early] = [await server.signIn(), await server.signIn()];
    await upload(late, ride({ start: "2027-06-15T09:00:00Z", tour: newTour("balaton"), lengthM: 1000 }));
    await upload(early, ride({ start: "2027-06-15T08:00:00Z", tour: newTour("balaton"), lengthM: 1000 }));
    const board = (user: TestUser) => user.call("getLeaderboard", { query: { lake: "balaton" } });
    const { rows } = await board(late);
    expect(rows).toMatchObject([{ userId: early.id }, { userId: late.id, totalKm: rows[0].totalKm }]);

    const { db } = server.context;
    const others = await db
      .insert(users)
      .values(
        Array.from({ length: 102 }, (_, index) => ({
          email: `${index}@example.com`,
          displayName: "Other",
          createdAtMs: 0,
        })),
      )
      .returning();
    for (const { id } of others)
      await setStandings(
        db,
        id,
        ["balaton all all"],
        [{ userId: id, board: "balaton all all", score: 500, reachedAtMs: 0 }],
      );
    await eraseUser(server.context, others[0].email);
    expect((await board(early)).rows).toHaveLength(100);
    expect([(await board(early)).me!.rank, (await board(late)).me!.rank]).toEqual([102, 103]);
    await db.execute(sql`delete from users where email in ('1@example.com', '2@example.com')`);
    expect((await board(late)).me!.rank).toBe(101);
  });

  test("after any changes, each rank is the place in a plain sort of the board", async () => {
    const { db } = server.context;
    const people = await db
      .insert(users)
      .values(Array.from({ length: 8 }, () => ({ email: randomUUID(), createdAtMs: 0 })))
      .returning();
    const standing = fc.record({
      score: fc.constantFrom(1, 998, 999, 1000, 1009, 1010, 9999, 10_000, 10_099, 10_100),
      reachedAtMs: fc.constantFrom(1, 1.5),
    });
    const round = fc.array(fc.option(standing), { minLength: people.length, maxLength: people.length });
    const property = fc.asyncProperty(round, async (draws) => {
      const own = people.map(({ id }, index) =>
        draws[index] ? [{ ...draws[index], userId: id, board: "tisza run 1999" as const }] : [],
      );
      for (const [index, { id }] of people.entries()) await setStandings(db, id, ["tisza run 1999"], own[index]);
      const sorted = own
        .flat()
        .sort((a, b) => b.score - a.score || a.reachedAtMs - b.reachedAtMs || (a.userId < b.userId ? -1 : 1));
      expect(await Promise.all(sorted.map((one) => rankOf(db, one)))).toEqual(sorted.map((_, index) => index + 1));
    });
    await fc.assert(property, { seed: 19, numRuns: 15 });
  });
});

describe("periods", () => {
  const HOUR = 3_600_000;
  test.each([
    ["Sunday midnight", "week", "2027-06-13T22:00:00Z"],
    ["New Year", "year", "2026-12-31T23:00:00Z"],
    ["the midnight after clocks went forward", "week", "2027-03-28T22:00:00Z"],
    ["the midnight after clocks went back", "week", "2026-10-25T23:00:00Z"],
    ["the end of a summer month", "month", "2027-05-31T22:00:00Z"],
  ])("a ride over %s is split there", async (_, period, midnight) => {
    const user = await server.signIn();
    const midnightMs = Date.parse(midnight);
    const session = ride({ start: midnightMs - HOUR / 10, lengthM: 6000 });
    await upload(user, session);
    const [before, after] = [await ownKm(user, { period }, midnightMs - 1), await ownKm(user, { period }, midnightMs)];
    expect(Math.abs(before - 2)).toBeLessThan(0.15);
    expect(Math.abs(before + after - kmOf(session))).toBeLessThan(0.011);
    expect(await ownKm(user)).toBe(kmOf(session));
  });

  test.each(["2027-03-28T01:00:00Z", "2026-10-25T01:00:00Z"])(
    "a ride over the clock change at %s counts whole",
    async (change) => {
      const user = await server.signIn();
      const session = ride({ start: Date.parse(change) - HOUR / 10, lengthM: 6000 });
      const { records } = await upload(user, session);
      expect(Math.abs(records.tours[0].movingSeconds - 1080)).toBeLessThan(15);
      expect(await ownKm(user, { period: "week" }, Date.parse(change))).toBe(kmOf(session));
    },
  );
});

test("a discarded session leaves every board that it was on", async () => {
  const user = await server.signIn();
  const session = whileOpen(ride({ start: "2027-05-31T21:55:00Z", lengthM: 4000 }));
  await upload(user, session);
  const ownBoards = () => server.context.db.$count(standings, sql`user_id = ${user.id}`);
  expect(await ownBoards()).toBe(10);
  await user.call("discardSession", { params: session });
  expect(await ownBoards()).toBe(0);
});

describe("time that two sessions share", () => {
  const overlapping = () => [
    ride({ start: "2027-06-15T07:00:00Z", lengthM: 4000 }),
    ride({ start: "2027-06-15T07:06:00Z", lengthM: 4000, fromM: 2000, seed: 2 }),
    ride({ start: "2027-06-15T07:15:00Z", lengthM: 3000, fromM: 5000, seed: 3 }),
  ];

  test("counts once, in whichever order they arrive", async () => {
    const totals = [];
    for (const order of [
      [0, 1, 2],
      [2, 1, 0],
      [2, 0, 1],
    ]) {
      const [user, sessions] = [await server.signIn(), overlapping()];
      for (const index of order) await upload(user, sessions[index]);
      totals.push(await ownKm(user));
    }
    expect(new Set(totals).size).toBe(1);
    expect(Math.abs(totals[0] - 8)).toBeLessThan(0.3);
  });

  test("goes back to the other when one is discarded", async () => {
    const [user, [first, second]] = [await server.signIn(), overlapping()];
    await upload(user, whileOpen(first));
    await upload(user, second);
    await user.call("discardSession", { params: first });
    expect(await ownKm(user)).toBe(kmOf(second));
  });
});
