// A file within the size limit can still unfold into gigabytes. These limits lie beyond what real files hold, and keep
// the reading of any file within a heap of 512 MB.
import { FileError } from "./file-error";

/** For track and place files alike. */
export const MAX_FILE_BYTES = 50 * 1024 * 1024;
/** The length of what a parser holds in one piece: a CSV row, an XML tag or text, a JSON string. */
export const MAX_ITEM_LENGTH = 2 * 1024 * 1024;
/** Of XML elements and JSON lists. GPX and GeoJSON need about ten levels. */
export const MAX_DEPTH = 100;
/** In a GPX or CSV file: 23 days of a fix each second. */
export const MAX_POINTS = 2_000_000;
export const MAX_SEGMENTS = 100_000;

export function refuseOver(limit: number, count: number, what: string): void {
  if (count > limit) throw new FileError(`it has more than ${limit.toLocaleString("en")} ${what}.`);
}
