import { useIsMutating, useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { showMessage } from "@/atoms/message";
import { RecordingError } from "@/services/recording/recorder";

const mutationKey = ["recordingCommand"];

/** Runs something that the user asked of a recording or a tour, and says why if it fails. */
export function useCommand<Input = void>(
  command: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const { t } = useTranslation();
  const explain = (error: Error): string => {
    const reason = error instanceof RecordingError ? error.reason : "write";
    return reason === "write" || reason === "alreadyOpen" || reason === "startFailed"
      ? t(`recording.failure.${reason}`)
      : t(`location.${reason}.message`);
  };
  return useMutation({ mutationKey, mutationFn: command, onError: (error) => showMessage(explain(error)) });
}

export function useCommandRunning(): boolean {
  return useIsMutating({ mutationKey }) > 0;
}
