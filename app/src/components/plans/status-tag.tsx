import type { RequestStatus } from "@lake-trail/core/contracts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Tag, type TagTone } from "../common/tag";

const TONES: Record<RequestStatus, TagTone> = { pending: "waiting", accepted: "good", declined: "neutral" };

export function StatusTag({ status }: { status: RequestStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`plans.status.${status}`)} tone={TONES[status]} />;
}
