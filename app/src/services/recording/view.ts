import { type LatLon, metresBetween } from "@lake-trail/core/geo";
import { stepsIn } from "@lake-trail/core/lakes";
import type { LiveReading } from "@lake-trail/core/tracking";
import { replaceEqualDeep } from "@tanstack/react-query";
import { getDefaultStore } from "jotai";
import { type OpenRecording, type RecordingView, recordingViewAtom } from "@/atoms/recording";
import { liveProgress } from "./live-progress";
import type { LiveTrack } from "./live-track";
import { type OpenSession, ownSession, resumedAtMs, trackOf } from "./open-sessions";

/** About 100 m. The path's tail covers the lag. */
const COVERED_REDRAW_STEPS = 10;

/** The tracker settles points a little behind the position. Further apart than this, a gap may lie between them. */
const TAIL_REACH_M = 150;

const store = getDefaultStore();
let saveFailed = false;

function readingOf(session: OpenSession, { tracker, newestMs }: LiveTrack): LiveReading {
  const receiving = session.row.state === "recording" && newestMs >= resumedAtMs(session);
  if (receiving) return tracker.read(Math.max(newestMs, session.rig.clock.now()));
  // The tracker learns of a pause only from the next fix, so until then its clock is held at the last.
  return { ...tracker.read(newestMs), status: "waiting", speedKmh: 0, offRouteM: null };
}

function tailOf({ path }: LiveTrack, { status, position }: LiveReading): LatLon[] {
  const last = path.tail.at(-1);
  const moving = status === "counting" || status === "offRoute";
  const tail =
    moving && last && position && metresBetween(last, position) < TAIL_REACH_M ? [...path.tail, position] : path.tail;
  return tail.length > 1 ? tail : [];
}

function viewOf(session: OpenSession, track: LiveTrack, shown: RecordingView | null): RecordingView {
  const { key: sessionKey, userId, tourId, lakeId, mode, startedAtMs, notice } = session.row;
  const state = session.row.state === "recording" ? "recording" : "paused";
  const recording: OpenRecording = { sessionKey, tourId, lakeId, mode, state, startedAtMs, notice, saveFailed };
  const last = shown?.recording.sessionKey === sessionKey ? shown : null;

  const fresh = readingOf(session, track);
  // A late batch can lower the total a little, and a readout that runs backwards looks broken.
  const reading = { ...fresh, distanceM: Math.max(fresh.distanceM, last?.reading.distanceM ?? 0) };
  const { progress, covered, medals } = liveProgress(session, track, reading.covered);
  const gainedSteps = last ? stepsIn(covered) - stepsIn(last.covered) : 0;
  const redrawLater = state === "recording" && gainedSteps > 0 && gainedSteps < COVERED_REDRAW_STEPS;
  track.path.extend(track.tracker.log.path);

  return {
    userId,
    recording: replaceEqualDeep(last?.recording, recording),
    reading: replaceEqualDeep(last?.reading, reading),
    progress: replaceEqualDeep(last?.progress, progress),
    covered: last && redrawLater ? last.covered : replaceEqualDeep(last?.covered, covered),
    medals: replaceEqualDeep(last?.medals, medals),
    pathPieces: track.path.pieces,
    pathTail: replaceEqualDeep(last?.pathTail, tailOf(track, reading)),
  };
}

/** Shows the current user's open session, if there is one. Call in turn. */
export async function publish(): Promise<void> {
  const session = await ownSession();
  const view = session ? viewOf(session, await trackOf(session), store.get(recordingViewAtom)) : null;
  store.set(recordingViewAtom, view);
}

/** Needs no database, which may be what is failing. */
export function showSaveFailed(failed: boolean): void {
  if (failed === saveFailed) return;
  saveFailed = failed;
  store.set(recordingViewAtom, (view) => view && { ...view, recording: { ...view.recording, saveFailed } });
}
