import { type Bounds, boundsOf, type LatLon } from "@lake-trail/core/geo";
import type { Lake, Place, PlaceCategory } from "@lake-trail/core/lakes";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { PLACE_ICONS } from "@/constants/icons";
import { type MapView, usePlaceGroups } from "@/hooks/map/usePlaceGroups";
import { cameraShowing } from "@/utils/camera";
import { LakeMap } from "../map/lake-map";
import type { MapLine, MapPin } from "../map/model";
import { PlacesSheet } from "./places-sheet";

interface Props {
  lake: Lake;
  categories: PlaceCategory[];
  lines: MapLine[];
  position: LatLon | null;
}

/** A cluster zooms in when pressed; one that zooming cannot part lists its places. */
export function PlacesMap({ lake, categories, lines, position }: Props): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<MapView | null>(null);
  const [frame, setFrame] = useState<Bounds>();
  const [shown, setShown] = useState<Place[] | null>(null);

  const open = (group: Place[]): void => {
    const bounds = boundsOf(group);
    const [west, south, east, north] = bounds;
    const spread = west < east || south < north;
    const zoomsIn = view && cameraShowing(bounds, view.size).metresPerPoint < view.camera.metresPerPoint * 0.9;
    if (spread && zoomsIn) setFrame(bounds);
    else setShown(group);
  };

  const pins = usePlaceGroups(lake.places, categories, view).map((group): MapPin => {
    const [{ id, lat, lon, name, category }] = group;
    const look =
      group.length > 1
        ? { face: group.length, label: t("map.cluster", { total: group.length }) }
        : { face: PLACE_ICONS[category], label: name };
    return { id, lat, lon, ...look, onPress: () => open(group) };
  });

  return (
    <>
      <LakeMap lake={lake} lines={lines} pins={pins} position={position} frame={frame} onCameraIdle={setView} />
      {shown && <PlacesSheet places={shown} onDismiss={() => setShown(null)} />}
    </>
  );
}
