import { FileError, isAbsent, plainWord, readPosition, readTable } from "../files";
import { type Lake, type Place, PLACE_CATEGORIES, type PlaceCategory } from "../lakes";
import { CATEGORIES, choicesOf, EXACTNESS, LAKE_WORDS, PLACE_COLUMNS, readText } from "./cells";
import { isJson, readGeoJson } from "./geojson";
import { isNearLake, isSwapped, NEAR_LAKE_M, refuseFarFromLake } from "./near-lake";
import { placeOfFeature } from "./osm-places";

/** Every phone downloads and clusters them all. */
export const MAX_PLACES = 10_000;
const OSM_CREDIT = "© OpenStreetMap contributors, ODbL 1.0";

const LAKES = choicesOf("lake", LAKE_WORDS);

interface ImportedPlaces {
  places: Place[];
  /** How many entries were left out, by reason. */
  skipped: Record<string, number>;
  /** What the file's source requires. */
  credit: string | null;
}

interface Collector {
  add(place: Omit<Place, "id">): void;
  skip(reason: string): void;
}

function readCsvPlaces(text: string, lake: Lake, { add, skip }: Collector): void {
  readTable(text, PLACE_COLUMNS, (row) => {
    if (row.lake !== "" && LAKES.read(row.lake) !== lake.id) return skip("of another lake");
    const point = readPosition(row.lat, row.lon);
    refuseFarFromLake([lake], point);
    add({
      name: row.name,
      category: CATEGORIES.read(row.category),
      ...point,
      address: isAbsent(row.address) ? null : row.address,
      position: row.position === "" ? "exact" : EXACTNESS.read(row.position),
    });
  });
}

function readOsmPlaces(text: string, lake: Lake, { add, skip }: Collector): void {
  readGeoJson(text, (feature) => {
    if (feature.points.length + feature.lines.length === 0) return skip("without a position");
    const place = placeOfFeature(feature);
    if (!place) skip("unnamed, or not a restaurant, beach or sight");
    else if (isNearLake([lake], place)) add(place);
    else if (isSwapped([lake], place)) skip("with latitude and longitude swapped");
    else skip(`more than ${NEAR_LAKE_M / 1000} km from the route`);
  });
}

/** As "12 of another lake; 1 repeated". */
export function describeSkipped(skipped: ImportedPlaces["skipped"]): string {
  return Object.entries(skipped)
    .map(([reason, count]) => `${count} ${reason}`)
    .join("; ");
}

/** A lake's places from CSV or from an OpenStreetMap GeoJSON export. Throws a `FileError` that names the cause. */
export function readPlaces(text: string, lake: Lake): ImportedPlaces {
  const places = new Map<string, Place>();
  const skipped: ImportedPlaces["skipped"] = {};
  const skip = (reason: string): void => void (skipped[reason] = (skipped[reason] ?? 0) + 1);
  const add = (place: Omit<Place, "id">): void => {
    const name = readText(place.name, "name");
    const key = [name, place.category, place.lat, place.lon].join("\n");
    if (places.has(key)) return skip("repeated");
    if (places.size === MAX_PLACES)
      throw new FileError(`it holds more than ${MAX_PLACES} places, the most for a lake.`);
    const address = place.address && readText(place.address, "address");
    places.set(key, { ...place, id: `${place.category}-${plainWord(name)}-${places.size + 1}`, name, address });
  };

  (isJson(text) ? readOsmPlaces : readCsvPlaces)(text, lake, { add, skip });
  if (places.size === 0) {
    const reasons = describeSkipped(skipped);
    throw new FileError(`it holds no place for ${lake.name}${reasons && ` (left out: ${reasons})`}.`);
  }
  return { places: [...places.values()], skipped, credit: isJson(text) ? OSM_CREDIT : null };
}

export const inCategory = (places: Place[], category: PlaceCategory): Place[] =>
  places.filter((place) => place.category === category);

/** Replaces the categories that `imported` has. The others keep their places, and their source keeps its credit. */
export function withImportedPlaces(lake: Lake, imported: Place[], credit: string): Lake {
  const parts = PLACE_CATEGORIES.map((category) =>
    inCategory(imported, category).length > 0
      ? { category, places: inCategory(imported, category), credit }
      : {
          category,
          places: inCategory(lake.places, category),
          credit: lake.placeCredits?.[category] ?? lake.credits.places,
        },
  ).filter(({ places }) => places.length > 0);
  return {
    ...lake,
    places: parts.flatMap(({ places }) => places),
    placeCredits: Object.fromEntries(parts.map((part) => [part.category, part.credit])),
    credits: { ...lake.credits, places: [...new Set(parts.map((part) => part.credit))].join("; ") },
  };
}
