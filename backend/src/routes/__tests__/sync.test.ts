import { evaluateTour } from "@lake-trail/core/awards";
import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { batchOf, cutAt, download, measured, newTour, restore, ride, upload, whileOpen } from "../../../test/rides";
import { testServer, type TestUser } from "../../../test/server";

const server = testServer();
const MORNING = "2027-06-16T07:00:00Z";
const NOON = "2027-06-16T11:00:00Z";
const boardKm = async (user: TestUser) =>
  (await user.call("getLeaderboard", { query: { lake: "velence" } })).me?.totalKm ?? 0;
const km = (...sessions) =>
  Math.round(sessions.reduce((sum, session) => sum + measured(session).distanceM, 0) / 10) / 100;

describe("uploading", () => {
  test("the server measures what the phone did, from the very same points, and ignores totals sent along", async () => {
    const user = await server.signIn();
    const session = ride({ start: MORNING, lengthM: 4000 });
    const { points } = session;
    session.pauses = [{ fromMs: points[40].timeMs, toMs: points[60].timeMs }];
    Object.assign(points[5], { accuracyM: null, speedMps: -1, mocked: true, timeMs: points[5].timeMs + 0.25 });
    [points[20], points[30]] = [
      { ...points[30], seq: 20 },
      { ...points[20], seq: 30 },
    ];

    const { records } = await upload(user, { ...session, distanceM: 1e6, measurement: {} } as any, 37);
    expect(records.sessions).toMatchObject([{ state: "finished", pointCount: points.length, pauses: session.pauses }]);
    expect(records.sessions[0].measurement).toEqual(measured(session));
    expect(records.sessions[0].measurement.distanceM).toBeCloseTo(3450, -2.5);
    expect(await download(user, session.id)).toEqual(points);
  });

  test("whichever requests or replies are lost, repeated or late, nothing is lost or doubled", async () => {
    const fate = fc.constantFrom("arrives", "replyLost", "late", "twiceAtOnce");
    const step = fc.record({ fate, recorded: fc.integer({ min: 0, max: 30 }), size: fc.integer({ min: 10, max: 60 }) });
    const property = fc.asyncProperty(
      fc.array(step, { maxLength: 8, size: "max" }),
      fc.boolean(),
      async (steps, isCut) => {
        const user = await server.signIn();
        const whole = ride({ start: MORNING, lengthM: 3500 });
        const final = isCut ? cutAt(whole, whole.points[115].timeMs) : whole;
        const send = (body) => user.call("uploadSession", { body });
        const late = [];
        let [fromSeq, recorded] = [0, 0];

        for (const { fate, size, ...step } of steps) {
          recorded += step.recorded;
          const body = batchOf(recorded < whole.pointCount ? whileOpen(whole, recorded) : final, fromSeq, size);
          if (fate === "late") late.push(body);
          else if (fate === "replyLost") await send(body);
          else fromSeq = (await Promise.all(fate === "arrives" ? [send(body)] : [send(body), send(body)]))[0].nextSeq;
        }
        for (let status = "receiving"; status === "receiving";) {
          const [reply] = await Promise.all([send(batchOf(final, fromSeq, 50)), ...late.splice(0, 1).map(send)]);
          ({ status, nextSeq: fromSeq } = reply);
        }
        for (const body of late) await send(body);

        const records = await restore(user);
        expect(records.sessions).toMatchObject([{ state: "finished", measurement: measured(final) }]);
        expect(records.medals).toHaveLength(1);
        expect(await download(user, whole.id)).toEqual(final.points);
        expect(await boardKm(user)).toBe(km(final));
      },
    );
    await fc.assert(property, { seed: 5, numRuns: Number(process.env.PROPERTY_RUNS ?? 12) });
  });

  test("a request from an earlier pause that arrives late takes nothing off", async () => {
    const user = await server.signIn();
    const session = ride({ start: MORNING, lengthM: 4000 });
    const [fromMs, toMs] = [40, 42].map((seq) => session.points[seq].timeMs);
    session.pauses = [{ fromMs, toMs }];
    await upload(user, whileOpen(session));
    await upload(user, { ...whileOpen(session, 41), pauses: [{ fromMs, toMs: null }] });
    expect((await user.call("closeSession", { params: session })).sessions[0].measurement).toEqual(measured(session));
  });

  test("a batch that would leave a hole is not stored, and the reply says where to go on", async () => {
    const user = await server.signIn();
    const session = ride({ start: MORNING, lengthM: 2000 });
    await user.call("uploadSession", { body: batchOf(session, 0, 10) });
    expect(await user.call("uploadSession", { body: batchOf(session, 30) })).toMatchObject({
      status: "receiving",
      nextSeq: 10,
    });
    expect(await download(user, session.id)).toHaveLength(10);
  });

  test("an open session counts on the leaderboard and earns nothing; End earlier takes off what it cuts", async () => {
    const user = await server.signIn();
    const lap = ride({ start: MORNING });
    const { records } = await upload(user, whileOpen(lap), 200);
    expect(records).toMatchObject({ tours: [{ status: "active" }], medals: [], certificates: [], coupons: [] });
    expect(await boardKm(user)).toBe(km(lap));

    const cut = cutAt(lap, lap.points[290].timeMs);
    const reply = await user.call("uploadSession", { body: batchOf(cut, lap.pointCount) });
    expect(reply.records.medals.map(({ medalId }) => medalId).sort()).toEqual(["velence-1", "velence-2"]);
    expect(reply.records.certificates).toEqual([]);
    expect(await download(user, lap.id)).toEqual(cut.points);
    expect(await boardKm(user)).toBe(km(cut));
  });

  test("a discarded session is gone, and no retry revives it, even one that overtakes its first upload", async () => {
    const user = await server.signIn();
    const [seen, unseen] = [ride({ start: MORNING, lengthM: 4000 }), ride({ start: NOON, lengthM: 4000 })];
    await upload(user, whileOpen(seen));
    for (const session of [seen, unseen, seen]) {
      await user.call("discardSession", { params: session });
      expect((await upload(user, session)).status).toBe("discarded");
    }
    const records = await restore(user);
    expect(records).toMatchObject({ tours: [{ coveredKm: 0 }], sessions: [], medals: [] });
    expect(records.discardedSessionIds.sort()).toEqual([seen.id, unseen.id].sort());
    expect(await boardKm(user)).toBe(0);
  });

  test("each refusal names its cause, stores nothing and blocks no other session", async () => {
    const user = await server.signIn(null);
    const session = ride({ start: MORNING, lengthM: 1000 });
    const refusalOf = async (body) => (await user.send("uploadSession", { body })).body.code;
    const ahead = (ms) => session.points.map((point) => ({ ...point, timeMs: server.nowMs + ms }));
    expect(await refusalOf(session)).toBe("profile_required");
    await user.call("updateMe", { body: { displayName: "Anna" } });
    expect(await refusalOf({ ...session, points: ahead(300_001) })).toBe("fix_in_future");
    expect(await refusalOf({ ...session, pointCount: 100_001 })).toBe("too_many_points");
    expect(await refusalOf({ ...session, points: [] })).toBe("points_missing");
    expect(await restore(user)).toMatchObject({ tours: [], sessions: [] });

    await upload(user, whileOpen(session));
    expect(await refusalOf({ ...session, points: ahead(0) })).toBe("session_conflict");
    expect(await refusalOf({ ...session, tour: { ...session.tour, mode: "walk" } })).toBe("session_conflict");
    await upload(user, session);
    expect(await refusalOf({ ...session, id: randomUUID(), points: ahead(300_000) })).toBeUndefined();
  });
});

