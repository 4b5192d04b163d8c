import { budapestDate } from "@lake-trail/core/calendar";
import { type Lake, nearestVertex, routeOf, shorterArc, type Town } from "@lake-trail/core/lakes";
import { type Ahead, inOrderAhead, type RoutePosition } from "@lake-trail/core/progress";
import { movingKmh } from "@lake-trail/core/tracking";
import { useStore } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { liveReadingAtom } from "@/atoms/recording";
import { clock } from "@/services/clock";
import { useFormats } from "../common/useDevice";
import { useSetting } from "../common/useSetting";
import { useLiveCovered, useOpenRecording } from "./useRecording";

/** Before this much moving time, the average says too little to give a time by. */
const PACE_KNOWN_SECONDS = 60;
const ARRIVED_M = 100;
/** Whoever goes on this far from a goal that they reached has left it behind. */
const LEFT_GOAL_M = 2000;

/** Words a distance ahead, and the time that it takes at the session's average speed once that is known. */
export function useDistanceAhead(): (metres: number) => { distance: string; time: string | null } {
  const { t } = useTranslation();
  const formats = useFormats();
  // Read without subscribing: it changes with each fix, and what lies ahead is redrawn only as the position moves on.
  const reading = useStore().get(liveReadingAtom);
  const kmh = reading && reading.movingSeconds >= PACE_KNOWN_SECONDS ? movingKmh(reading) : 0;
  return (metres) => {
    const distance = formats.roughDistance(metres);
    if (kmh === 0) return { distance, time: null };
    const total = Math.max(1, Math.round((metres / 1000 / kmh) * 60));
    const parts = { hours: Math.floor(total / 60), minutes: total % 60 };
    return { distance, time: t(`recording.ahead.${parts.hours > 0 ? "hours" : "minutes"}`, parts) };
  };
}

export interface TownsAhead {
  towns: Ahead<Town>[];
  goal: (Ahead<Town> & { reached: boolean }) | null;
  /** Makes a town today's goal, or drops it if it is that already. */
  toggleGoal(town: Town): void;
}

/** A goal lasts for the day and the tour that it was chosen on, over any number of sessions. */
export function useTownsAhead(lake: Lake, position: RoutePosition): TownsAhead {
  const route = routeOf(lake);
  const towns = useMemo(() => inOrderAhead(route, position, lake.towns), [route, position, lake.towns]);
  const [stored, store] = useSetting("goal");
  const tourId = useOpenRecording()?.tourId ?? "";
  const covered = useLiveCovered() ?? [];
  const date = budapestDate(clock.now());

  const isCovered = (town: Town): boolean => {
    const vertex = nearestVertex(route, town);
    return covered.some(({ fromIndex, toIndex }) => fromIndex <= vertex && vertex <= toIndex);
  };
  const chosen = stored?.tourId === tourId && stored.date === date ? stored : null;
  const goal = towns.find(({ item }) => item.name === chosen?.town);
  const awayM = goal
    ? Math.abs(shorterArc(route, position.index, nearestVertex(route, goal.item))) * route.stepM
    : Infinity;
  // Coverage also tells of a goal that was passed with the phone locked.
  const reached = goal !== undefined && (awayM < ARRIVED_M || (!chosen?.wasCovered && isCovered(goal.item)));
  return {
    towns,
    goal: goal && !(reached && awayM > LEFT_GOAL_M) ? { ...goal, reached } : null,
    toggleGoal: (town) =>
      store({ tourId, date, town: town === goal?.item ? null : town.name, wasCovered: isCovered(town) }),
  };
}
