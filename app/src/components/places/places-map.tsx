import type { Place } from "@lake-trail/core/lakes";
import { type ReactElement, useState } from "react";
import { LakeMap, type LakeMapProps } from "../map/lake-map";
import { PlacesSheet } from "./places-sheet";

/** A map whose places open their sheet. It shows all of the lake's unless given `places`. */
export function PlacesMap(props: Omit<LakeMapProps, "onOpenPlaces">): ReactElement {
  const { lake, places = lake.places, position } = props;
  const [shown, setShown] = useState<Place[] | null>(null);
  return (
    <>
      <LakeMap {...props} places={places} onOpenPlaces={setShown} />
      {shown && <PlacesSheet lake={lake} places={shown} from={position} onDismiss={() => setShown(null)} />}
    </>
  );
}
