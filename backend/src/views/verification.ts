import type { CertificateFacts } from "@lake-trail/core/awards";
import { formatDuration } from "@lake-trail/core/calendar";
import type { Language } from "@lake-trail/core/contracts";
import { boundsOf, type LatLon, METRES_PER_DEGREE, metresPerLonAt } from "@lake-trail/core/geo";
import { type Html, html } from "./html";
import { notice, page } from "./page";

const TEXTS = {
  en: {
    locale: "en-GB",
    valid: "Valid certificate",
    deeds: { walk: "walked all the way round", bike: "cycled all the way round", run: "ran all the way round" },
    lakes: { balaton: "Lake Balaton", tisza: "Lake Tisza", velence: "Lake Velence" },
    serial: "Serial",
    completed: "Completed",
    route: "Route length",
    distance: "Total distance",
    time: "Moving time",
    speed: "Average speed",
    issued: "Issued",
    days: "Day by day",
    newSerial: "This certificate was issued again after a fault of the server. A print may show an earlier serial.",
    missing: {
      title: "No such certificate",
      message: "Check that the address is complete. A certificate also goes when its holder deletes their account.",
    },
  },
  hu: {
    locale: "hu-HU",
    valid: "Érvényes oklevél",
    deeds: { walk: "körbegyalogolta a", bike: "körbekerékpározta a", run: "körbefutotta a" },
    lakes: { balaton: "Balatont", tisza: "Tisza-tavat", velence: "Velencei-tavat" },
    serial: "Sorszám",
    completed: "Teljesítve",
    route: "Útvonal hossza",
    distance: "Megtett táv",
    time: "Mozgásidő",
    speed: "Átlagsebesség",
    issued: "Kiállítva",
    days: "Napról napra",
    newSerial: "Ezt az oklevelet szerverhiba miatt újra kiállítottuk. A nyomtatott példányon korábbi sorszám állhat.",
    missing: {
      title: "Nincs ilyen oklevél",
      message: "Ellenőrizd, hogy teljes-e a cím. Az oklevél akkor is megszűnik, ha a tulajdonosa törli a fiókját.",
    },
  },
};

/** The size of the drawing's unit. */
const METRES_PER_UNIT = 11;

function circuit(outline: LatLon[]): Html {
  const [west, south, east, north] = boundsOf(outline);
  const xOf = (lon: number): number => Math.round(((lon - west) * metresPerLonAt(north)) / METRES_PER_UNIT);
  const yOf = (lat: number): number => Math.round(((north - lat) * METRES_PER_DEGREE) / METRES_PER_UNIT);
  const points = outline.map(({ lat, lon }) => `${xOf(lon)},${yOf(lat)}`).join(" ");
  return html`<svg viewBox="0 0 ${xOf(east)} ${yOf(south)}" aria-hidden="true"><polygon points="${points}" /></svg>`;
}

function list(rows: (string | Html)[][]): Html {
  return html`<dl>
    ${rows.map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;
}

export function verificationPage(
  language: Language,
  {
    serial,
    issuedAtMs,
    facts,
    hasNewSerial,
  }: { serial: string; issuedAtMs: number; facts: CertificateFacts; hasNewSerial: boolean },
): Html {
  const texts = TEXTS[language];
  const { format: date } = new Intl.DateTimeFormat(texts.locale, { dateStyle: "long", timeZone: "Europe/Budapest" });
  const fixed = (value: number, decimals: number): string =>
    value.toLocaleString(texts.locale, { minimumFractionDigits: decimals, maximumFractionDigits: decimals });

  const figures = [
    [texts.serial, serial],
    [texts.completed, date(facts.completedAtMs)],
    [texts.route, `${facts.routeLengthKm.toLocaleString(texts.locale)} km`],
    [texts.distance, `${fixed(facts.distanceM / 1000, 2)} km`],
    [texts.time, formatDuration(facts.movingSeconds)],
    [texts.speed, `${fixed(facts.movingSeconds && (facts.distanceM / facts.movingSeconds) * 3.6, 1)} km/h`],
    [texts.issued, date(issuedAtMs)],
  ];
  const days = facts.days.map((day) => [
    html`${date(Date.parse(day.date))}<br />${day.fromTown} – ${day.toTown}`,
    `${fixed(day.coveredKm, 1)} km`,
  ]);
  return page(
    language,
    texts.valid,
    html`<div class="centred">
        <p class="badge">✓ ${texts.valid}</p>
        <h1 dir="auto">${facts.name}</h1>
        <p>${texts.deeds[facts.mode]} ${texts.lakes[facts.lakeId]}</p>
      </div>
      ${circuit(facts.outline)} ${list(figures)} ${hasNewSerial ? html`<p>${texts.newSerial}</p>` : ""}
      <h2>${texts.days}</h2>
      ${list(days)}`,
  );
}

export function noCertificatePage(language: Language): Html {
  return notice(language, TEXTS[language].missing);
}
