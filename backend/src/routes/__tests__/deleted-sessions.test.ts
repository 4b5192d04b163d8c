import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { measured, newTour, restore, ride, upload, whileOpen } from "../../../test/rides";
import { testServer, type TestUser } from "../../../test/server";

const server = testServer();
const boardKm = async (user: TestUser) =>
  (await user.call("getLeaderboard", { query: { lake: "velence" } })).me?.totalKm ?? 0;

/** On a day of June, in a tour that a phone began with it. */
function rideOn(day: number, stretch: { fromM?: number; lengthM?: number } = {}) {
  const start = Date.UTC(2027, 5, day, 5);
  return ride({ start, tour: { ...newTour(), startedAtMs: start }, intervalSeconds: 20, ...stretch });
}

test("a finished session takes its track, kilometres, coverage and date with it, and leaves its medals", async () => {
  const user = await server.signIn();
  const [first, second] = [rideOn(10, { lengthM: 10_000 }), rideOn(11, { fromM: 8000, lengthM: 10_000 })];
  await upload(user, first);
  const { medals } = (await upload(user, second)).records;
  expect((await user.send("discardSession", { params: first })).body.code).toBe("session_conflict");
  const reply = await user.call("discardSession", { params: first, query: { finished: "true" } });
  await user.call("discardSession", { params: first, query: { finished: "true" } });

  const alone = (await upload(await server.signIn(), rideOn(11, { fromM: 8000, lengthM: 10_000 }))).records.tours[0];
  const { coveredKm, movingSeconds, startedAtMs } = alone;
  expect(reply.tours).toMatchObject([{ coveredKm, movingSeconds, startedAtMs }]);
  expect(await restore(user)).toMatchObject({ tours: reply.tours, sessions: [{ id: second.id }], medals });
  expect(await boardKm(user)).toBeCloseTo(measured(second).distanceM / 1000, 1);
  expect((await user.send("getTrack", { params: first, query: {} })).status).toBe(404);
  expect((await upload(user, first)).status).toBe("discarded");

  expect((await upload(user, rideOn(12, { fromM: 18_000, lengthM: 11_500 }))).records.certificates).toEqual([]);
  expect((await upload(user, rideOn(13, { lengthM: 8500 }))).records.certificates).toHaveLength(1);
});

test("a deleted lap keeps its awards, and earns none when it is sent again", async () => {
  const [user, lap] = [await server.signIn(), rideOn(10)];
  const { tours, certificates, coupons } = (await upload(user, lap)).records;
  const reply = await user.call("discardSession", { params: lap, query: { finished: "true" } });
  expect(reply.tours).toMatchObject([{ status: "completed", coveredKm: tours[0].coveredKm }]);
  expect(await boardKm(user)).toBe(0);

  for (const tour of [lap.tour, newTour(), newTour("velence", "run")])
    await upload(user, { ...lap, id: randomUUID(), tour });
  expect([certificates.length, coupons.length]).toEqual([1, 1]);
  expect(await restore(user)).toMatchObject({ certificates, coupons });
  expect(await boardKm(user)).toBeCloseTo(measured(lap).distanceM / 1000, 1);
});

test("a tour that a discard has emptied does not date the next", async () => {
  const [user, mistake, next] = [await server.signIn(), rideOn(1, { lengthM: 500 }), rideOn(10, { lengthM: 500 })];
  await upload(user, whileOpen(mistake));
  await user.call("discardSession", { params: mistake });
  await upload(user, next);
  await upload(user, rideOn(11, { lengthM: 500 }));
  expect((await restore(user)).tours).toMatchObject([{ startedAtMs: next.startedAtMs }]);
});
