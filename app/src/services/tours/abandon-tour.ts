import { write } from "@/data/database";
import { listOpenSessions } from "@/data/sessions";
import { getTour, updateTour } from "@/data/tours";
import { RecordingError } from "../recording/recording-error";
import { currentUserId, refreshStoredData, syncTriggers } from "../stored-data";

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
