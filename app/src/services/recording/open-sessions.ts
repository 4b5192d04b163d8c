import type { MedalId } from "@lake-trail/core/awards";
import type { Lake, RouteSpan } from "@lake-trail/core/lakes";
import type { Pause } from "@lake-trail/core/tracking";
import { listMedalAwards } from "@/data/awards";
import { type Db, read } from "@/data/database";
import { getLake } from "@/data/lakes";
import { listPauses } from "@/data/pauses";
import { listOpenSessions, type SessionOnLake } from "@/data/sessions";
import { getSetting } from "@/data/settings";
import { getTour } from "@/data/tours";
import { createQueue } from "@/utils/queue";
import { currentUserId } from "../stored-data";
import { setFixClock } from "./fix-clock";
import { LiveTrack } from "./live-track";
import { deviceRig, type Rig } from "./rig";

/** What the database says of an open session. */
interface Stored {
  row: SessionOnLake;
  pauses: Pause[];
  /** What the session adds to: the newest route, the tour's finished sessions on it, and the user's medals. */
  before: { lake: Lake; covered: RouteSpan[]; medalIds: MedalId[] };
}

/** The database holds the truth. This is a copy of it, with what only this runtime knows. */
export interface OpenSession extends Stored {
  rig: Rig;
  /** Started or resumed by this runtime, so no kill can lie in its last stretch. */
  startedHere: boolean;
  /** Loaded on first need. */
  track: LiveTrack | null;
}

/** Commands, batches and checks take turns, and only they change an open session. */
export const inTurn = createQueue();

let open: OpenSession[] = [];
let stale = true;

async function readStored(db: Db): Promise<Stored[]> {
  const found: Stored[] = [];
  for (const row of await listOpenSessions(db)) {
    const before = {
      lake: await getLake(db, row.lakeId),
      covered: (await getTour(db, row.tourId))?.covered ?? [],
      medalIds: (await listMedalAwards(db, row.userId)).map((award) => award.medalId),
    };
    found.push({ row, pauses: await listPauses(db, row.key), before });
  }
  return found;
}

/** Call after a write that the copy does not follow. */
export function markStale(): void {
  stale = true;
}

/** One for each user who left one open. At most one of them is recording. */
export async function openSessions(): Promise<OpenSession[]> {
  if (!stale) return open;
  stale = false;
  try {
    setFixClock((await read((db) => getSetting(db, "fixClockAheadMs"))) ?? 0);
    open = (await read(readStored)).map((stored) => {
      const known = open.find((session) => session.row.id === stored.row.id);
      // A write can report failure and still have gone through.
      if (known && known.row.pointCount !== stored.row.pointCount) known.track = null;
      return Object.assign(known ?? { rig: deviceRig, startedHere: false, track: null }, stored);
    });
  } catch (error) {
    stale = true;
    throw error;
  }
  return open;
}

export async function recordingSession(): Promise<OpenSession | undefined> {
  return (await openSessions()).find((session) => session.row.state === "recording");
}

export async function ownSession(): Promise<OpenSession | undefined> {
  return (await openSessions()).find((session) => session.row.userId === currentUserId());
}

export async function trackOf(session: OpenSession): Promise<LiveTrack> {
  return (session.track ??= await LiveTrack.load(session.row, session.pauses));
}

/** Brings a loaded track in line with a write. If that fails, the track is dropped, to be loaded afresh. */
export async function updateTrack(session: OpenSession, update: (track: LiveTrack) => Promise<void>): Promise<void> {
  try {
    if (session.track) await update(session.track);
  } catch {
    session.track = null;
  }
}

/** When its last stretch of recording began. */
export function resumedAtMs({ row, pauses }: OpenSession): number {
  return pauses.reduce((latest, pause) => Math.max(latest, pause.toMs ?? 0), row.startedAtMs);
}

/** The last moment at which it is known to have been recording. */
export function lastSignMs(session: OpenSession): number {
  return Math.max(resumedAtMs(session), session.row.lastFixMs ?? 0);
}
