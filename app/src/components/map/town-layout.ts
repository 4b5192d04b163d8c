import type { LatLon } from "@lake-trail/core/geo";
import { type Lake, SHORES } from "@lake-trail/core/lakes";
import { type Camera, type Offset, projection, type Size } from "@/utils/camera";
import { type Box, boxAround, contains, crossesBox, crossingsOf, encloses, overlap } from "@/utils/plane";
import { PIN_SIDE } from "./model";

export const DOT_SIDE = 7;
const LETTER_WIDTH = 6.4;
const LABEL_HEIGHT = 16;
/** Room kept round a label, so that a whole lake shows only a few names. */
const LABEL_GAP = 8;
/** From a town to the edge of its name: beside its dot, then clear of the route, then clear of a pin. */
const REACHES = [4, 14, 24];
/** Above, below, to the sides, then slantwise. */
const DIRECTIONS = [0, -1, 1]
  .flatMap((across) => [-1, 1, 0].map((down) => ({ across, down })))
  .filter(({ across, down }) => across || down);
/** What lies over the map: the scale and key at its top, the credit at its foot and, unless it is still, buttons. */
const LEGEND = { x: 0, y: 0, width: 150, height: 38 };
const CREDIT_HEIGHT = 14;
const CONTROLS = { width: 60, height: 180 };

export interface TownView {
  lake: Lake;
  size: Size;
  camera: Camera;
  pins: readonly LatLon[];
  still?: boolean;
}

export interface TownLabel {
  name: string;
  centre: Offset;
  box: Box;
}

/**
 * Names as many towns as fit without touching each other, the route, a pin or the edge. A name stands on either side
 * of the route, and over the water if it must, but never on the far shore.
 */
export function layOutTowns({ lake, size, camera, pins, still }: TownView): TownLabel[] {
  const toView = projection(lake.waypoints[0], camera, size);
  const ring = lake.waypoints.map(toView);
  const shore = SHORES[lake.id]?.ring.map(toView) ?? [];
  const taken = [LEGEND, ...pins.map((pin) => boxAround(toView(pin), PIN_SIDE))];
  if (!still) taken.push({ x: size.width - CONTROLS.width, y: size.height - CONTROLS.height, ...CONTROLS });
  const frame = { x: 0, y: 0, width: size.width, height: size.height - CREDIT_HEIGHT };

  const middleOfName = (centre: Offset, width: number): Offset | undefined => {
    let onWater: Offset | undefined;
    for (const reach of REACHES) {
      for (const { across, down } of DIRECTIONS) {
        const middle = {
          x: centre.x + across * (down ? width / 3 : reach + width / 2),
          y: centre.y + down * (reach + LABEL_HEIGHT / 2),
        };
        const box = boxAround(middle, width, LABEL_HEIGHT);
        if (!encloses(frame, box) || taken.some((other) => overlap(box, other)) || crossesBox(ring, box)) continue;
        const crossings = crossingsOf(shore, centre, middle);
        if (crossings === 0) return middle;
        if (crossings === 1) onWater ??= middle;
      }
    }
    return onWater;
  };

  const names: Box[] = [];
  return lake.towns.flatMap((town) => {
    const centre = toView(town);
    const width = (town.name.length + 1) * LETTER_WIDTH;
    const middle =
      contains(frame, centre) && !names.some((name) => contains(name, centre, DOT_SIDE)) && middleOfName(centre, width);
    if (!middle) return [];
    taken.push(boxAround(middle, width + 2 * LABEL_GAP, LABEL_HEIGHT + 2 * LABEL_GAP));
    taken.push(boxAround(centre, DOT_SIDE));
    const box = boxAround(middle, width, LABEL_HEIGHT);
    names.push(box);
    return [{ name: town.name, centre, box }];
  });
}
