import { useQuery } from "@tanstack/react-query";
import { DatabaseInUseError } from "@/data/connection";
import { openStorage } from "@/services/storage";

export interface StorageState {
  /** `inUse`: the app is open in another tab of the browser. */
  status: "opening" | "ready" | "inUse" | "failed";
  retry: () => void;
}

/** Opens the database. Show nothing that reads it until the status is `ready`. */
export function useStorage(): StorageState {
  const { data, error, refetch } = useQuery({
    queryKey: ["storage"],
    queryFn: () => openStorage().then(() => true),
    staleTime: Infinity,
    gcTime: Infinity,
    networkMode: "always",
  });
  const failure = error instanceof DatabaseInUseError ? "inUse" : "failed";
  return { status: data ? "ready" : error ? failure : "opening", retry: () => void refetch() };
}
