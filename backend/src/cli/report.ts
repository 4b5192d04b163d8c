export type ReportRow = [label: string, value: string];

export const noteRows = (notes: string[]): ReportRow[] => notes.map((note) => ["Note", note]);

export function printReport(title: string, rows: ReportRow[]): void {
  const width = Math.max(...rows.map(([label]) => label.length));
  console.log([title, ...rows.map(([label, value]) => `  ${label.padEnd(width)}  ${value}`)].join("\n"));
}
