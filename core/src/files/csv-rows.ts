import Papa from "papaparse";
import { FileError, lineEndsIn, located } from "./file-error";
import { MAX_ITEM_LENGTH, MAX_POINTS, refuseOver } from "./limits";

/** The parser holds a whole row, however long, so it gets the text in pieces and an endless row is caught between them. */
export const PIECE_LENGTH = MAX_ITEM_LENGTH / 8;
/** Room for a blank line after each point. */
const MAX_LINES = 2.5 * MAX_POINTS;

const withPlainLineEnds = (text: string): string => text.replace(/\r{1,2}\n|\r/g, "\n");

/**
 * Calls `readRow` with the cells of each row after `start`, which is the end of a line. Blank lines are rows too. A
 * `FileError` from `readRow` gets the row's line number.
 */
export function readCsvRows(text: string, start: number, delimiter: string, readRow: (cells: string[]) => void): void {
  let linesBefore = lineEndsIn(withPlainLineEnds(text.slice(0, start)));
  let unread = "";
  let rowStart = 0;
  let end = start;

  const step = ({ data, errors, meta }: Papa.ParseStepResult<string[]>): void => {
    // A piece's last row may go on in the next piece.
    if (meta.cursor === unread.length && end < text.length) return;
    if (errors.length > 0) throw new FileError("a quotation mark is not closed, or stands alone in a quoted cell.");
    readRow(data);
    rowStart = meta.cursor;
  };
  try {
    while (end < text.length) {
      const from = end;
      // An unfinished row is parsed again with each piece, so the pieces grow with it.
      end += Math.max(PIECE_LENGTH, unread.length);
      end += /^\r?\n/.exec(text.slice(end))?.[0].length ?? 0;
      unread += withPlainLineEnds(text.slice(from, end));
      Papa.parse<string[]>(unread, { delimiter, newline: "\n", fastMode: false, step });
      // The line end before the row is kept, since the parser would drop a byte-order mark that stood first.
      const readLength = Math.max(0, rowStart - 1);
      linesBefore += lineEndsIn(unread.slice(0, readLength));
      unread = unread.slice(readLength);
      rowStart -= readLength;
      refuseOver(MAX_ITEM_LENGTH, unread.length, "characters in one row, or a quotation mark that is not closed");
      refuseOver(MAX_LINES, linesBefore, "lines");
    }
  } catch (error) {
    throw located(error, `line ${linesBefore + lineEndsIn(unread.slice(0, rowStart)) + 1}`);
  }
}

/** How a formula begins. The library's own pattern misses one with a line break, a space before it or a wide sign. */
const FORMULA = /^\s*[=+\-@＝＋－＠]/;

/** For spreadsheets: a byte-order mark has them read it as UTF-8, and an apostrophe keeps them from running a formula. */
export function writeCsv<Row extends object>(fields: (keyof Row & string)[], rows: Row[]): string {
  const data = [fields, ...rows.map((row) => fields.map((field) => row[field]))];
  const quotes = (value: unknown): boolean => typeof value === "string";
  return Papa.BYTE_ORDER_MARK + Papa.unparse(data, { quotes, escapeFormulae: FORMULA, newline: "\n" });
}
