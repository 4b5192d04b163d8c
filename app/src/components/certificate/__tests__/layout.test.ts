import { evaluateTour } from "@lake-trail/core/awards";
import { MS_PER_DAY } from "@lake-trail/core/calendar";
import { BUNDLED_LAKES, LAKE_IDS, routeOf } from "@lake-trail/core/lakes";
import fc from "fast-check";
import { readFileSync } from "node:fs";
import { completedTours, printedSum } from "../../../../../core/src/awards/__tests__/tours";
import { SHEET_FORMATS } from "@/constants/certificate";
import { LANGUAGES } from "@/i18n";
import { overlap } from "@/utils/plane";
import { dayColors } from "../layout/day-table";
import { fitName } from "../layout/name-lines";
import { layOutSheet, phrasesOf } from "../layout/sheet-layout";
import { wordingOf } from "../layout/wording";

/** Close to Alegreya on average. The browser tests check the real glyphs. */
const widthOf = ({ text }) => [...text].length * 0.45;

function factsOf({ lakeId = "balaton" as any, days = 1, startShare = 0, firstDayMs = Date.UTC(2027, 4, 1, 8) }) {
  const lake = BUNDLED_LAKES[lakeId];
  const { stepCount } = routeOf(lake);
  const coverage = Array.from({ length: stepCount }, (_, done) => {
    const fromIndex = (done + Math.floor(startShare * stepCount)) % stepCount;
    const fromMs = firstDayMs + Math.floor((done * days) / stepCount) * MS_PER_DAY + done * 1000;
    return { fromIndex, toIndex: fromIndex + 1, fromMs, toMs: fromMs };
  });
  const timeline = Array.from({ length: days + 1 }, (_, done) => ({
    timeMs: done ? firstDayMs + (done - 1) * MS_PER_DAY + stepCount * 1000 : firstDayMs,
    distanceM: (210_450 * done) / days,
    movingSeconds: (151_200 * done) / days,
  }));
  const measurements = [{ coverage, timeline, routeVersion: lake.routeVersion }];
  const { certificate } = evaluateTour({ lake, mode: "walk", name: "Kőszegi-Szűcs Őzike", measurements });
  return certificate!;
}

const worded = (facts, language: any = "en", more = {}) =>
  wordingOf({ facts, serial: null, verifyUrl: null, ...more }, language);

describe("a name", () => {
  const linesOf = (name: string) => fitName(name, 800, widthOf).lines;

  test("keeps every character, in order and within the width", () => {
    const piece = fc.oneof(
      fc.string({ unit: "grapheme", maxLength: 20 }),
      fc.constantFrom(" ", "-", "\u200d", "\u0301"),
    );
    const names = fc.array(piece, { minLength: 1 }).map((pieces) => `A${[...pieces.join("")].slice(0, 79).join("")}`);
    const keepsAll = (name: string) => {
      const { lines, size } = fitName(name.trim(), 800, widthOf);
      expect(lines.join("").replace(/\s/g, "")).toBe(name.replace(/\s/g, ""));
      for (const text of lines) expect(widthOf({ text }) * size).toBeLessThan(800.001);
      expect(size).toBeGreaterThan(20);
    };
    fc.assert(fc.property(names, keepsAll), { seed: 4, numRuns: 300 });
  });

  test("stays on one line while it can, and breaks between words before it breaks one", () => {
    expect(linesOf("Kőszegi-Szűcs Őzike")).toHaveLength(1);
    expect(linesOf("Hubert Blaine Wolfeschlegelstein-Hausenbergerdorff Senior of Philadelphia")).toEqual([
      "Hubert Blaine Wolfeschlegelstein-",
      "Hausenbergerdorff Senior of Philadelphia",
    ]);
    expect(linesOf("x".repeat(80))).toEqual(["x".repeat(40), "x".repeat(40)]);
  });

  test("never parts a letter from its accents", () => {
    const { lines } = fitName("q\u0323\u0307".repeat(25), 400, widthOf);
    expect(lines.map((line) => line[0])).toEqual(["q", "q", "q"]);
  });
});

test("each language has its own wording, dates and decimal mark", () => {
  const facts = factsOf({ days: 3 });
  expect(worded(facts)).toMatchObject({
    deed: "walked all the way round Lake Balaton, officially a 204\u00a0km circuit",
    date: "3 May 2027",
    figures: [{ value: "210.45" }, { value: "42:00:00" }, { value: "5.0" }],
    days: [{ date: "1 May", km: "70.15\u00a0km", time: "14:00:00" }, {}, {}],
  });
  expect(worded(facts, "hu")).toMatchObject({
    deed: "körbegyalogolta a Balatont a hivatalosan 204\u00a0km-es körön",
    date: "2027. május 3.",
    figures: [{ value: "210,45" }, { value: "42:00:00" }, { value: "5,0" }],
    days: [{ date: "máj. 1.", km: "70,15\u00a0km", time: "14:00:00" }, {}, {}],
  });
});

test("the days add up to the totals as they are printed, with no small print", () => {
  const addsUp = (facts, language) => {
    const { days, figures, note } = worded(facts, language);
    expect(printedSum(days.map(({ km }) => km))).toBe(printedSum([figures[0].value]));
    expect(printedSum(days.map(({ time }) => time!))).toBe(printedSum([figures[1].value]));
    expect(note).toBeNull();
  };
  fc.assert(fc.property(completedTours, fc.constantFrom(...LANGUAGES), addsUp), { seed: 4, numRuns: 40 });
});

