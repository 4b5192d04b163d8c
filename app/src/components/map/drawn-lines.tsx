import type { LatLon } from "@lake-trail/core/geo";
import { memo, type ReactElement, useMemo } from "react";
import { Path } from "react-native-svg";
import { useTrailTheme } from "@/constants/theme";
import { metresFrom } from "@/utils/camera";
import { dashPatternOf, LINE_WIDTHS, type MapLine } from "./model";

/** In metres from `origin`, so that panning and zooming change only a transform. */
function useOutline(origin: LatLon, points: readonly LatLon[]): string {
  return useMemo(() => {
    const corners = points.map((point) => metresFrom(origin, point));
    return `M${corners.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
  }, [origin, points]);
}

interface LineProps extends MapLine {
  origin: LatLon;
  metresPerPoint: number;
}

export const DrawnLine = memo(function DrawnLine(props: LineProps): ReactElement {
  const { origin, metresPerPoint, kind, points, dashed } = props;
  return (
    <Path
      testID={`line-${kind}`}
      d={useOutline(origin, points)}
      fill="none"
      stroke={useTrailTheme().map[kind]}
      strokeWidth={LINE_WIDTHS[kind] * metresPerPoint}
      strokeDasharray={dashed ? dashPatternOf(kind).map((length) => length * metresPerPoint) : undefined}
      strokeLinecap={dashed ? "butt" : "round"}
      strokeLinejoin="round"
    />
  );
});

/** Tints what the circuit encloses, so that the lake's side of the route is plain without a base map. */
export const DrawnLake = memo(function DrawnLake(props: { origin: LatLon; ring: readonly LatLon[] }): ReactElement {
  return <Path d={useOutline(props.origin, props.ring)} fill={useTrailTheme().map.water} />;
});
