import { checkedPosition, FileError, located } from "../files";
import type { LatLon } from "../geo";

type Json = Record<string, unknown>;

export interface Feature {
  properties: Json;
  points: LatLon[];
  /** Lines, and the outer rings of areas. */
  lines: LatLon[][];
}

const isObject = (value: unknown): value is Json => typeof value === "object" && value !== null;

export function isJson(text: string): boolean {
  return /^\s*[{[]/.test(text);
}

function listOf(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  throw new FileError("a list of features or coordinates is missing, so it is not valid GeoJSON.");
}

function positionOf(value: unknown): LatLon {
  const [lon, lat] = listOf(value);
  if (typeof lat === "number" && typeof lon === "number") return checkedPosition(lat, lon);
  throw new FileError("a coordinate is not a pair of numbers.");
}

const lineOf = (value: unknown): LatLon[] => listOf(value).map(positionOf);

function shapesOf({ type, coordinates }: Json): Partial<Feature> {
  switch (type) {
    case "Point":
      return { points: [positionOf(coordinates)] };
    case "MultiPoint":
      return { points: lineOf(coordinates) };
    case "LineString":
      return { lines: [lineOf(coordinates)] };
    case "MultiLineString":
      return { lines: listOf(coordinates).map(lineOf) };
    case "Polygon":
      return { lines: [lineOf(listOf(coordinates)[0])] };
    case "MultiPolygon":
      return { lines: listOf(coordinates).map((rings) => lineOf(listOf(rings)[0])) };
    default:
      throw new FileError("it is JSON, but not a GeoJSON feature or geometry. Export it as GeoJSON.");
  }
}

function featureOf(value: unknown): Feature {
  const json = isObject(value) ? value : {};
  const geometry = json.type === "Feature" ? json.geometry : json;
  const isCollection = isObject(geometry) && geometry.type === "GeometryCollection";
  const shapes = (isCollection ? listOf(geometry.geometries) : [geometry]).filter(isObject).map(shapesOf);
  return {
    properties: isObject(json.properties) ? json.properties : {},
    points: shapes.flatMap((shape) => shape.points ?? []),
    lines: shapes.flatMap((shape) => shape.lines ?? []).filter((line) => line.length > 0),
  };
}

/** A collection's features; a lone feature or geometry counts as one. */
export function readGeoJson(text: string): Feature[] {
  let json: unknown;
  try {
    json = JSON.parse(text.trimStart());
  } catch (error) {
    throw new FileError(`the JSON is damaged or cut short: ${(error as Error).message.replace(/[\s\p{C}]+/gu, " ")}`);
  }
  if (!isObject(json) || json.type !== "FeatureCollection") return [featureOf(json)];
  return listOf(json.features).map((feature, index) => {
    try {
      return featureOf(feature);
    } catch (error) {
      throw located(error, `feature ${index + 1}`);
    }
  });
}
