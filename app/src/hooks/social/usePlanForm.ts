import { zodResolver } from "@hookform/resolvers/zod";
import { fromBudapestClock, toBudapestClock } from "@lake-trail/core/calendar";
import { type Person, type PlanDraft, planDraftSchema, timeMsSchema } from "@lake-trail/core/contracts";
import { isUpcoming, sortedByName } from "@lake-trail/core/social";
import { useState } from "react";
import { type Control, useForm } from "react-hook-form";
import uuid from "react-native-uuid";
import { z } from "zod";
import type { StackRoutes } from "@/constants/routes";
import { clock } from "@/services/clock";
import { useSocialChange } from "./useSocialChange";
import { useFriends, usePlans } from "./useSocialLists";

const USUAL_START = { hour: 9, minute: 0 };

const formSchema = planDraftSchema.extend({
  startsAtMs: z
    .custom<number>((startsAtMs) => timeMsSchema.safeParse(startsAtMs).success, { error: "startMissing" })
    .refine((startsAtMs) => isUpcoming({ startsAtMs }, clock.now()), "startInPast"),
  meetingPoint: z.custom<PlanDraft["meetingPoint"] | null>().pipe(planDraftSchema.shape.meetingPoint),
});
type FormValues = z.input<typeof formSchema>;
export type PlanControl = Control<FormValues, unknown, PlanDraft>;

type PlanSource = StackRoutes["PlanTour"];

interface PlanForm {
  control: PlanControl;
  invitable: Person[];
  submit: () => Promise<void>;
  /** The first field that needs mending, which may be scrolled out of view. */
  fault?: { message?: string };
  isSaving: boolean;
  isUnsaved: boolean;
  failure: Error | null;
  /** The start of the tour, once it is saved. */
  savedStartMs?: number;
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
  const [id] = useState(() => ("plan" in source ? source.plan.id : uuid.v4()));
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: valuesOf(source) });
  const { isDirty, errors } = form.formState;
  const create = useSocialChange("createPlan", { quiet: true });
  const update = useSocialChange("updatePlan", { quiet: true });
  const save = "plan" in source ? update : create;

  const friends = useFriends().data?.friends ?? [];
  const invited = usePlans().data?.plans.find((plan) => plan.id === id)?.invitees ?? [];
  const invitable = new Map([...invited, ...friends].map((person) => [person.id, person]));

  const submit = form.handleSubmit((draft) => {
    // A friendship may have ended since the form opened, which took that friend's chip away.
    const body = { ...draft, inviteeIds: draft.inviteeIds.filter((inviteeId) => invitable.has(inviteeId)) };
    if ("plan" in source) update.mutate({ params: { id }, body });
    else create.mutate({ body: { ...body, id } });
  });

  return {
    control: form.control,
    invitable: sortedByName([...invitable.values()]),
    submit,
    fault: errors.startsAtMs ?? errors.meetingPoint ?? errors.inviteeIds ?? errors.note,
    isSaving: save.isPending,
    isUnsaved: isDirty && !save.isSuccess,
    failure: save.error,
    savedStartMs: save.isSuccess ? save.variables.body.startsAtMs : undefined,
  };
}
