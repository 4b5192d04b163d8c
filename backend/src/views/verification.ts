import { type CertificateFacts, journeyOf, oneDayLap } from "@lake-trail/core/awards";
import { budapestAsUtc, formatDuration } from "@lake-trail/core/calendar";
import type { Language } from "@lake-trail/core/contracts";
import { boundsOf, type LatLon, METRES_PER_DEGREE, metresPerLonAt } from "@lake-trail/core/geo";
import { movingKmh } from "@lake-trail/core/tracking";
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
    length: (km: string) => `, officially a ${km} circuit`,
    distance: "Total distance",
    time: "Moving time",
    speed: "Average speed",
    issued: "Issued",
    issuer: "Issued by",
    bridged: "Bridged without GPS",
    lap: "In one day",
    start: "Start",
    finish: "Finish",
    direction: "Direction",
    directions: { clockwise: "Clockwise", anticlockwise: "Anticlockwise", both: "In both directions" },
    days: "Day by day",
    journeys: (from: string, to: string) => ({
      oneWay: `${from} – ${to}`,
      near: `Near ${from}`,
      roundTrip: `Round trip from ${from}`,
      offRoute: "Off the route",
    }),
    unmeasuredDays: "The total distance is measured; the days are parts of the official length.",
    newSerial: "This certificate was issued again after a fault of the server. A print may show an earlier serial.",
    missing: {
      title: "No such certificate",
      message:
        "Check that the address is complete. A certificate also goes when it is withdrawn, or its holder deletes their account.",
    },
  },
  hu: {
    locale: "hu-HU",
    valid: "Érvényes oklevél",
    deeds: { walk: "körbegyalogolta a", bike: "körbekerékpározta a", run: "körbefutotta a" },
    lakes: { balaton: "Balatont", tisza: "Tisza-tavat", velence: "Velencei-tavat" },
    serial: "Sorszám",
    completed: "Teljesítve",
    length: (km: string) => ` a hivatalosan ${km}-es körön`,
    distance: "Megtett táv",
    time: "Mozgásidő",
    speed: "Átlagsebesség",
    issued: "Kiállítva",
    issuer: "Kiállította",
    bridged: "GPS nélkül áthidalva",
    lap: "Egy nap alatt",
    start: "Indulás",
    finish: "Érkezés",
    direction: "Irány",
    directions: {
      clockwise: "Az óramutató járása szerint",
      anticlockwise: "Az óramutató járásával szemben",
      both: "Mindkét irányban",
    },
    days: "Napról napra",
    journeys: (from: string, to: string) => ({
      oneWay: `${from} – ${to}`,
      near: `${from} környéke`,
      roundTrip: `Körút, rajt és cél: ${from}`,
      offRoute: "Az útvonalon kívül",
    }),
    unmeasuredDays: "A megtett táv mért adat, a napok távja a hivatalos hossz része.",
    newSerial: "Ezt az oklevelet szerverhiba miatt újra kiállítottuk. A nyomtatott példányon korábbi sorszám állhat.",
    missing: {
      title: "Nincs ilyen oklevél",
      message:
        "Ellenőrizd, hogy teljes-e a cím. Az oklevél akkor is megszűnik, ha visszavonják, vagy a tulajdonosa törli a fiókját.",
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

/** A row without a value is left out. */
function list(rows: (string | Html | undefined)[][]): Html {
  return html`<dl>
    ${rows
      .filter(([, value]) => value)
      .map(
        ([label, value]) =>
          html`<div>
            <dt>${label}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
  </dl>`;
}

type Texts = (typeof TEXTS)[Language];

const fixed = (value: number, decimals: number, { locale }: Texts): string =>
  value.toLocaleString(locale, { minimumFractionDigits: decimals, maximumFractionDigits: decimals });
const kilometres = (km: number, texts: Texts): string => `${fixed(km, 2, texts)} km`;

function inBudapest(style: Intl.DateTimeFormatOptions, { locale }: Texts): (timeMs: number) => string {
  const { format } = new Intl.DateTimeFormat(locale, { ...style, timeZone: "UTC" });
  return (timeMs) => format(budapestAsUtc(timeMs));
}

/** The same days, or the same one-day lap, as on the picture. */
function daysOrLap(facts: CertificateFacts, texts: Texts): Html {
  const lap = oneDayLap(facts);
  if (lap) {
    const time = inBudapest({ hour: "2-digit", minute: "2-digit" }, texts);
    const rows = [
      [texts.start, time(lap.startedAtMs)],
      [texts.finish, time(lap.endedAtMs)],
      [texts.direction, texts.directions[lap.direction]],
    ];
    return html`<h2>${texts.lap}</h2>
      <p>${lap.towns.join(" – ")}</p>
      ${list(rows)}`;
  }
  const date = inBudapest({ dateStyle: "long" }, texts);
  const days = facts.days.map((day) => {
    const { kind, from, to, km, movingSeconds } = journeyOf([day], facts.routeLengthKm);
    return [
      html`${date(Date.parse(day.date))}<br />${texts.journeys(from, to)[kind]}`,
      html`${kilometres(km, texts)}<br />${movingSeconds === null ? "" : formatDuration(movingSeconds)}`,
    ];
  });
  return html`<h2>${texts.days}</h2>
    ${list(days)} ${facts.lap ? "" : html`<p>${texts.unmeasuredDays}</p>`}`;
}

interface Verified {
  serial: string;
  issuedAtMs: number;
  facts: CertificateFacts;
  hasNewSerial: boolean;
}

export function verificationPage(language: Language, certificate: Verified, issuer?: string): Html {
  const { serial, issuedAtMs, facts, hasNewSerial } = certificate;
  const texts = TEXTS[language];
  const date = inBudapest({ dateStyle: "long" }, texts);
  const length = texts.length(`${facts.routeLengthKm.toLocaleString(texts.locale)}\u00a0km`);
  const deed = `${texts.deeds[facts.mode]} ${texts.lakes[facts.lakeId]}${length}`;
  const figures = [
    [texts.completed, date(facts.completedAtMs)],
    [texts.distance, kilometres(facts.distanceM / 1000, texts)],
    [texts.bridged, facts.lap && kilometres(facts.lap.bridgedM / 1000, texts)],
    [texts.time, formatDuration(facts.movingSeconds)],
    [texts.speed, `${fixed(movingKmh(facts), 1, texts)} km/h`],
    [texts.serial, serial],
    [texts.issued, date(issuedAtMs)],
    [texts.issuer, issuer],
  ];
  const title = `${texts.valid}: ${facts.name}`;
  const description = `${facts.name} ${deed} · ${date(facts.completedAtMs)}`;
  return page(
    language,
    title,
    html`<div class="centred">
        <p class="badge">✓ ${texts.valid}</p>
        <h1 dir="auto">${facts.name}</h1>
        <p>${deed}</p>
      </div>
      ${circuit(facts.outline)} ${list(figures)} ${hasNewSerial ? html`<p>${texts.newSerial}</p>` : ""}
      ${daysOrLap(facts, texts)}`,
    html`<meta name="robots" content="noindex" />
      <meta name="description" content="${description}" />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content="Lake Trail Tracker" />
      <meta property="og:title" content="${title}" />
      <meta property="og:description" content="${description}" />`,
  );
}

export function noCertificatePage(language: Language): Html {
  return notice(language, TEXTS[language].missing);
}
