import type { LakeId } from "@lake-trail/core/lakes";
import type { Mode } from "@lake-trail/core/tracking";
import { useTranslation } from "react-i18next";

/** As in "Lake Velence · Walk". */
export function useTourName(): (tour: { lakeId: LakeId; mode: Mode }) => string {
  const { t } = useTranslation();
  return ({ lakeId, mode }) =>
    t("home.tourName", { lake: t(`common.lakes.${lakeId}`), mode: t(`common.modes.${mode}`) });
}
