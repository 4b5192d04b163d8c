import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "@/components/common/page";
import { SectionTitle } from "@/components/common/typography";
import { LapRules, OperatorContact } from "@/components/settings/help";

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <SectionTitle>{t("settings.help.contact")}</SectionTitle>
      <OperatorContact />
      <SectionTitle>{t("settings.help.lap")}</SectionTitle>
      <LapRules />
    </Page>
  );
}
