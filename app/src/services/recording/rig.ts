import { type Clock, clock } from "../clock";
import { deviceSource } from "../location/device-source";
import type { FixSource } from "../location/fix-source";

/** Where a session gets its time and its fixes. */
export interface Rig {
  clock: Clock;
  source: FixSource;
}

export const deviceRig: Rig = { clock, source: deviceSource };
