import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio } from "react-native";
import { SHEET_FORMATS, SHEET_PIXELS, type SheetFormat } from "@/constants/certificate";
import { useCertificateExport } from "@/hooks/awards/useCertificatePicture";
import { useFormats } from "@/hooks/common/useDevice";
import { Choices } from "../common/choices";
import { Notice } from "../common/notice";
import { Skeleton } from "../common/query-view";
import { CaptureCopy } from "./capture-copy";
import { ExportActions } from "./export-actions";
import type { WidthOf } from "./layout/model";
import { layOutSheet, phrasesOf, type Printable } from "./layout/sheet-layout";
import { spokenText, type Wording, wordingOf } from "./layout/wording";
import { CertificateSheet } from "./sheet/certificate-sheet";
import { Measured } from "./sheet/measured";
import { ZoomWindow } from "./zoom-window";

/** The certificate's fonts must be loaded first. */
export function CertificateViewer({ certificate }: { certificate: Printable }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const wording = useMemo(() => wordingOf(certificate.facts, t, formats), [certificate.facts, t, formats]);
  return (
    <Measured phrases={phrasesOf(certificate.facts.lakeId, wording)} fallback={<Skeleton />}>
      {(widthOf) => <MeasuredViewer certificate={certificate} wording={wording} widthOf={widthOf} />}
    </Measured>
  );
}

function MeasuredViewer(props: { certificate: Printable; wording: Wording; widthOf: WidthOf }): ReactElement {
  const { certificate, wording, widthOf } = props;
  const { t } = useTranslation();
  const [format, setFormat] = useState<SheetFormat>("print");
  const exporter = useCertificateExport(certificate.facts, format);
  const layout = useMemo(
    () => layOutSheet(certificate, wording, format, widthOf),
    [certificate, wording, format, widthOf],
  );

  // One pixel of the view for each of the image: Android's capture only rescales what the view has.
  const pixels = SHEET_PIXELS[format];
  const size = { width: pixels.width / PixelRatio.get(), height: pixels.height / PixelRatio.get() };
  const sheet = <CertificateSheet layout={layout} width={size.width} />;
  const options = SHEET_FORMATS.map((value) => ({ value, label: t(`certificate.formats.${value}`) }));
  const choose = (chosen: SheetFormat): void => setFormat(exporter.running ? format : chosen);

  return (
    <>
      {!certificate.serial && <Notice icon="timer-sand" message={t("certificate.pendingNote")} />}
      <ZoomWindow
        label={spokenText(wording, certificate.serial)}
        picture={size}
        tools={<Choices quiet label={t("certificate.format")} options={options} chosen={format} onPress={choose} />}
      >
        {sheet}
      </ZoomWindow>
      <ExportActions {...exporter} />
      {exporter.onCopyReady && (
        <CaptureCopy size={size} onReady={exporter.onCopyReady}>
          {sheet}
        </CaptureCopy>
      )}
    </>
  );
}
