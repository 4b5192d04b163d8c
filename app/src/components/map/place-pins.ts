import { boundsOf } from "@lake-trail/core/geo";
import { groupNearby, type Lake, type Place, routeOf } from "@lake-trail/core/lakes";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { PLACE_ICONS } from "@/constants/icons";
import { TOUCH_TARGET } from "@/constants/layout";
import type { CameraControl } from "@/hooks/map/useCamera";
import { boundsInView, cameraShowing, isWithin, type Size, spreadApart } from "@/utils/camera";
import type { MapPin } from "./model";

const CAMERA_IDLE_MS = 120;
/** Pins that face each other across narrow water are drawn this many points apart. */
const PIN_SPACING = 38;

interface Options {
  lake: Lake;
  size: Size;
  control: CameraControl;
  places?: readonly Place[];
  onOpen?: (places: Place[]) => void;
}

/** The places in view, clustered whenever the map comes to rest. A cluster zooms in when pressed, if that parts it. */
export function usePlacePins({ lake, size, control: { camera, move }, places, onOpen }: Options): MapPin[] {
  const { t } = useTranslation();
  const [atRest, setAtRest] = useState(camera);
  useEffect(() => {
    if (!places) return;
    const timer = setTimeout(() => setAtRest(camera), CAMERA_IDLE_MS);
    return () => clearTimeout(timer);
  }, [camera, places]);

  // Half steps of zoom, so that panning and small pinches keep the same groups.
  const radiusM = TOUCH_TARGET * 2 ** (Math.round(2 * Math.log2(atRest.metresPerPoint)) / 2);
  const groups = useMemo(() => (places ? groupNearby(routeOf(lake), places, radiusM) : []), [lake, places, radiusM]);

  return useMemo(() => {
    const open = (group: Place[]): void => {
      const bounds = boundsOf(group);
      const [west, south, east, north] = bounds;
      const closer = cameraShowing(bounds, size);
      if ((west < east || south < north) && closer.metresPerPoint < atRest.metresPerPoint * 0.9) move(() => closer);
      else onOpen?.(group);
    };
    const view = boundsInView(atRest, size);
    const shown = groups.filter(([first]) => isWithin(view, first));
    const spots = spreadApart(
      shown.map(([first]) => first),
      PIN_SPACING * atRest.metresPerPoint,
    );
    return shown.map((group, index) => {
      const [{ id, name, category }] = group;
      const look =
        group.length > 1
          ? { face: group.length, label: t("map.cluster", { total: group.length }) }
          : { face: PLACE_ICONS[category], label: name };
      return { id, ...spots[index], ...look, onPress: () => open(group) };
    });
  }, [groups, atRest, size, move, onOpen, t]);
}
