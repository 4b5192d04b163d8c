import type { Medal } from "@lake-trail/core/awards";
import { useTranslation } from "react-i18next";

export function useMedalTitle(): (medal: Pick<Medal, "id">) => string {
  const { t } = useTranslation();
  return (medal) => t(`medals.titles.${medal.id}`);
}
