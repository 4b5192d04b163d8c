import Papa from "papaparse";
import { readCsvRows } from "./csv-rows";
import { FileError, refuseEmpty } from "./file-error";
import { type Label, labelMatcher, LATITUDE, LONGITUDE } from "./labels";
import { plainWord } from "./values";

const SEPARATORS = [",", ";", "\t", "|"];
/** Titles and notes may stand above the header. */
const HEADER_SEARCH_LINES = 50;
const HEADER_SEARCH_CHARACTERS = 100_000;

export interface Column extends Label {
  required?: boolean;
}

export const POSITION_COLUMNS = {
  lat: { ...LATITUDE, required: true },
  lon: { ...LONGITUDE, required: true },
} satisfies Record<string, Column>;

/** For the columns whose header states a unit, what turns their values into our own. */
type Scales<Key extends string> = Partial<Record<Key, number>>;

interface Header<Key extends string> {
  separator: string;
  /** Where in the text its line ends. */
  end: number;
  cells: string[];
  /** -1 for a column that the file lacks. */
  indexes: [Key, number][];
  scales: Scales<Key>;
  missing: Key[];
}

function headerFrom<Key extends string>(
  line: string,
  separator: string,
  end: number,
  columns: Record<Key, Column>,
): Header<Key> {
  const cells = Papa.parse<string[]>(line, { delimiter: separator }).data[0] ?? [];
  const scales: Scales<Key> = {};
  const indexes = (Object.keys(columns) as Key[]).map((key): [Key, number] => {
    const matches = cells.map(labelMatcher(columns[key]));
    const [best] = matches.filter((match) => match !== null).sort((a, b) => a.rank - b.rank);
    scales[key] = best?.scale;
    return [key, matches.indexOf(best)];
  });
  const missing = indexes.filter(([key, index]) => index < 0 && columns[key].required).map(([key]) => key);
  return { separator, end, cells, indexes, scales, missing };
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
  text: string,
  columns: Record<Key, Column>,
  readRow: (row: Record<Key, string>, scales: Scales<Key>) => void,
): void {
  refuseEmpty(text);
  const header = findHeader(text, columns);
  refuseRepeatedColumn(header);
  const headerWidth = header.cells.reduce((width, cell, index) => (cell.trim() ? index + 1 : width), 0);

  readCsvRows(text, header.end, header.separator, (cells) => {
    const isBlank = cells.every((cell) => cell.trim() === "");
    const isComment = cells[0].startsWith("#") && cells.length < headerWidth;
    const isHeader = header.indexes.every(([, index]) => index < 0 || cells[index] === header.cells[index]);
    if (isBlank || isComment || isHeader) return;
    if (cells.length > header.cells.length && cells.slice(header.cells.length).some((cell) => cell.trim())) {
      throw new FileError(`the row has more cells than the header. Quote any value that holds "${header.separator}".`);
    }
    const row = {} as Record<Key, string>;
    for (const [key, index] of header.indexes) row[key] = index < 0 ? "" : (cells[index] ?? "").trim();
    readRow(row, header.scales);
  });
}
