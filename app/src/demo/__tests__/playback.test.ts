import { measureFixes } from "@lake-trail/core/tracking";
import { alongRoute, finished, launchApp, newPhone, rows, START_MS, wait } from "@test/app";
import { phone } from "@test/fakes/phone";
import fc from "fast-check";
import { latestFreeStartMs } from "../simulated-trip";

test("a playback's time overlaps no session, and ends by now", () => {
  const session = fc.tuple(fc.nat(1e6), fc.nat(2e5)).map(([fromMs, lengthMs]) => ({ fromMs, toMs: fromMs + lengthMs }));
  const property = fc.property(fc.array(session), fc.nat(3e5), fc.nat(2e6), (taken, durationMs, nowMs) => {
    const startMs = latestFreeStartMs(taken, durationMs, nowMs);
    expect(startMs + durationMs).toBeLessThanOrEqual(nowMs);
    expect(taken.filter(({ fromMs, toMs }) => fromMs <= startMs + durationMs && toMs >= startMs)).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

test("it takes the latest gap that is long enough", () => {
  const taken = [
    { fromMs: 0, toMs: 10_000 },
    { fromMs: 50_000, toMs: 90_000 },
  ];
  expect(latestFreeStartMs(taken, 5000, 100_000)).toBe(95_000);
  expect(latestFreeStartMs(taken, 20_000, 100_000)).toBe(29_000);
});

test("every fix is recorded, through a pause, a new segment and a night, with location denied", async () => {
  newPhone();
  phone.permissions.foreground = "denied";
  const app = await launchApp();
  const fixes = [
    ...alongRoute({ lengthM: 500 }),
    ...alongRoute({ fromM: 700, lengthM: 300, segment: 1, startMs: START_MS + 500_000 }),
    ...alongRoute({ fromM: 1000, lengthM: 200, segment: 1, startMs: START_MS + 86_400_000 }),
  ];
  await require("../playback").startPlayback({ lakeId: "velence", mode: "walk", fixes, speedUp: 100 });
  for (let step = 0; step < 50; step++) {
    jest.advanceTimersByTime(200);
    if (step === 5) await finished(app.pauseRecording().then(app.resumeRecording));
    await wait(0);
  }
  expect(app.shown("openRecording").state).toBe("paused");
  await app.finish();

  const [session] = rows("select point_count, distance_m, ended_at_ms from sessions");
  expect(session.point_count).toBe(fixes.length);
  expect(session.ended_at_ms).toBe(START_MS);
  expect(Math.abs(session.distance_m - measureFixes(fixes, { mode: "walk" }).distanceM)).toBeLessThan(15);
  expect(phone.prompts).toEqual([]);
});
