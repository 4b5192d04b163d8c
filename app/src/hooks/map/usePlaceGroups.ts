import { groupNearby, type Place, type PlaceCategory } from "@lake-trail/core/lakes";
import { useMemo } from "react";
import { TOUCH_TARGET } from "@/constants/layout";
import { boundsInView, type Camera, isWithin, type Size } from "@/utils/camera";

export interface MapView {
  camera: Camera;
  size: Size;
}

/** The chosen categories' places in view, grouped so that no two pins' touch targets overlap much. */
export function usePlaceGroups(places: Place[], categories: PlaceCategory[], view: MapView | null): Place[][] {
  const metresPerPoint = view?.camera.metresPerPoint;
  // Half steps of zoom, so that panning and small pinches keep the same groups.
  const radiusM = metresPerPoint && TOUCH_TARGET * 2 ** (Math.round(2 * Math.log2(metresPerPoint)) / 2);
  const groups = useMemo(() => {
    const chosen = places.filter((place) => categories.includes(place.category));
    return radiusM ? groupNearby(chosen, radiusM) : [];
  }, [places, categories, radiusM]);

  return useMemo(() => {
    if (!view) return [];
    const bounds = boundsInView(view.camera, view.size);
    return groups.filter(([first]) => isWithin(bounds, first));
  }, [groups, view]);
}
