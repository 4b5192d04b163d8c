import { describe, expect, it } from "vitest";
import { readPartners, readPlaces } from "..";
import { BUNDLED_LAKES } from "../../lakes";

const placesOf = (text) => readPlaces(text, BUNDLED_LAKES.velence);

describe("places from CSV", () => {
  const HEADER = "name,category,lat,lon,address,position";
  const CSV = `${HEADER}\n"Nádas ""Kert"", terasz",restaurant,47.2,18.61,"Agárd, Tópart u. 1.",\nSzabadstrand,beach,47.23,18.65,,town\n`;

  it("are read", () => {
    expect(placesOf(CSV).places).toEqual([
      {
        id: "restaurant-nadaskertterasz-1",
        name: 'Nádas "Kert", terasz',
        category: "restaurant",
        lat: 47.2,
        lon: 18.61,
        address: "Agárd, Tópart u. 1.",
        position: "exact",
      },
      {
        id: "beach-szabadstrand-2",
        name: "Szabadstrand",
        category: "beach",
        lat: 47.23,
        lon: 18.65,
        address: null,
        position: "town",
      },
    ]);
  });

  it("are the same from a Hungarian spreadsheet", () => {
    const rows = [
      "\uFEFFHelyek, 2027;;;;;",
      ";;;;;",
      "Név;Kategória;Cím;Szélesség;Hosszúság;Pozíció",
      '"Nádas ""Kert"", terasz";Étterem;"Agárd,\r\nTópart u. 1.";47,2;18,61;',
      ";;;;;",
      "Szabadstrand ;STRAND;;47,23;18,65;település",
    ];
    expect(placesOf(rows.join("\r\n").normalize("NFD"))).toEqual(placesOf(CSV));
  });

  it("are the same under longer headers", () => {
    expect(placesOf(CSV.replace("lat,lon", "GPS latitude (degrees),Hosszúság (WGS 84)"))).toEqual(placesOf(CSV));
  });

  it("leave out repeats and another lake's rows, and count them", () => {
    const rows = [
      "lake,name,category,lat,lon",
      "velence,A,sight,47.2,18.6",
      "Velencei-tó,A,sight,47.2,18.6",
      "tisza,B,sight,47.6,20.7",
    ];
    expect(placesOf(rows.join("\n"))).toMatchObject({
      places: [{ name: "A" }],
      skipped: { repeated: 1, "of another lake": 1 },
    });
  });

  it.each([
    ["", "holds no place for Velence"],
    ["A,hotel,47.2,18.6", 'line 2: the category "hotel" is not known. Use one of: restaurant, beach, sight'],
    [",beach,47.2,18.6", "line 2: the name is missing"],
    ["A,beach,18.6,47.2", "latitude and longitude are swapped"],
    ["A,beach,46.9,18.05", "km from Velence"],
    ["A,beach,47.2,18.6,Agárd, Fő u. 1.", 'the position "Fő u. 1." is not known'],
    [`${"A".repeat(201)},beach,47.2,18.6`, "longer than 200 characters"],
    [Array.from({ length: 10_001 }, (_, at) => `P${at},beach,47.2,18.6`).join("\n"), "more than 10000 places"],
  ])("name what is wrong (%#)", (rows, cause) => expect(() => placesOf(`${HEADER}\n${rows}`)).toThrow(cause));
});

it("places from OpenStreetMap are sorted into categories, with areas pinned at their middle", () => {
  const point = { type: "Point", coordinates: [18.6, 47.2] };
  const area = {
    type: "Polygon",
    coordinates: [
      [
        [18.6, 47.2],
        [18.62, 47.2],
        [18.62, 47.21],
        [18.6, 47.2],
      ],
    ],
  };
  const features = [
    [
      point,
      { amenity: "restaurant", name: "Csárda", "addr:postcode": 2484, "addr:city": "Agárd", "addr:street": "Fő utca" },
    ],
    [area, { tags: { leisure: "beach_resort", name: "Strand" } }],
    [point, { tourism: "viewpoint" }],
    [point, { shop: "bakery", name: "Pékség" }],
    [
      { type: "Point", coordinates: [19.04, 47.5] },
      { historic: "castle", name: "Vár" },
    ],
  ].map(([geometry, properties]) => ({ type: "Feature", geometry, properties }));
  const { places, skipped, credit } = placesOf(JSON.stringify({ type: "FeatureCollection", features }));
  expect(places).toMatchObject([
    { name: "Csárda", category: "restaurant", address: "2484 Agárd, Fő utca", position: "exact", lat: 47.2, lon: 18.6 },
    { name: "Strand", category: "beach", address: null, position: "approximate", lon: expect.closeTo(18.61, 6) },
  ]);
  expect(Object.values(skipped)).toEqual([2, 1]);
  expect(credit).toContain("OpenStreetMap");
});

