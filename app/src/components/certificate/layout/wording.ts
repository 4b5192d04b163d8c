import { type CertificateDay, type CertificateFacts, MEDALS } from "@lake-trail/core/awards";
import type { LatLon } from "@lake-trail/core/geo";
import { COMPLETION_PERCENT } from "@lake-trail/core/progress";
import { KMH_PER_MPS } from "@lake-trail/core/tracking";
import type { TFunction } from "i18next";
import type { Formats } from "@/i18n/formats";

/** What the densest table holds. A tour of more days shares each line among consecutive ones. */
const MOST_LINES = 80;
/** A day that ends at the town it began at, and covers less of the route than this, stayed near that town. */
const NEAR_A_TOWN_SHARE = 0.15;

export interface DayLine {
  date: string;
  journey: string;
  km: string;
  lines: LatLon[][];
}

export interface Wording {
  name: string;
  heading: string;
  lake: string;
  certifies: string;
  deed: string;
  date: string;
  mode: string;
  /** The longer is used where the map has room for it. */
  start: string[];
  figures: { label: string; value: string; unit?: string }[];
  days: DayLine[];
  medals: { title: string; threshold: string }[];
  verify: string;
  pending: string;
  noSerial: string;
  issuer: string;
  /** Explains a total distance that is below the route's length. */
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
    const km = shared.reduce((sum, day) => sum + day.coveredKm, 0);
    const stayedNear = first.fromTown === last.toTown && km < routeLengthKm * NEAR_A_TOWN_SHARE;
    return {
      date: first === last ? dateOf(first) : `${dateOf(first)} – ${dateOf(last)}`,
      journey: stayedNear
        ? t("certificate.sheet.near", { town: first.fromTown })
        : `${first.fromTown} – ${last.toTown}`,
      km: formats.km(km, 1),
      lines: shared.flatMap((day) => day.lines),
    };
  });
}

/** Every word and figure on a certificate, in the reader's language. */
export function wordingOf(facts: CertificateFacts, t: TFunction, formats: Formats): Wording {
  const { lakeId, mode, distanceM, movingSeconds, routeLengthKm } = facts;
  const km = distanceM / 1000;
  const start = t("certificate.sheet.start");
  return {
    name: facts.name,
    heading: t("certificate.sheet.heading"),
    lake: t(`common.lakes.${lakeId}`),
    certifies: t("certificate.sheet.certifies"),
    deed: t(`certificate.sheet.deeds.${mode}`, { lake: t(`certificate.sheet.lakes.${lakeId}`) }),
    date: formats.date(facts.completedAtMs),
    mode: t(`certificate.sheet.modes.${mode}`),
    start: [`${start}: ${facts.days[0].fromTown}`, start],
    figures: [
      { label: t("certificate.sheet.route"), value: formats.stated(routeLengthKm), unit: "km" },
      { label: t("certificate.sheet.distance"), value: formats.number(km, 2), unit: "km" },
      { label: t("certificate.sheet.time"), value: formats.duration(movingSeconds) },
      {
        label: t("certificate.sheet.speed"),
        value: formats.number((distanceM / movingSeconds) * KMH_PER_MPS, 1),
        unit: "km/h",
      },
    ],
    days: dayLines(facts, t, formats),
    medals: MEDALS[lakeId].map((medal) => ({
      title: t(`medals.titles.${medal.id}`),
      threshold: formats.statedKm(medal.thresholdKm),
    })),
    verify: t("certificate.sheet.verify"),
    pending: t("certificate.pending"),
    noSerial: t("certificate.sheet.noSerial"),
    issuer: t("common.appName"),
    note: km < routeLengthKm ? t("certificate.sheet.note", { percent: COMPLETION_PERCENT }) : null,
    credit: t("certificate.sheet.credit"),
  };
}

/** What a screen reader says in place of the picture. */
export function spokenText({ heading, name, deed, date, figures, pending }: Wording, serial: string | null): string {
  const spokenFigures = figures.map(({ label, value, unit = "" }) => `${label} ${value} ${unit}`.trim());
  return [heading, `${name} ${deed}`, date, ...spokenFigures, serial ?? pending].join("; ");
}
