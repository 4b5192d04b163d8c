import { noRecords } from "@lake-trail/core/contracts";
import { normalSource } from "@lake-trail/core/simulation";
import { fetchEndpoint } from "@/api/http";
import { batchOf, newTour, ride } from "../../../../../backend/test/rides";
import { toReportedFix } from "../../location/fix-source";

test("a 10-hour ride is sent in under 1 MB, though the phone reports every figure with all its digits", async () => {
  const noise = normalSource(3);
  const session = ride({ start: Date.now(), tour: newTour("balaton"), lengthM: 200_500, intervalSeconds: 1 });
  session.points = session.points.map(({ seq, timeMs, lat: latitude, lon: longitude }) => {
    const coords = { latitude, longitude, accuracy: 8 + noise(), speed: 5.5 + noise() };
    return { seq, ...toReportedFix({ timestamp: timeMs + 10 * noise(), coords }) };
  });
  const reply = { status: "receiving", nextSeq: 0, tourId: session.tour.id, records: noRecords() };
  let bytes = 0;
  globalThis.fetch = (async (_, { body }) => {
    bytes += body.length;
    return { ok: true, json: async () => reply };
  }) as any;

  for (let seq = 0; seq < session.pointCount; seq += 5000)
    await fetchEndpoint("uploadSession", { body: batchOf(session, seq) });
  expect(session.pointCount).toBeGreaterThan(36_000);
  expect(bytes).toBeLessThan(1e6);
});
