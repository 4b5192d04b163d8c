import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { FileError, readTrack, writeGpx } from "..";
import { BUNDLED_LAKES } from "../../lakes";
import { pathAlongRoute, RECEPTION, simulateFixes } from "../../simulation";
import { measureFixes } from "../../tracking";
import { PIECE_LENGTH } from "../csv-rows";

const START_MS = Date.parse("2027-06-30T08:15:00Z");
const FIXES = [
  { timeMs: START_MS, lat: 47.21, lon: 18.53, accuracyM: 4.5, speedMps: 1.25, segment: 0 },
  { timeMs: START_MS + 1000, lat: 47.22, lon: 18.54, accuracyM: 5, speedMps: null, segment: 0 },
  { timeMs: START_MS + 9500, lat: 47.23, lon: 18.55, accuracyM: 1250.5, speedMps: 0, segment: 1 },
];
const CSV = `t_ms,lat,lon,accuracy_m,speed_mps,segment
1814343300000,47.21,18.53,4.5,1.25,0
1814343301000,47.22,18.54,,,0
1814343309500,47.23,18.55,1250.5,0,1
`;
const GPX = `<?xml version="1.0"?>
<gpx xmlns="http://www.topografix.com/GPX/1/1"><metadata><time>2020-01-01T00:00:00Z</time></metadata>
<wpt lat="1" lon="1"><time>2020-01-01T00:00:00Z</time></wpt>
<trk><trkseg>
<trkpt lat="47.21" lon="18.53"><time>2027-06-30T08:15:00Z</time><extensions><x:accuracy>4.5</x:accuracy><x:speed>1.25</x:speed></extensions></trkpt>
<trkpt lat="47.22" lon="18.54"><time>2027-06-30T08:15:01Z</time><hdop>0.8</hdop></trkpt>
</trkseg><trkseg>
<trkpt lat="47.23" lon="18.55"><time>2027-06-30T08:15:09.500Z</time><speed>0</speed><extensions><x:accuracy>1250.5</x:accuracy></extensions></trkpt>
</trkseg></trk></gpx>
`;
const hungarian = (csv) => csv.replaceAll(",", ";").replaceAll(".", ",");
const causeOf = (text) => {
  try {
    readTrack(text);
  } catch (error) {
    if (error instanceof FileError) return error.message;
    throw error;
  }
};

describe.each([
  ["CSV", CSV],
  ["GPX", GPX],
])("a %s track", (_, text) => {
  it.each([
    ["as it is", text],
    ["with Windows line ends", text.replaceAll("\n", "\r\n")],
    ["with old Mac line ends", text.replaceAll("\n", "\r")],
    ["with a byte-order mark", `\uFEFF${text}`],
    ["with blank lines", `\n${text.replaceAll("\n", "\n\n")}`],
    ["without its last line end", text.trimEnd()],
  ])("is read %s", (_, variant) => expect(readTrack(variant)).toEqual(FIXES));
});

it.each([
  ["semicolons and decimal commas", hungarian(CSV)],
  ["tabs", CSV.replaceAll(",", "\t")],
  ["quoted decimal commas", CSV.replace(/(\d+)\.(\d+)/g, '"$1,$2"')],
  ["spaces round the cells", CSV.replaceAll(",", " , ")],
  ["a title and empty rows", hungarian(`sep=,\nVasárnapi séta,,,,,\n,,,,,\n${CSV},,,,,\n`)],
  ["other headers", CSV.replace(/.*/, "Timestamp,Latitude,LONGITUDE,Accuracy (m),Speed (m/s),Segment")],
  ["Hungarian headers", CSV.replace(/.*/, "Idő,Szélesség,Hosszúság,Pontosság,speed,Szakasz")],
  ["the header repeated", CSV.replace("1814343309500", `${CSV.split("\n")[0]}\n$&`)],
  ["thousands separators", hungarian(CSV).replace("1250,5", "1 250,5").replace("1814343301000", "1 814 343 301 000")],
  ["a row without a position", `${CSV}1814343310000,,,,,1\n`],
])("a CSV track is read with %s", (_, variant) => expect(readTrack(variant)).toEqual(FIXES));

