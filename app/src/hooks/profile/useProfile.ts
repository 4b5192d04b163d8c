import type { UseQueryResult } from "@tanstack/react-query";
import { getProfile } from "@/data/profiles";
import type { StoredProfile } from "@/data/schema";
import { useStoredQuery } from "../storage/useStoredQuery";

export function useProfile(): UseQueryResult<StoredProfile | null> {
  return useStoredQuery(["profile"], getProfile);
}
