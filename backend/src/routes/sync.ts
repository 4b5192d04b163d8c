import type { Context } from "../services/context";
import { pull } from "../services/records";
import { closeSession, discardSession, getTrack } from "../services/sessions";
import { abandonTour } from "../services/tours";
import { uploadSession } from "../services/upload";
import type { Route } from "./endpoint";

export function syncRoutes(route: Route, context: Context): void {
  route("uploadSession", ({ userId, body }) => uploadSession(context, userId, body));
  route("closeSession", ({ userId, params }) => closeSession(context, userId, params.id));
  route("discardSession", ({ userId, params }) => discardSession(context, userId, params.id));
  route("getTrack", ({ userId, params, query }) => getTrack(context, userId, params.id, query.fromSeq));
  route("abandonTour", ({ userId, params }) => abandonTour(context, userId, params.id));
  route("pull", ({ userId, query }) => pull(context, userId, query.since));
}
