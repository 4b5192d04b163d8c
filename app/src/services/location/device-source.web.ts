import { type FixReceiver, type FixSource, toRawFix } from "./fix-source";
import { findObstacle } from "./permissions";

let receiver: FixReceiver | undefined;
let watchId: number | undefined;

/** Uses the browser's own API: expo-location's web watch confuses its ids with the browser's and can cancel itself. */
export const deviceSource: FixSource = {
  outlivesRuntime: false,
  drainMs: 0,
  findObstacle,
  isStarted: async () => watchId !== undefined,

  listen(receive) {
    receiver = receive;
  },

  async start() {
    watchId ??= navigator.geolocation.watchPosition((position) => void receiver?.([toRawFix(position)]), null, {
      enableHighAccuracy: true,
    });
  },

  async stop() {
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    watchId = undefined;
  },
};
