// The operator imports a real ride round Balaton as its route, while a phone is half-way round on the bundled one.
import { type LatLon, metresBetween } from "@lake-trail/core/geo";
import { readLines, withImportedRoute } from "@lake-trail/core/imports";
import { BUNDLED_LAKES } from "@lake-trail/core/lakes";
import { pathAlongRoute, simulateFixes } from "@lake-trail/core/simulation";
import { serverForTests } from "@test/api/servers";
import { newPhone, rows, travel } from "@test/app";
import { setOnline } from "@test/fakes/phone";
import { expectInStep, launchOnline, onPhone } from "@test/online-app";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

const SHARED_RIDE = join(__dirname, "../../../../../../shared/lakes/rides/balaton-ride.csv");
const { balaton } = BUNDLED_LAKES;

function rideAsGpx() {
  const points = readFileSync(SHARED_RIDE, "utf8").trim().split("\n").slice(1);
  const tags = points.map((row) => row.split(",")).map(([lat, lon]) => `<trkpt lat="${lat}" lon="${lon}"/>`);
  return `<gpx><trk><trkseg>${tags.join("")}</trkseg></trk></gpx>`;
}

/** From the point of `ring` nearest to `from`, the way round that does not pass `behind`, to the one nearest to `to`. */
function arcOf(ring: LatLon[], from: LatLon, to: LatLon, behind: LatLon) {
  const [first, last, back] = [from, to, behind].map((point) => {
    const distances = ring.map((other) => metresBetween(point, other));
    return distances.indexOf(Math.min(...distances));
  });
  const onwards = (a, b) => (a <= b ? ring.slice(a, b + 1) : [...ring.slice(a), ...ring.slice(0, b + 1)]);
  return onwards(first, last).includes(ring[back]) ? onwards(last, first).reverse() : onwards(first, last);
}

(existsSync(SHARED_RIDE) ? describe : describe.skip)("a route imported in mid-tour", () => {
  const server = serverForTests();

  test.each(["synced", "finished, unsynced", "running"])(
    "keeps a %s session's kilometres, and the tour completes",
    async (state) => {
      const imported = withImportedRoute(balaton, readLines(rideAsGpx())).lake;
      newPhone();
      await server.publishRoute(balaton);
      const app = await launchOnline(server);
      const email = await app.signInAs();
      const cycle = async (path: LatLon[]) => {
        await app.startRecording({ lakeId: "balaton", mode: "bike" });
        await travel(simulateFixes({ path, speedKmh: 20, intervalSeconds: 15, startMs: Date.now() + 1000 }), 500);
      };
      const shownKm = () => app.shown("liveProgress")?.coveredKm ?? rows("select covered_km from tours")[0].covered_km;

      const lap = pathAlongRoute(imported);
      const firstHalf = lap.slice(0, lap.length * 0.55);
      setOnline(state === "synced");
      await cycle(firstHalf);
      if (state !== "running") await app.finish();
      await app.quiet();
      const beforeKm = shownKm();
      expect(beforeKm).toBeGreaterThan(100);

      await server.publishRoute(imported);
      setOnline(true);
      await app.sync();
      await app.quiet();
      expect(app.store.get(require("@/atoms/app").lakesAtom).balaton.waypoints).toEqual(imported.waypoints);
      expect(Math.abs(shownKm() - beforeKm)).toBeLessThan(balaton.routeLengthKm * 0.03);

      await cycle(arcOf(pathAlongRoute(imported), firstHalf.at(-1)!, firstHalf[0], firstHalf.at(-1000)!));
      await app.finish();
      expect(onPhone(app.currentUserId()).tours).toMatchObject([{ status: "completed" }]);
      await app.quiet();
      const { certificates, medals } = await expectInStep(server, email);
      expect([certificates.map(({ serial }) => serial.slice(0, 4)), medals.length]).toEqual([["BAL-"], 5]);
    },
  );
});
