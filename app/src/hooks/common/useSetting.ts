import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { showMessage } from "@/atoms/app";
import { read, write } from "@/data/database";
import { getSetting, putSetting, type Settings } from "@/data/settings";
import { useStoredOptions } from "./useStoredQuery";

/** A setting that only screens read, and the way to change it. Null while it is unset or being read. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name] | null, (value: Settings[Name]) => void] {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const options = useStoredOptions(["setting", name]);
  const { data } = useQuery({ ...options, queryFn: async () => ({ value: await read((db) => getSetting(db, name)) }) });
  const { mutate } = useMutation({
    mutationFn: (value: Settings[Name]) => write((db) => putSetting(db, name, value)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: options.queryKey }),
    onError: () => showMessage(t("recording.failure.write")),
  });
  return [data?.value ?? null, mutate];
}
