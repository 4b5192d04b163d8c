import type { Mode } from "./model";

/** Raise it whenever the same fixes would give another result, or a checkpoint's state changes its shape. */
export const TRACKER_VERSION = 1;

export const SPEED_CAP_KMH: Record<Mode, number> = { walk: 10, run: 25, bike: 60 };