describe("places from GeoJSON", () => {
  const collection = (...entries) =>
    JSON.stringify({
      type: "FeatureCollection",
      features: entries.map(([properties, coordinates = [18.6, 47.2]]) => ({
        type: "Feature",
        properties,
        geometry: { type: "Point", coordinates },
      })),
    });

  it.each([
    { name: "A", category: "Beach", address: "Agárd", position: "town" },
    { name: "A", category: "strand", address: "Agárd", position: "Town", amenity: "cafe" },
    { Név: "A", KATEGÓRIA: " Strand ", Cím: "Agárd", Pozíció: "település" },
    { Name: "A", type: "node", tags: { natural: "Beach" }, Address: "Agárd", position: "town" },
  ])("take the words of a CSV file: %j", (properties) => {
    const csv = "name,category,lat,lon,address,position\nA,beach,47.2,18.6,Agárd,town";
    expect(placesOf(collection([properties])).places).toEqual(placesOf(csv).places);
  });

  it("are left out with the reason if their position is empty or swapped", () => {
    const beach = { name: "A", category: "beach" };
    expect(placesOf(collection([beach], [beach, []], [beach, [47.2, 18.6]])).skipped).toEqual({
      "without a position": 1,
      "with latitude and longitude swapped": 1,
    });
  });
});

describe("partners", () => {
  const partnersOf = (...rows) => readPartners(["name;address;lat;lon;challenge;offer", ...rows].join("\n"));
  const chosen = (...rows) =>
    Object.fromEntries(
      partnersOf(...rows).partners.map((each) => [each.challengeId, each.locations.map(({ name }) => name).join("")]),
    );
  const [AGARD, SIOFOK] = ["Agárd;47,19;18,59", "Siófok;46,90;18,05"];

  it("take the challenge that their row names", () => {
    expect(chosen(`A;${AGARD};Velencei-tó`, `A;${AGARD};distance`, `B;${SIOFOK};distance`)).toEqual({
      "complete-velence": "A",
      "distance-100": "AB",
    });
  });

  it("that name none take their lake's and the distance challenge, unless other rows name those", () => {
    const rows = [`A;${AGARD}`, `B;${SIOFOK}`, `C;${SIOFOK}`];
    expect(chosen(...rows)).toEqual({ "complete-velence": "A", "distance-100": "ABC", "complete-balaton": "BC" });
    expect(partnersOf(...rows).unusedRows).toBe(0);
    rows.push(`D;${SIOFOK};balaton`, `D;${SIOFOK};distance`);
    expect(chosen(...rows)).toEqual({ "complete-velence": "A", "distance-100": "D", "complete-balaton": "D" });
    expect(partnersOf(...rows).unusedRows).toBe(2);
  });

  it("have the offer that any of their rows gives", () => {
    const rows = [`A;${AGARD};velence;-`, `B;${AGARD};velence;2 gombóc`, `C;${AGARD};velence;2 Gombóc.`, `D;${SIOFOK}`];
    expect(partnersOf(...rows).partners.map(({ challengeId, offer }) => [challengeId, offer])).toEqual([
      ["complete-balaton", null],
      ["complete-velence", "2 gombóc"],
      ["distance-100", null],
    ]);
  });

  it("have each location once, and 100 at most", () => {
    const rows = Array.from({ length: 103 }, (_, at) => `A${Math.max(at, 1)};${AGARD};velence`);
    const { partners, unusedRows } = partnersOf(...rows);
    expect([partners[0].locations.length, partners[0].locations.at(-1)!.name, unusedRows]).toEqual([100, "A100", 3]);
  });

  it.each([
    [[], "a header but no partners"],
    [["A;;47,19;18,59"], "line 2: the address is missing"],
    [[`A;${AGARD};velence;1 gombóc`, `B;${AGARD};velence;2 gombóc`], 'velence is given two offers, "1 gombóc" and "2'],
    [[`A;${AGARD};fertő`], 'the challenge "fertő" is not known'],
    [["A;Szeged;46,25;20,15"], "from the nearest lake"],
  ])("name what is wrong (%#)", (rows, cause) => expect(() => partnersOf(...rows)).toThrow(cause));
});
