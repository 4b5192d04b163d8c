import type { Mode } from "./model";

/** Raise it whenever the same fixes would give another result, or a checkpoint's state changes its shape. */
export const TRACKER_VERSION = 3;

export const SPEED_CAP_KMH: Record<Mode, number> = { walk: 10, run: 25, bike: 60 };

/** Beyond a burst of the mode's own: faster than this, one is being carried. For a bike it is the cap and 25 %. */
export const VEHICLE_KMH: Record<Mode, number> = { walk: 17, run: 30, bike: 75 };

/** Faster than this, hardly anyone keeps going under their own power. */
export const FAST_KMH: Record<Mode, number> = { walk: 12, run: 21, bike: 43 };

/** No hill by these lakes gives a longer descent. */
export const MAX_DESCENT_S = 180;

/** A hole up to this long is bridged in a straight line. */
export const MAX_HOLE_S = 300;

/** A hole up to this long is bridged along the route. */
export const MAX_LONG_HOLE_S = 3600;

export const KMH_PER_MPS = 3.6;
export const MINUTE_MS = 60_000;
