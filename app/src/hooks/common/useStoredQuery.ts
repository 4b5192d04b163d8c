import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { currentUserIdAtom } from "@/atoms/app";
import { type Db, read } from "@/data/database";
import { STORED_KEY } from "@/services/stored-data";

export function useCurrentUserId(): string {
  return useAtomValue(currentUserIdAtom);
}

/** For a query of the current user's stored data, which stays fresh until `refreshStoredData` is called. */
export function useStoredOptions(key: readonly unknown[]): {
  queryKey: unknown[];
  staleTime: number;
  networkMode: "always";
} {
  return { queryKey: [STORED_KEY, useCurrentUserId(), ...key], staleTime: Infinity, networkMode: "always" };
}

export function useStoredQuery<Data>(
  key: readonly unknown[],
  query: (db: Db, userId: string) => PromiseLike<Data>,
): UseQueryResult<Data> {
  const userId = useCurrentUserId();
  return useQuery({ ...useStoredOptions(key), queryFn: () => read((db) => query(db, userId)) });
}
