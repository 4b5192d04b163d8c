import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Tour } from "@/data/schema";
import { Notice } from "../common/notice";

/** For a new tour at a lake where `others` are active in other modes. */
export function SeparateTourNotice({ others }: { others: Tour[] }): ReactElement | null {
  const { t } = useTranslation();
  if (others.length === 0) return null;
  const named = others.map(({ mode, percent }) => `${t(`common.modes.${mode}`)} ${t("home.percent", { percent })}`);
  return (
    <Notice title={t("home.start.separateTitle")} message={t("home.start.separate", { others: named.join(", ") })} />
  );
}