test.each([1, 3, 40])("a tour of %i days names the official length once, and all else in km is measured", (days) => {
  const facts = factsOf({ lakeId: "tisza", days });
  const wording = worded(facts);
  const { captions, circuit } = layOutSheet(facts, wording, "print", widthOf);
  const inKm = captions.filter((caption) => !circuit.captions.includes(caption) && /\d\skm/.test(caption.text));
  const measured = wording.lap ? [] : wording.days.map(({ km }) => km);
  expect(inKm.map(({ text }) => text)).toEqual([wording.deed, ...measured]);
});

test("a one-day lap tells its times, its direction and its main towns", () => {
  expect(worded(factsOf({ lakeId: "velence" })).lap).toEqual({
    times: "Start 10:00 · Finish 10:48 · Clockwise",
    towns: ["Pákozd – Sukoró – Velence – Gárdony – Agárd – Pákozd"],
  });
  expect(worded(factsOf({ lakeId: "balaton" })).lap!.towns).toHaveLength(2);
  expect(worded(factsOf({ days: 2 })).lap).toBeNull();
});

test("a companion's copy names both, and has neither the serial nor its address", () => {
  const confirmed = { serial: "BAL-2027-0001-K7QX", verifyUrl: "https://example.com/verify/abc" };
  const copy = worded(factsOf({}), "hu", { ...confirmed, companion: "Peti" });
  expect(copy).toMatchObject({ name: "Peti", together: "Kőszegi-Szűcs Őzike társaságában" });
  expect(JSON.stringify(copy)).not.toMatch(/K7QX|example\.com/);
});

test("a certificate of release 0.1.0 draws with the figures that it was issued with, and says what its days are", () => {
  const dump = readFileSync(`${__dirname}/../../../../../fixtures/0.1.0/phone.sql`, "utf8");
  const facts = JSON.parse(dump.match(/\{"name":"Kőrösi Anna".*\}/)![0]);
  const texts = layOutSheet(facts, worded(facts), "print", widthOf).captions.map(({ text }) => text);
  expect(texts).toEqual(expect.arrayContaining(["Kőrösi Anna", "28.85", "01:26:51"]));
  expect(texts.join("|")).toMatch(/Round trip from [^|]+\|28\.\d\d\skm\|.*parts of the official length/);
});

test("days carry their year when a tour spans two, and share lines only past 80", () => {
  const winter = worded(factsOf({ days: 2, firstDayMs: Date.UTC(2026, 11, 31, 8) }));
  expect(winter.days.map(({ date }) => date)).toEqual(["31/12/26", "01/01/27"]);
  expect(worded(factsOf({ days: 80 })).days).toHaveLength(80);
  const long = worded(factsOf({ days: 81 })).days;
  expect([long.length, long[0].date, long[40].date]).toEqual([41, "1 May – 2 May", "20 Jul"]);
});

test("consecutive days differ clearly in colour, however many there are", () => {
  const channels = (hex: string) => hex.match(/\w\w/g)!.map((pair) => parseInt(pair, 16));
  for (let count = 2; count <= 80; count++) {
    const colors = dayColors(count).map(channels);
    const steps = colors.slice(1).map((color, day) => Math.hypot(...color.map((part, at) => part - colors[day][at])));
    expect(Math.min(...steps)).toBeGreaterThan(55);
  }
});

test("any tour's sheet names its start and towns, with no text over another or off the page", () => {
  const tours = fc.record({
    lakeId: fc.constantFrom(...LAKE_IDS),
    days: fc.oneof(fc.integer({ min: 1, max: 17 }), fc.integer({ min: 18, max: 400 })),
    startShare: fc.integer({ min: 0, max: 99 }).map((percent) => percent / 100),
    format: fc.constantFrom(...SHEET_FORMATS),
    language: fc.constantFrom(...LANGUAGES),
    companion: fc.constantFrom(undefined, "Peti"),
    issuer: fc.constantFrom(undefined, "Tókör Egyesület", "W".repeat(80)),
  });
  const isWellSet = ({ format, language, companion, issuer, ...tour }) => {
    const facts = factsOf(tour);
    const wording = worded(facts, language, { companion, issuer });
    const measured = new Set(phrasesOf(facts.lakeId, wording).map(({ face, text }) => face + text));
    const onlyMeasured = (phrase) => (measured.has(phrase.face + phrase.text) ? widthOf(phrase) : NaN);
    const layout = layOutSheet(facts, wording, format, onlyMeasured);

    const boxes = layout.captions.map(({ text, size, x, y, align }) => {
      const width = widthOf({ text }) * size;
      const left = align === "left" ? x : x - width / (align === "right" ? 1 : 2);
      return { text, x: left, y: y - 0.7 * size, width, height: 0.9 * size };
    });
    expect(boxes.filter(({ x, y, width }) => !(x > 20 && x + width < layout.width - 20 && y > 20))).toEqual([]);
    expect(boxes.filter((box, at) => boxes.slice(0, at).some((other) => overlap(box, other)))).toEqual([]);
    expect(boxes.filter(({ text }) => wording.start.includes(text))).toHaveLength(1);
    expect(layout.circuit.towns.length).toBeGreaterThanOrEqual(3);
  };
  fc.assert(fc.property(tours, isWellSet), { seed: 4, numRuns: 40 });
});
