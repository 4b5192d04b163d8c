import { plainWord } from "../files";
import { boundsOf, type LatLon, metresBetween, pointBetween } from "../geo";
import { type Place, PLACE_CATEGORIES, type PlaceCategory } from "../lakes";
import { CATEGORIES, EXACTNESS, PLACE_COLUMNS, tidied } from "./cells";
import type { Feature } from "./geojson";

/** The OpenStreetMap tags of each category. The first that fits wins: a restaurant in a castle is a restaurant. */
const CATEGORY_TAGS: Record<PlaceCategory, Record<string, string[]>> = {
  restaurant: { amenity: ["restaurant", "fast_food", "cafe", "pub", "biergarten", "food_court", "ice_cream"] },
  beach: { natural: ["beach"], leisure: ["beach_resort", "bathing_place", "swimming_area"] },
  sight: {
    tourism: ["attraction", "museum", "viewpoint", "gallery", "artwork", "zoo", "aquarium", "theme_park"],
    historic: [
      "castle",
      "ruins",
      "monument",
      "memorial",
      "manor",
      "fort",
      "church",
      "monastery",
      "archaeological_site",
    ],
  },
};

/** A feature may also have the columns of a CSV file as its properties. In OpenStreetMap, `place` is not a name. */
const NAME_KEYS = [...PLACE_COLUMNS.name.names.filter((name) => name !== "place"), "name:hu"].map(plainWord);
const [CATEGORY_KEYS, ADDRESS_KEYS, POSITION_KEYS] = (["category", "address", "position"] as const).map((column) =>
  PLACE_COLUMNS[column].names.map(plainWord),
);

/** An area is pinned at its middle, which in one wider than this may be far from its entrance. */
const MAX_EXACT_EXTENT_M = 300;

function pinOf(points: LatLon[]): LatLon & Pick<Place, "position"> {
  const [west, south, east, north] = boundsOf(points);
  const corners = [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ] as const;
  const isExact = metresBetween(...corners) <= MAX_EXACT_EXTENT_M;
  return { ...pointBetween(...corners, 0.5), position: isExact ? "exact" : "approximate" };
}

/** By plain key, so that "Category" and "KATEGÓRIA" are found. */
function tagsOf({ properties }: Feature): Map<string, string> {
  // Some exporters put the tags one level down.
  const nested = typeof properties.tags === "object" ? properties.tags : null;
  const tags = new Map<string, string>();
  for (const [key, value] of [...Object.entries(properties), ...Object.entries(nested ?? {})]) {
    if (typeof value === "string" || typeof value === "number") tags.set(plainWord(key), String(value));
  }
  return tags;
}

/** Null for a feature with no name, or of another kind: an export holds many. It must have a position. */
export function placeOfFeature(feature: Feature): Omit<Place, "id"> | null {
  const tags = tagsOf(feature);
  const valuesOf = (keys: string[]): string[] =>
    keys
      .filter((key) => tags.has(key))
      .map((key) => tidied(tags.get(key)!))
      .filter((value) => value !== "");
  const hasTag = ([key, values]: [string, string[]]): boolean =>
    values.includes(tags.get(key)?.trim().toLowerCase() ?? "");
  const category =
    valuesOf(CATEGORY_KEYS).map(CATEGORIES.find).find(Boolean) ??
    PLACE_CATEGORIES.find((each) => Object.entries(CATEGORY_TAGS[each]).some(hasTag));
  if (!category) return null;
  const [name] = valuesOf(NAME_KEYS);
  if (!name) return null;

  const address = [
    ["addrpostcode", "addrcity"],
    ["addrstreet", "addrhousenumber"],
  ]
    .map((keys) => valuesOf(keys).join(" "))
    .filter((part) => part !== "")
    .join(", ");
  const pin = pinOf([...feature.points, ...feature.lines.flat()]);
  const position = valuesOf(POSITION_KEYS).map(EXACTNESS.find).find(Boolean) ?? pin.position;
  return { name, category, address: address || valuesOf(ADDRESS_KEYS)[0] || null, ...pin, position };
}
