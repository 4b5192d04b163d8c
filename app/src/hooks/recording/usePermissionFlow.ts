import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import type { OpenRecording } from "@/atoms/recording";
import { type LocationAccess, requestLocationAccess } from "@/services/location/access";
import type { LocationObstacle } from "@/services/location/fix-source";
import { recorder } from "@/services/recording";
import { RecordingError } from "@/services/recording/recording-error";
import { useCommand } from "./useCommand";
import { LOCATION_ACCESS_KEY, useLocationAccess } from "./useLocationAccess";

export interface PermissionFlow {
  access: LocationAccess | undefined;
  /** What keeps recording disabled. Not having been asked yet does not. */
  problem: Exclude<LocationObstacle, "undecided"> | null;
  /** What the user must answer before it goes on. */
  question: "disclosure" | "notAlways" | null;
  busy: boolean;
  begin: () => void;
  agree: () => void;
  decline: () => void;
}

/** Leads to `record` through our disclosure, the system's prompts and, if "always" is refused there, a warning. */
export function usePermissionFlow(record: () => Promise<unknown>): PermissionFlow {
  const { data: access, isPending: reading } = useLocationAccess();
  const queryClient = useQueryClient();
  const [question, setQuestion] = useState<PermissionFlow["question"]>(null);

  const advance = useCommand(async (answered: PermissionFlow["question"]) => {
    setQuestion(null);
    if (answered !== "disclosure" && !access?.disclosureSeen) return setQuestion("disclosure");
    if (answered !== "notAlways") {
      const prompted = answered === "disclosure" || access?.obstacle === "undecided";
      const granted = await requestLocationAccess();
      queryClient.setQueryData(LOCATION_ACCESS_KEY, granted);
      const { obstacle, always } = granted;
      // A prompt that was closed without an answer leaves no problem on screen to explain itself.
      if (obstacle === "undecided") throw new RecordingError(obstacle);
      if (obstacle) return;
      if (prompted && !always) return setQuestion("notAlways");
    }
    await record();
  });

  // iOS may report "always" as refused while its dialog is still open. The true answer comes when that closes.
  const { mutate } = advance;
  const isMoot = question === "notAlways" && access?.always;
  useEffect(() => void (isMoot && mutate("notAlways")), [isMoot, mutate]);

  return {
    access,
    problem: access && access.obstacle !== "undecided" ? access.obstacle : null,
    question,
    busy: advance.isPending || reading,
    begin: () => advance.mutate(null),
    agree: () => advance.mutate(question),
    decline: () => setQuestion(null),
  };
}

export interface ResumeFlow extends PermissionFlow {
  /** How far the user went in the pause, while they are being asked whether it counts. */
  pausedM: number | null;
  answer: (countPause: boolean) => void;
  leaveUnanswered: () => void;
}

/** Resumes, and begins the flow only if that is refused, since a playback needs no location. */
export function useResume(state: OpenRecording["state"] | undefined, onResumed?: () => void): ResumeFlow {
  const [refused, setRefused] = useState(false);
  const [pausedM, setPausedM] = useState<number | null>(null);
  const answer = useRef<boolean>(undefined);
  const attempt = async (): Promise<void> => {
    const unaskedM = await recorder.resume(answer.current);
    setPausedM(unaskedM);
    if (unaskedM === null) onResumed?.();
  };
  const flow = usePermissionFlow(attempt);
  const resume = useCommand(async (countPause: boolean | undefined) => {
    answer.current = countPause;
    setPausedM(null);
    try {
      await attempt();
    } catch (error) {
      if (!(error instanceof RecordingError) || error.reason === "startFailed") throw error;
      setRefused(true);
      flow.begin();
    }
  });
  return {
    ...flow,
    problem: refused && state === "paused" ? flow.problem : null,
    busy: flow.busy || resume.isPending,
    begin: () => resume.mutate(undefined),
    pausedM,
    answer: resume.mutate,
    leaveUnanswered: () => setPausedM(null),
  };
}
