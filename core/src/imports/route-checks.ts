import { FileError } from "../files";
import type { LatLon } from "../geo";
import { BUNDLED_LAKES, distanceToRoute, type Lake, routeOf } from "../lakes";
import { missingStretches, progressOf } from "../progress";
import { pathAlongRoute, simulateFixes } from "../simulation";
import { measureFixes } from "../tracking";
import { coordinates, kilometres } from "./lines";

/** A line that mostly keeps farther than this from a lake's route is not that lake's. */
const SAME_LAKE_M = 3000;
const SAMPLED_POINTS = 200;
const LENGTH_TOLERANCE_PERCENT = 10;
/** A line there and back along one shore has the right length, but encloses next to nothing. */
const MIN_ENCLOSED_SHARE = 0.5;
const TRIAL_RIDE = { speedKmh: 15, intervalSeconds: 2, startMs: 0 };
/** Completion allows for a missed 2 %, which is for riders' detours: the line itself may use up only a little of it. */
const MIN_TRIAL_PERCENT = 99.5;

function typicalDistanceM(lake: Lake, points: readonly LatLon[]): number {
  const every = Math.ceil(points.length / SAMPLED_POINTS);
  const distances = points
    .filter((_, index) => index % every === 0)
    .map((point) => distanceToRoute(routeOf(lake), point));
  return distances.sort((a, b) => a - b)[distances.length >> 1];
}

export function refuseOtherLake(lake: Lake, lines: readonly LatLon[][]): void {
  const points = lines.flat();
  const awayM = typicalDistanceM(lake, points);
  if (awayM <= SAME_LAKE_M) return;
  const other = Object.values(BUNDLED_LAKES).find((each) => typicalDistanceM(each, points) <= SAME_LAKE_M);
  if (other) throw new FileError(`the line belongs to ${other.name}, not to ${lake.name}.`);
  const isSwapped =
    typicalDistanceM(
      lake,
      points.map(({ lat, lon }) => ({ lat: lon, lon: lat })),
    ) <= SAME_LAKE_M;
  throw new FileError(
    `the line is not at ${lake.name}: it lies ${kilometres(awayM)} away.` +
      (isSwapped ? " Its latitudes and longitudes are swapped." : ""),
  );
}

export function refuseWrongLength(lake: Lake, lengthM: number): void {
  const offPercent = (lengthM / (lake.routeLengthKm * 1000) - 1) * 100;
  if (Math.abs(offPercent) <= LENGTH_TOLERANCE_PERCENT) return;
  throw new FileError(
    `the line is ${kilometres(lengthM)} long, ${Math.abs(offPercent).toFixed(1)} % ${offPercent > 0 ? "more" : "less"} ` +
      `than ${lake.name}'s stated ${lake.routeLengthKm} km. The limit is ${LENGTH_TOLERANCE_PERCENT} %.`,
  );
}

/** In square degrees and doubled, which is enough to compare two rings of one lake. */
function enclosedArea({ waypoints }: Lake): number {
  const twice = waypoints.reduce((sum, point, index) => {
    const next = waypoints[(index + 1) % waypoints.length];
    return sum + (next.lon - point.lon) * (next.lat + point.lat);
  }, 0);
  return Math.abs(twice);
}

/** Rides the new route once with the real tracker, so that no route goes out on which it is hard to finish. */
export function refuseUnfinishable(imported: Lake): void {
  if (enclosedArea(imported) < enclosedArea(BUNDLED_LAKES[imported.id]) * MIN_ENCLOSED_SHARE) {
    throw new FileError(`the line does not go round ${imported.name}.`);
  }
  const fixes = simulateFixes({ ...TRIAL_RIDE, path: pathAlongRoute(imported) });
  const { coverage } = measureFixes(fixes, { mode: "bike", route: routeOf(imported) });
  const percent = (progressOf(imported, coverage).coveredKm / imported.routeLengthKm) * 100;
  if (percent >= MIN_TRIAL_PERCENT) return;
  const [longest] = missingStretches(imported, coverage);
  throw new FileError(
    `the line runs over itself near ${longest.towns[0]} (${coordinates(longest.line[0])}), so a full lap would ` +
      `cover only ${percent.toFixed(1)} % of it. Cut out the repeated stretch.`,
  );
}
