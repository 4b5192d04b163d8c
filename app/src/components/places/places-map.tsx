import type { Place } from "@lake-trail/core/lakes";
import type { Direction } from "@lake-trail/core/progress";
import { type ReactElement, useState } from "react";
import { LakeMap, type LakeMapProps } from "../map/lake-map";
import { PlacesSheet } from "./places-sheet";

interface Props extends Omit<LakeMapProps, "onOpenPlaces"> {
  /** Which way round the user is going, so that a place can be ahead or behind. */
  direction?: Direction | null;
}

/** A map whose places open their sheet. It shows all of the lake's unless given `places`. */
export function PlacesMap({ direction, ...props }: Props): ReactElement {
  const { lake, places = lake.places, position } = props;
  const [shown, setShown] = useState<Place[] | null>(null);
  return (
    <>
      <LakeMap {...props} places={places} onOpenPlaces={setShown} />
      {shown && (
        <PlacesSheet {...{ lake, direction }} places={shown} from={position} onDismiss={() => setShown(null)} />
      )}
    </>
  );
}
