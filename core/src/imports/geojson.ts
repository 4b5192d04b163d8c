import { checkedPosition, FileError, located } from "../files";
import type { LatLon } from "../geo";
import { parseJson, splitJson } from "./json-parts";

type Json = Record<string, unknown>;

export interface Feature {
  properties: Json;
  points: LatLon[];
  /** Lines, and the outer rings of areas. */
  lines: LatLon[][];
  /** How many empty positions were left out. */
  unplaced: number;
}

const isObject = (value: unknown): value is Json => typeof value === "object" && value !== null;

export function isJson(text: string): boolean {
  return /^\s*[{[]/.test(text);
}

function listOf(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  throw new FileError("a list of features or coordinates is missing, so it is not valid GeoJSON.");
}

/** Null for an empty position. */
function positionOf(value: unknown): LatLon | null {
  const [lon = null, lat = null] = listOf(value ?? []);
  if (lat === null || lon === null) return null;
  if (typeof lat === "number" && typeof lon === "number") return checkedPosition(lat, lon);
  throw new FileError("a coordinate is not a pair of numbers.");
}

/** A geometry's lists of positions, as written. */
function shapesOf({ type, coordinates }: Json): { points?: unknown; lines?: unknown[] } {
  switch (type) {
    case "Point":
      return { points: [coordinates] };
    case "MultiPoint":
      return { points: coordinates };
    case "LineString":
      return { lines: [coordinates] };
    case "MultiLineString":
      return { lines: listOf(coordinates) };
    case "Polygon":
      return { lines: listOf(coordinates).slice(0, 1) };
    case "MultiPolygon":
      return { lines: listOf(coordinates).flatMap((rings) => listOf(rings).slice(0, 1)) };
    default:
      throw new FileError("it is JSON, but not a GeoJSON feature or geometry. Export it as GeoJSON.");
  }
}

function featureOf(value: unknown): Feature {
  const json = isObject(value) ? value : {};
  const geometry = json.type === "Feature" ? json.geometry : json;
  const isCollection = isObject(geometry) && geometry.type === "GeometryCollection";
  const shapes = (isCollection ? listOf(geometry.geometries) : [geometry]).filter(isObject).map(shapesOf);
  let unplaced = 0;
  const lineOf = (written: unknown): LatLon[] => {
    // In place, so that a line of millions of points is not held twice.
    const line = listOf(written);
    line.forEach((pair, index) => (line[index] = positionOf(pair)));
    const placed = (line.includes(null) ? line.filter((point) => point !== null) : line) as LatLon[];
    unplaced += line.length - placed.length;
    return placed;
  };
  const points = shapes.flatMap((shape) => lineOf(shape.points ?? []));
  const lines = shapes.flatMap((shape) => shape.lines ?? []).map(lineOf);
  const properties = isObject(json.properties) ? json.properties : {};
  return { properties, points, lines: lines.filter((line) => line.length > 0), unplaced };
}

/**
 * Calls `readFeature` with each of a collection's features; a lone feature or geometry counts as one. A `FileError`
 * from `readFeature` gets the feature's number.
 */
export function readGeoJson(text: string, readFeature: (feature: Feature) => void): void {
  const { outline, features } = splitJson(text.trimStart());
  const json = parseJson(outline);
  if (!isObject(json) || json.type !== "FeatureCollection") return readFeature(featureOf(json));
  if (listOf(json.features).length > 0) throw new FileError("it has two lists of features.");
  features.forEach((feature, index) => {
    try {
      readFeature(featureOf(parseJson(feature)));
    } catch (error) {
      throw located(error, `feature ${index + 1}`);
    }
  });
}
