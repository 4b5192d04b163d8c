import { zodResolver } from "@hookform/resolvers/zod";
import { fromBudapestClock, toBudapestClock } from "@lake-trail/core/calendar";
import { type Person, type PlanDraft, planDraftSchema, timeMsSchema } from "@lake-trail/core/contracts";
import { distanceToRoute, routeOf } from "@lake-trail/core/lakes";
import { changedDetails, isUpcoming, sortedByName } from "@lake-trail/core/social";
import { useState } from "react";
import { type Control, useForm } from "react-hook-form";
import uuid from "react-native-uuid";
import { z } from "zod";
import type { StackRoutes } from "@/constants/routes";
import { clock } from "@/services/clock";
import { useLakes } from "../map/useLakes";
import { useSocialChange } from "./useSocialChange";
import { useFriends, usePlans } from "./useSocialLists";

const USUAL_START = { hour: 9, minute: 0 };
/** Every town of a lake lies nearer to its route, so a meeting point beyond this is more likely a slip. */
const FAR_KM = 10;

const formSchema = planDraftSchema.extend({
  startsAtMs: z.custom<number>((startsAtMs) => timeMsSchema.safeParse(startsAtMs).success, { error: "startMissing" }),
  meetingPoint: z.custom<PlanDraft["meetingPoint"] | null>().pipe(planDraftSchema.shape.meetingPoint),
});
type FormValues = z.input<typeof formSchema>;
export type PlanControl = Control<FormValues, unknown, PlanDraft>;

type PlanSource = StackRoutes["PlanTour"];

interface PlanForm {
  control: PlanControl;
  invitable: Person[];
  submit: () => Promise<void>;
  /** Set while the user is asked whether a meeting point so far from the lake is meant. */
  farPoint?: { km: number; save: () => void; keepEditing: () => void };
  /** The first field that needs mending, which may be scrolled out of view. */
  fault?: { message?: string };
  isSaving: boolean;
  isUnsaved: boolean;
  failure: Error | null;
  /** The start of the tour, once it is saved. */
  savedStartMs?: number;
}

/** A start that has passed may stay, so that the rest can still be corrected. */
function schemaFor(savedStartMs?: number): typeof formSchema {
  const isAllowed = (startsAtMs: number): boolean =>
    startsAtMs === savedStartMs || isUpcoming({ startsAtMs }, clock.now());
  return formSchema.extend({ startsAtMs: formSchema.shape.startsAtMs.refine(isAllowed, "startInPast") });
}

function valuesOf(source: PlanSource): FormValues {
  if ("plan" in source) {
    const { lakeId, mode, startsAtMs, meetingPoint, note, invitees } = source.plan;
    return { lakeId, mode, startsAtMs, meetingPoint, note, inviteeIds: invitees.map(({ id }) => id) };
  }
  const day = { ...toBudapestClock(Math.max(Date.parse(source.date), clock.now())), ...USUAL_START };
  const startsAtMs = fromBudapestClock({ ...day, day: day.day + (fromBudapestClock(day) > clock.now() ? 0 : 1) });
  return { lakeId: "balaton", mode: "walk", startsAtMs, meetingPoint: null, note: "", inviteeIds: [] };
}

export function usePlanForm(source: PlanSource): PlanForm {
  const saved = "plan" in source ? source.plan : undefined;
  const lakes = useLakes();
  const [id] = useState(() => saved?.id ?? uuid.v4());
  const [farDraft, setFarDraft] = useState<PlanDraft>();
  const form = useForm({ resolver: zodResolver(schemaFor(saved?.startsAtMs)), defaultValues: valuesOf(source) });
  const { isDirty, errors } = form.formState;
  const create = useSocialChange("createPlan", { quiet: true });
  const update = useSocialChange("updatePlan", { quiet: true });
  const save = saved ? update : create;

  const friends = useFriends().data?.friends ?? [];
  const invited = usePlans().data?.plans.find((plan) => plan.id === id)?.invitees ?? [];
  const invitable = new Map([...invited, ...friends].map((person) => [person.id, person]));

  const send = (draft: PlanDraft): void => {
    setFarDraft(undefined);
    // A friendship may have ended since the form opened, which took that friend's chip away.
    const body = { ...draft, inviteeIds: draft.inviteeIds.filter((inviteeId) => invitable.has(inviteeId)) };
    if (!saved) return create.mutate({ body: { ...body, id } });
    // An earlier try whose reply was lost may have dropped someone, who is then invited anew.
    const invitedIds = update.variables?.body.keptIds ?? saved.invitees.map((invitee) => invitee.id);
    const keptIds = invitedIds.filter((inviteeId) => body.inviteeIds.includes(inviteeId));
    update.mutate({ params: { id }, body: { ...body, keptIds } });
  };
  const kmFromLake = ({ lakeId, meetingPoint }: PlanDraft): number =>
    distanceToRoute(routeOf(lakes[lakeId]), meetingPoint) / 1000;
  const submit = form.handleSubmit((draft) => {
    const isNewPoint = !saved || changedDetails(saved, draft).includes("meetingPoint");
    if (isNewPoint && kmFromLake(draft) > FAR_KM) setFarDraft(draft);
    else send(draft);
  });

  return {
    control: form.control,
    invitable: sortedByName([...invitable.values()]),
    submit,
    farPoint: farDraft && {
      km: kmFromLake(farDraft),
      save: () => send(farDraft),
      keepEditing: () => setFarDraft(undefined),
    },
    fault: errors.startsAtMs ?? errors.meetingPoint ?? errors.inviteeIds ?? errors.note,
    isSaving: save.isPending,
    isUnsaved: isDirty && !save.isSuccess,
    failure: save.error,
    savedStartMs: save.isSuccess ? save.variables.body.startsAtMs : undefined,
  };
}
