import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { LOCAL_USER_ID } from "@/atoms/app";
import { read } from "@/data/database";
import { readUnsynced, type Unsynced } from "@/data/outbox";
import { getProfile } from "@/data/accounts";
import type { StoredProfile } from "@/data/schema";
import { getSetting } from "@/data/settings";
import { useCurrentUserId, useStoredOptions, useStoredQuery } from "../common/useStoredQuery";

type AccountStage = "loading" | "signedOut" | "needsProfile" | "ready";

export function useAccountStage(): AccountStage {
  const userId = useCurrentUserId();
  const { data: profile, isPending } = useProfile();
  if (userId === LOCAL_USER_ID) return "signedOut";
  if (isPending) return "loading";
  return profile?.displayName ? "ready" : "needsProfile";
}

/** The address of a user whose sign-in has lapsed; otherwise empty. */
export function useLapsedEmail(): UseQueryResult<string> {
  return useStoredQuery(["lapsedEmail"], async (db) => (await getSetting(db, "lapsedEmail")) ?? "");
}

/** Read afresh whenever it is shown: a recording adds points without telling the stored queries. */
export function useUnsynced(): Unsynced | undefined {
  const userId = useCurrentUserId();
  const queryFn = (): Promise<Unsynced> => read((db) => readUnsynced(db, userId));
  return useQuery({ ...useStoredOptions(["unsynced"]), queryFn, refetchOnMount: "always" }).data;
}

export function useProfile(): UseQueryResult<StoredProfile | null> {
  return useStoredQuery(["profile"], getProfile);
}

/** False on a new phone, until it holds all the tours, sessions and awards that the server has. */
export function useRecordsKnown(): boolean {
  return !useProfile().data?.firstPullPending;
}
