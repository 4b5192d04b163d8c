import type { CertificateFacts } from "@lake-trail/core/awards";
import { budapestDate } from "@lake-trail/core/calendar";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { showMessage } from "@/atoms/message";
import { SHEET_PIXELS, type SheetFormat } from "@/constants/certificate";
import { capturePng } from "@/services/certificate/capture";
import { addToGallery, mayAddToGallery } from "@/services/certificate/gallery";
import { shareFile } from "@/services/share-file";

export type ExportAction = "save" | "share";

export interface CertificateExport {
  start: (action: ExportAction) => void;
  running: ExportAction | null;
  /** Of the last attempt. */
  problem: "refused" | `${ExportAction}Failed` | null;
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
    mutationFn: async (action: ExportAction): Promise<"refused" | null> => {
      if (action === "share") await shareFile(label, await capture());
      else if (!(await mayAddToGallery())) return "refused";
      else showMessage(t(`certificate.saved.${await addToGallery(label, await capture())}`));
      return null;
    },
  });

  return {
    start: attempt.mutate,
    running: attempt.isPending ? attempt.variables : null,
    problem: attempt.isError ? `${attempt.variables}Failed` : (attempt.data ?? null),
    onCopyReady,
  };
}
