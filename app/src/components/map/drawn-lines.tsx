import type { LatLon } from "@lake-trail/core/geo";
import { type Lake, type LakeId, SHORES } from "@lake-trail/core/lakes";
import { memo, type ReactElement, type ReactNode, useId, useMemo } from "react";
import { Circle, ClipPath, Defs, G, Path, RadialGradient, Stop } from "react-native-svg";
import { useTrailTheme } from "@/constants/theme";
import { metresFrom } from "@/utils/camera";
import { pathThrough, roundCorners } from "@/utils/plane";
import { type MapLine, middleOf, strokeOf } from "./model";

/** In points, band by band: how far the shallows reach from the shore, and the green from the route. */
const SHALLOWS = [3, 7, 13];
const VERGES = [10, 22, 38];
/** From close by, the corners of a simplified shore would look like quays. */
const SHORE_CURVE = { radiusM: 200, belowMetresPerPoint: 40 };

function bandsAlong(outline: string, reaches: number[], color: string, metresPerPoint: number): ReactElement {
  return (
    <G fill="none" stroke={color} strokeOpacity={0.24} strokeLinejoin="round">
      {reaches.map((reach) => (
        <Path key={reach} d={outline} strokeWidth={2 * reach * metresPerPoint} />
      ))}
    </G>
  );
}

/** In metres from `origin`, so that panning and zooming change only a transform. */
function useOutline(origin: LatLon, points: readonly LatLon[] | undefined, curveM = 0): string | undefined {
  return useMemo(() => {
    const corners = points?.map((point) => metresFrom(origin, point));
    return corners && pathThrough(curveM ? roundCorners(corners, curveM) : corners);
  }, [origin, points, curveM]);
}

interface LineProps extends MapLine {
  origin: LatLon;
  metresPerPoint: number;
}

export const DrawnLine = memo(function DrawnLine({ origin, metresPerPoint, ...line }: LineProps): ReactElement {
  const { color, width, dashes } = strokeOf(line, useTrailTheme().map);
  return (
    <Path
      testID={line.casing ? undefined : `line-${line.kind}`}
      d={useOutline(origin, line.points)}
      fill="none"
      stroke={color}
      strokeWidth={width * metresPerPoint}
      strokeDasharray={dashes?.map((length) => length * metresPerPoint)}
      strokeLinecap={dashes ? "butt" : "round"}
      strokeLinejoin="round"
    />
  );
});

interface LakeProps {
  origin: LatLon;
  lakeId: LakeId;
  /** With it, the water gets shallows and an edge, for which a small picture has no room. */
  metresPerPoint?: number;
}

/** The water, where its shore is known. The route is no stand-in: it also encloses towns, fields and hills. */
export const DrawnLake = memo(function DrawnLake({ origin, lakeId, metresPerPoint }: LakeProps): ReactNode {
  const { map } = useTrailTheme();
  const clipId = useId();
  const isClose = (metresPerPoint ?? Infinity) < SHORE_CURVE.belowMetresPerPoint;
  const outline = useOutline(origin, SHORES[lakeId]?.ring, isClose ? SHORE_CURVE.radiusM : 0);
  if (!outline) return null;
  const shore = `${outline}Z`;
  const water = <Path testID="water" d={shore} fill={map.water} />;
  if (!metresPerPoint) return water;

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={shore} />
        </ClipPath>
      </Defs>
      {water}
      <G clipPath={`url(#${clipId})`}>{bandsAlong(shore, SHALLOWS, map.shallows, metresPerPoint)}</G>
      <Path d={shore} fill="none" stroke={map.shore} strokeWidth={metresPerPoint} strokeLinejoin="round" />
    </>
  );
});

/** Green on both sides of the route and, where no shore is known, a haze of blue with no edge to mistake for one. */
export function DrawnLand({ lake, metresPerPoint }: { lake: Lake; metresPerPoint: number }): ReactElement {
  const { map } = useTrailTheme();
  const hazeId = useId();
  const ring = useOutline(lake.waypoints[0], lake.waypoints);
  const haze = SHORES[lake.id] ? null : middleOf(lake.waypoints);
  return (
    <>
      {bandsAlong(`${ring}Z`, VERGES, map.verge, metresPerPoint)}
      {haze && (
        <>
          <Defs>
            <RadialGradient id={hazeId}>
              <Stop offset={0.3} stopColor={map.water} stopOpacity={0.7} />
              <Stop offset={1} stopColor={map.water} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={haze.x} cy={haze.y} r={haze.radius} fill={`url(#${hazeId})`} />
        </>
      )}
    </>
  );
}
