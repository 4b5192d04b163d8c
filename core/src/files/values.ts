import type { LatLon } from "../geo";
import { FileError, quoted } from "./file-error";

const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** Thousands marks that cannot be taken for a decimal mark: 1,250.5 and 1.250,5, or a space. */
const GROUPED = /^\d{1,3}((,\d{3}){1,4}\.\d+|(\.\d{3}){1,4},\d+|(\s\d{3}){1,4}([.,]\d+)?)$/;
/** How exports and spreadsheets write "no value". */
const ABSENT = /^(|-|–|—|na|n\/a|#n\/a|nan|null|none|\\n)$/i;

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

export function readOptionalNumber(text: string, what: string): number | null {
  return isAbsent(text) ? null : readNumber(text, what);
}

export function checkedPosition(lat: number, lon: number): LatLon {
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return { lat, lon };
  throw new FileError(
    `latitude ${lat}, longitude ${lon} is not a position. Give degrees, as 47.2184 and 18.5808.`,
    "number",
  );
}

export function readPosition(lat: string, lon: string): LatLon {
  const degrees = (text: string, what: string): number => readNumber(text.replace("°", ""), what);
  return checkedPosition(degrees(lat, "latitude"), degrees(lon, "longitude"));
}
