import { useNavigation } from "@react-navigation/native";
import { useIsMutating, useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { LOCAL_USER_ID, showMessage } from "@/atoms/app";
import { read } from "@/data/database";
import { getSessionByKey } from "@/data/sessions";
import { getTour } from "@/data/tours";
import { recorder } from "@/services/recording";
import { RecordingError } from "@/services/recording/recording-error";
import { currentUserId } from "@/services/stored-data";

const mutationKey = ["recordingCommand"];

/** Runs something that the user asked of a recording or a tour, and says why if it fails. */
export function useCommand<Input = void, Result = void>(
  command: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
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

/** Home, or Sign-in for a recording whose user's sign-in has lapsed. */
const firstScreen = (): "SignIn" | "Tabs" => (currentUserId() === LOCAL_USER_ID ? "SignIn" : "Tabs");

/**
 * Leads to the summary, with only Home behind it: there is no recording to go back to. An empty session has none. The
 * certificate of a completed tour is revealed first.
 */
export function useFinish(sessionKey: number): UseMutationResult<void, Error, { cutAtMs?: number }> {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return useCommand(async ({ cutAtMs }) => {
    const { wasEmpty } = await recorder.finish(sessionKey, cutAtMs);
    const tour = await read(async (db) => {
      const session = await getSessionByKey(db, currentUserId(), sessionKey);
      return session && getTour(db, session.tourId);
    });
    if (!tour) {
      navigation.reset({ index: 0, routes: [{ name: firstScreen() }] });
      return showMessage(t(`recording.finishing.${wasEmpty ? "notSaved" : "signedOut"}`));
    }
    const summary = [{ name: "Tabs" }, { name: "Summary", params: { sessionKey } }] as const;
    const reveal = { name: "TourComplete", params: { tourId: tour.id, lakeId: tour.lakeId } } as const;
    const routes = [...summary, ...(tour.status === "completed" ? [reveal] : [])];
    navigation.reset({ index: routes.length - 1, routes });
  });
}

export function useDiscard(): UseMutationResult<void, Error, void> {
  const navigation = useNavigation();
  return useCommand(async () => {
    await recorder.discard();
    navigation.reset({ index: 0, routes: [{ name: firstScreen() }] });
  });
}
