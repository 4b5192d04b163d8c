import { type CertificateFacts, mainTowns } from "@lake-trail/core/awards";
import type { LatLon } from "@lake-trail/core/geo";
import type { LakeId, Town } from "@lake-trail/core/lakes";
import { GOLD, LAKE_INKS, PAPER } from "@/constants/award-colors";
import type { Offset } from "@/utils/camera";
import { type Box, boxAround, distance, nearestOf, pathThrough, pointsAlong, roundCorners } from "@/utils/plane";
import { badgeNumber, type DayBadge } from "./day-table";
import { MapRoom } from "./map-labels";
import type { Caption, Phrase, WidthOf } from "./model";
import { projectionFor } from "./projection";
import type { Wording } from "./wording";

const TOWN_SIZE = 17;
const CORNER_RADIUS = 16;
const START_RADIUS = 11;
const BADGE_RADIUS = 10;
/** On a longer tour only every fifth day has its number, or the discs would hide the line. */
const MOST_NUMBERED_DAYS = 16;
/** Between the circuit and the frame, for the names of the outermost towns. */
const LABEL_ROOM = { x: 76, y: 32 };
const SCALE_BAR_KM = [20, 10, 5, 2, 1];
const LONGEST_SCALE_BAR = 130;

export interface Circuit {
  /** Path data, as is each day's `path`. */
  outline: string;
  days: { path: string; color: string }[];
  start: Offset & { radius: number };
  towns: Offset[];
  badges: DayBadge[];
  scaleBar: Offset & { length: number };
  captions: Caption[];
}

type CircuitFacts = Pick<CertificateFacts, "lakeId" | "outline" | "start">;

export interface CircuitWording extends Pick<Wording, "start" | "startTown"> {
  days: { lines: LatLon[][] }[];
}

interface Plan {
  /** All the sky that the map may use. */
  frame: Box;
  title: Box;
  colors: string[];
  /** The days carry their numbers, to be looked up in the table. */
  numbered: boolean;
}

const townPhrase = ({ name }: Town): Phrase => ({ text: name, face: "italic" });
const startPhrases = ({ start }: CircuitWording): Phrase[] => start.map((text) => ({ text, face: "bold" }));

export const circuitPhrases = (lakeId: LakeId, wording: CircuitWording): Phrase[] => [
  ...startPhrases(wording),
  ...mainTowns(lakeId).map(townPhrase),
];

/** As near to the middle of the day's longest piece as there is room. */
function placeBadge(lines: Offset[][], room: MapRoom): Offset | undefined {
  const [points = []] = lines.map((line) => pointsAlong(line, 2)).sort((a, b) => b.length - a.length);
  const place = points
    .map((point, index) => ({ point, offMiddle: Math.abs(index - points.length / 2) }))
    .sort((a, b) => a.offMiddle - b.offMiddle)
    .find(({ point }) => room.isFree(boxAround(point, 2 * BADGE_RADIUS + 6)))?.point;
  if (place) room.take(boxAround(place, 2 * BADGE_RADIUS));
  return place;
}

export function layOutCircuit(facts: CircuitFacts, wording: CircuitWording, plan: Plan, widthOf: WidthOf): Circuit {
  const { frame, title, colors, numbered } = plan;
  const middle = { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };
  const inner = boxAround(middle, frame.width - 2 * LABEL_ROOM.x, frame.height - 2 * LABEL_ROOM.y);
  const { place, unitsPerMetre } = projectionFor(facts.outline, inner, title);
  const drawn = (line: LatLon[]): Offset[] => roundCorners(line.map(place), CORNER_RADIUS);
  const ring = drawn([...facts.outline, facts.outline[0]]);
  const route = pointsAlong(ring, 3);
  const dayLines = wording.days.map((day) => day.lines.map(drawn));
  const start = { ...nearestOf(route, place(facts.start)), radius: START_RADIUS };

  const room = new MapRoom(route, frame, [title, boxAround(start, 2 * START_RADIUS + 8)]);
  const captions: Caption[] = [];
  const label = (mark: Offset, phrase: Phrase, color: string): boolean => {
    const at = room.takeBeside(mark, widthOf(phrase) * TOWN_SIZE, TOWN_SIZE);
    if (at) captions.push({ ...phrase, size: TOWN_SIZE, x: at.x, y: at.y + TOWN_SIZE * 0.28, color });
    return at !== null;
  };

  // Towns stand on the line like stations. One that finds no room for its name is left out.
  const towns: Offset[] = [];
  startPhrases(wording).some((phrase) => label(start, phrase, GOLD.light));
  for (const town of mainTowns(facts.lakeId).filter(({ name }) => name !== wording.startTown)) {
    const station = nearestOf(route, place(town));
    if (
      [start, ...towns].every((other) => distance(other, station) > 2 * TOWN_SIZE) &&
      label(station, townPhrase(town), PAPER)
    ) {
      towns.push(station);
      room.take(boxAround(station, 7));
    }
  }

  const everyDay = dayLines.length <= MOST_NUMBERED_DAYS;
  const badges = (numbered ? dayLines : []).flatMap((lines, day) => {
    const at = everyDay || (day + 1) % 5 === 0 ? placeBadge(lines, room) : undefined;
    if (!at) return [];
    const badge = { ...at, radius: BADGE_RADIUS, color: colors[day] };
    captions.push(badgeNumber(badge, day, LAKE_INKS[facts.lakeId].deep));
    return [badge];
  });

  const barKm = SCALE_BAR_KM.find((km) => km * 1000 * unitsPerMetre <= LONGEST_SCALE_BAR) ?? 1;
  const scaleBar = { x: title.x, y: title.y + title.height - 6, length: barKm * 1000 * unitsPerMetre };
  const beside = { x: scaleBar.x + scaleBar.length + 9, y: scaleBar.y + 2 };
  captions.push({ ...beside, text: `${barKm} km`, face: "italic", size: 13, align: "left", color: GOLD.light });

  const days = dayLines.map((lines, day) => ({ path: lines.map(pathThrough).join(""), color: colors[day] }));
  return { outline: `${pathThrough(ring)}z`, days, start, towns, badges, scaleBar, captions };
}
