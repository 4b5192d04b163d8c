import { FileError, quoted } from "./file-error";

/** Year first, as ISO 8601 and Hungarians write it. Any other order leaves day and month in doubt. */
const DATE = /(\d{4})(?:[-/]|\. ?)(\d\d?)(?:[-/]|\. ?)(\d\d?)\.?/.source;
const CLOCK = /(\d\d?):(\d\d):(\d\d(?:[.,]\d+)?)/.source;
const ZONE = /(z|utc|gmt|cet|cest)? ?(?:([+-])(\d\d?)(?::?(\d\d))?)?(?: ?utc|\[[\w/]+\])?/.source;
const DATE_AND_TIME = new RegExp(`^${DATE}(?:t| +)${CLOCK} ?${ZONE}$`, "i");
const ISO_BASIC = /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)/;
const ZONE_HOURS: Record<string, number> = { cet: 1, cest: 2 };

const PLAIN_COUNT = /^\d+([.,]\d+)?$/;
const GROUPED_COUNT = /^\d{1,3}([\s,.'])\d{3}(\1\d{3}){1,3}$/;
const SCIENTIFIC_COUNT = /^\d[.,](\d+)e\+?(\d+)$/i;
/** As seconds these are the years 1973 and 5138; as milliseconds the second is 1973. */
const MIN_EPOCH_SECONDS = 1e8;
const MIN_EPOCH_MS = 1e11;
/** The year 2286: anything larger is in another unit. */
const MAX_EPOCH_MS = 1e13;

function readDateAndTime(text: string): number {
  const match = DATE_AND_TIME.exec(text.replace(ISO_BASIC, "$1-$2-$3T$4:$5:$6"));
  if (!match) return NaN;
  const [, year, month, day, hour, minute, second, zone = "", sign, zoneHours = 0, zoneMinutes = 0] = match;
  const seconds = Number(second.replace(",", "."));
  const date = new Date(Date.UTC(+year, +month - 1, +day));
  if (date.getUTCMonth() !== +month - 1 || +hour > 23 || +minute > 59 || seconds >= 61) return NaN;
  const aheadMinutes = sign
    ? (sign === "-" ? -1 : 1) * (+zoneHours * 60 + +zoneMinutes)
    : (ZONE_HOURS[zone.toLowerCase()] ?? 0) * 60;
  return date.getTime() + (+hour * 60 + +minute - aheadMinutes) * 60_000 + Math.round(seconds * 1000);
}

function readCount(text: string): number {
  if (PLAIN_COUNT.test(text)) return Number(text.replace(",", "."));
  if (GROUPED_COUNT.test(text)) return Number(text.replace(/\D/g, ""));
  const scientific = SCIENTIFIC_COUNT.exec(text);
  if (!scientific) return NaN;
  if (scientific[1].length >= Number(scientific[2])) return Number(text.replace(",", "."));
  throw new FileError(`the time ${quoted(text)} has lost its last digits. Save the column as whole numbers.`, "time");
}

/**
 * A date and time, in UTC unless it names a zone, or a count since 1970, whose size tells seconds from milliseconds.
 * Where the file states the unit, which is `unitMs` long, the count may start anywhere.
 */
export function readTime(text: string, unitMs?: number): number {
  const count = readCount(text);
  let timeMs = Number.isNaN(count) ? readDateAndTime(text) : NaN;
  if (unitMs && count >= 0) timeMs = count * unitMs;
  else if (count >= MIN_EPOCH_MS) timeMs = count;
  else if (count >= MIN_EPOCH_SECONDS) timeMs = count * 1000;
  if (timeMs < MAX_EPOCH_MS) return Math.round(timeMs);
  throw new FileError(
    `the time ${quoted(text)} is not understood. Write it as 2027-06-30T08:15:00Z, or as milliseconds since 1970.`,
    "time",
  );
}
