import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { loadCertificateFonts } from "@/services/certificate/fonts";

/** Long enough for the app to have started. */
const PRELOAD_AFTER_MS = 1500;

const FONTS_QUERY = queryOptions({
  queryKey: ["certificate fonts"],
  queryFn: () => loadCertificateFonts().then(() => true),
  staleTime: Infinity,
  gcTime: Infinity,
});

/** A query, so that a failure is shown and can be retried: a certificate in a stand-in font must never be saved. */
export function useCertificateFonts(): UseQueryResult<boolean> {
  return useQuery(FONTS_QUERY);
}

/** A browser fetches fonts from the server, and may be offline by the time the tour is complete. */
export function usePreloadedCertificateFonts(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const timer = setTimeout(() => void queryClient.prefetchQuery(FONTS_QUERY), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [queryClient]);
}
