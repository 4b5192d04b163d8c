import { lapSeconds } from "@lake-trail/core/awards";
import {
  type LinePoint,
  type Measurement,
  speedProfileOf,
  type Split,
  SPLIT_LENGTH_M,
  splitsOf,
} from "@lake-trail/core/tracking";
import { type Earned, earnedBy } from "@/data/awards";
import type { Db } from "@/data/database";
import { getLake, getLakeVersion } from "@/data/lakes";
import { getMeasurement, getPath, listComparableMeasurements } from "@/data/measurements";
import type { Tour } from "@/data/schema";
import { getSessionByKey, type SessionOnLake } from "@/data/sessions";
import { getTour } from "@/data/tours";
import { type HolesAndDrives, readHolesAndDrives } from "./holes-and-drives";

/** No session that is shorter than this share of the stated length is a lap, so its measurement need not be read. */
const SHORTEST_LAP_SHARE = 0.5;

/** The fastest of a user's laps in one session, for a lake and mode. */
export interface BestLap {
  /** Moving time, as a certificate would print it. */
  seconds: number;
  /** Over the next best. Null if there is no other. */
  leadSeconds: number | null;
}

export interface SessionSummary {
  session: SessionOnLake;
  /** As it stands now. */
  tour: Tour;
  earned: Earned;
  holesAndDrives: HolesAndDrives;
  /** Null for a restored session until it is downloaded. */
  path: LinePoint[][] | null;
  splits: Split[];
  speedProfile: Split[];
  /** The tour was completed during it. */
  completedTour: boolean;
  /** It went round the lake by itself. */
  isLap: boolean;
  /** Null unless it is this session. */
  bestLap: BestLap | null;
}

async function lapOf(
  db: Db,
  session: SessionOnLake,
  measurement: Measurement | undefined,
): Promise<Pick<SessionSummary, "isLap" | "bestLap">> {
  const secondsOf = async (measured: Measurement): Promise<number> => {
    const measuredOn = await getLakeVersion(db, session.lakeId, measured.routeVersion ?? 0);
    return (measuredOn && lapSeconds(measuredOn, measured)) ?? Infinity;
  };
  const seconds = measurement ? await secondsOf(measurement) : Infinity;
  const isLap = seconds < Infinity;
  if (!isLap || session.state !== "finished" || session.syncState === "refused") return { isLap, bestLap: null };

  const shortestM = (await getLake(db, session.lakeId)).routeLengthKm * 1000 * SHORTEST_LAP_SHARE;
  let nextBest = Infinity;
  for (const other of await listComparableMeasurements(db, session, shortestM)) {
    nextBest = Math.min(nextBest, await secondsOf(other));
  }
  const leadSeconds = nextBest < Infinity ? nextBest - seconds : null;
  return { isLap, bestLap: seconds <= nextBest ? { seconds, leadSeconds } : null };
}

/** Null if the user has no such session. */
export async function sessionSummary(db: Db, userId: string, sessionKey: number): Promise<SessionSummary | null> {
  const session = await getSessionByKey(db, userId, sessionKey);
  const tour = session && (await getTour(db, session.tourId));
  if (!session || !tour) return null;
  const measurement = await getMeasurement(db, sessionKey);
  const completedAtMs = tour.completedAtMs ?? -Infinity;
  return {
    session,
    tour,
    completedTour: completedAtMs >= session.startedAtMs && completedAtMs <= (session.endedAtMs ?? Infinity),
    earned: await earnedBy(db, session),
    holesAndDrives: await readHolesAndDrives(db, sessionKey, tour),
    path: await getPath(db, sessionKey),
    splits: measurement ? splitsOf(measurement, SPLIT_LENGTH_M[session.mode]) : [],
    speedProfile: measurement ? speedProfileOf(measurement) : [],
    ...(await lapOf(db, session, measurement)),
  };
}