it.each([
  ["prefixed elements", GPX.replace(/<(\/?)(?![?/]|x:)/g, "<$1g:")],
  ["a track for each segment", GPX.replace("</trkseg><trkseg>", "</trkseg></trk><trk><trkseg>")],
  ["a planned route beside the track", GPX.replace("<trk>", '<rte><rtept lat="2" lon="2"/></rte><trk>')],
  ["times in CDATA and spaces", GPX.replace(/<time>(.*?)</g, "<time>\n <![CDATA[$1]]> <")],
])("a GPX track is read with %s", (_, variant) => expect(readTrack(variant)).toEqual(FIXES));

it.each([
  "2027-06-30T10:15:00+02:00",
  "2027-06-30T10:15:00+0200",
  "2027-06-30 10:15:00+02",
  "2027-06-30T03:45:00.000-04:30",
  "2027-06-30t08:15:00z",
  "2027-06-30 08:15:00 UTC",
  "2027-06-30 10:15:00 GMT+2",
  "2027-06-30 10:15:00 CEST",
  "2027-06-30T10:15:00+02:00[Europe/Budapest]",
  "2027-06-30T08:15:00",
  "2027. 06. 30. 8:15:00",
  "2027/06/30 08:15:00,0",
  "20270630T081500Z",
  "1814343300",
  "1.814343300000e12",
])("the time %s is understood", (time) => {
  expect(readTrack(`time;lat;lon\n${time};47;18`)[0].timeMs).toBe(START_MS);
});

it.each([
  [" \n", "the file is empty"],
  ["Dear diary", "no header row"],
  ["lat,lon\n47,18", "no time column"],
  ["t_ms,lat,lon\n", "a header but no positions"],
  ["t_ms,lat,lon,lat\n1,2,3,4", "two lat columns"],
  ["t_ms,lat,lon\n5,47,18\n5,47,19", "all its points have the same time"],
  ["title\n\nt_ms,lat,lon\n1,47,18\n\n2,north,18", 'line 6: the latitude "north" is not a number'],
  ["t_ms,lat,lon\n1,47,21,18,53", "line 2: the row has more cells than the header"],
  ['t_ms,lat,lon\n1,"47,18\n2,47,18', "line 2: a quotation mark is not closed"],
  ["t_ms,lat,lon\n1,4721,1853", "is not a position"],
  ["t_ms,lat,lon\n1.81434E+12,47,18", "has lost its last digits"],
  ['t_ms,lat,lon,accuracy\n1,47.2,18.5,"1,250"', "is ambiguous"],
  ["time,lat,lon\n01/02/2027 08:15:00,47,18", "is not understood"],
  ["time,lat,lon\n2027-02-30T08:15:00Z,47,18", "is not understood"],
  ["time,lat,lon\n46568.34,47,18", "is not understood"],
  ["<kml></kml>", "not GPX"],
  ["<gpx><trk/></gpx>", "no track points"],
  [GPX.slice(0, -30), "line 8: the XML is damaged or cut short"],
  [GPX.replace("18.54", "east"), 'line 6: the longitude "east" is not a number'],
  [GPX.replace(/lon=".*?"/g, 'lon=""'), "no track points with a position"],
  [CSV.replace("lat,lon", "lon,lat"), "its latitudes and longitudes are swapped"],
  [GPX.replace(/lat=(".*?") lon=/g, "lon=$1 lat="), "its latitudes and longitudes are swapped"],
  ["t_ms,lat,lon\n1,-122.4,37.8", "They may be swapped"],
  [CSV.replace("4.5", "4.5 %"), 'the accuracy "4.5 %" is not a number'],
  [CSV.replace("4.5", "4.5 rods"), 'the unit of the accuracy "4.5 rods" is not known'],
  [GPX.replace(/<time>.*?<\/time>/g, ""), "its points have no times"],
  [GPX.replace("<time>2027-06-30T08:15:01Z</time>", ""), "missing at 1 of its 3 points, first at point 2"],
])("a bad track names its cause (%#)", (text, cause) => expect(causeOf(text)).toContain(cause));

