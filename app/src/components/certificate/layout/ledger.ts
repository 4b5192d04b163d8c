import type { LakeInks } from "@/constants/award-colors";
import type { Offset } from "@/utils/camera";
import type { Box } from "@/utils/plane";
import type { Caption, Phrase, WidthOf } from "./model";
import type { DayLine } from "./wording";

/** The more days, the more columns and the smaller the type. */
const TABLES = [
  { upToLines: 5, columns: 1, size: 17, rowHeight: 28, widthShare: 0.62 },
  { upToLines: 16, columns: 2, size: 14, rowHeight: 22, widthShare: 1 },
  { upToLines: 48, columns: 3, size: 10.5, rowHeight: 14.4, widthShare: 1 },
  { upToLines: Infinity, columns: 4, size: 8, rowHeight: 10.8, widthShare: 1 },
];

/** A day's number on a disc of its colour, in the table and on the map. */
export interface DayBadge extends Offset {
  radius: number;
  color: string;
}

export interface Ledger {
  badges: DayBadge[];
  /** Path data for the dots that lead from a journey to its kilometres. */
  leaders: string;
  captions: Caption[];
}

const roman = (text: string): Phrase => ({ text, face: "roman" });
const italic = (text: string): Phrase => ({ text, face: "italic" });

export const ledgerPhrases = (days: DayLine[]): Phrase[] =>
  days.flatMap(({ date, journey, km }) => [italic(date), roman(journey), roman(km)]);

function tableFor(lineCount: number): (typeof TABLES)[number] & { rows: number } {
  const table = TABLES.find(({ upToLines }) => lineCount <= upToLines)!;
  return { ...table, rows: Math.ceil(lineCount / table.columns) };
}

export function ledgerHeight(lineCount: number): number {
  const { rows, rowHeight } = tableFor(lineCount);
  return rows * rowHeight;
}

export function badgeNumber({ x, y, radius }: DayBadge, day: number, color: string): Caption {
  const size = radius * 1.08;
  return { text: String(day + 1), face: "plain", size, x, y: y + size * 0.37, color };
}

export function layOutLedger(days: DayLine[], colors: string[], box: Box, inks: LakeInks, widthOf: WidthOf): Ledger {
  const { columns, rows, size, rowHeight, widthShare } = tableFor(days.length);
  const [gutter, space, radius] = [size * 2.2, size * 0.6, size * 0.6];
  const columnWidth = (box.width * widthShare - gutter * (columns - 1)) / columns;
  const dateWidth = size * Math.max(...days.map(({ date }) => widthOf(italic(date))));
  const ledger: Ledger = { badges: [], leaders: "", captions: [] };

  days.forEach(({ date, journey, km }, day) => {
    const left = box.x + (box.width * (1 - widthShare)) / 2 + Math.floor(day / rows) * (columnWidth + gutter);
    const middle = box.y + ((day % rows) + 0.5) * rowHeight;
    const badge = { x: left + radius, y: middle, radius, color: colors[day] };
    const line = { y: middle + size * 0.3, size, color: inks.deep };
    const dateX = left + 2 * radius + space;
    const journeyX = dateX + dateWidth + space;
    const roomUntil = left + columnWidth - size * widthOf(roman(km)) - space;
    const journeySize = Math.min(size, (roomUntil - journeyX) / widthOf(roman(journey)));
    const leaderFrom = journeyX + journeySize * widthOf(roman(journey)) + space;

    ledger.badges.push(badge);
    if (roomUntil - leaderFrom > size) ledger.leaders += `M${roomUntil} ${line.y - 0.5}H${leaderFrom}`;
    ledger.captions.push(
      badgeNumber(badge, day, inks.deep),
      { ...line, ...italic(date), x: dateX, align: "left", color: inks.accent },
      { ...line, ...roman(journey), x: journeyX, align: "left", size: journeySize },
      { ...line, ...roman(km), x: left + columnWidth, align: "right" },
    );
  });
  return ledger;
}
