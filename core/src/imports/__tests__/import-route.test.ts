import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { describeRouteChange, readLines, withImportedRoute, withOtherWay } from "..";
import { writeRouteGpx } from "../../files";
import { offsetBy } from "../../geo";
import { BUNDLED_LAKE_VERSIONS, BUNDLED_LAKES, routeOf, snapToRoute } from "../../lakes";
import { progressOf } from "../../progress";
import { pathAlongRoute, simulateFixes } from "../../simulation";
import { measureFixes } from "../../tracking";

const { tisza } = BUNDLED_LAKES;
/** Its first route, which no release changes: the cases below are cut to the metre from that line. */
const velence = BUNDLED_LAKE_VERSIONS.find(({ id }) => id === "velence")!;
const LAP_M = routeOf(velence).stepCount * routeOf(velence).stepM;
const along = (fromM, lengthM, backwards = false) => pathAlongRoute(velence, { fromM, lengthM, backwards });
const lap = along(0, LAP_M);
const pairs = (line) => line.map(({ lat, lon }) => [lon, lat]);
const importOf = (...lines) => withImportedRoute(velence, lines);
const changeBy = (...lines) => describeRouteChange(velence, importOf(...lines).lake);
const feature = (geometry) => ({ type: "Feature", properties: {}, geometry });

