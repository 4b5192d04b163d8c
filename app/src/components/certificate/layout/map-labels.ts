import type { Offset } from "@/utils/camera";
import { type Box, boxAround, contains, distance, encloses, isInsideRing, overlap } from "@/utils/plane";

const DIRECTIONS = 24;
/** From a mark to the edge of its label. The wider gaps are for crowded places. */
const GAPS = [13, 19, 26];
const ROUTE_CLEARANCE = 8;
/** Beyond this, more distance from the route makes a place no better. */
const AMPLE_ROOM = 60;

/** Hands out room on the map, first come first served. */
export class MapRoom {
  constructor(
    private readonly route: readonly Offset[],
    private readonly frame: Box,
    private readonly taken: Box[],
  ) {}

  isFree(box: Box): boolean {
    return !this.taken.some((other) => overlap(box, other));
  }

  take(box: Box): void {
    this.taken.push(box);
  }

  /** The middle of a label that touches nothing, outside the circuit if it can be. Null if there is no such place. */
  takeBeside(mark: Offset, width: number, height: number): Offset | null {
    const nearby = this.route.filter((point) => distance(point, mark) < width + 2 * AMPLE_ROOM);
    const places = GAPS.flatMap((gap) =>
      Array.from({ length: DIRECTIONS }, (_, index) => {
        const angle = (2 * Math.PI * index) / DIRECTIONS;
        const [across, down] = [Math.cos(angle), Math.sin(angle)];
        const toEdge = Math.max(Math.abs(across), Math.abs(down));
        const middle = {
          x: mark.x + across * gap + (across / toEdge) * (width / 2),
          y: mark.y + down * gap + (down / toEdge) * (height / 2),
        };
        return { middle, gap, box: boxAround(middle, width, height) };
      }),
    );
    const [best] = places
      .filter(({ box }) => this.isFree(box) && encloses(this.frame, box))
      .filter(({ box }) => !nearby.some((point) => contains(box, point, ROUTE_CLEARANCE)))
      .map((place) => {
        const room = Math.min(AMPLE_ROOM, ...nearby.map((point) => distance(point, place.middle)));
        const inside = isInsideRing(this.route, place.middle);
        return { ...place, merit: room / distance(mark, place.middle) - place.gap / 10 - (inside ? 2 : 0) };
      })
      .sort((a, b) => b.merit - a.merit);
    if (!best) return null;
    this.take(boxAround(best.middle, width + 8, height + 4));
    return best.middle;
  }
}
