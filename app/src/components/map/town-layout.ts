import type { LatLon } from "@lake-trail/core/geo";
import { type Lake, SHORES } from "@lake-trail/core/lakes";
import { type Camera, type Offset, projection, type Size } from "@/utils/camera";
import { type Box, boxAround, contains, crossesBox, crossingsOf, encloses, overlap } from "@/utils/plane";
import { PIN_SIDE } from "./model";

export const DOT_SIDE = 7;
const LETTER_WIDTH = 6.4;
const LABEL_HEIGHT = 16;
/** The route may pass through a label's margin, but not through its letters. */
const LETTER_HEIGHT = 10;
/** Room kept round a label, so that a whole lake shows only a few names. */
const LABEL_GAP = 8;
/** From a town to the edge of its name: beside its dot, or clear of the route. Any further, it seems another town's. */
const REACHES = [4, 12];
/** Where a pin lies on the town, the name stands beside that. */
const PINNED_REACHES = [...REACHES, 16, 24];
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

interface TownLabel {
  name: string;
  centre: Offset;
  box: Box;
}

/** Where the middle of a name may stand, from its town, best first: above or below, then to either side. */
function offsetsAt(reach: number, width: number): Offset[] {
  const [across, down] = [reach + width / 2, reach + LABEL_HEIGHT / 2];
  return [
    ...[0, -width / 3, width / 3].flatMap((x) => [-down, down].map((y) => ({ x, y }))),
    ...[0, -LABEL_HEIGHT / 2, LABEL_HEIGHT / 2].flatMap((y) => [-across, across].map((x) => ({ x, y }))),
  ];
}

/**
 * Names as many towns as fit without touching each other, the route, a pin or the edge. A name stands on either side
 * of the route, and over the water if it must, but never on the far shore.
 */
export function layOutTowns({ lake, size, camera, pins, still }: TownView): TownLabel[] {
  const toView = projection(lake.waypoints[0], camera, size);
  const ring = lake.waypoints.map(toView);
  const shore = SHORES[lake.id]?.ring.map(toView) ?? [];
  const pinBoxes = pins.map((pin) => boxAround(toView(pin), PIN_SIDE));
  const taken = [LEGEND, ...pinBoxes];
  if (!still) taken.push({ x: size.width - CONTROLS.width, y: size.height - CONTROLS.height, ...CONTROLS });
  const frame = { x: 0, y: 0, width: size.width, height: size.height - CREDIT_HEIGHT };

  const middleOfName = (centre: Offset, width: number): Offset | undefined => {
    let onWater: Offset | undefined;
    for (const reach of pinBoxes.some((pin) => contains(pin, centre, DOT_SIDE)) ? PINNED_REACHES : REACHES) {
      for (const { x, y } of offsetsAt(reach, width)) {
        const middle = { x: centre.x + x, y: centre.y + y };
        const box = boxAround(middle, width, LABEL_HEIGHT);
        if (!encloses(frame, box) || taken.some((other) => overlap(box, other))) continue;
        if (crossesBox(ring, boxAround(middle, width, LETTER_HEIGHT))) continue;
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
    // Also for a town left unnamed, which a lesser one's name must not cover.
    taken.push(boxAround(centre, DOT_SIDE));
    if (!middle) return [];
    taken.push(boxAround(middle, width + 2 * LABEL_GAP, LABEL_HEIGHT + 2 * LABEL_GAP));
    const box = boxAround(middle, width, LABEL_HEIGHT);
    names.push(box);
    return [{ name: town.name, centre, box }];
  });
}
