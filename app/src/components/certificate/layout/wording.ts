import {
  type CertificateDay,
  type CertificateFacts,
  journeyOf,
  MEDAL_PERCENTS,
  MEDALS,
  oneDayLap,
} from "@lake-trail/core/awards";
import type { LatLon } from "@lake-trail/core/geo";
import { movingKmh } from "@lake-trail/core/tracking";
import type { TFunction } from "i18next";
import type { Printable } from "@/constants/certificate";
import { i18n, type Language } from "@/i18n";
import { type Formats, formatsFor } from "@/i18n/formats";

/** What the densest table holds. A tour of more days shares each line among consecutive ones. */
const MOST_LINES = 80;
const MOST_TOWNS_A_LINE = 7;

export interface DayLine {
  date: string;
  journey: string;
  km: string;
  time: string | null;
  lines: LatLon[][];
}

export interface LapWording {
  /** With the direction. */
  times: string;
  /** In lines. */
  towns: string[];
}

/** The lower right corner. */
export type Proof = { title: string; hint: string } & (
  { kind: "serial"; verifyUrl: string } | { kind: "pending" | "companion" }
);

export interface Wording {
  name: string;
  /** On a companion's copy, names the owner. */
  together: string | null;
  heading: string;
  lake: string;
  certifies: string;
  deed: string;
  date: string;
  mode: string;
  /** The longer is used where the map has room for it. */
  start: string[];
  startTown: string;
  figures: { label: string; value: string; unit?: string }[];
  days: DayLine[];
  /** Only for a tour of one day. */
  lap: LapWording | null;
  /** Thresholds are shares of the route: their official kilometres would stand unexplained among measured ones. */
  medals: { title: string; threshold: string }[];
  proof: Proof;
  appName: string;
  issuedBy: string | null;
  /** Explains the days of a certificate of release 0.1.0, which were not measured. */
  note: string | null;
  credit: string;
}

function dayLines({ days, routeLengthKm }: CertificateFacts, t: TFunction, formats: Formats): DayLine[] {
  const withinAYear = new Set(days.map(({ date }) => date.slice(0, 4))).size === 1;
  const dateOf = ({ date }: CertificateDay): string =>
    withinAYear ? formats.dayAndMonth(Date.parse(date)) : formats.numericDate(Date.parse(date));
  const daysPerLine = Math.ceil(days.length / MOST_LINES);
  return Array.from({ length: Math.ceil(days.length / daysPerLine) }, (_, line) => {
    const shared = days.slice(line * daysPerLine, (line + 1) * daysPerLine);
    const [first, last] = [shared[0], shared[shared.length - 1]];
    const { kind, from, to, km, movingSeconds } = journeyOf(shared, routeLengthKm);
    return {
      date: first === last ? dateOf(first) : `${dateOf(first)} – ${dateOf(last)}`,
      journey: t(`certificate.sheet.journeys.${kind}`, { from, to }),
      km: formats.km(km),
      time: movingSeconds === null ? null : formats.duration(movingSeconds),
      lines: shared.flatMap((day) => day.lines),
    };
  });
}

function lapWording(facts: CertificateFacts, t: TFunction, formats: Formats): LapWording | null {
  const lap = oneDayLap(facts);
  if (!lap) return null;
  const { towns } = lap;
  const half = Math.ceil(towns.length / 2);
  const lines = towns.length > MOST_TOWNS_A_LINE ? [[...towns.slice(0, half), ""], towns.slice(half)] : [towns];
  return {
    times: t("certificate.sheet.lap", {
      start: formats.time(lap.startedAtMs),
      finish: formats.time(lap.endedAtMs),
      direction: t(`certificate.sheet.directions.${lap.direction}`),
    }),
    towns: lines.map((line) => line.join(" – ").trim()),
  };
}

function proofOf({ serial, verifyUrl, companion }: Printable, t: TFunction): Proof {
  if (companion)
    return { kind: "companion", title: t("certificate.sheet.companion"), hint: t("certificate.sheet.copy") };
  if (serial && verifyUrl) return { kind: "serial", verifyUrl, title: serial, hint: t("certificate.sheet.verify") };
  return { kind: "pending", title: t("certificate.pending"), hint: t("certificate.sheet.noSerial") };
}

/** Every word and figure on a certificate. */
export function wordingOf(certificate: Printable, language: Language): Wording {
  const [t, formats] = [i18n.getFixedT(language), formatsFor(language)];
  const { facts, issuer, companion } = certificate;
  const { lakeId, mode, distanceM, movingSeconds, routeLengthKm } = facts;
  const start = t("certificate.sheet.start");
  const startTown = journeyOf(
    facts.days.filter((day) => day.coveredKm > 0),
    routeLengthKm,
  ).from;
  return {
    name: companion ?? facts.name,
    together: companion ? t("certificate.sheet.together", { name: facts.name }) : null,
    heading: t("certificate.sheet.heading"),
    lake: t(`common.lakes.${lakeId}`),
    certifies: t("certificate.sheet.certifies"),
    deed: t(`certificate.sheet.deeds.${mode}`, {
      lake: t(`certificate.sheet.lakes.${lakeId}`),
      length: formats.statedKm(routeLengthKm),
    }),
    date: formats.date(facts.completedAtMs),
    mode: t(`certificate.sheet.modes.${mode}`),
    start: [`${start}: ${startTown}`, start],
    startTown,
    figures: [
      { label: t("certificate.sheet.distance"), value: formats.number(distanceM / 1000, 2), unit: "km" },
      { label: t("certificate.sheet.time"), value: formats.duration(movingSeconds) },
      { label: t("certificate.sheet.speed"), value: formats.number(movingKmh(facts), 1), unit: "km/h" },
    ],
    days: dayLines(facts, t, formats),
    lap: lapWording(facts, t, formats),
    medals: MEDALS[lakeId].map((medal) => ({
      title: t(`medals.titles.${medal.id}`),
      threshold: t("home.percent", { percent: MEDAL_PERCENTS[medal.tier] }),
    })),
    proof: proofOf(certificate, t),
    appName: t("common.appName"),
    issuedBy: issuer ? t("certificate.sheet.issuedBy", { issuer }) : null,
    note: facts.lap ? null : t("certificate.sheet.note"),
    credit: t("certificate.sheet.credit"),
  };
}

/** What a screen reader says in place of the picture. */
export function spokenText(wording: Wording): string {
  const { heading, name, together, deed, date, figures, lap, issuedBy, proof } = wording;
  const sentence = [name, together, deed].filter(Boolean).join(" ");
  const spokenFigures = figures.map(({ label, value, unit = "" }) => `${label} ${value} ${unit}`.trim());
  return [heading, sentence, date, ...spokenFigures, lap?.times, issuedBy, proof.title].filter(Boolean).join("; ");
}
