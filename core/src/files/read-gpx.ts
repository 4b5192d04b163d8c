import { SaxesParser } from "saxes";
import type { LatLon } from "../geo";
import { FileError, lineEndsIn, located } from "./file-error";
import { ACCURACY, labelMatcher, SPEED } from "./labels";
import { MAX_DEPTH, MAX_ITEM_LENGTH, MAX_POINTS, MAX_SEGMENTS, refuseOver } from "./limits";
import { plainWord, readOptionalPosition } from "./values";

type Field = "time" | "accuracy" | "speed";

/** Its fields are as the file spells them, and "" where it has none. */
interface GpxPoint extends Record<Field, string> {
  position: LatLon | null;
  /** For the fields whose element states a unit. */
  scales: Partial<Record<Field, number>>;
}

/** What an element's name says. */
interface ElementKind {
  name: string;
  field?: Field;
  scale?: number;
  /** An accuracy inside it is not the position's. */
  isOtherQuantity: boolean;
}

/** The parser holds a whole tag or text, so it gets the file in pieces and an endless one is caught between them. */
const PIECE_LENGTH = MAX_ITEM_LENGTH / 8;
const MAX_ELEMENT_NAMES = 10_000;
const MAX_ATTRIBUTES = 1000;

/** GPX has no element for accuracy, so each app names its own. `hdop` is not a length; `acc` may be an acceleration. */
const FIELD_MATCHERS = [
  ["time", labelMatcher({ names: ["time"] })],
  ["accuracy", labelMatcher({ ...ACCURACY, names: ACCURACY.names.filter((name) => name !== "acc") })],
  ["speed", labelMatcher(SPEED)],
] as const;
const OTHER_QUANTITY = /^(vert|alt|ele$|elevation|height|speed|velocity|bearing|course|heading)/i;

function kindOf(label: string): ElementKind {
  const name = plainWord(label.slice(label.indexOf(":") + 1));
  const [field, match] = FIELD_MATCHERS.find(([, matches]) => matches(name)) ?? [];
  return { name, field, scale: match?.(name)?.scale, isOtherQuantity: OTHER_QUANTITY.test(name) };
}

export function isXml(text: string): boolean {
  return /^\s*</.test(text);
}

/**
 * Reads the segments of all tracks or, in a file that has none, its routes, and counts the points that are left out
 * for having no position. It streams, since a document tree of a large file takes ten times as long to build. A
 * `FileError` from `readPoint` gets the point's line number.
 */
export function readGpx<Point>(
  text: string,
  readPoint: (position: LatLon, point: GpxPoint) => Point,
): { lines: Point[][]; unplaced: number } {
  const start = text.indexOf("<");
  const parser = new SaxesParser();
  const tracks = { lines: [[]] as Point[][], unplaced: 0 };
  const routes = { lines: [[]] as Point[][], unplaced: 0 };
  const kinds = new Map<string, ElementKind>();
  const open: ElementKind[] = [];
  let [pointDepth, pointCount, attributeCount, lastTagAt] = [0, 0, 0, 0];
  let point: GpxPoint | null = null;
  let field: Field | undefined;
  /** Garmin's planners keep the road to the next route point inside that point, as `rpt` elements. */
  const onward: (LatLon | null)[] = [];

  const knownKind = (label: string): ElementKind => {
    let kind = kinds.get(label);
    if (!kind) kinds.set(label, (kind = kindOf(label)));
    refuseOver(MAX_ELEMENT_NAMES, kinds.size, "kinds of element");
    return kind;
  };
  const positionOf = ({ lat = "", lon = "" }: Record<string, string>): LatLon | null => {
    refuseOver(MAX_POINTS, ++pointCount, "points");
    return readOptionalPosition(lat.trim(), lon.trim());
  };
  const startLine = ({ lines }: typeof tracks): void => {
    if (lines[lines.length - 1].length > 0) lines.push([]);
    refuseOver(MAX_SEGMENTS, lines.length, "segments");
  };
  const startField = (
    into: GpxPoint,
    kind: ElementKind,
    { unit, units = unit, type }: Record<string, string>,
  ): void => {
    const labelled = kind.field && kind.field !== "time" && units ? knownKind(`${kind.name} ${units}`) : kind;
    const isOfOtherQuantity =
      labelled.field === "accuracy" && (open[open.length - 2].isOtherQuantity || OTHER_QUANTITY.test(type ?? ""));
    field = labelled.field && into[labelled.field] === "" && !isOfOtherQuantity ? labelled.field : undefined;
    if (field) into.scales[field] = labelled.scale;
  };
  const addText = (content: string): void => {
    if (point && field) point[field] += content.trim();
  };

  parser.on("error", (error) => {
    throw new FileError(`the XML is damaged or cut short: ${error.message.replace(/^[\d:]+ /, "").slice(0, 80)}`);
  });
  parser.on("text", addText);
  parser.on("cdata", addText);
  parser.on("attribute", () => refuseOver(MAX_ATTRIBUTES, ++attributeCount, "attributes in one tag"));
  parser.on("opentag", (tag) => {
    const kind = knownKind(tag.name);
    const { name } = kind;
    refuseOver(MAX_DEPTH, open.push(kind), "levels of nesting");
    if (open.length === 1 && name !== "gpx") throw new FileError("the file is XML, but not GPX. Export it as GPX.");
    if (point && name === "rpt") onward.push(positionOf(tag.attributes));
    else if (point) startField(point, kind, tag.attributes);
    else if (name === "trkpt" || name === "rtept") {
      point = { position: positionOf(tag.attributes), time: "", accuracy: "", speed: "", scales: {} };
      pointDepth = open.length;
    } else if (name === "trk" || name === "trkseg") startLine(tracks);
    else if (name === "rte") startLine(routes);
    // The parser keeps each open tag, and long attribute values take many times their length.
    tag.attributes = {};
    attributeCount = 0;
    lastTagAt = parser.position;
  });
  parser.on("closetag", () => {
    field = undefined;
    lastTagAt = parser.position;
    const { name } = open.pop()!;
    if (!point || open.length >= pointDepth) return;
    const into = name === "trkpt" ? tracks : routes;
    for (const position of [point.position, ...onward.splice(0)]) {
      if (position) into.lines[into.lines.length - 1].push(readPoint(position, point));
      else into.unplaced++;
      point.time = "";
    }
    point = null;
  });

  try {
    for (let from = start; from < text.length; from += PIECE_LENGTH) {
      refuseOver(MAX_ITEM_LENGTH, from - start - lastTagAt, "characters in one tag or text");
      parser.write(text.slice(from, from + PIECE_LENGTH));
    }
    parser.close();
  } catch (error) {
    throw located(error, `line ${parser.line + lineEndsIn(text.slice(0, start))}`);
  }
  const { lines, unplaced } = tracks.lines[0].length > 0 ? tracks : routes;
  if (lines[0].length === 0) throw new FileError("the GPX file has no track points with a position.", "empty");
  return { lines: lines.filter((line) => line.length > 0), unplaced };
}
