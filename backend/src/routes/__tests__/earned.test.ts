import { MS_PER_DAY } from "@lake-trail/core/calendar";
import type { SessionUpload } from "@lake-trail/core/contracts";
import { LAKE_IDS } from "@lake-trail/core/lakes";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { download, measured, newTour, restore, ride, upload, whileOpen } from "../../../test/rides";
import { testServer, type TestUser } from "../../../test/server";

const server = testServer({ production: true });
const MORNING = "2027-06-14T05:00:00Z";
const lap = (tour = newTour(), start: string | number = MORNING) => ride({ start, tour, intervalSeconds: 20 });
const boardKm = async (user: TestUser) =>
  (await user.call("getLeaderboard", { query: { lake: "velence" } })).me?.totalKm ?? 0;
const mocked = (session: SessionUpload, fromSeq = 0) => ({
  ...session,
  points: session.points.map((point) => ({ ...point, mocked: point.seq >= fromSeq })),
});

describe("mocked fixes", () => {
  test("earn nothing in production; the session stays, and says why", async () => {
    const [user, session] = [await server.signIn(), mocked(lap())];
    await upload(user, whileOpen(session, 100));
    await upload(user, session, 70);
    expect(await restore(user)).toMatchObject({
      tours: [{ status: "active", coveredKm: 0, movingSeconds: 0 }],
      sessions: [{ state: "finished", measurement: { distanceM: 0 }, notCounted: { code: "mocked_fixes" } }],
      ...{ medals: [], certificates: [], coupons: [] },
    });
    expect(await boardKm(user)).toBe(0);
    expect(await download(user, session.id)).toEqual(session.points);
  });

  test("cost the real ones of their session nothing", async () => {
    const [user, session] = [await server.signIn(), mocked(lap(), 100)];
    const { records } = await upload(user, session);
    expect(records.sessions[0].measurement).toEqual(measured(whileOpen(session, 100)));
    expect(records.medals).toHaveLength(2);
  });

  test("count in the demo", async () => {
    const user = await server.signIn();
    server.context.production = false;
    const { records } = await upload(user, mocked(lap())).finally(() => (server.context.production = true));
    expect(records).toMatchObject({ sessions: [{ notCounted: null }], certificates: [{}] });
  });
});

describe("time is earned once", () => {
  const laps = LAKE_IDS.map((lakeId) => lap(newTour(lakeId)));

  test.each([[[0, 1, 2]], [[2, 1, 0]], [[1, 2, 0]]])("three lakes in the same hours, sent as %j", async (order) => {
    const user = await server.signIn();
    const sessions = order.map((at) => ({ ...laps[at], id: randomUUID(), tour: newTour(LAKE_IDS[at]) }));
    for (const session of sessions) await upload(user, whileOpen(session));
    const reasons = [];
    for (const session of sessions) reasons.push((await upload(user, session)).records.sessions[0].notCounted?.code);
    expect(reasons).toEqual([undefined, "time_earned", "time_earned"]);

    const { certificates, coupons } = await restore(user);
    expect(certificates).toMatchObject([{ tourId: sessions[0].tour.id }]);
    expect(coupons.filter(({ challengeId }) => challengeId.startsWith("complete"))).toHaveLength(1);
  });

  test("a lap sent again, also as begun earlier or in another mode, earns no second certificate", async () => {
    const user = await server.signIn();
    const { certificates } = (await upload(user, lap())).records;
    await upload(user, lap(newTour(), Date.parse(MORNING) - 600_000));
    await upload(user, lap(newTour("velence", "run")));
    expect((await restore(user)).certificates).toEqual(certificates);
  });

  test("closing a session for its award and then discarding it frees no time", async () => {
    const [user, first] = [await server.signIn(), lap()];
    await upload(user, whileOpen(first));
    const { certificates } = await user.call("closeSession", { params: first });
    await user.call("discardSession", { params: first });
    await upload(user, lap(newTour("tisza")));
    expect((await restore(user)).certificates).toEqual([certificates[0]]);
  });

  test("two phones on one tour unite their coverage, and the next lap may start at once", async () => {
    const user = await server.signIn();
    const halves = [0, 14_000].map((fromM) => ride({ start: MORNING, fromM, lengthM: 16_000, intervalSeconds: 20 }));
    for (const half of halves) await upload(user, half);
    await upload(user, lap(newTour(), halves[0].endedAtMs! - 5000));
    const { sessions, certificates } = await restore(user);
    expect(sessions.map(({ notCounted }) => notCounted)).toEqual([null, null, null]);
    expect(certificates).toHaveLength(2);
  });

  test("a phone that was on another lake's tour by mistake takes nothing from the right one", async () => {
    const user = await server.signIn();
    await upload(user, { ...lap(), tour: newTour("balaton") });
    expect((await upload(user, lap())).records.certificates).toHaveLength(1);
  });
});

describe("a lap over a year old", () => {
  test("is refused with the reason, and one just under that is taken", async () => {
    const user = await server.signIn();
    for (const start of [0, server.nowMs - 367 * MS_PER_DAY]) {
      expect(await user.send("uploadSession", { body: lap(newTour(), start) })).toMatchObject({
        status: 422,
        body: { code: "session_too_old", message: expect.stringMatching(/over a year old/) },
      });
    }
    expect(await restore(user)).toMatchObject({ tours: [], sessions: [] });
    expect((await upload(user, lap(newTour(), server.nowMs - 364 * MS_PER_DAY))).records.certificates).toHaveLength(1);
  });

  test("earns nothing by being left open until then, and a finished one can still be sent again", async () => {
    const user = await server.signIn();
    const [finished, open] = [lap(newTour("velence", "run"), "2027-06-13T05:00:00Z"), lap()];
    const { certificates } = (await upload(user, finished)).records;
    await upload(user, whileOpen(open));
    server.nowMs += 400 * MS_PER_DAY;
    await user.renew();
    expect(await user.call("closeSession", { params: open })).toMatchObject({
      sessions: [{ notCounted: { code: "session_too_old" } }],
      certificates: [],
    });
    expect((await upload(user, finished)).records.certificates).toEqual(certificates);
  });
});
