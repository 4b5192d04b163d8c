import { CHALLENGES, type ChallengeId } from "../awards";
import { type Column, FileError, readPosition, readTable } from "../files";
import type { LatLon } from "../geo";
import { BUNDLED_LAKES } from "../lakes";
import { choicesOf, LAKE_WORDS, LOCATION_COLUMNS, readText } from "./cells";
import { isNearLake, refuseFarFromLake } from "./near-lake";

const COLUMNS = {
  ...LOCATION_COLUMNS,
  address: { ...LOCATION_COLUMNS.address, required: true },
  challenge: { names: ["challenge", "challenge_id", "kihívás", "lake", "lake_id", "tó"] },
} satisfies Record<string, Column>;

const CHALLENGE_IDS = choicesOf<ChallengeId>("challenge", {
  "complete-balaton": ["balaton", ...LAKE_WORDS.balaton],
  "complete-tisza": ["tisza", ...LAKE_WORDS.tisza],
  "complete-velence": ["velence", ...LAKE_WORDS.velence],
  "distance-100": ["distance", "distance_total", "100 km", "távolság"],
});

interface Shop extends LatLon {
  name: string;
  address: string;
}

export interface ImportedPartners {
  /** At most one for each challenge. */
  partners: (Shop & { challengeId: ChallengeId })[];
  /** Rows that name no challenge, and for which none was left. */
  unusedRows: number;
}

/**
 * A challenge has one partner: the row that names it, or else the first row that names none and lies at its lake.
 * Throws a `FileError` that names the cause.
 */
export function readPartners(text: string): ImportedPartners {
  const named = new Map<ChallengeId, Shop>();
  const firstFitting = new Map<ChallengeId, Shop>();
  let rows = 0;

  readTable(text, COLUMNS, (row) => {
    const shop = {
      name: readText(row.name, "name"),
      address: readText(row.address, "address"),
      ...readPosition(row.lat, row.lon),
    };
    refuseFarFromLake(Object.values(BUNDLED_LAKES), shop);
    rows++;
    if (row.challenge !== "") {
      const id = CHALLENGE_IDS.read(row.challenge);
      if (named.has(id)) throw new FileError(`${id} is given a second partner, and a challenge has only one.`);
      named.set(id, shop);
      return;
    }
    for (const { id, lakeId } of CHALLENGES) {
      if (!firstFitting.has(id) && (!lakeId || isNearLake([BUNDLED_LAKES[lakeId]], shop))) firstFitting.set(id, shop);
    }
  });

  if (rows === 0) throw new FileError("the file has a header but no partners.");
  const chosen = new Map([...firstFitting, ...named]);
  return {
    partners: [...chosen].map(([challengeId, shop]) => ({ ...shop, challengeId })),
    unusedRows: rows - new Set(chosen.values()).size,
  };
}
