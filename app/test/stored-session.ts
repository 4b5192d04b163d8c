import { BUNDLED_LAKES, routeOf } from "@lake-trail/core/lakes";
import { measureFixes, segmentAt } from "@lake-trail/core/tracking";
import { rows } from "./app";

/** What the server would do: one clean replay of a session's stored fixes and pauses. */
export function cleanReplay(key = 1, mode: any = "walk", lake = BUNDLED_LAKES.velence) {
  const pauses = rows(`select from_ms fromMs, to_ms toMs from pauses where session_key = ${key}`);
  const fixes = rows(`select time_ms timeMs, lat, lon, accuracy_m accuracyM, speed_mps speedMps
                      from fixes where session_key = ${key}`)
    .map((fix) => ({ ...fix, segment: segmentAt(fix.timeMs, pauses) }))
    .filter((fix) => fix.segment !== null);
  const measured = measureFixes(fixes, { mode, route: routeOf(lake) });
  return JSON.parse(JSON.stringify({ ...measured, path: undefined }));
}

export function storedMeasurement(key = 1) {
  return JSON.parse(rows(`select measurement from measurements where session_key = ${key}`)[0].measurement);
}
