import type { Clock } from "../clock";
import { deviceSource } from "../location/device-source";
import type { FixSource } from "../location/fix-source";
import { fixClock } from "./fix-clock";

/** Where a session gets its time and its fixes. */
export interface Rig {
  clock: Clock;
  source: FixSource;
}

export const deviceRig: Rig = { clock: fixClock, source: deviceSource };
