import { budapestDate } from "@lake-trail/core/calendar";
import { queryOptions, useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { type Printable, SHEET_PIXELS, type SheetChoice } from "@/constants/certificate";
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
  /** Of the last attempt, while its picture is shown. A share that did not fail has none: it may have been cancelled. */
  outcome: Outcome | null;
  /** While this is set, mount the picture at its full size and pass it the laid-out view. */
  onCopyReady: ((view: View) => void) | null;
}

/** A name as part of a file's: without accents, and without anything that a file system could refuse. */
const plainWords = (name = ""): string[] =>
  name
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .match(/[a-z\d]+/g) ?? [];

export function useCertificateExport(certificate: Printable, { format, language }: SheetChoice): CertificateExport {
  const { facts, serial, companion } = certificate;
  const { t } = useTranslation();
  const [onCopyReady, setOnCopyReady] = useState<CertificateExport["onCopyReady"]>(null);
  const parts = [
    facts.lakeId,
    facts.mode,
    t("certificate.fileName", { lng: language }),
    budapestDate(facts.completedAtMs),
    ...plainWords(companion),
  ];
  const name = `${parts.join("-")}${format === "story" ? "-9x16" : ""}.png`;
  const picture = [format, language, serial, facts.name].join();
  const label = { name, mimeType: "image/png", uti: "public.png" };

  const capture = (): Promise<string> =>
    new Promise<View>((resolve) => setOnCopyReady(() => resolve))
      .then((view) => capturePng(view, SHEET_PIXELS[format], name))
      .finally(() => setOnCopyReady(null));

  const attempt = useMutation({
    mutationFn: async ({ action }: { action: ExportAction; picture: string }): Promise<Outcome | null> => {
      if (action === "save") return (await mayAddToGallery()) ? addToGallery(label, await capture()) : "refused";
      await shareFile(label, await capture());
      return null;
    },
  });

  const outcome = attempt.isError ? (`${attempt.variables.action}Failed` as const) : (attempt.data ?? null);
  return {
    start: (action) => attempt.mutate({ action, picture }),
    running: attempt.isPending ? attempt.variables.action : null,
    outcome: attempt.variables?.picture === picture ? outcome : null,
    onCopyReady,
  };
}
