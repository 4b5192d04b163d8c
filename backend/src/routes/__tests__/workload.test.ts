// What one user's uploads may cost the server, counted as fixes measured and sessions read.
import { evaluateTour } from "@lake-trail/core/awards";
import { distancePerDay, MS_PER_DAY, MS_PER_HOUR, totalsCountedOnce } from "@lake-trail/core/calendar";
import { LEAST_POINTS_PER_UPLOAD, POINTS_PER_USER_AND_DAY, type SessionUpload } from "@lake-trail/core/contracts";
import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";
import { batchOf, cutAt, download, measured, newTour, restore, ride, upload, whileOpen } from "../../../test/rides";
import { testServer, type TestUser } from "../../../test/server";
import { pullCursors, uploadedPoints, users } from "../../db/schema";
import { LOG_LIMITS } from "../../services/measuring";
import { CURSORS_KEPT } from "../../services/pull";
import { MERGED_IDS_LISTED } from "../../services/records";
import { uniteCoverage } from "../../services/tour-coverage";

const work = vi.hoisted(() => ({ fixes: 0, sessions: 0 }));

vi.mock("@lake-trail/core/tracking", async (original) => {
  const real: any = await original();
  const createTracker = (...input) => {
    const tracker = real.createTracker(...input);
    return { ...tracker, push: (fix) => (work.fixes++, tracker.push(fix)) };
  };
  return { ...real, createTracker };
});
vi.mock("../../services/session-pages", async (original) => {
  const real: any = await original();
  async function* readMeasurements(...input) {
    for await (const page of real.readMeasurements(...input)) {
      work.sessions += page.length;
      yield page;
    }
  }
  return { ...real, readMeasurements };
});

async function workOf(job: () => Promise<unknown>) {
  Object.assign(work, { fixes: 0, sessions: 0 });
  await job();
  return { ...work };
}

const server = testServer();
const MORNING = Date.parse("2027-06-15T07:00:00Z");
const send = (user: TestUser, body: SessionUpload) => user.call("uploadSession", { body });

