import { useNavigation } from "@react-navigation/native";
import type { UseMutationResult } from "@tanstack/react-query";
import { recorder } from "@/services/recording";
import { useCommand } from "./useCommand";

/** Leads to the summary, with only Home behind it: there is no recording to go back to. */
export function useFinish(sessionKey: number): UseMutationResult<void, Error, { cutAtMs?: number }> {
  const navigation = useNavigation();
  return useCommand(async ({ cutAtMs }) => {
    await recorder.finish(sessionKey, cutAtMs);
    navigation.reset({ index: 1, routes: [{ name: "Tabs" }, { name: "Summary", params: { sessionKey } }] });
  });
}

export function useDiscard(): UseMutationResult<void, Error, void> {
  const navigation = useNavigation();
  return useCommand(async () => {
    await recorder.discard();
    navigation.reset({ index: 0, routes: [{ name: "Tabs" }] });
  });
}