describe("tours", () => {
  test("two phones' tours merge at once, their coverage unites, and the old id goes on working", async () => {
    const user = await server.signIn();
    const first = ride({ start: MORNING, lengthM: 12_000 });
    const second = ride({ start: NOON, fromM: 11_000, lengthM: 8000 });
    const replies = await Promise.all([upload(user, first, 100), upload(user, second, 100)]);
    const survivor = replies[0].tourId;
    expect(replies[1].tourId).toBe(survivor);

    const merged = [first.tour, second.tour].find(({ id }) => id !== survivor)!;
    const third = ride({ start: "2027-06-16T14:00:00Z", tour: merged, fromM: 18_000, lengthM: 14_000 });
    const { tourId, records } = await upload(user, third);
    const measurements = [first, second, third].map(measured);
    const onPhone = evaluateTour({ lake: BUNDLED_LAKES.velence, mode: "bike", name: "Anna", measurements });
    expect(tourId).toBe(survivor);
    expect(records.tours).toMatchObject([
      { status: "completed", mergedIds: [merged.id], coveredKm: onPhone.coveredKm },
    ]);
    expect(records.certificates.map(({ facts }) => facts)).toEqual([onPhone.certificate]);
  });

  test("an abandoned tour is not merged into, whether the server hears of it by the call or by an upload", async () => {
    const user = await server.signIn();
    const first = ride({ start: MORNING, lengthM: 1000 });
    await upload(user, first);
    for (let retry = 0; retry < 2; retry++) {
      expect((await user.call("abandonTour", { params: first.tour })).tours).toMatchObject([{ status: "abandoned" }]);
    }
    const current = ride({ start: NOON, lengthM: 1000 });
    const neverSent = ride({ start: "2027-06-16T09:00:00Z", tour: { ...newTour(), abandoned: true }, lengthM: 1000 });
    expect((await user.send("abandonTour", { params: neverSent.tour })).status).toBe(404);
    for (const session of [current, neverSent]) expect((await upload(user, session)).tourId).toBe(session.tour.id);
    const active = (await restore(user)).tours.filter(({ status }) => status === "active");
    expect(active).toMatchObject([{ id: current.tour.id }]);
  });
});

