import { carryProgressOver } from "../services/awards";
import type { Context } from "../services/context";
import { pull } from "../services/records";
import { closeSession, discardSession, getTrack } from "../services/sessions";
import { abandonTour } from "../services/tours";
import { uploadSession } from "../services/upload";
import type { Route } from "./endpoint";

export function syncRoutes(route: Route, context: Context): void {
  /** For a call whose reply may hold a tour that the call itself does not evaluate. */
  async function onNewestRoutes<Input, Reply>(
    service: (context: Context, userId: string, input: Input) => Promise<Reply>,
    userId: string,
    input: Input,
  ): Promise<Reply> {
    await carryProgressOver(context, userId);
    return service(context, userId, input);
  }

  route("uploadSession", ({ userId, body }) => uploadSession(context, userId, body));
  route("closeSession", ({ userId, params }) => onNewestRoutes(closeSession, userId, params.id));
  route("abandonTour", ({ userId, params }) => onNewestRoutes(abandonTour, userId, params.id));
  route("pull", ({ userId, query }) => onNewestRoutes(pull, userId, query.since));
  route("discardSession", ({ userId, params }) => discardSession(context, userId, params.id));
  route("getTrack", ({ userId, params, query }) => getTrack(context, userId, params.id, query.fromSeq));
}
