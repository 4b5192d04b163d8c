import { useQuery } from "@tanstack/react-query";
import { Platform } from "react-native";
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
  // In a browser, expo-sqlite's worker does not recover from a failed open.
  const retry = (): void => (Platform.OS === "web" && failure === "failed" ? location.reload() : void refetch());
  return { status: data ? "ready" : error ? failure : "opening", retry };
}