describe("work follows the new points", () => {
  test("a repeat measures nothing and writes nothing", async () => {
    const [user, open] = [await server.signIn(), whileOpen(ride({ start: MORNING, lengthM: 4000 }))];
    const first = await upload(user, open);
    const stored = () => server.context.db.select().from(users).where(eq(users.id, user.id));
    const before = await stored();
    const repeats = [open, ...Array(20).fill(batchOf(open, open.pointCount))];
    const sendAll = async () => {
      for (const reply of await Promise.all(repeats.map((body) => send(user, body)))) expect(reply).toEqual(first);
    };
    expect(await workOf(sendAll)).toEqual({ fixes: 0, sessions: 0 });
    expect(await stored()).toEqual(before);
  });

  test("a session sent at each pause has each fix measured once", async () => {
    const [user, session] = [await server.signIn(), ride({ start: MORNING, lengthM: 9000 })];
    const ends = [40, 80, 120, 160, 200, 240];
    session.pauses = ends.map((end) => ({ fromMs: session.points[end - 1].timeMs, toMs: session.points[end].timeMs }));
    const { fixes } = await workOf(async () => {
      for (const [at, end] of ends.entries()) {
        const pauses = [...session.pauses.slice(0, at), { ...session.pauses[at], toMs: null }];
        await send(user, batchOf({ ...whileOpen(session, end), pauses }, end - 40));
      }
      await send(user, batchOf(session, 240));
    });
    expect(fixes).toBe(session.pointCount);
    expect((await restore(user)).sessions[0].measurement).toEqual(measured(session));
  });

  test("pieces give what one upload gives, whatever late fixes, changed pauses and cuts come", async () => {
    const seq = fc.integer({ min: 0, max: 140 });
    const piece = fc.record({ size: fc.integer({ min: 0, max: 50 }), pauseAt: fc.option(seq, { freq: 2 }) });
    const inputs = [
      fc.array(piece, { maxLength: 5 }),
      fc.option(seq, { freq: 2 }),
      fc.option(seq, { freq: 2 }),
    ] as const;
    const property = fc.asyncProperty(...inputs, async (pieces, lateAt, cutSeq) => {
      const [user, session] = [await server.signIn(), ride({ start: MORNING, lengthM: 4500 })];
      const timeOf = (at: number) => MORNING + at * 5000;
      if (lateAt !== null) session.points.splice(lateAt + 20, 0, ...session.points.splice(lateAt, 1));
      session.points = session.points.map((point, seq) => ({ ...point, seq }));
      let sent = 0;
      for (const { size, pauseAt } of pieces) {
        if (pauseAt !== null) session.pauses = [{ fromMs: timeOf(pauseAt), toMs: timeOf(pauseAt + 9) }];
        const open = whileOpen(session, Math.min(sent + size, session.pointCount));
        expect((await send(user, batchOf(open, sent))).records.sessions[0].measurement).toEqual(measured(open));
        sent = open.pointCount;
      }
      const final = cutSeq === null ? session : cutAt(session, timeOf(cutSeq));
      expect((await send(user, batchOf(final, sent))).records.sessions[0].measurement).toEqual(measured(final));
    });
    await fc.assert(property, { seed: 12, numRuns: Number(process.env.PROPERTY_RUNS ?? 15) });
  });

  test("weeks of sparse fixes give a timeline of bounded length, with the phone's totals and days", async () => {
    const session = ride({ start: MORNING - 10 * MS_PER_DAY, lengthM: 3_600_000, intervalSeconds: 50 });
    const [user, onPhone] = [await server.signIn(), measured(session)];
    const open = whileOpen(session, session.pointCount - 500);
    expect(onPhone.timeline.length).toBeGreaterThan(LOG_LIMITS.timeline + 500);
    await upload(user, open);
    const { measurement } = (await send(user, batchOf(session, open.pointCount))).records.sessions[0];

    expect(measurement.timeline.length).toBeLessThan(LOG_LIMITS.timeline);
    expect({ ...measurement, timeline: [] }).toEqual({ ...onPhone, timeline: [] });
    expect(distancePerDay(measurement.timeline)).toEqual(
      distancePerDay(onPhone.timeline).map((day) => ({ ...day, distanceM: expect.closeTo(day.distanceM, 3) })),
    );
  });

  test("an upload reads none of its tour's finished sessions, and the tour is what they all give", async () => {
    const [user, tour] = [await server.signIn(), newTour()];
    const stages = Array.from({ length: 12 }, (_, day) =>
      ride({ start: MORNING - (12 - day) * MS_PER_DAY, tour, fromM: day * 2400, lengthM: 3500, intervalSeconds: 20 }),
    );
    for (const stage of stages.slice(0, -1)) expect((await workOf(() => upload(user, stage))).sessions).toBe(0);
    const { records } = await upload(user, stages[11]);
    const onPhone = evaluateTour({
      ...{ lake: BUNDLED_LAKES.velence, mode: "bike", name: "Anna" },
      measurements: stages.map(measured),
    });
    expect(records.tours).toMatchObject([{ coveredKm: onPhone.coveredKm, movingSeconds: onPhone.movingSeconds }]);
    expect(records.certificates[0].facts).toEqual(onPhone.certificate);
    expect(records.medals.map(({ awardedAtMs }) => awardedAtMs).sort()).toEqual(
      onPhone.medals.map(({ reachedAtMs }) => reachedAtMs),
    );
  });

  test("a tour keeps only first stretches, whole, and a bridged one displaces no ordinary one", () => {
    const stretch = (fromIndex, toIndex, fromMs, more = {}) => ({
      fromIndex,
      toIndex,
      fromMs,
      toMs: fromMs + 9,
      ...more,
    });
    const kept = [stretch(0, 50, 10, { bridged: true }), stretch(0, 30, 20, { note: 1 }), stretch(20, 40, 30)];
    const later = [stretch(5, 35, 40), stretch(10, 50, 50, { bridged: true })];
    const parts = [later, kept, kept].map((coverage) => ({ routeVersion: 1, coverage }));
    expect(uniteCoverage([...parts, { routeVersion: 2, coverage: later }])).toEqual([
      { routeVersion: 1, coverage: kept },
      { routeVersion: 2, coverage: later },
    ]);
  });

  test("a reply does not grow with the tours merged, and still names the one that was sent", async () => {
    const user = await server.signIn();
    const stage = (hour: number) => ride({ start: MORNING - hour * MS_PER_HOUR, lengthM: 100 });
    await upload(user, stage(0));
    for (let hour = 1; hour <= MERGED_IDS_LISTED + 3; hour++) {
      const session = stage(hour);
      const [{ mergedIds }] = (await upload(user, session)).records.tours;
      expect(mergedIds).toContain(session.tour.id);
      expect(mergedIds.length).toBeLessThanOrEqual(MERGED_IDS_LISTED + 1);
    }
  });

  test("overlapping sessions are each read once, and their time counts once", async () => {
    const [user, tour] = [await server.signIn(), newTour()];
    const sessions = [5, 2, 7, 0, 3, 6, 1, 4].map((seed) =>
      ride({ start: MORNING + seed * 100_000, tour, lengthM: 5000, seed }),
    );
    for (const [held, session] of sessions.entries()) {
      expect((await workOf(() => upload(user, session))).sessions).toBe(held);
    }
    const once = totalsCountedOnce(sessions.map((session) => measured(session).timeline));
    const { me } = await user.call("getLeaderboard", { query: { lake: "velence" } });
    expect(me!.totalKm).toBe(Math.round(once.distanceM / 10) / 100);
    expect(Math.abs((await restore(user)).tours[0].movingSeconds - once.movingSeconds)).toBeLessThanOrEqual(2);
  });
});

