import { boundsOf, type LatLon } from "@lake-trail/core/geo";
import type { Lake, RouteSpan } from "@lake-trail/core/lakes";
import type { ReactElement } from "react";
import Svg, { Circle } from "react-native-svg";
import { useTrailTheme } from "@/constants/theme";
import { metresFrom } from "@/utils/camera";
import { DrawnLake, DrawnLine } from "../map/drawn-lines";
import { useCoveredLines } from "./tour-lines";

const SIDE = 76;
const MARGIN = 5;
const MARK_RADIUS = 4;
/** The map's lines are too heavy at this size. */
const LINE_SCALE = 0.6;

interface Props {
  lake: Lake;
  covered: readonly RouteSpan[];
  pickUp: LatLon | null;
}

/** The circuit in small, with the covered part drawn in and a dot where the tour goes on. */
export function CircuitBadge({ lake, covered, pickUp }: Props): ReactElement {
  const { colors } = useTrailTheme();
  const lines = useCoveredLines(lake, covered);
  const origin = lake.waypoints[0];
  const [west, south, east, north] = boundsOf(lake.waypoints);
  const from = metresFrom(origin, { lat: north, lon: west });
  const to = metresFrom(origin, { lat: south, lon: east });
  const [widthM, heightM] = [to.x - from.x, to.y - from.y];
  const metresPerPoint = Math.max(widthM, heightM) / (SIDE - 2 * MARGIN);
  const marginM = MARGIN * metresPerPoint;
  const box = [from.x - marginM, from.y - marginM, widthM + 2 * marginM, heightM + 2 * marginM];
  const pen = { origin, metresPerPoint: metresPerPoint * LINE_SCALE };
  const mark = pickUp && metresFrom(origin, pickUp);
  return (
    <Svg aria-hidden width={SIDE} height={SIDE} viewBox={box.join(" ")}>
      <DrawnLake origin={origin} lakeId={lake.id} />
      <DrawnLine {...pen} id="route" kind="route" points={[...lake.waypoints, origin]} />
      {lines.map((line) => (
        <DrawnLine key={line.id} {...pen} {...line} />
      ))}
      {mark && (
        <Circle
          cx={mark.x}
          cy={mark.y}
          r={MARK_RADIUS * metresPerPoint}
          fill={colors.tertiary}
          stroke={colors.surface}
          strokeWidth={metresPerPoint}
        />
      )}
    </Svg>
  );
}
