import { boundsOf, type LatLon, metresBetween, pointBetween } from "../geo";
import { type Place, PLACE_CATEGORIES, type PlaceCategory } from "../lakes";
import { tidied } from "./cells";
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

/** Null for a feature with no name or position, or of another kind: an export holds many. */
export function placeOfFeature({ properties, points, lines }: Feature): Omit<Place, "id"> | null {
  // Some exporters put the tags one level down.
  const tags = (properties.tags ?? properties) as Record<string, unknown>;
  const tag = (key: string): string =>
    ["string", "number"].includes(typeof tags[key]) ? tidied(String(tags[key])) : "";
  const category = PLACE_CATEGORIES.find(
    (each) =>
      tag("category") === each ||
      Object.entries(CATEGORY_TAGS[each]).some(([key, values]) => values.includes(tag(key))),
  );
  const name = tag("name") || tag("name:hu");
  if (!category || !name || points.length + lines.length === 0) return null;

  const address = [
    ["addr:postcode", "addr:city"],
    ["addr:street", "addr:housenumber"],
  ]
    .map((keys) => keys.map(tag).join(" ").trim())
    .filter((part) => part !== "")
    .join(", ");
  return { name, category, address: address || tag("address") || null, ...pinOf([...points, ...lines.flat()]) };
}