describe("a label", () => {
  const csvFix = (headers, cells) => readTrack(`t_ms;lat;lon;${headers}\n1;47;18;${cells}`)[0];
  const gpxFix = (xml) =>
    readTrack(`<gpx><trkpt lat="47" lon="18"><time>2027-06-30T08:15:00Z</time>${xml}</trkpt></gpx>`)[0];

  it.each([
    ["Accuracy (meters)", "12"],
    ["hAcc (m)", "12"],
    ["GPS accuracy", "12"],
    ["locationHorizontalAccuracy(m)", "12"],
    ["Accuracy in metres", "12"],
    ["Vízszintes pontosság [méter]", "12"],
    ["Accuracy (ft)", "39,37"],
    ["accuracy_cm", "1200"],
    ["accuracy_mm", "12000"],
    ["Accuracy", "±12 m"],
    ["Accuracy (m)", "39.37ft"],
    ["Vertical accuracy (m);Speed accuracy;Accuracy (meters);vAcc", "1;2;12;3"],
    ["acc;hAcc", "1;12"],
    ["acc;GPS accuracy (ft)", "1;39.37"],
  ])("gives a CSV track's accuracy as %s: %s", (headers, cells) => {
    expect(csvFix(headers, cells).accuracyM).toBeCloseTo(12, 3);
  });

  it.each([
    "Vertical accuracy (m)",
    "Accuracy (vertical)",
    "GPS altitude accuracy",
    "SpeedAccuracyMps",
    "Bearing accuracy",
    "vAcc",
    "sAcc (m/s)",
    "Accuracy (m/s)",
    "Accuracy (%)",
    "Acc (m/s²)",
    "hdop",
  ])("%s is neither the accuracy nor the speed", (header) => {
    expect(csvFix(header, "99")).toMatchObject({ accuracyM: 5, speedMps: null });
  });

  it.each([
    "<x:gps_accuracy>12</x:gps_accuracy>",
    "<x:AccuracyMeters>12</x:AccuracyMeters>",
    "<x:accuracy_horizontal>12</x:accuracy_horizontal>",
    '<x:hAcc unit="mm">12000</x:hAcc>',
    "<x:accuracy_ft>39.37</x:accuracy_ft>",
    "<vAcc>1</vAcc><speedAccuracy>2</speedAccuracy><acc>3</acc><hAcc>12</hAcc>",
    '<altitude><accuracy>1</accuracy></altitude><accuracy type="vertical">2</accuracy><accuracy>12</accuracy>',
  ])("gives a GPX track's accuracy as %s", (xml) => {
    expect(gpxFix(`<extensions>${xml}</extensions>`).accuracyM).toBeCloseTo(12, 3);
  });

  it("gives the unit of a speed", () => {
    expect(csvFix("GPS Speed (km/h)", "18").speedMps).toBeCloseTo(5);
    expect(csvFix("speed_mph", "10").speedMps).toBeCloseTo(4.4704);
    expect(gpxFix('<speed units="km/h">18</speed>').speedMps).toBeCloseTo(5);
  });

  it.each([
    ["Time (s),Latitude (°),Longitude (°)\n1.5,47,18", 1500],
    ["UnixTimeMillis,LatitudeDegrees,LongitudeDegrees\n1500,47,18", 1500],
    ["GPS time (UTC),GPS Lat (WGS 84),GPS Lon (WGS 84)\n2027-06-30 08:15:00,47,18", START_MS],
    ["time,t_ms,lat,lon\n08:15,1500,47,18", 1500],
    ["gps_time_ms,time,lat,lon\n,1814343300,47,18", START_MS],
  ])("of a time or a position may say more: %j", (text, timeMs) => {
    expect(readTrack(text)).toMatchObject([{ timeMs, lat: 47, lon: 18 }]);
  });
});

