import { write } from "@/data/database";
import { lastFixMsOf, listOpenSessions } from "@/data/sessions";
import { getTour, updateTour } from "@/data/tours";
import { clock } from "../clock";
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
    // Later than the fixes that the user knows of, also on a phone whose clock is behind.
    const abandonedAtMs = Math.max(clock.now(), (await lastFixMsOf(db, tourId)) + 1);
    await updateTour(db, tourId, { status: "abandoned", abandonPending: true, abandonedAtMs });
  });
  syncTriggers.emit("abandon");
  await refreshStoredData();
}
