import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { loadAsync } from "expo-font";
import { CERTIFICATE_FONTS } from "@/constants/certificate-fonts";

/** A query, so that a failure is shown and can be retried: a certificate in a stand-in font must never be saved. */
export function useCertificateFonts(): UseQueryResult<boolean> {
  return useQuery({
    queryKey: ["certificate fonts"],
    queryFn: () => loadAsync(CERTIFICATE_FONTS).then(() => true),
    staleTime: Infinity,
    gcTime: Infinity,
  });
}
