import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { type Printable, SHEET_FORMATS, type SheetChoice } from "@/constants/certificate";
import { SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useCertificateExport } from "@/hooks/awards/useCertificatePicture";
import { useLanguage } from "@/hooks/common/useDevice";
import { LANGUAGES } from "@/i18n";
import { Choices } from "../common/choices";
import { Notice } from "../common/notice";
import { Skeleton } from "../common/query-view";
import { CaptureCopy, useFullSizeSheet } from "./capture-copy";
import { ExportActions } from "./export-actions";
import type { WidthOf } from "./layout/model";
import { phrasesOf } from "./layout/sheet-layout";
import { spokenText, type Wording, wordingOf } from "./layout/wording";
import { Measured } from "./sheet/measured";
import { ZoomWindow } from "./zoom-window";

/** The certificate's fonts must be loaded first. */
export function CertificateViewer({ certificate }: { certificate: Printable }): ReactElement {
  const [chosen, setChosen] = useState<Partial<SheetChoice>>({});
  const choice: SheetChoice = { format: "print", language: useLanguage(), ...chosen };
  const onChoose = (change: Partial<SheetChoice>): void => setChosen({ ...chosen, ...change });
  // Both languages are measured at once, so that the screen stays up when the other is chosen.
  const wordings = useMemo(
    () => ({ en: wordingOf(certificate, "en"), hu: wordingOf(certificate, "hu") }),
    [certificate],
  );
  const phrases = LANGUAGES.flatMap((language) => phrasesOf(certificate.facts.lakeId, wordings[language]));
  return (
    <Measured phrases={phrases} fallback={<Skeleton />}>
      {(widthOf) => (
        <MeasuredViewer {...{ certificate, widthOf, choice, onChoose }} wording={wordings[choice.language]} />
      )}
    </Measured>
  );
}

interface MeasuredProps {
  certificate: Printable;
  wording: Wording;
  widthOf: WidthOf;
  choice: SheetChoice;
  onChoose: (change: Partial<SheetChoice>) => void;
}

function MeasuredViewer({ certificate, wording, widthOf, choice, onChoose }: MeasuredProps): ReactElement {
  const { t } = useTranslation();
  const exporter = useCertificateExport(certificate, choice);
  const { sheet, size } = useFullSizeSheet(certificate.facts, wording, choice.format, widthOf);
  const { proof } = wording;
  // The link names its language, since whatever fetches a preview asks for none.
  const link = proof.kind === "serial" ? `${proof.verifyUrl}?lang=${choice.language}` : null;
  const tools = <SheetChoices choice={choice} onChoose={(change) => onChoose(exporter.running ? {} : change)} />;

  return (
    <>
      {proof.kind === "pending" && <Notice icon="timer-sand" message={t("certificate.pendingNote")} />}
      <ZoomWindow label={spokenText(wording)} picture={size} tools={tools}>
        {sheet}
      </ZoomWindow>
      <ExportActions {...exporter} link={link} />
      {exporter.onCopyReady && (
        <CaptureCopy size={size} onReady={exporter.onCopyReady}>
          {sheet}
        </CaptureCopy>
      )}
    </>
  );
}

function SheetChoices({ choice, onChoose }: Pick<MeasuredProps, "choice" | "onChoose">): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.choices}>
      <View style={styles.choice}>
        <Choices
          quiet
          label={t("certificate.format")}
          options={SHEET_FORMATS.map((value) => ({ value, label: t(`certificate.formats.${value}`) }))}
          chosen={choice.format}
          onPress={(format) => onChoose({ format })}
        />
      </View>
      <View style={styles.choice}>
        <Choices
          quiet
          label={t("certificate.language")}
          options={LANGUAGES.map((value) => ({ value, label: t("certificate.languageName", { lng: value }) }))}
          chosen={choice.language}
          onPress={(language) => onChoose({ language })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
  choice: { flexGrow: 1, minWidth: 2 * (TOUCH_TARGET + SPACE.md), maxWidth: "100%" },
});
