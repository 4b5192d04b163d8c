import { type Drive, type Hole, HOLE_OUTCOMES, type HoleOutcome } from "@lake-trail/core/tracking";
import type { Db } from "@/data/database";
import { getLake, getLakeVersion } from "@/data/lakes";
import { getMeasurement } from "@/data/measurements";
import type { Tour } from "@/data/schema";
import { metresOverLimit } from "./tours/open-tour";

/** Where a session's figures are not simply what the GPS saw. */
export interface HolesAndDrives {
  /** One group for each outcome that occurred. */
  holeGroups: { outcome: HoleOutcome; holes: Hole[] }[];
  /** Of its bridges, what the tour still lacks. 0 once the tour is over. */
  overLimitM: number;
  /** Those that were left out. */
  drives: Drive[];
}

export async function readHolesAndDrives(db: Db, sessionKey: number, tour: Tour): Promise<HolesAndDrives> {
  const { holes = [], drives = [], coverage = [], routeVersion } = (await getMeasurement(db, sessionKey)) ?? {};
  const bridged = tour.status === "active" ? coverage.filter((stretch) => stretch.bridged) : [];
  const measuredOn = bridged.length > 0 && (await getLakeVersion(db, tour.lakeId, routeVersion ?? 0));
  const groups = HOLE_OUTCOMES.map((outcome) => ({ outcome, holes: holes.filter((hole) => hole.outcome === outcome) }));
  return {
    holeGroups: groups.filter((group) => group.holes.length > 0),
    overLimitM: measuredOn
      ? metresOverLimit({ ...tour, lake: await getLake(db, tour.lakeId) }, bridged, measuredOn)
      : 0,
    drives: drives.filter((drive) => drive.certain),
  };
}
