import { type Challenge, CHALLENGES, type ChallengeId } from "../awards";
import { isSameLocation, type Partner, type PartnerLocation } from "../contracts";
import { type Column, FileError, isAbsent, plainWord, quoted, readPosition, readTable } from "../files";
import { BUNDLED_LAKES } from "../lakes";
import { choicesOf, LAKE_WORDS, LOCATION_COLUMNS, readText } from "./cells";
import { isNearLake, refuseFarFromLake } from "./near-lake";

const COLUMNS = {
  ...LOCATION_COLUMNS,
  address: { ...LOCATION_COLUMNS.address, required: true },
  challenge: { names: ["challenge", "challenge_id", "kihívás", "lake", "lake_id", "tó"] },
  offer: { names: ["offer", "ajánlat", "reward", "jutalom", "kedvezmény"] },
} satisfies Record<string, Column>;

const CHALLENGE_IDS = choicesOf<ChallengeId>("challenge", {
  "complete-balaton": ["balaton", ...LAKE_WORDS.balaton],
  "complete-tisza": ["tisza", ...LAKE_WORDS.tisza],
  "complete-velence": ["velence", ...LAKE_WORDS.velence],
  "distance-100": ["distance", "distance_total", "100 km", "távolság"],
});

/** Each coupon carries its partner's locations, and a phone lists them. */
export const MAX_LOCATIONS = 100;

export interface ImportedPartner extends Pick<Partner, "locations" | "offer"> {
  challengeId: ChallengeId;
}

interface ImportedPartners {
  /** At most one for each challenge. */
  partners: ImportedPartner[];
  /** Repeats, rows past the limit, and rows that name no challenge and for which none was left. */
  unusedRows: number;
}

interface Row {
  location: PartnerLocation;
  offer: string | null;
  challengeId: ChallengeId | null;
}

function readRows(text: string): Row[] {
  const rows: Row[] = [];
  readTable(text, COLUMNS, (row) => {
    const location = {
      name: readText(row.name, "name"),
      address: readText(row.address, "address"),
      ...readPosition(row.lat, row.lon),
    };
    refuseFarFromLake(Object.values(BUNDLED_LAKES), location);
    rows.push({
      location,
      offer: isAbsent(row.offer) ? null : readText(row.offer, "offer"),
      challengeId: row.challenge === "" ? null : CHALLENGE_IDS.read(row.challenge),
    });
  });
  if (rows.length === 0) throw new FileError("the file has a header but no partners.");
  return rows;
}

/** The rows that name the challenge, or else those that name none and lie at its lake. */
function rowsFor({ id, lakeId }: Challenge, rows: Row[]): Row[] {
  const named = rows.filter((row) => row.challengeId === id);
  if (named.length > 0) return named;
  return rows.filter((row) => !row.challengeId && (!lakeId || isNearLake([BUNDLED_LAKES[lakeId]], row.location)));
}

function offerOf(id: ChallengeId, rows: Row[]): string | null {
  const offers = rows.flatMap((row) => row.offer ?? []);
  const other = offers.find((offer) => plainWord(offer) !== plainWord(offers[0]));
  if (other === undefined) return offers[0] ?? null;
  throw new FileError(
    `${id} is given two offers, ${quoted(offers[0])} and ${quoted(other)}. ` +
      "Give each challenge rows of its own, with one offer.",
  );
}

/** The first row of each location, up to the limit. */
function distinctRows(rows: Row[]): Row[] {
  const kept: Row[] = [];
  for (const row of rows) {
    if (kept.length === MAX_LOCATIONS) break;
    if (!kept.some(({ location }) => isSameLocation(location, row.location))) kept.push(row);
  }
  return kept;
}

/** Each row is one location of a challenge's partner. Throws a `FileError` that names the cause. */
export function readPartners(text: string): ImportedPartners {
  const rows = readRows(text);
  const chosen = CHALLENGES.map((challenge) => {
    const fitting = rowsFor(challenge, rows);
    const locations = distinctRows(fitting).map((row) => row.location);
    return { challengeId: challenge.id, offer: offerOf(challenge.id, fitting), locations };
  });
  return {
    partners: chosen.filter(({ locations }) => locations.length > 0),
    unusedRows: rows.length - new Set(chosen.flatMap(({ locations }) => locations)).size,
  };
}
