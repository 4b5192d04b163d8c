import Papa from "papaparse";
import { FileError, located, refuseEmpty } from "./file-error";
import { plainWord } from "./values";

const SEPARATORS = [",", ";", "\t", "|"];
/** Titles and notes may stand above the header. */
const HEADER_SEARCH_LINES = 50;
const HEADER_SEARCH_CHARACTERS = 100_000;

export interface Column {
  /** The headers that mean it. Case, accents, spaces and punctuation do not matter. */
  names: readonly string[];
  required?: boolean;
}

export const POSITION_COLUMNS = {
  lat: { names: ["lat", "latitude", "lat_deg", "latitude_deg", "szélesség", "földrajzi szélesség"], required: true },
  lon: {
    names: ["lon", "lng", "long", "longitude", "lon_deg", "longitude_deg", "hosszúság", "földrajzi hosszúság"],
    required: true,
  },
} satisfies Record<string, Column>;

interface Header<Key extends string> {
  separator: string;
  /** Where in the text its line ends. */
  end: number;
  cells: string[];
  /** -1 for a column that the file lacks. */
  indexes: [Key, number][];
  missing: Key[];
}

function headerFrom<Key extends string>(
  line: string,
  separator: string,
  end: number,
  columns: Record<Key, Column>,
): Header<Key> {
  const cells = Papa.parse<string[]>(line, { delimiter: separator }).data[0] ?? [];
  const words = cells.map(plainWord);
  const indexes = (Object.keys(columns) as Key[]).map((key): [Key, number] => {
    const word = columns[key].names.map(plainWord).find((name) => words.includes(name));
    return [key, word ? words.indexOf(word) : -1];
  });
  const missing = indexes.filter(([key, index]) => index < 0 && columns[key].required).map(([key]) => key);
  return { separator, end, cells, indexes, missing };
}

/** The first line that names every required column, under whichever separator makes it do so. */
function findHeader<Key extends string>(text: string, columns: Record<Key, Column>): Header<Key> {
  const required = (Object.keys(columns) as Key[]).filter((key) => columns[key].required);
  let missing = required;
  for (const line of [...text.slice(0, HEADER_SEARCH_CHARACTERS).matchAll(/.+/g)].slice(0, HEADER_SEARCH_LINES)) {
    for (const separator of SEPARATORS) {
      const header = headerFrom(line[0], separator, line.index + line[0].length, columns);
      if (header.missing.length === 0) return header;
      if (header.missing.length < missing.length) missing = header.missing;
    }
  }
  const listed = (keys: Key[]): string => keys.map((key) => columns[key].names[0]).join(", ");
  throw new FileError(
    missing === required
      ? `no header row was found. A CSV file needs one that names the columns ${listed(required)}.`
      : `the header row has no ${missing.join(" or ")} column. It needs the columns ${listed(required)}.`,
  );
}

function refuseRepeatedColumn({ cells, indexes }: Header<string>): void {
  const words = cells.map(plainWord);
  const repeated = indexes.find(([, index]) => index >= 0 && words.lastIndexOf(words[index]) !== index);
  if (repeated) throw new FileError(`the header row has two ${repeated[0]} columns. Delete or rename one.`);
}

/**
 * Calls `readRow` with the trimmed cells of each row of a CSV text; a column that is not there reads "". Blank rows
 * and repeats of the header are skipped. A `FileError` from `readRow` gets the row's line number.
 */
export function readTable<Key extends string>(
  fileText: string,
  columns: Record<Key, Column>,
  readRow: (row: Record<Key, string>) => void,
): void {
  refuseEmpty(fileText);
  const text = fileText.replace(/\r+\n?/g, (ends) => (ends.endsWith("\n") ? "\n" : "\n".repeat(ends.length)));
  const header = findHeader(text, columns);
  refuseRepeatedColumn(header);
  const headerWidth = header.cells.reduce((width, cell, index) => (cell.trim() ? index + 1 : width), 0);
  let rowStart = header.end;

  const step = ({ data: cells, errors, meta }: Papa.ParseStepResult<string[]>): void => {
    if (errors.length > 0) throw new FileError("a quotation mark is not closed, or stands alone in a quoted cell.");
    const isBlank = cells.every((cell) => cell.trim() === "");
    const isComment = cells[0].startsWith("#") && cells.length < headerWidth;
    const isHeader = header.indexes.every(([, index]) => index < 0 || cells[index] === header.cells[index]);
    if (!isBlank && !isComment && !isHeader) {
      if (cells.length > header.cells.length && cells.slice(header.cells.length).some((cell) => cell.trim())) {
        throw new FileError(
          `the row has more cells than the header. Quote any value that holds "${header.separator}".`,
        );
      }
      const row = {} as Record<Key, string>;
      for (const [key, index] of header.indexes) row[key] = index < 0 ? "" : (cells[index] ?? "").trim();
      readRow(row);
    }
    rowStart = header.end + meta.cursor;
  };
  try {
    Papa.parse<string[]>(text.slice(header.end), { delimiter: header.separator, newline: "\n", fastMode: false, step });
  } catch (error) {
    throw located(error, `line ${text.slice(0, rowStart).split("\n").length}`);
  }
}
