import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { type LocationAccess, readLocationAccess, requestLocationAccess } from "@/services/location/access";

const queryKey = ["locationAccess"];

/** Read again at each mount and each return to the app, as from Settings. It shows no prompt. */
export function useLocationAccess(): UseQueryResult<LocationAccess> {
  return useQuery({ queryKey, queryFn: readLocationAccess, staleTime: 0, networkMode: "always" });
}

/** Shows the system's prompts, so it must follow our own disclosure. */
export function useRequestLocationAccess(): UseMutationResult<LocationAccess, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: requestLocationAccess,
    onSuccess: (access) => queryClient.setQueryData(queryKey, access),
    networkMode: "always",
  });
}
