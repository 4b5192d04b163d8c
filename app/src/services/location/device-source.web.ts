import { type FixReceiver, type FixSource, type ReportedFix, toReportedFix } from "./fix-source";
import { findObstacle } from "./permissions";

let receiver: FixReceiver | undefined;
let watchId: number | undefined;

async function stop(): Promise<void> {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}

/** Uses the browser's own API: expo-location's web watch confuses its ids with the browser's and can cancel itself. */
export const deviceSource: FixSource = {
  outlivesRuntime: false,
  drainMs: 0,
  findObstacle,
  stop,
  isStarted: async () => watchId !== undefined,

  listen(receive) {
    receiver = receive;
  },

  async start() {
    watchId ??= navigator.geolocation.watchPosition(
      (position) => void receiver?.([toReportedFix(position)]),
      // A watch outlives a lost signal, and not a withdrawn permission.
      (error) => void (error.code === error.PERMISSION_DENIED && stop()),
      { enableHighAccuracy: true },
    );
  },
};

export function watchPosition(onFix: (fix: ReportedFix) => void, { fullAccuracy = false } = {}): () => void {
  const id = navigator.geolocation.watchPosition((position) => onFix(toReportedFix(position)), null, {
    enableHighAccuracy: fullAccuracy,
  });
  return () => navigator.geolocation.clearWatch(id);
}
