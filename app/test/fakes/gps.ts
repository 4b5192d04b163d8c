// The OS's side of the location task.
import { metresBetween } from "@lake-trail/core/geo";
import { phone } from "./phone";

/** Calls are not queued, a thrown error loses the batch, and a task that is not defined gets unregistered. */
export async function runTask(body: { data: unknown; error?: unknown }) {
  for (const taskName of [...phone.registeredTasks.keys()]) {
    const executor = phone.definedTasks.get(taskName);
    if (!executor) phone.registeredTasks.delete(taskName);
    await executor?.({ error: null, executionInfo: { taskName }, ...body }).catch(() => {});
  }
}

function toLocation(fix: any) {
  const ios = phone.os === "ios";
  return {
    timestamp: fix.timeMs + (ios ? 0.25 : 0),
    coords: { latitude: fix.lat, longitude: fix.lon, accuracy: fix.accuracyM, speed: fix.speedMps ?? (ios ? -1 : 0) },
    ...(ios ? {} : { mocked: fix.mocked ?? false }),
  };
}

/** One fix, as the watches of the screens receive it. */
export function showPosition(fix: any) {
  phone.lastPosition = toLocation(fix);
  for (const listener of [...phone.watches.keys()]) listener(phone.lastPosition);
}

/** Android's own minimum step at each accuracy, unless `distanceInterval` replaces it. */
const HIDDEN_STEP_M = { 3: 100, 4: 50, 5: 25, 6: 0 };

/** What the task's distance filter lets through. iOS has one whenever the option is given, and may then suspend the app. */
function filtered(fixes: any[]) {
  const [{ accuracy = 3, distanceInterval } = {} as any] = phone.registeredTasks.values();
  if (phone.os === "ios") return distanceInterval !== undefined && phone.appState === "background" ? [] : fixes;
  const stepM = distanceInterval ?? HIDDEN_STEP_M[accuracy];
  let last = phone.lastPosition && {
    lat: phone.lastPosition.coords.latitude,
    lon: phone.lastPosition.coords.longitude,
  };
  return fixes.filter((fix) => !(last && metresBetween(last, fix) < stepM) && (last = fix));
}

/** One batch, as the task receives it. Nothing arrives unless the GPS is really running. */
export async function deliver(fixes: any[]) {
  if (!phone.gpsRunning || !phone.servicesOn || phone.permissions.foreground !== "granted") return;
  const locations = filtered(fixes).map(toLocation);
  phone.lastPosition = locations.at(-1) ?? phone.lastPosition;
  await runTask({ data: { locations } });
}
