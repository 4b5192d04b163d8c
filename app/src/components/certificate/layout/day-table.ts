import { GOLD, type LakeInks } from "@/constants/award-colors";
import type { Offset } from "@/utils/camera";
import { colorAlong, mix } from "@/utils/colors";
import type { Box } from "@/utils/plane";
import type { Caption, Phrase, WidthOf } from "./model";
import type { DayLine } from "./wording";

/** From gold through rose to mint: all light enough to shine on a night sky and to carry a dark number. */
const SPECTRUM = ["#F9CE5F", "#FF8F6B", "#F78FBE", "#B9A2F7", "#6FC5F5", "#6FDDB8"];
const FEW_DAYS = [SPECTRUM[0], SPECTRUM[1], SPECTRUM[4], SPECTRUM[2], SPECTRUM[5], SPECTRUM[3]];
/** Along a long spectrum neighbours share a hue, so every second day is paler. */
const PALER = 0.62;

export function dayColors(count: number): string[] {
  if (count === 1) return [GOLD.light];
  if (count <= FEW_DAYS.length) return FEW_DAYS.slice(0, count);
  return Array.from({ length: count }, (_, day) =>
    mix(colorAlong(SPECTRUM, day / (count - 1)), "#FFFFFF", (day % 2) * PALER),
  );
}

/** The more days, the more columns and the smaller the type. Rows leave room for a capital's accent under a descender. */
const TABLES = [
  { upToLines: 5, columns: 1, size: 17, rowHeight: 28, widthShare: 0.72, hasTimes: true },
  { upToLines: 16, columns: 2, size: 14, rowHeight: 22, widthShare: 1, hasTimes: true },
  { upToLines: 48, columns: 3, size: 10.5, rowHeight: 15.8, widthShare: 1, hasTimes: false },
  { upToLines: Infinity, columns: 4, size: 8, rowHeight: 12, widthShare: 1, hasTimes: false },
];

/** A day's number on a disc of its colour, in the table and on the map. */
export interface DayBadge extends Offset {
  radius: number;
  color: string;
}

export interface DayTable {
  badges: DayBadge[];
  /** Path data for the dots that lead from a journey to its kilometres. */
  leaders: string;
  captions: Caption[];
}

const roman = (text: string): Phrase => ({ text, face: "roman" });
const italic = (text: string): Phrase => ({ text, face: "italic" });

export const dayTablePhrases = (days: DayLine[]): Phrase[] =>
  days.flatMap(({ date, journey, km, time }) => [
    italic(date),
    roman(journey),
    roman(km),
    ...(time ? [italic(time)] : []),
  ]);

function tableFor(lineCount: number): (typeof TABLES)[number] & { rows: number } {
  const table = TABLES.find(({ upToLines }) => lineCount <= upToLines)!;
  return { ...table, rows: Math.ceil(lineCount / table.columns) };
}

export function dayTableHeight(lineCount: number): number {
  const { rows, rowHeight } = tableFor(lineCount);
  return rows * rowHeight;
}

export function badgeNumber({ x, y, radius }: DayBadge, day: number, color: string): Caption {
  const size = radius * 1.08;
  return { text: String(day + 1), face: "plain", size, x, y: y + size * 0.37, color };
}

export function layOutDayTable(
  days: DayLine[],
  colors: string[],
  box: Box,
  inks: LakeInks,
  widthOf: WidthOf,
): DayTable {
  const { columns, rows, size, rowHeight, widthShare, hasTimes } = tableFor(days.length);
  const [gutter, space, radius] = [size * 2.2, size * 0.6, size * 0.6];
  const columnWidth = (box.width * widthShare - gutter * (columns - 1)) / columns;
  const dateWidth = size * Math.max(...days.map(({ date }) => widthOf(italic(date))));
  const times = days.flatMap(({ time }) => (hasTimes && time ? italic(time) : []));
  const timeWidth = Math.max(0, ...times.map((time) => size * widthOf(time) + space));
  const dayTable: DayTable = { badges: [], leaders: "", captions: [] };

  days.forEach(({ date, journey, km }, day) => {
    const left = box.x + (box.width * (1 - widthShare)) / 2 + Math.floor(day / rows) * (columnWidth + gutter);
    const middle = box.y + ((day % rows) + 0.5) * rowHeight;
    const badge = { x: left + radius, y: middle, radius, color: colors[day] };
    const line = { y: middle + size * 0.3, size, color: inks.deep };
    const dateX = left + 2 * radius + space;
    const journeyX = dateX + dateWidth + space;
    const kmX = left + columnWidth - timeWidth;
    const roomUntil = kmX - size * widthOf(roman(km)) - space;
    const journeySize = Math.min(size, (roomUntil - journeyX) / widthOf(roman(journey)));
    const leaderFrom = journeyX + journeySize * widthOf(roman(journey)) + space;

    dayTable.badges.push(badge);
    if (roomUntil - leaderFrom > size) dayTable.leaders += `M${roomUntil} ${line.y - 0.5}H${leaderFrom}`;
    dayTable.captions.push(
      badgeNumber(badge, day, inks.deep),
      { ...line, ...italic(date), x: dateX, align: "left", color: inks.accent },
      { ...line, ...roman(journey), x: journeyX, align: "left", size: journeySize },
      { ...line, ...roman(km), x: kmX, align: "right" },
    );
    if (times[day])
      dayTable.captions.push({ ...line, ...times[day], x: kmX + space, align: "left", color: inks.accent });
  });
  return dayTable;
}