describe("notes", () => {
  const ASSUMED = "No accuracy found for 1 of 3 fixes: 5 m assumed.";
  const read = (text) => {
    const notes = [];
    return { fixes: readTrack(text, (note) => notes.push(note)), notes };
  };

  it("are not given for a complete file", () => expect(read(CSV.replace(",,,", ",5,,")).notes).toEqual([]));

  it.each([
    `${CSV}1814343310000,,,,,1\n1814343311000,47.2,,5,,1\n,NaN,#DIV/0!,99,,1`,
    GPX.replace("<trkpt", '<trkpt lat="" lon=""><time/></trkpt><trkpt lat="47.2"/><trkpt lat="NaN" lon="NaN"/>$&'),
  ])("count assumed accuracies and empty positions (%#)", (text) => {
    expect(read(text)).toEqual({ fixes: FIXES, notes: [ASSUMED, "Skipped 3 points without a position."] });
  });
});

it("a long CSV track reads the same wherever the parser's pieces end", () => {
  const rows = '1,47.2,18.5,"a\r\n""b""" \r\n2,47.3,18.6,\r\n';
  for (let shift = 0; shift < rows.length + 20; shift++) {
    const text = `t_ms,lat,lon,note\r\n0,47,18,${"x".repeat(PIECE_LENGTH - shift)}\r\n${rows}`;
    expect(readTrack(text).map(({ timeMs, lon }) => `${timeMs} ${lon}`)).toEqual(["0 18", "1 18.5", "2 18.6"]);
    expect(causeOf(`${text}5,north,18`)).toContain("line 6:");
  }
});

it.each([
  ["levels of nesting", "<gpx>", "<a>"],
  ["attributes in one tag", "<gpx", ' a=""'],
  ["characters in one tag or text", "<gpx>", "&lt;"],
  ["characters in one tag or text", "<gpx><!--", "-a"],
  ["segments", "<gpx>", '<trk><trkpt lat="1" lon="1"/></trk>'],
  ["characters in one row", "t_ms,lat,lon\n", ","],
  ["characters in one row", "t_ms,lat,lon\n", '"\n",'],
])("a track with too many %s is refused: %j, then %j without end", (what, head, item) => {
  expect(causeOf(head + item.repeat(5e6 / item.length))).toMatch(new RegExp(`more than [\\d,]+ ${what}`));
});

it("a damaged track is read or refused, and nothing else", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(CSV, GPX),
      fc.nat(600),
      fc.nat(20),
      fc.string({ maxLength: 4 }),
      (text, at, cut, put) => {
        expect(causeOf(text.slice(0, at) + put + text.slice(at + cut)) ?? "").not.toContain("\n");
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

describe("an exported GPX", () => {
  it("replays to the same figures, with its pauses and useless fixes", () => {
    const path = pathAlongRoute(BUNDLED_LAKES.velence, { lengthM: 1500 });
    const fixes = simulateFixes({ path, speedKmh: 5, startMs: START_MS, reception: RECEPTION.pocket })
      .map((fix, index) => ({
        ...fix,
        segment: index < 500 ? 0 : 1,
        ...(index % 9 === 0 && { lat: 1e-7, accuracyM: null }),
      }))
      .filter((_, index) => index < 500 || index > 600);
    const replayed = readTrack(writeGpx({ name: "Walk", mode: "walk", fixes: fixes.toReversed() }));
    const recorded = measureFixes(fixes, { mode: "walk" });
    expect(recorded.distanceM).toBeGreaterThan(1000);
    expect(measureFixes(replayed, { mode: "walk" })).toEqual(recorded);
  });

  it("keeps any name as text", () => {
    const gpx = writeGpx({ name: 'Tó & </name><trkpt lat="0" lon="0"/>\u0000\ud800', mode: "run", fixes: FIXES });
    expect(readTrack(gpx)).toEqual(FIXES);
    expect(gpx).toContain("<name>Tó &#38; &#60;/name&#62;");
  });
});
