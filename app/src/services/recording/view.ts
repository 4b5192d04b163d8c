import { type LatLon, metresBetween } from "@lake-trail/core/geo";
import { mergeSpans, routeOf, type RouteSpan, stepsIn, vertexAt } from "@lake-trail/core/lakes";
import { routePositionOf } from "@lake-trail/core/progress";
import type { LiveReading } from "@lake-trail/core/tracking";
import { replaceEqualDeep } from "@tanstack/react-query";
import { getDefaultStore } from "jotai";
import { type OpenRecording, type RecordingView, recordingViewAtom, type ShownHoleOutcome } from "@/atoms/recording";
import { refreshStoredData, storedDataChanged, syncTriggers } from "../stored-data";
import { metresOverLimit } from "../tours/open-tour";
import type { LiveTrack } from "./live-track";
import type { OpenSession } from "./open-session";
import type { Recorder, RecorderListener } from "./recorder";

/** The covered route is redrawn once it has grown by about 100 m. The path's tail hides the lag. */
const COVERED_REDRAW_STEPS = 10;

/** The tracker's path ends a little behind the position. Further apart than this, a hole may lie between them. */
const TAIL_REACH_M = 150;

function readingOf(session: OpenSession, { tracker, newestMs }: LiveTrack): LiveReading {
  const receiving = session.isRecording && newestMs >= session.resumedAtMs;
  if (receiving) return tracker.read(Math.max(newestMs, session.now()));
  // The tracker learns of a pause only from the next fix, so until then its clock is held at the last.
  const held = tracker.read(newestMs);
  const position = session.loadedWatch?.position ?? held.position;
  return { ...held, position, status: "waiting", speedKmh: 0, offRouteM: null };
}

function tailOf({ path }: LiveTrack, { status, position }: LiveReading): LatLon[] {
  const last = path.tail.at(-1);
  const moving = status === "counting" || status === "offRoute" || status === "mayBeDriving";
  const tail =
    moving && last && position && metresBetween(last, position) < TAIL_REACH_M ? [...path.tail, position] : path.tail;
  return tail.length > 1 ? tail : [];
}

function holeOutcomeOf(session: OpenSession, track: LiveTrack, reading: LiveReading): ShownHoleOutcome | null {
  const { notice } = session.row;
  if (notice?.kind !== "signalGap") return null;
  const { holes } = track.tracker.log;
  const hole = holes.find(({ fromMs, toMs }) => fromMs < notice.untilMs && toMs > notice.atMs);
  if (!hole) return null;
  const bridge = reading.bridged.filter(({ fromMs }) => fromMs >= hole.fromMs && fromMs <= hole.toMs);
  const tour = { lake: session.before.lake, covered: session.tourProgress(track, reading).covered };
  return bridge.length > 0 && metresOverLimit(tour, bridge, track.options.route.lake) > 0 ? "overLimit" : hole.outcome;
}

/** Whether the covered route has lost nothing, and gained too little to be worth drawing. */
function hasBarelyGrown(drawn: readonly RouteSpan[], covered: readonly RouteSpan[]): boolean {
  const steps = stepsIn(covered);
  return steps - stepsIn(drawn) < COVERED_REDRAW_STEPS && stepsIn(mergeSpans([...drawn, ...covered])) === steps;
}

function viewOf(
  session: OpenSession,
  track: LiveTrack,
  { userId, saveFailed }: Parameters<RecorderListener["show"]>[1],
  shown: RecordingView | null,
): RecordingView {
  const { key: sessionKey, tourId, lakeId, mode, startedAtMs, notice } = session.row;
  const state = session.isRecording ? "recording" : "paused";
  const last = shown?.recording.sessionKey === sessionKey && shown.recording.mode === mode ? shown : null;

  const fresh = readingOf(session, track);
  // A late batch can lower the total a little, and a readout that runs backwards looks broken.
  const distanceM = Math.max(fresh.distanceM, last?.reading.distanceM ?? 0);
  const elapsedSeconds = Math.max(fresh.movingSeconds, Math.round((session.now() - startedAtMs) / 1000));
  const route = routeOf(session.before.lake);
  const { position } = fresh;
  const routePosition = position && routePositionOf(route, position, track.tracker.log.path, last?.routePosition);
  // The tracker measures to the nearest route, also across the water. The screen gives the map's way back.
  const wayBackM = position && routePosition && metresBetween(position, vertexAt(route, routePosition.index));
  const reading = { ...fresh, distanceM, elapsedSeconds, offRouteM: fresh.offRouteM && wayBackM };
  const { progress, covered, medals, gaps } = session.tourProgress(track, reading);
  const redrawLater = last && state === "recording" && hasBarelyGrown(last.covered, covered);
  const holeOutcome = holeOutcomeOf(session, track, reading);
  const recording: OpenRecording = {
    sessionKey,
    tourId,
    lakeId,
    mode,
    state,
    startedAtMs,
    notice,
    holeOutcome,
    saveFailed,
  };
  track.path.follow(track.tracker.log.path);

  return {
    userId,
    recording: replaceEqualDeep(last?.recording, recording),
    reading: replaceEqualDeep(last?.reading, reading),
    progress: replaceEqualDeep(last?.progress, progress),
    covered: redrawLater ? last.covered : replaceEqualDeep(last?.covered, covered),
    newGaps: replaceEqualDeep(last?.newGaps, gaps),
    medals: replaceEqualDeep(last?.medals, medals),
    routePosition,
    pathPieces: track.path.pieces,
    pathTail: replaceEqualDeep(last?.pathTail, tailOf(track, reading)),
  };
}

/** Passes what the recorder does on to the screens' atoms, their queries and sync. */
const listener: RecorderListener = {
  async show(session, state) {
    const store = getDefaultStore();
    const view = session ? viewOf(session, await session.track(), state, store.get(recordingViewAtom)) : null;
    store.set(recordingViewAtom, view);
  },
  showSaveFailed() {
    getDefaultStore().set(
      recordingViewAtom,
      (view) => view && { ...view, recording: { ...view.recording, saveFailed: true } },
    );
  },
  async changed(change) {
    if (change !== "start") syncTriggers.emit(change);
    if (change !== "pause") await refreshStoredData();
  },
};

/** Connects a recorder with the rest of the app, and shows its open session. It can be tried again. */
export function connectRecorder(recorder: Recorder): Promise<void> {
  recorder.listener = listener;
  storedDataChanged.subscribe(recorder.reload);
  return recorder.check();
}
