import type { Lake } from "@lake-trail/core/lakes";
import { progressOf } from "@lake-trail/core/progress";
import type { Mode } from "@lake-trail/core/tracking";
import uuid from "react-native-uuid";
import { type Db, write } from "@/data/database";
import { listOpenSessions } from "@/data/sessions";
import { getTour, insertTour, listActiveTours, updateTour } from "@/data/tours";
import { RecordingError } from "../recording/recording-error";
import { currentUserId, refreshStoredData, syncTriggers } from "../stored-data";

/** The id of the user's active tour of that lake and mode, which is started if there is none. */
export async function activeTourId(db: Db, userId: string, lake: Lake, mode: Mode, nowMs: number): Promise<string> {
  const active = (await listActiveTours(db, userId)).find((tour) => tour.lakeId === lake.id && tour.mode === mode);
  if (active) return active.id;
  const id = uuid.v4();
  const { neededKm } = progressOf(lake, []);
  await insertTour(db, { id, userId, lakeId: lake.id, mode, status: "active", startedAtMs: nowMs, neededKm });
  return id;
}

/** Its sessions and medals stay. A session that is open on it must be finished or discarded first. */
export async function abandonTour(tourId: string): Promise<void> {
  await write(async (db) => {
    const tour = await getTour(db, tourId);
    if (tour?.userId !== currentUserId() || tour.status !== "active") return;
    if ((await listOpenSessions(db)).some((session) => session.tourId === tourId)) {
      throw new RecordingError("alreadyOpen");
    }
    await updateTour(db, tourId, { status: "abandoned", abandonPending: true });
  });
  syncTriggers.emit("abandon");
  await refreshStoredData();
}
