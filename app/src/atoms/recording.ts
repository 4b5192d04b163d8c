import type { Medal } from "@lake-trail/core/awards";
import type { LatLon } from "@lake-trail/core/geo";
import type { LakeId, RouteSpan } from "@lake-trail/core/lakes";
import type { Progress } from "@lake-trail/core/progress";
import type { LiveReading, Mode } from "@lake-trail/core/tracking";
import { type Atom, atom } from "jotai";
import { currentUserIdAtom } from "./user";

/** Why a recording paused without being asked to. The last three are what became of location access. */
export type PauseCause = "interrupted" | "idle" | "denied" | "approximate" | "servicesOff";

export type RecordingNotice =
  | { kind: PauseCause; atMs: number }
  /** No fixes came for a while, and recording went on. */
  | { kind: "signalGap"; atMs: number; untilMs: number }
  /** The session before this one was full, and was finished. */
  | { kind: "continued"; atMs: number };

export interface OpenRecording {
  sessionKey: number;
  tourId: string;
  lakeId: LakeId;
  mode: Mode;
  state: "recording" | "paused";
  startedAtMs: number;
  notice: RecordingNotice | null;
  /** Fixes are waiting in memory because a write failed. It is being retried. */
  saveFailed: boolean;
}

/** Lines to draw, each of two points or more. */
export type Lines = readonly (readonly LatLon[])[];

/** Each part keeps its identity until it changes. */
export interface RecordingView {
  userId: string;
  recording: OpenRecording;
  reading: LiveReading;
  /** The tour's, with this session. */
  progress: Progress;
  /** The tour's, with this session. Costly to draw, so it moves in steps while recording. */
  covered: readonly RouteSpan[];
  /** Reached and not yet held. They become final at Finish. */
  medals: readonly Medal[];
  pathPieces: Lines;
  /** May be empty. */
  pathTail: readonly LatLon[];
}

export const recordingViewAtom = atom<RecordingView | null>(null);

/** One part, so that its readers sleep through changes to the others. Null for anyone but the recording's owner. */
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
export const pathPiecesAtom = partAtom("pathPieces");
export const pathTailAtom = partAtom("pathTail");
