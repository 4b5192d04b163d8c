import type { Lake } from "@lake-trail/core/lakes";
import { pickUpSpot, type Spot } from "@lake-trail/core/progress";
import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { openRecordingAtom, routePositionAtom } from "@/atoms/recording";
import type { Tour } from "@/data/schema";
import { leftOffAt } from "@/services/tours/left-off";
import { useStoredQuery } from "../common/useStoredQuery";

const pausedAtAtom = atom((get) => (get(openRecordingAtom)?.state === "paused" ? get(routePositionAtom)?.point : null));

/** Where an active tour goes on without a gap. Null before it has covered anything, and while it is being recorded. */
export function usePickUp(lake: Lake, tour: Tour | undefined): Spot | null {
  const stored = useStoredQuery(["leftOffAt", tour?.id], async (db) => (tour ? leftOffAt(db, tour) : null)).data;
  const pausedAt = useAtomValue(pausedAtAtom);
  const point = useAtomValue(openRecordingAtom)?.tourId === tour?.id ? pausedAt : stored;
  const covered = tour?.covered;
  return useMemo(() => (covered && point ? pickUpSpot(lake, covered, point) : null), [lake, covered, point]);
}
