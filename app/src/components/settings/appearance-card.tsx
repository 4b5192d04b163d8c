import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { showMessage } from "@/atoms/app";
import { LANGUAGES } from "@/i18n";
import { appearanceAtom, chooseAppearance } from "@/services/appearance";
import { Card } from "../common/card";
import { Choices } from "../common/choices";
import { Muted } from "../common/typography";

const AUTOMATIC = "automatic";

interface ChoiceProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  /** Undefined follows the phone. */
  chosen: Value | undefined;
  onChoose: (value: Value | undefined) => void;
}

function ChoiceOrAutomatic<Value extends string>({
  label,
  options,
  chosen,
  onChoose,
}: ChoiceProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="titleSmall">{label}</Text>
      <Choices<Value | typeof AUTOMATIC>
        quiet
        label={label}
        options={[{ value: AUTOMATIC, label: t("settings.automatic") }, ...options]}
        chosen={chosen ?? AUTOMATIC}
        onPress={(value) => onChoose(value === AUTOMATIC ? undefined : value)}
      />
    </>
  );
}

export function AppearanceCard(): ReactElement {
  const { t } = useTranslation();
  const chosen = useAtomValue(appearanceAtom);
  const { mutate } = useMutation({
    mutationFn: chooseAppearance,
    onError: () => showMessage(t("recording.failure.write")),
  });
  return (
    <Card>
      <ChoiceOrAutomatic
        label={t("settings.language")}
        // Each is named in itself, for someone who cannot read the present one.
        options={LANGUAGES.map((value) => ({ value, label: t("certificate.languageName", { lng: value }) }))}
        chosen={chosen.language}
        onChoose={(language) => mutate({ language })}
      />
      <ChoiceOrAutomatic
        label={t("settings.theme")}
        options={(["light", "dark"] as const).map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        chosen={chosen.theme}
        onChoose={(theme) => mutate({ theme })}
      />
      <Muted>{t("settings.automaticHint")}</Muted>
    </Card>
  );
}