describe("restoring", () => {
  test("a reinstall closes the session that was half uploaded; if the old phone returns, it adds the rest", async () => {
    const user = await server.signIn();
    const session = ride({ start: MORNING, lengthM: 8000 });
    await user.call("uploadSession", { body: batchOf(session, 0, 150) });
    expect((await restore(user)).sessions).toMatchObject([{ id: session.id, state: "paused" }]);

    const closed = await user.call("closeSession", { params: session });
    const measurement = measured(whileOpen(session, 150));
    expect(closed.sessions).toMatchObject([{ state: "finished", endedAtMs: session.points[149].timeMs, measurement }]);
    expect(closed.medals).toHaveLength(1);
    expect(await user.call("closeSession", { params: session })).toEqual(closed);

    const { records } = await user.call("uploadSession", { body: batchOf(session, 150) });
    expect(records.sessions[0].measurement).toEqual(measured(session));
    expect(await boardKm(user)).toBe(km(session));
  });

  test("a pull comes in pages that stand alone, and then brings only what changed", async () => {
    const user = await server.signIn();
    const tour = newTour();
    const sessions = Array.from({ length: 52 }, (_, index) =>
      ride({ start: Date.parse(MORNING) + index * 60_000, tour, lengthM: 50 }),
    );
    for (const session of sessions) await upload(user, session);

    const first = await user.call("pull", { query: {} });
    expect([first.records.sessions.length, first.records.tours.length, first.more]).toEqual([50, 1, true]);
    const second = await user.call("pull", { query: { since: first.cursor } });
    expect([second.records.sessions.length, second.more]).toEqual([2, false]);

    await user.call("abandonTour", { params: tour });
    const third = await user.call("pull", { query: { since: second.cursor } });
    expect(third.records).toMatchObject({ sessions: [], tours: [{ status: "abandoned" }] });
    expect(Object.values((await user.call("pull", { query: { since: third.cursor } })).records).flat()).toEqual([]);
  });

  test("a long track comes back whole, in pages", async () => {
    const user = await server.signIn();
    const session = ride({ start: MORNING, lengthM: 60_000, intervalSeconds: 1 });
    await upload(user, session, 3001);
    const page = await user.call("getTrack", { params: session, query: { fromSeq: 3000 } });
    expect([page.points.length, page.points[0].seq, page.nextSeq]).toEqual([5000, 3000, 8000]);
    expect(JSON.stringify((await download(user, session.id)).map(({ lat }) => lat))).toBe(
      JSON.stringify(session.points.map(({ lat }) => lat)),
    );
  });
});
