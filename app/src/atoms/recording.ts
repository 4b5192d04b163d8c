import type { Medal } from "@lake-trail/core/awards";
import type { LatLon } from "@lake-trail/core/geo";
import type { LakeId, RouteSpan } from "@lake-trail/core/lakes";
import type { NewGap, Progress, RoutePosition } from "@lake-trail/core/progress";
import type { HoleOutcome, LinePoint, LiveReading, Mode } from "@lake-trail/core/tracking";
import { type Atom, atom } from "jotai";
import { currentUserIdAtom } from "./app";

/** Why a recording paused without being asked to. The last three are what became of location access. */
export type PauseCause = "interrupted" | "idle" | "denied" | "approximate" | "servicesOff";

export type RecordingNotice =
  | { kind: PauseCause; atMs: number }
  /** The user has gone on along the route in a pause. */
  | { kind: "movedInPause"; atMs: number; afterInterruption: boolean }
  /** The pause has stopped watching for that. */
  | { kind: "watchEnded"; atMs: number }
  /** A hole, after which recording went on. The kind is stored, so it keeps its name. */
  | { kind: "signalGap"; atMs: number; untilMs: number }
  /** The session before this one was full, and was finished. */
  | { kind: "continued"; atMs: number };

/** Something that keeps a running recording from counting. `tooFar`: too far off the route for a side way. */
export type Trouble = "offRoute" | "tooFar" | "tooFast" | "weakSignal";

/** What a session has told its user. It is stored, since Android may restart the app for each batch. */
export interface AlertMemory {
  newsKeys: string[];
  trouble: { kind: Trouble; sinceMs: number } | null;
  /** Told, and the route has not been counting since. */
  unmended: Trouble[];
  toldAtMs: Partial<Record<Trouble, number>>;
}

/** What became of a hole. `overLimit`: it was bridged, and the tour could not take all of its route. */
export type ShownHoleOutcome = HoleOutcome | "overLimit";

export interface OpenRecording {
  sessionKey: number;
  tourId: string;
  lakeId: LakeId;
  mode: Mode;
  state: "recording" | "paused";
  startedAtMs: number;
  notice: RecordingNotice | null;
  /** Of the notice's hole. Null while the tracker knows of no movement in it. */
  holeOutcome: ShownHoleOutcome | null;
  /** Fixes are waiting in memory because a write failed. It is being retried. */
  saveFailed: boolean;
}

/** Lines to draw, each of two points or more. */
export type Lines = readonly (readonly LinePoint[])[];

/** Each part keeps its identity until it changes. */
export interface RecordingView {
  /** The current user, who may see it. After a lapsed sign-in that is nobody, and the recording stays in reach. */
  userId: string;
  recording: OpenRecording;
  /** `elapsedSeconds` runs from Start, through stops and pauses. */
  reading: LiveReading & { elapsedSeconds: number };
  /** The tour's, with this session. */
  progress: Progress;
  /** The tour's, with this session. Costly to draw, so it moves in steps while recording. */
  covered: readonly RouteSpan[];
  /** Those that this session has left in the tour, nearest first. */
  newGaps: readonly NewGap[];
  /** Reached and not yet held. They become final at Finish. */
  medals: readonly Medal[];
  /** On the lake's newest route. It moves in steps of some 40 m, and is null until the first fix. */
  routePosition: RoutePosition | null;
  pathPieces: Lines;
  /** May be empty. */
  pathTail: readonly LatLon[];
}

export const recordingViewAtom = atom<RecordingView | null>(null);

/** One part, so that its readers sleep through changes to the others. Null once another user has come. */
function partAtom<Part extends keyof RecordingView>(part: Part): Atom<RecordingView[Part] | null> {
  return atom((get) => {
    const view = get(recordingViewAtom);
    return view?.userId === get(currentUserIdAtom) ? view[part] : null;
  });
}

export const openRecordingAtom = partAtom("recording");
export const liveReadingAtom = partAtom("reading");
export const livePositionAtom = atom((get) => get(liveReadingAtom)?.position ?? null);
export const liveProgressAtom = partAtom("progress");
export const liveCoveredAtom = partAtom("covered");
export const liveMedalsAtom = partAtom("medals");
export const newGapsAtom = partAtom("newGaps");
export const routePositionAtom = partAtom("routePosition");
export const pathPiecesAtom = partAtom("pathPieces");
export const pathTailAtom = partAtom("pathTail");
