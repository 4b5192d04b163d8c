import { RECEPTION } from "@lake-trail/core/simulation";
import { segmentAt } from "@lake-trail/core/tracking";
import { alongRoute, finished, idle, launchRecorder, newPhone, rows, wait } from "@test/app";
import { deliver } from "@test/fakes/gps";
import { killApp, phone } from "@test/fakes/phone";
import { cleanReplay, storedMeasurement } from "@test/stored-session";
import fc from "fast-check";

const batchPlan = fc.record({
  size: fc.integer({ min: 1, max: 60 }),
  /** How many later batches overtake it. */
  lateBy: fc.oneof({ weight: 2, arbitrary: fc.constant(0) }, fc.integer({ min: 1, max: 8 })),
  repeatedAfter: fc.option(fc.nat(6), { freq: 2 }),
  backwards: fc.boolean(),
  mishap: fc.constantFrom("none", "none", "none", "none", "none", "none", "none", "failure", "kill", "pause"),
  /** At which of its statements a failure or a kill strikes. */
  statement: fc.nat(9),
});

function deliveries(fixes, plans) {
  const queue = [];
  for (let at = 0, from = 0; from < fixes.length; from += plans[at++ % plans.length].size) {
    const plan = plans[at % plans.length];
    const batch = fixes.slice(from, from + plan.size);
    if (plan.backwards) batch.reverse();
    queue.push({ ...plan, batch, turn: at + plan.lateBy });
    if (plan.repeatedAfter !== null) queue.push({ batch, mishap: "none", turn: at + plan.repeatedAfter });
  }
  return queue.sort((a, b) => a.turn - b.turn);
}

const storedTimes = () => rows("select time_ms from fixes order by seq").map((row) => row.time_ms);

async function record(seed, plans) {
  newPhone(seed % 2 ? "android" : "ios");
  let app = await launchRecorder();
  await app.startRecording({ lakeId: "velence", mode: "walk" });
  const stops = [{ atM: 300, seconds: 90 }];
  const fixes = alongRoute({ lengthM: 900, seed, stops, reception: RECEPTION.pocket }).map((fix, at) =>
    at % 97 === 50 ? { ...fix, lat: fix.lat + 0.02 } : at % 31 === 7 ? { ...fix, accuracyM: 80 } : fix,
  );

  const acknowledged = new Set<number>();
  let stored: number[] = [];
  for (const { batch, mishap, statement } of deliveries(fixes, plans)) {
    jest.setSystemTime(Math.max(Date.now(), ...batch.map((fix) => fix.timeMs)));
    let left = statement;
    phone.sqlite.before = (sql) => {
      if (sql === "ROLLBACK" || left-- !== 0) return;
      if (mishap === "kill") killApp();
      if (mishap === "failure") throw new Error("disk I/O error");
    };
    if (mishap === "kill") {
      void deliver(batch);
      await idle();
      phone.sqlite.before = null;
      app = await launchRecorder();
    } else {
      await finished(deliver(batch));
      phone.sqlite.before = null;
      for (const fix of batch) acknowledged.add(fix.timeMs);
    }
    if (mishap === "pause") {
      await app.pauseRecording();
      await wait(8000);
    }
    await app.resumeRecording();

    expect(storedTimes().slice(0, stored.length)).toEqual(stored);
    stored = storedTimes();
  }
  await app.finish();

  const pauses = rows("select from_ms fromMs, to_ms toMs from pauses");
  const owed = [...acknowledged].filter((timeMs) => segmentAt(timeMs, pauses) !== null);
  const held = new Set(storedTimes());
  expect(owed.filter((timeMs) => !held.has(timeMs))).toEqual([]);
  expect(rows("select point_count from sessions")[0].point_count).toBe(held.size);
  expect(storedMeasurement()).toEqual(cleanReplay());
}

test("whatever the batching, order, repeats, failures and kills, no fix is lost and the totals equal a clean replay", () =>
  fc.assert(fc.asyncProperty(fc.nat(1000), fc.array(batchPlan, { minLength: 25, maxLength: 40 }), record), {
    seed: 20270106,
    numRuns: Number(process.env.PROPERTY_RUNS ?? 8),
    endOnFailure: true,
  }));
