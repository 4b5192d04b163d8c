import type { Offset, Size } from "./camera";

/** A picture's magnification, and how far its middle lies from the window's. */
export interface Zoom extends Offset {
  factor: number;
}

export const WHOLE_PICTURE: Zoom = { factor: 1, x: 0, y: 0 };
const CLOSEST_FACTOR = 5;

/** Zooms by `change`, keeping still what lies at `focus` from the window's middle. */
export function zoomedBy(zoom: Zoom, change: number, focus: Offset = { x: 0, y: 0 }): Zoom {
  const factor = Math.min(CLOSEST_FACTOR, Math.max(1, zoom.factor * change));
  const grown = factor / zoom.factor;
  return { factor, x: focus.x + (zoom.x - focus.x) * grown, y: focus.y + (zoom.y - focus.y) * grown };
}

/** Stops the picture from being dragged out of the window. `picture` is its size before zooming. */
export function keptInView(zoom: Zoom, picture: Size, window: Size): Zoom {
  const limited = (shift: number, side: keyof Size): number => {
    const slack = Math.max(0, (picture[side] * zoom.factor - window[side]) / 2);
    return Math.min(slack, Math.max(-slack, shift));
  };
  return { factor: zoom.factor, x: limited(zoom.x, "width"), y: limited(zoom.y, "height") };
}
