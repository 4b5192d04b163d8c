import type { LatLon } from "@lake-trail/core/geo";
import type { Lake, Waypoint } from "@lake-trail/core/lakes";
import type { IconName } from "@/constants/icons";
import type { LineKind, TrailTheme } from "@/constants/theme";
import { type Camera, metresFrom, type Offset, type Size } from "@/utils/camera";
import { mix } from "@/utils/colors";
import { widestCircleIn } from "@/utils/plane";

/** A line is redrawn only when `points` is a new array. */
export interface MapLine {
  id: string;
  kind: LineKind;
  points: readonly LatLon[];
  dashed?: boolean;
  /** Paler, where another line matters more. */
  faint?: boolean;
  /** The plain, wider edge that is drawn under a line of this kind. */
  casing?: boolean;
}

/** In points. The travelled path is thinner than the covered route, so both show where they coincide. */
const LINE_WIDTHS: Record<LineKind, number> = {
  route: 2.5,
  ahead: 8,
  wayBack: 4,
  covered: 6,
  missing: 5,
  path: 3,
  cut: 3,
};
const CASING_WIDTH = 1.5;

/** In points. A bridged path has short dashes, so that it differs from an approximate route by more than colour. */
export function strokeOf(
  { kind, dashed, faint, casing }: Omit<MapLine, "id" | "points">,
  colors: TrailTheme["map"],
): { color: string; width: number; dashes?: number[] } {
  const width = LINE_WIDTHS[kind];
  if (casing) return { color: colors.casing, width: width + 2 * CASING_WIDTH };
  const color = faint ? mix(colors[kind], colors.land, 0.6) : colors[kind];
  const dashes = kind === "path" || kind === "cut" ? [3, 3] : [7, 7];
  return { color, width, dashes: dashed ? dashes : undefined };
}

/** The width of a pin's disc, in points. */
export const PIN_SIDE = 28;

export interface MapPin extends LatLon {
  id: string;
  /** For screen readers. */
  label: string;
  /** An icon, or a cluster's count. */
  face: IconName | number;
  onPress?: () => void;
}

/** What the Google map and the drawn map have in common. */
export interface SurfaceProps {
  lake: Lake;
  size: Size;
  camera: Camera;
  lines: readonly MapLine[];
  pins: readonly MapPin[];
  position?: LatLon | null;
  /** The direction of travel, as a bearing. */
  heading?: number | null;
  still?: boolean;
  /** The user moved the map. */
  onMove: (move: (camera: Camera) => Camera) => void;
  onPress?: (point: LatLon) => void;
}

/** The circuit, cut wherever it changes between known and approximate. */
export function routeLines(waypoints: Waypoint[]): MapLine[] {
  const lines: (MapLine & { points: Waypoint[] })[] = [];
  waypoints.forEach((corner, leg) => {
    if (lines.at(-1)?.dashed !== corner.approximate) {
      lines.push({ id: `route-${leg}`, kind: "route", dashed: corner.approximate, points: [corner] });
    }
    lines.at(-1)?.points.push(waypoints[(leg + 1) % waypoints.length]);
  });
  return lines;
}

const middles = new WeakMap<Waypoint[], Offset & { radius: number }>();

/** The roomiest place inside the circuit, in metres from its first corner. Where no shore is known, it stands for the lake. */
export function middleOf(waypoints: Waypoint[]): Offset & { radius: number } {
  const middle = middles.get(waypoints) ?? widestCircleIn(waypoints.map((corner) => metresFrom(waypoints[0], corner)));
  middles.set(waypoints, middle);
  return middle;
}
