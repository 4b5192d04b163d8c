import type { Lake } from "@lake-trail/core/lakes";
import { gapOf } from "@lake-trail/core/progress";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Session, Tour } from "@/data/schema";
import { useFormats } from "@/hooks/common/useDevice";
import { useStoredQuery } from "@/hooks/common/useStoredQuery";
import { usePickUp } from "@/hooks/tours/usePickUp";
import { allowanceText, gapName } from "@/i18n/route-words";
import { gapsLeftBy } from "@/services/tours/left-off";
import { Notice } from "../common/notice";
import { PickUpRow } from "../tours/pick-up";

/** For an active tour's latest session: the gaps that it left, and where to go on so as to leave no more. */
export function NewGaps({ lake, session, tour }: { lake: Lake; session: Session; tour: Tour }): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const gaps = useStoredQuery(["newGaps", session.key, tour.status], (db) => gapsLeftBy(db, session, tour)).data;
  const pickUp = usePickUp(lake, tour);
  if (!gaps) return null;
  return (
    <>
      {gaps.map((gap) => (
        <Notice
          key={gap.span.fromIndex}
          tone="warning"
          icon="map-marker-distance"
          title={t("home.gap.new", { length: formats.roughDistance(gap.metres) })}
          message={`${gapName(gapOf(lake, gap.span), t, formats)}. ${allowanceText(gap, t, formats)}`}
        />
      ))}
      {pickUp && <PickUpRow spot={pickUp} />}
    </>
  );
}