describe("a route file", () => {
  const line = [0, 1, 2].map((index) => ({ lat: 47 + index / 100, lon: 18 }));
  const tags = (name) => line.map(({ lat, lon }) => `<${name} lat="${lat}" lon="${lon}"/>`).join("");
  const lineString = { type: "LineString", coordinates: pairs(line).map((pair) => [...pair, 104]) };

  it.each([
    ["a GPX track", `<gpx><trk><trkseg>${tags("trkpt")}</trkseg></trk></gpx>`],
    ["a GPX route", `<gpx><rte>${tags("rtept")}</rte></gpx>`],
    [
      "a Garmin route, whose road lies inside its points",
      `<gpx><rte><rtept lat="47" lon="18"><extensions><gpxx:RoutePointExtension><gpxx:rpt lat="47.01" lon="18"/>
      </gpxx:RoutePointExtension></extensions></rtept><rtept lat="47.02" lon="18"/></rte></gpx>`,
    ],
    ["a bare line", lineString],
    ["a polygon", feature({ type: "Polygon", coordinates: [pairs(line)] })],
    ["a geometry collection", feature({ type: "GeometryCollection", geometries: [lineString] })],
    [
      "a collection with points",
      { type: "FeatureCollection", features: [{ type: "Point", coordinates: [1, 2] }, null, lineString].map(feature) },
    ],
  ])("may be %s", (_, content) => {
    expect(readLines(typeof content === "string" ? content : JSON.stringify(content))).toEqual([line]);
  });

  it.each([
    ["", "is empty"],
    ["lat,lon\n47,18", "neither GPX nor GeoJSON"],
    ['{"type":"LineString","coordinates":[[18,47],', "damaged or cut short"],
    ['{"elements":[]}', "not a GeoJSON feature"],
    ['{"type":"Point","coordinates":[18,47]}', "holds no line"],
    ['{"type":"LineString","coordinates":[[612000,208000]]}', "is not a position"],
  ])("names what is wrong with %j", (text, cause) => expect(() => readLines(text)).toThrow(cause));

  it.each([
    `<gpx><rte><rtept lat="" lon=""/>${tags("rtept")}</rte></gpx>`,
    JSON.stringify({ type: "LineString", coordinates: [[null, null], ...pairs(line)] }),
  ])("may have an empty position, which is noted (%#)", (text) => {
    const notes = [];
    expect(readLines(text, (note) => notes.push(note))).toEqual([line]);
    expect(notes).toEqual(["Skipped 1 point without a position."]);
  });

  it("is parsed feature by feature, whatever its texts hold", () => {
    const text = fc.string({ unit: fc.constantFrom(...'[]{},:\\"a', '"features"') });
    fc.assert(
      fc.property(text, fc.jsonValue(), fc.nat(2), (name, extra, indent) => {
        const one = { ...feature(lineString), properties: { name, features: [extra] } };
        const collection = { name, other: [extra], features: [one, one], bbox: [1, 2], type: "FeatureCollection" };
        expect(readLines(JSON.stringify(collection, null, indent))).toEqual([line, line]);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ["levels of nesting", "", "["],
    ["lists or coordinates", "[", "[],"],
    ["values", "[", "1,"],
    ["objects and keys", "[", "{},"],
    ["features", '{"features":[', "{},"],
    ["characters in one text", '["', "a"],
  ])("is refused before it is parsed if it has too many %s", (what, head, item) => {
    expect(() => readLines(head + item.repeat(8_000_001))).toThrow(new RegExp(`more than [\\d,]+ ${what}`));
  });
});

describe("an imported route", () => {
  it("has the usual corridor throughout, and tells how far it moved", () => {
    const { lake } = importOf(lap.map((point) => offsetBy(point, 100, 0)));
    expect(new Set(lake.waypoints.map(({ corridorM, approximate }) => `${corridorM} ${approximate}`))).toEqual(
      new Set(["150 false"]),
    );
    expect(describeRouteChange(velence, lake)).toMatchObject({
      lengthM: expect.closeTo(LAP_M, -2),
      greatestMoveM: expect.closeTo(100, -1),
      widenedM: 0,
    });
  });

  it("is closed over a gap of up to 500 m, and no more", () => {
    expect(importOf(along(1500, LAP_M - 490)).gapM).toBeCloseTo(490, -1);
    expect(() => importOf(along(1500, LAP_M - 520))).toThrow(/the line is open: it ends at 47\.\d+, 18\.\d+, 0\.52 km/);
  });

  it("loses the part that ran on past its start", () => {
    expect(changeBy(along(1000, LAP_M + 450)).lengthM).toBeCloseTo(LAP_M, -2);
  });

  it("is put together from pieces in any order and direction", () => {
    const order = fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 });
    fc.assert(
      fc.property(order, fc.nat(63), (pieces, flips) => {
        const lines = pieces.map((at) => along((at * LAP_M) / 6, LAP_M / 6));
        const change = changeBy(...lines.map((line, at) => ((flips >> at) & 1 ? line.toReversed() : line)));
        expect(change.greatestMoveM).toBeLessThan(15);
      }),
      { seed: 1, numRuns: 8 },
    );
  });

  const centre = { lat: 47.21, lon: 18.59 };
  const scaled = (by) =>
    lap.map(({ lat, lon }) => ({
      lat: centre.lat + (lat - centre.lat) * by,
      lon: centre.lon + (lon - centre.lon) * by,
    }));

  it.each([0.91, 1.09])("may be %f times as long", (by) => {
    expect(changeBy(scaled(by)).lengthM / LAP_M).toBeCloseTo(by, 2);
  });

  it.each([
    ["another lake's", [pathAlongRoute(tisza)], "belongs to Tisza, not to Velence"],
    ["swapped", [lap.map(({ lat, lon }) => ({ lat: lon, lon: lat }))], "latitudes and longitudes are swapped"],
    ["too short", [scaled(0.88)], "% less than Velence's stated 28.9 km"],
    ["too long", [scaled(1.11)], "% more than Velence's stated 28.9 km"],
    ["broken in the middle", [along(0, 9000), along(11_000, LAP_M - 11_000)], "from its next piece"],
    [
      "run three times over for a while",
      [along(0, 12_000), along(12_000, 1350, true), along(10_650, LAP_M - 10_650)],
      "runs over itself near",
    ],
    ["a lap that runs on for 1.5 km", [[...lap, ...along(10, 1480)]], "runs over itself near"],
    ["there and back on one shore", [along(0, LAP_M / 2), along(LAP_M / 2, LAP_M / 2, true)], "does not go round"],
  ])("is refused when it is %s", (_, lines, cause) => expect(() => importOf(...lines)).toThrow(cause));
});

describe("another way", () => {
  const { lake } = importOf(lap);
  const [leaves, rejoins] = [along(7000, 1)[0], along(9000, 1)[0]];
  // It goes too far for a side way.
  const diversion = [leaves, offsetBy(leaves, 1250, -500), offsetBy(rejoins, 350, -300), rejoins];
  const completes = (on) => {
    const path = [...along(0, 7000), ...diversion, ...along(9000, LAP_M - 9000)];
    const fixes = simulateFixes({ path, speedKmh: 20, startMs: 0 });
    return progressOf(on, measureFixes(fixes, { mode: "bike", route: routeOf(on) }).coverage).completed;
  };

  it("lets those who take it finish, and widens nothing else", () => {
    const widened = withOtherWay(lake, [diversion]);
    expect([completes(lake), completes(widened)]).toEqual([false, true]);
    const { widenedM, widestCorridorM } = describeRouteChange(lake, widened);
    expect(widenedM).toBeLessThan(2400);
    expect(widestCorridorM).toBeLessThan(1400);
    expect(snapToRoute(routeOf(widened), offsetBy(along(1500, 1)[0], 250, 0))).toBeNull();
  });

  it("is refused when it strays too far", () => {
    expect(() => withOtherWay(lake, [[...lap, offsetBy(leaves, 4000, 0)]])).toThrow("too far for a corridor");
  });
});

describe("a route that the app exports", () => {
  it.each(Object.values(BUNDLED_LAKES))("reads back as $id's closed ring, and credits its source", (lake) => {
    const gpx = writeRouteGpx(lake, "Tó <&>");
    expect(readLines(gpx).map(pairs)).toEqual([pairs([...lake.waypoints, lake.waypoints[0]])]);
    expect(gpx).toContain(`<src>${lake.credits.route}</src>`);
  });
});
