import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeRefusal } from "@/api/describe-failure";
import type { Session } from "@/data/schema";
import { Tag } from "../common/tag";
import { Muted } from "../common/typography";

const TONES = { local: "neutral", synced: "good", refused: "waiting" } as const;

/** Whether the server has the session and, if it refused it, why. */
export function SyncState({ session: { syncState, refusal } }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Tag tone={TONES[syncState]} label={t(`sessions.sync.${syncState}`)} />
      {refusal && (
        <Muted>
          {describeRefusal(refusal.code)} {t("sessions.refusedStays")}
        </Muted>
      )}
    </>
  );
}
