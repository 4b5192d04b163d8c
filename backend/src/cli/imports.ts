import type { Partner } from "@lake-trail/core/contracts";
import type { LatLon } from "@lake-trail/core/geo";
import {
  coordinates,
  CORRIDOR_M,
  describeRouteChange,
  describeSkipped,
  inCategory,
  kilometres,
  MAX_LOCATIONS,
  readLines,
  readPartners,
  readPlaces,
  withImportedRoute,
  withOtherWay,
} from "@lake-trail/core/imports";
import { BUNDLED_LAKES, type LakeId, PLACE_CATEGORIES, type PlaceCategory } from "@lake-trail/core/lakes";
import type { Db } from "../db/database";
import { storePlaces, storeRoute } from "../services/imports";
import { storePartners } from "../services/partners";
import { type DatabaseOptions, databaseRow, withDatabase } from "./database";
import { readUserFile } from "./read-file";
import { noteRows, printReport, type ReportRow } from "./report";

interface ImportOptions extends DatabaseOptions {
  credit?: string;
  also?: string[];
}

const DEFAULT_CREDIT = "Lake Trail Tracker";

/** Called only once a file has passed every check, so that a bad one does not even create the data folder. */
async function store<Result>(
  options: ImportOptions,
  work: (db: Db) => Promise<Result>,
): Promise<{ result: Result; storedIn: ReportRow }> {
  return { result: await withDatabase({ ...options, mayCreate: true }, work), storedIn: databaseRow(options) };
}

const verbFor = ({ dryRun }: ImportOptions): string => (dryRun ? "Dry run: would import" : "Imported");

export async function importRoute(id: LakeId, file: string, options: ImportOptions): Promise<void> {
  const notes: string[] = [];
  const linesOf = (name: string, text: string): LatLon[][] => readLines(text, (note) => notes.push(`${name}: ${note}`));
  const imported = await readUserFile(file, (text) => withImportedRoute(BUNDLED_LAKES[id], linesOf(file, text)));
  let { lake } = imported;
  for (const other of options.also ?? [])
    lake = await readUserFile(other, (text) => withOtherWay(lake, linesOf(other, text)));

  const { result, storedIn } = await store(options, (db) =>
    storeRoute(db, id, lake.waypoints, options.credit ?? DEFAULT_CREDIT),
  );
  const { before, after } = result;
  if (after === before) return printReport(`${lake.name} has this route already.`, [...noteRows(notes), storedIn]);

  const change = describeRouteChange(before, after);
  const metres = (value: number): string => `${Math.round(value)} m`;
  const widened =
    change.widenedM > 0 ? `; up to ${metres(change.widestCorridorM)} on ${kilometres(change.widenedM)}` : "";
  printReport(`${verbFor(options)} route version ${after.routeVersion} of ${lake.name}.`, [
    ["Length", `${kilometres(change.lengthM)} (stated: ${lake.routeLengthKm} km)`],
    ["End gap closed", metres(imported.gapM)],
    [
      "Line moved",
      `${metres(change.meanMoveM)} on average; ${metres(change.greatestMoveM)} at most, at ${coordinates(change.greatestMoveAt)}`,
    ],
    ["Corridor", metres(CORRIDOR_M) + widened],
    ["Credit", after.credits.route],
    ...noteRows(notes),
    storedIn,
  ]);
}

export async function importPlaces(id: LakeId, file: string, options: ImportOptions): Promise<void> {
  const { places, skipped, credit } = await readUserFile(file, (text) => readPlaces(text, BUNDLED_LAKES[id]));
  const { result, storedIn } = await store(options, (db) =>
    storePlaces(db, id, places, options.credit ?? credit ?? DEFAULT_CREDIT),
  );
  const { before, after } = result;
  const leftOut: ReportRow = ["Left out", describeSkipped(skipped) || "none"];
  if (after === before) return printReport(`${after.name} has these places already.`, [leftOut, storedIn]);

  const categoryRow = (category: PlaceCategory): ReportRow => {
    const [imported, held] = [places, before.places].map((all) => inCategory(all, category).length);
    return [category, imported > 0 ? `${imported} (before: ${held})` : `${held} (kept)`];
  };
  printReport(`${verbFor(options)} places version ${after.placesVersion} of ${after.name}.`, [
    ...PLACE_CATEGORIES.map(categoryRow),
    leftOut,
    ["Credit", after.credits.places],
    storedIn,
  ]);
}

function partnerRows(challengeId: string, { sample, offer, locations }: Partner, isImported: boolean): ReportRow[] {
  if (sample) return [[challengeId, "still a sample: production mode will not start"]];
  return [
    [challengeId, (offer ?? "One free ice cream") + (isImported ? "" : " (as before)")],
    ...locations.map(({ name, address }): ReportRow => ["", `at ${name}, ${address}`]),
  ];
}

export async function importPartners(file: string, options: ImportOptions): Promise<void> {
  const { partners, unusedRows } = await readUserFile(file, readPartners);
  const { result, storedIn } = await store(options, (db) => storePartners(db, partners, Date.now()));
  const isImported = (id: string): boolean => partners.some(({ challengeId }) => challengeId === id);
  const whyUnused = `repeated, past a challenge's ${MAX_LOCATIONS}, or left without a challenge`;
  printReport(`${verbFor(options)} the partners of ${partners.length} of ${result.partners.length} challenges.`, [
    ...result.partners.flatMap(({ challengeId, ...partner }) =>
      partnerRows(challengeId, partner, isImported(challengeId)),
    ),
    ["Rows not used", unusedRows > 0 ? `${unusedRows}: ${whyUnused}` : "none"],
    ["Coupons updated", String(result.updatedCoupons)],
    storedIn,
  ]);
}
