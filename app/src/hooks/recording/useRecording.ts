import type { LatLon } from "@lake-trail/core/geo";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { AppState } from "react-native";
import {
  liveCoveredAtom,
  liveMedalsAtom,
  livePositionAtom,
  liveProgressAtom,
  liveReadingAtom,
  newGapsAtom,
  openRecordingAtom,
  pathPiecesAtom,
  pathTailAtom,
  type RecordingView,
  routePositionAtom,
} from "@/atoms/recording";
import { recorder } from "@/services/recording";
import { type EndOptions, endOptionsOf } from "@/services/recording/end-options";

// One hook for each part of the open recording, so that a fix redraws only what it changed. Null when none is open.

type Part<Name extends keyof RecordingView> = RecordingView[Name] | null;

export const END_OPTIONS_KEY = ["endOptions"];
const TICK_MS = 1000;

export const useOpenRecording = (): Part<"recording"> => useAtomValue(openRecordingAtom);
export const useLivePosition = (): LatLon | null => useAtomValue(livePositionAtom);
export const useLiveProgress = (): Part<"progress"> => useAtomValue(liveProgressAtom);
export const useLiveCovered = (): Part<"covered"> => useAtomValue(liveCoveredAtom);
export const useLiveMedals = (): Part<"medals"> => useAtomValue(liveMedalsAtom);
export const useNewGaps = (): Part<"newGaps"> => useAtomValue(newGapsAtom);
export const useRoutePosition = (): Part<"routePosition"> => useAtomValue(routePositionAtom);
export const usePathPieces = (): Part<"pathPieces"> => useAtomValue(pathPiecesAtom);
export const usePathTail = (): Part<"pathTail"> => useAtomValue(pathTailAtom);

/** Changes with each fix, and each second between them. While paused, its status is `waiting`. */
export function useLiveReading(): Part<"reading"> {
  const recording = useOpenRecording()?.state === "recording";
  useEffect(() => {
    if (!recording) return;
    const timer = setInterval(() => {
      if (AppState.currentState === "active") void recorder.tick();
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [recording]);
  return useAtomValue(liveReadingAtom);
}

/** Read once, when the component mounts. Null if there is nothing to cut. */
export function useEndOptions(): UseQueryResult<EndOptions | null> {
  return useQuery({
    queryKey: END_OPTIONS_KEY,
    queryFn: () => recorder.withOwnSession(endOptionsOf),
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
    networkMode: "always",
  });
}
