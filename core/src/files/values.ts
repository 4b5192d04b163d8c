import type { LatLon } from "../geo";
import { FileError, quoted } from "./file-error";

const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** Thousands marks that cannot be taken for a decimal mark: 1,250.5 and 1.250,5, or a space. */
const GROUPED = /^\d{1,3}((,\d{3}){1,4}\.\d+|(\.\d{3}){1,4},\d+|(\s\d{3}){1,4}([.,]\d+)?)$/;
/** How exports and spreadsheets write "no value", and a formula's error such as #DIV/0!. */
const ABSENT = /^(|-|–|—|na|n\/a|#n\/a|#\S+!|#hiányzik|nan|null|none|\\n)$/i;
/** A number with its unit, as "±16 ft" or "18 km/h". */
const WITH_UNIT = /^±? ?([^a-z]*\d)\s?([a-z/]*)$/i;

/** By plain word, what to multiply a value by to have it in our own unit. */
export type Units = Readonly<Record<string, number>>;

export function isAbsent(text: string): boolean {
  return ABSENT.test(text);
}

/** Lower case without accents, so that "Szélesség" and "SZELESSEG" are one word. */
export function plainWord(text: string): string {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
}

/** Takes a decimal point or a decimal comma. */
function readNumber(text: string, what: string): number {
  const bare = GROUPED.test(text) ? text.replace(/\s|[.,](?=.*[.,])/g, "") : text.replace("−", "-");
  const value = DECIMAL.test(bare) ? Number(bare.replace(",", ".")) : NaN;
  if (Number.isFinite(value)) return value;
  throw new FileError(
    text === "" ? `the ${what} is missing.` : `the ${what} ${quoted(text)} is not a number.`,
    "number",
  );
}

/** In our own unit. A unit beside the number goes before `scale`, which is for the one that its label states. */
export function readOptionalQuantity(text: string, what: string, units: Units, scale = 1): number | null {
  if (isAbsent(text)) return null;
  const [, number = text, unit = ""] = (!DECIMAL.test(text) && WITH_UNIT.exec(text)) || [];
  if (unit === "") return readNumber(number, what) * scale;
  if (Object.hasOwn(units, plainWord(unit))) return readNumber(number, what) * units[plainWord(unit)];
  throw new FileError(`the unit of the ${what} ${quoted(text)} is not known.`, "number");
}

export function checkedPosition(lat: number, lon: number): LatLon {
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return { lat, lon };
  const fitsSwapped = Math.abs(lon) <= 90 && Math.abs(lat) <= 180;
  throw new FileError(
    `latitude ${lat}, longitude ${lon} is not a position. ` +
      (fitsSwapped ? "They may be swapped." : "Give degrees, as 47.2184 and 18.5808."),
    "number",
  );
}

export function readPosition(lat: string, lon: string): LatLon {
  const degrees = (text: string, what: string): number => readNumber(text.replace("°", ""), what);
  return checkedPosition(degrees(lat, "latitude"), degrees(lon, "longitude"));
}

/** Null if either half is missing: loggers go on writing while they have no position. */
export function readOptionalPosition(lat: string, lon: string): LatLon | null {
  return isAbsent(lat) || isAbsent(lon) ? null : readPosition(lat, lon);
}

export function unplacedNote(count: number): string {
  return `Skipped ${count} ${count === 1 ? "point" : "points"} without a position.`;
}
