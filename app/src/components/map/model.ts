import type { LatLon } from "@lake-trail/core/geo";
import type { Lake, Waypoint } from "@lake-trail/core/lakes";
import type { IconName } from "@/constants/icons";
import type { TrailTheme } from "@/constants/theme";
import type { Camera, Size } from "@/utils/camera";

export type LineKind = Exclude<keyof TrailTheme["map"], "water">;

/** In points. The travelled path is thinner than the covered route, so both show where they coincide. */
export const LINE_WIDTHS: Record<LineKind, number> = { route: 3, covered: 6, missing: 5, path: 3, cut: 3, land: 4 };

/** In points. A bridged path has short dashes, so that it differs from an approximate route by more than colour. */
export function dashPatternOf(kind: LineKind): number[] {
  return kind === "path" || kind === "cut" ? [3, 3] : [7, 7];
}

/** A line is redrawn only when `points` is a new array. */
export interface MapLine {
  id: string;
  kind: LineKind;
  points: readonly LatLon[];
  dashed?: boolean;
}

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
