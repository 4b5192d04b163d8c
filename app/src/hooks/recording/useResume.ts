import { useState } from "react";
import type { OpenRecording } from "@/atoms/recording";
import { recorder } from "@/services/recording";
import { RecordingError } from "@/services/recording/recorder";
import { type LocationGate, useLocationGate } from "../location/useLocationGate";
import { useCommand } from "./useCommand";

/** A gate that is entered only if resuming is refused, since not every source of fixes needs the phone's location. */
export function useResume(state: OpenRecording["state"]): LocationGate {
  const [refused, setRefused] = useState(false);
  const gate = useLocationGate(() => recorder.resume());
  const resume = useCommand(async () => {
    try {
      await recorder.resume();
    } catch (error) {
      if (!(error instanceof RecordingError) || error.reason === "startFailed") throw error;
      setRefused(true);
      gate.enter();
    }
  });
  return {
    ...gate,
    problem: refused && state === "paused" ? gate.problem : null,
    busy: gate.busy || resume.isPending,
    enter: () => resume.mutate(),
  };
}
