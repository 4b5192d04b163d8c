import { useState } from "react";
import type { LocationAccess } from "@/services/location/access";
import type { LocationObstacle } from "@/services/location/fix-source";
import { RecordingError } from "@/services/recording/recorder";
import { useCommand } from "../recording/useCommand";
import { useLocationAccess, useRequestLocationAccess } from "./useLocationAccess";

export interface LocationGate {
  access: LocationAccess | undefined;
  /** What keeps recording disabled. Not having been asked yet does not. */
  problem: Exclude<LocationObstacle, "undecided"> | null;
  /** What the user must answer before it goes on. */
  question: "disclosure" | "notAlways" | null;
  busy: boolean;
  enter: () => void;
  agree: () => void;
  decline: () => void;
}

/** Leads to `record` through our disclosure, the system's prompts and, if "always" is refused there, a warning. */
export function useLocationGate(record: () => Promise<void>): LocationGate {
  const { data: access, isPending: reading } = useLocationAccess();
  const request = useRequestLocationAccess();
  const [question, setQuestion] = useState<LocationGate["question"]>(null);

  const pass = useCommand(async (answered: LocationGate["question"]) => {
    setQuestion(null);
    if (answered !== "disclosure" && !access?.disclosureSeen) return setQuestion("disclosure");
    if (answered !== "notAlways") {
      const prompted = answered === "disclosure" || access?.obstacle === "undecided";
      const { obstacle, always } = await request.mutateAsync();
      // A prompt that was closed without an answer leaves no problem on screen to explain itself.
      if (obstacle === "undecided") throw new RecordingError(obstacle);
      if (obstacle) return;
      if (prompted && !always) return setQuestion("notAlways");
    }
    await record();
  });

  return {
    access,
    problem: access && access.obstacle !== "undecided" ? access.obstacle : null,
    question,
    busy: pass.isPending || reading,
    enter: () => pass.mutate(null),
    agree: () => pass.mutate(question),
    decline: () => setQuestion(null),
  };
}
