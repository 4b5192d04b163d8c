import type { Person } from "@lake-trail/core/contracts";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { request } from "@/api/request";

/** Not a query: searches by address are rationed, so one must never repeat by itself. */
export function usePeopleSearch(): UseMutationResult<Person[], Error, { query: string }> {
  return useMutation({ mutationFn: async (body) => (await request("searchPeople", { body })).people });
}
