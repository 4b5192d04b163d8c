export type ReportRow = [label: string, value: string];

export const km = (metres: number): string => `${(metres / 1000).toFixed(2)} km`;

/** Several values under one label. */
export const listRows = (label: string, values: string[]): ReportRow[] =>
  values.map((value, index) => [index === 0 ? label : "", value]);

export const noteRows = (notes: string[]): ReportRow[] => notes.map((note) => ["Note", note]);

export function printReport(title: string, rows: ReportRow[]): void {
  const width = Math.max(...rows.map(([label]) => label.length));
  console.log([title, ...rows.map(([label, value]) => `  ${label.padEnd(width)}  ${value}`)].join("\n"));
}
