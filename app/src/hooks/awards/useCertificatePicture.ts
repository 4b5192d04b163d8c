import type { CertificateFacts } from "@lake-trail/core/awards";
import { budapestDate } from "@lake-trail/core/calendar";
import { queryOptions, useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { SHEET_PIXELS, type SheetFormat } from "@/constants/certificate";
import { addToGallery, capturePng, loadCertificateFonts, mayAddToGallery } from "@/services/certificate/picture";
import { shareFile } from "@/services/share-file";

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

export type ExportAction = "save" | "share";

type Outcome = "gallery" | "download" | "refused" | `${ExportAction}Failed`;

export interface CertificateExport {
  start: (action: ExportAction) => void;
  running: ExportAction | null;
  /** Of the last attempt. A share that did not fail has none, since the user may have cancelled it. */
  outcome: Outcome | null;
  /** While this is set, mount the picture at its full size and pass it the laid-out view. */
  onCopyReady: ((view: View) => void) | null;
}

export function useCertificateExport(facts: CertificateFacts, format: SheetFormat): CertificateExport {
  const { t } = useTranslation();
  const [onCopyReady, setOnCopyReady] = useState<CertificateExport["onCopyReady"]>(null);
  const parts = [facts.lakeId, facts.mode, t("certificate.fileName"), budapestDate(facts.completedAtMs)];
  const name = `${parts.join("-")}${format === "story" ? "-9x16" : ""}.png`;
  const label = { name, mimeType: "image/png", uti: "public.png" };

  const capture = (): Promise<string> =>
    new Promise<View>((resolve) => setOnCopyReady(() => resolve))
      .then((view) => capturePng(view, SHEET_PIXELS[format], name))
      .finally(() => setOnCopyReady(null));

  const attempt = useMutation({
    mutationFn: async (action: ExportAction): Promise<Outcome | null> => {
      if (action === "save") return (await mayAddToGallery()) ? addToGallery(label, await capture()) : "refused";
      await shareFile(label, await capture());
      return null;
    },
  });

  return {
    start: attempt.mutate,
    running: attempt.isPending ? attempt.variables : null,
    outcome: attempt.isError ? `${attempt.variables}Failed` : (attempt.data ?? null),
    onCopyReady,
  };
}
