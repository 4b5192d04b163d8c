import { boundsOf, type LatLon } from "@lake-trail/core/geo";
import { metresFrom, type Offset } from "@/utils/camera";
import { type Box, contains, pointsAlong } from "@/utils/plane";

/** Leaves room for a town's name between the circuit and the title. */
const TITLE_CLEARANCE = 44;
const SHRINK_STEP = 0.97;
const SMALLEST_SHARE = 0.3;

interface Projection {
  unitsPerMetre: number;
  place(point: LatLon): Offset;
}

/** North up, as large as the frame allows, and moved or shrunk as little as it takes to clear the title. */
export function projectionFor(outline: LatLon[], frame: Box, title: Box): Projection {
  const [west, south, east, north] = boundsOf(outline);
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const half = metresFrom(centre, { lat: south, lon: east });
  const largest = Math.min(frame.width / half.x, frame.height / half.y) / 2;

  const projection = (unitsPerMetre: number, awayFromTitle: number): Projection => {
    const middleX = frame.x + frame.width / 2 + (frame.width / 2 - half.x * unitsPerMetre) * awayFromTitle;
    const middleY = frame.y + frame.height / 2 + (frame.height / 2 - half.y * unitsPerMetre) * awayFromTitle;
    const place = (point: LatLon): Offset => {
      const { x, y } = metresFrom(centre, point);
      return { x: middleX + x * unitsPerMetre, y: middleY + y * unitsPerMetre };
    };
    return { unitsPerMetre, place };
  };
  const clearsTitle = ({ place }: Projection): boolean =>
    !pointsAlong([...outline, outline[0]].map(place), 10).some((point) => contains(title, point, TITLE_CLEARANCE));

  for (let share = 1; share > SMALLEST_SHARE; share *= SHRINK_STEP) {
    const clear = [0, 0.2, 0.4, 0.6, 0.8].map((away) => projection(largest * share, away)).find(clearsTitle);
    if (clear) return clear;
  }
  return projection(largest * SMALLEST_SHARE, 1);
}
