import { type TourMap, tourMap } from "@lake-trail/core/awards";
import { type LakeId, mergeSpans, type RouteSpan } from "@lake-trail/core/lakes";
import type { Mode } from "@lake-trail/core/tracking";
import type { UseQueryResult } from "@tanstack/react-query";
import { useAtomValue, useStore } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { liveCoveredAtom, liveProgressAtom, openRecordingAtom } from "@/atoms/recording";
import type { Tour } from "@/data/schema";
import {
  type CertifiedTour,
  getLatestTour,
  getTour,
  listActiveTours,
  listCompletedCircuits,
  listCoveredSpans,
  listNewestCertifiedTours,
} from "@/data/tours";
import { measuredTour } from "@/services/tours/evaluate-tour";
import { useStoredQuery } from "../common/useStoredQuery";

type Query<Data> = Pick<UseQueryResult<Data>, "data" | "isError"> & { refetch: () => unknown };

interface Tours {
  /** Newest first. Their progress includes the open recording. */
  active: Tour[];
  certified: CertifiedTour[];
  /** Null before the first session. */
  lastMode: Mode | null;
  /** The active tour's; without one, 100 for a circuit that has been completed and otherwise 0. */
  percentOf(lakeId: LakeId, mode: Mode): number;
}

export function useTours(): Query<Tours> {
  const { data, isError, refetch } = useStoredQuery(["tours"], async (db, userId) => ({
    active: await listActiveTours(db, userId),
    lastMode: (await getLatestTour(db, userId))?.mode ?? null,
    certified: await listNewestCertifiedTours(db, userId),
    completed: await listCompletedCircuits(db, userId),
  }));
  const liveTourId = useAtomValue(openRecordingAtom)?.tourId;
  const covered = useAtomValue(liveCoveredAtom);
  // Read without subscribing: it changes every few steps, and `covered` at a pace that suits the screens beneath.
  const store = useStore();

  const tours = useMemo((): Tours | undefined => {
    if (!data) return undefined;
    const live = store.get(liveProgressAtom);
    const active = data.active.map((tour) => {
      if (tour.id !== liveTourId || !live || !covered) return tour;
      return {
        ...tour,
        coveredKm: live.coveredKm,
        percent: live.percent,
        neededKm: live.neededKm,
        covered: [...covered],
      };
    });
    const percentOf = (lakeId: LakeId, mode: Mode): number => {
      const matches = (tour: { lakeId: LakeId; mode: Mode }): boolean => tour.lakeId === lakeId && tour.mode === mode;
      return active.find(matches)?.percent ?? (data.completed.some(matches) ? 100 : 0);
    };
    return { active, certified: data.certified, lastMode: data.lastMode, percentOf };
  }, [data, liveTourId, covered, store]);
  return { data: tours, isError, refetch };
}

/** All that the user has covered of a lake's route, in any tour and in the open recording. */
export function useCoveredSpans(lakeId: LakeId): Query<RouteSpan[]> {
  const { data, isError, refetch } = useStoredQuery(["covered", lakeId], (db, userId) =>
    listCoveredSpans(db, userId, lakeId),
  );
  const covered = useAtomValue(liveCoveredAtom);
  const live = useAtomValue(openRecordingAtom)?.lakeId === lakeId ? covered : null;
  return { data: useMemo(() => data && mergeSpans([...data, ...(live ?? [])]), [data, live]), isError, refetch };
}

/** Without the session that is open on this phone. Null for a tour that has covered nothing yet, or is gone. */
export function useTourDays(tourId: string): UseQueryResult<{ tour: Tour; map: TourMap } | null> {
  return useStoredQuery(["days", tourId], async (db) => {
    const tour = await getTour(db, tourId);
    const map = tour && tourMap(await measuredTour(db, tour));
    return tour && map && { tour, map };
  });
}

/** As in "Lake Velence · Walk". */
export function useTourName(): (tour: { lakeId: LakeId; mode: Mode }) => string {
  const { t } = useTranslation();
  return ({ lakeId, mode }) =>
    t("home.tourName", { lake: t(`common.lakes.${lakeId}`), mode: t(`common.modes.${mode}`) });
}
