import type { LatLon } from "@lake-trail/core/geo";
import type { Lake } from "@lake-trail/core/lakes";
import type { Offset, Size } from "@/utils/camera";
import { type Box, boxAround, crossesBox, encloses, isInsideRing, overlap } from "@/utils/plane";

const LETTER_WIDTH = 7;
const LABEL_HEIGHT = 16;
/** Room kept round a label, so that a whole lake shows only a few names. */
const LABEL_GAP = 14;
/** From a town to the edge of its name: just clear of the route, then clear of a pin on it. */
const REACHES = [8, 22];
/** Above, below, to the sides, then slantwise. */
const DIRECTIONS = [0, -1, 1]
  .flatMap((across) => [-1, 1, 0].map((down) => ({ across, down })))
  .filter(({ across, down }) => across || down);
/** What lies over the map: a line of text at its top and its foot, and unless it is still, buttons in one corner. */
const LEGEND_HEIGHT = 18;
const CONTROLS = { width: 60, height: 232 };

export interface TownView {
  lake: Lake;
  size: Size;
  still?: boolean;
  toView: (point: LatLon) => Offset;
}

/** Names, on the land side, as many towns as fit without touching each other, the route, a mark or the edge. */
export function layOutTowns({ lake, size, still, toView }: TownView, marks: Box[]): (Box & { name: string })[] {
  const ring = lake.waypoints.map(toView);
  const taken = [...marks];
  if (!still) taken.push({ x: size.width - CONTROLS.width, y: size.height - CONTROLS.height, ...CONTROLS });
  const frame = { x: 0, y: LEGEND_HEIGHT, width: size.width, height: size.height - 2 * LEGEND_HEIGHT };
  const isFree = (box: Box): boolean =>
    encloses(frame, box) &&
    !taken.some((other) => overlap(box, other)) &&
    !crossesBox(ring, box) &&
    !isInsideRing(ring, box);

  return lake.towns.flatMap(({ name, ...town }) => {
    const { x, y } = toView(town);
    const width = (name.length + 1) * LETTER_WIDTH;
    for (const reach of REACHES) {
      for (const { across, down } of DIRECTIONS) {
        const middle = {
          x: x + across * (down ? width / 3 : reach + width / 2),
          y: y + down * (reach + LABEL_HEIGHT / 2),
        };
        const box = boxAround(middle, width, LABEL_HEIGHT);
        if (!isFree(box)) continue;
        taken.push(boxAround(middle, width + 2 * LABEL_GAP, LABEL_HEIGHT + 2 * LABEL_GAP));
        return [{ name, ...box }];
      }
    }
    return [];
  });
}