describe("limits", () => {
  test("a session has fixes on at most 60 days, however they arrive", async () => {
    const [user, session] = [await server.signIn(), ride({ start: MORNING, lengthM: 2000 })];
    for (const point of session.points) point.timeMs = MORNING - (100 - point.seq) * MS_PER_DAY;
    const refusal = { status: 422, body: { code: "too_many_days" } };
    expect(await user.send("uploadSession", { body: whileOpen(session, 61) })).toMatchObject(refusal);
    await upload(user, whileOpen(session, 60), 25);
    expect(await user.send("uploadSession", { body: batchOf(whileOpen(session, 61), 60) })).toMatchObject(refusal);
    expect(await download(user, session.id)).toHaveLength(60);
  });

  test("past the day's allowance an upload waits for Budapest's midnight, and then goes on", async () => {
    const [user, other] = [await server.signIn(), await server.signIn()];
    const session = ride({ start: MORNING, lengthM: 12_000 });
    const isOwn = eq(uploadedPoints.userId, user.id);
    const used = async () => (await server.context.db.select().from(uploadedPoints).where(isOwn))[0].points;
    await send(user, whileOpen(session, 5));
    await send(user, whileOpen(session, 205));
    await send(user, whileOpen(session, 205));
    expect(await used()).toBe(LEAST_POINTS_PER_UPLOAD + 200);
    session.pauses = [{ fromMs: MORNING, toMs: MORNING + 1 }];
    await send(user, whileOpen(session, 205));
    expect(await used()).toBe(LEAST_POINTS_PER_UPLOAD + 200 + 205 + 1);

    const points = POINTS_PER_USER_AND_DAY - 1;
    await server.context.db.update(uploadedPoints).set({ points }).where(isOwn);
    await send(user, batchOf(session, 205, 50));
    const refused = await user.send("uploadSession", { body: batchOf(session, 255) });
    expect([refused.status, refused.headers.get("retry-after")]).toEqual([429, String(4 * 3600)]);
    expect((await upload(other, ride({ start: MORNING, lengthM: 100 }))).status).toBe("measured");

    server.nowMs += 4 * MS_PER_HOUR;
    await user.renew();
    await upload(user, session);
    expect(await download(user, session.id)).toEqual(session.points);
  });

  test("cursors are pruned, and a phone that rests meanwhile keeps its place", async () => {
    const [user, session] = [await server.signIn(), ride({ start: MORNING, lengthM: 100 })];
    await upload(user, session);
    const pull = async (since: number) => (await user.call("pull", { query: { since } })).cursor;
    const resting = await pull(0);
    let busy = await pull(0);
    for (let round = 0; round < CURSORS_KEPT + 10; round++) {
      await user.call("abandonTour", { params: session.tour });
      busy = await pull(busy);
    }
    expect(await server.context.db.$count(pullCursors, eq(pullCursors.userId, user.id))).toBe(CURSORS_KEPT + 2);
    expect((await user.call("pull", { query: { since: resting } })).records.tours).toHaveLength(1);
  });
});
